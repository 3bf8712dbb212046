"""On iOS a script shares the app's process, so whatever would end a process ends only the job."""

import _thread
import faulthandler
import os
import posix
import signal
import sys
import threading
from collections.abc import Callable, Iterable
from errno import ENOTSUP, EPERM
from typing import Any, NoReturn

import _coilpad_host as host

from .console import STDOUT
from .patching import wraps_builtin
from .stopping import FORCE_SIGNAL, halt

NO_PROCESSES = (
    "A tablet does not let scripts start other programs or processes, so subprocess, os.system "
    "and multiprocessing cannot be used. Import the code instead, or use threading or asyncio"
)

# Android gives a thread 1 MB, in which recursion through C crashes before Python notices.
_MIN_THREAD_STACK_BYTES = 8 * 1024 * 1024
# Their stacks take 4 GB of address space, which leaves the app room for threads of its own.
_MAX_THREADS = 500
_CLEAR_SCREEN_SEQUENCE = b"\x1b[2J\x1b[H"
_IGNORED_BY_DEFAULT = (0, signal.SIGCHLD, signal.SIGCONT, signal.SIGWINCH)
# The host needs these to stop a job and to contain its crash, so a script cannot change them.
_RESERVED_SIGNALS = {FORCE_SIGNAL, signal.SIGSEGV, signal.SIGBUS}


def _ignore(_number: int, _frame: object) -> None:
    pass


def _end_job(number: int, _frame: object) -> None:
    halt(128 + number)


# In place of SIG_DFL, for the signals that the system sends on a script's behalf.
_SAFE_DEFAULTS: dict[int, object] = {
    signal.SIGALRM: _end_job,
    signal.SIGPIPE: int(signal.SIG_IGN),
    signal.SIGPROF: _end_job,
    signal.SIGVTALRM: _end_job,
}


def refuse_process(*_args: object, **_kwargs: object) -> NoReturn:
    raise OSError(ENOTSUP, NO_PROCESSES)


def _run_shell_command(command: str) -> int:
    """Emulates `clear` and `cls`, which many console programs use, and refuses other commands."""
    if command not in ("clear", "cls"):
        refuse_process()
    host.write(STDOUT, _CLEAR_SCREEN_SEQUENCE)
    return 0


def _refuse_control(*_args: object, **_kwargs: object) -> NoReturn:
    raise PermissionError(EPERM, "Scripts cannot control the app's process or any other")


def _start_thread(
    original: Callable[..., int],
    function: Callable[..., object],
    args: tuple[object, ...],
    kwargs: dict[str, object] | None = None,
    /,
) -> int:
    if _thread._count() >= _MAX_THREADS:
        raise RuntimeError(f"can't start new thread: a script may have {_MAX_THREADS} at once")
    requested_stack_bytes = _thread.stack_size(_MIN_THREAD_STACK_BYTES)
    try:
        _thread.stack_size(max(requested_stack_bytes, _MIN_THREAD_STACK_BYTES))
        return original(host.call_outermost, (function, *args), kwargs or {})
    finally:
        _thread.stack_size(requested_stack_bytes)


def _check_signal(number: int) -> None:
    if number not in _IGNORED_BY_DEFAULT and signal.getsignal(number) in (signal.SIG_DFL, None):
        halt(128 + number)


def _check_kill(process: int, number: int) -> None:
    if process != posix.getpid():
        _refuse_control()
    _check_signal(number)


AUDIT_HANDLERS: dict[str, Callable[..., object]] = {
    "os.exec": refuse_process,
    "os.fork": refuse_process,
    "os.forkpty": refuse_process,
    "os.kill": _check_kill,
    "os.killpg": _refuse_control,
    "os.posix_spawn": refuse_process,
    "os.system": refuse_process,
    "resource.prlimit": _refuse_control,
    "resource.setrlimit": _refuse_control,
    "signal.pthread_kill": lambda _thread, number: _check_signal(number),
}


def install() -> None:
    native_signal = sys.modules["_signal"]

    @wraps_builtin("signal", native_signal)
    def _signal(original: Callable[..., object], number: int, handler: object, /) -> object:
        if number in _RESERVED_SIGNALS:
            return signal.SIG_DFL
        if handler == signal.SIG_DFL:
            handler = _SAFE_DEFAULTS.get(number, handler)
        previous = original(number, handler)
        if callable(handler):
            host.adopt_signal(number)
        return previous

    @wraps_builtin("pthread_sigmask", native_signal)
    def _set_mask(original: Callable[..., object], how: int, mask: Iterable[int], /) -> object:
        return original(how, set(mask) - _RESERVED_SIGNALS)

    @wraps_builtin("raise_signal", signal, native_signal)
    def _raise_signal(original: Callable[[int], None], number: int, /) -> None:
        _check_signal(number)
        original(number)

    @wraps_builtin("dump_traceback_later", faulthandler)
    def _dump_traceback_later(original: Callable[..., None], *args: Any, **kwargs: Any) -> None:
        # `exit`, the fourth parameter, calls `_exit` from C.
        if kwargs.get("exit") or any(args[3:]):
            _refuse_control()
        original(*args, **kwargs)

    wraps_builtin("start_new_thread", _thread)(_start_thread)
    vars(threading)["_start_new_thread"] = vars(_thread)["start_new"] = _thread.start_new_thread
    for name in ("nice", "setpriority", "sched_setaffinity"):
        wraps_builtin(name, os, posix)(_refuse_control)
    wraps_builtin("_exit", os, posix)(lambda _original, status: halt(status & 0xFF))
    wraps_builtin("abort", os, posix)(lambda _original: halt(128 + signal.SIGABRT))
    # Nothing forks, and a handler, which cannot be removed, would keep its module in memory.
    wraps_builtin("register_at_fork", os, posix)(lambda _original, **_handlers: None)
    # Not `wraps_builtin`, since Python for iOS is built without `os.system`.
    vars(os)["system"] = _run_shell_command

    signal.signal(signal.SIGINT, _ignore)
    for number in _SAFE_DEFAULTS:
        signal.signal(number, signal.SIG_DFL)
