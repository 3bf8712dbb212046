import type { EditorState } from '@codemirror/state';
import type { EditorView } from '@codemirror/view';
import type { EditorSymbol } from '@coilpad/contracts';
import { notify, send } from '../bridge';
import { identity, offsetOf, placeOf } from '../document-state';
import { isShown, reveal } from '../documents';
import { errorMessage } from '../error-message';
import { askAnalysis } from '../python/analysis-link';
import { languageOf } from './language-name';
import { treeDefinition, treeOutline } from './tree-outline';

/** In characters: more than this is not a term to look up. */
const WORD_LIMIT = 100;

function isPython(state: EditorState): boolean {
  return languageOf(state.facet(identity).path) === 'python';
}

export async function outlineOf(state: EditorState): Promise<EditorSymbol[]> {
  if (!isPython(state)) return treeOutline(state);
  const symbols = await askAnalysis(state, 'outline', 0);
  return symbols.map(({ at, ...symbol }) => ({ ...symbol, ...placeOf(state, at) }));
}

export async function wordAtCursor(state: EditorState): Promise<string | null> {
  const { from, to, empty } = state.selection.main;
  if (!empty) return state.sliceDoc(from, Math.min(to, from + WORD_LIMIT)).trim() || null;
  const word = state.wordAt(from);
  if (!word) return null;
  const qualified = isPython(state) ? await askAnalysis(state, 'libraryName', word.to) : null;
  return qualified ?? state.sliceDoc(word.from, word.to);
}

async function definitionOf(
  state: EditorState,
): Promise<{ path: string; line: number; column: number } | null> {
  const { head } = state.selection.main;
  if (isPython(state)) return askAnalysis(state, 'definition', state.wordAt(head)?.to ?? head);
  const offset = treeDefinition(state, head);
  return offset === null ? null : { path: state.facet(identity).path, ...placeOf(state, offset) };
}

export function goToDefinition(view: EditorView): boolean {
  const { state } = view;
  const { doc, path } = state.facet(identity);
  definitionOf(state).then(
    (place) => {
      if (!isShown(doc) || view.state.doc !== state.doc) return;
      if (!place) notify('info', 'No definition found in this project.');
      else if (place.path === path) reveal(doc, offsetOf(state, place.line, place.column));
      else send({ type: 'openLocation', ...place });
    },
    (error: unknown) => notify('error', errorMessage(error)),
  );
  return true;
}
