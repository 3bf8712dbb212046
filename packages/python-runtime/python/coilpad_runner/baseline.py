"""The interpreter as every job finds it.

Modules loaded before the first job stay loaded, and are restored from a snapshot. Whatever a job
imports is dropped when it ends, so the next job imports it afresh.
"""

import builtins
import gc
import os
import sys
import threading
from importlib import import_module
from itertools import count
from types import ModuleType
from typing import Any

import _coilpad_host as host

from . import settings
from .library import is_library_file
from .patching import wraps_builtin
from .snapshot import Snapshot, restore_dict

# Their C halves keep hold of the Python modules that they first saw, or leak at each import.
_CANNOT_RELOAD = ("datetime", "_strptime", "decimal", "numbers", "ctypes", "_socket")
_OUR_MODULES = (__package__, "_coilpad_host")


def _source_of(module: object) -> str:
    return str(vars(module).get("__file__", "")) if type(module) is ModuleType else ""


def _free_asyncio(module: ModuleType) -> None:
    """Its free list hides a cycle from the collector, which would keep 3 MB of modules a job."""
    has_futures = any(issubclass(type(value), module.Future) for value in gc.get_objects())
    if not has_futures and len(sys._current_frames()) == 1:
        host.clear_module(module)


class Baseline:
    def __init__(self, *, serves_one_job: bool) -> None:
        for name in _CANNOT_RELOAD:
            import_module(name)
        self._modules = sys.modules
        self._shadowable = {
            name
            for name, module in sys.modules.items()
            if getattr(getattr(module, "__spec__", None), "has_location", False)
        } - {"encodings", *_OUR_MODULES}
        # Only the baseline may be frozen: a script's frozen objects would never be collected.
        freeze = gc.freeze
        for name in ("freeze", "unfreeze"):
            wraps_builtin(name, gc)(lambda _original: None)
        self._callback_steps = settings.capture_callbacks()
        self._builtins = vars(builtins)
        self._saved_builtins = self._builtins.copy()
        library = [
            module
            for name, module in sys.modules.items()
            if type(module) is ModuleType and name.partition(".")[0] not in _OUR_MODULES
        ]
        # Capturing the settings wraps functions, which the snapshot has to include.
        self._setting_steps = settings.capture_settings(
            value for module in library for value in vars(module).values()
        )
        self._snapshot = None if serves_one_job else Snapshot(library)
        self._restore_settings()
        gc.collect()
        freeze()

    def hide_modules_shadowed_by(self, folder: str) -> None:
        """Lets a project's own `json.py` win over the library's, as it would in a new process."""
        try:
            entries = os.listdir(folder)
        except OSError:
            return
        for entry in entries:
            name = entry.removesuffix(".py")
            if name in self._shadowable and (
                name != entry or os.path.isfile(f"{folder}/{name}/__init__.py")
            ):
                for loaded in [key for key in sys.modules if key.partition(".")[0] == name]:
                    del sys.modules[loaded]

    def regain_control(self) -> None:
        """Undoes whatever could disturb the clean-up itself."""
        restore_dict(self._builtins, self._saved_builtins)
        for step in self._callback_steps:
            step()

    def drop_user_modules(self) -> None:
        """Runs the script's finalizers while its streams and imports still work."""
        if asyncio := self._modules.get("_asyncio"):
            asyncio._set_running_loop(None)
            asyncio._current_tasks.clear()
        if events := self._modules.get("asyncio.events"):
            vars(events)["_event_loop_policy"] = None
        # As in `Py_FinalizeEx`. It reorders objects so that an owner is finalized before its parts.
        gc.collect()
        for name in list(self._modules):
            source = _source_of(self._modules.get(name))
            if name == "__main__" or (source and not is_library_file(source)):
                del self._modules[name]
        gc.collect()

    def restore(self) -> None:
        if self._snapshot is None:
            return
        asyncio = self._modules.get("_asyncio")
        self._snapshot.restore()
        self._restore_settings()
        # Waiting for a script's threads marks the main thread as ended, by releasing this lock.
        main_thread: Any = threading.main_thread()
        main_thread._tstate_lock.acquire(blocking=False)
        vars(threading)["_counter"] = count(1).__next__  # It numbers the names of threads.
        gc.collect()
        if asyncio and "_asyncio" not in self._modules:
            _free_asyncio(asyncio)
            del asyncio
            gc.collect()

    def _restore_settings(self) -> None:
        for step in self._setting_steps:
            step()
