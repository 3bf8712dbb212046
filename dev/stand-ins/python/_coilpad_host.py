"""The runner's host module on Pyodide. `_coilpad_page` is the `PageLink` of the worker."""

import _thread
import asyncio
import codecs
import operator
import os
import random
import signal
import sys
import time
from collections.abc import Buffer, Callable, Iterator, Mapping
from os import fsdecode
from os.path import realpath
from sys import addaudithook
from typing import Any

import _coilpad_page as page

_STDERR = 2
_write_text = page.write
_decoders = {stream: codecs.getincrementaldecoder("utf-8")("replace") for stream in (1, 2, 3)}

stop_requested = page.stopRequested
call_unseen = call_outermost = operator.call


def _pause(seconds: float = float("inf")) -> None:
    """Returns early when the page has news, and runs the handler of a signal that it sent."""
    if number := page.pause(seconds * 1000):
        _thread.interrupt_main(number)


def write(stream: int, data: Buffer, /) -> int:
    view = memoryview(data)
    _write_text(stream, _decoders[stream].decode(view.tobytes()))
    return view.nbytes


def text_writer(stream: int, /) -> Callable[[str], int]:
    errors = "backslashreplace" if stream == _STDERR else "strict"

    def write_text(text: str, /) -> int:
        if not isinstance(text, str):
            raise TypeError(f"write() argument must be str, not {type(text).__name__}")
        _write_text(stream, text.encode(errors=errors).decode())
        return text.__len__()

    return write_text


def read_input(secret: bool, /) -> bytes:
    if not page.hasInput():
        page.sendEvent('{"waiting":"secret"}' if secret else '{"waiting":"text"}')
    while not page.hasInput():
        _pause()
    return str(page.takeInput()).encode()


def send_message(json: str, /) -> None:
    page.sendEvent(f'{{"message":{json}}}')


def next_command(wait: bool, /) -> str | None:
    while wait and not page.hasCommand():
        _pause()
    return str(page.takeCommand()) if page.hasCommand() else None


def force() -> None:
    """With no other thread to reach, raising in this one is enough."""


def adopt_signal(number: int, /) -> None:
    """There is no other thread that could receive it."""


def watch_events(handlers: Mapping[str, Callable[..., object]], /) -> None:
    def dispatch(event: str, args: tuple[object, ...]) -> None:
        if event in handlers:
            handlers[event](*args)

    addaudithook(dispatch)


def real_path(path: str | bytes | os.PathLike[str], /) -> str:
    return realpath(fsdecode(path))


def descriptor_path(descriptor: int, /) -> str:
    return os.readlink(f"/proc/self/fd/{descriptor}")


def _sleep(seconds: float, /, now: Callable[[], float] = time.monotonic) -> None:
    if seconds < 0:
        raise ValueError("sleep length must be non-negative")
    deadline = now() + seconds
    while (remaining := deadline - now()) > 0:
        _pause(remaining)


class _TimerLoop(asyncio.BaseEventLoop):
    """An event loop that blocks, as `asyncio.run` expects. It has timers and no sockets."""

    def __init__(self) -> None:
        super().__init__()
        self._selector = self

    def select(self, timeout: float | None) -> None:
        _pause(float("inf") if timeout is None else timeout)

    def _process_events(self, _events: None) -> None:
        pass

    def _write_to_self(self) -> None:
        pass


class _TimerLoopPolicy(asyncio.events.BaseDefaultEventLoopPolicy):
    _loop_factory = _TimerLoop


def boot() -> tuple[Callable[[str], None], Callable[[], int]]:
    """Replaces the parts of Pyodide that need the browser's event loop, and starts the runner."""
    vars(time)["sleep"] = _sleep
    vars(asyncio)["run"] = asyncio.runners.run
    asyncio._set_running_loop(None)
    policy: Any = _TimerLoopPolicy
    asyncio.set_event_loop_policy(policy())
    # The runner resets these after each job, and WebAssembly has no threads or timers to set.
    vars(_thread)["stack_size"] = lambda _size=0: 0
    vars(signal).update(setitimer=lambda *_: (0.0, 0.0), pthread_sigmask=lambda *_: set())
    sys.path[:] = [path for path in sys.path if path.startswith(("/lib/", "/runner"))]

    from coilpad_runner.lifecycle import Runner

    runner = Runner("/tmp/coilpad")

    def isolated_run(request: str) -> Iterator[None]:
        # A forced stop can skip the end of an `except` block. A generator takes that state with it.
        random.seed()
        runner.run(request)
        yield

    def run(request: str) -> None:
        try:
            next(isolated_run(request))
        except (KeyboardInterrupt, SystemExit):
            return

    def finish() -> int:
        exit_code = runner.finish()
        for stream, decoder in _decoders.items():
            _write_text(stream, decoder.decode(b"", final=True))
        return exit_code

    return run, finish
