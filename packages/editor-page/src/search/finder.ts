import { EditorView } from '@codemirror/view';
import type { EditorSearchQuery } from '@coilpad/contracts';
import { outsideComposition } from '../editing/composition';
import { createUndoStep } from '../editing/whole-edits';
import { errorMessage } from '../error-message';
import { currentMatches, Matches, setMatches } from './matches';
import { createSearchLink } from './search-link';

const link = createSearchLink();

/** Finds and replaces in the shown document. All matching happens in a worker that can be ended. */
export class Finder {
  private steps = Promise.resolve();
  /** Counts queries, so that the steps begun for an earlier one give up. */
  private generation = 0;

  constructor(
    private readonly view: EditorView,
    private readonly query: EditorSearchQuery,
    private readonly onFailure: (message: string) => void,
  ) {}

  /** Searches for a changed query, and selects the nearest match if `select` is set. */
  restart(select: boolean): void {
    this.stop();
    this.enqueue(true, (matches) => {
      if (select) this.select(matches, matches.firstFrom(this.view.state.selection.main.from));
    });
  }

  /** Searches again if the text has changed. */
  refresh(): void {
    this.enqueue(false, () => undefined);
  }

  move(step: 1 | -1): void {
    this.enqueue(false, (matches) => {
      const { main } = this.view.state.selection;
      const isAhead = step === 1 && matches.indexOf(main) < 0;
      this.select(matches, matches.firstFrom(main.from) + (isAhead ? 0 : step));
    });
  }

  /** Replaces the selected match, if one is selected, and goes to the next. */
  replaceOne(): void {
    this.enqueue(false, async (matches) => {
      const { main } = this.view.state.selection;
      if (matches.indexOf(main) >= 0) await this.replace(main.from);
    });
    this.move(1);
  }

  replaceAll(): void {
    this.enqueue(false, () => this.replace());
    this.refresh();
  }

  stop(): void {
    this.generation++;
    if (link.isBusy) link.end('The search was replaced by another.');
  }

  private async replace(only?: number): Promise<void> {
    const { doc, readOnly } = this.view.state;
    const changes = await link.ask('replace', { query: this.query, only }, doc);
    if (readOnly || this.view.state.doc !== doc) return;
    const selection = only === undefined ? only : { anchor: only + (changes[0]?.[2].length ?? 0) };
    this.view.dispatch({ ...createUndoStep(changes), selection });
  }

  private select(matches: Matches, index: number): void {
    if (matches.count === 0) return;
    const { from, to } = matches.at((index + matches.count) % matches.count);
    this.view.dispatch({
      selection: { anchor: from, head: to },
      effects: EditorView.scrollIntoView(from, { yMargin: this.view.defaultLineHeight * 3 }),
      userEvent: 'select.search',
    });
  }

  /** Runs `step` after the earlier ones, with the matches of the text as it then is. */
  private enqueue(isNewQuery: boolean, step: (matches: Matches) => void | Promise<void>): void {
    const { view, generation } = this;
    const isWanted = (): boolean => generation === this.generation;
    this.steps = this.steps
      .then(async () => {
        let matches = isNewQuery || !isWanted() ? null : view.state.field(currentMatches);
        while (!matches && isWanted()) {
          const { doc } = view.state;
          const found = new Matches(await link.ask('find', this.query, doc));
          matches = await outsideComposition(view, () => {
            if (!isWanted() || view.state.doc !== doc) return null;
            view.dispatch({ effects: setMatches.of(found) });
            return found;
          });
        }
        if (matches) await step(matches);
      })
      .catch((error: unknown) => {
        if (!isWanted()) return;
        view.dispatch({ effects: setMatches.of(new Matches()) });
        this.onFailure(errorMessage(error));
      });
  }
}
