"""Closes what a job leaves open, so that no file stays unwritten and no port stays taken."""

import os
import posix
from _socket import SHUT_RDWR, socket
from collections.abc import Callable, Iterator
from contextlib import contextmanager, suppress
from gc import get_referrers
from io import BufferedRandom, BufferedWriter, FileIO, TextIOWrapper
from os import close, fstat
from stat import S_ISREG
from typing import Any
from weakref import WeakSet

from . import console
from .patching import wraps_builtin

# Outermost layer first, which is the order for flushing and closing.
_FILE_TYPES = (TextIOWrapper, BufferedWriter, BufferedRandom, FileIO)

_sockets: WeakSet[socket] = WeakSet()
# Descriptors that no file object owns. The id detects a descriptor that was closed and reused.
_file_id_by_descriptor: dict[int, tuple[int, int]] = {}


def _track_socket(created: socket, *_details: int) -> None:
    # Only the subclass that the `socket` module offers can be referred to weakly.
    if type(created) is not socket:
        _sockets.add(created)


AUDIT_HANDLERS: dict[str, Callable[..., object]] = {"socket.__new__": _track_socket}


def _get_file_id(descriptor: int) -> tuple[int, int]:
    status = fstat(descriptor)
    return status.st_dev, status.st_ino


def _track_descriptors(original: Callable[..., Any], /, *args: object, **kwargs: object) -> object:
    result = original(*args, **kwargs)
    for descriptor in result if isinstance(result, tuple) else [result]:
        _file_id_by_descriptor[descriptor] = _get_file_id(descriptor)
    return result


def untrack_descriptor(descriptor: int) -> None:
    """Call it when something else closes `descriptor`, since the app may then reuse the number."""
    _file_id_by_descriptor.pop(descriptor, None)


def install() -> None:
    for name in ("open", "dup", "pipe", "pipe2"):
        wraps_builtin(name, os, posix)(_track_descriptors)

    @wraps_builtin("close", os, posix)
    def _close(original: Callable[[int], None], fd: int) -> None:
        untrack_descriptor(fd)
        original(fd)


def _is_regular_file(file: Any) -> bool:
    try:
        return S_ISREG(fstat(file.fileno()).st_mode)
    except Exception:  # It is closed or detached, or wraps an object with no descriptor.
        return False


def _find_open_files() -> list[Any]:
    """Returns the job's file objects. Older ones are frozen, so `get_referrers` skips them.

    Pipes and sockets are excluded, since a blocked daemon thread may hold their buffer's lock.
    """
    referrers = get_referrers(*_FILE_TYPES)
    files = [value for file_type in _FILE_TYPES for value in referrers if type(value) is file_type]
    return [file for file in files if _is_regular_file(file)]


def _flush_files(files: list[Any]) -> None:
    for file in files:
        with suppress(Exception):  # `_close_files` reports a write error.
            file.flush()


def _close_files(files: list[Any]) -> None:
    for file in files:
        try:
            file.close()
        except ValueError:
            pass  # A finalizer detached it.
        except OSError as error:
            console.note(f"A file that the script left open could not be saved: {error.strerror}")


def _close_descriptors() -> None:
    while _file_id_by_descriptor:
        descriptor, file_id = _file_id_by_descriptor.popitem()
        with suppress(OSError):
            if _get_file_id(descriptor) == file_id:
                close(descriptor)


def _close_sockets() -> None:
    for connection in list(_sockets):
        # Shutting it down first wakes a daemon thread that is waiting on it.
        with suppress(OSError):
            socket.shutdown(connection, SHUT_RDWR)
        with suppress(OSError):
            socket.close(connection)
    _sockets.clear()


@contextmanager
def close_on_exit() -> Iterator[None]:
    """Keeps files open inside the block, so that a collected `GzipFile` can write its trailer."""
    files = _find_open_files()
    # The garbage collector closes a file's layers in any order, which would lose buffered data.
    _flush_files(files)
    yield
    _close_files(files)
    _close_descriptors()
    _close_sockets()
