"""The user's frames at one moment, and the variables in them."""

from collections import deque
from collections.abc import Iterable, Iterator
from contextlib import suppress
from itertools import chain, islice
from linecache import getline
from os.path import normpath
from traceback import walk_tb
from types import BuiltinFunctionType, FrameType, FunctionType, MethodType, ModuleType
from typing import Any, Self

from .. import channel
from ..job import Job
from . import members
from .summaries import TEXTS, summarize

type Path = list[Any]

# Runaway recursion shows its innermost calls.
_MOST_FRAMES = 200
_LONGEST_SOURCE = 200
# What is sent of a failed frame: members of one value, and variables in all.
_FAILURE_PAGE, _FAILURE_VARIABLES = 100, 500
_DEFINITIONS = (ModuleType, FunctionType, BuiltinFunctionType, MethodType, type)


def is_debuggable(job: Job, filename: str) -> bool:
    """Generated code, such as a dataclass's `__init__`, has no lines to show."""
    return filename == "<stdin>" or (
        filename.startswith(job.folder + "/") and job.is_user_file(filename)
    )


def get_project_path(job: Job, filename: str) -> str:
    """`filename` relative to the project, without the ".." that a `sys.path` entry may add."""
    return job.relative(normpath(filename))


def is_module_frame(frame: FrameType) -> bool:
    """`f_locals is f_globals` is unreliable: it is false while a comprehension runs."""
    return frame.f_code.co_name == "<module>"


def _attributes(value: object) -> dict[str, object]:
    found = members.own_attributes(value)
    return {name: found[name] for name in found if not members.is_special(name)}


def _read_scope(frame: FrameType, scope: str) -> dict[str, object]:
    """`scope` is "locals" or "globals". A module's imports and definitions are omitted."""
    names = frame.f_locals if scope == "locals" else frame.f_globals
    hidden = _DEFINITIONS if scope == "globals" or is_module_frame(frame) else ()
    return {
        name: value
        for name, value in list(members.items_of(names))
        if type(name) is str and name.isidentifier() and not members.is_special(name)
        if not members.base_among(value, hidden)
    }


def _variable(key: str | int, name: str, value: object) -> dict[str, object]:
    kind = members.name_of(type(value))
    if base := members.collection_base(value) or members.base_among(value, TEXTS):
        kind += f" ({base.__len__(value):,})"
    return {
        "key": key,
        "name": name,
        "kind": kind,
        "summary": summarize(value),
        "expandable": bool(members.item_count(value) or _attributes(value)),
    }


def _describe_items(collection: object) -> Iterator[dict[str, object]]:
    field_names = members.get_field_names(collection)
    for index, item in enumerate(members.items_of(collection)):
        if members.is_mapping(collection):
            yield _variable(index, summarize(item[0]), item[1])
        elif field_names:
            yield _variable(index, field_names[index], item)
        else:
            yield _variable(index, str(index), item)


def _item_at(collection: object, index: int) -> object:
    item = next(islice(members.items_of(collection), index, None), None)
    return item[1] if item is not None and members.is_mapping(collection) else item


class Stack:
    def __init__(self, job: Job, innermost_first: Iterable[tuple[FrameType, int]]) -> None:
        shown = (each for each in innermost_first if is_debuggable(job, each[0].f_code.co_filename))
        self._job = job
        self._places = list(islice(shown, _MOST_FRAMES))
        self.frames = [frame for frame, _ in self._places]

    @classmethod
    def of_error(cls, job: Job, error: BaseException) -> Self:
        return cls(job, reversed(list(walk_tb(error.__traceback__))))

    def describe(self, index: int) -> dict[str, Any]:
        frame, line = self._places[index]
        code = frame.f_code
        line = line or code.co_firstlineno
        return {
            "name": code.co_qualname,
            "path": get_project_path(self._job, code.co_filename),
            "line": line,
            "source": getline(code.co_filename, line).strip()[:_LONGEST_SOURCE],
        }

    def listing(self, path: Path, count: int) -> dict[str, Any]:
        """Empty for a path that leads nowhere, as one from an earlier pause may."""
        index, scope, *keys = path
        value: object = None
        named = _read_scope(self.frames[index], scope) if index < len(self.frames) else {}
        variables: list[dict[str, object]] = []
        with suppress(RuntimeError):  # Another thread is changing the collection.
            for key in keys:
                value = named.get(key) if isinstance(key, str) else _item_at(value, key)
                named = _attributes(value)
            attributes = (_variable(name, name, member) for name, member in named.items())
            variables += islice(chain(attributes, _describe_items(value)), count)
        total = len(named) + members.item_count(value)
        return {"path": path, "total": total, "variables": variables}


def report_failure(job: Job, error: BaseException) -> None:
    """Sends the failing frame's variables at once, shallowest first, as none can be asked for."""
    # The script may have broken what this relies on, and its traceback must stay the last word.
    with suppress(Exception):
        stack = Stack.of_error(job, error)
        if not stack.frames:
            return
        listings = []
        pending: deque[Path] = deque([[0, "locals"]])
        room = _FAILURE_VARIABLES
        while pending and room > 0:
            path = pending.popleft()
            listings.append(stack.listing(path, _FAILURE_PAGE))
            variables = listings[-1]["variables"]
            room -= len(variables)
            pending += ([*path, each["key"]] for each in variables if each["expandable"])
        if listings[0]["total"]:
            channel.send({"type": "failed", "frame": stack.describe(0), "listings": listings})
