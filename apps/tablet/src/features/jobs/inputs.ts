import type { PickedFile } from '@coilpad/contracts';
import { describeError, getServices } from '../../services';
import {
  absolutePath,
  baseName,
  composed,
  deleteEntry,
  freeName,
  inScratchFolder,
  listFolder,
  moveEntry,
  placeEntry,
  sameBytes,
  sameName,
} from '../files';
import type { Job } from './job';
import { jobDataFolder } from './job-store';

const INPUTS_FOLDER = 'inputs';

/** Bytes of two files compared at a time, so that a large input is never held in memory. */
const COMPARED_BYTES = 1024 * 1024;

/** A file to hand to a job: one in the project, one just picked, or an earlier job's copy. */
export type Attachment = { name: string } & (
  | { source: 'project'; path: string }
  | { source: 'picker'; file: PickedFile }
  | { source: 'job'; jobId: string }
);

/** Where a script finds the attachment. */
export function inputPath(name: string): string {
  return `${INPUTS_FOLDER}/${name}`;
}

/**
 * Adds a file under a name that `inputs/` can hold. It takes the place of the same project file,
 * or of an earlier run's copy by that name. Any other clash gets a suffix.
 */
export function attach(inputs: Attachment[], added: Attachment): Attachment[] {
  // Composed, as a keyboard types it: on Android a script must spell the name byte for byte.
  const name = composed(added.name).replace(/[/\\:\p{Cc}]|^[.\s]*$/gu, '_');
  const replaced = inputs.find((input) =>
    input.source === 'project'
      ? added.source === 'project' && added.path === input.path
      : input.source === 'job' && sameName(input.name, name),
  );
  const taken = inputs.filter((input) => input !== replaced).map((input) => input.name);
  const named = { ...added, name: freeName(name, taken) };
  return replaced
    ? inputs.map((input) => (input === replaced ? named : input))
    : [...inputs, named];
}

export function attachmentsOf(job: Job): Attachment[] {
  return job.inputFiles.map((path) => ({ name: baseName(path), source: 'job', jobId: job.id }));
}

async function copyAttachment(projectId: string, input: Attachment, to: string): Promise<void> {
  if (input.source === 'picker') return input.file.copyTo(to);
  const { files } = getServices();
  const [from, absence] =
    input.source === 'project'
      ? [absolutePath(projectId, input.path), 'It is no longer in this project.']
      : [
          `${jobDataFolder({ id: input.jobId, projectId })}/${inputPath(input.name)}`,
          'The copy from its last run is gone. Attach it again.',
        ];
  if ((await files.stat(from))?.kind !== 'file') throw new Error(absence);
  await files.copy(from, to);
}

/** Makes the job's folder, with its own copy of each attachment as that is now. */
export async function keepInputs(job: Job, inputs: readonly Attachment[]): Promise<void> {
  const folder = jobDataFolder(job);
  await getServices().files.makeFolder(`${folder}/${INPUTS_FOLDER}`);
  for (const input of inputs) {
    try {
      await copyAttachment(job.projectId, input, `${folder}/${inputPath(input.name)}`);
    } catch (cause) {
      throw new Error(`“${input.name}” cannot be attached. ${describeError(cause)}`, { cause });
    }
  }
}

async function sameContents(first: string, second: string): Promise<boolean> {
  const { files } = getServices();
  const [one, other] = await Promise.all([files.stat(first), files.stat(second)]);
  if (one?.kind !== 'file' || other?.kind !== 'file' || one.size !== other.size) return false;
  for (let offset = 0; offset < one.size; offset += COMPARED_BYTES) {
    const range = { offset, length: COMPARED_BYTES };
    if (!sameBytes(await files.read(first, range), await files.read(second, range))) return false;
  }
  return true;
}

/** The paths in `inputs/`. A folder spelled `Inputs` is renamed, since scripts see the case. */
async function listInputsFolder(projectId: string): Promise<string[]> {
  const root = await listFolder(projectId, '');
  const folder = root.find((entry) => sameName(entry.path, INPUTS_FOLDER));
  if (!folder) return [];
  if (folder.kind === 'file') {
    throw new Error(`Attachments go in a folder named inputs. Rename the file “${folder.path}”.`);
  }
  await moveEntry(projectId, folder.path, INPUTS_FOLDER);
  return (await listFolder(projectId, INPUTS_FOLDER)).map((entry) => entry.path);
}

/** Puts the job's copies in `inputs/`. A different file in the way goes to Recently deleted. */
export async function placeInputs(job: Job, onDisplaced: (path: string) => void): Promise<void> {
  if (job.inputFiles.length === 0) return;
  const { projectId } = job;
  const present = await listInputsFolder(projectId);
  for (const path of job.inputFiles) {
    const copy = `${jobDataFolder(job)}/${path}`;
    const occupant = present.find((other) => sameName(other, path));
    if (occupant === path && (await sameContents(copy, absolutePath(projectId, path)))) continue;
    await inScratchFolder(async (scratch) => {
      await getServices().files.copy(copy, `${scratch}/input`);
      if (occupant) {
        await deleteEntry(projectId, occupant);
        onDisplaced(occupant);
      }
      await placeEntry(projectId, `${scratch}/input`, path, 'file');
    });
  }
}
