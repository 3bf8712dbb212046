import { type Entity, membersOf, UNKNOWN } from './entity';
import { evaluate, instanceOf, type Surroundings } from './expressions';
import type { Library } from './library';
import type { Project } from './project';
import { type Binding, type Scope, takesSelf } from './scopes';

/** Look-ups within look-ups, and in all for one question. They end a definition that is circular. */
const DEPTH_LIMIT = 60;
const STEP_LIMIT = 20_000;

/** Works out what names and expressions stand for. One resolver answers one question. */
export class Resolver {
  private depth = 0;
  private steps = 0;

  constructor(
    private readonly library: Library,
    private readonly project: Project,
  ) {}

  /** What an expression means at an offset in a scope. */
  valueOf(expression: string, scope: Scope, offset: number): Entity | null {
    return evaluate(expression, this.surroundings(scope, offset));
  }

  /** The places where a name is looked for, from the innermost scope to the built-ins. */
  namespaces(scope: Scope, offset: number): (Entity | null)[] {
    const found = [this.namespace(scope, offset)];
    for (let outer = scope.parent; outer; outer = outer.parent) {
      if (outer.kind !== 'class') found.push(this.namespace(outer));
    }
    return [...found, this.library.globals()];
  }

  /** The names that can follow `prefix` in an import; it is empty or ends in a dot. */
  moduleNames(prefix: string, importer: string): string[] {
    const own = this.project
      .candidates(prefix, importer)
      .flatMap((name) => this.project.moduleNames(name));
    return [...own, ...this.library.moduleNames(prefix)];
  }

  /** As in Python, a project's file hides the library's module, and a bare folder does not. */
  module(imported: string, importer: string): Entity | null {
    const { project } = this;
    const names = project.candidates(imported, importer).map((name) => name.replace(/\.$/, ''));
    const withCode = names.find((name) => ![undefined, importer].includes(project.pathOf(name)));
    if (withCode !== undefined) return this.projectModule(withCode);
    const folder = names.find((name) => project.moduleNames(name && `${name}.`).length > 0);
    return (
      this.library.module(imported) ?? (folder === undefined ? null : this.projectModule(folder))
    );
  }

  private projectModule(name: string): Entity {
    const prefix = name && `${name}.`;
    const path = this.project.pathOf(name);
    const names = (): string[] => this.project.moduleNames(prefix);
    const submodules: Entity = {
      ...UNKNOWN,
      names,
      member: (member) => (names().includes(member) ? this.projectModule(prefix + member) : null),
    };
    const members = this.members(() => {
      const scope = this.project.scopeOf(name);
      return [submodules, scope && this.namespace(scope)];
    });
    return { ...members, kind: 'module', origin: path === undefined ? path : { path, offset: 0 } };
  }

  private surroundings(scope: Scope, offset: number): Surroundings {
    const names = this.members(() => this.namespaces(scope, offset));
    const owner = scope.parent;
    return {
      lookUp: (name) =>
        name === 'super' && owner?.kind === 'class'
          ? { ...UNKNOWN, call: () => this.members(() => this.basesOf(owner)) }
          : names.member(name),
      builtin: (type) => this.library.instance(`builtins.${type}`),
    };
  }

  /** A scope's own names. Each means its last binding before `offset`, or else its first. */
  private namespace(scope: Scope, offset = scope.kind === 'class' ? 0 : Infinity): Entity {
    const own: Entity = {
      ...UNKNOWN,
      names: () => [...scope.bindings.keys()],
      member: (name) => {
        const bindings = scope.bindings.get(name)?.filter(({ at }) => at !== offset) ?? [];
        const binding = bindings.filter(({ at }) => at < offset).at(-1) ?? bindings[0];
        return binding ? this.entityOf(binding) : null;
      },
    };
    const starImports = scope.bindings.get('*');
    return starImports
      ? this.members(() => [own, ...starImports.map((star) => this.entityOf(star))])
      : own;
  }

  private entityOf({ at, scope, source }: Binding): Entity {
    const origin = { path: scope.path, offset: at };
    const around = (): Surroundings => this.surroundings(scope, at);
    switch (source.by) {
      case 'definition':
        return {
          ...(source.of.kind === 'class' ? this.classOf(source.of) : this.functionOf(source.of)),
          origin,
        };
      case 'self':
        return { ...this.objectOf(source.of), origin };
      case 'import': {
        const module = this.module(source.module, scope.path);
        return (source.member ? module?.member(source.member) : module) ?? UNKNOWN;
      }
      case 'value':
        return { ...this.variable(() => evaluate(source.expression, around())), origin };
      case 'annotation':
        return { ...this.variable(() => instanceOf(source.expression, around())), origin };
      case 'loop':
        return {
          ...this.variable(() => evaluate(source.expression, around())?.item() ?? null),
          origin,
        };
      case 'unknown':
        return { ...UNKNOWN, origin };
    }
  }

  private functionOf(scope: Scope): Entity {
    const result = (): Entity | null => (scope.result ? this.entityOf(scope.result) : null);
    if (scope.decorators.some((decorator) => decorator.endsWith('property')))
      return this.variable(result);
    const signature = `(${scope.parameters.slice(takesSelf(scope) ? 1 : 0).join(', ')})`;
    return { ...UNKNOWN, kind: 'function', signature, summary: scope.summary, call: result };
  }

  private classOf(scope: Scope): Entity {
    const object = this.objectOf(scope);
    const initializer = object.member('__init__');
    // A data class or a named tuple takes its annotated fields.
    const fields = [...scope.bindings]
      .filter(([, [first]]) => first?.scope === scope && first.source.by === 'annotation')
      .map(([name]) => name);
    const signature = initializer?.signature ?? `(${fields.join(', ')})`;
    return {
      ...object,
      kind: 'class',
      signature,
      summary: scope.summary || initializer?.summary,
      call: () => object,
    };
  }

  private objectOf(scope: Scope): Entity {
    return this.members(() => [this.namespace(scope), ...this.basesOf(scope)]);
  }

  private basesOf(scope: Scope): (Entity | null)[] {
    return scope.parameters.map((base) =>
      this.valueOf(base.replace(/\[.*/, ''), scope.parent ?? scope, scope.at),
    );
  }

  private variable(value: () => Entity | null): Entity {
    return {
      ...this.members(() => [value()]),
      call: () => this.step(() => value()?.call()) ?? null,
      item: () => this.step(() => value()?.item()) ?? null,
    };
  }

  private members(sources: () => (Entity | null)[]): Entity {
    let known: (Entity | null)[] | undefined;
    const { names, member } = membersOf(() => (known ??= sources()));
    return {
      ...UNKNOWN,
      names: () => this.step(names) ?? [],
      member: (name) => this.step(() => member(name)) ?? null,
    };
  }

  private step<Result>(action: () => Result): Result | undefined {
    if (this.depth >= DEPTH_LIMIT || this.steps++ >= STEP_LIMIT) return undefined;
    this.depth++;
    const result = action();
    this.depth--;
    return result;
  }
}
