"""Tells Python's own library, and the runner, from the user's code."""

import os
import sys

RUNNER_FOLDER = os.path.dirname(os.path.dirname(__file__))
FOLDERS = (RUNNER_FOLDER, *filter(os.path.isabs, sys.path))

_PREFIXES = ("<frozen ", *(folder + "/" for folder in FOLDERS))


def is_library_file(filename: str) -> bool:
    return filename.startswith(_PREFIXES)
