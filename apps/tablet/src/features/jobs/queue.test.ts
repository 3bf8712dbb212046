import type { Services } from '@coilpad/contracts';
import fc from 'fast-check';
import {
  createScriptedRuntime,
  NEVER_ENDING,
  type Script,
  type ScriptedRuntime,
} from '../../../../../test/fakes/scripted-runtime';
import { installTestServices } from '../../../../../test/fakes/services';
import { confirm, reportError, toast } from '../../components';
import { projectDataFolder, projectFolder } from '../../services';
import { saveAll } from '../editor';
import { fileChanges, writeFile } from '../files';
import { beforeProjectDelete } from '../projects';
import { createJob, requestToRerun, type JobRequest } from './create-job';
import { extendJobs, useJobExtensions } from './extensions';
import { deleteJob, startJobs } from './housekeeping';
import { attach, type Attachment } from './inputs';
import { isFinished, type Job } from './job';
import { readOutputText } from './job-output';
import { setHoldsRuntime, stopJob } from './job-queue';
import { getJob, loadHistory, useJobStore } from './job-store';
import { startJob } from './start-job';

const mockCount = jest.fn();
jest.mock('../../components', () => ({
  confirm: jest.fn(),
  reportError: jest.fn(),
  textVariants: {},
  toast: jest.fn(),
}));
jest.mock('../editor', () => ({ saveAll: jest.fn() }));
jest.mock('../unlock', () => ({
  runCounted: (_counter: string, action: (count: unknown) => unknown) => action(mockCount),
}));
jest.mock('../projects', () => ({
  beforeProjectDelete: jest.fn(),
  getOpenProjectId: jest.fn(),
  onOpenProjectChange: jest.fn(),
}));

const FLOOD = Array.from({ length: 500_000 }, (_, line) => `${line}\n`).join('');
const SCRIPTS: Record<string, Script> = {
  'ok.py': { events: [{ stream: 'stdout', text: 'done\n' }, { exitCode: 0 }] },
  'bad.py': { events: [{ exitCode: 2 }] },
  'flood.py': { events: [{ stream: 'stdout', text: FLOOD }, { exitCode: 0 }] },
  'loop.py': NEVER_ENDING,
  'deaf.py': { ...NEVER_ENDING, stoppedBy: 'kill' },
  'stuck.py': { ...NEVER_ENDING, stoppedBy: 'parking' },
};
const DATA: Attachment = { name: 'data.csv', source: 'project', path: 'data.csv' };

let services: Services;
let python: ScriptedRuntime;

const bytesOf = (text: string) => Uint8Array.from(Buffer.from(text));
const write = (path: string, text: string) =>
  services.files.write(`${projectFolder('p')}/${path}`, bytesOf(text));
const read = async (location: string) =>
  Buffer.from(await services.files.read(location)).toString();
const wait = (milliseconds = 10) => jest.advanceTimersByTimeAsync(milliseconds);
const statusOf = (job: Job) => getJob(job.id)?.status;
const forgetMemory = () => useJobStore.setState(useJobStore.getInitialState());

async function start(entry: string, more: Partial<JobRequest> = {}) {
  const job = (await createJob({ projectId: 'p', entry, ...more }))!;
  await wait();
  return job;
}

async function install() {
  python = createScriptedRuntime(SCRIPTS);
  services = installTestServices({ python });
  forgetMemory();
  useJobExtensions.setState({}, true);
  jest.clearAllMocks();
  jest.mocked(saveAll).mockResolvedValue(true);
  await services.files.makeFolder(projectFolder('p'));
  for (const entry of Object.keys(SCRIPTS)) await write(entry, '');
}

async function stopEverything() {
  const stopping = Promise.all([...useJobStore.getState().jobs.keys()].map(stopJob));
  await wait(4000);
  await stopping;
  expect(reportError).not.toHaveBeenCalled();
}

jest.useFakeTimers();
beforeEach(install);
afterEach(stopEverything);

test('jobs run one at a time and in order, whenever they are started and stopped', async () => {
  const action = fc.oneof(
    fc.constantFrom('ok.py', 'bad.py', 'loop.py', 'deaf.py'),
    fc.record({ stop: fc.nat(5) }),
    fc.constantFrom(0, 1, 2800, 3000),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(action, { maxLength: 20, size: 'max' }), async (actions) => {
      await install();
      const ids: string[] = [];
      for (const next of actions) {
        if (typeof next === 'number') await wait(next);
        else if (typeof next === 'object') void stopJob(ids[next.stop] ?? '');
        else ids.push((await createJob({ projectId: 'p', entry: next }))!.id);
        expect(ids.filter((id) => getJob(id)!.status === 'running').length).toBeLessThan(2);
      }
      await stopEverything();

      const began = python.starts.map(({ jobId }) => jobId);
      const shown = ids.map((id) => getJob(id)!);
      expect(began).toEqual(ids.filter((id) => began.includes(id)));
      expect(shown.every(isFinished)).toBe(true);
      expect(shown.filter((job) => job.status === 'failed' && job.exitCode !== 2)).toEqual([]);
      expect(mockCount).toHaveBeenCalledTimes(ids.length);
      forgetMemory();
      await loadHistory();
      expect(ids.map(getJob)).toEqual(shown);
    }),
    { seed: 4, numRuns: 40 },
  );
});

test('case 11: a job that only the kill ends is stopped within 3 s, and the next one waits for it', async () => {
  const keepAwake = jest.spyOn(services.device, 'keepAwake');
  const [deaf, next] = [await start('deaf.py'), await start('ok.py')];
  void stopJob(deaf.id);
  await wait(2900);
  expect([deaf, next].map(statusOf)).toEqual(['stopped', 'queued']);
  await wait(200);
  expect(statusOf(next)).toBe('succeeded');
  expect(keepAwake.mock.calls).toEqual([[true], [false]]);
});

test('once Python needs a restart, queued jobs stop and new ones are refused', async () => {
  const [stuck, next] = [await start('stuck.py'), await start('ok.py')];
  void stopJob(stuck.id);
  await wait(3100);
  expect([stuck, next].map(statusOf)).toEqual(['stopped', 'stopped']);
  expect(await readOutputText(next)).toMatch(/needed a restart/);
  await expect(start('ok.py')).rejects.toThrow(/needs a restart/);
  expect(mockCount).toHaveBeenCalledTimes(2);
});

test('a failed save is reported when Python needs a restart', async () => {
  const job = await start('stuck.py');
  jest.mocked(saveAll).mockResolvedValue(false);
  void stopJob(job.id);
  await wait(3100);
  expect(toast).toHaveBeenCalledWith(expect.stringContaining('could not be saved'), 'error');
});

test('a job that holds the runtime is stopped for a new one only if the user agrees', async () => {
  const holder = await start('loop.py');
  const show = jest.fn();
  setHoldsRuntime(holder.id, true);
  jest.mocked(confirm).mockResolvedValueOnce(false).mockResolvedValueOnce(true);
  expect(await startJob({ projectId: 'p', entry: 'ok.py' }, show)).toBeUndefined();
  expect(statusOf(holder)).toBe('running');

  const next = (await startJob({ projectId: 'p', entry: 'ok.py' }, show))!;
  await wait();
  expect([holder, next].map(statusOf)).toEqual(['stopped', 'succeeded']);
  expect(show.mock.calls).toEqual([[next.id]]);
  expect(mockCount).toHaveBeenCalledTimes(2);
});

test('case 14: ten floods each reopen with their last line and a notice', async () => {
  const floods = [];
  for (let round = 0; round < 10; round++) floods.push(await start('flood.py'));
  forgetMemory();
  await loadHistory();
  for (const job of floods) {
    const text = await readOutputText(job);
    expect(getJob(job.id)).toMatchObject({ status: 'succeeded', truncated: true });
    expect([text.slice(0, 17), text.slice(-8)]).toEqual(['[Output truncated', '\n499999\n']);
  }
});

test('a Start that cannot go ahead names the cause, and counts and keeps nothing', async () => {
  await expect(start('gone.py')).rejects.toThrow('“gone.py” is no longer in this project.');
  await expect(start('ok.py', { inputs: [DATA] })).rejects.toThrow(/“data.csv”.*no longer/);
  jest.mocked(saveAll).mockResolvedValueOnce(false);
  await expect(start('ok.py')).rejects.toThrow(/could not be saved/);
  expect(mockCount).not.toHaveBeenCalled();
  expect(await services.records.entries('')).toEqual([]);
  expect(await services.files.list(`${projectDataFolder('p')}/jobs`)).toEqual([]);
});

test('a queued job saves again as it begins, and fails by cause if its script has gone', async () => {
  const [loop, orphan, last] = [
    await start('loop.py'),
    await start('bad.py'),
    await start('ok.py'),
  ];
  await services.files.remove(`${projectFolder('p')}/bad.py`);
  jest.mocked(saveAll).mockClear();
  void stopJob(loop.id);
  await wait();
  expect([orphan, last].map(statusOf)).toEqual(['failed', 'succeeded']);
  expect(await readOutputText(orphan)).toMatch(/could not start.*bad\.py/);
  expect(saveAll).toHaveBeenCalledTimes(2);
});

test('each job gets its inputs as they were at Start, and a displaced file is kept', async () => {
  const placed = () => read(`${projectFolder('p')}/inputs/data.csv`);
  await write('data.csv', 'first');
  const first = await start('loop.py', { inputs: [DATA], args: ['-v'] });
  await write('data.csv', 'other');
  await start('ok.py', { inputs: [DATA] });
  await write('data.csv', 'third');
  expect(await placed()).toBe('first');
  void stopJob(first.id);
  await wait();
  expect(await placed()).toBe('other');

  await write('inputs/data.csv', 'edited by hand');
  const again = await start('loop.py', requestToRerun(first));
  expect(await placed()).toBe('first');
  expect(again.rerunOf).toBe(first.id);
  expect(python.starts.at(-1)).toMatchObject({
    args: ['-v'],
    cwd: projectFolder('p'),
    options: { inputFiles: ['inputs/data.csv'] },
  });
  expect(await readOutputText(again)).toContain('Recently deleted');
  const kept = (await services.files.walk(projectDataFolder('p')))
    .filter(({ kind }) => kind === 'file')
    .map(({ path }) => read(`${projectDataFolder('p')}/${path}`));
  expect(await Promise.all(kept)).toContain('edited by hand');
});

test('attachments get names that a folder can hold side by side', () => {
  const picked = (name: string) => ({ name, source: 'picker' }) as Attachment;
  const earlier: Attachment = { name: 'old.txt', source: 'job', jobId: 'j' };
  const added = [DATA, DATA, picked('DATA.csv'), picked('../a:b'), picked('e\u0301'), picked('..')];
  const inputs = [...added, picked('old.txt')].reduce(attach, [earlier]);
  expect(inputs.map(({ name }) => name)).toEqual([
    'old.txt',
    'data.csv',
    'DATA 2.csv',
    '.._a_b',
    '\u00e9',
    '_',
  ]);
  expect(inputs[0]?.source).toBe('picker');
});

test('a run lists and announces what the script writes, and not what the user saves', async () => {
  const heard = jest.fn();
  const unsubscribe = fileChanges.subscribe(heard);
  const job = await start('loop.py');
  await write('report.txt', 'new');
  await writeFile('p', 'notes.txt', bytesOf('typed meanwhile'), 'save');
  await wait(1100);
  expect(heard).toHaveBeenLastCalledWith({ kind: 'unknown', projectId: 'p' });
  await write('ok.py', 'rewritten');
  python.emit({ exitCode: 0 });
  await wait();
  expect(getJob(job.id)?.changedFiles).toEqual([
    { path: 'ok.py', change: 'changed' },
    { path: 'report.txt', change: 'created' },
  ]);
  unsubscribe();
});

test('an extension’s current options reach Python and are not stored', async () => {
  extendJobs('test', { currentOptions: () => ({ mode: 'debug' }) });
  const job = await start('ok.py');
  expect(python.starts[0]?.options).toMatchObject({ mode: 'debug' });
  expect(getJob(job.id)?.options).toEqual({});
});

test('a launch reads no history, and a damaged record hides no other', async () => {
  const job = await start('ok.py');
  await services.records.set('job/damaged', '{"version":1,');
  forgetMemory();
  const entries = jest.spyOn(services.records, 'entries');
  await startJobs();
  expect(entries.mock.calls).toEqual([['unfinished-job/']]);
  await loadHistory();
  expect([...useJobStore.getState().jobs.keys()]).toEqual([job.id]);
});

test('a job that is deleted just after its exit is not published again', async () => {
  const job = await start('loop.py');
  const walkSlowly = () => new Promise<never[]>((resolve) => setTimeout(resolve, 100, []));
  jest.spyOn(services.files, 'walk').mockImplementationOnce(walkSlowly);
  python.emit({ exitCode: 0 });
  await wait();
  const deletion = deleteJob(job);
  await wait(4000);
  await deletion;
  expect(getJob(job.id)).toBeUndefined();
});

test('deleting a job or its project stops it and leaves no record', async () => {
  await deleteJob(await start('ok.py'));
  expect(await services.files.list(`${projectDataFolder('p')}/jobs`)).toEqual([]);

  await start('ok.py');
  forgetMemory();
  await startJobs();
  await start('loop.py');
  await start('bad.py');
  const deleting = jest.mocked(beforeProjectDelete).mock.calls[0]![0]('p');
  await wait();
  await deleting;
  expect(python.starts.at(-1)?.entry).toBe('loop.py');
  expect(useJobStore.getState()).toMatchObject({ activity: null, jobs: new Map() });
  expect(await services.records.entries('')).toEqual([]);
});
