"""One run, and the points at which the workbench can change it."""

import os
import sys
from collections.abc import Callable
from types import CodeType, ModuleType
from typing import Any

import _coilpad_host as host

from . import guard
from .library import is_library_file


class Job:
    def __init__(self, request: dict[str, Any]) -> None:
        self.folder: str = host.real_path(request["cwd"])
        self.entry: str = request["entry"]
        self.path: str = os.path.normpath(os.path.join(self.folder, self.entry))
        self.args: list[str] = request.get("args") or []
        #: The `StartOptions` of `PythonRuntime.start`.
        self.options: dict[str, Any] = request.get("options") or {}
        self.main = ModuleType("__main__")
        #: Does the job's work. It sets an exit code by raising `SystemExit`.
        self.run: Callable[[], None] = self.run_script
        #: Called with an uncaught exception, after its traceback is shown.
        self.on_uncaught: Callable[[BaseException], None] | None = None
        #: Called last to first when the script, its threads and its exit handlers are done.
        self.on_end: list[Callable[[], None]] = []
        self._package_folders: tuple[str, ...] = ()

    def compile_script(self) -> CodeType:
        try:
            with open(self.path, "rb") as file:
                source = file.read()
        except OSError as error:
            print(f"Can't open {self.entry}: {error.strerror}", file=sys.stderr)
            raise SystemExit(2) from None
        return compile(source, self.path, "exec", dont_inherit=True)

    def run_script(self) -> None:
        host.call_outermost(exec, self.compile_script(), vars(self.main))

    def add_package_folder(self, folder: str) -> None:
        """Lets this job import from a folder, whose frames tracebacks then leave out."""
        folder = host.real_path(folder)
        guard.allow_reading(folder)
        sys.path.append(folder)
        self._package_folders += (folder + "/",)

    def is_user_file(self, filename: str) -> bool:
        """True for the project's own files and for code with no file, such as `<stdin>`."""
        return not is_library_file(filename) and not filename.startswith(self._package_folders)

    def relative(self, filename: str) -> str:
        return filename.removeprefix(self.folder + "/")
