import { confirm, toast } from '../../components';
import { getServices } from '../../services';
import { openFile } from '../editor';
import { baseName, shareText, statEntry } from '../files';
import { openProject } from '../projects';
import { deleteJob } from './housekeeping';
import { isFinished, jobTitle, type Job } from './job';
import { readOutputText } from './job-output';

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

/** Returns `main` for `src/main.py`, and the empty string for a job with no script. */
export function getScriptStem(job: Job): string {
  return baseName(job.scriptPath).replace(/\.py$/i, '');
}

export async function shareOutput(job: Job): Promise<void> {
  const name = getScriptStem(job) || 'job';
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
