"""The standard streams, backed by the host's queues."""

import io
import sys
from collections.abc import Buffer
from typing import Any, TextIO

import _coilpad_host as host

STDIN, STDOUT, STDERR, SYSTEM = range(4)
NAMES = {STDIN: "<stdin>", STDOUT: "<stdout>", STDERR: "<stderr>"}


class _InputBuffer:
    """Bytes received from the host that no stream has read yet."""

    def __init__(self) -> None:
        self.pending = bytearray()
        self.is_secret = False

    def read(self, max_bytes: int) -> bytes:
        if max_bytes and not self.pending:
            self.pending += host.read_input(self.is_secret)
        data = bytes(self.pending[:max_bytes])
        del self.pending[:max_bytes]
        return data


input_buffer = _InputBuffer()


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
        data = input_buffer.read(len(view))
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


def open_stream(
    stream: int,
    mode: str = "",
    buffering: int = -1,
    encoding: str | None = None,
    errors: str | None = None,
    newline: str | None = None,
    *_args: object,
    **_kwargs: object,
) -> io.IOBase:
    """The parameters after `stream` are those of `open`."""
    if stream == STDIN:
        reader = io.BufferedReader(_Input())
        if "b" in mode:
            return reader
        text = io.TextIOWrapper(reader, encoding or "utf-8", errors, newline)
        vars(text)["mode"] = "r"
        return text
    if "b" in mode:
        return _Output(stream)
    writer = _TextOutput(stream)
    if encoding or errors or newline:
        writer.reconfigure(encoding=encoding, errors=errors, newline=newline)
    return writer


def attach() -> None:
    """Gives the job standard streams of its own."""
    input_buffer.pending.clear()
    input_buffer.is_secret = False
    for stream, name in enumerate(("stdin", "stdout", "stderr")):
        vars(sys)[name] = vars(sys)[f"__{name}__"] = open_stream(stream)


def note(text: str) -> None:
    """Shows a line from the app, as opposed to one from the script."""
    host.write(SYSTEM, f"{text}\n".encode(errors="replace"))


def read_secret(prompt: str = "Password: ", stream: TextIO | None = None) -> str:
    """Reads a line that the console neither shows nor stores."""
    print(prompt, end="", file=stream, flush=True)
    input_buffer.is_secret = True
    try:
        return input()
    finally:
        input_buffer.is_secret = False
