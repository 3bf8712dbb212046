import type { FileEntry, FileStat } from '@coilpad/contracts';
import { getServices, projectFolder } from '../../services';
import { nameKey } from './names';
import { joinPath } from './paths';

/** The sandbox path of something in a project. Throws for a path that would leave the project. */
export function absolutePath(projectId: string, path: string): string {
  if (path.startsWith('/') || path.split('/').includes('..')) {
    throw new Error(`“${path}” is outside the project.`);
  }
  return joinPath(projectFolder(projectId), path);
}

/** Null where nothing exists. */
export async function statEntry(projectId: string, path: string): Promise<FileStat | null> {
  return getServices().files.stat(absolutePath(projectId, path));
}

/** Pads numbers, so that `day2` sorts before `day10`. */
function sortKey({ kind, path }: FileEntry): string {
  const padded = nameKey(path).replace(/\d+/g, (digits) => digits.padStart(16, '0'));
  return `${kind === 'folder' ? 0 : 1}${padded}`;
}

/** A folder's own entries, folders first and then by name, with paths from the project's root. */
export async function listFolder(projectId: string, folder = ''): Promise<FileEntry[]> {
  const entries = await getServices().files.list(absolutePath(projectId, folder));
  return entries
    .map((entry) => ({ entry, key: sortKey(entry) }))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({ entry }) => ({ ...entry, path: joinPath(folder, entry.path) }));
}

/** The names in a folder, to check a new one against. */
export async function namesIn(projectId: string, folder: string): Promise<string[]> {
  const entries = await getServices().files.list(absolutePath(projectId, folder));
  return entries.map((entry) => entry.path);
}

/** Every file and folder of a project, each folder before its contents. */
export function walkProject(projectId: string): Promise<FileEntry[]> {
  return getServices().files.walk(projectFolder(projectId));
}
