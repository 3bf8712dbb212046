import { Prec, type Range } from '@codemirror/state';
import {
  Decoration,
  type DecorationSet,
  type EditorView,
  ViewPlugin,
  type ViewUpdate,
} from '@codemirror/view';
import { editedLine } from '../editing/edited-line';
import { carriedInto } from './context';
import { scanLine } from './scan';
import { tokenizeLine, type TokenKind } from './tokens';

const marks: Partial<Record<TokenKind, Decoration>> = {};

/** The marks for what is visible between two offsets. */
function marksBetween(
  { state, visibleRanges }: EditorView,
  start: number,
  end: number,
): Range<Decoration>[] {
  const ranges: Range<Decoration>[] = [];
  for (const visible of visibleRanges) {
    const [from, to] = [Math.max(start, visible.from), Math.min(end, visible.to)];
    if (from >= to) continue;
    const first = state.doc.lineAt(from);
    let lineStart = first.from;
    let open = carriedInto(state, first.number);
    for (const text of state.doc.iterLines(first.number, state.doc.lineAt(to).number + 1)) {
      open = tokenizeLine(text, open, (kind, tokenFrom, tokenTo) => {
        const markFrom = Math.max(from, lineStart + tokenFrom);
        const markTo = Math.min(to, lineStart + tokenTo);
        if (markFrom >= markTo) return;
        ranges.push((marks[kind] ??= Decoration.mark({ class: kind })).range(markFrom, markTo));
      });
      lineStart += text.length + 1;
    }
  }
  return ranges;
}

function colorView(view: EditorView): DecorationSet {
  return Decoration.set(marksBetween(view, 0, view.state.doc.length));
}

function recolor(colors: DecorationSet, update: ViewUpdate): DecorationSet {
  if (!update.docChanged && !update.viewportChanged) return colors;
  const edited = editedLine(update);
  if (!edited) return colorView(update.view);

  const { from, to, number, text } = edited.after;
  const carried = carriedInto(update.state, number);
  const [before, after] = [scanLine(edited.before.text, carried), scanLine(text, carried)];
  if (before?.quote !== after?.quote || before?.prefix !== after?.prefix) {
    return colorView(update.view);
  }
  return colors.map(update.changes).update({
    filterFrom: from,
    filterTo: to,
    filter: () => false,
    add: marksBetween(update.view, from, to),
  });
}

/** Colours what is in view. A key colours its own line again, unless it opens or ends a string. */
export const pythonHighlighting = Prec.high(
  ViewPlugin.define(
    (view) => ({
      colors: colorView(view),
      update(update: ViewUpdate): void {
        this.colors = recolor(this.colors, update);
      },
    }),
    { decorations: (plugin) => plugin.colors },
  ),
);
