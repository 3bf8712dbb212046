"""Refuses file access outside the project. It stops accidents; the app's sandbox stops attacks."""

import os
import posix
from collections.abc import Callable, Iterable
from errno import EACCES, EPERM
from os import fsdecode
from typing import Any, NoReturn

from _coilpad_host import descriptor_path, real_path

from . import library
from .patching import wraps_builtin

type Target = int | str | bytes | os.PathLike[str] | None

_WRITE_FLAGS = os.O_WRONLY | os.O_RDWR | os.O_CREAT | os.O_TRUNC | os.O_APPEND
_NULL_DEVICE = os.devnull


def _prefixes(paths: Iterable[str]) -> tuple[str, ...]:
    return tuple(real_path(path) + "/" for path in paths)


_always_readable = _prefixes([*library.FOLDERS, "/dev/urandom", "/dev/random"])
_readable = _always_readable
_always_writable: tuple[str, ...] = ()
_writable = _always_writable


def confine(*folders: str) -> None:
    global _readable, _writable
    _writable = _prefixes(folders) + _always_writable
    _readable = _writable + _always_readable


def allow_reading(*paths: str) -> None:
    """Lasts until the job ends."""
    global _readable
    _readable += _prefixes(paths)


def allow_for_every_job(folder: str) -> None:
    global _always_writable
    _always_writable += _prefixes([folder])


def _resolve(target: Target, folder: int = -1) -> str:
    if isinstance(target, int):
        return descriptor_path(target)
    path = fsdecode(target or ".")
    if folder >= 0 and not path.startswith("/"):
        path = f"{descriptor_path(folder)}/{path}"
    return real_path(path)


def _refuse(target: Target) -> NoReturn:
    name = target if isinstance(target, int) else fsdecode(target or ".")
    raise PermissionError(EACCES, "Scripts can only use files inside their project", name)


def check_read(target: Target) -> None:
    if not (_resolve(target) + "/").startswith(_readable):
        _refuse(target)


def check_write(target: Target, folder: int = -1) -> None:
    if not (_resolve(target, folder) + "/").startswith(_writable):
        _refuse(target)


def _check_removal(target: Target, folder: int) -> None:
    """Unlike a write, this is refused for the project's folder itself."""
    if target and not _resolve(target, folder).startswith(_writable):
        _refuse(target)


def _check_open(target: Target, _mode: str | None, flags: int) -> None:
    if isinstance(target, int) or target == _NULL_DEVICE:
        return
    if flags & _WRITE_FLAGS:
        check_write(target)
    else:
        check_read(target)


def _check_both(source: Target, target: Target, source_folder: int, target_folder: int) -> None:
    _check_removal(source, source_folder)
    _check_removal(target, target_folder)


def _check_socket(_socket: object, address: object) -> None:
    if isinstance(address, str | bytes):
        check_write(address)


def _refuse_special_file(*_args: object, **_named: object) -> NoReturn:
    raise PermissionError(EPERM, "A project holds only files and folders, not links or devices")


AUDIT_HANDLERS: dict[str, Callable[..., object]] = {
    "open": _check_open,
    "os.chdir": check_write,
    "os.chflags": lambda path, _flags: check_write(path),
    "os.chmod": lambda path, _mode, folder: check_write(path, folder),
    "os.chown": lambda path, _user, _group, folder: check_write(path, folder),
    "os.getxattr": lambda path, _name: check_read(path),
    "os.link": _check_both,
    "os.listdir": check_read,
    "os.listxattr": check_read,
    "os.mkdir": lambda path, _mode, folder: check_write(path, folder),
    "os.remove": _check_removal,
    "os.removexattr": lambda path, _name: check_write(path),
    "os.rename": _check_both,
    "os.rmdir": _check_removal,
    "os.scandir": check_read,
    "os.setxattr": lambda path, *_: check_write(path),
    "os.symlink": _refuse_special_file,
    "os.truncate": lambda path, _length: None if isinstance(path, int) else check_write(path),
    "os.utime": lambda path, _times, _nanoseconds, folder: check_write(path, folder),
    "socket.bind": _check_socket,
    "socket.connect": _check_socket,
}


def install() -> None:
    """Covers the calls whose audit event is missing or says too little."""

    @wraps_builtin("open", os, posix)
    def _open(
        original: Callable[..., int], path: Any, *args: int, dir_fd: int | None = None, **named: int
    ) -> int:
        return original(path if dir_fd is None else _resolve(path, dir_fd), *args, **named)

    for name in ("mkfifo", "mknod"):
        wraps_builtin(name, os, posix)(_refuse_special_file)
    wraps_builtin("chroot", os, posix)(lambda _original, path: _refuse(path))
