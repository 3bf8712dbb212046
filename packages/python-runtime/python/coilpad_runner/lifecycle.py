"""What the host calls: `Runner(...)` once, then `run` and `finish` for each job.

Interrupts may arrive anywhere in `run`, even in the runner's own code, so the host ignores what it
raises. The host sends none during `finish`.
"""

import os
import posix
import signal
import site
import sys
from contextlib import suppress
from contextvars import Context
from json import loads
from sys import setrecursionlimit

import _coilpad_host as host

from . import (
    adapters,
    chaquopy,
    console,
    guard,
    open_files,
    process,
    script,
    settings,
    sqlite_guard,
    standard_descriptors,
    stopping,
    workbench,
)
from .baseline import Baseline
from .inputs import Inputs
from .job import Job


def _remove_tree(root: str) -> None:
    """Importing `shutil` takes longer than the rest of a job's overhead, so this replaces it."""
    directories = [root]
    for directory in directories:
        with suppress(OSError):
            os.chmod(directory, 0o700)
            for entry in list(os.scandir(directory)):
                if entry.is_dir(follow_symlinks=False):
                    directories.append(entry.path)
                else:
                    os.remove(entry.path)
    for directory in reversed(directories):
        with suppress(OSError):
            os.rmdir(directory)


def _audit_open(target: guard.Path | int, _mode: str | None, flags: int) -> None:
    if isinstance(target, int):
        standard_descriptors.check_raw_open(target)
        open_files.untrack_descriptor(target)
    else:
        guard.check_open(target, flags)


class Runner:
    def __init__(self, temp_root: str) -> None:
        """`temp_root` is this interpreter's alone. Whatever is in it is deleted."""
        _remove_tree(temp_root)
        os.makedirs(temp_root, exist_ok=True)
        self._temp_root = host.real_path(temp_root)
        self._temp_directory = os.path.join(self._temp_root, "job")
        self._recursion_limit = sys.getrecursionlimit()
        self._inputs: Inputs | None = None
        self._exit_code = 0

        if chaquopy.is_host():
            chaquopy.restore_defaults()
        sys.dont_write_bytecode = True
        site.setquit()
        site.setcopyright()
        site.sethelper()
        for part in (open_files, standard_descriptors, guard, stopping, process, adapters):
            part.install()
        console.attach()
        self._baseline = Baseline(serves_one_job=chaquopy.is_host())
        host.watch_events(
            {
                **guard.AUDIT_HANDLERS,
                **open_files.AUDIT_HANDLERS,
                **process.AUDIT_HANDLERS,
                **settings.AUDIT_HANDLERS,
                "exec": lambda code: self._inputs.before_running(code) if self._inputs else None,
                "open": _audit_open,
                "sqlite3.connect": sqlite_guard.check_database,
            }
        )

    def run(self, request: str) -> None:
        """`request` is JSON with `entry`, `args`, `cwd` and `options`."""
        self._exit_code = 128 + signal.SIGINT
        stopping.state.exit_code = None
        try:
            job = self._set_up(request)
        except Exception as error:
            console.note(f"The job could not start: {error}")
            self._exit_code = 2
            return
        try:
            stopping.state.script_is_running = True
            signal.signal(signal.SIGINT, signal.default_int_handler)
            if not host.stop_requested():
                self._exit_code = Context().run(script.run_to_end, job)
        finally:
            stopping.state.script_is_running = False
            # Hooks hold the job until the reset, and the script's globals must go before that.
            del job.main

    def _set_up(self, request: str) -> Job:
        job = Job(loads(request))
        guard.confine(self._temp_root)
        os.makedirs(self._temp_directory, exist_ok=True)
        guard.confine(job.folder, self._temp_directory)
        os.chdir(job.folder)
        # `os.environ` would also call `putenv`, which on iOS moves the app's own temporary files.
        posix.environ[b"TMPDIR"] = os.fsencode(self._temp_directory)
        console.attach()
        self._inputs = Inputs(job.folder, job.options.get("inputFiles") or [])
        script.set_up(job, self._inputs)
        script_directory = sys.path.pop(0)
        # With the project off the path, none of its files can stand in for what this imports.
        workbench.prepare(job)
        sys.path.insert(0, script_directory)
        self._baseline.hide_modules_shadowed_by(script_directory)
        return job

    def finish(self) -> int:
        """Undoes the job, and returns its exit code."""
        setrecursionlimit(self._recursion_limit)
        self._inputs = None
        self._baseline.regain_control()
        try:
            self._dispose_of_job()
        except Exception:
            # The script patched something that the clean-up uses, so that has to be undone first.
            self._baseline.restore()
            self._dispose_of_job()
        guard.confine(self._temp_root)
        _remove_tree(self._temp_directory)
        halt_exit_code = stopping.state.exit_code
        return self._exit_code if halt_exit_code is None else halt_exit_code

    def _dispose_of_job(self) -> None:
        stopping.end_threads()
        with open_files.close_on_exit():
            self._baseline.drop_user_modules()
            sqlite_guard.close_connections()
            stopping.clear_blocked_thread_globals()
            self._baseline.restore()
            standard_descriptors.clear_duplicates()
