"""The outlines that a turtle can take. Each faces up the y axis."""

from collections.abc import Iterable, Sequence
from typing import Any

from .errors import TurtleGraphicsError, note_unsupported
from .navigator import Vec2D

type Outline = tuple[Sequence[float], ...]


def _mirrored(*right_half: tuple[float, float]) -> Outline:
    return (*right_half, *((-x, y) for x, y in reversed(right_half) if x))


_SQUARE = _mirrored((10, -10), (10, 10))
_OUTLINES = {
    "arrow": _mirrored((0, 10), (10, 0)),
    "blank": (),
    "circle": tuple(Vec2D(10, 0).rotate(angle) for angle in range(0, 360, 15)),
    "classic": _mirrored((0, 0), (5, -9), (0, -7)),
    "square": _SQUARE,
    "triangle": _mirrored((0, 11.55), (10, -5.77)),
    "turtle": _mirrored(
        *((0, 16), (2.5, 14), (2, 10), (4.5, 8), (8, 10.5), (10, 8), (6.5, 5), (7.5, 1)),
        *((6, -3.5), (9, -6.5), (6.5, -8.5), (4, -6), (1, -7.5), (0, -11)),
    ),
}


class Shape:
    """A "polygon" in the turtle's colours, or a "compound" of polygons in their own."""

    def __init__(self, type_: str, data: Any = None) -> None:
        if type_ not in ("polygon", "compound", "image"):
            raise TurtleGraphicsError(f"There is no shape type {type_}")
        if type_ == "image":
            note_unsupported("image files")
            data = _SQUARE
        self.is_compound = type_ == "compound"
        #: Each outline with its fill and edge colours. None stands for the turtle's own.
        self.parts: list[tuple[Outline, Any, Any]] = []
        if data and not self.is_compound:
            self.parts.append((tuple(data), None, None))

    def addcomponent(self, poly: Iterable[Sequence[float]], fill: Any, outline: Any = None) -> None:
        if not self.is_compound:
            raise TurtleGraphicsError("Only a compound shape takes components")
        self.parts.append((tuple(poly), fill, fill if outline is None else outline))


def built_in_shapes() -> dict[str, Shape]:
    return {name: Shape("polygon", outline) for name, outline in _OUTLINES.items()}
