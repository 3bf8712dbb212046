"""Where a turtle is and which way it faces, with no drawing."""

import math
from collections.abc import Iterator
from typing import Any, Self

#: Exact unit vectors by bearing. `cos` and `sin` would leave a residue that prints as -0.00.
_AXIS_DIRECTIONS = {0.0: (1.0, 0.0), 90.0: (0.0, 1.0), 180.0: (-1.0, 0.0), 270.0: (0.0, -1.0)}


class Vec2D(tuple[float, float]):
    """A point or a displacement. `a * b` is the inner product."""

    def __new__(cls, x: float, y: float) -> Self:
        return super().__new__(cls, (x, y))

    def __getnewargs__(self) -> tuple[float, float]:
        return self[0], self[1]

    def __add__(self, other: Any) -> "Vec2D":
        return Vec2D(self[0] + other[0], self[1] + other[1])

    def __sub__(self, other: Any) -> "Vec2D":
        return Vec2D(self[0] - other[0], self[1] - other[1])

    def __mul__(self, other: Any) -> Any:
        return math.sumprod(self, other) if isinstance(other, Vec2D) else self.__rmul__(other)

    def __rmul__(self, factor: Any) -> Any:
        return Vec2D(self[0] * factor, self[1] * factor)

    def __neg__(self) -> "Vec2D":
        return Vec2D(-self[0], -self[1])

    def __abs__(self) -> float:
        return math.hypot(*self)

    def __repr__(self) -> str:
        return f"({self[0]:.2f},{self[1]:.2f})"

    def rotate(self, angle: float) -> "Vec2D":
        """Turned anticlockwise by an angle in degrees."""
        radians = math.radians(angle)
        turned = complex(*self) * complex(math.cos(radians), math.sin(radians))
        return Vec2D(turned.real, turned.imag)


def _point(x: Any, y: float | None) -> Vec2D:
    """From two numbers, a pair or a turtle."""
    if y is not None:
        return Vec2D(x, y)
    return x._position if isinstance(x, Navigator) else Vec2D(*x)


class Navigator:
    """Methods call no public ones, since programs' subclasses reuse names such as `speed`."""

    _position = Vec2D(0.0, 0.0)
    #: Degrees anticlockwise from east, whatever the mode and the unit.
    _bearing = 0.0
    _full_circle = 360.0
    #: In logo mode, headings run clockwise from north.
    _is_compass = False

    def _begin_action(self) -> None:
        """Called before each thing that `undo` takes back."""

    def _move_to(self, target: Vec2D) -> None:
        self._position = target

    def _turn(self, degrees: float) -> None:
        self._bearing = (self._bearing + degrees) % 360

    def _get_point_ahead(self, distance: float) -> Vec2D:
        (x, y), radians = self._position, math.radians(self._bearing)
        dx, dy = _AXIS_DIRECTIONS.get(self._bearing) or (math.cos(radians), math.sin(radians))
        return Vec2D(x + distance * dx, y + distance * dy)

    def _in_degrees(self, angle: float) -> float:
        return angle * (360 / self._full_circle)

    def _as_heading(self, bearing: float) -> float:
        degrees = round(90 - bearing if self._is_compass else bearing, 10) % 360
        return degrees / self._in_degrees(1)

    def _face(self, heading: float) -> None:
        degrees = self._in_degrees(heading)
        bearing = 90 - degrees if self._is_compass else degrees
        self._turn(math.remainder(bearing - self._bearing, 360))

    def _travel(self, target: Vec2D) -> None:
        self._begin_action()
        self._move_to(target)

    def _arc(self, radius: float, degrees: float, sides: int) -> Iterator[Vec2D]:
        """The corners of the inscribed polygon. The turtle faces along the arc at each."""
        start = self._bearing
        spoke = Vec2D(0, -radius).rotate(start)
        centre = self._position - spoke
        sweep = -degrees if radius < 0 else degrees
        for side in range(1, sides + 1):
            self._bearing = (start + sweep * side / sides) % 360
            yield centre + spoke.rotate(sweep * side / sides)

    def degrees(self, fullcircle: float = 360.0) -> None:
        """Measures angles in degrees, or in any other division of the circle."""
        self._full_circle = fullcircle

    def radians(self) -> None:
        """Measures angles in radians."""
        self._full_circle = math.tau

    def forward(self, distance: float) -> None:
        """Moves the way that the turtle faces."""
        self._travel(self._get_point_ahead(distance))

    def back(self, distance: float) -> None:
        """Moves backwards without turning."""
        self._travel(self._get_point_ahead(-distance))

    def left(self, angle: float) -> None:
        """Turns anticlockwise."""
        self._begin_action()
        self._turn(self._in_degrees(angle))

    def right(self, angle: float) -> None:
        """Turns clockwise."""
        self._begin_action()
        self._turn(-self._in_degrees(angle))

    def goto(self, x: Any, y: float | None = None) -> None:
        """Moves to a point without turning."""
        self._travel(_point(x, y))

    def setx(self, x: float) -> None:
        self._travel(Vec2D(x, self._position[1]))

    def sety(self, y: float) -> None:
        self._travel(Vec2D(self._position[0], y))

    def setheading(self, to_angle: float) -> None:
        """Turns to a heading: 0 is east and 90 north, or in logo mode 0 is north and 90 east."""
        self._begin_action()
        self._face(to_angle)

    def home(self) -> None:
        """Moves to the origin and turns to heading 0."""
        self._travel(Vec2D(0, 0))
        self._begin_action()
        self._face(0)

    def circle(self, radius: float, extent: float | None = None, steps: int | None = None) -> None:
        """Follows a circle whose centre is `radius` to the left, or `extent` of it."""
        degrees = 360 if extent is None else self._in_degrees(extent)
        if steps is None:
            # As many sides as the standard module draws, since `get_poly` shows them.
            steps = 1 + int(min(11 + abs(radius) / 6, 59) * abs(degrees) / 360)
        self._begin_action()
        for corner in self._arc(radius, degrees, steps):
            self._move_to(corner)

    def position(self) -> Vec2D:
        return self._position

    def xcor(self) -> float:
        return self._position[0]

    def ycor(self) -> float:
        return self._position[1]

    def heading(self) -> float:
        return self._as_heading(self._bearing)

    def distance(self, x: Any, y: float | None = None) -> float:
        """How far it is to a point or another turtle."""
        return abs(_point(x, y) - self._position)

    def towards(self, x: Any, y: float | None = None) -> float:
        """The heading that leads to a point or another turtle."""
        across, up = _point(x, y) - self._position
        return self._as_heading(math.degrees(math.atan2(up, across)))

    fd = forward
    bk = backward = back
    lt = left
    rt = right
    setpos = setposition = goto
    seth = setheading
    pos = position
