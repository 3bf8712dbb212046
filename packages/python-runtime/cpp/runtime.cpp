// Requests from the app, and the calls of the host module.

#include "runtime.h"

#include "json.h"
#include "thread-signals.h"

#include <pthread.h>

#include <algorithm>
#include <thread>
#include <utility>

namespace coilpad {
namespace {

/** Recursion through `sorted` uses over 16 MB before `RecursionError`. Pages are mapped lazily. */
constexpr size_t kPythonStackBytes = 64 * 1024 * 1024;
/** A signal does not end a wait on a condition, so a script's own timers are looked for. */
constexpr std::chrono::milliseconds kSignalPollInterval{50};

} // namespace

Runtime::Runtime(Platform platform, Sink sink)
    : platform_(std::move(platform)), sink_(std::move(sink)) {
  pthread_attr_t attributes;
  pthread_attr_init(&attributes);
  pthread_attr_setstacksize(&attributes, kPythonStackBytes);
  pthread_attr_setdetachstate(&attributes, PTHREAD_CREATE_DETACHED);
  const auto body = [](void *runtime) -> void * {
    static_cast<Runtime *>(runtime)->runJobs();
    return nullptr;
  };
  pthread_t thread;
  if (pthread_create(&thread, &attributes, body, this) != 0) {
    failure_ = "Python could not start: there is no memory for its thread.";
    statusNotice_ = "{\"failure\":" + json::quote(failure_) + "}";
  }
  pthread_attr_destroy(&attributes);
  std::thread(&Runtime::sendEvents, this).detach();
}

void Runtime::handle(std::string_view line) {
  json::Members request = json::splitObject(line).value_or(json::Members());
  const std::string operation = json::unquote(request["op"]).value_or("");
  const auto jobId = json::unquote(request["jobId"]);

  const Lock lock(mutex_);
  const auto found = std::find_if(jobs_.begin(), jobs_.end(), [&](const auto &job) {
    return job->id == jobId && !job->exitCode;
  });
  // A request may cross its job's exit. It then goes to a job that is thrown away.
  const auto job = found != jobs_.end() && operation != "start" ? *found : std::make_shared<Job>();

  if (operation == "ack") {
    unansweredBatches_ = 0;
  } else if (operation == "status") {
    wantsStatus_ = true;
  } else if (operation == "stopAll") {
    for (const auto &each : jobs_) stop(*each);
  } else if (!jobId) {
    notices_.push_back(R"({"error":"A request is a JSON object with an op and a jobId."})");
  } else if (operation == "start") {
    job->id = *jobId;
    job->request = line;
    jobs_.push_back(job);
  } else if (operation == "stop") {
    stop(*job);
  } else if (operation == "interrupt") {
    if (job == running_) signals::interrupt();
  } else if (operation == "input") {
    if (!job->inputHasEnded) job->input += json::unquote(request["text"]).value_or("");
  } else if (operation == "endInput") {
    job->inputHasEnded = true;
  } else if (operation == "command") {
    job->commands.emplace_back(request["command"]);
  } else {
    notices_.push_back("{\"error\":" + json::quote("Unknown op: " + operation) + "}");
  }
  tellPython();
  senderNews_.notify_one();
}

void Runtime::stop(Job &job) {
  if (job.stoppedAt || job.exitCode) return;
  job.stoppedAt = Clock::now();
  if (&job == running_.get()) signals::interrupt();
  // Behind a job that was given up on, the stop is left to escalate, in case that one is stuck.
  else if (!running_ || !running_->exitCode) job.exitCode = kInterruptedExitCode;
}

void Runtime::finishJobs(Clock::duration timeout) {
  Lock lock(mutex_);
  const auto isDone = [&] { return jobs_.empty() && notices_.empty() && !isSending_; };
  unansweredBatches_ = 0;
  for (const auto &job : jobs_) job->inputHasEnded = true;
  tellPython();
  if (pythonNews_.wait_for(lock, timeout, isDone)) return;
  for (const auto &job : jobs_) stop(*job);
  senderNews_.notify_one();
  pythonNews_.wait(lock, isDone);
}

void Runtime::tellPython() {
  newsCount_++;
  pythonNews_.notify_all();
}

bool Runtime::tryToAdd(Stream stream, std::string_view bytes) {
  const Lock lock(mutex_);
  if (!running_ || running_->exitCode || running_->isMuted) return true;
  // A reader that has stalled must not keep a forced job from ending.
  if (running_->events.isFull()) return running_->forcedAt.has_value();
  if (running_->events.isEmpty()) senderNews_.notify_one();
  running_->events.add(stream, bytes);
  return true;
}

void Runtime::announceWait(std::string_view event) {
  const Lock lock(mutex_);
  if (!running_) return;
  if (!event.empty()) running_->events.add(Stream::Event, event);
  running_->nextSendAt = {};
  senderNews_.notify_one();
}

std::optional<std::string> Runtime::takeInput() {
  const Lock lock(mutex_);
  if (!running_ || (running_->input.empty() && !running_->inputHasEnded)) return std::nullopt;
  return std::exchange(running_->input, {});
}

std::optional<std::string> Runtime::takeCommand() {
  const Lock lock(mutex_);
  if (!running_ || running_->commands.empty()) return std::nullopt;
  std::string command = std::move(running_->commands.front());
  running_->commands.pop_front();
  return command;
}

bool Runtime::isStopRequested() {
  const Lock lock(mutex_);
  return running_ && running_->stoppedAt;
}

void Runtime::force() {
  const Lock lock(mutex_);
  if (!running_) return;
  running_->isMuted = true;
  if (!running_->forcedAt) running_->forcedAt = Clock::now();
  senderNews_.notify_one();
}

void Runtime::waitForNews(uint64_t seen) {
  Lock lock(mutex_);
  pythonNews_.wait_for(lock, kSignalPollInterval, [&] { return newsCount_ != seen; });
}

} // namespace coilpad
