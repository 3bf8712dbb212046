import { mask } from '../python/scan';
import { NAME, splitOutside, splitStatements, type Statement } from '../python/structure';
import { bracketed, namesBoundBy, parametersOf, type Source } from './bindings';

export interface Binding {
  at: number;
  /** The scope in which its source is evaluated. */
  scope: Scope;
  source: Source | { by: 'definition' | 'self'; of: Scope };
}

/** A module, or the `class` or `def` whose name is at `at`. */
export interface Scope {
  kind: 'module' | 'class' | 'function';
  path: string;
  name: string;
  at: number;
  to: number;
  indent: number;
  parent: Scope | null;
  children: Scope[];
  bindings: Map<string, Binding[]>;
  /** A function's parameters or a class's bases, as written. */
  parameters: string[];
  decorators: string[];
  summary: string;
  /** A function's return annotation, or else the first value that it returns. */
  result?: Binding;
}

const HEADER = new RegExp(
  String.raw`^((?:async\s+)?(def|class)\s+)(${NAME})\s*(?:\[[^\]]*\])?`,
  'u',
);
/** In characters: what fits one line of the signature card. */
const SUMMARY_LIMIT = 140;

function createScope(fields: Pick<Scope, 'kind' | 'path' | 'parent'> & Partial<Scope>): Scope {
  const bindings = new Map<string, Binding[]>();
  return {
    name: '',
    at: 0,
    to: Infinity,
    indent: -1,
    children: [],
    bindings,
    parameters: [],
    decorators: [],
    summary: '',
    ...fields,
  };
}

function bind(holder: Scope, name: string, binding: Binding): void {
  const earlier = holder.bindings.get(name);
  if (earlier) earlier.push(binding);
  else holder.bindings.set(name, [binding]);
}

/** Reads the names that each scope binds, by indentation, so that half-typed code does no harm. */
class ScopeReader {
  private readonly code: string;
  private decorators: string[] = [];
  private isFirstInScope = true;

  constructor(
    private readonly text: string,
    private readonly base: number,
    private scope: Scope,
  ) {
    this.code = mask(text);
  }

  read(): void {
    for (const statement of splitStatements(this.code)) {
      while (this.scope.parent && statement.indent.length <= this.scope.indent) {
        this.scope.to = this.base + statement.from - 1;
        this.scope = this.scope.parent;
      }
      const code = this.code.slice(statement.from, statement.to);
      const header = HEADER.exec(code);
      if (header) this.readHeader(statement, header);
      else if (code.startsWith('@')) this.decorators.push(code.slice(1).trim());
      else this.readSimple(statement, code);
      this.isFirstInScope = header !== null;
    }
  }

  private readSimple({ from, to }: Statement, code: string): void {
    const { scope } = this;
    const start = this.base + from;
    if (this.isFirstInScope && code.startsWith('"')) {
      const firstLine = /^\w*["']+\s*(.*)/.exec(this.text.slice(from, to))?.[1] ?? '';
      scope.summary = firstLine.slice(0, SUMMARY_LIMIT).replace(/("""|'''|["']$).*/, '');
    }
    if (/^return\s+(?!None\b)\S/.test(code)) {
      scope.result ??= {
        at: start,
        scope,
        source: { by: 'value', expression: code.slice('return'.length) },
      };
    }
    for (const { name, at, source } of namesBoundBy(code)) {
      const attribute = name.replace(/^self\./, '');
      const binding = { at: start + at + name.length - attribute.length, scope, source };
      if (attribute === name) bind(scope, name, binding);
      else if (scope.parent?.kind === 'class') bind(scope.parent, attribute, binding);
    }
  }

  private readHeader({ from, indent }: Statement, header: RegExpExecArray): void {
    const [{ length: opener }, lead = '', keyword, name = ''] = header;
    const { input: code } = header;
    const parent = this.scope;
    const start = this.base + from;
    const inside = code[opener] === '(' ? bracketed(code, opener) : '';
    const scope = createScope({
      kind: keyword === 'class' ? 'class' : 'function',
      path: parent.path,
      name,
      at: start + lead.length,
      indent: indent.length,
      parent,
      parameters: this.asWritten(inside, from + opener + 1),
      decorators: this.decorators.splice(0),
    });
    parent.children.push(scope);
    if (!scope.decorators.some((decorator) => /\.(setter|deleter)$/.test(decorator))) {
      bind(parent, name, { at: scope.at, scope: parent, source: { by: 'definition', of: scope } });
    }
    this.scope = scope;
    if (scope.kind === 'class' || code[opener] !== '(') return;

    parametersOf(code, opener).forEach((parameter, index) => {
      const source =
        index === 0 && takesSelf(scope) ? ({ by: 'self', of: parent } as const) : parameter.source;
      bind(scope, parameter.name, { at: start + parameter.at, scope: parent, source });
    });
    const expression = /^\)\s*->([^:]*)/.exec(code.slice(opener + 1 + inside.length))?.[1];
    if (expression)
      scope.result = { at: start, scope: parent, source: { by: 'annotation', expression } };
  }

  /** The items of a masked list, with their strings put back and their comments left out. */
  private asWritten(list: string, from: number): string[] {
    return splitOutside(list, ',')
      .map(({ text, at }) =>
        text
          .replace(/["']+|\s+/g, (run: string, index: number) =>
            run.trim() ? this.text.slice(from + at + index, from + at + index + run.length) : ' ',
          )
          .trim(),
      )
      .filter(Boolean);
  }
}

export function takesSelf({ parent, decorators }: Scope): boolean {
  return parent?.kind === 'class' && !decorators.includes('staticmethod');
}

/** `text` may be a part of the file that starts at `base`, with the whole file's scope as `parent`. */
export function readScopes(
  path: string,
  text: string,
  base = 0,
  parent: Scope | null = null,
): Scope {
  const module = createScope({ kind: 'module', path, parent });
  new ScopeReader(text, base, module).read();
  return module;
}

export function scopeAt(scope: Scope, offset: number): Scope {
  const child = scope.children.find(
    ({ at, name, to }) => at + name.length < offset && offset <= to,
  );
  return child ? scopeAt(child, offset) : scope;
}
