#include "host-module.h"

#include "python-api.h"

#include "real-path.h"
#include "runtime.h"
#include "thread-signals.h"

#include <cstring>
#include <utility>

namespace coilpad {
namespace {

/** A long write goes in by pieces, so that the queue's bound holds for it too. */
constexpr size_t kWritePieceBytes = 64 * 1024;

Runtime *host = nullptr;

struct AuditHandler {
  std::string event;
  PyObject *callback;
};

/** By the event's first letter. `id()` raises an event on every call, so a miss must be cheap. */
auto &auditHandlers = *new std::array<std::vector<AuditHandler>, 256>;

/** Passes on the result of a call into the runner, whose frames are dropped if it raised. */
PyObject *withoutRunnerFrames(PyObject *result) {
  if (result != nullptr) return result;
  PyObject *error = PyErr_GetRaisedException();
  const Owned traceback(PyException_GetTraceback(error));
  auto *entry = reinterpret_cast<PyTracebackObject *>(traceback.get());
  for (; entry != nullptr; entry = entry->tb_next) {
    PyCodeObject *code = PyFrame_GetCode(entry->tb_frame);
    const char *file = PyUnicode_AsUTF8(code->co_filename);
    Py_DECREF(code);
    if (file == nullptr || !std::strstr(file, "coilpad_runner/")) break;
  }
  PyException_SetTraceback(error, entry ? reinterpret_cast<PyObject *>(entry) : Py_None);
  PyErr_SetRaisedException(error);
  return nullptr;
}

PyObject *callUnseen(PyObject *, PyObject *const *arguments, Py_ssize_t count, PyObject *names) {
  if (count == 0) return PyErr_Format(PyExc_TypeError, "nothing to call");
  return withoutRunnerFrames(PyObject_Vectorcall(arguments[0], arguments + 1, count - 1, names));
}

PyObject *callOutermost(PyObject *, PyObject *const *arguments, Py_ssize_t count, PyObject *names) {
  if (count == 0) return PyErr_Format(PyExc_TypeError, "missing argument 'function'");
  const signals::AlternateStack alternateStack;
  PyThreadState *thread = PyThreadState_Get();
  const int recursionLimit = Py_GetRecursionLimit();
  const int depth = thread->py_recursion_limit - thread->py_recursion_remaining;
  auto *callerFrame = std::exchange(thread->cframe->current_frame, nullptr);
  thread->py_recursion_remaining += depth;
  PyObject *result = PyObject_Vectorcall(arguments[0], arguments + 1, count - 1, names);
  // A limit that `function` lowered may leave no depth for the caller's frames.
  if (depth > 0 && Py_GetRecursionLimit() < recursionLimit) Py_SetRecursionLimit(recursionLimit);
  thread->py_recursion_remaining -= depth;
  thread->cframe->current_frame = callerFrame;
  return result;
}

int onAuditEvent(const char *event, PyObject *arguments, void *) {
  for (const AuditHandler &handler : auditHandlers[static_cast<unsigned char>(event[0])]) {
    if (std::strcmp(handler.event.c_str(), event) == 0) {
      return Owned(withoutRunnerFrames(PyObject_CallObject(handler.callback, arguments))) ? 0 : -1;
    }
  }
  return 0;
}

/** Repeats `attempt` until it succeeds. False if a signal's handler raised meanwhile. */
template <typename Attempt> bool retry(Attempt attempt) {
  while (true) {
    const uint64_t seen = host->newsCount();
    if (attempt()) return true;
    const bool isOrphan = [&] {
      PyThreadState *thread = PyEval_SaveThread();
      host->waitForNews(seen);
      PyEval_RestoreThread(thread);
      return thread->async_exc != nullptr;
    }();
    // The thread's job has ended, and it must not take the next one's input.
    if (isOrphan) PyErr_SetNone(PyExc_SystemExit);
    if (isOrphan || PyErr_CheckSignals() < 0) return false;
  }
}

bool writeAll(Stream stream, std::string_view bytes) {
  while (!bytes.empty()) {
    const std::string_view piece = bytes.substr(0, kWritePieceBytes);
    if (!retry([&] { return host->tryToAdd(stream, piece); })) return false;
    bytes.remove_prefix(piece.size());
  }
  return true;
}

int toStream(PyObject *number, void *stream) {
  const long value = PyLong_AsLong(number);
  if (value < static_cast<long>(Stream::Stdout) || value > static_cast<long>(Stream::System)) {
    PyErr_SetString(PyExc_ValueError, "no such stream");
    return 0;
  }
  *static_cast<Stream *>(stream) = static_cast<Stream>(value);
  return 1;
}

PyObject *writeBytes(PyObject *, PyObject *arguments) {
  Stream stream;
  Py_buffer data;
  if (!PyArg_ParseTuple(arguments, "O&y*:write", toStream, &stream, &data)) return nullptr;
  const size_t size = data.len;
  const bool isWritten = writeAll(stream, {static_cast<char *>(data.buf), size});
  PyBuffer_Release(&data);
  return isWritten ? PyLong_FromSize_t(size) : nullptr;
}

PyObject *writeText(PyObject *streamNumber, PyObject *text) {
  Stream stream;
  if (!toStream(streamNumber, &stream)) return nullptr;
  if (!PyUnicode_Check(text)) {
    const char *type = Py_TYPE(text)->tp_name;
    return PyErr_Format(PyExc_TypeError, "write() argument must be str, not %.100s", type);
  }
  Owned escaped;
  Py_ssize_t size;
  const char *bytes = PyUnicode_AsUTF8AndSize(text, &size);
  if (bytes == nullptr) {
    if (stream != Stream::Stderr) return nullptr;
    PyErr_Clear();
    escaped.reset(PyUnicode_AsEncodedString(text, "utf-8", "backslashreplace"));
    if (!escaped) return nullptr;
    bytes = PyBytes_AS_STRING(escaped.get());
    size = PyBytes_GET_SIZE(escaped.get());
  }
  if (!writeAll(stream, {bytes, static_cast<size_t>(size)})) return nullptr;
  return PyLong_FromSsize_t(PyUnicode_GET_LENGTH(text));
}

PyObject *textWriter(PyObject *, PyObject *stream) {
  static PyMethodDef method = {"write", writeText, METH_O, nullptr};
  return PyCFunction_New(&method, stream);
}

PyObject *readInput(PyObject *, PyObject *secret) {
  auto input = host->takeInput();
  if (!input) {
    host->announceWait(secret == Py_True ? R"("waiting":"secret")" : R"("waiting":"text")");
    if (!retry([&] { return (input = host->takeInput()).has_value(); })) return nullptr;
  }
  return PyBytes_FromStringAndSize(input->data(), input->size());
}

PyObject *sendMessage(PyObject *, PyObject *json) {
  const char *text = PyUnicode_AsUTF8(json);
  if (text == nullptr) return nullptr;
  const std::string member = std::string("\"message\":") + text;
  if (!retry([&] { return host->tryToAdd(Stream::Event, member); })) return nullptr;
  Py_RETURN_NONE;
}

PyObject *nextCommand(PyObject *, PyObject *wait) {
  auto command = host->takeCommand();
  if (!command) {
    if (wait != Py_True) Py_RETURN_NONE;
    host->announceWait({});
    if (!retry([&] { return (command = host->takeCommand()).has_value(); })) return nullptr;
  }
  return PyUnicode_FromStringAndSize(command->data(), command->size());
}

PyObject *stopRequested(PyObject *, PyObject *) { return PyBool_FromLong(host->isStopRequested()); }

PyObject *forceJob(PyObject *, PyObject *) {
  host->force();
  Py_RETURN_NONE;
}

PyObject *adoptSignal(PyObject *, PyObject *arguments) {
  int number;
  if (!PyArg_ParseTuple(arguments, "i", &number)) return nullptr;
  signals::adopt(number);
  Py_RETURN_NONE;
}

PyObject *raiseInThread(PyObject *, PyObject *arguments) {
  unsigned long thread;
  PyObject *error;
  if (!PyArg_ParseTuple(arguments, "kO", &thread, &error)) return nullptr;
  PyThreadState_SetAsyncExc(thread, error);
  Py_RETURN_NONE;
}

PyObject *clearModule(PyObject *, PyObject *module) {
  if (!PyModule_Check(module)) return PyErr_Format(PyExc_TypeError, "not a module");
  PyModule_Type.tp_clear(module);
  Py_RETURN_NONE;
}

PyObject *watchEvents(PyObject *, PyObject *handlers) {
  PyObject *name, *callback;
  for (Py_ssize_t position = 0; PyDict_Next(handlers, &position, &name, &callback);) {
    const char *event = PyUnicode_AsUTF8(name);
    if (event == nullptr) return nullptr;
    auditHandlers[static_cast<unsigned char>(event[0])].push_back({event, Py_NewRef(callback)});
  }
  Py_RETURN_NONE;
}

PyObject *pathOrError(const std::optional<std::string> &path, PyObject *subject) {
  if (!path) return PyErr_SetFromErrnoWithFilenameObject(PyExc_OSError, subject);
  return PyUnicode_DecodeFSDefaultAndSize(path->data(), path->size());
}

PyObject *findRealPath(PyObject *, PyObject *path) {
  PyObject *bytes;
  if (!PyUnicode_FSConverter(path, &bytes)) return nullptr;
  const Owned encoded(bytes);
  return pathOrError(resolvePath(PyBytes_AS_STRING(bytes)), path);
}

PyObject *findDescriptorPath(PyObject *, PyObject *arguments) {
  int descriptor;
  if (!PyArg_ParseTuple(arguments, "i", &descriptor)) return nullptr;
  return pathOrError(descriptorPath(descriptor), nullptr);
}

PyObject *createModule() {
  static PyMethodDef methods[] = {
      {"write", writeBytes, METH_VARARGS, nullptr},
      {"text_writer", textWriter, METH_O, nullptr},
      {"read_input", readInput, METH_O, nullptr},
      {"send_message", sendMessage, METH_O, nullptr},
      {"next_command", nextCommand, METH_O, nullptr},
      {"stop_requested", stopRequested, METH_NOARGS, nullptr},
      {"force", forceJob, METH_NOARGS, nullptr},
      {"adopt_signal", adoptSignal, METH_VARARGS, nullptr},
      {"raise_in_thread", raiseInThread, METH_VARARGS, nullptr},
      {"clear_module", clearModule, METH_O, nullptr},
      {"watch_events", watchEvents, METH_O, nullptr},
      {"call_unseen", _PyCFunction_CAST(callUnseen), METH_FASTCALL | METH_KEYWORDS, nullptr},
      {"call_outermost", _PyCFunction_CAST(callOutermost), METH_FASTCALL | METH_KEYWORDS, nullptr},
      {"real_path", findRealPath, METH_O, nullptr},
      {"descriptor_path", findDescriptorPath, METH_VARARGS, nullptr},
      {},
  };
  static PyModuleDef module = {
      PyModuleDef_HEAD_INIT, "_coilpad_host", nullptr, -1, methods, nullptr, nullptr, nullptr,
      nullptr};
  return PyModule_Create(&module);
}

} // namespace

void installHostModule(Runtime &runtime) {
  host = &runtime;
  PyImport_AppendInittab("_coilpad_host", createModule);
  PySys_AddAuditHook(onAuditEvent, nullptr);
}

} // namespace coilpad
