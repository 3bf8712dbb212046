import {
  acceptCompletion,
  autocompletion,
  clearSnippet,
  completionKeymap,
  currentCompletions,
  selectedCompletion,
  selectedCompletionIndex,
  snippetKeymap,
} from '@codemirror/autocomplete';
import { Prec } from '@codemirror/state';
import { type EditorView, keymap } from '@codemirror/view';

/** The list is drawn afresh on each key, so it holds little more than fits on screen. */
const RENDERED_OPTIONS = 12;

/** Enter takes a suggestion that the user chose or has begun to type. After a whole word it breaks the line. */
function acceptOnEnter(view: EditorView): boolean {
  const { state } = view;
  const label = selectedCompletion(state)?.label.toLowerCase();
  if (label === undefined) return false;
  const { head } = state.selection.main;
  const typed = state.sliceDoc(state.wordAt(head)?.from ?? head, head);
  const isWhole = currentCompletions(state).some((option) => option.label === typed);
  const isBegun = label.startsWith(typed.toLowerCase()) && !isWhole;
  return (isBegun || selectedCompletionIndex(state) !== 0) && acceptCompletion(view);
}

export const completion = [
  autocompletion({
    defaultKeymap: false,
    icons: false,
    maxRenderedOptions: RENDERED_OPTIONS,
    optionClass: ({ type }) => `is-${type}`,
  }),
  snippetKeymap.of([{ key: 'Escape', run: clearSnippet }]),
  Prec.highest(
    keymap.of([
      { key: 'Enter', run: acceptOnEnter },
      ...completionKeymap.filter(({ key }) => key !== 'Enter'),
    ]),
  ),
];
