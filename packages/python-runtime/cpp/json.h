#pragma once

#include <map>
#include <optional>
#include <string>
#include <string_view>

/** Just enough JSON to route a request and write an event. Python and the app parse the rest. */
namespace coilpad::json {

/** An object's members, each value still as JSON text. */
using Members = std::map<std::string, std::string_view>;

std::optional<Members> splitObject(std::string_view text);

/** The UTF-8 of a string literal, or nothing if `literal` is not one. */
std::optional<std::string> unquote(std::string_view literal);

/** Appends a string literal. Bytes that are not UTF-8 become U+FFFD. */
void appendQuoted(std::string &out, std::string_view bytes);

std::string quote(std::string_view bytes);

/** How many bytes at the end begin a character without finishing it. */
size_t unfinishedBytes(std::string_view bytes);

} // namespace coilpad::json
