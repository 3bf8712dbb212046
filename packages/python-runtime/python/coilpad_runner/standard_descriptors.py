"""Redirects file descriptors 0 to 2 to the console. On iOS the real ones belong to the app."""

import builtins
import io
import os
import posix
import sys
from collections.abc import Buffer, Callable
from errno import ENOTSUP
from typing import Any

import _coilpad_host as host

from . import console
from .console import STDERR, STDIN, STDOUT
from .patching import wraps_builtin

_STREAM_BY_DEVICE_PATH = {"/dev/stdin": STDIN, "/dev/stdout": STDOUT, "/dev/stderr": STDERR}
# Descriptors 0 to 2, and their duplicates from `os.dup`.
_stream_by_descriptor = {stream: stream for stream in console.NAMES}


def clear_duplicates() -> None:
    for duplicate in _stream_by_descriptor.keys() - console.NAMES.keys():
        del _stream_by_descriptor[duplicate]


def check_raw_open(descriptor: int) -> None:
    """Refuses a `FileIO` on a standard descriptor, which would use and then close the real one."""
    if descriptor in _stream_by_descriptor:
        raise OSError(ENOTSUP, "The console is not a raw file. Use open() in place of FileIO")


def install() -> None:
    @wraps_builtin("open", builtins, io, sys.modules["_io"])
    def _open(original: Callable[..., object], file: object, *args: Any, **kwargs: Any) -> object:
        if isinstance(file, int) and file in _stream_by_descriptor:
            return console.open_stream(_stream_by_descriptor[file], *args, **kwargs)
        if isinstance(file, str) and file in _STREAM_BY_DEVICE_PATH:
            return console.open_stream(_STREAM_BY_DEVICE_PATH[file], *args, **kwargs)
        return original(file, *args, **kwargs)

    @wraps_builtin("write", os, posix)
    def _write(original: Callable[[int, Buffer], int], descriptor: int, data: Buffer, /) -> int:
        if _stream_by_descriptor.get(descriptor) in (STDOUT, STDERR):
            return host.write(_stream_by_descriptor[descriptor], data)
        return original(descriptor, data)

    @wraps_builtin("read", os, posix)
    def _read(original: Callable[[int, int], bytes], descriptor: int, length: int, /) -> bytes:
        if _stream_by_descriptor.get(descriptor) == STDIN:
            return console.input_buffer.read(length)
        return original(descriptor, length)

    @wraps_builtin("close", os, posix)
    def _close(original: Callable[[int], None], fd: int) -> None:
        if fd not in console.NAMES:
            _stream_by_descriptor.pop(fd, None)
            original(fd)

    @wraps_builtin("dup", os, posix)
    def _dup(original: Callable[[int], int], descriptor: int, /) -> int:
        duplicate = original(descriptor)
        if descriptor in _stream_by_descriptor:
            _stream_by_descriptor[duplicate] = _stream_by_descriptor[descriptor]
        return duplicate

    @wraps_builtin("dup2", os, posix)
    def _dup2(original: Callable[..., int], fd: int, fd2: int, inheritable: bool = True) -> int:
        return fd2 if fd2 in _stream_by_descriptor else original(fd, fd2, inheritable)

    # A range would include the app's own files and sockets.
    wraps_builtin("closerange", os, posix)(lambda *_: None)
