"""The standard streams, backed by the host's queues."""

import io
import os
import posix
import sys
from collections.abc import Buffer, Callable
from typing import Any, TextIO

import _coilpad_host as host

from .patching import wraps_builtin

STDIN, STDOUT, STDERR, SYSTEM = range(4)
NAMES = {STDIN: "<stdin>", STDOUT: "<stdout>", STDERR: "<stderr>"}


class _Keyboard:
    """Input that has arrived and that no stream has taken yet."""

    def __init__(self) -> None:
        self.unread = bytearray()
        self.secret = False

    def take(self, limit: int) -> bytes:
        if limit and not self.unread:
            self.unread += host.read_input(self.secret)
        taken = bytes(self.unread[:limit])
        del self.unread[:limit]
        return taken


_keyboard = _Keyboard()


class _Input(io.RawIOBase):
    name = NAMES[STDIN]
    mode = "rb"

    def readable(self) -> bool:
        return True

    def isatty(self) -> bool:
        return True

    def fileno(self) -> int:
        return STDIN

    def readinto(self, buffer: Buffer, /) -> int:
        view = memoryview(buffer).cast("B")
        data = _keyboard.take(len(view))
        view[: len(data)] = data
        return len(data)


class _Output(io.BufferedIOBase):
    mode = "wb"

    def __init__(self, stream: int) -> None:
        self.name = NAMES[stream]
        self._stream = stream

    def writable(self) -> bool:
        return True

    def fileno(self) -> int:
        return self._stream

    def write(self, data: Buffer, /) -> int:
        if self.closed:
            raise ValueError("write to closed file")
        return host.write(self._stream, data)


class _TextOutput(io.TextIOWrapper):
    """Writes straight to the host until the script closes or reconfigures it."""

    mode = "w"

    def __init__(self, stream: int) -> None:
        errors = "backslashreplace" if stream == STDERR else "strict"
        super().__init__(_Output(stream), "utf-8", errors, write_through=True)
        vars(self)["write"] = host.text_writer(stream)

    def close(self) -> None:
        vars(self).pop("write", None)
        super().close()

    def detach(self) -> Any:
        vars(self).pop("write", None)
        return super().detach()

    def reconfigure(self, **settings: Any) -> None:
        vars(self).pop("write", None)
        super().reconfigure(**settings)


def open_stream(stream: int, mode: str = "") -> io.IOBase:
    if stream != STDIN:
        return _Output(stream) if "b" in mode else _TextOutput(stream)
    reader = io.BufferedReader(_Input())
    return reader if "b" in mode else io.TextIOWrapper(reader, "utf-8")


def attach() -> None:
    """Gives the job standard streams of its own."""
    _keyboard.unread.clear()
    _keyboard.secret = False
    for stream, name in enumerate(("stdin", "stdout", "stderr")):
        vars(sys)[name] = vars(sys)[f"__{name}__"] = open_stream(stream)


def note(text: str) -> None:
    """Shows a line from the app, as opposed to one from the script."""
    host.write(SYSTEM, f"{text}\n".encode(errors="replace"))


def read_secret(prompt: str = "Password: ", stream: TextIO | None = None) -> str:
    """Reads a line that the console neither shows nor stores."""
    print(prompt, end="", file=stream, flush=True)
    _keyboard.secret = True
    try:
        return input()
    finally:
        _keyboard.secret = False


def install() -> None:
    """Keeps scripts off descriptors 0 to 2, which on iOS belong to the app."""

    @wraps_builtin("write", os, posix)
    def _write(write: Callable[[int, Buffer], int], descriptor: int, data: Buffer, /) -> int:
        return (host.write if descriptor in (STDOUT, STDERR) else write)(descriptor, data)

    @wraps_builtin("read", os, posix)
    def _read(read: Callable[[int, int], bytes], descriptor: int, length: int, /) -> bytes:
        return _keyboard.take(length) if descriptor == STDIN else read(descriptor, length)

    @wraps_builtin("close", os, posix)
    def _close(close: Callable[[int], None], fd: int) -> None:
        if fd not in NAMES:
            close(fd)

    @wraps_builtin("dup2", os, posix)
    def _dup2(dup2: Callable[..., int], fd: int, fd2: int, inheritable: bool = True) -> int:
        return fd2 if fd2 in NAMES else dup2(fd, fd2, inheritable)

    # A range would take in the app's own files and sockets.
    wraps_builtin("closerange", os, posix)(lambda *_: None)
