import type { PreviewEntry } from '@coilpad/contracts';

/** Lines that the console keeps. */
export const MAX_LINES = 500;

export interface ConsoleLine extends PreviewEntry {
  id: number;
  /** How many times in a row it was written. */
  count: number;
}

function isRepeat(line: PreviewEntry, entry: PreviewEntry): boolean {
  return (
    line.level === entry.level &&
    line.text === entry.text &&
    line.source?.path === entry.source?.path &&
    line.source?.line === entry.source?.line
  );
}

/** Counts repeats. Over the limit the oldest logs go first, so a flood hides no error or note. */
export function addEntries(earlier: ConsoleLine[], entries: PreviewEntry[]): ConsoleLine[] {
  const lines = [...earlier];
  for (const entry of entries) {
    const last = lines.at(-1);
    if (last && isRepeat(last, entry)) lines[lines.length - 1] = { ...last, count: last.count + 1 };
    else lines.push({ ...entry, id: (last?.id ?? 0) + 1, count: 1 });
  }
  let excess = lines.length - MAX_LINES;
  const newest = lines.length - MAX_LINES / 2;
  return lines
    .filter((line, index) => index >= newest || line.level !== 'log' || excess-- <= 0)
    .slice(-MAX_LINES);
}
