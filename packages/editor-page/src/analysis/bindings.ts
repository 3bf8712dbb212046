import { closerOf, NAME, splitOutside } from '../python/structure';

/** What gives a name its value. Expressions are masked code. */
export type Source =
  | { by: 'value' | 'annotation' | 'loop'; expression: string }
  /** `member` is absent when the module itself is bound. A star import is named `*`. */
  | { by: 'import'; module: string; member?: string }
  | { by: 'unknown' };

/** A name that a statement binds. It is `self.name` for an attribute set in a method. */
export interface Bound {
  name: string;
  /** From the start of the statement. */
  at: number;
  source: Source;
}

const UNKNOWN_SOURCE: Source = { by: 'unknown' };

const pattern = (source: string, flags = ''): RegExp => new RegExp(source, `u${flags}`);
const TARGET = pattern(String.raw`^([\s(\[*]*)((?:self\.)?${NAME})[\s)\]]*$`);
const IMPORTED = pattern(String.raw`(\*|[\p{ID_Continue}.]+)(?:\s+as\s+(${NAME}))?`, 'g');
const ALIAS = pattern(String.raw`\sas\s+(${NAME})`, 'g');
const WALRUS = pattern(String.raw`\b(${NAME})\s*:=`, 'g');
const PARAMETER = pattern(String.raw`^(\s*\**)(${NAME})\s*(?::([^=]*))?(?:=([^]*))?`);
const LOOP = /\bfor\s([^:=]{1,200}?)\sin\b/g;
const LAMBDA = /\blambda\s([^:]{1,200}):/g;
const BLOCK_HEADER = /^(if|elif|else|while|for|with|try|except|finally|async)\b/;

/** The names in an assignment's or a loop's target. Only a lone name takes `source`. */
function targetsOf(target: string, at: number, source: Source): Bound[] {
  const parts = /[\w)\]]\s*[([]/.test(target)
    ? splitOutside(target, ',')
    : splitOutside(target.replace(/[()[\]]/g, ' '), ',');
  return parts.flatMap((part) => {
    const [, lead = '', name] = TARGET.exec(part.text) ?? [];
    return name
      ? {
          name,
          at: at + part.at + lead.length,
          source: parts.length === 1 ? source : UNKNOWN_SOURCE,
        }
      : [];
  });
}

function importsOf(code: string): Bound[] | null {
  const head = /^(?:from\s+(\S+)\s+)?import\b/.exec(code);
  if (!head) return null;
  return Array.from(code.slice(head[0].length).matchAll(IMPORTED), (match): Bound => {
    const [, imported = '', alias] = match;
    const name = alias ?? imported.replace(/\..*/, '');
    const source: Source = head[1]
      ? { by: 'import', module: head[1], member: imported === '*' ? undefined : imported }
      : { by: 'import', module: alias ? imported : name };
    return { name, at: head[0].length + match.index, source };
  });
}

function assignmentsOf(code: string, at: number): Bound[] {
  if (!/[=:]/.test(code)) return [];
  const sides = splitOutside(
    code.replace(/[-+*/%&|^@<>=!:]=|\blambda\b[^]*/g, (other) => '?'.repeat(other.length)),
    '=',
  );
  const value: Source = { by: 'value', expression: code.slice(sides.at(-1)?.at) };
  return sides.flatMap((side, index) => {
    const [target, annotation] = splitOutside(side.text, ':');
    if (target && annotation && index === 0) {
      return targetsOf(target.text, at, { by: 'annotation', expression: annotation.text });
    }
    return index < sides.length - 1 ? targetsOf(side.text, at + side.at, value) : [];
  });
}

function aliasesOf(code: string): Bound[] {
  let start = /^(async\s+)?\w+\*?/.exec(code)?.[0].length ?? 0;
  return Array.from(code.matchAll(ALIAS), ({ 0: whole, 1: name = '', index }): Bound => {
    const expression = code.slice(start, index).replace(/^[\s,(]+/, '');
    start = index + whole.length;
    return {
      name,
      at: start - name.length,
      source: { by: code.startsWith('except') ? 'annotation' : 'value', expression },
    };
  });
}

/** The names that one masked statement binds, other than by `def` and `class`. */
export function namesBoundBy(code: string): Bound[] {
  const bodyStart = BLOCK_HEADER.test(code) ? (splitOutside(code, ':')[1]?.at ?? code.length) : 0;
  const simple = splitOutside(code.slice(bodyStart), ';').flatMap(({ text, at }) => {
    const start = bodyStart + at + text.length - text.trimStart().length;
    const imports = importsOf(text.trimStart())?.map((bound) => ({
      ...bound,
      at: start + bound.at,
    }));
    return imports ?? assignmentsOf(text.trimStart(), start);
  });
  if (simple[0]?.source.by === 'import') return simple;

  const loops = [...code.matchAll(LOOP)].flatMap(({ 0: whole, 1: target = '', index }) =>
    targetsOf(target, index + 'for '.length, {
      by: 'loop',
      expression: code.slice(index + whole.length),
    }),
  );
  const inline = Array.from(
    code.includes(':=') ? code.matchAll(WALRUS) : [],
    ({ 0: whole, 1: name = '', index }): Bound => ({
      name,
      at: index,
      source: { by: 'value', expression: code.slice(index + whole.length) },
    }),
  );
  const lambdas = [...code.matchAll(LAMBDA)].flatMap(({ 1: names = '', index }) =>
    targetsOf(names, index + 'lambda '.length, UNKNOWN_SOURCE),
  );
  return [...simple, ...loops, ...aliasesOf(code), ...inline, ...lambdas];
}

/** The text between a bracket and its partner, or to the end while that is yet to be typed. */
export function bracketed(code: string, opener: number): string {
  const closer = closerOf(code, opener);
  return code.slice(opener + 1, closer < 0 ? undefined : closer);
}

/** The parameters of a `def` whose list opens at `opener`. */
export function parametersOf(code: string, opener: number): Bound[] {
  return splitOutside(bracketed(code, opener), ',').flatMap(({ text, at }): Bound | [] => {
    const [, lead = '', name, annotation, initial] = PARAMETER.exec(text) ?? [];
    if (!name) return [];
    const collected = lead.includes('*') && (lead.includes('**') ? '{}' : '()');
    const expression = collected || (annotation ?? initial ?? '');
    const by = annotation && !collected ? 'annotation' : 'value';
    return { name, at: opener + 1 + at + lead.length, source: { by, expression } };
  });
}
