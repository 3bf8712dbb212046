import type { FileEntry } from '@coilpad/contracts';
import {
  isPythonPath,
  isWithin,
  PACKAGES_FOLDER,
  readTextFile,
  walkProject,
  type UneditableFile,
} from '../files';
import { buffers, textOf } from './documents/buffers';
import { findTab } from './documents/tabs-store';

/** Directories whose contents tools write, and not the user. */
const GENERATED_DIRECTORIES = new Set([PACKAGES_FOLDER, '.git', '__pycache__']);

function isOwnPath(path: string): boolean {
  return !path.split('/').some((name) => GENERATED_DIRECTORIES.has(name));
}

/** The files that search and quick open cover, in order of path. */
export async function listOwnFiles(projectId: string): Promise<FileEntry[]> {
  const entries = await walkProject(projectId);
  return entries
    .filter(({ kind }) => kind === 'file')
    .filter(({ path }) => isOwnPath(path))
    .sort((first, second) => (first.path < second.path ? -1 : 1));
}

/** The importable modules' paths. The project's own come last, as they shadow installed ones. */
export async function listModulePaths(projectId: string): Promise<string[]> {
  const entries = await walkProject(projectId);
  const paths = entries
    .filter(({ kind, path }) => kind === 'file' && isPythonPath(path))
    .map(({ path }) => path);
  return [...paths.filter((path) => isWithin(path, PACKAGES_FOLDER)), ...paths.filter(isOwnPath)];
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
