import type { WaitingEvent } from '@coilpad/contracts';
import { create } from 'zustand';
import { createSerialQueue, defineRecords, projectDataFolder } from '../../services';
import { isFinished, jobSchema, type Job } from './job';

/** The job that has the runtime. It is still `queued` while its files are made ready. */
export interface Activity {
  jobId: string;
  waiting: WaitingEvent['waiting'] | null;
  stopping: boolean;
  /** It will not end by itself, like a prompt or a paused debugger. */
  holdsRuntime: boolean;
}

interface JobState {
  /** This launch's jobs, and the stored ones once something has asked for them. */
  jobs: ReadonlyMap<string, Job>;
  historyLoaded: boolean;
  activity: Activity | null;
  needsRestart: boolean;
  /** The job in the Editor's pane. */
  shownJobId: string | null;
}

export const useJobStore = create<JobState>(() => ({
  jobs: new Map(),
  historyLoaded: false,
  activity: null,
  needsRestart: false,
  shownJobId: null,
}));

const format = { noun: 'job', version: 1, schema: jobSchema };
const finishedRecords = defineRecords({ ...format, kind: 'job' });
/** Kept apart, so that a launch reads none of the history. */
const unfinishedRecords = defineRecords({ ...format, kind: 'unfinished-job' });
const inOrder = createSerialQueue();

/** Holds the job's output and its copies of the inputs, and goes when the job is deleted. */
export function jobDataFolder(job: Pick<Job, 'id' | 'projectId'>): string {
  return `${projectDataFolder(job.projectId)}/jobs/${job.id}`;
}

export function getJob(jobId: string): Job | undefined {
  return useJobStore.getState().jobs.get(jobId);
}

/** Null unless the job is the one that has the runtime. */
export function useActivity(jobId: string): Activity | null {
  return useJobStore(({ activity }) => (activity?.jobId === jobId ? activity : null));
}

/** Does nothing unless the job is the one that has the runtime. */
export function updateActivity(jobId: string, patch: Partial<Activity>): void {
  const { activity } = useJobStore.getState();
  if (activity?.jobId === jobId) useJobStore.setState({ activity: { ...activity, ...patch } });
}

/** Shows the job as it is now, without storing it. */
export function publishJob(job: Job): void {
  useJobStore.setState(({ jobs }) => ({ jobs: new Map(jobs).set(job.id, job) }));
}

export function storeJob(job: Job): Promise<void> {
  return inOrder(async () => {
    if (!isFinished(job)) return unfinishedRecords.write(job.id, job);
    await finishedRecords.write(job.id, job);
    await unfinishedRecords.remove(job.id);
  });
}

export function forgetJobs(ids: string[]): Promise<void> {
  return inOrder(async () => {
    await unfinishedRecords.remove(...ids);
    await finishedRecords.remove(...ids);
    const jobs = new Map(useJobStore.getState().jobs);
    ids.forEach((id) => jobs.delete(id));
    useJobStore.setState({ jobs });
  });
}

function addStored(stored: Job[]): void {
  useJobStore.setState(({ jobs }) => ({
    jobs: new Map([...stored.map((job) => [job.id, job] as const), ...jobs]),
  }));
}

export function loadHistory(): Promise<void> {
  return inOrder(async () => {
    if (useJobStore.getState().historyLoaded) return;
    addStored(await finishedRecords.readAll());
    useJobStore.setState({ historyLoaded: true });
  });
}

/** The jobs that were queued or running when the app last ended. */
export async function readCutOffJobs(): Promise<Job[]> {
  const cutOff: Job[] = [];
  for (const job of await unfinishedRecords.readAll()) {
    if (await finishedRecords.read(job.id)) await unfinishedRecords.remove(job.id);
    else cutOff.push(job);
  }
  return cutOff;
}
