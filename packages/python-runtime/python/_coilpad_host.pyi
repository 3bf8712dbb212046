"""What the runner needs from the program that embeds it. `cpp/host-module.cpp` implements it."""

from collections.abc import Buffer, Callable, Mapping
from os import PathLike
from types import ModuleType

def write(stream: int, data: Buffer, /) -> int:
    """Queues bytes on stdout (1), stderr (2) or system (3). Waits while the queue is full."""

def text_writer(stream: int, /) -> Callable[[str], int]:
    """The fastest `write` method for a UTF-8 text stream."""

def read_input(secret: bool, /) -> bytes:
    """Waits for standard input. Empty once it has ended."""

def send_message(json: str, /) -> None: ...
def next_command(wait: bool, /) -> str | None: ...
def stop_requested() -> bool: ...
def force() -> None:
    """Drops the job's further output, and sends it the force signal until it ends."""

def adopt_signal(number: int, /) -> None:
    """Sees that a signal reaches the Python thread, whichever of the app's threads receives it."""

def raise_in_thread(thread: int, error: type[BaseException], /) -> None: ...
def clear_module(module: ModuleType, /) -> None:
    """Empties a module, C state and all, as the collector would. Nothing may use it afterwards."""

def watch_events(handlers: Mapping[str, Callable[..., object]], /) -> None:
    """Calls each handler with the arguments of its audit event. Others cost next to nothing."""

def call_unseen[T](function: Callable[..., T], /, *args: object, **named: object) -> T:
    """Calls the function, and leaves the runner's frames out of the traceback if it raises."""

def call_outermost[T](function: Callable[..., T], /, *args: object, **kwargs: object) -> T:
    """Calls `function` with the caller's frames hidden and the recursion depth at zero."""

def real_path(path: str | bytes | PathLike[str], /) -> str:
    """The absolute path with links resolved. The file need not exist."""

def descriptor_path(descriptor: int, /) -> str: ...
