import { readFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';

import { ENDLESS_SCRIPTS } from './scripts/endless';
import { py, useCore } from './support';

const STOP_LIMIT_MS = 3000;
const CPU_SAMPLE_MS = 300;
const MAX_CPU_SAMPLES = 30;

/** User and system time of all the process's threads, in clock ticks. */
function readCpuTicks(processId: number) {
  const fields = readFileSync(`/proc/${processId}/stat`, 'utf8').split(' ');
  return Number(fields[13]) + Number(fields[14]);
}

/** Resolves to true after the first sample in which the process uses no CPU time. */
async function waitForIdleCpu(processId: number) {
  for (let sample = 0; sample < MAX_CPU_SAMPLES; sample++) {
    const ticksBefore = readCpuTicks(processId);
    await sleep(CPU_SAMPLE_MS);
    if (readCpuTicks(processId) === ticksBefore) return true;
  }
  return false;
}

// iOS's mode, where the process outlives the job.
const python = useCore('ios');
afterEach(() => python.close());

test.each(ENDLESS_SCRIPTS)(
  'case 11: Stop ends %s within 3 s and leaves the CPU idle',
  async (_name, script, exitCode) => {
    const job = await python.start(script);
    await job.until(() => job.stdout.includes('ready'));
    const stopTime = performance.now();
    python.runtime.stop(job.id);
    expect(await job.ended).toEqual({ jobId: job.id, exitCode, stopped: true });
    expect(performance.now() - stopTime).toBeLessThan(STOP_LIMIT_MS);
    expect(await waitForIdleCpu(python.runtime.processId())).toBe(true);
  },
);

test('a parked job leaves the CPU idle', async () => {
  const job = await python.start(py`
    import itertools
    sum(itertools.chain(filter(None, map(print, ["ready"])), range(10**15)))
  `);
  // Until it has written the newline, `print` still checks for signals.
  await job.until(() => job.stdout === 'ready\n');
  python.runtime.stop(job.id);
  expect(await job.ended).toMatchObject({ stopped: true, needsRestart: true });
  expect(await waitForIdleCpu(python.runtime.processId())).toBe(true);
});
