#pragma once

#include "event-queue.h"
#include "platform.h"

#include <atomic>
#include <condition_variable>
#include <deque>
#include <memory>
#include <mutex>
#include <optional>

namespace coilpad {

/**
 * Runs jobs one after another on a Python thread. A second thread, which never takes the GIL,
 * sends their events and escalates a stop. CPython starts once a process, so there is one of these
 * and it is never destroyed. `docs/python.md` lists the requests and events.
 */
class Runtime {
public:
  /** Gets whole lines, on the event thread. */
  using Sink = std::function<void(const std::string &lines)>;

  Runtime(Platform platform, Sink sink);
  ~Runtime() = delete;

  /** Takes one request, from any thread, and never waits for Python. */
  void handle(std::string_view line);

  /** Ends every job's input, stops those running after `timeout`, and waits for their events. */
  void finishJobs(Clock::duration timeout);

  // For the host module. They concern the job that the Python thread is in.

  /** False while the queue is full. */
  bool tryToAdd(Stream stream, std::string_view bytes);
  /** Sends the queue, and `event` if there is one, without waiting for the tick. */
  void announceWait(std::string_view event);
  /** Empty text once the input has ended. */
  std::optional<std::string> takeInput();
  std::optional<std::string> takeCommand();
  bool isStopRequested();
  void force();
  uint64_t newsCount() const { return newsCount_; }
  /** Returns when `newsCount` has moved on from `seen`, or soon anyway, to let signals through. */
  void waitForNews(uint64_t seen);

private:
  using Lock = std::unique_lock<std::mutex>;

  /** As a shell reports SIGINT and SIGKILL. */
  static constexpr int kInterruptedExitCode = 130;
  static constexpr int kKilledExitCode = 137;
  static constexpr const char *kNeedsRestart = "Restart Coilpad to run Python again.";

  struct Job {
    std::string id;
    std::string request;
    EventQueue events;
    bool isMuted = false;
    std::string input;
    bool inputHasEnded = false;
    std::deque<std::string> commands;
    std::atomic<bool> isCleaningUp = false;
    Clock::time_point nextSendAt;
    Clock::time_point nextSignalAt;
    std::optional<Clock::time_point> stoppedAt;
    std::optional<Clock::time_point> forcedAt;
    /** Once set, the job is over for the app, even if the Python thread is still in it. */
    std::optional<int> exitCode;
  };

  void runJobs();
  void sendEvents();

  // These need the lock.
  void stop(Job &job);
  void escalate(Job &job);
  std::vector<std::string> takeDueEvents();
  void tellPython();

  const Platform platform_;
  const Sink sink_;

  std::mutex mutex_;
  std::condition_variable pythonNews_;
  std::condition_variable senderNews_;
  std::atomic<uint64_t> newsCount_ = 0;

  /** Jobs whose exit has not been sent, oldest first. */
  std::deque<std::shared_ptr<Job>> jobs_;
  /** The job that the Python thread is in. */
  std::shared_ptr<Job> running_;
  /** Events that belong to no job. */
  std::vector<std::string> notices_;
  int unansweredBatches_ = 0;
  bool isSending_ = false;
  /** The answer to `status`. Empty while Python is starting. */
  std::string statusNotice_;
  bool wantsStatus_ = false;
  /** Why no job can run any more. */
  std::string failure_;
  bool isParking_ = false;
};

} // namespace coilpad
