import { useEffect, useState } from 'react';
import type { EditorSearchQuery } from '@coilpad/contracts';
import { describeError } from '../../../services';
import { NO_FINDINGS, searchProject, type Findings } from './search-project';

/** The pause in typing after which a search starts. */
const SEARCH_DELAY_MS = 200;

export interface ProjectSearch extends Findings {
  /** While true, the findings are partial or those of the previous query. */
  searching: boolean;
  error?: string;
}

/** Searches whenever `query` is a new object. */
export function useProjectSearch(projectId: string, query: EditorSearchQuery): ProjectSearch {
  const [latest, setLatest] = useState<Findings & { query?: EditorSearchQuery; error?: string }>(
    NO_FINDINGS,
  );

  useEffect(() => {
    const stop = new AbortController();
    const timer = setTimeout(() => {
      if (query.text === '') return setLatest(NO_FINDINGS);
      searchProject(projectId, query, stop.signal, (found) => setLatest({ ...found, query })).catch(
        (error: unknown) => {
          if (stop.signal.aborted) return;
          setLatest({ ...NO_FINDINGS, progress: 1, query, error: describeError(error) });
        },
      );
    }, SEARCH_DELAY_MS);
    return () => {
      clearTimeout(timer);
      stop.abort();
    };
  }, [projectId, query]);

  if (query.text === '') return { ...NO_FINDINGS, searching: false };
  return { ...latest, searching: latest.query !== query || latest.progress < 1 };
}
