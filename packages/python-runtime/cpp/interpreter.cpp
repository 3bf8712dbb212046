#include "interpreter.h"

#include "host-module.h"
#include "memory-ceiling.h"
#include "thread-signals.h"

#include <stdexcept>

namespace coilpad {
namespace {

/** A script's timer or trace function can still raise once, in the clean-up's first steps. */
constexpr int kFinishAttempts = 3;

Owned required(PyObject *result) {
  if (result != nullptr) return Owned(result);
  const Owned error(PyErr_GetRaisedException());
  const Owned text(PyObject_ASCII(error.get()));
  throw std::runtime_error(text ? PyUnicode_AsUTF8(text.get()) : "the runner did not load");
}

} // namespace

Interpreter::Interpreter(const Platform &platform, Runtime &runtime) {
  PyPreConfig config;
  PyPreConfig_InitIsolatedConfig(&config);
  config.utf8_mode = 1;
  config.allocator = PYMEM_ALLOCATOR_DEFAULT;
  // `Py_Initialize` inherits these two, and Chaquopy passes it the library's place in PYTHONPATH.
  config.isolated = 0;
  config.use_environment = 1;
  const PyStatus status = Py_PreInitialize(&config);
  if (PyStatus_IsError(status)) throw std::runtime_error(status.err_msg);
  memory::install(platform.memoryCeilingMegabytes * 1024 * 1024);
  installHostModule(runtime);

  platform.startPython();
  PyGILState_Ensure();
  signals::claimThread();
  const Owned module = required(PyImport_ImportModule("coilpad_runner.lifecycle"));
  const char *tempDirectory = platform.tempDirectory.c_str();
  const Owned runner = required(PyObject_CallMethod(module.get(), "Runner", "s", tempDirectory));
  run_ = required(PyObject_GetAttrString(runner.get(), "run"));
  finish_ = required(PyObject_GetAttrString(runner.get(), "finish"));
}

std::string Interpreter::version() const {
  const std::string text = Py_GetVersion();
  return text.substr(0, text.find(' '));
}

void Interpreter::run(const std::string &request) {
  signals::acceptInterrupts(true);
  Py_XDECREF(PyObject_CallFunction(run_.get(), "s", request.c_str()));
  signals::acceptInterrupts(false);
  do {
    PyErr_Clear();
  } while (PyErr_CheckSignals() < 0);
  // A forced stop can skip the end of an `except` block, which is what clears this.
  PyErr_SetHandledException(nullptr);
}

std::optional<int> Interpreter::finish() {
  for (int attempt = 0; attempt < kFinishAttempts; attempt++) {
    if (const Owned exitCode{PyObject_CallNoArgs(finish_.get())}) {
      return static_cast<int>(PyLong_AsLong(exitCode.get()));
    }
    PyErr_Clear();
  }
  return std::nullopt;
}

} // namespace coilpad
