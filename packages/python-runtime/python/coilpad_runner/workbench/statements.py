"""Runs and completes what is typed, at the prompt or in a paused frame."""

import sys
from _ast import Interactive, PyCF_ONLY_AST
from collections.abc import Callable, Mapping
from ctypes import py_object, pythonapi
from keyword import kwlist
from types import FrameType
from typing import Any

import _coilpad_host as host

from .. import channel, console
from . import members
from .packages import explain_failed_import, explain_pip_command
from .stack import is_module_frame

# More than anyone scrolls through before typing another letter.
_MOST_COMPLETIONS = 60
_BUILTINS = vars(sys.modules["builtins"])


def showing_errors(action: Callable[[], object]) -> None:
    """Shows what the action raises, unless that ends the job."""
    handled = sys.exception()
    try:
        action()
    except BaseException as error:
        if isinstance(error, SystemExit) or channel.stop_requested():
            raise
        if error.__context__ is handled:
            error.__context__ = None
        sys.last_exc = sys.last_value = error
        sys.excepthook(type(error), error, error.__traceback__)
        explain_failed_import(error)


def execute(source: str, namespace: dict[str, Any]) -> None:
    """Echoes the source and runs it. Unlike Python's own prompt, it takes many statements."""

    def run() -> None:
        tree: Any = compile(source, "<stdin>", "exec", PyCF_ONLY_AST, dont_inherit=True)
        exec(compile(Interactive(tree.body), "<stdin>", "single", dont_inherit=True), namespace)

    channel.send({"type": "busy"})
    echo = ">>> " + source.replace("\n", "\n... ") + "\n"
    host.write(console.STDOUT, echo.encode(errors="replace"))
    showing_errors(run)
    explain_pip_command(source)


def names_in(frame: FrameType) -> dict[str, Any]:
    return {**frame.f_globals, **frame.f_locals}


def execute_in_frame(source: str, frame: FrameType) -> None:
    """Runs `source` with the frame's variables, and writes its assignments back to the frame."""
    if frame.f_locals is frame.f_globals:
        return execute(source, frame.f_globals)
    # One namespace, or a lambda or generator in the source would not see the frame's locals.
    before = names_in(frame)
    after = dict(before)
    execute(source, after)
    assigned = {
        name: value
        for name, value in after.items()
        if name not in before or before[name] is not value
    }
    if is_module_frame(frame):
        return frame.f_globals.update(assigned)
    code, frame_locals = frame.f_code, frame.f_locals
    local_names = {*frame_locals, *code.co_varnames, *code.co_cellvars}
    for name, value in assigned.items():
        is_global = name in frame.f_globals and name not in local_names
        (frame.f_globals if is_global else frame_locals)[name] = value
    # In Python 3.12, `f_locals` is a copy.
    write_back = pythonapi["PyFrame_LocalsToFast"]
    write_back.restype = None
    write_back(py_object(frame), 0)


def complete(word: str, namespace: Mapping[str, Any]) -> None:
    """It runs as the user types, so it calls no property and no `__dir__`."""
    *owners, start = word.split(".")
    visible = {**dict.fromkeys(kwlist), **_BUILTINS, **namespace}
    for owner in owners:
        value = visible.get(owner)
        if value is None or type(value) is property:
            visible = {}
        elif issubclass(type(value), type):
            visible = members.class_attributes(value)
        else:
            visible = members.class_attributes(type(value)) | members.own_attributes(value)
    names = sorted(
        (not owners and name not in namespace, name)
        for name in visible
        if type(name) is str and name.startswith(start) and (start or not name.startswith("_"))
    )
    found = [name for _, name in names[:_MOST_COMPLETIONS]]
    channel.send({"type": "completions", "word": word, "names": found})
