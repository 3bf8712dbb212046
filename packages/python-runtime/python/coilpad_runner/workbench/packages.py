"""The project's own packages. The app unpacks each wheel into a directory of its own."""

import os
import re
import sys

from .. import console
from ..job import Job

_PACKAGES_DIRECTORY = ".packages"
_PIP_COMMAND = re.compile(r"[!%]?(?:py(?:thon3?)? -m )?pip3? install\b")
_INSTALL_HINT = (
    "To add a package, get its pure-Python wheel (a file ending in none-any.whl), "
    "then choose More, Packages."
)


def add_installed_packages(job: Job) -> None:
    """Appends to `sys.path` each package directory that is not already on it."""
    try:
        with os.scandir(f"{job.folder}/{_PACKAGES_DIRECTORY}") as entries:
            directories = [entry.path for entry in entries if entry.is_dir(follow_symlinks=False)]
    except OSError:
        return
    for directory in sorted(directories):
        if directory not in sys.path:
            job.add_package_folder(directory)


def explain_failed_import(error: BaseException) -> None:
    if type(error) is not ModuleNotFoundError or not isinstance(error.name, str):
        return
    package = error.name.partition(".")[0]
    if package not in sys.stdlib_module_names and package not in sys.modules:
        console.note(f"This project has no file or package named {package}. {_INSTALL_HINT}")


def explain_pip_command(source: str) -> None:
    if _PIP_COMMAND.match(source):
        console.note(f"Coilpad has no pip. {_INSTALL_HINT}")
