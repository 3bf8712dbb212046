"""Ends code that will not end by itself: the force level of Stop, and threads left running."""

import _thread
import signal
import sys
import threading
import time
from collections.abc import Callable, Iterator
from contextlib import suppress
from sys import _current_frames, monitoring
from time import monotonic
from types import CodeType, FrameType
from typing import NoReturn

import _coilpad_host as host

from .library import is_library_file
from .patching import wraps_builtin

# The host sends this to force a job. It is ignored by default, and no runtime on a tablet uses it.
FORCE_SIGNAL = signal.SIGURG
# Python reserves the `sys.monitoring` ids 0 to 2 and 5 for debuggers, profilers and the like.
MONITORING_TOOL = 4
# A busy thread needs one turn to unwind. One that is blocked in C ends when it returns.
_THREAD_GRACE_SECONDS = 0.02
_MAIN_THREAD = _thread.get_ident()


class Halt(SystemExit):
    """Unwinds a script that may not go on. Libraries let a `SystemExit` pass in silence."""


class _State:
    script_is_running = False
    #: Set once the script has been halted.
    exit_code: int | None = None


state = _State()


def _raise_halt(_code: CodeType, _offset: int) -> NoReturn:
    raise Halt


def _user_code(frame: FrameType | None) -> Iterator[CodeType]:
    while frame is not None:
        code = frame.f_code
        # Generated methods, such as a named tuple's, may belong to a module that later jobs use.
        is_generated = code.co_filename == "<string>" and not code.co_exceptiontable
        if not is_generated and not is_library_file(code.co_filename):
            yield code
        frame = frame.f_back


def _doom(frame: FrameType) -> None:
    """Makes each instruction of the user's code on this stack raise, `except` blocks included."""
    for code in _user_code(frame):
        monitoring.set_local_events(MONITORING_TOOL, code, monitoring.events.INSTRUCTION)


def halt(exit_code: int) -> NoReturn:
    """Ends the job from any thread, and runs no more of its code."""
    if state.exit_code is None:
        state.exit_code = exit_code
    for frame in _current_frames().values():
        _doom(frame)
    host.force()
    raise Halt


def _on_force(_number: int, frame: FrameType | None) -> None:
    if state.script_is_running or [*_user_code(frame)]:
        halt(128 + signal.SIGKILL)


def _wakeable_sleep(sleep: Callable[[float], None], seconds: float, /) -> None:
    """Signals end only the main thread's sleep, so any other waits on a lock instead."""
    if _thread.get_ident() == _MAIN_THREAD or type(seconds) not in (int, float) or seconds <= 0:
        return sleep(seconds)
    waiter = _thread.allocate_lock()
    waiter.acquire()
    waiter.acquire(timeout=seconds)


def _wake(frame: FrameType) -> None:
    """Ends a sleep, or a wait on a queue, event or idle pool, so that the thread can unwind."""
    with suppress(KeyError, RuntimeError):
        if frame.f_code.co_qualname in ("Condition.wait", _wakeable_sleep.__qualname__):
            frame.f_locals["waiter"].release()
        elif frame.f_globals["__name__"] == "concurrent.futures.thread":
            frame.f_locals["work_queue"].put(None)


def end_threads() -> None:
    current = _thread.get_ident()
    threads = [thread for thread in threading.enumerate() if thread.ident != current]
    if not threads and len(_current_frames()) == 1:
        return
    for thread in threads:
        # It may begin or end during a later job, whose `threading` has never heard of it.
        for method in ("_bootstrap_inner", "_invoke_excepthook", "_delete"):
            vars(thread)[method] = lambda *_: None
    for ident, frame in _current_frames().items():
        if ident != current:
            _doom(frame)
            host.raise_in_thread(ident, Halt)
            _wake(frame)
    deadline = monotonic() + _THREAD_GRACE_SECONDS
    for thread in threads:
        with suppress(RuntimeError):
            threading.Thread.join(thread, deadline - monotonic())
    # Until some thread takes such an exception, Python 3.12 looks for one at every call and loop.
    with suppress(Halt):
        host.raise_in_thread(current, Halt)


def clear_blocked_thread_globals() -> None:
    """A thread that is blocked in C would keep the script's globals allocated indefinitely."""
    frame: FrameType | None
    for thread_id, frame in _current_frames().items():
        while frame is not None and thread_id != _MAIN_THREAD:
            if frame.f_globals.get("__name__") == "__main__":
                # Finalizers that use the cleared globals raise `NameError`.
                sys.unraisablehook = lambda _failure: None
                frame.f_globals.clear()
            frame = frame.f_back


def install() -> None:
    monitoring.use_tool_id(MONITORING_TOOL, "coilpad")
    monitoring.register_callback(MONITORING_TOOL, monitoring.events.INSTRUCTION, _raise_halt)
    signal.signal(FORCE_SIGNAL, _on_force)
    host.adopt_signal(FORCE_SIGNAL)
    wraps_builtin("sleep", time)(_wakeable_sleep)
