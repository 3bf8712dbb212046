#include "runtime.h"

#include "memory-ceiling.h"
#include "thread-signals.h"

#include <algorithm>
#include <utility>

namespace coilpad {
namespace {

using namespace std::chrono_literals;

/** One frame: how often a job's output crosses the bridge, and how often a signal is repeated. */
constexpr auto kTick = 16ms;
constexpr auto kForceAfter = 2500ms;
/** Counted from the force, in case the app was suspended before it. The stop takes under 3 s. */
constexpr auto kGiveUpAfterForce = 350ms;
/** A script that is refused memory this often is catching the error and trying again. */
constexpr int kMaxMemoryRefusals = 100;
/** One batch for the app to work on, and one on its way. */
constexpr int kMaxUnansweredBatches = 2;

std::string joinEvents(const std::vector<std::string> &events, bool asArray) {
  std::string lines = asArray ? "[" : "";
  for (const std::string &event : events) lines.append(event) += asArray ? ',' : '\n';
  if (asArray) lines.replace(lines.size() - 1, 1, "]\n");
  return lines;
}

} // namespace

void Runtime::escalate(Job &job) {
  const auto now = Clock::now();
  if (job.exitCode || now < job.nextSignalAt) return;
  if (signals::hasCrashed()) failure_ = std::string("Python crashed. ") + kNeedsRestart;
  if (!failure_.empty()) {
    job.events.add(Stream::System, failure_ + "\n");
    job.exitCode = 1;
    return;
  }
  const bool isRunning = &job == running_.get();
  const bool isOverdue = job.stoppedAt && now >= *job.stoppedAt + kForceAfter;
  const bool isHoarding = isRunning && memory::refusals() > kMaxMemoryRefusals;
  if (!job.forcedAt && (isOverdue || isHoarding)) job.forcedAt = now;
  if (!job.forcedAt && !job.stoppedAt) return;

  job.nextSignalAt = now + kTick / 2;
  if (job.forcedAt) signals::force();
  else signals::nudge();

  if (!isOverdue) return;
  if (now < std::max(*job.forcedAt, *job.stoppedAt + kForceAfter) + kGiveUpAfterForce) return;
  job.exitCode = kKilledExitCode;
  // Freeing a large heap takes a while, but it ends, and the next job can wait for it.
  if (running_ && !job.isCleaningUp) {
    failure_ = kNeedsRestart;
    isParking_ = true;
  }
}

std::vector<std::string> Runtime::takeDueEvents() {
  std::vector<std::string> events = std::exchange(notices_, {});
  if (!statusNotice_.empty() && std::exchange(wantsStatus_, false)) events.push_back(statusNotice_);
  if (jobs_.empty()) return events;

  Job &job = *jobs_.front();
  escalate(job);
  if (job.exitCode) {
    std::string exit = "\"exitCode\":" + std::to_string(*job.exitCode);
    if (job.stoppedAt) exit += ",\"stopped\":true";
    if (!failure_.empty()) exit += ",\"needsRestart\":true";
    job.events.drain(job.id, true, events);
    job.events.add(Stream::Event, exit);
    job.events.drain(job.id, false, events);
    jobs_.pop_front();
    tellPython();
  } else if (!job.events.isEmpty() && Clock::now() >= job.nextSendAt &&
             unansweredBatches_ < kMaxUnansweredBatches) {
    job.nextSendAt = Clock::now() + kTick;
    job.events.drain(job.id, false, events);
    tellPython();
  }
  return events;
}

void Runtime::sendEvents() {
  Lock lock(mutex_);
  while (true) {
    const std::vector<std::string> events = takeDueEvents();
    if (!events.empty()) {
      unansweredBatches_ += platform_.isPaced;
      isSending_ = true;
      lock.unlock();
      sink_(joinEvents(events, platform_.isPaced));
      lock.lock();
      isSending_ = false;
      if (jobs_.empty()) tellPython();
    } else if (isParking_) {
      isParking_ = !signals::tryToPark();
      senderNews_.wait_for(lock, kTick);
    } else if (jobs_.empty()) {
      senderNews_.wait(lock);
    } else {
      const auto now = Clock::now();
      const auto nextSendAt = jobs_.front()->nextSendAt;
      senderNews_.wait_until(lock, nextSendAt > now ? nextSendAt : now + kTick);
    }
  }
}

} // namespace coilpad
