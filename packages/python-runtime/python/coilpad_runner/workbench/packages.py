"""The project's own packages. The app unpacks each wheel into a folder of its own."""

import os
import sys

from .. import console
from ..job import Job

_FOLDER = ".packages"


def add_installed(job: Job) -> None:
    try:
        with os.scandir(f"{job.folder}/{_FOLDER}") as entries:
            folders = [entry.path for entry in entries if entry.is_dir(follow_symlinks=False)]
    except OSError:
        return
    for folder in sorted(folders):
        job.add_package_folder(folder)


def explain_failed_import(error: BaseException) -> None:
    if type(error) is not ModuleNotFoundError or not isinstance(error.name, str):
        return
    package = error.name.partition(".")[0]
    if package not in sys.stdlib_module_names and package not in sys.modules:
        console.note(
            f"This project has no file or package named {package}. To add a package, get its "
            "pure-Python wheel (a file ending in none-any.whl), then choose More, Packages."
        )
