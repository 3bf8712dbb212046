import { isolateHistory } from '@codemirror/commands';
import { indentUnit } from '@codemirror/language';
import type { EditorState, TransactionSpec } from '@codemirror/state';
import type { EditorChange } from '@coilpad/contracts';
import { identity, requestedBy, toChangeSpec } from '../document-state';
import { languageOf } from '../languages/language-name';
import { linesInsideData } from '../python/scan';
import { fitBlock } from './indentation';
import { followCursor, minimalChanges } from './minimal-changes';

/** Changes that undo together, and apart from the typing around them. */
export function oneStep(changes: EditorChange[], request?: number): TransactionSpec {
  return {
    changes: toChangeSpec(changes),
    annotations: [
      isolateHistory.of('full'),
      ...(request === undefined ? [] : [requestedBy.of(request)]),
    ],
  };
}

export function insertion(state: EditorState, block: string, request: number): TransactionSpec {
  const { from, to } = state.selection.main;
  const isPython = languageOf(state.facet(identity).path) === 'python';
  const text = fitBlock(block, {
    before: state.sliceDoc(state.doc.lineAt(from).from, from),
    after: state.sliceDoc(to, state.doc.lineAt(to).to),
    unit: state.facet(indentUnit),
    literalLines: isPython ? linesInsideData(block) : new Set(),
  });
  return {
    ...oneStep([[from, to, text]], request),
    selection: { anchor: from + text.length },
    scrollIntoView: true,
  };
}

export function replacement(state: EditorState, text: string, request?: number): TransactionSpec {
  const before = state.doc.toString();
  const changes = minimalChanges(before, text);
  const { anchor, head } = state.selection.main;
  return {
    ...oneStep(changes, request),
    selection: {
      anchor: followCursor(before, changes, anchor),
      head: followCursor(before, changes, head),
    },
  };
}
