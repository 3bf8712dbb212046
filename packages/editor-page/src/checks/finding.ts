import type { EditorChange, EditorProblem } from '@coilpad/contracts';

/** More marks than this help nobody, and would make each key slower. */
const FINDING_LIMIT = 500;

/** A problem as a worker reports it, in offsets of the text that it checked. */
export interface Finding {
  from: number;
  to: number;
  severity: EditorProblem['severity'];
  message: string;
  fix?: { title: string; changes: EditorChange[] };
}

/** In text order. Past the limit, errors are kept before warnings. */
export function mostImportant(findings: Finding[]): Finding[] {
  const rank = ({ severity }: Finding): number => (severity === 'error' ? 0 : 1);
  return findings
    .sort((first, second) => rank(first) - rank(second) || first.from - second.from)
    .slice(0, FINDING_LIMIT)
    .sort((first, second) => first.from - second.from);
}

/** Turns a line and column, both from 1, into an offset of `text`. */
export function offsetsIn(text: string): (line: number, column: number) => number {
  const starts = [0, ...Array.from(text.matchAll(/\n/g), ({ index }) => index + 1)];
  return (line, column) => Math.min((starts[line - 1] ?? text.length) + column - 1, text.length);
}

/** What a worker that checks and formats a language answers. */
export type CheckerApi = {
  check(params: { path: string }, text: string): Finding[] | Promise<Finding[]>;
  format(params: { path: string; indentUnit: string }, text: string): string | Promise<string>;
};
