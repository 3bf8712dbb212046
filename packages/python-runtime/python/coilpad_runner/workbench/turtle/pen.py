"""A turtle's settings: its pen, colours, speed and the form of its shape."""

import math
from collections.abc import Mapping
from typing import Any

from . import colors
from .errors import TurtleGraphicsError
from .navigator import Navigator, Vec2D
from .screen import TurtleScreen

DEFAULT_SETTINGS: Mapping[str, Any] = {
    "shown": True,
    "pendown": True,
    "pencolor": "black",
    "fillcolor": "black",
    "pensize": 1,
    "speed": 3,
    "resizemode": "noresize",
    "stretchfactor": (1.0, 1.0),
    "shearfactor": 0.0,
    "outline": 1,
    "tilt": 0.0,  # Radians, clockwise.
}
_SPEEDS = {"fastest": 0, "fast": 10, "normal": 6, "slow": 3, "slowest": 1}


class PenHolder(Navigator):
    """With no argument, each method that sets something returns it instead."""

    screen: TurtleScreen
    #: Replaced, never changed, so that `undo` can keep the old one.
    _settings = DEFAULT_SETTINGS

    def _restyle(self) -> None:
        """Called after the settings change."""

    def _set(self, **changes: Any) -> Any:
        for name in changes.keys() & ("pencolor", "fillcolor"):
            changes[name] = colors.parse(changes[name], self.screen._color_scale)
        for name in changes.keys() & ("pensize", "outline"):
            if not 0 <= float(changes[name]) < math.inf:
                raise TurtleGraphicsError(f"bad {name}: {changes[name]}")
        self._begin_action()
        self._settings = {**self._settings, **changes}
        self._restyle()

    def _get_or_set(self, name: str, value: object) -> Any:
        return self._settings[name] if value is None else self._set(**{name: value})

    def _color_of(self, name: str) -> Any:
        return colors.as_given(self._settings[name], self.screen._color_scale)

    def _shaped(self, x: float, y: float) -> Vec2D:
        """A corner of the shape once it is stretched, sheared and tilted."""
        wide, long = self._settings["stretchfactor"]
        sheared = Vec2D(wide * x + self._settings["shearfactor"] * long * y, long * y)
        return sheared.rotate(-math.degrees(self._settings["tilt"]))

    def pen(self, pen: Mapping[str, Any] | None = None, **pendict: Any) -> Any:
        """All the settings as a dictionary."""
        changes = {**(pen or {}), **pendict}
        if isinstance(factor := changes.get("stretchfactor"), int | float):
            changes["stretchfactor"] = (factor, factor)
        return self._set(**changes) if changes else dict(self._settings)

    def pendown(self) -> None:
        """Draws when the turtle moves."""
        if not self._settings["pendown"]:
            self._set(pendown=True)

    def penup(self) -> None:
        """Moves without drawing."""
        if self._settings["pendown"]:
            self._set(pendown=False)

    def isdown(self) -> bool:
        return bool(self._settings["pendown"])

    def pensize(self, width: float | None = None) -> Any:
        """The thickness of lines."""
        return self._get_or_set("pensize", width)

    def speed(self, speed: Any = None) -> Any:
        """From 1 (slow) to 10 (fast), or 0 for no animation."""
        if speed is not None:
            speed = _SPEEDS.get(speed, speed)
            speed = round(speed) if 0.5 < speed < 10.5 else 0
        return self._get_or_set("speed", speed)

    def pencolor(self, *args: Any) -> Any:
        """A name, "#rrggbb", or amounts of red, green and blue."""
        return self._set(pencolor=args) if args else self._color_of("pencolor")

    def fillcolor(self, *args: Any) -> Any:
        """A name, "#rrggbb", or amounts of red, green and blue."""
        return self._set(fillcolor=args) if args else self._color_of("fillcolor")

    def color(self, *args: Any) -> Any:
        """One colour for both pen and fill, or one for each."""
        if not args:
            return self._color_of("pencolor"), self._color_of("fillcolor")
        line, fill = args if len(args) == 2 else (args, args)
        return self._set(pencolor=line, fillcolor=fill)

    def showturtle(self) -> None:
        self._set(shown=True)

    def hideturtle(self) -> None:
        self._set(shown=False)

    def isvisible(self) -> bool:
        return bool(self._settings["shown"])

    def resizemode(self, rmode: str | None = None) -> Any:
        """What sizes the shape: the pen ("auto"), `shapesize` ("user") or nothing ("noresize")."""
        if rmode is None or rmode.lower() in ("auto", "user", "noresize"):
            return self._get_or_set("resizemode", rmode and rmode.lower())
        return None

    def shapesize(
        self,
        stretch_wid: float | None = None,
        stretch_len: float | None = None,
        outline: float | None = None,
    ) -> Any:
        """Stretches the shape across and along its heading, and sets the width of its edge."""
        (wide, long), edge = self._settings["stretchfactor"], self._settings["outline"]
        if (stretch_wid, stretch_len, outline) == (None, None, None):
            return wide, long, edge
        if 0 in (stretch_wid, stretch_len):
            raise TurtleGraphicsError("stretch_wid/stretch_len must not be zero")
        stretch = (stretch_wid or wide, stretch_len or stretch_wid or long)
        edge = edge if outline is None else outline
        return self._set(resizemode="user", stretchfactor=stretch, outline=edge)

    def shearfactor(self, shear: float | None = None) -> Any:
        if shear is None:
            return self._settings["shearfactor"]
        return self._set(resizemode="user", shearfactor=shear)

    def tiltangle(self, angle: float | None = None) -> Any:
        """How far the shape is turned from the heading."""
        radians_per_unit = math.radians(self._in_degrees(1 if self._is_compass else -1))
        if angle is None:
            return round(self._settings["tilt"] / radians_per_unit, 10) % self._full_circle
        return self._set(resizemode="user", tilt=angle * radians_per_unit % math.tau)

    def tilt(self, angle: float) -> None:
        """Turns the shape, and leaves the heading as it is."""
        PenHolder.tiltangle(self, PenHolder.tiltangle(self) + angle)

    def shapetransform(
        self,
        t11: float | None = None,
        t12: float | None = None,
        t21: float | None = None,
        t22: float | None = None,
    ) -> Any:
        """The matrix that stretches, shears and tilts the shape."""
        (a, c), (b, d) = self._shaped(1, 0), self._shaped(0, 1)
        given = (t11, t12, t21, t22)
        if given == (None,) * 4:
            return a, b, c, d
        pairs = zip((a, b, c, d), given, strict=True)
        a, b, c, d = (old if new is None else new for old, new in pairs)
        if a * d == b * c:
            raise TurtleGraphicsError("Bad shape transform matrix: must not be singular")
        tilt = math.atan2(-c, a) % math.tau
        lean, long = Vec2D(b, d).rotate(math.degrees(tilt))
        stretch = (math.hypot(a, c), long)
        return self._set(
            resizemode="user", stretchfactor=stretch, shearfactor=lean / long, tilt=tilt
        )

    pd = down = pendown
    pu = up = penup
    width = pensize
    st = showturtle
    ht = hideturtle
    turtlesize = shapesize
    settiltangle = tiltangle
