"""The one picture that a job's turtles share."""

import math
import time
from collections.abc import Iterable, Sequence
from functools import cache
from typing import TYPE_CHECKING, Any

from . import canvas, colors
from .errors import TurtleGraphicsError, note_events_unsupported, note_unsupported
from .shapes import Shape, built_in_shapes

if TYPE_CHECKING:
    from .turtles import RawTurtle

# The display that `setup` takes fractions of, and the window that a program gets without it.
_DISPLAY, _WINDOW = (1280, 800), (640, 600)
# Points that `setworldcoordinates` leaves free around the world.
_WORLD_MARGIN = 10


class TurtleScreen:
    def __init__(self) -> None:
        self._turtles: list[RawTurtle] = []
        #: The turtle that the module-level functions use. It is created on first use.
        self._default_turtle: RawTurtle | None = None
        self._shapes = built_in_shapes()
        self._mode = "standard"
        self._color_scale: float = 1.0
        self._background = "white"
        self._window: tuple[float, float] = _WINDOW
        self._canvas_size = (400, 300)
        self._centre, self._scale = (0.0, 0.0), (1.0, 1.0)
        self._tracing, self._delay_ms, self._changes = 1, 10, 0

    def _project(self, points: Iterable[Sequence[float]]) -> list[float]:
        """From the program's coordinates to the app's, to a hundredth of a point."""
        (left, top), (across, up) = self._centre, self._scale
        flat: list[float] = []
        for x, y in points:
            flat += round((x - left) * across * 100) / 100, round((top - y) * up * 100) / 100
        return flat

    def _changed(self) -> None:
        self._changes += 1
        if self._tracing and self._changes % self._tracing == 0:
            canvas.show()

    def _show_frame(self) -> None:
        canvas.show()
        time.sleep(self._delay_ms / 1000)

    def bgcolor(self, *args: Any) -> Any:
        """Sets the background colour, or with no argument returns it."""
        if not args:
            return colors.as_given(self._background, self._color_scale)
        self._background = colors.parse(args, self._color_scale)
        canvas.add("background", colors.paint(self._background or "white"))
        return self._changed()

    def bgpic(self, picname: str | None = None) -> str | None:
        if picname not in (None, "nopic"):
            note_unsupported("image files")
        return "nopic" if picname is None else None

    def colormode(self, cmode: float | None = None) -> float | None:
        """Whether the parts of a colour go up to 1.0 or to 255."""
        if cmode in (1, 255):
            self._color_scale = 1.0 if cmode == 1 else 255
        return self._color_scale if cmode is None else None

    def mode(self, mode: str | None = None) -> str | None:
        """Setting it to "standard", "logo" or "world" resets every turtle."""
        if mode is None:
            return self._mode
        if mode.lower() not in ("standard", "logo", "world"):
            raise TurtleGraphicsError(f"No turtle-graphics-mode {mode}")
        self._mode = mode.lower()
        if self._mode != "world":
            self._centre, self._scale = (0.0, 0.0), (1.0, 1.0)
        self.reset()
        return None

    def setworldcoordinates(self, llx: float, lly: float, urx: float, ury: float) -> None:
        """Names the picture's lower left and upper right corners, for what is drawn next."""
        width, height = (side - 2 * _WORLD_MARGIN for side in self._window)
        self._scale = (width / (urx - llx), height / (ury - lly))
        self._centre = ((llx + urx) / 2, (lly + ury) / 2)
        canvas.add("window", *self._window)
        if self._mode != "world":
            self.mode("world")

    def setup(
        self, width: Any = 0.5, height: Any = 0.75, startx: object = None, starty: object = None
    ) -> None:
        """Fixes the picture's size, in points or as fractions of a display."""
        across, down = (
            max(1, round(side * whole if isinstance(side, float) and side <= 1 else side or now))
            for side, whole, now in zip((width, height), _DISPLAY, self._window, strict=True)
        )
        self._window = (across, down)
        canvas.add("window", across, down)
        self._changed()

    def screensize(
        self, canvwidth: int | None = None, canvheight: int | None = None, bg: Any = None
    ) -> tuple[int, int] | None:
        if (canvwidth, canvheight, bg) == (None, None, None):
            return self._canvas_size
        self._canvas_size = (canvwidth or self._canvas_size[0], canvheight or self._canvas_size[1])
        if bg is not None:
            self.bgcolor(bg)
        return None

    def window_width(self) -> float:
        return self._window[0]

    def window_height(self) -> float:
        return self._window[1]

    def tracer(self, n: int | None = None, delay: int | None = None) -> int | None:
        """Shows only every nth change, or with 0 none until `update`."""
        if n is None:
            return self._tracing
        self._tracing = int(n)
        self.delay(delay)
        if self._tracing:
            canvas.show()
        return None

    def delay(self, delay: int | None = None) -> int | None:
        """Milliseconds between the frames of a turtle's movement."""
        if delay is None:
            return self._delay_ms
        self._delay_ms = max(0, int(delay))
        return None

    def update(self) -> None:
        """Shows all that has been drawn."""
        canvas.show()

    def mainloop(self) -> None:
        """Shows all that has been drawn, and returns at once. The picture stays with the job."""
        canvas.show()

    def title(self, titlestring: str) -> None:
        """Does nothing: the picture has no window to name."""

    def getcanvas(self) -> None:
        raise TurtleGraphicsError("There is no Tk canvas here. Use Share picture to save a drawing")

    def reset(self) -> None:
        """Erases every turtle's drawing and sends it home."""
        for turtle in self._turtles:
            turtle._start_afresh()

    def clear(self) -> None:
        """Erases the picture. Each turtle keeps its state, and is hidden until it is next used."""
        self._color_scale, self._tracing, self._delay_ms = 1.0, 1, 10
        self._default_turtle = None
        while self._turtles:
            self._turtles.pop()._leave_screen()
        self.bgcolor("white")

    def turtles(self) -> "list[RawTurtle]":
        return self._turtles

    def getshapes(self) -> list[str]:
        return sorted(self._shapes)

    def register_shape(self, name: str, shape: Any = None) -> None:
        """Adds a shape, from a `Shape` or from the corners of a polygon."""
        kind = "image" if shape is None else "polygon"
        self._shapes[name] = shape if isinstance(shape, Shape) else Shape(kind, shape)

    def textinput(self, title: str, prompt: str) -> str | None:
        """Asks in the console. None once the input has ended."""
        canvas.show()
        try:
            return input(f"{str(prompt).rstrip()} ")
        except EOFError:
            return None

    def numinput(
        self,
        title: str,
        prompt: str,
        default: float | None = None,
        minval: float | None = None,
        maxval: float | None = None,
    ) -> float | None:
        """Asks in the console until the answer is a number within the bounds."""
        least = -math.inf if minval is None else minval
        most = math.inf if maxval is None else maxval
        while (answer := self.textinput(title, prompt)) is not None:
            try:
                number = float(default if default is not None and not answer.strip() else answer)
            except ValueError:
                print("That is not a number.")
                continue
            if least <= number <= most:
                return number
            print(f"The least is {least}." if number < least else f"The most is {most}.")
        return None

    def listen(self, xdummy: object = None, ydummy: object = None) -> None:
        """Does nothing: the picture has no key events."""
        note_events_unsupported()

    def onkey(self, fun: object, key: str) -> None:
        """Accepts `fun` and never calls it: the picture has no key events."""
        note_events_unsupported()

    def onkeypress(self, fun: object, key: str | None = None) -> None:
        """Accepts `fun` and never calls it: the picture has no key events."""
        note_events_unsupported()

    def onclick(self, fun: object, btn: int = 1, add: object = None) -> None:
        """Accepts `fun` and never calls it: the picture has no click events."""
        note_events_unsupported()

    def ontimer(self, fun: object, t: int = 0) -> None:
        """Accepts `fun` and never calls it: there is no event loop."""
        note_events_unsupported()

    done = exitonclick = bye = mainloop
    addshape = register_shape
    clearscreen = clear
    resetscreen = reset
    onscreenclick = onclick
    onkeyrelease = onkey


@cache
def Screen() -> TurtleScreen:
    """The job's one screen."""
    return TurtleScreen()
