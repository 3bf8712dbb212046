"""What `python3.12 script.py` does around a script: set-up, error reports and the exit code."""

import atexit
import builtins
import os
import sys
import threading
from collections.abc import Callable
from contextlib import suppress
from importlib.machinery import SourceFileLoader
from signal import SIGINT

import _coilpad_host as host

from . import console
from .inputs import Inputs
from .job import Job
from .library import is_library_file
from .stopping import Halt, state
from .tracebacks import format_exception

_RECURSION_LIMIT = sys.getrecursionlimit()


def set_up(job: Job, inputs: Inputs) -> None:
    def report(_kind: object, error: BaseException, _traceback: object) -> None:
        inputs.explain(error)
        sys.stderr.write(format_exception(job, error))
        if hint := inputs.get_hint(error):
            console.note(hint)

    def report_from_thread(failure: threading.ExceptHookArgs) -> None:
        if failure.exc_value is not None and not isinstance(failure.exc_value, SystemExit):
            name = failure.thread.name if failure.thread else threading.get_ident()
            print(f"Exception in thread {name}:", file=sys.stderr)
            report(None, failure.exc_value, None)

    def report_ignored(failure: "sys.UnraisableHookArgs") -> None:
        if failure.exc_value is not None and not isinstance(failure.exc_value, Halt):
            heading = failure.err_msg or "Exception ignored in"
            print(f"{heading}: {failure.object!r}", file=sys.stderr)
            report(None, failure.exc_value, None)

    vars(job.main).update(
        __annotations__={},
        __builtins__=builtins,
        __file__=job.path,
        __cached__=None,
        __loader__=SourceFileLoader("__main__", job.path),
    )
    sys.modules["__main__"] = job.main
    sys.argv = [job.entry, *job.args]
    sys.path.insert(0, os.path.dirname(job.path) if job.entry else job.folder)
    sys.excepthook = sys.__excepthook__ = report
    sys.unraisablehook = report_ignored
    threading.excepthook = report_from_thread


def _exit_code(request: SystemExit) -> int:
    if request.code is None or isinstance(request.code, int):
        code = request.code or 0
        return code & 0xFF if abs(code) <= sys.maxsize else 0xFF
    with suppress(Exception):
        sys.stderr.write(f"{request.code}\n")
    return 1


def _print_exception(error: BaseException) -> None:
    while (entry := error.__traceback__) and is_library_file(entry.tb_frame.f_code.co_filename):
        BaseException.with_traceback(error, entry.tb_next)
    sys.last_exc = sys.last_value = error
    sys.last_type, sys.last_traceback = type(error), error.__traceback__
    try:
        sys.excepthook(type(error), error, error.__traceback__)
    except Exception:
        # The script broke its hook or its stderr, or there is no memory left for a traceback.
        host.write(console.STDERR, f"{error!r}\n".encode(errors="replace"))


def _attempt(step: Callable[[], object], on_error: Callable[[BaseException], None]) -> int:
    try:
        try:
            step()
        except SystemExit:
            raise
        except BaseException as error:
            sys.setrecursionlimit(max(sys.getrecursionlimit(), _RECURSION_LIMIT))
            if state.exit_code is None:
                on_error(error)
            return 128 + SIGINT if isinstance(error, KeyboardInterrupt) else 1
    except SystemExit as request:
        return _exit_code(request)
    return 0


def _flush_streams() -> None:
    for name in ("stdout", "stderr"):
        with suppress(Exception, Halt):
            getattr(sys, name).flush()


def run_to_end(job: Job) -> int:
    def on_uncaught(error: BaseException) -> None:
        _print_exception(error)
        if job.on_uncaught and not host.stop_requested():
            _attempt(lambda: job.on_uncaught and job.on_uncaught(error), _print_exception)

    exit_code = _attempt(job.run, on_uncaught)
    if state.exit_code is None and not host.stop_requested():
        _attempt(vars(threading)["_shutdown"], _print_exception)
    if state.exit_code is None:
        atexit._run_exitfuncs()
        _flush_streams()
    while job.on_end:
        _attempt(job.on_end.pop(), _print_exception)
    # These reference the script's globals, and would delay their finalizers.
    vars(sys).update(last_exc=None, last_value=None, last_type=None, last_traceback=None)
    return exit_code
