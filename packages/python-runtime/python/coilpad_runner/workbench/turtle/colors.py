"""Colours. A program's own name for one is kept, since `pencolor()` gives it back."""

import re
from functools import lru_cache
from typing import Any

from .color_names import NAMED_COLORS
from .errors import TurtleGraphicsError

_HEX = re.compile(r"#(?:[0-9a-f]{3}){1,4}")


@lru_cache(maxsize=1024)
def paint(color: str) -> str:
    """As the app draws it: `#rrggbb`, or `none` for the empty name."""
    name = color.lower().replace(" ", "").replace("grey", "gray")
    if _HEX.fullmatch(name):
        size = len(name) // 3
        return "#" + "".join((name[at : at + size] * 2)[:2] for at in range(1, len(name), size))
    if name and name not in NAMED_COLORS:
        raise TurtleGraphicsError(f"bad color string: {color}")
    return NAMED_COLORS.get(name, "none")


def parse(given: Any, scale: float) -> str:
    """From a name or three numbers up to `scale`, either of which may be wrapped in a tuple."""
    if isinstance(given, tuple) and len(given) == 1:
        given = given[0]
    if isinstance(given, str):
        paint(given)
        return given
    try:
        red, green, blue = (round(part * (255 / scale)) for part in given)
    except (TypeError, ValueError):
        raise TurtleGraphicsError(f"bad color arguments: {given}") from None
    if min(red, green, blue) < 0 or max(red, green, blue) > 255:
        advice = ". For numbers up to 255, call colormode(255) first" if scale == 1 else ""
        raise TurtleGraphicsError(f"bad color sequence: {given}{advice}")
    return f"#{red:02x}{green:02x}{blue:02x}"


def as_given(color: str, scale: float) -> str | tuple[float, ...]:
    if not color.startswith("#"):
        return color
    return tuple(part * scale / 255 for part in bytes.fromhex(paint(color)[1:]))
