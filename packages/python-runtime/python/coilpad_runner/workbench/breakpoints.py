"""Where the debugger stops."""

from linecache import getlines
from typing import Any

from ..job import Job

#: For each file, the condition of each line with a breakpoint. An empty one always holds.
type Breakpoints = dict[str, dict[int, str]]


def _has_no_code(text: str) -> bool:
    return text.partition("#")[0].strip() in ("", "else:", "finally:")


def locate(job: Job, wanted: list[dict[str, Any]]) -> Breakpoints:
    """A breakpoint on a line that Python never reports acts on the next one that it does."""
    located: Breakpoints = {}
    for each in sorted(wanted, key=lambda each: each["line"]):
        filename, line = f"{job.folder}/{each['path']}", each["line"]
        lines = getlines(filename)
        while line <= len(lines) and _has_no_code(lines[line - 1]):
            line += 1
        located.setdefault(filename, {})[line] = (each.get("condition") or "").strip()
    return located
