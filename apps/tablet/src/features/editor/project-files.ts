import type { FileEntry } from '@coilpad/contracts';
import { PACKAGES_FOLDER, readTextFile, walkProject, type UneditableFile } from '../files';
import { buffers, textOf } from './documents/buffers';
import { findTab } from './documents/tabs-store';

/** Folders whose contents tools write, and not the user. */
const MACHINE_FOLDERS = new Set([PACKAGES_FOLDER, '.git', '__pycache__']);

/** The files that search, quick open and completion know, in order of path. */
export async function listOwnFiles(projectId: string): Promise<FileEntry[]> {
  const entries = await walkProject(projectId);
  return entries
    .filter(({ kind }) => kind === 'file')
    .filter(({ path }) => !path.split('/').some((name) => MACHINE_FOLDERS.has(name)))
    .sort((first, second) => (first.path < second.path ? -1 : 1));
}

/** A file's text as the user sees it, saved or not, or why it has none. */
export async function readCurrentText(
  projectId: string,
  path: string,
): Promise<{ kind: 'text'; text: string } | UneditableFile> {
  const tab = findTab(path);
  const buffer = tab && buffers.get(tab.id);
  if (buffer) return { kind: 'text', text: textOf(buffer) };
  return readTextFile(projectId, path, tab?.encoding);
}
