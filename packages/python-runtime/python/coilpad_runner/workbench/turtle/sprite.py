"""The turtle as it is seen: its shape, and its movement from frame to frame."""

from collections.abc import Iterator, Sequence
from itertools import count
from operator import itemgetter
from typing import Any

from . import canvas, colors
from .errors import TurtleGraphicsError, note_events_unsupported
from .navigator import Vec2D
from .pen import PenHolder

# However far a turtle goes or turns in one call, its animation ends after this many frames.
_MOST_FRAMES = 300
_new_number = count().__next__
_form_of = itemgetter("resizemode", "pensize", "stretchfactor", "shearfactor", "tilt")


class Sprite(PenHolder):
    _shape_name = "classic"
    #: What the app knows it by. None while it is not on the screen.
    _sprite_number: int | None = None
    _last_form: tuple[object, list[list[complex]]] = (None, [])

    def _join_screen(self: Any) -> None:
        self._sprite_number = _new_number()
        self.screen._turtles.append(self)

    def _remove_sprite(self) -> None:
        """Hides the turtle until its next change, without changing its `shown` setting."""
        canvas.show()  # Pending steps read `_sprite_number`.
        canvas.add("shape", self._sprite_number, [])
        self._sprite_number = None

    def _restyle(self) -> None:
        if self._sprite_number is None:
            self._join_screen()
        canvas.keep_current(("shape", self._sprite_number), self._shape_step)
        self._moved()
        self.screen._changed()

    def _moved(self) -> None:
        if self._sprite_number is None:
            self._restyle()
        elif self._settings["shown"]:
            canvas.keep_current(self._sprite_number, self._pose_step)

    def _shape_step(self) -> canvas.Step:
        polygons = self._polygons((0, 0), 0) if self._settings["shown"] else ()
        return "shape", self._sprite_number, [("polygon", 0, *each) for each in polygons]

    def _pose_step(self) -> canvas.Step:
        place = self.screen._project([self._position])
        return "pose", self._sprite_number, *place, -round(self._bearing)

    def _resized(self, corner: Sequence[float]) -> Vec2D:
        mode = self._settings["resizemode"]
        if mode == "user":
            return self._shaped(*corner)
        factor = max(1, self._settings["pensize"] / 5) if mode == "auto" else 1
        return Vec2D(corner[0] * factor, corner[1] * factor)

    def _outlines(self) -> list[list[complex]]:
        """Each part's corners at their present size. Programs change colour far more than form."""
        shape = self.screen._shapes[self._shape_name]
        form = (shape, len(shape.parts), _form_of(self._settings))
        if self._last_form[0] != form:
            outlines = [[complex(*self._resized(at)) for at in part[0]] for part in shape.parts]
            self._last_form = (form, outlines)
        return self._last_form[1]

    def _polygons(self, place: Sequence[float], bearing: float) -> Iterator[canvas.Step]:
        """The edge colour, edge width, points and fill of each part of the shape."""
        settings, scale = self._settings, self.screen._color_scale
        widths = {"noresize": 1, "auto": settings["pensize"], "user": settings["outline"]}
        turn = complex(*Vec2D(0, -1).rotate(bearing))
        parts = self.screen._shapes[self._shape_name].parts
        for outline, (_, fill, edge) in zip(self._outlines(), parts, strict=True):
            points: list[float] = []
            for corner in outline:
                at = (complex(*place) + (corner * turn).conjugate()) * 100
                points += round(at.real) / 100, round(at.imag) / 100
            edge = colors.paint(settings["pencolor"] if edge is None else colors.parse(edge, scale))
            fill = settings["fillcolor"] if fill is None else colors.parse(fill, scale)
            yield edge, float(widths[settings["resizemode"]]), points, colors.paint(fill)

    def _is_animated(self) -> bool:
        return bool(self._settings["speed"] and self.screen._tracing == 1 and self.screen._delay_ms)

    def _animate(self, frames: float) -> Iterator[float]:
        """Yields how far the movement has come, and shows each frame once the caller has set it."""
        total = min(1 + int(frames), _MOST_FRAMES)
        for frame in range(1, total + 1):
            yield frame / total
            self._moved()
            self.screen._show_frame()

    def _turn(self, degrees: float) -> None:
        start = self._bearing
        if self._is_animated() and self._settings["shown"]:
            for part in self._animate(abs(degrees) / (3 * self._settings["speed"])):
                self._bearing = start + degrees * part
        self._bearing = (start + degrees) % 360
        self._moved()
        self.screen._changed()

    def shape(self, name: str | None = None) -> str | None:
        """One of "arrow", "turtle", "circle", "square", "triangle", "classic" and "blank"."""
        if name is None:
            return self._shape_name
        if name not in self.screen._shapes:
            raise TurtleGraphicsError(f"There is no shape named {name}")
        self._shape_name = name
        self._restyle()
        return None

    def get_shapepoly(self) -> tuple[tuple[float, ...], ...] | None:
        shape = self.screen._shapes[self._shape_name]
        if shape.is_compound or not shape.parts:
            return None
        return tuple(tuple(self._resized(corner)) for corner in shape.parts[0][0])

    def onclick(self, fun: object, btn: int = 1, add: object = None) -> None:
        """Accepts `fun` and never calls it: the picture has no click events."""
        note_events_unsupported()

    ondrag = onrelease = onclick
