import fc from 'fast-check';
import { createMemoryRecords, installTestServices } from '../../../../../test/fakes/services';
import { showPaywall } from './components/Paywall';
import { runCounted } from './gate';
import { COUNTERS, FREE_USES } from './quota';
import { loadUsage, setUnlocked, useUsage } from './usage-store';

jest.mock('./components/Paywall', () => ({ showPaywall: jest.fn() }));

const attempt = fc.record({
  counter: fc.constantFrom(...COUNTERS.slice(0, 2)),
  outcome: fc.constantFrom(
    'starts',
    'starts',
    'counts twice',
    'returns early',
    'fails before',
    'fails after',
  ),
  ticks: fc.nat(12),
});
const step = fc.oneof(
  { arbitrary: fc.array(attempt, { minLength: 1, maxLength: 4 }), weight: 4 },
  fc.constantFrom('restart', 'fill disk', 'free disk'),
);

async function pause(ticks: number) {
  for (let tick = 0; tick < ticks; tick++) await Promise.resolve();
}

test('no order of actions, failures and restarts passes the limit, lowers a count or counts what did not start', () =>
  fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 25, size: 'max' }), async (steps) => {
      const records = createMemoryRecords();
      let diskFull = false;
      installTestServices({
        records: {
          ...records,
          set: (key, value) =>
            diskFull ? Promise.reject(new Error('full')) : records.set(key, value),
        },
      });
      await loadUsage();
      const started = Object.fromEntries(COUNTERS.map((counter) => [counter, 0]));

      const act = async ({ counter, outcome, ticks }) => {
        await pause(ticks * 2);
        await runCounted(counter, async (count) => {
          await pause(ticks);
          if (outcome === 'returns early') return;
          if (outcome === 'fails before') throw new Error(outcome);
          await count();
          started[counter]++;
          if (outcome === 'counts twice') await count();
          await pause(ticks);
          if (outcome === 'fails after') throw new Error(outcome);
        });
      };

      for (const next of steps) {
        if (next === 'restart') await loadUsage();
        else if (typeof next === 'string') diskFull = next === 'fill disk';
        else await Promise.allSettled(next.map(act));
        expect(useUsage.getState()).toMatchObject(started);
        expect(Math.max(...Object.values(started))).toBeLessThanOrEqual(FREE_USES);
      }
    }),
    { seed: 20270107, numRuns: 400 },
  ));

test('a double tap starts one action, and a purchase lets the blocked one go ahead uncounted', async () => {
  installTestServices();
  await loadUsage();
  const start = () => runCounted('jobs', (count) => count().then(() => 'started'));

  expect(await Promise.all([start(), start()])).toEqual(['started', undefined]);
  expect([await start(), await start(), await start()]).toEqual(['started', 'started', undefined]);
  expect(showPaywall).toHaveBeenLastCalledWith('jobs');

  jest.mocked(showPaywall).mockImplementationOnce(() => setUnlocked(true));
  expect(await start()).toBe('started');
  expect(useUsage.getState().jobs).toBe(FREE_USES);
});
