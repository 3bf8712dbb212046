#pragma once

#include <functional>
#include <string>
#include <vector>

namespace coilpad {

/** What a shell tells the core. */
struct Platform {
  /**
   * Initialises CPython on the calling thread, with the runner on `sys.path`, and releases the GIL.
   * Throws `std::runtime_error` if it cannot.
   */
  std::function<void()> startPython;
  /** This process's own. The runner creates and empties it. */
  std::string tempDirectory;
  /**
   * True for the app: each batch is one line holding an array, and is answered with `ack`, so that
   * output cannot pile up behind a busy JavaScript thread. Otherwise each event is a line.
   */
  bool isPaced = true;
  size_t memoryCeilingMegabytes = defaultMemoryCeilingMegabytes();

  /** A quarter of the device's memory, and at most 1 GB. iOS ends an app at about half. */
  static size_t defaultMemoryCeilingMegabytes();
};

struct PythonLocations {
  std::string executable;
  /** If empty, Python works it out from `executable`. */
  std::string home;
  std::string runnerDirectory;
};

/** A `startPython` for the app's own process. It ignores the environment and contains crashes. */
std::function<void()> isolatedPython(PythonLocations locations);

} // namespace coilpad
