import { reportError } from '../../components';
import { getServices } from '../../services';
import { beforeProjectDelete, getOpenProjectId, onOpenProjectChange } from '../projects';
import { advance, type Job } from './job';
import { addClosingLine, lastOutputTime } from './job-output';
import { stopJob } from './job-queue';
import {
  forgetJobs,
  jobDataFolder,
  loadHistory,
  readCutOffJobs,
  storeJob,
  useJobStore,
} from './job-store';
import { forgetRunSettings } from './run-settings';

async function closeCutOffJob(job: Job): Promise<void> {
  if (job.startedAt === null) {
    await addClosingLine(job, 'Coilpad was closed before this job could begin.');
    return storeJob(advance(job, { type: 'stop' }, Date.now()));
  }
  const endedAt = (await lastOutputTime(job)) ?? job.startedAt;
  const truncated = await addClosingLine(job, 'Coilpad was closed while this job was running.');
  return storeJob({ ...advance(job, { type: 'exit', exitCode: null }, endedAt), truncated });
}

export async function deleteJob(job: Job): Promise<void> {
  await stopJob(job.id);
  await getServices().files.remove(jobDataFolder(job));
  await forgetJobs([job.id]);
}

/** Their files go with the project's data folder. */
async function deleteJobsOf(projectId: string): Promise<void> {
  await loadHistory();
  const ids = [...useJobStore.getState().jobs.values()]
    .filter((job) => job.projectId === projectId)
    .map((job) => job.id);
  await Promise.all(ids.map(stopJob));
  await forgetJobs(ids);
  await forgetRunSettings(projectId);
}

function followOpenProject(): void {
  useJobStore.setState({ shownJobId: null });
  if (getOpenProjectId()) getServices().python.warmUp();
}

export async function startJobs(): Promise<void> {
  beforeProjectDelete(deleteJobsOf);
  onOpenProjectChange(followOpenProject);
  followOpenProject();
  for (const job of await readCutOffJobs()) await closeCutOffJob(job).catch(reportError);
}
