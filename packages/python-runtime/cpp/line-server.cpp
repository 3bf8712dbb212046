#include "line-server.h"

#include <poll.h>
#include <signal.h>
#include <unistd.h>

#include <cerrno>

namespace coilpad {
namespace {

/** After a failed read or write: whether to try again, having waited if that is what it takes. */
bool canRetry(int descriptor, short event) {
  if (errno != EAGAIN) return errno == EINTR;
  pollfd wanted = {descriptor, event, 0};
  poll(&wanted, 1, -1);
  return true;
}

void writeFully(int output, std::string_view bytes) {
  while (!bytes.empty()) {
    const ssize_t count = write(output, bytes.data(), bytes.size());
    if (count >= 0) bytes.remove_prefix(count);
    else if (!canRetry(output, POLLOUT)) return;
  }
}

} // namespace

void serveLines(Platform platform, int input, int output, Clock::duration timeout) {
  signal(SIGPIPE, SIG_IGN);
  const auto sink = [output](const std::string &lines) { writeFully(output, lines); };
  InProcessConnection connection(std::move(platform), sink);
  Runtime &runtime = connection.runtime();

  std::string line;
  char buffer[16 * 1024];
  while (const ssize_t count = read(input, buffer, sizeof buffer)) {
    if (count < 0 && !canRetry(input, POLLIN)) break;
    for (ssize_t index = 0; index < count; index++) {
      if (buffer[index] != '\n') {
        line += buffer[index];
      } else if (!line.empty()) {
        runtime.handle(line);
        line.clear();
      }
    }
  }
  if (!line.empty()) runtime.handle(line);
  runtime.finishJobs(timeout);
}

} // namespace coilpad
