import type { EditorState, Transaction } from '@codemirror/state';
import type { EditorChange, EditorCursor } from '@coilpad/contracts';
import { send } from './bridge';
import { identity, placeOf, version } from './document-state';
import { changedBreakpoints } from './gutters/breakpoints';

function cursorOf(state: EditorState): EditorCursor {
  const { anchor, head } = state.selection.main;
  const { line, column } = placeOf(state, head);
  return [anchor, head, line, column];
}

/** Tells the app what a transaction did to a document, shown or not. */
export function report(transaction: Transaction): void {
  const { state, startState } = transaction;
  const { doc } = state.facet(identity);

  if (transaction.docChanged) {
    const changes: EditorChange[] = [];
    transaction.changes.iterChanges((from, to, _newFrom, _newTo, inserted) => {
      changes.push([from, to, inserted.toString()]);
    });
    send({
      type: 'change',
      doc,
      version: state.field(version),
      changes,
      cursor: cursorOf(state),
    });
  } else if (!state.selection.main.eq(startState.selection.main)) {
    send({ type: 'cursor', doc, cursor: cursorOf(state) });
  }

  const breakpoints = changedBreakpoints(transaction);
  if (breakpoints) send({ type: 'breakpoints', doc, breakpoints });
}
