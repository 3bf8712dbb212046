#include "interpreter.h"

#include "json.h"
#include "memory-ceiling.h"
#include "runtime.h"

namespace coilpad {

void Runtime::runJobs() {
  std::optional<Interpreter> interpreter;
  std::string failure;
  try {
    interpreter.emplace(platform_, *this);
  } catch (const std::exception &error) {
    failure = std::string("Python could not start: ") + error.what();
  }

  Lock lock(mutex_);
  failure_ = failure;
  statusNotice_ = interpreter ? "{\"version\":" + json::quote(interpreter->version()) + "}"
                              : "{\"failure\":" + json::quote(failure) + "}";
  while (true) {
    senderNews_.notify_one();
    pythonNews_.wait(lock, [&] {
      return failure_.empty() && !jobs_.empty() && !jobs_.front()->exitCode;
    });
    const auto job = running_ = jobs_.front();
    job->events.begin();
    memory::beginJob();

    lock.unlock();
    interpreter->run(job->request);
    job->isCleaningUp = true;
    const auto exitCode = interpreter->finish();
    lock.lock();

    running_ = nullptr;
    if (!exitCode) failure_ = kNeedsRestart;
    if (job->exitCode) continue;
    job->exitCode = exitCode.value_or(1);
    if (memory::refusals() > 0 && job->exitCode != 0) {
      const std::string limit = std::to_string(platform_.memoryCeilingMegabytes) + " MB";
      job->events.add(Stream::System, "The script reached the memory limit of " + limit + ".\n");
    }
  }
}

} // namespace coilpad
