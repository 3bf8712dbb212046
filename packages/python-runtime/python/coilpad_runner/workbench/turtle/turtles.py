"""Turtles, and the marks that they leave."""

import math
from collections import deque
from copy import deepcopy
from typing import Any, Self

from . import canvas, colors
from .fonts import parse_font
from .navigator import Vec2D
from .pen import DEFAULT_SETTINGS
from .screen import Screen, TurtleScreen
from .sprite import Sprite

_ANCHORS = {"left": ("start", 1.0), "center": ("middle", 0.5), "right": ("end", 0.0)}
# Fonts are measured by the app, so these proportions of a font's size stand in for its metrics.
_LETTER_WIDTH, _LINE_HEIGHT, _DESCENT = 0.55, 1.2, 0.25


class RawTurtle(Sprite):
    def __init__(
        self,
        canvas: object = None,
        shape: str = "classic",
        undobuffersize: int | None = 1000,
        visible: bool = True,
    ) -> None:
        self.screen = Screen()
        self._undo_buffer: deque[tuple[Any, ...]] = deque(maxlen=undobuffersize or 0)
        self._forget_marks()
        self._start_afresh(shown=visible)
        Sprite.shape(self, shape)

    def _forget_marks(self) -> None:
        self._mark_ids: list[int] = []
        self._stamp_marks: dict[int, list[int]] = {}
        self._fill_id = 0
        self._fill_path: list[Vec2D] | None = None
        self._poly_path: list[Vec2D] | None = None
        self._is_recording_poly = False
        self._undo_buffer = deque(maxlen=self._undo_buffer.maxlen)

    def _start_afresh(self, *, shown: bool = True) -> None:
        self._is_compass = self.screen._mode == "logo"
        self._position, self._bearing = Vec2D(0.0, 0.0), 90.0 if self._is_compass else 0.0
        self._settings = {**DEFAULT_SETTINGS, "shown": shown}
        RawTurtle.clear(self)
        self._restyle()

    def _leave_screen(self) -> None:
        RawTurtle.clear(self)
        self._remove_sprite()

    def _begin_action(self) -> None:
        path = self._fill_path
        marks = (len(self._mark_ids), path, len(path or ()))
        self._undo_buffer.append((self._position, self._bearing, self._settings, *marks))

    def _new_mark(self) -> int:
        if self._sprite_number is None:
            self._restyle()  # Rejoins the screen, whose next `clear` must erase this mark.
        self._mark_ids.append(mark := canvas.new_id())
        return mark

    def _draw_line(self, mark: int, start: Vec2D) -> None:
        color, width = colors.paint(self._settings["pencolor"]), float(self._settings["pensize"])
        canvas.add("line", mark, color, width or 1, self.screen._project((start, self._position)))

    def _move_to(self, target: Vec2D) -> None:
        if not math.isfinite(target[0] + target[1]):
            raise ValueError(f"A turtle cannot go to {target}")
        start = self._position
        mark = self._new_mark() if self._settings["pendown"] else None
        if self._is_animated():
            left, top, right, bottom = self.screen._project((start, target))
            speed = self._settings["speed"]
            points_per_frame = 3 * speed * 1.1**speed
            for part in self._animate(math.hypot(right - left, bottom - top) / points_per_frame):
                self._position = start + (target - start) * part
                if mark:
                    self._draw_line(mark, start)
        self._position = target
        if mark:
            self._draw_line(mark, start)
        if self._fill_path is not None:
            self._fill_path.append(target)
        if self._is_recording_poly and self._poly_path:
            self._poly_path.append(target)
        self._moved()
        self.screen._changed()

    def _erase(self, marks: list[int]) -> None:
        if marks:
            canvas.add("erase", marks)
            self.screen._changed()

    def teleport(
        self, x: float | None = None, y: float | None = None, *, fill_gap: bool = False
    ) -> None:
        """Jumps without drawing. Unless `fill_gap` is set, a fill ends here and begins there."""
        splits_fill = self._fill_path is not None and not fill_gap
        if splits_fill:
            RawTurtle.end_fill(self)
        self._begin_action()
        old_x, old_y = self._position
        self._position = Vec2D(old_x if x is None else x, old_y if y is None else y)
        if splits_fill:
            RawTurtle.begin_fill(self)
        self._restyle()

    def reset(self) -> None:
        """Erases this turtle's drawing, sends it home and restores its settings."""
        self._start_afresh()

    def clear(self) -> None:
        """Erases this turtle's drawing, and leaves the turtle as it is."""
        self._erase(self._mark_ids)
        self._forget_marks()

    def filling(self) -> bool:
        return self._fill_path is not None

    def begin_fill(self) -> None:
        """Call it before drawing a shape that `end_fill` is to fill."""
        self._begin_action()
        # Taken now, so that the fill lies under the outline.
        self._fill_id = canvas.new_id()
        self._fill_path = [self._position]

    def end_fill(self) -> None:
        """Fills the shape drawn since `begin_fill`."""
        if self._fill_path and len(self._fill_path) > 2:
            self._begin_action()
            self._mark_ids.append(self._fill_id)
            points = self.screen._project(self._fill_path)
            fill = colors.paint(self._settings["fillcolor"])
            canvas.add("polygon", self._fill_id, "none", 0, points, fill)
            self.screen._changed()
        self._fill_path = None

    def dot(self, size: Any = None, *color: Any) -> None:
        """Draws a round dot of a diameter and a colour, either of which may be left out."""
        if isinstance(size, str | tuple):
            size, color = None, (size,)
        width = self._settings["pensize"]
        diameter = abs(float(size or max(width + 4, 2 * width)))
        ink = colors.parse(color or self._settings["pencolor"], self.screen._color_scale)
        self._begin_action()
        points = self.screen._project([self._position] * 2)
        canvas.add("line", self._new_mark(), colors.paint(ink), diameter, points)
        self.screen._changed()

    def write(
        self,
        arg: object,
        move: bool = False,
        align: str = "left",
        font: Any = ("Arial", 8, "normal"),
    ) -> None:
        """Writes text above the turtle's position. `font` is a name, a size and a style."""
        size, font_style = parse_font(font)
        anchor, share_ahead = _ANCHORS[align.lower()]
        style = {"anchor": anchor, **font_style}
        self._begin_action()
        lines = str(arg).split("\n")
        ink = colors.paint(self._settings["pencolor"])
        x, y = self.screen._project([self._position])
        for row, text in enumerate(reversed(lines)):
            baseline = [x, round(y - size * (_DESCENT + row * _LINE_HEIGHT), 2)]
            canvas.add("text", self._new_mark(), ink, size, baseline, {"text": text, **style})
        if move:
            width = max(map(len, lines)) * size * _LETTER_WIDTH / self.screen._scale[0]
            self._move_to(self._position + Vec2D(width * share_ahead, 0))
        self.screen._changed()

    def stamp(self) -> int:
        """Leaves a copy of the turtle's shape, and returns a number for `clearstamp`."""
        self._begin_action()
        stamp = canvas.new_id()
        marks = self._stamp_marks[stamp] = []
        for polygon in self._polygons(self.screen._project([self._position]), self._bearing):
            marks.append(self._new_mark())
            canvas.add("polygon", marks[-1], *polygon)
        self.screen._changed()
        return stamp

    def clearstamp(self, stampid: int) -> None:
        self._erase(self._stamp_marks.pop(stampid, []))

    def clearstamps(self, n: int | None = None) -> None:
        """Erases all stamps, the first `n`, or for a negative `n` the last."""
        stamps = list(self._stamp_marks)
        chosen = stamps[n:] if n is not None and n < 0 else stamps[:n]
        self._erase([mark for stamp in chosen for mark in self._stamp_marks.pop(stamp)])

    def undo(self) -> None:
        """Takes back the last action."""
        if not self._undo_buffer:
            return
        state = self._undo_buffer.pop()
        self._position, self._bearing, self._settings, marks, self._fill_path, corners = state
        if self._fill_path:
            del self._fill_path[corners:]
        self._erase(self._mark_ids[marks:])
        del self._mark_ids[marks:]
        self._restyle()
        if self._is_animated():
            self.screen._show_frame()

    def setundobuffer(self, size: int | None) -> None:
        self._undo_buffer = deque(maxlen=max(size or 0, 0))

    def undobufferentries(self) -> int:
        return len(self._undo_buffer)

    def begin_poly(self) -> None:
        """Starts to record the corners that `get_poly` returns."""
        self._poly_path, self._is_recording_poly = [self._position], True

    def end_poly(self) -> None:
        self._is_recording_poly = False

    def get_poly(self) -> tuple[Vec2D, ...] | None:
        return tuple(self._poly_path) if self._poly_path else None

    def clone(self) -> Self:
        """A new turtle with a copy of this one's position, heading, settings and attributes."""
        clone = object.__new__(type(self))
        clone.screen, clone._sprite_number, clone._last_form = self.screen, None, self._last_form
        clone._undo_buffer = self._undo_buffer
        clone._forget_marks()
        attributes = {name: value for name, value in vars(self).items() if name not in vars(clone)}
        vars(clone).update(deepcopy(attributes, {id(self): clone, id(self.screen): self.screen}))
        clone._restyle()
        return clone

    def getscreen(self) -> TurtleScreen:
        return self.screen

    def getturtle(self) -> Self:
        return self

    getpen = getturtle


class Turtle(RawTurtle):
    """A turtle at the middle of the picture, facing east, with its pen down."""

    def __init__(
        self, shape: str = "classic", undobuffersize: int | None = 1000, visible: bool = True
    ) -> None:
        RawTurtle.__init__(self, None, shape, undobuffersize, visible)
