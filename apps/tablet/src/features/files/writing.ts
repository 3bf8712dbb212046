import type { FileError, FileStat } from '@coilpad/contracts';
import { getServices, writeAtomically } from '../../services';
import { exclusively, fileChanges, giveNotice, type FileChange } from './changes';
import { keepVersion } from './keeping/history';
import type { WriteReason } from './keeping/versions';
import { absolutePath, statEntry } from './listing';
import { assertNoNameConflict } from './name-conflicts';
import { baseName, parentOf } from './paths';

/** Rejects with the code `not-found` where nothing exists. */
export async function existingEntry(projectId: string, path: string): Promise<FileStat> {
  const stat = await statEntry(projectId, path);
  if (stat) return stat;
  const subject = path === '' ? 'This project' : `“${baseName(path)}”`;
  const error = new Error(`${subject} no longer exists.`);
  throw Object.assign(error, { code: 'not-found' as const }) satisfies FileError;
}

/** Creates the folders above `path`, but never brings a deleted project back. */
export async function makeParents(projectId: string, path: string): Promise<void> {
  await existingEntry(projectId, '');
  await getServices().files.makeFolder(absolutePath(projectId, parentOf(path)));
}

/** Adds the `current` file to the history, or validates a new `path` and creates its parents. */
export async function prepareWrite(
  projectId: string,
  path: string,
  current: FileStat | null,
  write: { reason: WriteReason; newSize: number },
): Promise<void> {
  if (current?.kind === 'folder') throw new Error(`“${baseName(path)}” is a folder.`);
  if (current) return keepVersion(projectId, path, { ...write, oldSize: current.size });
  await assertNoNameConflict(projectId, path);
  await makeParents(projectId, path);
}

async function replaceContent(
  change: Extract<FileChange, { kind: 'written' }>,
  newSize: number,
  swapIn: (target: string) => Promise<void>,
): Promise<void> {
  const { projectId, path, reason } = change;
  await giveNotice(change);
  await exclusively(async () => {
    const current = await statEntry(projectId, path);
    await prepareWrite(projectId, path, current, { reason, newSize });
    await swapIn(absolutePath(projectId, path));
    fileChanges.emit(current ? change : { kind: 'created', projectId, path });
  });
}

/** Creates or replaces a file atomically, with any missing folders. Replaced bytes go to history. */
export function writeFile(
  projectId: string,
  path: string,
  bytes: Uint8Array,
  reason: WriteReason,
): Promise<void> {
  return replaceContent({ kind: 'written', projectId, path, reason }, bytes.length, (target) =>
    writeAtomically(target, bytes),
  );
}

/** As `writeFile`, but moves in a finished file from `location` in the sandbox, unread. */
export async function moveFileIn(
  projectId: string,
  path: string,
  location: string,
  reason: WriteReason,
): Promise<void> {
  const { files } = getServices();
  const size = (await files.stat(location))?.size ?? 0;
  await replaceContent({ kind: 'written', projectId, path, reason }, size, (target) =>
    files.replace(location, target),
  );
}
