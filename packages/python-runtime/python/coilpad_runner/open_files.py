"""Closes what a job leaves open, so that no file stays unwritten and no port stays taken."""

import builtins
import io
import sys
from _socket import SHUT_RDWR, socket
from collections.abc import Callable, Iterator
from contextlib import contextmanager, suppress
from typing import Any
from weakref import WeakSet

from . import console
from .patching import wraps_builtin

_files: WeakSet[io.IOBase] = WeakSet()
_sockets: WeakSet[socket] = WeakSet()


def _track_socket(created: socket, *_details: int) -> None:
    # Only the subclass that the `socket` module offers can be referred to weakly.
    if type(created) is not socket:
        _sockets.add(created)


AUDIT_HANDLERS: dict[str, Callable[..., object]] = {"socket.__new__": _track_socket}


def install() -> None:
    @wraps_builtin("open", builtins, io, sys.modules["_io"])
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
    for connection in list(_sockets):
        # Shutting it down first wakes a daemon thread that is waiting on it.
        with suppress(OSError):
            socket.shutdown(connection, SHUT_RDWR)
        with suppress(OSError):
            socket.close(connection)
    _files.clear()
    _sockets.clear()
