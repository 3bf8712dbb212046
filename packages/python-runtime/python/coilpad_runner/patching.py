"""Replaces library functions for the life of the interpreter."""

from collections.abc import Callable
from functools import partial, update_wrapper

from _coilpad_host import call_unseen


class _Builtin(partial[object]):
    """Like a built-in, it prints and pickles by name, and does not bind when a class holds it."""

    def __repr__(self) -> str:
        return repr(vars(self)["__wrapped__"])

    def __reduce__(self) -> str:
        return str(vars(self)["__name__"])


def wraps_builtin(name: str, *modules: object) -> Callable[[Callable[..., object]], None]:
    """Replaces `name` in each module. The replacement gets the original as its first argument."""

    def install(replacement: Callable[..., object]) -> None:
        original = getattr(modules[0], name, None)
        if original is None:
            return
        wrapper = update_wrapper(_Builtin(call_unseen, replacement, original), original)
        for module in modules:
            setattr(module, name, wrapper)

    return install
