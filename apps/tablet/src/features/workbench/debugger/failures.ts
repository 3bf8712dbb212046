import type { FailedFrame } from '@coilpad/contracts';
import { create } from 'zustand';

interface Failure extends FailedFrame {
  /** The job read hidden input, which a variable probably holds. */
  hasReadSecret: boolean;
}

/** Failed jobs whose variables are kept. They may hold secrets, so they stay in memory alone. */
const MAX_FAILURES = 10;

const useFailures = create<{ recent: [jobId: string, Failure][] }>(() => ({ recent: [] }));

export function rememberFailure(jobId: string, failure: Failure): void {
  useFailures.setState(({ recent }) => ({
    recent: [[jobId, failure], ...recent.slice(0, MAX_FAILURES - 1)],
  }));
}

export function useFailure(jobId: string): Failure | undefined {
  return useFailures(({ recent }) => recent.find(([id]) => id === jobId)?.[1]);
}
