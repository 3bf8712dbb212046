"""On iOS a script shares the app's process, so whatever would end a process ends only the job."""

import _thread
import os
import posix
import signal
import sys
from collections.abc import Callable
from errno import ENOTSUP, EPERM
from typing import NoReturn

import _coilpad_host as host

from .patching import wraps_builtin
from .stopping import FORCE_SIGNAL, halt

NO_PROCESSES = (
    "A tablet does not let scripts start other programs or processes, so subprocess, os.system "
    "and multiprocessing cannot be used. Import the code instead, or use threading or asyncio"
)

# Their stacks take 4 GB of address space, which leaves the app room for threads of its own.
_MAX_THREADS = 500
_IGNORED_BY_DEFAULT = (0, signal.SIGCHLD, signal.SIGCONT, signal.SIGWINCH)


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


def refuse_process(*_args: object, **_named: object) -> NoReturn:
    raise OSError(ENOTSUP, NO_PROCESSES)


def _refuse_control(*_args: object) -> NoReturn:
    raise PermissionError(EPERM, "Scripts cannot control the app's process or any other")


def _check_thread_count(*_args: object) -> None:
    if _thread._count() >= _MAX_THREADS:
        raise RuntimeError(f"can't start new thread: a script may have {_MAX_THREADS} at once")


def _check_signal(number: int) -> None:
    if number not in _IGNORED_BY_DEFAULT and signal.getsignal(number) in (signal.SIG_DFL, None):
        halt(128 + number)


def _check_kill(process: int, number: int) -> None:
    if process != posix.getpid():
        _refuse_control()
    _check_signal(number)


AUDIT_HANDLERS: dict[str, Callable[..., object]] = {
    "_thread.start_new_thread": _check_thread_count,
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
    @wraps_builtin("signal", sys.modules["_signal"])
    def _signal(original: Callable[..., object], number: int, handler: object, /) -> object:
        if handler == signal.SIG_DFL:
            handler = _SAFE_DEFAULTS.get(number, handler)
        previous = original(number, handler)
        if callable(handler) or number == FORCE_SIGNAL:
            host.adopt_signal(number)
        return previous

    @wraps_builtin("raise_signal", signal)
    def _raise_signal(original: Callable[[int], None], number: int, /) -> None:
        _check_signal(number)
        original(number)

    wraps_builtin("_exit", os, posix)(lambda _original, status: halt(status & 0xFF))
    wraps_builtin("abort", os, posix)(lambda _original: halt(128 + signal.SIGABRT))
    # Nothing forks, and a handler, which cannot be removed, would keep its module in memory.
    wraps_builtin("register_at_fork", os, posix)(lambda _original, **_handlers: None)
    # Python for iOS is built without it.
    vars(os).setdefault("system", refuse_process)

    signal.signal(signal.SIGINT, _ignore)
    for number in _SAFE_DEFAULTS:
        signal.signal(number, signal.SIG_DFL)
