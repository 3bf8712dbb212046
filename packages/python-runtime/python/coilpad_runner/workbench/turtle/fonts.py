"""Parses Tk font descriptions, such as `("Comic Sans MS", 12, "bold")` or `"Arial 12 bold"`."""

import re

_DEFAULT_POINTS = 8
_PIXELS_PER_POINT = 4 / 3
_NUMBER = re.compile(r"-?\d+(?:\.\d*)?")
_MONOSPACE_FAMILY = re.compile(r"\b(?:courier|consol|mono)")


def parse_font(font: object) -> tuple[float, dict[str, bool]]:
    """Returns the size in pixels and the style flags of a `TextLabel`."""
    fields = font if isinstance(font, tuple | list) else str(font).split()
    description = " ".join(map(str, fields)).lower()
    # The first field is the family, which may contain digits.
    sizes = (float(field) for field in fields[1:] if _NUMBER.fullmatch(str(field)))
    size = next(sizes, 0) or _DEFAULT_POINTS
    # In Tk a positive size is in points and a negative one in pixels.
    pixels = size * _PIXELS_PER_POINT if size > 0 else -size
    return round(pixels, 1), {
        "monospace": bool(_MONOSPACE_FAMILY.search(description)),
        "bold": "bold" in description.split(),
        "italic": "italic" in description.split(),
    }
