#pragma once

namespace coilpad {

class Runtime;

/** Makes `_coilpad_host` importable, as `python/_coilpad_host.pyi` describes it. */
void installHostModule(Runtime &runtime);

} // namespace coilpad
