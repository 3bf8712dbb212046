"""Pauses a job, and serves the app's commands while it is paused.

Running code does not poll for commands. The app follows one with an interrupt, which the debugger
takes as a cue to read it.
"""

import signal
import time
from collections.abc import Callable
from sys import _getframe
from threading import Lock, get_ident, main_thread
from traceback import walk_stack
from types import FrameType
from typing import Any

import _coilpad_host as host

from .. import channel, console
from ..job import Job
from ..stopping import Halt, state
from . import statements
from .breakpoints import resolve_breakpoints
from .stack import Stack
from .summaries import summarize
from .tracer import Tracer

# Signals wake only the main thread, so any other looks for commands this often.
_POLL_SECONDS = 0.01
_set_handler: Callable[[int, Any], Any] = signal.signal


def _on_main_thread() -> bool:
    return get_ident() == main_thread().ident


class Debugger:
    def __init__(self, job: Job) -> None:
        self.is_attached = False
        self._job = job
        self._tracer = Tracer(job, self._stop_at)
        self._requested_breakpoints = job.options.get("breakpoints") or []
        self._script_handler: Any = signal.default_int_handler
        self._one_pause = Lock()
        self._paused_thread: int | None = None
        self._is_evaluating = False

    def run_script(self) -> None:
        self._attach()
        self._job.run_script()

    def break_here(self, *_args: object, **_named: object) -> None:
        """What `breakpoint()` calls."""
        if not self.is_attached and not _on_main_thread():
            return console.note("To stop at breakpoint() in a thread, start the script with Debug.")
        self._attach()
        self._stop_at(_getframe(1), "breakpoint", None)

    def examine(self, error: BaseException) -> None:
        self._pause(Stack.of_error(self._job, error), "exception", summarize(error))

    def _attach(self) -> None:
        if self.is_attached:
            return
        self._tracer.start()
        self._set_breakpoints(self._requested_breakpoints)
        self._script_handler = _set_handler(signal.SIGINT, self._on_interrupt)
        vars(signal)["signal"] = self._set_script_handler
        self.is_attached = True
        channel.send({"type": "debugger", "attached": True})

    def detach(self) -> None:
        if not self.is_attached:
            return
        self.is_attached = False
        self._tracer.end()
        channel.send({"type": "debugger", "attached": False})
        _set_handler(signal.SIGINT, self._script_handler)

    def _set_script_handler(self, number: int, handler: object) -> object:
        """Keeps a script's own SIGINT handler behind ours."""
        if number != signal.SIGINT or not (self.is_attached and state.script_is_running):
            return _set_handler(number, handler)
        previous, self._script_handler = self._script_handler, handler
        return previous

    def _interrupt_script(self, frame: FrameType | None) -> None:
        handler = self._script_handler
        if self._paused_thread == get_ident() or not callable(handler):
            raise KeyboardInterrupt
        handler(signal.SIGINT, frame)

    def _on_interrupt(self, _number: int, frame: FrameType | None) -> None:
        if channel.stop_requested():
            self._interrupt_script(frame)
        elif self._paused_thread is None:
            if self._read_commands(frame) and frame:
                self._stop_at(frame, "pause", None)
        elif self._is_evaluating:
            if self._paused_thread == get_ident():
                raise KeyboardInterrupt
            host.raise_in_thread(self._paused_thread, KeyboardInterrupt)

    def _read_commands(self, frame: FrameType | None) -> bool:
        """Acts on what was sent to running code. True if that asks for a pause."""
        wants_pause = False
        while command := channel.poll_command():
            wants_pause |= command["type"] == "pause"
            if command["type"] == "breakpoints":
                self._set_breakpoints(command["breakpoints"])
            elif command["type"] == "interrupt":
                self._interrupt_script(frame)
        return wants_pause

    def _set_breakpoints(self, requested: list[dict[str, Any]]) -> None:
        self._requested_breakpoints = requested
        self._tracer.set_breakpoints(resolve_breakpoints(self._job, requested))

    def _stop_at(self, frame: FrameType, reason: str, detail: str | None) -> None:
        self._pause(Stack(self._job, walk_stack(frame)), reason, detail)

    def _pause(self, stack: Stack, reason: str, detail: str | None) -> None:
        if self._paused_thread == get_ident() or channel.stop_requested():
            return
        if not stack.frames or not state.script_is_running:
            return
        with self._one_pause:
            try:
                self._paused_thread = get_ident()
                frames = [stack.describe(index) for index in range(len(stack.frames))]
                pause = {"reason": reason, "detail": detail, "frames": frames}
                channel.send({"type": "paused", **pause})
                while (command := self._next_command())["type"] != "resume":
                    self._serve(command, stack)
                if self.is_attached:
                    self._tracer.step(command["how"], stack.frames)
            except KeyboardInterrupt:
                # Stop needs no traceback to say where a paused script was.
                raise SystemExit(128 + signal.SIGINT) from None
            finally:
                self._paused_thread = None
        if self._read_commands(stack.frames[0]):
            self._pause(stack, "pause", None)

    def _next_command(self) -> dict[str, Any]:
        while not channel.stop_requested():
            if _on_main_thread():
                return channel.wait_for_command()
            if not state.script_is_running:
                raise Halt
            if not self.is_attached:
                return {"type": "resume"}
            if command := channel.poll_command():
                return command
            time.sleep(_POLL_SECONDS)
        raise KeyboardInterrupt

    def _serve(self, command: dict[str, Any], stack: Stack) -> None:
        frame = stack.frames[min(command.get("frame", 0), len(stack.frames) - 1)]
        match command["type"]:
            case "breakpoints":
                self._set_breakpoints(command["breakpoints"])
            case "list":
                listing = stack.listing(command["path"], command["count"])
                channel.send({"type": "listing", **listing})
            case "complete":
                statements.complete(command["word"], statements.names_in(frame))
            case "execute":
                self._evaluate(command["source"], frame)
                channel.send({"type": "ready"})

    def _evaluate(self, source: str, frame: FrameType) -> None:
        try:
            self._is_evaluating = True
            statements.execute_in_frame(source, frame)
        except KeyboardInterrupt:
            pass  # It came just outside the statement. If it was Stop, the next wait ends the job.
        finally:
            self._is_evaluating = False
