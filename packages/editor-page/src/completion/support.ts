import { clearSnippet, snippetKeymap } from '@codemirror/autocomplete';
import { Prec } from '@codemirror/state';
import { EditorView, keymap } from '@codemirror/view';
import { asker } from './asker';
import { applyOption, suggestionList } from './list';
import { currentOffer, type Offer, setSelected, shownOffer } from './offer';
import { FIT, GUESSED_TYPE, type Option } from './ranking';

/** Nobody reacts faster, so Enter or an arrow within this time of the list was meant for the text. */
const REACTION_MS = 150;

function noticedOffer(view: EditorView): Offer | null {
  const shownAt = view.plugin(suggestionList)?.shownAt ?? 0;
  return Date.now() - shownAt < REACTION_MS ? null : shownOffer(view.state);
}

export function suggest(view: EditorView): boolean {
  view.plugin(asker)?.ask(true);
  return true;
}

export function closeSuggestions(view: EditorView): void {
  view.plugin(asker)?.close();
}

export function acceptSuggestion(view: EditorView): boolean {
  const offer = shownOffer(view.state);
  const option = offer?.options[offer.selected];
  if (option) applyOption(view, option);
  return option !== undefined;
}

/** Whether `typed` is a prefix of the option's label, and unlikely to be a complete identifier. */
function isPartiallyTyped({ completion, typed, fit }: Option): boolean {
  const isPrefix = fit === FIT.start || fit === FIT.startInOtherCase;
  // One letter, as in `global s`, is usually a variable that is not defined yet.
  return isPrefix && typed.length !== 1 && completion.type !== GUESSED_TYPE;
}

/** Enter accepts an option that the user selected or partially typed. Otherwise it breaks the line. */
function acceptOnEnter(view: EditorView): boolean {
  const offer = noticedOffer(view);
  const option = offer?.options[offer.selected];
  if (!offer || !option) return false;
  return (offer.selected > 0 || isPartiallyTyped(option)) && acceptSuggestion(view);
}

function moveSelection(view: EditorView, step: number): boolean {
  const offer = noticedOffer(view);
  if (!offer) return false;
  const { length } = offer.options;
  view.dispatch({ effects: setSelected.of((offer.selected + step + length) % length) });
  return true;
}

function dismiss(view: EditorView): boolean {
  const wasShown = shownOffer(view.state) !== null;
  closeSuggestions(view);
  return wasShown;
}

export const completion = [
  currentOffer,
  asker,
  suggestionList,
  // A blur can come in the middle of an update, and on Android the focus may come straight back.
  EditorView.domEventObservers({
    blur: (_event, view) => void setTimeout(() => view.hasFocus || closeSuggestions(view)),
  }),
  // Tab is bound with the other commands, where a suggestion comes before a snippet's next field.
  snippetKeymap.of([{ key: 'Escape', run: clearSnippet }]),
  Prec.highest(
    keymap.of([
      { key: 'Ctrl-Space', run: suggest },
      { key: 'Enter', run: acceptOnEnter },
      { key: 'ArrowDown', run: (view) => moveSelection(view, 1) },
      { key: 'ArrowUp', run: (view) => moveSelection(view, -1) },
      { key: 'Escape', run: dismiss },
    ]),
  ),
];
