import type { TestResult, WorkbenchMessage } from '@coilpad/contracts';
import * as v from 'valibot';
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

let live: { jobId: string; run: TestRun; timer?: ReturnType<typeof setTimeout> } | null = null;

export function receiveTestMessage(jobId: string, message: TestMessage): void {
  if (live?.jobId !== jobId) live = { jobId, run: { found: 0, results: [] } };
  const current = live;
  const { run } = current;
  if (message.type === 'tests-found') run.found = message.count;
  else run.results.push(message.result);
  current.timer ??= setTimeout(() => {
    current.timer = undefined;
    testRuns.publish(jobId, { found: run.found, results: [...run.results] });
  }, UPDATE_MS);
}

export async function finishTestRun(jobId: string): Promise<void> {
  if (live?.jobId !== jobId) return;
  const { run, timer } = live;
  live = null;
  clearTimeout(timer);
  testRuns.publish(jobId, run);
  await testRuns.save(jobId, run);
  testRuns.release(jobId);
}
