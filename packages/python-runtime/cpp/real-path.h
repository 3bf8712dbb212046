#pragma once

#include <optional>
#include <string>

/** Where a path leads. Both return nothing, with `errno` set, if that cannot be told. */
namespace coilpad {

/** Absolute, with links and `..` resolved. The file and its parents need not exist. */
std::optional<std::string> realPath(const std::string &path);

std::optional<std::string> descriptorPath(int descriptor);

} // namespace coilpad
