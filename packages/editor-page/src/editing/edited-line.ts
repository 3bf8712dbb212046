import type { Line } from '@codemirror/state';
import type { ViewUpdate } from '@codemirror/view';

/** The line of an update that edited one line and scrolled nothing, as most keys do. */
export function editedLine(update: ViewUpdate): { before: Line; after: Line } | null {
  const { startState, state, changes } = update;
  if (!update.docChanged || update.viewportMoved) return null;
  if (startState.doc.lines !== state.doc.lines) return null;
  let [first, last] = [Infinity, 0];
  changes.iterChangedRanges((from, to) => {
    first = Math.min(first, from);
    last = to;
  });
  const before = startState.doc.lineAt(first);
  return last <= before.to ? { before, after: state.doc.line(before.number) } : null;
}
