#pragma once

#include <cstddef>

/** Counts what Python allocates, and refuses more before the system would end the whole app. */
namespace coilpad::memory {

/** Call after `Py_PreInitialize`, and before Python starts. */
void install(size_t ceilingBytes);

void beginJob();

/** How many allocations this job was refused. Each one is a `MemoryError` in the script. */
int refusals();

} // namespace coilpad::memory
