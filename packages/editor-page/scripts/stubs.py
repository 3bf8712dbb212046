"""Reads typeshed's standard library stubs as they apply to this Python version on a tablet."""

import ast
import sys
from collections.abc import Iterator
from dataclasses import dataclass, field
from functools import cache
from pathlib import Path
from types import SimpleNamespace

# Where the build mounts typeshed's `stdlib` folder.
ROOT = Path("/typeshed")
# The stubs know neither tablet system; Linux is the nearest that they do.
TABLET = {"sys": SimpleNamespace(version_info=sys.version_info, platform="linux")}


@dataclass
class Definition:
    """A function with its overloads, a class or a variable."""

    module: str
    nodes: list[ast.stmt]
    in_class: bool


@dataclass
class Stub:
    definitions: dict[str, Definition] = field(default_factory=dict)
    # Each imported name's module, and its name there unless it is the module itself.
    imports: dict[str, tuple[str, str | None]] = field(default_factory=dict)
    exported: list[str] = field(default_factory=list)


loaded: dict[str, Stub] = {}


@cache
def module_names() -> dict[str, Path]:
    absent = set()
    for line in (ROOT / "VERSIONS").read_text().splitlines():
        name, _, versions = line.partition("#")[0].strip().partition(": ")
        minors = [int(version[2:]) for version in versions.split("-") if version]
        if minors and not minors[0] <= sys.version_info.minor <= [*minors, 99][1]:
            absent.add(name)
    named = {
        ".".join(path.relative_to(ROOT).with_suffix("").parts).removesuffix(".__init__"): path
        for path in sorted(ROOT.rglob("*.pyi"))
    }
    return {name: path for name, path in named.items() if name not in absent}


def applicable(body: list[ast.stmt]) -> Iterator[ast.stmt]:
    """The statements left once checks of the version and the platform are decided."""
    for node in body:
        if isinstance(node, ast.If):
            holds = eval(compile(ast.Expression(node.test), "<stub>", "eval"), TABLET)
            yield from applicable(node.body if holds else node.orelse)
        else:
            yield node


def definitions_in(module: str, body: list[ast.stmt], in_class: bool) -> dict[str, Definition]:
    found: dict[str, Definition] = {}
    for node in applicable(body):
        match node:
            case (
                ast.FunctionDef(name=name)
                | ast.AsyncFunctionDef(name=name)
                | ast.ClassDef(name=name)
                | ast.AnnAssign(target=ast.Name(id=name))
                | ast.Assign(targets=[ast.Name(id=name)])
            ):
                found.setdefault(name, Definition(module, [], in_class)).nodes.append(node)
    return found


@cache
def class_members(module: str, node: ast.ClassDef) -> dict[str, Definition]:
    members = definitions_in(module, node.body, in_class=True)
    for name, member in members.items():
        match member.nodes[0]:
            case ast.Assign(value=ast.Name(id=original)) if original in members:
                members[name] = members[original]
    return members


def exists_at_run_time(definition: Definition) -> bool:
    decorators = getattr(definition.nodes[0], "decorator_list", [])
    return all(getattr(decorator, "id", "") != "type_check_only" for decorator in decorators)


def load(module: str) -> Stub:
    path = module_names().get(module)
    if module in loaded or path is None:
        return loaded.get(module, Stub())
    body = list(applicable(ast.parse(path.read_text()).body))
    stub = loaded[module] = Stub(definitions_in(module, body, in_class=False))
    stub.exported += [name for name, item in stub.definitions.items() if exists_at_run_time(item)]
    folders = path.relative_to(ROOT).parts

    for node in body:
        match node:
            case ast.Import():
                for alias in node.names:
                    name = alias.asname or alias.name.partition(".")[0]
                    stub.imports[name] = (alias.name if alias.asname else name, None)
            case ast.ImportFrom():
                source = ".".join(filter(None, [*folders[: -node.level], node.module]))
                for alias in node.names:
                    if alias.name == "*":
                        names = exported_names(source)
                        stub.imports |= {name: (source, name) for name in names}
                        stub.exported += names
                    else:
                        stub.imports[alias.asname or alias.name] = (source, alias.name)
                        stub.exported += [alias.name] if alias.asname == alias.name else []
            case (
                ast.Assign(targets=[ast.Name(id="__all__")], value=listed)
                | ast.AugAssign(target=ast.Name(id="__all__"), value=listed)
            ):
                stub.exported += ast.literal_eval(listed)
    return stub


def exported_names(module: str) -> list[str]:
    return [name for name in load(module).exported if not name.startswith("_")]


def resolve(module: str, name: str) -> Definition | str | None:
    """What a name means in a module: a definition, or the name of another module."""
    stub = load(module)
    if name in stub.definitions:
        return stub.definitions[name]
    source, original = stub.imports.get(name, (module, name))
    if source != module:
        return source if original is None else resolve(source, original)
    return f"{module}.{original}" if f"{module}.{original}" in module_names() else None


def inherited(owner: Definition | str | None, name: str) -> Definition | None:
    """A member of a class, or of the first of its bases that has it."""
    if not isinstance(owner, Definition) or not isinstance(node := owner.nodes[0], ast.ClassDef):
        return None
    in_bases = (inherited(resolve_node(owner.module, base), name) for base in node.bases)
    return class_members(owner.module, node).get(name) or next(filter(None, in_bases), None)


def resolve_node(module: str, node: ast.expr) -> Definition | str | None:
    match node:
        case ast.Name(id=name):
            return resolve(module, name) or resolve("builtins", name)
        case ast.Subscript(value=generic):
            return resolve_node(module, generic)
        case ast.Attribute(value=value, attr=name):
            owner = resolve_node(module, value)
            if isinstance(owner, Definition) and isinstance(owner.nodes[0], ast.AnnAssign):
                owner = resolve_node(owner.module, owner.nodes[0].annotation)
            return resolve(owner, name) if isinstance(owner, str) else inherited(owner, name)
    return None
