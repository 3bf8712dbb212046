"""Replaces library functions for the life of the interpreter."""

from collections.abc import Callable
from functools import partial, update_wrapper

from _coilpad_host import call_unseen


def wraps_builtin(name: str, *modules: object) -> Callable[[Callable[..., object]], None]:
    """Replaces `name` in each module. The replacement gets the original as its first argument."""

    def install(replacement: Callable[..., object]) -> None:
        original = getattr(modules[0], name, None)
        if original is None:
            return
        # Like a built-in, and unlike a function, a partial does not bind when a class holds it.
        wrapper = update_wrapper(partial(call_unseen, replacement, original), original)
        for module in modules:
            setattr(module, name, wrapper)

    return install
