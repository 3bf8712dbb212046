import {
  type EditorState,
  RangeSet,
  StateEffect,
  StateField,
  type Transaction,
} from '@codemirror/state';
import { type BlockInfo, type EditorView, gutter } from '@codemirror/view';
import type { EditorBreakpoint } from '@coilpad/contracts';
import { send } from '../bridge';
import { identity } from '../document-state';
import { leadingSpace } from '../editing/indentation';
import { ClassMarker } from './class-marker';

/** The platforms' usual time for a long press. */
const LONG_PRESS_MS = 500;

/** The app's list, which is not reported back. */
export const setBreakpoints = StateEffect.define<EditorBreakpoint[]>();
const toggleBreakpoint = StateEffect.define<number>();

/** Sorted, one to a line, and only on lines that exist. */
function tidy(list: EditorBreakpoint[], lineCount: number): EditorBreakpoint[] {
  return [...new Map(list.map((breakpoint) => [breakpoint.line, breakpoint])).values()]
    .filter(({ line }) => line >= 1 && line <= lineCount)
    .sort((first, second) => first.line - second.line);
}

/** A breakpoint follows its line's code, and goes when the line does. */
function follow(list: EditorBreakpoint[], transaction: Transaction): EditorBreakpoint[] {
  const { changes, startState, newDoc } = transaction;
  const moved = list.flatMap((breakpoint) => {
    const old = startState.doc.line(breakpoint.line);
    const codeStart = changes.mapPos(old.from + leadingSpace(old.text).length, 1);
    const emptied = changes.touchesRange(old.from, old.to) && codeStart >= changes.mapPos(old.to);
    if (emptied && newDoc.lines < startState.doc.lines) return [];
    const line = newDoc.lineAt(codeStart).number;
    return line === breakpoint.line ? breakpoint : { ...breakpoint, line };
  });
  const same = list.every((breakpoint, index) => breakpoint === moved[index]);
  return same ? list : tidy(moved, newDoc.lines);
}

export const breakpoints = StateField.define<EditorBreakpoint[]>({
  create: () => [],
  update(previous, transaction) {
    let list = transaction.docChanged ? follow(previous, transaction) : previous;
    for (const effect of transaction.effects) {
      if (effect.is(setBreakpoints)) list = tidy(effect.value, transaction.newDoc.lines);
      if (effect.is(toggleBreakpoint)) {
        const others = list.filter(({ line }) => line !== effect.value);
        const added = others.length === list.length ? [{ line: effect.value }] : [];
        list = tidy([...others, ...added], transaction.newDoc.lines);
      }
    }
    return list;
  },
});

/** The new list, when the user or an edit changed it. */
export function changedBreakpoints(transaction: Transaction): EditorBreakpoint[] | null {
  const list = transaction.state.field(breakpoints);
  if (list === transaction.startState.field(breakpoints)) return null;
  return transaction.effects.some((effect) => effect.is(setBreakpoints)) ? null : list;
}

const plainDot = new ClassMarker('breakpoint');
const conditionalDot = new ClassMarker('breakpoint conditional');

function dotsOf(state: EditorState): RangeSet<ClassMarker> {
  return RangeSet.of(
    state
      .field(breakpoints)
      .map(({ line, condition }) =>
        (condition ? conditionalDot : plainDot).range(state.doc.line(line).from),
      ),
  );
}

/** Set from the start of a press until it is lifted, cancelled or has become a long one. */
let pressTimer: number | undefined;

function endPress(): boolean {
  clearTimeout(pressTimer);
  pressTimer = undefined;
  return false;
}

function lineNumberOf(view: EditorView, block: BlockInfo): number {
  return view.state.doc.lineAt(block.from).number;
}

export const breakpointGutter = gutter({
  class: 'breakpoint-gutter',
  markers: (view) => dotsOf(view.state),
  domEventHandlers: {
    pointerdown(view, block): boolean {
      const { doc } = view.state.facet(identity);
      const line = lineNumberOf(view, block);
      endPress();
      pressTimer = window.setTimeout(() => {
        endPress();
        send({ type: 'editBreakpoint', doc, line });
      }, LONG_PRESS_MS);
      return false;
    },
    pointerup(view, block): boolean {
      if (pressTimer !== undefined) {
        view.dispatch({ effects: toggleBreakpoint.of(lineNumberOf(view, block)) });
      }
      return endPress();
    },
    pointercancel: endPress,
    pointerleave: endPress,
    // The browser would otherwise move the tap to the line number beside it, or take the focus.
    touchend: (_view, _block, event) => event.cancelable,
    mousedown: () => true,
    contextmenu: () => true,
  },
});
