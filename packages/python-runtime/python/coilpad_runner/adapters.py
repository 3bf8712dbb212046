"""Fits library modules to a tablet as they are imported."""

import sys
from collections.abc import Callable, Sequence
from importlib.machinery import ModuleSpec
from types import ModuleType
from typing import Any

from . import console, guard, sqlite_guard
from .library import is_library_file
from .patching import wraps_builtin
from .process import NO_PROCESSES, refuse_process

_NO_WINDOWS = (
    "tkinter needs desktop windows, which a tablet does not have. "
    "Draw with turtle, or build a page in HTML and open it in Preview"
)
_NO_TERMINAL = "curses needs a full terminal. The console shows lines of text and ANSI colours"
_NO_LINE_EDITING = "readline needs a full terminal. input() works without it"
_UNUSABLE = {
    "_tkinter": _NO_WINDOWS,
    "curses": _NO_TERMINAL,
    "readline": _NO_LINE_EDITING,
    "tkinter": _NO_WINDOWS,
}
_ABSENT_ON_TABLETS = {"_multiprocessing": NO_PROCESSES, "_posixshmem": NO_PROCESSES}

_PROCESS_TOOLS = (
    *("Pool", "Manager", "Pipe", "Queue", "JoinableQueue", "SimpleQueue", "Value", "Array"),
    *("Lock", "RLock", "Condition", "Semaphore", "BoundedSemaphore", "Event", "Barrier"),
)


def _refusing(class_name: str, *methods: str) -> Callable[[Any], None]:
    def adapt(module: Any) -> None:
        for method in methods:
            setattr(getattr(module, class_name), method, refuse_process)

    return adapt


def _allow_time_zone_data(_module: Any) -> None:
    """Uses the build's TZPATH, since a script can set `zoneinfo.TZPATH` through PYTHONTZPATH."""
    from sysconfig import get_config_var

    guard.allow_reading(*filter(None, (get_config_var("TZPATH") or "").split(":")))


def _guard_dbm(module: Any) -> None:
    @wraps_builtin("open", module)
    def _open(original: Callable[..., object], path: str, *args: object) -> object:
        guard.check_write(path)
        return original(path, *args)


def _guard_certificates(module: Any) -> None:
    def guarded(method: str, *path_names: str) -> Callable[..., object]:
        original = getattr(module.SSLContext, method)

        def load(context: object, *args: Any, **named: Any) -> object:
            for path in filter(None, [*args[: len(path_names)], *map(named.get, path_names)]):
                guard.check_read(path)
            return original(context, *args, **named)

        return load

    module.SSLContext.load_cert_chain = guarded("load_cert_chain", "certfile", "keyfile")
    module.SSLContext.load_verify_locations = guarded("load_verify_locations", "cafile", "capath")


_ADAPTERS: dict[str, Callable[[Any], None]] = {
    "_dbm": _guard_dbm,
    "_gdbm": _guard_dbm,
    "_sqlite3": sqlite_guard.adapt,
    "concurrent.futures.process": _refusing("ProcessPoolExecutor", "__init__"),
    "getpass": lambda module: vars(module).update(getpass=console.read_secret),
    "mimetypes": lambda module: module.knownfiles.clear(),
    "multiprocessing.context": _refusing("BaseContext", *_PROCESS_TOOLS),
    "multiprocessing.process": _refusing("BaseProcess", "start"),
    "ssl": _guard_certificates,
    "subprocess": _refusing("Popen", "__init__"),
    "zoneinfo": _allow_time_zone_data,
}
_WATCHED = {*_ADAPTERS, *_UNUSABLE, *_ABSENT_ON_TABLETS}


class _AdaptingLoader:
    def __init__(self, loader: Any) -> None:
        self._loader = loader

    def __getattr__(self, name: str) -> Any:
        return getattr(self._loader, name)

    def exec_module(self, module: ModuleType) -> None:
        self._loader.exec_module(module)
        _ADAPTERS[module.__name__](module)


class _Finder:
    def find_spec(
        self, name: str, path: Sequence[str] | None, target: ModuleType | None = None, /
    ) -> ModuleSpec | None:
        if name not in _WATCHED:
            return None
        others = (finder for finder in sys.meta_path if finder is not self)
        spec = next(filter(None, (finder.find_spec(name, path, target) for finder in others)), None)
        if spec and spec.origin != "built-in" and not is_library_file(spec.origin or ""):
            return spec
        reason = _UNUSABLE.get(name) or (None if spec else _ABSENT_ON_TABLETS.get(name))
        if reason:
            raise ModuleNotFoundError(reason, name=name)
        if spec and name in _ADAPTERS:
            spec.loader = _AdaptingLoader(spec.loader)  # type: ignore[assignment]
        return spec


def install() -> None:
    for name in _ADAPTERS.keys() & sys.modules.keys():
        _ADAPTERS[name](sys.modules[name])
    sys.meta_path.insert(0, _Finder())
