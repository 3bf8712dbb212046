"""The interactive prompt."""

from contextlib import suppress
from signal import SIGINT

from .. import channel, console
from ..job import Job
from ..stopping import Halt
from . import statements
from .debugger import Debugger
from .packages import add_installed_packages


def _run_script(job: Job) -> None:
    """However the script ends, its variables are there to explore."""
    try:
        statements.showing_errors(job.run_script)
    except Halt:
        raise
    except SystemExit as request:
        if request.code:
            console.note(f"The script exited with {request.code!r}.")


def _serve_statement(job: Job, namespace: dict[str, object]) -> None:
    channel.send({"type": "ready"})
    while (command := channel.wait_for_command())["type"] != "execute":
        if command["type"] == "complete":
            statements.complete(command["word"], namespace)
    # The user may have added a package since the previous statement.
    add_installed_packages(job)
    statements.execute(command["source"], namespace)


def run(job: Job, debugger: Debugger) -> None:
    namespace = vars(job.main)
    if job.entry:
        with suppress(KeyboardInterrupt):
            channel.send({"type": "busy"})
            _run_script(job)
    else:
        del namespace["__file__"]
    while not channel.stop_requested():
        with suppress(KeyboardInterrupt):
            debugger.detach()
            _serve_statement(job, namespace)
    raise SystemExit(128 + SIGINT)
