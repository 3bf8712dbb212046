import { useEffect, useState } from 'react';
import { loadHistory, useJobStore } from './job-store';

export interface History {
  loaded: boolean;
  error: unknown;
  retry(): void;
}

/** Reads the stored jobs the first time that they are `needed`. */
export function useHistory(needed: boolean): History {
  const loaded = useJobStore((state) => state.historyLoaded);
  const [error, setError] = useState<unknown>(null);
  useEffect(() => {
    if (needed && error === null) loadHistory().catch(setError);
  }, [needed, error]);
  return { loaded, error, retry: () => setError(null) };
}
