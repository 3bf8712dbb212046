#pragma once

#include <array>
#include <chrono>
#include <string>
#include <string_view>
#include <vector>

namespace coilpad {

using Clock = std::chrono::steady_clock;

/** The numbers are the runner's. `Event` is for whatever is not console text. */
enum class Stream { Event, Stdout, Stderr, System };

/** One job's unsent events, every stream in one order. The owner does the locking. */
class EventQueue {
public:
  /** The most that one tick carries across the bridge. It equals what the console keeps. */
  static constexpr size_t kCapacityBytes = 1024 * 1024;

  /** Times are counted from this call. */
  void begin() { beganAt_ = Clock::now(); }

  /** For `Stream::Event`, `bytes` are JSON members, such as `"waiting":"text"`. */
  void add(Stream stream, std::string_view bytes);

  bool isEmpty() const { return entries_.empty(); }
  bool isFull() const { return size_ >= kCapacityBytes; }

  /** Moves every event to `out` as JSON. Half a character is held back, unless `isLast`. */
  void drain(std::string_view jobId, bool isLast, std::vector<std::string> &out);

private:
  struct Entry {
    Stream stream;
    std::string bytes;
    Clock::time_point time;
  };

  Clock::time_point beganAt_ = Clock::now();
  std::vector<Entry> entries_;
  std::array<std::string, 4> unfinished_;
  size_t size_ = 0;
};

} // namespace coilpad
