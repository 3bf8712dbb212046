import type { FileError, FileStat } from '@coilpad/contracts';
import { getServices, writeAtomically } from '../../services';
import { exclusively, fileChanges, giveNotice } from './changes';
import { keepVersion } from './keeping/history';
import type { WriteReason } from './keeping/versions';
import { absolutePath, statEntry } from './listing';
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

/** Puts what `current` describes into the history, then swaps the new bytes in. */
export async function replaceBytes(
  projectId: string,
  path: string,
  bytes: Uint8Array,
  current: FileStat | null,
  reason: WriteReason,
): Promise<void> {
  if (current?.kind === 'folder') throw new Error(`“${baseName(path)}” is a folder.`);
  if (current) {
    await keepVersion(projectId, path, { reason, oldSize: current.size, newSize: bytes.length });
  } else {
    await makeParents(projectId, path);
  }
  await writeAtomically(absolutePath(projectId, path), bytes);
}

/** Creates or replaces a file atomically, with any missing folders. Replaced bytes go to history. */
export async function writeFile(
  projectId: string,
  path: string,
  bytes: Uint8Array,
  reason: WriteReason,
): Promise<void> {
  const change = { kind: 'written', projectId, path, reason } as const;
  await giveNotice(change);
  await exclusively(async () => {
    const current = await statEntry(projectId, path);
    await replaceBytes(projectId, path, bytes, current, reason);
    fileChanges.emit(current ? change : { kind: 'created', projectId, path });
  });
}
