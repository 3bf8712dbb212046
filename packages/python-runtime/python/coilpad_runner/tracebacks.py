"""Tracebacks in Python's own form, with only the user's frames and paths from the project."""

from collections import deque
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


def format_exception(job: Job, error: BaseException) -> str:
    frames = _innermost(error.__traceback__)
    report = TracebackException(type(error), error, frames, lookup_lines=False, compact=True)
    pending = [report]
    while pending:
        part = pending.pop()
        part.stack[:] = [frame for frame in part.stack if job.is_user_file(frame.filename)]
        pending += filter(None, [part.__cause__, part.__context__, *(part.exceptions or [])])
    return "".join(report.format()).replace(f'File "{job.folder}/', 'File "')
