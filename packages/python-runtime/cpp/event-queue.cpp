#include "event-queue.h"

#include "json.h"

namespace coilpad {
namespace {

/** About the JSON around an event's text, so that many tiny events fill the queue too. */
constexpr size_t kEntryOverheadBytes = 96;
constexpr const char *kStreamNames[] = {"", "stdout", "stderr", "system"};

} // namespace

void EventQueue::add(Stream stream, std::string_view bytes) {
  if (stream == Stream::Event || entries_.empty() || entries_.back().stream != stream) {
    entries_.push_back({stream, {}, Clock::now()});
    size_ += kEntryOverheadBytes;
  }
  entries_.back().bytes += bytes;
  size_ += bytes.size();
}

void EventQueue::drain(std::string_view jobId, bool isLast, std::vector<std::string> &out) {
  const std::string opening = "{\"jobId\":" + json::quote(jobId) + ",";
  const auto addText = [&](size_t stream, std::string_view text, Clock::time_point time) {
    if (text.empty()) return;
    const auto elapsed = std::chrono::duration_cast<std::chrono::milliseconds>(time - beganAt_);
    std::string event = opening + "\"stream\":\"" + kStreamNames[stream] + "\",\"text\":";
    json::appendQuoted(event, text);
    event += ",\"t\":" + std::to_string(elapsed.count()) + "}";
    out.push_back(std::move(event));
  };

  for (Entry &entry : entries_) {
    if (entry.stream == Stream::Event) {
      out.push_back(opening + entry.bytes + "}");
      continue;
    }
    const auto stream = static_cast<size_t>(entry.stream);
    const std::string_view bytes = entry.bytes.insert(0, unfinished_[stream]);
    const size_t whole = bytes.size() - json::unfinishedBytes(bytes);
    unfinished_[stream] = bytes.substr(whole);
    addText(stream, bytes.substr(0, whole), entry.time);
  }
  for (size_t stream = 0; isLast && stream < unfinished_.size(); stream++) {
    addText(stream, unfinished_[stream], Clock::now());
  }
  entries_.clear();
  size_ = 0;
}

} // namespace coilpad
