"""Sends the picture to the app, as the `DrawingStep`s of `contracts/src/workbench.ts`."""

from collections.abc import Callable
from itertools import count

from ... import channel

type Step = tuple[object, ...]

# Steps in one message, so that a picture drawn under `tracer(0)` never holds up the app.
_LARGEST_BATCH = 2000

#: A mark is drawn over those with lower ids.
new_id = count(1).__next__
_waiting: list[Step] = []
_latest: dict[object, Callable[[], Step]] = {}


def add(*step: object) -> None:
    _waiting.append(step)
    if len(_waiting) >= _LARGEST_BATCH:
        show()


def keep_current(subject: object, describe: Callable[[], Step]) -> None:
    """For a step that replaces the last one on its subject, and so is worked out only if shown."""
    _latest[subject] = describe


def show() -> None:
    steps = _waiting + [describe() for describe in list(_latest.values())]
    if steps:
        channel.send({"type": "drawing", "steps": steps})
    # Only now, so that an interrupt loses nothing. A step that is sent twice does no harm.
    _waiting.clear()
    _latest.clear()
