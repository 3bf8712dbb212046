import {
  type Completion,
  completeFromList,
  CompletionContext,
  type CompletionResult,
  type CompletionSource,
} from '@codemirror/autocomplete';
import type { EditorState } from '@codemirror/state';
import {
  type EditorView,
  logException,
  type PluginValue,
  ViewPlugin,
  type ViewUpdate,
} from '@codemirror/view';
import { currentOffer, isCovered, setResults } from './offer';

async function resultsFor(state: EditorState, explicit: boolean): Promise<CompletionResult[]> {
  const { head } = state.selection.main;
  const context = new CompletionContext(state, head, explicit);
  const sources = state.languageDataAt<CompletionSource | Completion[]>('autocomplete', head);
  const results = await Promise.all(
    sources.map((source) => (Array.isArray(source) ? completeFromList(source) : source)(context)),
  );
  return results.filter((result) => result !== null);
}

/** Asks the language's completion sources as the user types, one question at a time. */
class Asker implements PluginValue {
  /** Counts edits and cursor moves, so that an answer about an earlier place is dropped. */
  private moves = 0;
  private running = Promise.resolve();

  constructor(private readonly view: EditorView) {}

  update({ state, docChanged, selectionSet, transactions }: ViewUpdate): void {
    if (!docChanged && !selectionSet) return;
    this.moves++;
    const isTyping = docChanged && transactions.some((one) => one.isUserEvent('input.type'));
    if ((isTyping || state.field(currentOffer)) && !isCovered(state)) this.ask(false);
  }

  ask(explicit: boolean): void {
    const { view, moves } = this;
    this.running = this.running
      .then(async () => {
        if (moves !== this.moves || view.state.readOnly) return;
        const results = await resultsFor(view.state, explicit);
        if (moves !== this.moves) return;
        if (results.length > 0 || view.state.field(currentOffer))
          view.dispatch({ effects: setResults.of(results) });
      })
      .catch((error: unknown) => logException(view.state, error));
  }

  /** Withdraws the offer, and any that is on its way. */
  close(): void {
    this.moves++;
    if (this.view.state.field(currentOffer)) this.view.dispatch({ effects: setResults.of([]) });
  }

  destroy(): void {
    this.moves++;
  }
}

export const asker = ViewPlugin.fromClass(Asker);
