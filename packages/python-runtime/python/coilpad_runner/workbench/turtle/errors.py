"""What the module raises, and what it says of the things that it cannot do."""

from functools import cache

from ... import console


class TurtleGraphicsError(Exception):
    """A colour, shape or mode that does not exist."""


class Terminator(Exception):
    """Never raised, since there is no window to close. Programs name it in `except` clauses."""


@cache
def note_unsupported(what: str) -> None:
    """Says it once, and lets the rest of the program draw."""
    console.note(f"turtle draws pictures here, without {what}.")


def note_events_unsupported() -> None:
    note_unsupported("keys, clicks or timers")
