import { showPaywall } from './components/Paywall';
import { remaining, type Counter } from './quota';
import { recordUse, useUsage } from './usage-store';

/** Counters with an action that has passed the check and not yet started. */
const starting = new Set<Counter>();

/**
 * The one way into a counted action. With none left it shows the Paywall, and goes ahead only
 * after a purchase. The action calls `count` at the moment it really starts; one that ends without
 * calling it costs nothing. Resolves to undefined if it was blocked, or if another action of its
 * kind is still starting.
 */
export async function runCounted<Result>(
  counter: Counter,
  action: (count: () => Promise<void>) => Promise<Result>,
): Promise<Result | undefined> {
  if (starting.has(counter)) return undefined;
  starting.add(counter);
  const isSpent = (): boolean => remaining(useUsage.getState(), counter) === 0;
  let counted: Promise<void> | undefined;
  try {
    if (isSpent()) await showPaywall(counter);
    if (isSpent()) return undefined;
    return await action(
      () => (counted ??= recordUse(counter).finally(() => starting.delete(counter))),
    );
  } finally {
    if (!counted) starting.delete(counter);
  }
}
