import type { CompletionResult } from '@codemirror/autocomplete';
import { type EditorState, StateEffect, StateField } from '@codemirror/state';
import { fitOf, type Option, rank } from './ranking';

/** What the language's sources gave, narrowed to what has been typed since. */
export interface Offer {
  results: CompletionResult[];
  options: Option[];
  selected: number;
}

export const setResults = StateEffect.define<CompletionResult[]>();
export const setSelected = StateEffect.define<number>();

function offerOf(state: EditorState, results: CompletionResult[]): Offer | null {
  if (results.length === 0) return null;
  const { head } = state.selection.main;
  const options: Option[] = [];
  for (const { from, to = head, options: completions } of results) {
    const typed = state.sliceDoc(from, head);
    for (const completion of completions) {
      const fit = fitOf(completion.label, typed);
      if (fit !== null) options.push({ completion, typed, ahead: to - head, fit });
    }
  }
  return { results, options: rank(options), selected: 0 };
}

export const currentOffer = StateField.define<Offer | null>({
  create: () => null,
  update(offer, transaction) {
    for (const effect of transaction.effects) {
      if (effect.is(setResults)) return offerOf(transaction.state, effect.value);
      if (effect.is(setSelected)) return offer && { ...offer, selected: effect.value };
    }
    if (!offer || (!transaction.docChanged && !transaction.selection)) return offer;
    if (!transaction.isUserEvent('input.type') && !transaction.isUserEvent('delete.backward'))
      return null;
    const results = offer.results
      .filter(({ from }) => from < transaction.newSelection.main.head)
      .map((result) => ({ ...result, to: result.to && transaction.changes.mapPos(result.to, 1) }));
    return offerOf(transaction.state, results);
  },
});

/** The offer, if it has anything to show. */
export function shownOffer(state: EditorState): Offer | null {
  const offer = state.field(currentOffer);
  return offer?.options.length ? offer : null;
}

/** Whether the sources' last results still cover what is typed, so that they need not be asked. */
export function isCovered(state: EditorState): boolean {
  const results = state.field(currentOffer)?.results;
  const { head } = state.selection.main;
  return !!results?.every(({ from, validFor }) => {
    const typed = state.sliceDoc(from, head);
    return validFor instanceof RegExp
      ? validFor.exec(typed)?.[0] === typed
      : validFor?.(typed, from, head, state);
  });
}
