"""Finds the moments to stop, on `sys.monitoring`.

Only code that holds a breakpoint or is being stepped through reports its lines, and a line that
does not matter is switched off when first seen. Everything else runs at full speed.

Python 3.12 cannot switch off a jump within a line, as in a comprehension, but it can any single
instruction. So a function reports instructions instead, until it first reaches a breakpoint.
"""

from collections.abc import Callable, Sequence
from os.path import normpath
from sys import _current_frames, _getframe, monitoring
from threading import get_ident
from traceback import walk_stack
from types import CodeType, FrameType

from ..job import Job
from .breakpoints import Breakpoints
from .stack import is_debuggable
from .statements import names_in
from .summaries import summarize

_TOOL = monitoring.DEBUGGER_ID
_EVENTS = monitoring.events
_INSTRUCTION_BYTES = 2
_RETURN_CONSTANT = (lambda: None).__code__.co_code[-_INSTRUCTION_BYTES]


def _is_called_from_own_line(frame: FrameType, line: int) -> bool:
    """True for a lambda or generator expression that runs as part of the statement on `line`."""
    code, caller = frame.f_code, frame.f_back
    if caller is None or code.co_name not in ("<lambda>", "<genexpr>"):
        return False
    return caller.f_lineno == line and caller.f_code.co_filename == code.co_filename


class Tracer:
    def __init__(self, job: Job, stop: Callable[[FrameType, str, str | None], None]) -> None:
        """`stop` takes the frame, the reason and a detail, and returns when the code may go on."""
        self._job = job
        self._stop = stop
        self._breakpoints: Breakpoints = {}
        self._conditions: dict[str, CodeType] = {}
        # By identity, since equal code objects may come from different files.
        self._seen: dict[int, CodeType] = {}
        #: For code that has yet to reach a breakpoint, the line of each instruction that has one.
        self._tripwires: dict[int, dict[int, int]] = {}
        #: The next line that this thread runs ends the step.
        self._entering_thread: int | None = None
        #: The next line in any of these frames ends the step.
        self._targets: set[FrameType] = set()
        self._target_code: set[int] = set()
        #: This frame's return ends the step.
        self._stepping_frame: FrameType | None = None

    def start(self) -> None:
        monitoring.use_tool_id(_TOOL, "coilpad debugger")
        monitoring.register_callback(_TOOL, _EVENTS.PY_START, self._on_start)
        monitoring.register_callback(_TOOL, _EVENTS.PY_RESUME, self._on_entry)
        monitoring.register_callback(_TOOL, _EVENTS.INSTRUCTION, self._on_instruction)
        monitoring.register_callback(_TOOL, _EVENTS.LINE, self._on_line)
        monitoring.register_callback(_TOOL, _EVENTS.PY_RETURN, self._on_return)
        for innermost in _current_frames().values():
            for frame, _ in walk_stack(innermost):
                self._on_entry(frame.f_code, 0)
        monitoring.set_events(_TOOL, _EVENTS.PY_START | _EVENTS.PY_RESUME)

    def end(self) -> None:
        self._breakpoints = {}
        self.step("continue", [])
        monitoring.set_events(_TOOL, 0)
        monitoring.free_tool_id(_TOOL)
        self._seen.clear()

    def set_breakpoints(self, breakpoints: Breakpoints) -> None:
        self._breakpoints = breakpoints
        self._watch_afresh()

    def step(self, how: str, frames: Sequence[FrameType]) -> None:
        """`frames` is the stack to step from, innermost first."""
        self._entering_thread = get_ident() if how == "into" else None
        self._targets = set({"over": frames, "out": frames[1:]}.get(how, ()))
        self._target_code = {id(frame.f_code) for frame in self._targets}
        self._stepping_frame = frames[0] if frames and how != "continue" else None
        self._watch_afresh()

    def _watch_afresh(self) -> None:
        for code in list(self._seen.values()):
            self._watch(code)
        monitoring.restart_events()

    def _is_stepping_in(self, code: CodeType) -> bool:
        return self._entering_thread is not None or id(code) in self._target_code

    def _get_file_breakpoints(self, code: CodeType) -> dict[int, str]:
        # `co_filename` keeps any ".." of the `sys.path` entry that the module was imported from.
        return self._breakpoints.get(normpath(code.co_filename), {})

    def _breakpoint_offsets(self, code: CodeType) -> dict[int, int]:
        lines = self._get_file_breakpoints(code)
        return {
            offset: line
            for start, end, line in (code.co_lines() if lines else ())
            if line in lines
            for offset in range(start, end, _INSTRUCTION_BYTES)
        }

    def _watch(self, code: CodeType) -> None:
        offsets = self._breakpoint_offsets(code)
        if self._tripwires.get(id(code)) == offsets and not self._is_stepping_in(code):
            events = _EVENTS.INSTRUCTION
        else:
            self._tripwires.pop(id(code), None)
            events = _EVENTS.LINE if offsets or self._is_stepping_in(code) else 0
        if self._stepping_frame and self._stepping_frame.f_code is code:
            events |= _EVENTS.PY_RETURN
        monitoring.set_local_events(_TOOL, code, events)

    def _on_start(self, code: CodeType, offset: int) -> object:
        # Only here is it certain that no frame is already part of the way through such a line.
        if id(code) not in self._seen and (offsets := self._breakpoint_offsets(code)):
            firsts = [at for at in offsets if offsets.get(at - _INSTRUCTION_BYTES) != offsets[at]]
            # Paused on the very instruction that returns, it is too late to ask for that event.
            if all(code.co_code[at] != _RETURN_CONSTANT for at in firsts):
                self._tripwires[id(code)] = offsets
        return self._on_entry(code, offset)

    def _on_entry(self, code: CodeType, _offset: int) -> object:
        if is_debuggable(self._job, code.co_filename) and id(code) not in self._seen:
            self._seen[id(code)] = code
            self._watch(code)
        return monitoring.DISABLE

    def _on_instruction(self, code: CodeType, offset: int) -> object:
        line = self._tripwires.get(id(code), {}).get(offset)
        if line is None:
            return monitoring.DISABLE
        self._tripwires.pop(id(code), None)
        self._watch(code)
        self._reach_line(_getframe(1), line)
        return None

    def _on_line(self, _code: CodeType, line: int) -> object:
        return self._reach_line(_getframe(1), line)

    def _reach_line(self, frame: FrameType, line: int) -> object:
        code = frame.f_code
        condition = self._get_file_breakpoints(code).get(line)
        if frame in self._targets or self._entering_thread == get_ident():
            self._stop(frame, "step", None)
        elif condition is not None:
            if not _is_called_from_own_line(frame, line):
                self._stop_if(condition or "True", frame)
        elif not self._is_stepping_in(code):
            return monitoring.DISABLE
        return None

    def _stop_if(self, condition: str, frame: FrameType) -> None:
        problem = None
        try:
            if condition not in self._conditions:
                self._conditions[condition] = compile(condition, "<condition>", "eval")
            if not eval(self._conditions[condition], names_in(frame)):
                return
        except Exception as error:
            problem = f"The condition {condition} raised {summarize(error)}"
        self._stop(frame, "breakpoint", problem)

    def _on_return(self, code: CodeType, _offset: int, value: object) -> None:
        frame = _getframe(1)
        if frame is not self._stepping_frame:
            return
        caller = frame.f_back
        if caller and is_debuggable(self._job, caller.f_code.co_filename):
            self._stop(caller, "step", f"{code.co_name} returned {summarize(value)}")
        else:
            self.step("into", [])
