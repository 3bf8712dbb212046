#pragma once

#include "runtime.h"

namespace coilpad {

/**
 * A hold on the process's one runtime. The runtime outlives it, since on iOS React Native makes a
 * new module when its JavaScript reloads. There is one at a time.
 */
class InProcessConnection {
public:
  /** The first one starts the runtime. */
  InProcessConnection(Platform platform, Runtime::Sink sink);
  InProcessConnection(const InProcessConnection &) = delete;
  /** Stops its jobs. Its sink is not called after this returns. */
  ~InProcessConnection();

  Runtime &runtime();

private:
  const Runtime::Sink sink_;
};

} // namespace coilpad
