import { diffArrays } from 'diff';

/** The search costs the square of this. Past it, the differing middle counts as one change. */
const MAX_CHANGED_LINES = 1000;

/** Old lines, and the new lines in their place. Starts count from zero. */
export interface LineRun {
  same: boolean;
  oldStart: number;
  oldCount: number;
  newStart: number;
  newCount: number;
}

/** Each line keeps its line feed, so that a missing final one compares as a change. */
export function splitLines(text: string): string[] {
  return text.match(/[^\n]+\n?|\n/g) ?? [];
}

/** Covers both lists in order, with runs that are by turns the same and changed. */
export function compareLines(before: string[], after: string[]): LineRun[] {
  const runs: LineRun[] = [];
  let oldStart = 0;
  let newStart = 0;
  function add(same: boolean, oldCount: number, newCount: number): void {
    const last = runs.at(-1);
    if (last?.same === same) {
      last.oldCount += oldCount;
      last.newCount += newCount;
    } else if (oldCount + newCount > 0) {
      runs.push({ same, oldStart, oldCount, newStart, newCount });
    }
    oldStart += oldCount;
    newStart += newCount;
  }

  const shorter = Math.min(before.length, after.length);
  let head = 0;
  while (head < shorter && before[head] === after[head]) head++;
  let tail = 0;
  while (head + tail < shorter && before.at(-1 - tail) === after.at(-1 - tail)) tail++;
  const oldMiddle = before.slice(head, before.length - tail);
  const newMiddle = after.slice(head, after.length - tail);
  const parts = diffArrays(oldMiddle, newMiddle, { maxEditLength: MAX_CHANGED_LINES });

  add(true, head, head);
  if (!parts) add(false, oldMiddle.length, newMiddle.length);
  for (const { added, removed, count } of parts ?? []) {
    add(!added && !removed, added ? 0 : count, removed ? 0 : count);
  }
  add(true, tail, tail);
  return runs;
}
