import type { Text } from '@codemirror/state';
import type { EditorChange } from '@coilpad/contracts';

/** The length of the subtrees that two texts share at their start, or at their end. */
function sharedLength(first: Text, second: Text, atEnd: boolean): number {
  let length = 0;
  for (let count = 0; ; count++) {
    const index = atEnd ? -1 - count : count;
    const [left, right] = [first.children?.at(index), second.children?.at(index)];
    if (!left || !right) return Math.max(0, length - 1);
    if (left !== right) return length + sharedLength(left, right, atEnd);
    length += left.length + 1;
  }
}

/**
 * One change that turns `before` into `after`. Versions of a document share the parts that were not
 * edited, so this reads almost none of the text.
 */
export function changeBetween(before: Text, after: Text): EditorChange {
  const start = sharedLength(before, after, false);
  const end = Math.min(
    sharedLength(before, after, true),
    before.length - start,
    after.length - start,
  );
  return [start, before.length - end, after.sliceString(start, after.length - end)];
}
