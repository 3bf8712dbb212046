import { compareLines, splitLines } from '../text/compare-lines';

/** Unchanged lines shown on each side of a change. */
const CONTEXT_LINES = 3;

export interface DiffLine {
  kind: 'same' | 'added' | 'removed';
  text: string;
  /** Counted from 1, on the sides where the line exists. */
  oldNumber?: number;
  newNumber?: number;
}

export type DiffRow = DiffLine | { kind: 'gap'; count: number };

/** A unified diff. Empty when the texts are the same. */
export function diffRows(before: string, after: string): DiffRow[] {
  if (before === after) return [];
  const oldLines = splitLines(before);
  const newLines = splitLines(after);
  const runs = compareLines(oldLines, newLines);
  const getLineText = (lines: string[], index: number): string =>
    lines[index]?.replace(/\r?\n/, '') ?? '';

  return runs.flatMap(({ same, oldStart, oldCount, newStart, newCount }, position): DiffRow[] => {
    const rowsOf = (kind: DiffLine['kind'], from: number, to: number): DiffLine[] =>
      Array.from({ length: to - from }, (_, step) => {
        const oldIndex = oldStart + from + step;
        const newIndex = newStart + from + step;
        return {
          kind,
          text:
            kind === 'added' ? getLineText(newLines, newIndex) : getLineText(oldLines, oldIndex),
          oldNumber: kind === 'added' ? undefined : oldIndex + 1,
          newNumber: kind === 'removed' ? undefined : newIndex + 1,
        };
      });
    if (!same) return [...rowsOf('removed', 0, oldCount), ...rowsOf('added', 0, newCount)];
    const head = position === 0 ? 0 : CONTEXT_LINES;
    const tail = position === runs.length - 1 ? 0 : CONTEXT_LINES;
    const count = oldCount - head - tail;
    if (count <= 1) return rowsOf('same', 0, oldCount);
    return [
      ...rowsOf('same', 0, head),
      { kind: 'gap', count },
      ...rowsOf('same', oldCount - tail, oldCount),
    ];
  });
}
