#include "in-process.h"

namespace coilpad {
namespace {

std::mutex &connectionMutex = *new std::mutex;
Runtime *sharedRuntime = nullptr;
const Runtime::Sink *currentSink = nullptr;

void forwardToCurrentSink(const std::string &lines) {
  const std::lock_guard lock(connectionMutex);
  if (currentSink != nullptr) (*currentSink)(lines);
}

} // namespace

InProcessConnection::InProcessConnection(Platform platform, Runtime::Sink sink)
    : sink_(std::move(sink)) {
  const std::lock_guard lock(connectionMutex);
  currentSink = &sink_;
  if (!sharedRuntime) sharedRuntime = new Runtime(std::move(platform), forwardToCurrentSink);
  // For the batches that an earlier connection never answered.
  runtime().handle(R"({"op":"ack"})");
}

InProcessConnection::~InProcessConnection() {
  const std::lock_guard lock(connectionMutex);
  if (currentSink == &sink_) currentSink = nullptr;
  runtime().handle(R"({"op":"stopAll"})");
}

Runtime &InProcessConnection::runtime() { return *sharedRuntime; }

} // namespace coilpad
