import fc from 'fast-check';
import { parseArguments } from './arguments';
import { formatDuration } from './format-duration';
import { advance, isFinished, newJob, type JobStep } from './job';
import { filterJobs } from './job-filter';

const plan = {
  id: 'a',
  projectId: 'p',
  scriptPath: 'main.py',
  args: [],
  inputFiles: [],
  kind: null,
  options: {},
  rerunOf: null,
};

test('a job only moves forward, and its duration is its end less its start', () => {
  const allowed = ['queued running', 'queued stopped'].concat(
    ['succeeded', 'failed', 'stopped'].map((status) => `running ${status}`),
  );
  const step: fc.Arbitrary<JobStep> = fc.oneof(
    fc.constantFrom<JobStep>({ type: 'begin' }, { type: 'stop' }),
    fc.constantFrom(0, 1, -9, null).map((exitCode): JobStep => ({ type: 'exit', exitCode })),
  );
  fc.assert(
    fc.property(fc.array(fc.tuple(step, fc.nat())), (steps) => {
      let job = newJob(plan, 0);
      for (const [taken, now] of steps) {
        const next = advance(job, taken, now);
        if (next !== job) expect(allowed).toContain(`${job.status} ${next.status}`);
        job = next;
        const { startedAt, endedAt } = job;
        expect(job.status === 'succeeded').toBe(job.exitCode === 0);
        expect(endedAt !== null).toBe(isFinished(job));
        expect(job.durationMs).toBe(
          startedAt === null || endedAt === null ? null : endedAt - startedAt,
        );
        expect(job.durationMs ?? 0).toBeGreaterThanOrEqual(0);
      }
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('jobs list newest first, by status and project', () => {
  const jobs = [
    { ...newJob({ ...plan, id: 'old' }, 1), status: 'failed' as const },
    { ...newJob({ ...plan, id: 'new', projectId: 'q' }, 3), status: 'failed' as const },
    newJob({ ...plan, id: 'middle' }, 2),
  ];
  const ids = (status: 'failed' | null, projectId: string | null) =>
    filterJobs(jobs, { status, projectId }).map((job) => job.id);
  expect(ids(null, null)).toEqual(['new', 'middle', 'old']);
  expect(ids('failed', null)).toEqual(['new', 'old']);
  expect(ids('failed', 'p')).toEqual(['old']);
});

test.each([
  ['', []],
  ['  --top 5 ', ['--top', '5']],
  [`"Q1 sales.csv" 'a "b"' c\\ d ""`, ['Q1 sales.csv', 'a "b"', 'c d', '']],
  ['$HOME *.py #1 Zoë', ['$HOME', '*.py', '#1', 'Zoë']],
])('the arguments %j are split as a shell would', (text, args) => {
  expect(parseArguments(text)).toEqual({ args });
});

test.each([
  [/quote is not closed/, "it's"],
  [/backslash/, 'a\\'],
  [/null character/, "$'\\0'"],
  [/32,000 characters/, 'x'.repeat(32_001)],
])('bad arguments are refused with %s', (cause, text) => {
  expect(parseArguments(text)).toEqual({ problem: expect.stringMatching(cause) });
});

test('durations never round up into the next unit', () => {
  expect([0, 999, 1000, 59_999, 185_000, 3_720_000].map(formatDuration)).toEqual([
    '0 ms',
    '999 ms',
    '1.0 s',
    '59.9 s',
    '3 min 05 s',
    '1 h 02 min',
  ]);
});
