"""Looks inside objects without running their code.

A property, `__getattr__`, `__iter__` or metaclass may never return, or may change what is being
debugged. So values are read only through the slots of built-in types.
"""

from collections import OrderedDict, deque
from collections.abc import Callable, Iterator, Mapping
from contextlib import suppress
from types import GetSetDescriptorType, MemberDescriptorType
from typing import Any

name_of: Callable[[type], str] = vars(type)["__name__"].__get__
ancestors_of: Callable[[type], tuple[type, ...]] = vars(type)["__mro__"].__get__
namespace_of: Callable[[type], Mapping[str, Any]] = vars(type)["__dict__"].__get__

_DICT_VIEWS: tuple[type, ...] = (type({}.keys()), type({}.values()), type({}.items()))
_COLLECTIONS = (list, tuple, OrderedDict, dict, set, frozenset, deque, *_DICT_VIEWS)


def base_among(value: object, bases: tuple[type, ...]) -> Any:
    """The first that the value is an instance of, or None. `isinstance` would ask the value."""
    kind = type(value)
    return next((base for base in bases if issubclass(kind, base)), None)


def collection_base(value: object) -> Any:
    return base_among(value, _COLLECTIONS)


def is_mapping(value: object) -> bool:
    return issubclass(type(value), dict)


def item_count(value: object) -> int:
    base = collection_base(value)
    return base.__len__(value) if base else 0


def items_of(value: object) -> Iterator[Any]:
    """A collection's items, which for a mapping are pairs."""
    base = collection_base(value)
    if base is None:
        return iter(())
    return iter(base.items(value) if is_mapping(value) else base.__iter__(value))


def class_attributes(kind: type) -> dict[str, Any]:
    return {
        name: member
        for ancestor in reversed(ancestors_of(kind))
        for name, member in namespace_of(ancestor).items()
    }


def get_field_names(value: object) -> tuple[str, ...]:
    """The field names of a named tuple. Empty for any other value."""
    names = class_attributes(type(value)).get("_fields") if issubclass(type(value), tuple) else None
    if type(names) is not tuple or len(names) != item_count(value):
        return ()
    return names if all(type(name) is str for name in names) else ()


def own_attributes(value: Any) -> dict[str, Any]:
    """What the object's `__dict__` and `__slots__` hold."""
    found: dict[str, Any] = {}
    for ancestor in ancestors_of(type(value)):
        namespace = namespace_of(ancestor)
        reader = namespace.get("__dict__")
        if base_among(reader, (GetSetDescriptorType, MemberDescriptorType)):
            with suppress(AttributeError, TypeError):
                held = namespace["__dict__"].__get__(value)
                pairs = list(items_of(held) if is_mapping(held) else held.items())
                found.update(pair for pair in pairs if type(pair[0]) is str)
        if "__slots__" in namespace:
            for name, slot in namespace.items():
                if type(slot) is MemberDescriptorType:
                    with suppress(AttributeError, TypeError):
                        found[name] = slot.__get__(value)
    return found


def is_special(name: str) -> bool:
    return name.startswith("__") and name.endswith("__")
