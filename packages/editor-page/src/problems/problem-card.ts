import { type EditorState, StateEffect, StateField } from '@codemirror/state';
import { EditorView, keymap, showTooltip, type Tooltip } from '@codemirror/view';
import { notify } from '../bridge';
import { clamp } from '../document-state';
import { button, element, preventFocusChange } from '../dom';
import { fixing, lastCheck, type Problem, problemsBetween } from './problem-state';

/** In pixels: how far beside a mark a tap still counts, since a mark can be one character wide. */
const TAP_REACH = 16;
/** One mistake often causes several errors in one place; the first few say enough. */
const CARD_PROBLEM_LIMIT = 3;

/** The offset whose problems are shown, or null to hide them. */
const setCardOffset = StateEffect.define<number | null>();

/** Text in which backticks mark code, as the checkers write it. */
function richText(text: string): (Node | string)[] {
  return text.split('`').map((part, index) => (index % 2 ? element('code', {}, part) : part));
}

function applyFix(view: EditorView, problem: Problem | undefined): boolean {
  const spec = problem && fixing(view.state, problem.id);
  if (spec) view.dispatch(spec);
  return Boolean(spec);
}

function createProblemRow(view: EditorView, problem: Problem): HTMLElement {
  const row = element(
    'div',
    { class: problem.severity },
    element('p', {}, ...richText(problem.message)),
  );
  preventFocusChange(row);
  if (problem.fix) {
    row.append(button(problem.fix.title.replaceAll('`', ''), {}, () => applyFix(view, problem)));
  }
  return row;
}

function cardAt(state: EditorState, offset: number): Tooltip | null {
  const problems = problemsBetween(state, offset, offset).slice(0, CARD_PROBLEM_LIMIT);
  if (problems.length === 0) return null;
  return {
    pos: offset,
    create: (view) => ({
      dom: element(
        'div',
        { class: 'problem-card', role: 'alert' },
        ...problems.map((problem) => createProblemRow(view, problem)),
      ),
      offset: { x: 0, y: 4 },
    }),
  };
}

const cardOffset = StateField.define<number | null>({
  create: () => null,
  update(offset, { effects, docChanged, selection, newDoc }) {
    for (const effect of effects) if (effect.is(setCardOffset)) return effect.value;
    if (offset === null || docChanged) return null;
    const leavesLine =
      selection && newDoc.lineAt(selection.main.head).from !== newDoc.lineAt(offset).from;
    return leavesLine ? null : offset;
  },
  provide: (field) =>
    showTooltip.compute([field, lastCheck], (state) => {
      const offset = state.field(field);
      return offset === null ? null : cardAt(state, offset);
    }),
});

function showCard(view: EditorView, offset: number | null): boolean {
  if (view.state.field(cardOffset) === offset) return false;
  view.dispatch({ effects: setCardOffset.of(offset) });
  return true;
}

function showTapped({ clientX: x, clientY: y }: MouseEvent, view: EditorView): void {
  const offset = view.posAtCoords({ x, y }, false);
  const place = view.coordsAtPos(offset);
  const isOnText = place && Math.abs(place.left - x) <= TAP_REACH && y <= place.bottom + TAP_REACH;
  const line = view.state.doc.lineAt(offset);
  const [nearest] = problemsBetween(
    view.state,
    Math.max(offset - 1, line.from),
    Math.min(offset + 1, line.to),
  );
  showCard(view, isOnText && nearest ? clamp(offset, nearest.from, nearest.to) : null);
}

export function nextProblem(view: EditorView): boolean {
  const problems = problemsBetween(view.state);
  const next = problems.find(({ from }) => from > view.state.selection.main.head) ?? problems[0];
  if (next) {
    const effects = [
      setCardOffset.of(next.from),
      EditorView.scrollIntoView(next.from, { y: 'center' }),
    ];
    view.dispatch({ selection: { anchor: next.from }, effects });
  } else {
    notify('info', 'No problems in this file.');
  }
  return true;
}

function fixAtCursor(view: EditorView): boolean {
  const { head } = view.state.selection.main;
  const { from, to } = view.state.doc.lineAt(head);
  const nearby = [
    ...problemsBetween(view.state, head, head),
    ...problemsBetween(view.state, from, to),
  ];
  return applyFix(
    view,
    nearby.find(({ fix }) => fix),
  );
}

/** Shows a problem and its fix when its mark is tapped. */
export const problemCard = [
  cardOffset,
  EditorView.domEventObservers({ click: showTapped }),
  keymap.of([
    { key: 'F8', run: nextProblem },
    { key: 'Alt-Enter', run: fixAtCursor },
    { key: 'Escape', run: (view) => showCard(view, null) },
  ]),
];
