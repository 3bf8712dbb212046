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
  send(R"({"op":"ack"})");
}

InProcessConnection::~InProcessConnection() {
  const std::lock_guard lock(connectionMutex);
  if (currentSink == &sink_) currentSink = nullptr;
  send(R"({"op":"stopAll"})");
}

void InProcessConnection::send(std::string_view request) { sharedRuntime->handle(request); }

} // namespace coilpad
