#pragma once

#include "python-api.h"

#include "platform.h"

#include <optional>
#include <string>

namespace coilpad {

class Runtime;

/** CPython and the runner in it. It lives on the Python thread, and is never finalised. */
class Interpreter {
public:
  /** Throws `std::runtime_error` if Python or the runner cannot start. */
  Interpreter(const Platform &platform, Runtime &runtime);

  std::string version() const;

  void run(const std::string &request);

  /** Undoes the job and returns its exit code, or nothing if the interpreter is beyond repair. */
  std::optional<int> finish();

private:
  Owned run_;
  Owned finish_;
};

} // namespace coilpad
