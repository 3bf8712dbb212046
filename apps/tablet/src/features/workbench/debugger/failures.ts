import type { FailedFrame } from '@coilpad/contracts';
import { create } from 'zustand';

/** Failed jobs whose variables are kept. They may hold secrets, so they stay in memory alone. */
const MOST_KEPT = 10;

const useFailures = create<{ recent: [jobId: string, FailedFrame][] }>(() => ({ recent: [] }));

export function rememberFailure(jobId: string, failure: FailedFrame): void {
  useFailures.setState(({ recent }) => ({
    recent: [[jobId, failure], ...recent.slice(0, MOST_KEPT - 1)],
  }));
}

export function useFailure(jobId: string): FailedFrame | undefined {
  return useFailures(({ recent }) => recent.find(([id]) => id === jobId)?.[1]);
}
