"""SQLite opens files and loops in C, out of sight of the folder guard and of Stop."""

import re
from collections.abc import Callable
from os import fsdecode
from typing import Any

import _coilpad_host as host

from . import guard

# Virtual machine steps between looks at Stop: about a millisecond.
_PROGRESS_STEPS = 100_000
# SQLite allocates outside Python's memory ceiling, so it has one of its own.
_HEAP_LIMIT_BYTES = 512 * 1024 * 1024
_BOUND_ATTACHMENT = re.compile(r"\s*attach\s+(database\s+)?\?\s", re.IGNORECASE)


def check_database(database: Any) -> None:
    name = fsdecode(database)
    if name.startswith("file:"):
        from urllib.parse import unquote, urlsplit

        # Whether SQLite reads this as a URI depends on how it was built, so both readings count.
        guard.check_write(name)
        name = unquote(urlsplit(name).path)
    if name not in ("", ":memory:"):
        guard.check_write(name)


def _spell_out_attachment(sql: str, parameters: Any) -> tuple[str, Any]:
    """Turns `ATTACH ?` into a statement that names its file, so that it can be checked."""
    match = _BOUND_ATTACHMENT.match(sql)
    if not match or not isinstance(parameters, list | tuple) or not isinstance(parameters[0], str):
        return sql, parameters
    literal = parameters[0].replace("'", "''")
    return f"ATTACH '{literal}' {sql[match.end() :]}", parameters[1:]


def adapt(module: Any) -> None:
    """Makes every connection of `_sqlite3` check its statements and notice Stop."""
    connect = module.connect

    def is_allowed(action: int, subject: str | None) -> bool:
        if action == module.SQLITE_PRAGMA:
            return (subject or "").lower() != "temp_store_directory"
        if action != module.SQLITE_ATTACH:
            return True
        # SQLite names the file only if the statement spells it out. VACUUM INTO attaches too.
        if subject is None:
            return False
        try:
            check_database(subject)
        except PermissionError:
            return False
        return True

    class Cursor(module.Cursor):  # type: ignore[misc]
        __module__ = "sqlite3"
        __qualname__ = "Cursor"

        def execute(self, sql: str, parameters: Any = (), /) -> Any:
            if parameters:
                sql, parameters = _spell_out_attachment(sql, parameters)
            return super().execute(sql, parameters)

    class Connection(module.Connection):  # type: ignore[misc]
        __module__ = "sqlite3"
        __qualname__ = "Connection"

        def __init__(self, *args: Any, **named: Any) -> None:
            super().__init__(*args, **named)
            Cursor(self).execute(f"PRAGMA hard_heap_limit={_HEAP_LIMIT_BYTES}").close()
            Connection.set_authorizer(self, None)
            # Python code, so that a pending interrupt is raised in it, which ends the query too.
            self.set_progress_handler(lambda: host.stop_requested(), _PROGRESS_STEPS)

        def cursor(self, factory: Any = Cursor) -> Any:
            return super().cursor(factory)

        def execute(self, sql: str, parameters: Any = (), /) -> Any:
            return super().cursor(Cursor).execute(sql, parameters)

        def set_authorizer(self, authorizer_callback: Callable[..., int] | None) -> None:
            def authorize(action: int, subject: str | None, *details: str | None) -> Any:
                if not is_allowed(action, subject):
                    return module.SQLITE_DENY
                if authorizer_callback is None:
                    return module.SQLITE_OK
                return authorizer_callback(action, subject, *details)

            super().set_authorizer(authorize)

    def guarded_connect(*args: Any, **named: Any) -> Any:
        factory_position = 5
        if len(args) <= factory_position:
            named.setdefault("factory", Connection)
        return connect(*args, **named)

    guarded_connect.__doc__ = connect.__doc__
    module.Connection = Connection
    module.connect = guarded_connect
