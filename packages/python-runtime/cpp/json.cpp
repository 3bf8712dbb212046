#include "json.h"

#include <algorithm>
#include <charconv>
#include <cstdio>

namespace coilpad::json {
namespace {

constexpr std::string_view kSpace = " \t\r\n";
constexpr unsigned kReplacementCharacter = 0xFFFD;

std::string_view trim(std::string_view text) {
  text.remove_prefix(std::min(text.find_first_not_of(kSpace), text.size()));
  return text.substr(0, text.find_last_not_of(kSpace) + 1);
}

/** The first `separator` outside strings and brackets, the size if none, or npos if unbalanced. */
size_t findSeparator(std::string_view text, char separator) {
  int depth = 0;
  bool inString = false;
  for (size_t index = 0; index < text.size(); index++) {
    const char character = text[index];
    if (character == '"') inString = !inString;
    else if (inString) index += character == '\\';
    else if (character == '{' || character == '[') depth++;
    else if (character == '}' || character == ']') depth--;
    else if (character == separator && depth == 0) return index;
  }
  return depth == 0 && !inString ? text.size() : text.npos;
}

void appendCodePoint(std::string &out, unsigned point) {
  const int trailing = point < 0x80 ? 0 : point < 0x800 ? 1 : point < 0x10000 ? 2 : 3;
  constexpr unsigned leads[] = {0x00, 0xC0, 0xE0, 0xF0};
  out += static_cast<char>(leads[trailing] | point >> (6 * trailing));
  for (int index = trailing - 1; index >= 0; index--) {
    out += static_cast<char>(0x80 | ((point >> (6 * index)) & 0x3F));
  }
}

/** The UTF-16 unit of the `\u` escape that `text` starts with. */
std::optional<unsigned> escapedUnit(std::string_view text) {
  unsigned unit = 0;
  if (text.size() < 6 || !text.starts_with("\\u")) return std::nullopt;
  const char *end = text.data() + 6;
  if (std::from_chars(text.data() + 2, end, unit, 16).ptr != end) return std::nullopt;
  return unit;
}

bool isContinuation(unsigned char byte) { return (byte & 0xC0) == 0x80; }

size_t lengthFromLead(unsigned char lead) {
  return lead < 0xC2 || lead > 0xF4 ? 0 : lead < 0xE0 ? 2 : lead < 0xF0 ? 3 : 4;
}

/** The length of the well-formed multi-byte character that `bytes` starts with, or 0. */
size_t characterLength(std::string_view bytes) {
  const unsigned char lead = bytes[0];
  const size_t length = lengthFromLead(lead);
  if (length == 0 || length > bytes.size()) return 0;
  if (!std::all_of(bytes.begin() + 1, bytes.begin() + length, isContinuation)) return 0;
  const unsigned char second = bytes[1];
  const bool isOverlong = (lead == 0xE0 && second < 0xA0) || (lead == 0xF0 && second < 0x90);
  const bool isOutOfRange = (lead == 0xED && second > 0x9F) || (lead == 0xF4 && second > 0x8F);
  return isOverlong || isOutOfRange ? 0 : length;
}

} // namespace

std::optional<Members> splitObject(std::string_view text) {
  text = trim(text);
  if (!text.starts_with('{') || !text.ends_with('}')) return std::nullopt;
  text = trim(text.substr(1, text.size() - 2));
  Members members;
  while (!text.empty()) {
    const size_t end = findSeparator(text, ',');
    const size_t colon = findSeparator(text.substr(0, end), ':');
    const auto name = unquote(trim(text.substr(0, colon)));
    if (end == text.npos || colon >= end || !name) return std::nullopt;
    members[*name] = trim(text.substr(colon + 1, end - colon - 1));
    text.remove_prefix(std::min(end + 1, text.size()));
  }
  return members;
}

std::optional<std::string> unquote(std::string_view literal) {
  if (literal.size() < 2 || literal.front() != '"' || literal.back() != '"') return std::nullopt;
  std::string_view rest = literal.substr(1, literal.size() - 2);
  std::string out;
  while (!rest.empty()) {
    if (rest[0] != '\\') {
      out += rest[0];
      rest.remove_prefix(1);
    } else if (const auto unit = escapedUnit(rest)) {
      rest.remove_prefix(6);
      const unsigned next = escapedUnit(rest).value_or(0);
      if ((*unit & 0xFC00) == 0xD800 && (next & 0xFC00) == 0xDC00) {
        appendCodePoint(out, 0x10000 + ((*unit & 0x3FF) << 10) + (next & 0x3FF));
        rest.remove_prefix(6);
      } else {
        appendCodePoint(out, (*unit & 0xF800) == 0xD800 ? kReplacementCharacter : *unit);
      }
    } else {
      if (rest.size() < 2) return std::nullopt;
      const size_t kind = std::string_view("\"\\/bfnrt").find(rest[1]);
      if (kind == rest.npos) return std::nullopt;
      out += "\"\\/\b\f\n\r\t"[kind];
      rest.remove_prefix(2);
    }
  }
  return out;
}

void appendQuoted(std::string &out, std::string_view bytes) {
  const auto isPlain = [](unsigned char byte) {
    return byte >= 0x20 && byte < 0x80 && byte != '"' && byte != '\\';
  };
  out += '"';
  while (!bytes.empty()) {
    const unsigned char byte = bytes[0];
    size_t length = 1;
    if (isPlain(byte)) {
      length = std::find_if_not(bytes.begin(), bytes.end(), isPlain) - bytes.begin();
      out += bytes.substr(0, length);
    } else if (byte == '\n' || byte == '"' || byte == '\\') {
      out += '\\';
      out += byte == '\n' ? 'n' : static_cast<char>(byte);
    } else if (byte < 0x20) {
      char escape[7];
      std::snprintf(escape, sizeof escape, "\\u%04x", byte);
      out += escape;
    } else if (const size_t whole = characterLength(bytes)) {
      length = whole;
      out += bytes.substr(0, length);
    } else {
      appendCodePoint(out, kReplacementCharacter);
    }
    bytes.remove_prefix(length);
  }
  out += '"';
}

std::string quote(std::string_view bytes) {
  std::string out;
  appendQuoted(out, bytes);
  return out;
}

size_t unfinishedBytes(std::string_view bytes) {
  for (size_t count = 1; count <= std::min<size_t>(3, bytes.size()); count++) {
    const unsigned char byte = bytes[bytes.size() - count];
    if (!isContinuation(byte)) return lengthFromLead(byte) > count ? count : 0;
  }
  return 0;
}

} // namespace coilpad::json
