#pragma once

#include "in-process.h"

namespace coilpad {

/** Serves the runtime over two descriptors until `input` ends, and then finishes its jobs. */
void serveLines(Platform platform, int input, int output, Clock::duration timeout = {});

} // namespace coilpad
