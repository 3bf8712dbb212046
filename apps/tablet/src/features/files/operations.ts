import type { FileStat } from '@coilpad/contracts';
import { getServices } from '../../services';
import { exclusively, fileChanges, giveNotice } from './changes';
import { moveHistory } from './keeping/history';
import { moveToDeleted, type DeletedItem } from './keeping/recently-deleted';
import { absolutePath, namesIn, statEntry } from './listing';
import { freeName, nameProblem, sameName } from './names';
import { baseName, isWithin, joinPath, parentOf } from './paths';
import { inScratchFolder } from './scratch';
import { existingEntry, makeParents } from './writing';

/** Throws unless `path` is a good name that nothing in its folder has, `except` aside. */
async function claimPath(projectId: string, path: string, except?: string): Promise<void> {
  const folder = parentOf(path);
  await makeParents(projectId, path);
  const names = await namesIn(projectId, folder);
  const siblings = names.filter((name) => joinPath(folder, name) !== except);
  const problem = nameProblem(baseName(path), siblings);
  if (problem) throw new Error(problem);
}

function createEntry(
  projectId: string,
  path: string,
  make: (location: string) => Promise<void>,
): Promise<void> {
  return exclusively(async () => {
    await claimPath(projectId, path);
    await make(absolutePath(projectId, path));
    fileChanges.emit({ kind: 'created', projectId, path });
  });
}

/** Creates an empty file. Rejects with the cause if the name is bad or taken. */
export function createFile(projectId: string, path: string): Promise<void> {
  const { files } = getServices();
  return createEntry(projectId, path, (location) => files.write(location, new Uint8Array()));
}

export function createFolder(projectId: string, path: string): Promise<void> {
  return createEntry(projectId, path, (location) => getServices().files.makeFolder(location));
}

/** Renames or moves a file or folder, with its history. It never replaces anything. */
export async function moveEntry(projectId: string, path: string, to: string): Promise<void> {
  if (path === to) return;
  if (isWithin(to, path)) throw new Error('A folder cannot be moved into itself.');
  const change = { kind: 'moved', projectId, path, to } as const;
  await giveNotice(change);
  await exclusively(async () => {
    const { files } = getServices();
    await existingEntry(projectId, path);
    await claimPath(projectId, to, path);
    let source = absolutePath(projectId, path);
    if (sameName(path, to) && (await statEntry(projectId, to))) {
      // A volume that ignores case counts the new spelling as taken, so go by way of a third name.
      const spare = freeName(baseName(to), await namesIn(projectId, parentOf(to)));
      const between = absolutePath(projectId, joinPath(parentOf(to), spare));
      await files.move(source, between);
      source = between;
    }
    await files.move(source, absolutePath(projectId, to));
    // The move has happened, and is reported so even if some versions stay under the old name.
    await moveHistory(projectId, path, to).catch(() => undefined);
    fileChanges.emit(change);
  });
}

/** Finds or creates a folder, taking the spelling of one that exists and avoiding a file's name. */
async function settleFolder(projectId: string, wanted: string): Promise<string> {
  if (wanted === '') return '';
  const { files } = getServices();
  const parent = await settleFolder(projectId, parentOf(wanted));
  const siblings = await files.list(absolutePath(projectId, parent));
  const name = baseName(wanted);
  const found = siblings.find(({ kind, path }) => kind === 'folder' && sameName(path, name));
  const names = siblings.map(({ path }) => path);
  const folder = joinPath(parent, found?.path ?? freeName(name, names, 'folder'));
  if (!found) await files.makeFolder(absolutePath(projectId, folder));
  return folder;
}

/**
 * Moves a finished file or folder from elsewhere in the sandbox to `wanted`, or beside it under a
 * suffixed name if that is taken. Resolves to the path that it got.
 */
export function placeEntry(
  projectId: string,
  location: string,
  wanted: string,
  kind: FileStat['kind'],
): Promise<string> {
  return exclusively(async () => {
    const folder = await settleFolder(projectId, parentOf(wanted));
    const name = freeName(baseName(wanted), await namesIn(projectId, folder), kind);
    const path = joinPath(folder, name);
    await getServices().files.move(location, absolutePath(projectId, path));
    fileChanges.emit({ kind: 'created', projectId, path });
    return path;
  });
}

/** Copies a file or folder beside itself, whole or not at all. Resolves to the copy's path. */
export async function duplicateEntry(projectId: string, path: string): Promise<string> {
  const { files } = getServices();
  await giveNotice({ kind: 'read', projectId, path });
  const { kind } = await existingEntry(projectId, path);
  const source = absolutePath(projectId, path);
  const contents = kind === 'folder' ? await files.walk(source) : [];
  return inScratchFolder(async (scratch) => {
    const copy = `${scratch}/copy`;
    for (const entry of [{ kind, path: '' }, ...contents]) {
      if (entry.kind === 'folder') await files.makeFolder(joinPath(copy, entry.path));
      else await files.copy(joinPath(source, entry.path), joinPath(copy, entry.path));
    }
    return placeEntry(projectId, copy, path, kind);
  });
}

async function removeEntry<Result>(
  projectId: string,
  path: string,
  remove: (stat: FileStat) => Promise<Result>,
): Promise<Result> {
  if (path === '') throw new Error('Delete a whole project from the Projects list.');
  const change = { kind: 'deleted', projectId, path } as const;
  await giveNotice(change);
  return exclusively(async () => {
    const result = await remove(await existingEntry(projectId, path));
    fileChanges.emit(change);
    return result;
  });
}

/** Moves a file or folder to Recently deleted, whatever its size. */
export function deleteEntry(projectId: string, path: string): Promise<DeletedItem> {
  return removeEntry(projectId, path, (stat) => moveToDeleted(projectId, path, stat));
}

/** Deletes with no way back. */
export function destroyEntry(projectId: string, path: string): Promise<void> {
  const { files } = getServices();
  return removeEntry(projectId, path, () => files.remove(absolutePath(projectId, path)));
}
