"""Where the debugger stops."""

import warnings
from linecache import getlines
from types import CodeType
from typing import Any

from ..job import Job

#: For each file, the condition of each line with a breakpoint. An empty one always holds.
type Breakpoints = dict[str, dict[int, str]]


def _collect_lines(code: CodeType) -> set[int]:
    lines = {line for _, _, line in code.co_lines() if line}
    for constant in code.co_consts:
        if isinstance(constant, CodeType):
            lines |= _collect_lines(constant)
    return lines


def _find_executable_lines(filename: str) -> set[int]:
    """The lines that have bytecode. Empty if the file does not compile."""
    source = "".join(getlines(filename))
    try:
        # Running or importing the file reports its `SyntaxWarning`s.
        with warnings.catch_warnings(module=warnings, action="ignore"):
            return _collect_lines(compile(source, filename, "exec", dont_inherit=True))
    except SyntaxError:
        return set()


def resolve_breakpoints(job: Job, requested: list[dict[str, Any]]) -> Breakpoints:
    """Moves each breakpoint that is on a line without bytecode to the next executable line."""
    paths = {request["path"] for request in requested}
    executable_lines = {path: _find_executable_lines(f"{job.folder}/{path}") for path in paths}
    resolved: Breakpoints = {}
    for request in sorted(requested, key=lambda request: request["line"]):
        path, requested_line = request["path"], request["line"]
        later_lines = (line for line in executable_lines[path] if line >= requested_line)
        line = min(later_lines, default=requested_line)
        condition = (request.get("condition") or "").strip()
        resolved.setdefault(f"{job.folder}/{path}", {})[line] = condition
    return resolved
