import { Text } from '@codemirror/state';
import type { EditorChange } from '@coilpad/contracts';

/** A rope, in which an edit costs about the same in a file of any size. */
export function toRope(text: string): Text {
  return Text.of(text.split('\n'));
}

/** Null if the changes overlap, descend or pass the end, and so were made for another text. */
export function applyChanges(rope: Text, changes: readonly EditorChange[]): Text | null {
  let result = rope;
  let reached = 0;
  for (const [from, to, insert] of changes) {
    if (from < reached || to < from || to > rope.length) return null;
    const shift = result.length - rope.length;
    result = result.replace(from + shift, to + shift, toRope(insert));
    reached = to;
  }
  return result;
}

/** The changes that turn `applyChanges(rope, changes)` back into `rope`. */
export function invertChanges(rope: Text, changes: readonly EditorChange[]): EditorChange[] {
  let shift = 0;
  return changes.map(([from, to, insert]) => {
    const start = from + shift;
    shift += insert.length - (to - from);
    return [start, start + insert.length, rope.sliceString(from, to)];
  });
}
