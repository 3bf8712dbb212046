import { isolateHistory } from '@codemirror/commands';
import { indentUnit } from '@codemirror/language';
import type { EditorState, TransactionSpec } from '@codemirror/state';
import type { EditorChange } from '@coilpad/contracts';
import { identity, toChangeSpec } from '../document-state';
import { languageOf } from '../languages/language-name';
import { linesInsideData } from '../python/scan';
import { fitBlock } from './indentation';
import { followCursor, minimalChanges } from './minimal-changes';

/** Makes `changes` one undo step, separate from the typing before and after it. */
export function createUndoStep(changes: EditorChange[]): TransactionSpec {
  return {
    changes: toChangeSpec(changes),
    annotations: isolateHistory.of('full'),
  };
}

export function createInsertion(state: EditorState, block: string): TransactionSpec {
  const { from, to } = state.selection.main;
  const isPython = languageOf(state.facet(identity).path) === 'python';
  const text = fitBlock(block, {
    before: state.sliceDoc(state.doc.lineAt(from).from, from),
    after: state.sliceDoc(to, state.doc.lineAt(to).to),
    unit: state.facet(indentUnit),
    literalLines: isPython ? linesInsideData(block) : new Set(),
  });
  return {
    ...createUndoStep([[from, to, text]]),
    selection: { anchor: from + text.length },
    scrollIntoView: true,
  };
}

export function createReplacement(state: EditorState, text: string): TransactionSpec {
  const before = state.doc.toString();
  const changes = minimalChanges(before, text);
  const { anchor, head } = state.selection.main;
  return {
    ...createUndoStep(changes),
    selection: {
      anchor: followCursor(before, changes, anchor),
      head: followCursor(before, changes, head),
    },
  };
}
