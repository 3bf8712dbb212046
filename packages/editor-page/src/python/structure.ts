/* Every function here reads masked code (see `mask`), in which a bracket is always a bracket. */

/** Source for a pattern with the `u` flag. */
export const NAME = String.raw`[\p{ID_Start}_]\p{ID_Continue}*`;

export const OPENERS = '([{';
export const CLOSERS = ')]}';

export interface Statement {
  /** The offset of its first character, after `indent`. */
  from: number;
  to: number;
  indent: string;
}

/** 1 for an opening bracket, -1 for a closing one, otherwise 0. */
function nestingOf(character: string | undefined): number {
  if (character === '(' || character === '[' || character === '{') return 1;
  return character === ')' || character === ']' || character === '}' ? -1 : 0;
}

/** Logical lines. A bracket left open ends with the lines indented under it, as while typing. */
export function splitStatements(code: string): Statement[] {
  const statements: Statement[] = [];
  let depth = 0;
  let joined = false;
  let lineStart = 0;
  for (const line of code.split('\n')) {
    const width = line.search(/\S/);
    const to = lineStart + line.length;
    const last = statements.at(-1);
    const isInside = width < 0 || width > (last?.indent.length ?? 0) || nestingOf(line[width]) < 0;
    if (last && (joined || (depth > 0 && isInside))) {
      last.to = to;
    } else if (width >= 0) {
      statements.push({ from: lineStart + width, to, indent: line.slice(0, width) });
      depth = 0;
    }
    for (let index = Math.max(width, 0); index < line.length; index++) {
      depth = Math.max(0, depth + nestingOf(line[index]));
    }
    joined = line.endsWith('\\');
    lineStart = to + 1;
  }
  return statements;
}

/** The innermost bracket that opens from `start` on and is still open at `end`, or -1. */
export function openerBefore(code: string, end: number, start = 0): number {
  for (let index = end - 1, depth = 0; index >= start; index--) {
    depth += nestingOf(code[index]);
    if (depth > 0) return index;
  }
  return -1;
}

/** The bracket that closes the one at `opener`, or -1. */
export function closerOf(code: string, opener: number): number {
  for (let index = opener, depth = 0; index < code.length; index++) {
    depth += nestingOf(code[index]);
    if (depth === 0) return index;
  }
  return -1;
}

/** Splits at each `separator` character outside brackets. */
export function splitOutside(code: string, separator: string): { text: string; at: number }[] {
  const parts = [];
  let at = 0;
  for (let index = 0, depth = 0; index < code.length; index++) {
    depth += nestingOf(code[index]);
    if (depth > 0 || code[index] !== separator) continue;
    parts.push({ text: code.slice(at, index), at });
    at = index + 1;
  }
  return [...parts, { text: code.slice(at), at }];
}

/** Where the chain of names, literals, calls and subscripts that ends at `end` begins. */
export function expressionStart(code: string, end: number): number {
  let start = end;
  while (start > 0) {
    const previous = code.charAt(start - 1);
    if (nestingOf(previous) < 0) {
      const opener = openerBefore(code, start - 1);
      if (opener < 0) break;
      start = opener;
    } else if (/["']/.test(previous)) {
      // A name straight after a quote is inside an f-string's field.
      return start === end || /[.[]/.test(code.charAt(start)) ? start - 1 : start;
    } else if (/[\p{ID_Continue}.]/u.test(previous)) {
      start--;
    } else {
      break;
    }
  }
  return start;
}

export interface Call {
  /** The offset of its opening bracket. */
  opener: number;
  callee: string;
  /** The index of the argument being written, and its keyword if it has one. */
  argument: number;
  keyword: string | null;
}

/** The innermost call that is still open where `code` ends. */
export function openCall(code: string): Call | null {
  const statement = splitStatements(code).at(-1);
  if (statement?.to !== code.length) return null;
  let opener = code.length;
  while ((opener = openerBefore(code, opener, statement.from)) >= 0) {
    const start = expressionStart(code, opener);
    if (code[opener] !== '(' || start === opener) continue;
    if (/^(async\s+)?(def|class)\s+$/.test(code.slice(statement.from, start))) return null;
    const written = splitOutside(code.slice(opener + 1), ',');
    const keyword = /^\s*(\w+)\s*=(?!=)/.exec(written.at(-1)?.text ?? '')?.[1] ?? null;
    return { opener, callee: code.slice(start, opener), argument: written.length - 1, keyword };
  }
  return null;
}

/** In characters. No real name is longer, and the bound keeps a line of data cheap to look at. */
const NAME_LIMIT = 100;

/** The part of a name, or of a number, that `code` ends with. */
export function nameAtEnd(code: string): string {
  return /\p{ID_Continue}*$/u.exec(code.slice(-NAME_LIMIT))?.[0] ?? '';
}
