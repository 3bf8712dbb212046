#pragma once

#include <optional>
#include <string>
#include <string_view>

/** Path resolution. On failure both functions return `std::nullopt` and set `errno`. */
namespace coilpad {

/** Absolute, with links and `..` resolved. The file and its parents need not exist. */
std::optional<std::string> resolvePath(std::string_view path);

std::optional<std::string> descriptorPath(int descriptor);

} // namespace coilpad
