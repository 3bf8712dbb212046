import { Prec, type Transaction } from '@codemirror/state';
import { EditorView, runScopeHandlers } from '@codemirror/view';
import { APP_SCOPE } from '../configuration';

/** On iOS `spellcheck` also governs smart quotes and dashes. */
export const VERBATIM_INPUT = {
  autocapitalize: 'off',
  autocomplete: 'off',
  autocorrect: 'off',
  spellcheck: 'false',
  writingsuggestions: 'false',
};

/** Types as a key would, through the handlers that pair brackets and close tags. */
export function typeText(view: EditorView, text: string): void {
  const { state } = view;
  if (state.readOnly) return;
  const { from, to } = state.selection.main;
  const plain = (): Transaction =>
    state.update(state.replaceSelection(text), { userEvent: 'input.type', scrollIntoView: true });
  const handlers = state.facet(EditorView.inputHandler);
  if (!handlers.some((handle) => handle(view, from, to, text, plain))) view.dispatch(plain());
}

/** The key that was really pressed, when a keyboard turned `replaced` into typographic `text`. */
function keyBehind(text: string, replaced: string): string | null {
  if (/^[“”„]$/.test(text)) return '"';
  if (/^[‘’‚]$/.test(text)) return "'";
  if (/^[–—]$/.test(text) && replaced === '-') return '-';
  if (text === '…' && replaced === '..') return '.';
  if (text === '. ' && replaced === ' ') return ' ';
  return null;
}

/** Undoes smart punctuation from keyboards that ignore `VERBATIM_INPUT`. Pasted text is kept. */
export const plainPunctuation = Prec.highest(
  EditorView.inputHandler.of((view, from, to, text) => {
    const key = view.composing ? null : keyBehind(text, view.state.sliceDoc(from, to));
    if (key !== null) typeText(view, key);
    return key !== null;
  }),
);

/** AltGr arrives as itself, as Ctrl with Alt, or as Alt alone, depending on the system. */
function typesWithAltGraph(event: KeyboardEvent): boolean {
  if (event.key.length !== 1 || event.metaKey) return false;
  return event.getModifierState('AltGraph') || (event.altKey && !/[a-z\d]/i.test(event.key));
}

/** Sees each key before the editor and the find panel do. */
export function interceptKey(view: EditorView, event: KeyboardEvent): void {
  if (typesWithAltGraph(event)) {
    event.stopPropagation();
  } else if (!event.isComposing && runScopeHandlers(view, event, APP_SCOPE)) {
    event.stopPropagation();
    event.preventDefault();
  }
}
