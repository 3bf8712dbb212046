import type { EditorRequest, EditorRequestName, EditorRequests } from '@coilpad/contracts';
import { send } from './bridge';
import { version } from './document-state';
import { currentView, stateOf, updateDocument } from './documents';
import { commitComposition, outsideComposition } from './editing/composition';
import { createInsertion, createReplacement } from './editing/whole-edits';
import { errorMessage } from './error-message';
import { outlineOf, wordAtCursor } from './languages/navigation';
import { fixing, listProblems } from './problems/problem-state';
import { createSearchLink } from './search/search-link';

type Result<Name extends EditorRequestName> = EditorRequests[Name]['result'];
type Handlers = {
  [Name in EditorRequestName]: (
    params: EditorRequests[Name]['params'],
  ) => Result<Name> | Promise<Result<Name>>;
};

const projectSearch = createSearchLink();

/** Runs an edit that the user asked for, which must not wait for the next key to end a composition. */
function runUserEdit<Value>(edit: () => Value): Promise<Value> {
  commitComposition(currentView());
  return outsideComposition(currentView(), edit);
}

const HANDLERS: Handlers = {
  flush: () => null,
  insert: ({ doc, text }) =>
    runUserEdit(() => {
      updateDocument(doc, createInsertion(stateOf(doc), text));
      return null;
    }),
  replace({ doc, text, ifVersion }) {
    const replaceText = (): boolean => {
      const state = stateOf(doc);
      if (ifVersion !== undefined && ifVersion !== state.field(version)) return false;
      updateDocument(doc, createReplacement(state, text));
      return true;
    };
    return ifVersion === undefined
      ? runUserEdit(replaceText)
      : outsideComposition(currentView(), replaceText);
  },
  text: ({ doc }) => ({ text: stateOf(doc).doc.toString(), version: stateOf(doc).field(version) }),
  wordAtCursor: ({ doc }) => wordAtCursor(stateOf(doc)),
  outline: ({ doc }) => outlineOf(stateOf(doc)),
  problems: ({ doc }) => listProblems(stateOf(doc)),
  applyFix: ({ doc, problem }) =>
    runUserEdit(() => {
      const spec = fixing(stateOf(doc), problem);
      if (spec) updateDocument(doc, spec);
      return spec !== null;
    }),
  search: (params) => projectSearch.ask('searchFiles', params),
};

export async function handleRequest({ id, name, params }: EditorRequest): Promise<void> {
  try {
    send({ type: 'response', id, result: await HANDLERS[name](params as never) });
  } catch (error) {
    send({ type: 'failure', id, message: errorMessage(error) });
  }
}

export function cancelSearch(): void {
  if (projectSearch.isBusy) projectSearch.end('The search was cancelled.');
}
