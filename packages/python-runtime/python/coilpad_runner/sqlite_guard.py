"""SQLite opens files and loops in C, out of sight of the folder guard and of Stop."""

import gc
import re
from collections.abc import Callable
from contextlib import suppress
from errno import EACCES
from os import fsdecode
from sys import _current_frames
from typing import Any
from weakref import WeakKeyDictionary

import _coilpad_host as host

from . import guard

# Virtual machine steps between looks at Stop: about a millisecond.
_PROGRESS_STEPS = 100_000
# SQLite allocates outside Python's memory ceiling, so it has one of its own.
_HEAP_LIMIT_BYTES = 512 * 1024 * 1024
_BOUND_ATTACHMENT = re.compile(r"\s*attach\s+(?:database\s*)?(?:\?|[:@$](\w+))\s", re.IGNORECASE)
# These change SQLite for the whole process.
_REFUSED_PRAGMAS = ("temp_store_directory", "hard_heap_limit", "soft_heap_limit")

# Each connection, with the original `close`, which a subclass may have overridden.
_close_by_connection: WeakKeyDictionary[Any, Callable[[Any], None]] = WeakKeyDictionary()


def check_database(database: Any) -> None:
    name = fsdecode(database)
    if name.startswith("file:"):
        from urllib.parse import unquote, urlsplit

        # Whether SQLite reads this as a URI depends on how it was built, so both readings count.
        guard.check_write(name)
        name = unquote(urlsplit(name).path)
    if name not in ("", ":memory:"):
        guard.check_write(name)


def _inline_attach_path(sql: str, parameters: Any) -> tuple[str, Any]:
    """Replaces the path parameter of `ATTACH` with a literal, which the authorizer can check."""
    match = _BOUND_ATTACHMENT.match(sql)
    if not match:
        return sql, parameters
    if isinstance(parameters, dict):
        path, remaining_parameters = parameters.get(match[1]), parameters
    else:
        path, remaining_parameters = parameters[0], parameters[1:]
    if not isinstance(path, str):
        return sql, parameters
    literal = path.replace("'", "''")
    return f"ATTACH '{literal}' {sql[match.end() :]}", remaining_parameters


def _close_connection(connection: Any, close: Callable[[Any], None]) -> None:
    with suppress(Exception):  # It belongs to another thread.
        close(connection)


def close_connections() -> None:
    """A connection with a user-defined function is never collected, and would keep its locks."""
    # Closing a connection while another thread is inside one of its statements crashes `_sqlite3`.
    has_other_threads = len(_current_frames()) > 1
    if has_other_threads or not _close_by_connection:
        return
    while _close_by_connection:
        _close_connection(*_close_by_connection.popitem())
    gc.collect()


def _check_attach_path(path: str | None) -> None:
    """SQLite passes `path` only if it is a literal. VACUUM INTO attaches its target too."""
    if path is None:
        raise PermissionError(EACCES, "ATTACH needs a project file's name in quotes, or a ?")
    check_database(path)


def adapt(module: Any) -> None:
    """Makes every connection of `_sqlite3` check its statements and notice Stop."""
    connect, close = module.connect, module.Connection.close
    guard_errors: list[PermissionError] = []

    def is_allowed(action: int, subject: str | None) -> bool:
        if action == module.SQLITE_PRAGMA:
            return (subject or "").lower() not in _REFUSED_PRAGMAS
        if action == module.SQLITE_ATTACH:
            try:
                _check_attach_path(subject)
            except PermissionError as error:
                guard_errors.append(error)
                return False
        return True

    def raise_guard_error(error: Exception) -> None:
        """Raises the guard's error if it caused `error`, which says only "not authorized"."""
        if guard_errors and getattr(error, "sqlite_errorname", None) == "SQLITE_AUTH":
            raise guard_errors.pop() from None

    class Cursor(module.Cursor):  # type: ignore[misc]
        __module__ = "sqlite3"
        __qualname__ = "Cursor"

        def execute(self, sql: str, parameters: Any = (), /) -> Any:
            if parameters:
                sql, parameters = _inline_attach_path(sql, parameters)
            try:
                return super().execute(sql, parameters)
            except module.DatabaseError as error:
                raise_guard_error(error)
                raise

        def executescript(self, sql_script: str, /) -> Any:
            try:
                return super().executescript(sql_script)
            except module.DatabaseError as error:
                raise_guard_error(error)
                raise

    class Connection(module.Connection):  # type: ignore[misc]
        __module__ = "sqlite3"
        __qualname__ = "Connection"

        def __init__(self, *args: Any, **kwargs: Any) -> None:
            super().__init__(*args, **kwargs)
            _close_by_connection[self] = close
            Cursor(self).execute(f"PRAGMA hard_heap_limit={_HEAP_LIMIT_BYTES}").close()
            Connection.set_authorizer(self, None)
            # Python code, so that a pending interrupt is raised in it, which ends the query too.
            self.set_progress_handler(lambda: host.stop_requested(), _PROGRESS_STEPS)

        def cursor(self, factory: Any = Cursor) -> Any:
            return super().cursor(factory)

        def execute(self, sql: str, parameters: Any = (), /) -> Any:
            return super().cursor(Cursor).execute(sql, parameters)

        def executescript(self, sql_script: str, /) -> Any:
            return super().cursor(Cursor).executescript(sql_script)

        def set_authorizer(self, authorizer_callback: Callable[..., int] | None) -> None:
            def authorize(action: int, subject: str | None, *details: str | None) -> Any:
                if not is_allowed(action, subject):
                    return module.SQLITE_DENY
                if authorizer_callback is None:
                    return module.SQLITE_OK
                return authorizer_callback(action, subject, *details)

            super().set_authorizer(authorize)

    def guarded_connect(*args: Any, **kwargs: Any) -> Any:
        factory_index = 5
        if len(args) <= factory_index:
            kwargs.setdefault("factory", Connection)
        return connect(*args, **kwargs)

    guarded_connect.__doc__ = connect.__doc__
    module.Connection = Connection
    module.connect = guarded_connect
