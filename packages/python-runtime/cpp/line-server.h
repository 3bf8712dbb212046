#pragma once

#include "runtime.h"

namespace coilpad {

/** Starts the runtime, and serves it over two descriptors until `input` ends. */
Runtime &serveLines(Platform platform, int input, int output);

} // namespace coilpad
