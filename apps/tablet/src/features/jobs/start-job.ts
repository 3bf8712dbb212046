import { confirm, reportError } from '../../components';
import { showPane } from '../editor';
import { parseArguments } from './arguments';
import { createJob, type JobRequest } from './create-job';
import type { RunMode } from './extensions';
import { jobTitle, type Job } from './job';
import { stopJob } from './job-queue';
import { getJob, useJobStore } from './job-store';
import { readRunSettings, rememberRunSettings, type RunSettings } from './run-settings';

export const JOB_PANE = 'job';

export function showJobInEditor(jobId: string): void {
  useJobStore.setState({ shownJobId: jobId });
  showPane(JOB_PANE);
}

/**
 * Creates a job and shows it, first offering to stop one that holds the runtime. Resolves to
 * undefined if the user declines or the free tier is used up, and rejects with a message for them.
 */
export async function startJob(
  request: JobRequest,
  show: (jobId: string) => void = showJobInEditor,
): Promise<Job | undefined> {
  const { activity } = useJobStore.getState();
  const holder = activity?.holdsRuntime && !activity.stopping ? getJob(activity.jobId) : undefined;
  if (holder && !(await confirmStop(holder))) return undefined;
  const job = await createJob(request);
  if (!job) return undefined;
  if (holder) void stopJob(holder.id);
  show(job.id);
  return job;
}

function confirmStop(holder: Job): Promise<boolean> {
  return confirm({
    title: `Stop “${jobTitle(holder)}”?`,
    message: 'Python runs one job at a time, and this one is waiting for you.',
    confirmLabel: 'Stop and run',
  });
}

/** Starts what the Run sheet describes, and remembers it for that script. */
export async function startWithSettings(
  projectId: string,
  settings: RunSettings,
  mode?: RunMode,
): Promise<Job | undefined> {
  const parsed = parseArguments(settings.argumentText);
  if ('problem' in parsed) throw new Error(parsed.problem);
  const job = await startJob({
    projectId,
    entry: settings.entry,
    args: parsed.args,
    inputs: settings.inputs,
    options: mode?.options,
    kind: mode?.label,
  });
  if (job) await rememberRunSettings(job, settings).catch(reportError);
  return job;
}

/** Starts `entry` with the arguments and attachments that the Run sheet would show for it. */
export async function startWithLastSettings(
  projectId: string,
  entry: string,
  mode?: RunMode,
): Promise<void> {
  await startWithSettings(projectId, await readRunSettings(projectId, entry), mode);
}
