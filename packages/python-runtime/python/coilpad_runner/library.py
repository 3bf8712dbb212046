"""Tells Python's own library, and the runner, from the user's code."""

import os
import sys

RUNNER_FOLDER = os.path.dirname(os.path.dirname(__file__))
FOLDERS = (RUNNER_FOLDER, *filter(os.path.isabs, sys.path))

_prefixes = ("<frozen ", *(folder + "/" for folder in FOLDERS))


def is_library_file(filename: str) -> bool:
    return filename.startswith(_prefixes)


def add_prefixes(*prefixes: str) -> None:
    """For library code that was compiled ahead of time, under another path than it has now."""
    global _prefixes
    _prefixes += prefixes
