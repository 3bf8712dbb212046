"""Messages to the app and commands from it, beside the job's console."""

from collections.abc import Mapping
from json import JSONDecoder, JSONEncoder
from typing import Any

import _coilpad_host as host

_encode = JSONEncoder(separators=(",", ":"), allow_nan=False).encode
_decode = JSONDecoder().decode


def send(message: Mapping[str, object]) -> None:
    """Arrives in order with the output, and is never dropped: it waits while the queue is full."""
    host.send_message(_encode(message))


def wait_for_command() -> dict[str, Any]:
    """An interrupt or a stop ends the wait with `KeyboardInterrupt`."""
    command: dict[str, Any] = _decode(host.next_command(True) or "")
    return command


def poll_command() -> dict[str, Any] | None:
    text = host.next_command(False)
    return None if text is None else _decode(text)


def stop_requested() -> bool:
    """Tells a `KeyboardInterrupt` caused by Stop from one caused by a plain interrupt."""
    return host.stop_requested()
