"""On Android, Chaquopy starts Python and sets it up for apps. Scripts expect Python's defaults."""

import os
import sys
import warnings

from . import guard, library


def is_host() -> bool:
    return "java.android" in sys.modules


def restore_defaults() -> None:
    # Its hook for Java classes rewords the error of a failed import.
    sys.modules["java"].set_import_enabled(False)

    quiet = (ResourceWarning, ImportWarning, PendingDeprecationWarning, DeprecationWarning)
    for category in quiet:
        warnings.simplefilter("ignore", category)
    warnings.filterwarnings("default", category=DeprecationWarning, module="__main__")

    if tempfile := sys.modules.get("tempfile"):
        vars(tempfile)["tempdir"] = None

    library.add_prefixes("stdlib/", "./java/")
    # The runner is in chaquopy/AssetFinder/app. Extensions are unpacked nearby on first import.
    asset_directory = os.path.dirname(library.RUNNER_FOLDER)
    guard.allow_for_every_job(
        readable_directory=os.path.dirname(asset_directory), writable_directory=asset_directory
    )
