import {
  codeFolding,
  foldable,
  foldedRanges,
  foldEffect,
  foldGutter,
  foldService,
  unfoldEffect,
} from '@codemirror/language';
import {
  type EditorState,
  type Extension,
  type Line,
  RangeSet,
  RangeSetBuilder,
} from '@codemirror/state';
import {
  type BlockInfo,
  type EditorView,
  gutter,
  GutterMarker,
  ViewPlugin,
  type ViewUpdate,
} from '@codemirror/view';
import { element } from '../dom';
import { editedLine } from '../editing/edited-line';
import { isBlank, leadingSpace } from '../editing/indentation';

/** Given each line after a block's first in turn, says whether its indentation means nothing. */
type FreeLineTest = (text: string) => boolean;

function chevron(open: boolean): HTMLElement {
  return element('span', {
    class: open ? 'chevron down' : 'chevron right',
    title: open ? 'Fold' : 'Unfold',
  });
}

class Chevron extends GutterMarker {
  constructor(private readonly open: boolean) {
    super();
  }

  override toDOM(): HTMLElement {
    return chevron(this.open);
  }
}
const openChevron = new Chevron(true);
const closedChevron = new Chevron(false);

/** The width of a line's indentation, or -1 when it is blank. */
function depthOf(text: string): number {
  return isBlank(text) ? -1 : leadingSpace(text).length;
}

function startsBlock({ doc }: EditorState, line: Line): boolean {
  if (isBlank(line.text)) return false;
  for (let number = line.number + 1; number <= doc.lines; number++) {
    const depth = depthOf(doc.line(number).text);
    if (depth >= 0) return depth > depthOf(line.text);
  }
  return false;
}

function blockEnd({ doc }: EditorState, first: Line, isFree: FreeLineTest): number {
  const outerDepth = depthOf(first.text);
  let end = first.to;
  let lineEnd = first.to;
  for (const text of doc.iterLines(first.number + 1)) {
    lineEnd += text.length + 1;
    const free = isFree(text);
    if (depthOf(text) > outerDepth) end = lineEnd;
    else if (!free && !isBlank(text)) break;
  }
  return end;
}

function chevronsOf({ state, viewportLineBlocks }: EditorView): RangeSet<GutterMarker> {
  const builder = new RangeSetBuilder<GutterMarker>();
  for (const block of viewportLineBlocks) {
    const line = state.doc.lineAt(block.from);
    if (block.to > line.to) builder.add(line.from, line.from, closedChevron);
    else if (startsBlock(state, line)) builder.add(line.from, line.from, openChevron);
  }
  return builder.finish();
}

/** The stock gutter finds every visible block's end on each key. This looks one line ahead. */
const chevrons = ViewPlugin.define((view) => ({
  markers: chevronsOf(view),
  update(update: ViewUpdate): void {
    const edited = editedLine(update);
    if (edited && depthOf(edited.before.text) === depthOf(edited.after.text)) {
      const mapped = this.markers.map(update.changes);
      this.markers = mapped.size === this.markers.size ? mapped : chevronsOf(view);
    } else if (
      update.docChanged ||
      update.viewportChanged ||
      foldedRanges(update.state) !== foldedRanges(update.startState)
    ) {
      this.markers = chevronsOf(view);
    }
  },
}));

function toggleFoldAt(view: EditorView, block: BlockInfo): boolean {
  const line = view.state.doc.lineAt(block.from);
  const folded = foldedRanges(view.state).iter(line.to);
  if (folded.value && folded.from <= line.to) {
    view.dispatch({ effects: unfoldEffect.of({ from: folded.from, to: folded.to }) });
  } else {
    const range = foldable(view.state, line.from, line.to);
    if (range) view.dispatch({ effects: foldEffect.of(range) });
  }
  return true;
}

export const foldingBySyntax = foldGutter({
  markerDOM: chevron,
  domEventHandlers: { mousedown: () => true },
});

export function foldingByIndentation(
  freeLinesAfter: (state: EditorState, first: Line) => FreeLineTest = () => () => false,
): Extension {
  return [
    codeFolding(),
    foldService.of((state, lineStart) => {
      const line = state.doc.lineAt(lineStart);
      if (!startsBlock(state, line)) return null;
      return { from: line.to, to: blockEnd(state, line, freeLinesAfter(state, line)) };
    }),
    chevrons,
    gutter({
      class: 'cm-foldGutter',
      markers: (view) => view.plugin(chevrons)?.markers ?? RangeSet.empty,
      domEventHandlers: { mousedown: toggleFoldAt },
    }),
  ];
}
