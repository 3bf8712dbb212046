import { indentUnit } from '@codemirror/language';
import type { EditorState } from '@codemirror/state';
import type { EditorView } from '@codemirror/view';
import { notify } from '../bridge';
import { identity, placeOf } from '../document-state';
import { isOpen, stateOf, updateDocument } from '../documents';
import { outsideComposition } from '../editing/composition';
import { createReplacement } from '../editing/whole-edits';
import { errorMessage } from '../error-message';
import { CHECKED_LENGTH_LIMIT, checkerFor } from './checkers';

/** Fails with a message for the user. */
async function formatted(state: EditorState): Promise<string> {
  const { path } = state.facet(identity);
  const checker = checkerFor(path);
  if (!checker) throw new Error('Format works on Python, HTML, CSS, JavaScript and JSON files.');
  if (state.readOnly) throw new Error('This file is read-only.');
  if (state.doc.length > CHECKED_LENGTH_LIMIT) throw new Error('Format works on files up to 2 MB.');
  try {
    return await checker.ask('format', { path, indentUnit: state.facet(indentUnit) }, state.doc);
  } catch (cause) {
    const findings = await checker.ask('check', { path }, state.doc);
    const error = findings.find(({ severity }) => severity === 'error');
    const reason = error
      ? `fix line ${placeOf(state, error.from).line} first. ${error.message}`
      : errorMessage(cause).split('\n')[0];
    throw new Error(`Not formatted: ${reason}`, { cause });
  }
}

/** Formats the shown document as one undo step. What is typed meanwhile wins over the format. */
export function formatDocument(view: EditorView): boolean {
  const { state } = view;
  const { doc } = state.facet(identity);
  formatted(state).then(
    (text) =>
      outsideComposition(view, () => {
        if (!isOpen(doc)) return;
        if (stateOf(doc).doc !== state.doc)
          return notify('info', 'Not formatted: the file changed meanwhile.');
        if (text === state.doc.toString()) return notify('info', 'Already formatted.');
        updateDocument(doc, createReplacement(stateOf(doc), text));
      }),
    (error: unknown) => notify('error', errorMessage(error)),
  );
  return true;
}
