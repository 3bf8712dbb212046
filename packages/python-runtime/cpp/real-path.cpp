#include "real-path.h"

#include <fcntl.h>
#include <limits.h>
#include <unistd.h>

#include <algorithm>
#include <cerrno>

namespace coilpad {
namespace {

/** As many as Linux follows before it calls a chain of links a loop. */
constexpr int kMaxLinks = 40;

std::optional<std::string> linkTarget(const std::string &path) {
  char target[PATH_MAX];
  const ssize_t length = readlink(path.c_str(), target, sizeof target);
  if (length <= 0) return std::nullopt;
  return std::string(target, length);
}

/** Appends each component of `path` to `resolved`, which has no symlinks and is "" for the root. */
bool appendComponents(std::string &resolved, std::string_view path, int &remainingLinks) {
  if (path.starts_with('/')) resolved.clear();
  while (!path.empty()) {
    const std::string_view component = path.substr(0, path.find('/'));
    path.remove_prefix(std::min(component.size() + 1, path.size()));
    if (component == ".." && !resolved.empty()) resolved.resize(resolved.rfind('/'));
    if (component.empty() || component == "." || component == "..") continue;

    const size_t parentLength = resolved.size();
    resolved.append("/").append(component);
    if (resolved.size() >= PATH_MAX || remainingLinks < 0) {
      errno = remainingLinks < 0 ? ELOOP : ENAMETOOLONG;
      return false;
    }
    if (const auto target = linkTarget(resolved)) {
      resolved.resize(parentLength);
      if (!appendComponents(resolved, *target, --remainingLinks)) return false;
    }
  }
  return true;
}

} // namespace

std::optional<std::string> resolvePath(std::string_view path) {
  // `getcwd` returns no symlinks, so only the components below it need a `readlink` call.
  char cwd[PATH_MAX];
  const bool hasCwd = getcwd(cwd, sizeof cwd) != nullptr;
  if (!hasCwd && !path.starts_with('/')) return std::nullopt;
  std::string resolved = hasCwd && std::string_view(cwd) != "/" ? cwd : "";
  if (path.starts_with(resolved + "/")) {
    path.remove_prefix(std::min(path.find_first_not_of('/', resolved.size()), path.size()));
  }
  int remainingLinks = kMaxLinks;
  if (!appendComponents(resolved, path, remainingLinks)) return std::nullopt;
  return resolved.empty() ? "/" : resolved;
}

std::optional<std::string> descriptorPath(int descriptor) {
#ifdef __APPLE__
  char path[PATH_MAX];
  if (fcntl(descriptor, F_GETPATH, path) == -1) return std::nullopt;
  return resolvePath(path);
#else
  return linkTarget("/proc/self/fd/" + std::to_string(descriptor));
#endif
}

} // namespace coilpad
