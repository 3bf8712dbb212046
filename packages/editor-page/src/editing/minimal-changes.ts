import { diff } from '@codemirror/merge';
import type { EditorChange } from '@coilpad/contracts';

/** Past this the diff settles for larger changes, so that a rewrite of a big file stays quick. */
const DIFF_TIME_LIMIT_MS = 200;
/** In differing characters: a stretch with more is replaced in larger pieces. */
const DIFF_SCAN_LIMIT = 20_000;

const LETTER_OR_DIGIT = /[\p{L}\p{N}]/gu;

export function minimalChanges(before: string, after: string): EditorChange[] {
  return diff(before, after, { scanLimit: DIFF_SCAN_LIMIT, timeout: DIFF_TIME_LIMIT_MS }).map(
    ({ fromA, toA, fromB, toB }) => [fromA, toA, after.slice(fromB, toB)],
  );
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
