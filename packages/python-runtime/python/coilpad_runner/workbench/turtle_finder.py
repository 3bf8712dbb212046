"""Serves our `turtle` in place of the standard one, which needs Tk."""

import sys
from collections.abc import Sequence
from importlib.machinery import ModuleSpec, PathFinder
from types import ModuleType

from .. import console
from ..job import Job
from ..library import is_library_file


class TurtleFinder:
    def __init__(self, job: Job) -> None:
        self._job = job

    def find_spec(
        self, name: str, _path: Sequence[str] | None, _target: ModuleType | None = None, /
    ) -> ModuleSpec | None:
        if name != "turtle":
            return None
        found = PathFinder.find_spec(name)
        if found and found.origin and not is_library_file(found.origin):
            if self._job.is_user_file(found.origin):
                path = self._job.relative(found.origin)
                console.note(f"Your file {path} hides the turtle module. To draw, rename the file.")
            return found
        return ModuleSpec(name, self)  # type: ignore[arg-type]

    def create_module(self, _spec: ModuleSpec) -> None:
        """Python makes the module."""

    def exec_module(self, module: ModuleType) -> None:
        from .turtle import canvas, public_names

        # This package outlives the job, and must not keep the job's turtles alive.
        vars(sys.modules[__name__.rpartition(".")[0]]).pop("turtle", None)
        names = public_names()
        vars(module).update(names, __all__=list(names))
        self._job.on_end.append(canvas.show)
