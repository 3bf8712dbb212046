"""Describes the standard library for the editor's completion. Runs in Pyodide at build time.

Typeshed's stubs give the names and types, also of modules that Pyodide lacks. The running
Python gives the docstrings, and the signatures of functions that the stubs overload.
The output is the `LibraryIndex` of `src/analysis/library.ts`.
"""

import ast
import contextlib
import importlib
import inspect
import json
import re
import sys
import warnings
from functools import cache
from itertools import dropwhile
from pathlib import Path

from stubs import Definition, class_members, exported_names, module_names, resolve, resolve_node

# Modules that no tablet has, or that act when imported.
LEFT_OUT = re.compile(
    r"(antigravity|crypt|curses|distutils|encodings|ensurepip|lib2to3|msilib|msvcrt|nis|nt"
    r"|ossaudiodev|posix|pydoc_data|readline|spwd|sre_\w+|this|tkinter|venv|winreg|winsound)\b"
    r"|(asyncio|multiprocessing)\.|_(?!_future__)|.*\._"
)
# In characters: what fits one line of the signature card.
SUMMARY_LIMIT = 140
# Some docstrings begin by repeating the call, as in `max(iterable) -> value`.
CALL_LINE = re.compile(r"(\w+ = )?[\w.]+\((.*\)\s*(-+>.*)?|[^)]*)$")
# Others go on to say something, as in `dict() -> new empty dictionary`.
CALL_WITH_PROSE = re.compile(r"^[\w.]+\(.*\)(.*? -- | -+> (?=\w+ \w+ \w+))")
# Where the build mounts the runner's `turtle` package.
TURTLE = Path("/turtle")

Documented = ast.FunctionDef | ast.AsyncFunctionDef | ast.ClassDef
Entry = tuple[str, str, str, str]

classes: dict[str, dict[str, object]] = {}


@cache
def live_module(name: str) -> object:
    try:
        return importlib.import_module(name)
    except ImportError:
        return None


def live_member(owner: object, name: str) -> object:
    """Some modules import a member on first use, which Pyodide may not be able to."""
    try:
        return getattr(owner, name, None)
    except ImportError:
        return None


def prose_of(lines: list[str]) -> str:
    """A docstring's paragraph without the calls that it may begin with."""
    if not lines or not (CALL_LINE.match(lines[0]) or CALL_WITH_PROSE.match(lines[0])):
        is_example = lines and re.match(r"\s+(\w+ = |\[or\])", lines[0])
        return "" if is_example else " ".join(lines)
    if CALL_WITH_PROSE.match(lines[0]):
        return CALL_WITH_PROSE.sub("", lines[0])
    return prose_of(list(dropwhile(lambda line: line.startswith(" "), lines[1:])))


def first_sentence(docstring: object) -> str:
    if not isinstance(docstring, str):
        return ""
    paragraphs = (text.splitlines() for text in docstring.replace("`", "").strip().split("\n\n"))
    paragraph = " ".join(next(filter(None, map(prose_of, paragraphs)), "").split())
    sentence = re.split(r"(?<=[a-z)]{2}\.) ", paragraph)[0]
    return sentence if len(sentence) <= SUMMARY_LIMIT else sentence[: SUMMARY_LIMIT - 1] + "…"


@cache
def turtle_docstrings() -> dict[str, str]:
    """Pyodide has no `turtle`. Ours is read by name, as its classes are arranged differently."""
    return {
        node.name: docstring
        for path in sorted(TURTLE.glob("*.py"))
        for node in ast.walk(ast.parse(path.read_text()))
        if isinstance(node, Documented) and (docstring := ast.get_docstring(node))
    }


def summary_of(module: str, node: Documented, live: object) -> str:
    if module == "turtle":
        # These two mean one thing on a turtle and another on the screen.
        is_ambiguous = node.name in ("clear", "reset")
        return "" if is_ambiguous else first_sentence(turtle_docstrings().get(node.name))
    return first_sentence(None if live is None else live.__doc__) or first_sentence(
        ast.get_docstring(node)
    )


def stub_signature(definition: Definition, bound: bool) -> str:
    """The parameters of the most general overload, without annotations."""
    functions = ast.FunctionDef | ast.AsyncFunctionDef
    overloads = [node.args for node in definition.nodes if isinstance(node, functions)]
    if not overloads:
        return "()"
    chosen = max(overloads, key=generality)
    for parameter in ast.walk(chosen):
        if isinstance(parameter, ast.arg):
            parameter.annotation = None
    text = ast.unparse(chosen).replace(", /", "")
    return f"({re.sub(r'^\w+(, )?', '', text) if bound else text})"


def generality(parameters: ast.arguments) -> int:
    return len([*parameters.posonlyargs, *parameters.args, *parameters.defaults])


def documented_signature(docstring: str) -> str:
    """The longest call in a docstring's first paragraph, with `(a[, b])` as `(a, b=...)`."""
    calls = re.findall(r"^[\w.]+\(([^()\n]*)\)", docstring.split("\n\n")[0], re.MULTILINE)
    if not calls:
        return ""
    required, _, rest = max(calls, key=len).partition("[")
    optional = (item.strip() for item in re.sub(r"[][]", "", rest).split(","))
    defaulted = [item if "=" in item else f"{item}=..." for item in optional if item]
    return f"({', '.join(filter(None, [required.strip(', '), *defaulted]))})"


def signature_of(definition: Definition, live: object, bound: bool) -> str:
    if len(definition.nodes) > 1 and callable(live):
        with contextlib.suppress(TypeError, ValueError):
            text = re.sub(r"^\(self\b(, )?", "(", str(inspect.signature(live)).replace(", /", ""))
            if "<" not in text and not text.startswith("(*"):
                return text
        if documented := documented_signature(live.__doc__ or ""):
            return documented
    return stub_signature(definition, bound)


def type_of(module: str, node: ast.expr | None) -> str:
    """The class that an annotation names, as `key` or `key[item key]`; empty if there is none."""
    match node:
        case ast.BinOp(left=left, right=right):
            return type_of(module, left) or type_of(module, right)
        case ast.Subscript(value=ast.Name(id="Final" | "ClassVar"), slice=inner):
            return type_of(module, inner)
        case ast.Subscript(value=outer, slice=inner):
            first = inner.elts[0] if isinstance(inner, ast.Tuple) and inner.elts else inner
            container = type_of(module, outer).partition("[")[0]
            item = type_of(module, first) if isinstance(first, ast.Name) else ""
            return f"{container}[{item}]" if container and item else container
        case ast.Name(id="Self"):
            return "Self"
        case ast.Name(id="AnyStr" | "LiteralString"):
            return "builtins.str"
        case ast.Name(id="Any" | "Final" | "Literal" | "object"):
            return ""
        case ast.Name() | ast.Attribute():
            target = resolve_node(module, node)
            if isinstance(target, Definition) and isinstance(target.nodes[0], ast.ClassDef):
                return describe_class(target.module, target.nodes[0])
    return ""


def describe_class(module: str, node: ast.ClassDef) -> str:
    """Adds a class to the index, once, and returns its key."""
    key = f"{module}.{node.name}"
    if key not in classes:
        classes[key] = {}
        live = live_member(live_module(module), node.name)
        classes[key] = {
            "bases": [base for base in (type_of(module, base) for base in node.bases) if base],
            "members": {
                name: entry_of(member, live_member(live, name), in_class=True)
                for name, member in class_members(module, node).items()
                if not name.startswith("_") or name in ("__iter__", "__next__")
            },
        }
    return key


def constructor_signature(module: str, node: ast.ClassDef, live: object) -> str:
    members = class_members(module, node)
    if constructor := members.get("__init__") or members.get("__new__"):
        return signature_of(constructor, live, bound=True)
    for base in (resolve_node(module, base) for base in node.bases):
        if isinstance(base, Definition) and isinstance(base.nodes[0], ast.ClassDef):
            return constructor_signature(base.module, base.nodes[0], live)
    return "()"


def entry_of(target: Definition | str, live: object, in_class: bool = False) -> Entry:
    if isinstance(target, str):
        return ("module", "", "", target)
    module, node = target.module, target.nodes[0]
    match node:
        case ast.ClassDef():
            signature = constructor_signature(module, node, live)
            return (
                "class",
                signature,
                summary_of(module, node, live),
                describe_class(module, node),
            )
        case ast.FunctionDef() | ast.AsyncFunctionDef():
            decorators = [item.id for item in node.decorator_list if isinstance(item, ast.Name)]
            result = type_of(module, node.returns)
            if "property" in decorators:
                return ("variable", "", "", result)
            signature = signature_of(target, live, in_class and "staticmethod" not in decorators)
            return ("function", signature, summary_of(module, node, live), result)
        case ast.AnnAssign(value=ast.Constant(value=str() | int() | float() as value)):
            return ("variable", "", "", f"builtins.{type(value).__name__}")
        case ast.AnnAssign():
            return ("variable", "", "", type_of(module, node.annotation))
        case ast.Assign(value=ast.Name() | ast.Attribute() as value) if not in_class:
            # An alias, or a bound method as in `randint = _inst.randint`.
            original = resolve_node(module, value)
            if original and original != target:
                is_method = isinstance(original, Definition) and original.in_class
                return entry_of(original, live, is_method)
    return ("variable", "", "", "")


def describe_module(module: str) -> dict[str, object]:
    live = live_module(module)
    targets = {name: resolve(module, name) for name in exported_names(module)}
    return {
        "summary": first_sentence(live and live.__doc__),
        "members": {
            name: entry_of(target, live_member(live, name))
            for name, target in targets.items()
            if target
        },
    }


def build_index() -> str:
    warnings.simplefilter("ignore", DeprecationWarning)
    modules = {
        name: describe_module(name)
        for name in module_names()
        if name.partition(".")[0] in sys.stdlib_module_names and not LEFT_OUT.match(name)
    }
    return json.dumps({"modules": modules, "classes": classes}, separators=(",", ":"))
