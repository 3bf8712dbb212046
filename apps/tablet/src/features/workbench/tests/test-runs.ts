import type { TestResult, WorkbenchMessage } from '@coilpad/contracts';
import * as v from 'valibot';
import { createThrottle, type Throttle } from '../../../services';
import { defineJobDocument } from '../job-documents';

/** Milliseconds between updates of the list, since thousands of tests may pass in a second. */
const UPDATE_MS = 100;

const testRunSchema = v.object({
  /** Failed subtests each add a result, so there may be more results than this. */
  found: v.number(),
  results: v.array(
    v.object({
      name: v.string(),
      outcome: v.picklist(['passed', 'failed', 'error', 'skipped']),
      message: v.string(),
      place: v.nullable(v.object({ path: v.string(), line: v.number() })),
    }) satisfies v.GenericSchema<TestResult>,
  ),
});

type TestRun = v.InferOutput<typeof testRunSchema>;
type TestMessage = Extract<WorkbenchMessage, { type: 'tests-found' | 'test-result' }>;

const testRuns = defineJobDocument('tests.json', testRunSchema, (run) => run);
export const useTestRun = testRuns.useDocument;

interface LiveRun {
  jobId: string;
  run: TestRun;
  publishThrottle: Throttle;
}

let live: LiveRun | null = null;

function createLiveRun(jobId: string): LiveRun {
  const run: TestRun = { found: 0, results: [] };
  const publishThrottle = createThrottle(() =>
    testRuns.publish(jobId, { found: run.found, results: [...run.results] }),
  );
  return { jobId, run, publishThrottle };
}

export function receiveTestMessage(jobId: string, message: TestMessage): void {
  if (live?.jobId !== jobId) live = createLiveRun(jobId);
  if (message.type === 'tests-found') live.run.found = message.count;
  else live.run.results.push(message.result);
  live.publishThrottle.schedule(UPDATE_MS);
}

export async function finishTestRun(jobId: string): Promise<void> {
  if (live?.jobId !== jobId) return;
  const { run, publishThrottle } = live;
  live = null;
  publishThrottle.cancel();
  testRuns.publish(jobId, run);
  await testRuns.save(jobId, run);
  testRuns.release(jobId);
}
