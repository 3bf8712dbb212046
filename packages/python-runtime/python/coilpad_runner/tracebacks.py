"""Tracebacks in Python's own form, with only the user's frames and paths from the project."""

import re
from collections import deque
from os.path import normpath
from traceback import TracebackException
from types import TracebackType

from .job import Job

# Five times the default recursion limit. Formatting millions of frames would take minutes.
_MAX_FRAMES = 5000


def _innermost(traceback: TracebackType | None) -> TracebackType | None:
    entries: deque[TracebackType] = deque(maxlen=_MAX_FRAMES)
    while traceback is not None:
        entries.append(traceback)
        traceback = traceback.tb_next
    return entries[0] if entries else None


def _make_paths_relative(text: str, project_directory: str) -> str:
    """Also normalises them, since `sys.path.append("app/..")` gives paths such as app/../lib.py."""
    pattern = f'File "{re.escape(project_directory)}/(.*)", line'
    return re.sub(pattern, lambda match: f'File "{normpath(match[1])}", line', text)


def format_exception(job: Job, error: BaseException) -> str:
    frames = _innermost(error.__traceback__)
    report = TracebackException(type(error), error, frames, lookup_lines=False, compact=True)
    pending = [report]
    while pending:
        part = pending.pop()
        part.stack[:] = [frame for frame in part.stack if job.is_user_file(frame.filename)]
        pending += filter(None, [part.__cause__, part.__context__, *(part.exceptions or [])])
    return _make_paths_relative("".join(report.format()), job.folder)
