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

type Path = str | bytes | os.PathLike[str]
type Target = Path | int | None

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


def allow_for_every_job(*, readable_directory: str, writable_directory: str) -> None:
    global _always_readable, _always_writable
    _always_readable += _prefixes([readable_directory])
    _always_writable += _prefixes([writable_directory])


def _resolve_path(target: Target, dir_fd: int = -1) -> str:
    if isinstance(target, int):
        return descriptor_path(target)
    if dir_fd >= 0 and not (path := fsdecode(target or ".")).startswith("/"):
        target = f"{descriptor_path(dir_fd)}/{path}"
    return real_path(target or ".")


def _refuse(target: Target) -> NoReturn:
    name = target if isinstance(target, int) else fsdecode(target or ".")
    raise PermissionError(EACCES, "Scripts can only use files inside their project", name)


def check_read(target: Target) -> None:
    if not (_resolve_path(target) + "/").startswith(_readable):
        _refuse(target)


def check_write(target: Target, dir_fd: int = -1) -> None:
    if not (_resolve_path(target, dir_fd) + "/").startswith(_writable):
        _refuse(target)


def check_open(target: Path, flags: int) -> None:
    allowed_prefixes = _writable if flags & _WRITE_FLAGS else _readable
    path = real_path(target)
    if not (path + "/").startswith(allowed_prefixes) and path != _NULL_DEVICE:
        _refuse(target)


def _check_directory_entry(target: Path, dir_fd: int) -> None:
    """Unlike `check_write`, does not follow a final symlink, and refuses the project root."""
    parent, separator, name = fsdecode(target).rpartition("/")
    if name in ("", ".", ".."):
        path = _resolve_path(target, dir_fd)
    else:
        path = f"{_resolve_path(parent + separator, dir_fd)}/{name}"
    if target and not path.startswith(_writable):
        _refuse(target)


def _check_rename(source: Path, target: Path, source_dir_fd: int, target_dir_fd: int) -> None:
    _check_directory_entry(source, source_dir_fd)
    _check_directory_entry(target, target_dir_fd)


def _check_hard_link(source: Path, target: Path, source_dir_fd: int, target_dir_fd: int) -> None:
    check_write(source, source_dir_fd)
    _check_rename(source, target, source_dir_fd, target_dir_fd)


def _check_socket(_socket: object, address: object) -> None:
    if isinstance(address, str | bytes):
        check_write(address)


def _refuse_special_file(*_args: object, **_named: object) -> NoReturn:
    raise PermissionError(EPERM, "A project holds only files and folders, not links or devices")


AUDIT_HANDLERS: dict[str, Callable[..., object]] = {
    "os.chdir": check_write,
    "os.chflags": lambda path, _flags: check_write(path),
    "os.chmod": lambda path, _mode, dir_fd: check_write(path, dir_fd),
    "os.chown": lambda path, _user, _group, dir_fd: check_write(path, dir_fd),
    "os.getxattr": lambda path, _name: check_read(path),
    "os.link": _check_hard_link,
    "os.listdir": check_read,
    "os.listxattr": check_read,
    "os.mkdir": lambda path, _mode, dir_fd: check_write(path, dir_fd),
    "os.remove": _check_directory_entry,
    "os.removexattr": lambda path, _name: check_write(path),
    "os.rename": _check_rename,
    "os.rmdir": _check_directory_entry,
    "os.scandir": check_read,
    "os.setxattr": lambda path, *_: check_write(path),
    "os.symlink": _refuse_special_file,
    "os.truncate": lambda path, _length: None if isinstance(path, int) else check_write(path),
    "os.utime": lambda path, _times, _nanoseconds, dir_fd: check_write(path, dir_fd),
    "socket.bind": _check_socket,
    "socket.connect": _check_socket,
}


def install() -> None:
    """Covers the calls whose audit event is missing or says too little."""

    @wraps_builtin("open", os, posix)
    def _open(
        original: Callable[..., int],
        path: Any,
        *args: int,
        dir_fd: int | None = None,
        **kwargs: int,
    ) -> int:
        return original(path if dir_fd is None else _resolve_path(path, dir_fd), *args, **kwargs)

    for name in ("mkfifo", "mknod"):
        wraps_builtin(name, os, posix)(_refuse_special_file)
    wraps_builtin("chroot", os, posix)(lambda _original, path: _refuse(path))
