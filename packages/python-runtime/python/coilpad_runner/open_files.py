"""Remembers the files that a job opens, so that none is left unwritten when it ends."""

import builtins
import io
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from typing import Any
from weakref import WeakSet

from . import console
from .patching import wraps_builtin

_files: WeakSet[io.IOBase] = WeakSet()


def install() -> None:
    @wraps_builtin("open", builtins, io)
    def _open(
        original: Callable[..., io.IOBase], file: object, mode: str = "r", *args: Any, **named: Any
    ) -> io.IOBase:
        if isinstance(file, int) and file in console.NAMES:
            return console.open_stream(file, mode)
        opened = original(file, mode, *args, **named)
        _files.add(opened)
        return opened


@contextmanager
def closed_afterwards() -> Iterator[None]:
    """Holds the files open meanwhile, so that a collected `GzipFile` can still write its end."""
    held = list(_files)
    yield
    for file in {*held, *_files}:
        try:
            file.close()
        except ValueError:
            pass  # The script detached it.
        except OSError as error:
            console.note(f"A file that the script left open could not be saved: {error.strerror}")
    _files.clear()
