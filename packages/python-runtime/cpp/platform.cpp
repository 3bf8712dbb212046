#include "platform.h"

#include "python-api.h"

#include "thread-signals.h"

#include <unistd.h>

#include <algorithm>
#include <cstdio>
#include <stdexcept>

namespace coilpad {

size_t Platform::defaultMemoryCeilingMegabytes() {
  const size_t deviceMegabytes = sysconf(_SC_PHYS_PAGES) * sysconf(_SC_PAGESIZE) / (1024 * 1024);
  return std::min<size_t>(deviceMegabytes / 4, 1024);
}

static void startIsolated(const PythonLocations &locations) {
  const auto &[executable, home, runnerDirectory] = locations;
  // If stdin is a terminal, as it is under Xcode, `input()` reads it in place of `sys.stdin`.
  if (!std::freopen("/dev/null", "r", stdin)) throw std::runtime_error("freopen(stdin) failed");
  PyConfig config;
  PyConfig_InitIsolatedConfig(&config);
  config.site_import = 0;
  config.write_bytecode = 0;
  PyStatus status = PyConfig_SetBytesString(&config, &config.executable, executable.c_str());
  if (!PyStatus_Exception(status) && !home.empty()) {
    status = PyConfig_SetBytesString(&config, &config.home, home.c_str());
  }
  if (!PyStatus_Exception(status)) status = Py_InitializeFromConfig(&config);
  PyConfig_Clear(&config);
  if (PyStatus_Exception(status)) throw std::runtime_error(status.err_msg ? status.err_msg : "");

  PyObject *path = PySys_GetObject("path");
  PyList_Append(path, Owned(PyUnicode_DecodeFSDefault(runnerDirectory.c_str())).get());
  signals::containCrashes();
  PyEval_SaveThread();
}

std::function<void()> isolatedPython(PythonLocations locations) {
  return [locations] { startIsolated(locations); };
}

} // namespace coilpad
