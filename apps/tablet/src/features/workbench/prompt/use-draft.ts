import { useState } from 'react';
import { draftOf, sourceOf, type Draft } from './draft';

/** Statements that a project's history holds. It lasts until the app ends. */
const MOST_REMEMBERED = 200;

const histories = new Map<string, string[]>();

function historyOf(projectId: string): string[] {
  return histories.get(projectId) ?? [];
}

function remember(projectId: string, source: string): void {
  const others = historyOf(projectId).filter((earlier) => earlier !== source);
  histories.set(projectId, [source, ...others].slice(0, MOST_REMEMBERED));
}

interface DraftControls {
  draft: Draft;
  /** The app has moved the cursor, and the field has yet to follow. */
  placesCursor: boolean;
  /** Takes what the field reports. */
  follow(change: Partial<Draft>): void;
  /** Makes a change that the field knows nothing of. */
  edit(next: Draft): void;
  /** Goes back (1) or forward (-1) in the history. What was being typed lies beyond the newest. */
  recall(direction: 1 | -1): void;
  /** Empties the field, and returns its source. */
  take(): string;
}

export function useDraft(projectId: string): DraftControls {
  const [{ draft, placesCursor }, setState] = useState({ draft: draftOf(''), placesCursor: false });
  const [browsing, setBrowsing] = useState({ stepsBack: 0, typed: '' });
  const edit = (next: Draft): void => setState({ draft: next, placesCursor: true });
  return {
    draft,
    placesCursor,
    edit,
    follow: (change) =>
      setState((state) => ({ draft: { ...state.draft, ...change }, placesCursor: false })),
    recall(direction) {
      const typed = browsing.stepsBack === 0 ? draft.text : browsing.typed;
      const stepsBack = browsing.stepsBack + direction;
      const text = [typed, ...historyOf(projectId)][stepsBack];
      if (text === undefined) return;
      setBrowsing({ stepsBack, typed });
      edit(draftOf(text));
    },
    take() {
      const source = sourceOf(draft);
      if (source) remember(projectId, source);
      setBrowsing({ stepsBack: 0, typed: '' });
      edit(draftOf(''));
      return source;
    },
  };
}
