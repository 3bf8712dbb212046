"""The little of Chaquopy's `java` package that the runner meets."""

is_import_enabled = True


def set_import_enabled(enable: bool) -> None:
    global is_import_enabled
    is_import_enabled = enable
