"""One short line about any value, in bounded time, without running the value's own code."""

from collections.abc import Callable, Iterable
from datetime import date, datetime, time, timedelta
from decimal import Decimal
from enum import Enum
from types import BuiltinFunctionType, EllipsisType, FunctionType, MethodType, ModuleType, NoneType
from typing import Any

from ..library import is_library_file
from . import members

# Characters, which is about two lines of the variables list.
_MAX_LENGTH = 120
# Turning an integer into digits takes quadratic time.
_LONGEST_INTEGER_BITS = 4096
_HEAP_TYPE_FLAG, _IMMUTABLE_TYPE_FLAG = 1 << 9, 1 << 8

TEXTS = (str, bytes, bytearray)
_SCALARS = (bool, int, float, complex, NoneType, EllipsisType, range, Decimal, BuiltinFunctionType)
_TIMES = (datetime, date, time, timedelta)
_BRACKETS = {list: "[]", tuple: "()", dict: "{}", set: "{}"}
#: Library methods that describe a value well, and call nothing that a script defines.
_TRUSTED_REPRS = frozenset(
    f"{owner}.__repr__" for owner in ("Fraction", "PurePath", "UUID", "Pattern", "Match")
)


def _shorten(text: str, max_length: int) -> str:
    return text if len(text) <= max_length else text[: max(max_length, 1)] + "…"


def _join[Item](
    items: Iterable[Item], describe: Callable[[Item, int], str], max_length: int
) -> str:
    """Each level of nesting reduces `max_length`, so a cycle ends too."""
    parts: list[str] = []
    for item in items:
        if max_length <= 0:
            parts.append("…")
            break
        parts.append(describe(item, max_length))
        max_length -= len(parts[-1]) + len(", ")
    return ", ".join(parts)


def _has_scripted_zone(value: object, base: Any) -> bool:
    zone = base.tzinfo.__get__(value) if base in (datetime, time) else None
    flags: int = vars(type)["__flags__"].__get__(type(zone))
    return flags & (_HEAP_TYPE_FLAG | _IMMUTABLE_TYPE_FLAG) == _HEAP_TYPE_FLAG


def _atom(value: Any, max_length: int) -> str | None:
    """None for a value that is described by its parts."""
    kind = type(value)
    if issubclass(kind, Enum) and type(name := members.own_attributes(value).get("_name_")) is str:
        return f"{members.name_of(kind)}.{name}"
    if base := members.base_among(value, TEXTS):
        return repr(base.__getitem__(value, slice(max_length)))
    if issubclass(kind, int) and (bits := int.bit_length(value)) > _LONGEST_INTEGER_BITS:
        return f"<integer of {bits:,} bits>"
    base = members.base_among(value, _SCALARS + _TIMES)
    if base and not _has_scripted_zone(value, base):
        return str(base.__repr__(value))
    if kind is FunctionType:
        return f"<function {value.__qualname__}>"
    if kind is MethodType:
        return _atom(value.__func__, max_length)
    if issubclass(kind, type):
        return f"<class {members.name_of(value)}>"
    if kind is ModuleType and type(name := vars(value).get("__name__")) is str:
        return f"<module {name}>"
    return None


def _trusted_repr(value: object) -> str | None:
    method = members.class_attributes(type(value))["__repr__"]
    is_library = type(method) is type(object.__repr__) or (
        type(method) is FunctionType and is_library_file(method.__code__.co_filename)
    )
    return method(value) if is_library and method.__qualname__ in _TRUSTED_REPRS else None


def _describe(value: Any, max_length: int, parents: tuple[object, ...]) -> str:
    def part(item: object, max_length: int) -> str:
        return _describe(item, max_length - len("[[]]"), (*parents, value))

    def entry(pair: tuple[object, object], max_length: int) -> str:
        key = part(pair[0], max_length)
        return f"{key}: {part(pair[1], max_length - len(key))}"

    def field(pair: tuple[str, object], max_length: int) -> str:
        return f"{pair[0][:_MAX_LENGTH]}={part(pair[1], max_length - len(pair[0]))}"

    if (atom := _atom(value, _MAX_LENGTH)) is not None:
        return _shorten(atom, _MAX_LENGTH)
    if any(value is parent for parent in parents):
        return "…"
    name = members.name_of(type(value))
    if field_names := members.get_field_names(value):
        fields = zip(field_names, members.items_of(value), strict=True)
        return f"{name}({_join(fields, field, max_length)})"
    if base := members.collection_base(value):
        inside = _join(
            members.items_of(value), entry if members.is_mapping(value) else part, max_length
        )
        if base is not type(value) or base not in _BRACKETS or (base is set and not inside):
            return f"{name}({inside})"
        comma = "," if base is tuple and len(value) == 1 else ""
        return f"{inside}{comma}".join(_BRACKETS[base])
    if issubclass(type(value), BaseException):
        return f"{name}({_join(vars(BaseException)['args'].__get__(value), part, max_length)})"
    if text := _trusted_repr(value):
        return text
    inside = _join(members.own_attributes(value).items(), field, max_length - len(name))
    return f"{name}({inside})" if inside else f"<{name}>"


def summarize(value: object) -> str:
    try:
        return _shorten(_describe(value, _MAX_LENGTH, ()), 2 * _MAX_LENGTH)
    except Exception:
        # Such as an object that is half built, or a collection that another thread is changing.
        return f"<{members.name_of(type(value))}>"
