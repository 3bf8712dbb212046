// The core as a desktop program. `docs/python.md` describes what it reads and writes.

#include "python-api.h"

#include "line-server.h"

#include <unistd.h>

#include <cstdio>
#include <cstdlib>
#include <filesystem>

/** How long jobs may go on after the input has ended, so that a request can be piped in. */
constexpr std::chrono::seconds kShutdownTimeout{5};

int main(int count, char **arguments) {
  // Plain Python on the same libpython, so that the benchmark can tell the core's cost from its.
  if (count > 1 && std::string_view(arguments[1]) == "--without-core") {
    arguments[1] = const_cast<char *>(PYTHON_EXECUTABLE);
    return Py_BytesMain(count - 1, arguments + 1);
  }

  coilpad::Platform platform;
  platform.isPaced = false;
  for (int index = 1; index < count; index++) {
    const char *argument = arguments[index];
    if (std::string_view(argument) == "--paced") {
      platform.isPaced = true;
    } else if (std::sscanf(argument, "--memory=%zu", &platform.memoryCeilingMegabytes) < 1) {
      std::fputs("Usage: python-host [--paced] [--memory=MEGABYTES]\n", stderr);
      return 2;
    }
  }

  std::string tempDirectory = std::filesystem::temp_directory_path() / "coilpad-python-XXXXXX";
  if (mkdtemp(tempDirectory.data()) == nullptr) {
    std::perror("python-host: mkdtemp failed");
    return 1;
  }
  platform.tempDirectory = tempDirectory + "/runner";
  platform.startPython = coilpad::isolatedPython({PYTHON_EXECUTABLE, "", RUNNER_DIRECTORY});

  // C code that a script calls must not read the requests or write among the events.
  const int requests = dup(STDIN_FILENO);
  const int events = dup(STDOUT_FILENO);
  dup2(STDERR_FILENO, STDOUT_FILENO);

  coilpad::serveLines(platform, requests, events, kShutdownTimeout);

  std::error_code ignored;
  std::filesystem::remove_all(tempDirectory, ignored);
  // Python's threads are still alive, so no destructor may run.
  _exit(0);
}
