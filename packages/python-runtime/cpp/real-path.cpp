#include "real-path.h"

#include <fcntl.h>
#include <limits.h>
#include <unistd.h>

#include <cerrno>
#include <cstdlib>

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

std::optional<std::string> existingPath(const std::string &path) {
  char resolved[PATH_MAX];
  if (realpath(path.c_str(), resolved) == nullptr) return std::nullopt;
  return resolved;
}

std::string parentOf(const std::string &path) {
  const size_t slash = path.rfind('/');
  return slash == path.npos ? "." : slash == 0 ? "/" : path.substr(0, slash);
}

std::optional<std::string> resolve(const std::string &path, int &linksLeft) {
  if (path.size() >= PATH_MAX || linksLeft < 0) {
    errno = linksLeft < 0 ? ELOOP : ENAMETOOLONG;
    return std::nullopt;
  }
  if (auto existing = existingPath(path); existing || path == "." || path == "/") return existing;

  const auto parent = resolve(parentOf(path), linksLeft);
  const std::string name = path.substr(path.rfind('/') + 1);
  if (!parent || name.empty() || name == ".") return parent;
  if (name == "..") return parentOf(*parent);
  const std::string folder = *parent == "/" ? "/" : *parent + "/";
  const auto target = linkTarget(folder + name);
  if (!target) return folder + name;
  return resolve(target->starts_with('/') ? *target : folder + *target, --linksLeft);
}

} // namespace

std::optional<std::string> realPath(const std::string &path) {
  int linksLeft = kMaxLinks;
  return resolve(path, linksLeft);
}

std::optional<std::string> descriptorPath(int descriptor) {
#ifdef __APPLE__
  char path[PATH_MAX];
  if (fcntl(descriptor, F_GETPATH, path) == -1) return std::nullopt;
  return realPath(path);
#else
  return linkTarget("/proc/self/fd/" + std::to_string(descriptor));
#endif
}

} // namespace coilpad
