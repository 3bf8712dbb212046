import type { WorkbenchCommand } from '@coilpad/contracts';
import { reportError, toast } from '../../components';
import { getServices } from '../../services';
import { saveAll } from '../editor';
import type { Job } from './job';
import { JobRun } from './job-run';
import { updateActivity, useJobStore } from './job-store';

const waitingRuns: JobRun[] = [];
let active: { run: JobRun; ended: Promise<void> } | null = null;

/** Takes a job that is already stored. It begins once every earlier job has ended. */
export function enqueue(job: Job): void {
  waitingRuns.push(new JobRun(job));
  if (!active) void workThroughQueue();
}

async function workThroughQueue(): Promise<void> {
  const { device } = getServices();
  device.keepAwake(true);
  for (let run; (run = waitingRuns.shift());) {
    useJobStore.setState({
      activity: { jobId: run.job.id, waiting: null, stopping: false, holdsRuntime: false },
    });
    active = { run, ended: executeRun(run).catch(reportError) };
    await active.ended;
  }
  active = null;
  useJobStore.setState({ activity: null });
  device.keepAwake(false);
}

async function executeRun(run: JobRun): Promise<void> {
  if (useJobStore.getState().needsRestart) {
    return run.cancel('This job did not run, because Python needed a restart.');
  }
  await run.execute();
  if (useJobStore.getState().needsRestart && !(await saveAll())) {
    toast('An open file could not be saved. Sort that out before you close Coilpad.', 'error');
  }
}

/** Stops a running job or cancels a queued one. Resolves once it has ended. */
export async function stopJob(jobId: string): Promise<void> {
  const index = waitingRuns.findIndex((run) => run.job.id === jobId);
  if (index >= 0) {
    await waitingRuns.splice(index, 1)[0]?.cancel('This job was cancelled before it began.');
  } else if (active?.run.job.id === jobId) {
    active.run.stop();
    await active.ended;
  }
}

/** Answers `input()`, or with null ends the input. A secret answer is neither shown nor stored. */
export function answerJob(jobId: string, answer: string | null): void {
  const { activity } = useJobStore.getState();
  if (activity?.jobId !== jobId || !activity.waiting) return;
  const { python } = getServices();
  active?.run.echo('stdout', activity.waiting === 'secret' ? '\n' : `${answer ?? ''}\n`);
  updateActivity(jobId, { waiting: null });
  if (answer === null) python.endInput(jobId);
  else python.sendInput(jobId, `${answer}\n`);
}

/** Raises `KeyboardInterrupt` in the job, which also ends a wait for input. */
export function interruptJob(jobId: string): void {
  updateActivity(jobId, { waiting: null });
  getServices().python.interrupt(jobId);
}

export function sendJobCommand(jobId: string, command: WorkbenchCommand): void {
  getServices().python.sendCommand(jobId, command);
}

/** While a job holds the runtime, starting another offers to stop it first. */
export function setHoldsRuntime(jobId: string, holdsRuntime: boolean): void {
  updateActivity(jobId, { holdsRuntime });
}
