import * as v from 'valibot';
import { create } from 'zustand';
import { createSerialQueue, defineRecords } from '../../services';
import {
  afterUse,
  COUNTERS,
  FREE_USES,
  FRESH_USAGE,
  remaining,
  type Counter,
  type Usage,
} from './quota';

const records = defineRecords<Usage>({
  kind: 'usage',
  noun: 'free-tier record',
  version: 1,
  schema: v.object({
    ...v.entriesFromList(
      COUNTERS,
      v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(FREE_USES)),
    ),
    unlocked: v.boolean(),
    unlockVerifiedAt: v.nullable(v.number()),
  }),
});

const inTurn = createSerialQueue();

export const useUsage = create<Usage>(() => FRESH_USAGE);

/** Null when unlocked. */
export function useRemaining(counter: Counter): number | null {
  return useUsage((usage) => remaining(usage, counter));
}

/** Null when unlocked. */
export function getRemaining(counter: Counter): number | null {
  return remaining(useUsage.getState(), counter);
}

export async function loadUsage(): Promise<void> {
  useUsage.setState((await records.read('current')) ?? FRESH_USAGE);
}

/** Stores the use before it shows, so that no restart can lower a count. */
export function recordUse(counter: Counter): Promise<void> {
  return inTurn(async () => {
    const usage = afterUse(useUsage.getState(), counter);
    if (usage === useUsage.getState()) return;
    await records.write('current', usage);
    useUsage.setState(usage);
  });
}

/** Takes effect before it is stored, so that a full disk cannot lock a buyer out. */
export function setUnlocked(unlocked: boolean): Promise<void> {
  return inTurn(() => {
    useUsage.setState({ unlocked, unlockVerifiedAt: unlocked ? Date.now() : null });
    return records.write('current', useUsage.getState());
  });
}
