import { confirm, reportError, toast } from '../../components';
import { getServices } from '../../services';
import { openFile, showPane } from '../editor';
import { baseName, shareText, statEntry } from '../files';
import { openProject } from '../projects';
import { parseArguments } from './arguments';
import { createJob, type JobRequest } from './create-job';
import type { RunMode } from './extensions';
import { deleteJob } from './housekeeping';
import { isFinished, jobTitle, type Job } from './job';
import { readOutputText } from './job-output';
import { stopJob } from './job-queue';
import { getJob, useJobStore } from './job-store';
import { rememberRunSettings, type RunSettings } from './run-settings';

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

/** Shows a file in the Editor. A project that is closed opens first, as a coding session. */
export async function openJobFile(job: Job, path: string, line?: number): Promise<boolean> {
  // A script can print anything in the form of a traceback.
  const inProject = !path.split('/').includes('..');
  if (!inProject || (await statEntry(job.projectId, path))?.kind !== 'file') {
    toast(`“${path}” is not in this project now.`, 'warning');
    return false;
  }
  if (!(await openProject(job.projectId))) return false;
  await openFile(job.projectId, path, line === undefined ? undefined : { line });
  return true;
}

export async function copyOutput(job: Job): Promise<void> {
  await getServices().device.copyText(await readOutputText(job));
  toast('Output copied');
}

export async function shareOutput(job: Job): Promise<void> {
  const name = baseName(job.scriptPath).replace(/\.py$/i, '') || 'job';
  await shareText(`${name} output.txt`, await readOutputText(job));
}

/** Resolves to whether the job was deleted. */
export async function askToDeleteJob(job: Job): Promise<boolean> {
  const confirmed = await confirm({
    title: `Delete this run of ${jobTitle(job)}?`,
    message:
      (isFinished(job) ? '' : 'It will be stopped first. ') +
      'Its output and its copies of attached files go for good. Files in the project stay.',
    confirmLabel: 'Delete',
    destructive: true,
  });
  if (confirmed) await deleteJob(job);
  return confirmed;
}
