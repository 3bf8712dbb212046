#pragma once

#define PY_SSIZE_T_CLEAN
#if __has_include(<Python/Python.h>)
#include <Python/Python.h>
#else
#include <Python.h>
#endif

#include <memory>

static_assert(PY_MAJOR_VERSION == 3 && PY_MINOR_VERSION == 12, "The runner is for Python 3.12");

namespace coilpad {

struct ReleaseReference {
  void operator()(PyObject *object) const { Py_DECREF(object); }
};

/** Owns a new reference, or null after a failed call. */
using Owned = std::unique_ptr<PyObject, ReleaseReference>;

} // namespace coilpad
