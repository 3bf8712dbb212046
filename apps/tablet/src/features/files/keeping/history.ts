import type { FileEntry } from '@coilpad/contracts';
import { getServices, projectDataFolder } from '../../../services';
import { absolutePath } from '../listing';
import { baseName, joinPath, parentOf, pathAfterMove } from '../paths';
import { inScratchFolder } from '../scratch';
import {
  deservesVersion,
  REASON_LABELS,
  surplusAutosaves,
  type ComingWrite,
  type Version,
  type WriteReason,
} from './versions';

/** History mirrors the project, with a folder for each file. There is no index to damage. */
function historyFolder(projectId: string, path: string): string {
  return joinPath(projectDataFolder(projectId), 'history/v1', path);
}

export function versionLocation(projectId: string, version: Omit<Version, 'size'>): string {
  return `${historyFolder(projectId, version.path)}/@${version.replacedAt}-${version.reason}`;
}

function versionsAmong(entries: FileEntry[], folder: string): Version[] {
  return entries.flatMap(({ kind, path, size }) => {
    const [, time, reason = ''] = /^@(\d+)-(\w+)$/.exec(baseName(path)) ?? [];
    if (kind !== 'file' || !Object.hasOwn(REASON_LABELS, reason)) return [];
    const file = joinPath(folder, parentOf(path));
    return [{ path: file, replacedAt: Number(time), reason: reason as WriteReason, size }];
  });
}

/** The versions of every file at or below `path`. */
export async function versionsWithin(projectId: string, path: string): Promise<Version[]> {
  const { files } = getServices();
  const folder = historyFolder(projectId, path);
  return (await files.stat(folder)) ? versionsAmong(await files.walk(folder), path) : [];
}

/** Newest first. */
export async function listVersions(projectId: string, path: string): Promise<Version[]> {
  return (await versionsWithin(projectId, path))
    .filter((version) => version.path === path)
    .sort((first, second) => second.replacedAt - first.replacedAt);
}

export async function dropVersions(projectId: string, versions: Version[]): Promise<void> {
  for (const version of versions) {
    await getServices().files.remove(versionLocation(projectId, version));
  }
}

async function addVersion(projectId: string, path: string, write: ComingWrite): Promise<void> {
  const { files } = getServices();
  const versions = await listVersions(projectId, path);
  if (!deservesVersion(write, versions[0], Date.now())) return;
  const replacedAt = Math.max(Date.now(), (versions[0]?.replacedAt ?? 0) + 1);
  await inScratchFolder(async (scratch) => {
    await files.copy(absolutePath(projectId, path), `${scratch}/version`);
    await files.makeFolder(historyFolder(projectId, path));
    const location = versionLocation(projectId, { path, replacedAt, reason: write.reason });
    await files.replace(`${scratch}/version`, location);
  });
  await dropVersions(projectId, surplusAutosaves(versions));
}

/**
 * Keeps the file's present bytes ahead of a write. A replace does not go ahead without its
 * version, while the user's own typing matters more than the version before it.
 */
export async function keepVersion(
  projectId: string,
  path: string,
  write: ComingWrite,
): Promise<void> {
  try {
    await addVersion(projectId, path, write);
  } catch (error) {
    if (write.reason !== 'autosave' && write.reason !== 'save') throw error;
  }
}

/** Lets history follow a renamed file or folder, joining any that the new path already has. */
export async function moveHistory(projectId: string, from: string, to: string): Promise<void> {
  const { files } = getServices();
  const source = historyFolder(projectId, from);
  const target = historyFolder(projectId, to);
  if (!(await files.stat(source))) return;
  if (!(await files.stat(target))) {
    await files.makeFolder(parentOf(target));
    return files.move(source, target);
  }
  for (const version of await versionsWithin(projectId, from)) {
    const moved = { ...version, path: pathAfterMove(version.path, from, to) };
    await files.makeFolder(historyFolder(projectId, moved.path));
    await files.replace(versionLocation(projectId, version), versionLocation(projectId, moved));
  }
}
