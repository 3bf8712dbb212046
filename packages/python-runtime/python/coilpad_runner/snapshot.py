"""Records everything mutable that some modules reach, and puts it back after a job."""

from collections.abc import Iterable, Mapping
from contextlib import suppress
from functools import _lru_cache_wrapper
from operator import attrgetter, is_
from types import FunctionType, MethodType, ModuleType
from typing import Any

_IMMUTABLE_TYPE_FLAG = 1 << 8
_ATOMS = frozenset({str, bytes, int, float, bool, type(None), type(len)})
_FUNCTION_FIELDS = ("__code__", "__defaults__", "__kwdefaults__", "__doc__", "__name__")
_function_state = attrgetter(*_FUNCTION_FIELDS)


def _is_unchanged(current: Mapping[Any, Any], saved: Mapping[Any, Any]) -> bool:
    return len(current) == len(saved) and all(map(is_, current.values(), saved.values()))


def restore_dict(current: dict[Any, Any], saved: dict[Any, Any]) -> None:
    """Never empties the dictionary, and names no built-in, since it restores those too."""
    current.update(saved)
    for key in current.keys() - saved.keys():
        current.pop(key, None)


def _restore_class(cls: type, saved: dict[str, Any]) -> None:
    current = vars(cls)
    for name in current.keys() - saved.keys():
        type.__delattr__(cls, name)
    for name, value in saved.items():
        if name not in current or current[name] is not value:
            type.__setattr__(cls, name, value)


class Snapshot:
    def __init__(self, modules: Iterable[ModuleType]) -> None:
        self._empty: list[Any] = []
        self._dicts: list[tuple[dict[Any, Any], dict[Any, Any]]] = []
        self._lists: list[tuple[list[Any], list[Any]]] = []
        self._sets: list[tuple[set[Any], set[Any]]] = []
        self._classes: list[tuple[type, dict[str, Any]]] = []
        self._functions: list[FunctionType] = []
        self._caches: list[Any] = []

        seen: dict[int, object] = {}
        pending: list[object] = [vars(module) for module in modules]
        while pending:
            value = pending.pop()
            if type(value) not in _ATOMS and id(value) not in seen:
                seen[id(value)] = value
                pending += self._record(value)
        self._function_states = list(map(_function_state, self._functions))

    def _record(self, value: Any) -> Iterable[object]:
        """Returns what the value refers to. Other modules are not followed."""
        kind = type(value)
        if kind in (dict, list, set) and not value:
            self._empty.append(value)
        elif issubclass(kind, dict):
            self._dicts.append((value, dict(value)))
            return list(value.values())
        elif kind is list:
            self._lists.append((value, value.copy()))
            return list(value)
        elif kind is set:
            self._sets.append((value, value.copy()))
        elif kind is tuple:
            return list(value)
        elif issubclass(kind, type):
            if not value.__flags__ & _IMMUTABLE_TYPE_FLAG:
                self._classes.append((value, dict(vars(value))))
                return list(vars(value).values())
        elif kind is FunctionType:
            self._functions.append(value)
            return [vars(value), value.__defaults__, value.__kwdefaults__]
        elif kind in (MethodType, classmethod, staticmethod):
            return [value.__func__]
        elif kind is _lru_cache_wrapper:
            self._caches.append(value)
        elif kind.__dictoffset__ and not issubclass(kind, ModuleType):
            with suppress(TypeError):
                return [vars(value), kind]
        return []

    def restore(self) -> None:
        for mapping, items in self._dicts:
            if not _is_unchanged(mapping, items):
                restore_dict(mapping, items)
        for cls, attributes in self._classes:
            if not _is_unchanged(vars(cls), attributes):
                _restore_class(cls, attributes)
        for sequence, elements in self._lists:
            sequence[:] = elements
        for group, members in self._sets:
            if group != members:
                group.clear()
                group.update(members)
        for container in filter(None, self._empty):
            container.clear()
        for cache in self._caches:
            cache.cache_clear()
        if list(map(_function_state, self._functions)) != self._function_states:
            for function, state in zip(self._functions, self._function_states, strict=True):
                if _function_state(function) != state:
                    for field, value in zip(_FUNCTION_FIELDS, state, strict=True):
                        setattr(function, field, value)
