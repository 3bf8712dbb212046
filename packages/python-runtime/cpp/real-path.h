#pragma once

#include <optional>
#include <string>
#include <string_view>

/** Where a path leads. Both return nothing, with `errno` set, if that cannot be told. */
namespace coilpad {

/** Absolute, with links and `..` resolved. The file and its parents need not exist. */
std::optional<std::string> realPath(std::string_view path);

std::optional<std::string> descriptorPath(int descriptor);

} // namespace coilpad
