"""Ways to run a job beyond a plain script. `contracts/src/workbench.ts` defines their messages.

Any job may fail or call `breakpoint()`, by when its own files may shadow the library. So the
modules imported here load at boot, keep no state, and import only what the runner already has.
"""

import sys
from functools import partial

from ..job import Job
from . import packages, prompt
from .debugger import Debugger
from .stack import report_failure
from .turtle_finder import TurtleFinder


def prepare(job: Job) -> None:
    """Called before each job runs."""
    debugger = Debugger(job)

    def on_uncaught(error: BaseException) -> None:
        packages.explain_failed_import(error)
        if debugger.is_attached:
            debugger.examine(error)
        else:
            report_failure(job, error)

    packages.add_installed_packages(job)
    sys.meta_path.insert(0, TurtleFinder(job))
    sys.breakpointhook = debugger.break_here
    job.on_uncaught = on_uncaught
    match job.options.get("mode"):
        case "prompt":
            job.run = partial(prompt.run, job, debugger)
        case "debug":
            job.run = debugger.run_script
        case "tests":
            from .unit_tests import run_tests

            job.run = partial(run_tests, job)
