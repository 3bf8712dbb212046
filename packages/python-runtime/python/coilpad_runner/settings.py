"""State that lives in C or in the process, where a snapshot of Python objects cannot see it."""

import _socket
import _thread
import _tracemalloc
import abc
import atexit
import codecs
import decimal
import faulthandler
import gc
import locale
import os
import signal
import sys
import time
from collections.abc import Callable, Iterable
from functools import partial
from typing import Any

from .patching import wraps_builtin
from .stopping import MONITORING_TOOL

type Step = Callable[[], object]

_MONITORING_TOOLS = 6
_DECIMAL_FIELDS = ("prec", "rounding", "Emin", "Emax", "capitals", "clamp", "flags", "traps")
_ERROR_HANDLERS = (
    *("strict", "ignore", "replace", "backslashreplace", "namereplace", "xmlcharrefreplace"),
    *("surrogateescape", "surrogatepass"),
)

_changed_variables: set[bytes] = set()

AUDIT_HANDLERS: dict[str, Callable[..., object]] = {
    "os.putenv": lambda name, _value: _changed_variables.add(name),
    "os.unsetenv": _changed_variables.add,
}


def _environment() -> Step:
    saved = dict(os.environb)

    def restore() -> None:
        for name in [name for name in _changed_variables if name and b"=" not in name]:
            if name in saved:
                os.putenv(name, saved[name])
            else:
                os.unsetenv(name)
        if b"TZ" in _changed_variables and hasattr(time, "tzset"):
            time.tzset()
        _changed_variables.clear()

    return restore


def _signal_handlers() -> Step:
    # The functions of `signal` convert to enums, which makes them twenty times slower.
    native: Any = sys.modules["_signal"]
    get_handler, set_handler = native.getsignal, native.signal
    saved = {number: get_handler(number) for number in range(1, signal.NSIG)}

    def restore() -> None:
        for number, handler in saved.items():
            if get_handler(number) is not handler:
                set_handler(number, handler or native.SIG_DFL)

    return restore


def _free_monitoring_tools(monitoring: Any = sys.monitoring) -> None:
    for tool in range(_MONITORING_TOOLS):
        if tool != MONITORING_TOOL and monitoring.get_tool(tool) is not None:
            monitoring.set_events(tool, 0)
            for event in filter(None, vars(monitoring.events).values()):
                monitoring.register_callback(tool, event, None)
            monitoring.free_tool_id(tool)


def _audit_hooks() -> Step:
    """Python cannot remove an audit hook, so scripts' hooks go behind one that can forget them."""
    hooks: list[Callable[..., object]] = []
    is_installed = False

    def dispatch(event: str, args: tuple[object, ...]) -> None:
        for hook in hooks:
            hook(event, args)

    @wraps_builtin("addaudithook", sys)
    def _add(original: Callable[..., None], hook: Callable[..., object]) -> None:
        nonlocal is_installed
        if not is_installed:
            original(dispatch)
            is_installed = True
        hooks.append(hook)

    return hooks.clear


def _codecs() -> Step:
    searches: list[Any] = []
    error_handlers = {name: codecs.lookup_error(name) for name in _ERROR_HANDLERS}

    @wraps_builtin("register", codecs)
    def _register(original: Callable[..., None], search: object, /) -> None:
        original(search)
        searches.append(search)

    def restore() -> None:
        while searches:
            codecs.unregister(searches.pop())
        for name, handler in error_handlers.items():
            codecs.register_error(name, handler)

    return restore


def _virtual_subclasses(members: Iterable[object]) -> Step:
    native: Any = sys.modules["_abc"]
    saved = {cls: native._get_dump(cls)[0] for cls in members if isinstance(cls, abc.ABCMeta)}
    token = abc.get_cache_token()

    def restore() -> None:
        nonlocal token
        if token == abc.get_cache_token():
            return
        for cls in saved:
            native._reset_registry(cls)
            native._reset_caches(cls)
        for cls, references in saved.items():
            for subclass in filter(None, (reference() for reference in references)):
                cls.register(subclass)
        token = abc.get_cache_token()

    return restore


def capture_callbacks() -> list[Step]:
    """Steps after which the interpreter no longer calls a script's code of its own accord."""
    timers = (signal.ITIMER_REAL, signal.ITIMER_VIRTUAL, signal.ITIMER_PROF)
    return [
        partial(sys.settrace, None),
        partial(sys.setprofile, None),
        *(partial(signal.setitimer, timer, 0) for timer in timers),
        _signal_handlers(),
        _audit_hooks(),
        _free_monitoring_tools,
        gc.callbacks.clear,
    ]


def capture_settings(members: Iterable[object]) -> list[Step]:
    """Steps that bring back the settings as they are now. `members` are the loaded modules'."""
    umask = os.umask(0o077)
    os.umask(umask)
    blocked_signals = signal.pthread_sigmask(signal.SIG_BLOCK, [])
    contexts = (decimal.DefaultContext, decimal.BasicContext, decimal.ExtendedContext)
    return [
        _environment(),
        _codecs(),
        _virtual_subclasses(members),
        atexit._clear,
        faulthandler.cancel_dump_traceback_later,
        faulthandler.disable,
        gc.enable,
        partial(gc.set_debug, 0),
        partial(gc.set_threshold, *gc.get_threshold()),
        partial(locale.setlocale, locale.LC_ALL, locale.setlocale(locale.LC_ALL)),
        partial(_socket.setdefaulttimeout, None),
        partial(os.umask, umask),
        partial(signal.pthread_sigmask, signal.SIG_SETMASK, blocked_signals),
        partial(signal.set_wakeup_fd, -1),
        partial(sys.set_asyncgen_hooks, None, None),
        partial(sys.set_coroutine_origin_tracking_depth, 0),
        partial(sys.set_int_max_str_digits, sys.get_int_max_str_digits()),
        partial(sys.setdlopenflags, sys.getdlopenflags()),
        partial(sys.setswitchinterval, sys.getswitchinterval()),
        partial(_thread.stack_size, 0),
        sys.modules["_warnings"]._filters_mutated,
        _tracemalloc.stop,
        *(partial(_copy_context, context.copy(), context) for context in contexts),
    ]


def _copy_context(source: decimal.Context, target: decimal.Context) -> None:
    for field in _DECIMAL_FIELDS:
        setattr(target, field, getattr(source, field))
