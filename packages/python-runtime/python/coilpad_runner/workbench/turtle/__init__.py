"""The standard `turtle` module's drawing interface, drawn by the app. Each job loads it afresh."""

from collections.abc import Callable
from functools import wraps
from typing import Any

from .errors import Terminator, TurtleGraphicsError
from .navigator import Vec2D
from .screen import Screen, TurtleScreen
from .shapes import Shape
from .turtles import RawTurtle, Turtle


def _functions(kind: type, find_owner: Callable[[], object]) -> dict[str, object]:
    """Each public method as a function, whose object is made when it is first needed."""

    def function_for(method: Callable[..., object]) -> Callable[..., object]:
        @wraps(method)
        def call(*args: Any, **named: Any) -> object:
            return method(find_owner(), *args, **named)

        return call

    return {name: function_for(getattr(kind, name)) for name in dir(kind) if name[0] != "_"}


def _get_default_turtle() -> RawTurtle:
    screen = Screen()
    if screen._default_turtle is None:
        screen._default_turtle = Turtle()
    return screen._default_turtle


def public_names() -> dict[str, object]:
    classes = (RawTurtle, Turtle, TurtleScreen, Shape, Vec2D, Terminator, TurtleGraphicsError)
    for kind in classes:
        kind.__module__ = "turtle"
    return {
        # Where both have a method of one name, such as `clear`, the function is the turtle's.
        **_functions(TurtleScreen, Screen),
        **_functions(Turtle, _get_default_turtle),
        **{kind.__name__: kind for kind in classes},
        "Screen": Screen,
        "Pen": Turtle,
        "RawPen": RawTurtle,
    }
