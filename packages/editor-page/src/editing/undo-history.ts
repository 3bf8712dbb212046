import { history, historyField } from '@codemirror/commands';
import { ChangeSet, EditorState, type Extension, type Text, Transaction } from '@codemirror/state';
import type { EditorUndoEntry } from '@coilpad/contracts';
import { toChangeSpec } from '../document-state';

/** Undo steps kept for each open file. */
const UNDO_DEPTH = 1_000;

/** Builds the undo history of `text` by reverting `entries`, then replaying the edits behind them. */
export function createUndoHistory(text: Text, entries: EditorUndoEntry[]): Extension {
  const extension = history({ minDepth: UNDO_DEPTH });
  const edits: { changes: ChangeSet; cursor: number; timestamp: number }[] = [];
  let doc = text;
  for (const { changes, timestamp } of [...entries].reverse()) {
    const inverse = ChangeSet.of(toChangeSpec(changes), doc.length);
    edits.push({ changes: inverse.invert(doc), cursor: changes[0]?.[0] ?? 0, timestamp });
    doc = inverse.apply(doc);
  }

  let state = EditorState.create({ doc, extensions: extension });
  for (const { changes, cursor, timestamp } of edits.reverse()) {
    // Undo restores the selection from before the edit.
    state = state.update({
      selection: { anchor: cursor },
      annotations: Transaction.addToHistory.of(false),
    }).state;
    state = state.update({ changes, annotations: Transaction.time.of(timestamp) }).state;
  }
  return [extension, historyField.init(() => state.field(historyField))];
}
