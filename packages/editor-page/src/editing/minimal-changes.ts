import { diff } from '@codemirror/merge';
import type { EditorChange } from '@coilpad/contracts';
import { anchorsOf } from './anchors';

/** Past this the diff settles for larger changes, so that a rewrite of a big file stays quick. */
const DIFF_TIME_LIMIT_MS = 200;
/** In differing characters: a stretch with more is replaced in larger pieces. */
const DIFF_SCAN_LIMIT = 20_000;

const LETTER_OR_DIGIT = /[\p{L}\p{N}]/gu;

/** Small changes leave the cursor, folds and breakpoints where they are. */
export function minimalChanges(before: string, after: string): EditorChange[] {
  const deadline = Date.now() + DIFF_TIME_LIMIT_MS;
  const changes: EditorChange[] = [];
  let start = { before: 0, after: 0 };
  for (const end of [...anchorsOf(before, after), { before: before.length, after: after.length }]) {
    const [old, fresh] = [
      before.slice(start.before, end.before),
      after.slice(start.after, end.after),
    ];
    const limits = { scanLimit: DIFF_SCAN_LIMIT, timeout: Math.max(1, deadline - Date.now()) };
    for (const { fromA, toA, fromB, toB } of old === fresh ? [] : diff(old, fresh, limits)) {
      changes.push([start.before + fromA, start.before + toA, fresh.slice(fromB, toB)]);
    }
    start = end;
  }
  return changes;
}

/**
 * Where a cursor in `before` stands after `changes`. Inside a replaced stretch it stays behind as
 * many letters and digits as before, which a formatter leaves alone.
 */
export function followCursor(before: string, changes: EditorChange[], cursor: number): number {
  let shift = 0;
  for (const [from, to, insert] of changes) {
    if (cursor <= from) break;
    if (cursor < to) {
      let remaining = before.slice(from, cursor).match(LETTER_OR_DIGIT)?.length ?? 0;
      let kept = 0;
      for (const match of insert.matchAll(LETTER_OR_DIGIT)) {
        if (remaining-- === 0) break;
        kept = match.index + match[0].length;
      }
      return from + shift + kept;
    }
    shift += insert.length - (to - from);
  }
  return cursor + shift;
}
