import type { FileEntry, LocalFile } from '@coilpad/contracts';
import {
  absolutePath,
  baseName,
  composed,
  joinPath,
  nameKey,
  parentOf,
  walkProject,
} from '../../files';
import { isSyncable } from './held-files';

/** Files worked on at once, which hides the wait for each without holding many in memory. */
const BATCH_SIZE = 16;

export type ProjectEntry = FileEntry & LocalFile;

/**
 * Keys entries by composed path, which is how the project, a commit and a baseline are matched:
 * iOS may list `é` as two characters though it was written as one.
 */
export function byPath<Entry extends { path: string }>(entries: Entry[]): Map<string, Entry> {
  const keyed = new Map<string, Entry>();
  for (const entry of entries) {
    const key = composed(entry.path);
    if (key !== '' && isSyncable(key) && (key === entry.path || !keyed.has(key))) {
      keyed.set(key, entry);
    }
  }
  return keyed;
}

export async function readProjectSide(projectId: string): Promise<Map<string, ProjectEntry>> {
  const entries = await walkProject(projectId);
  return byPath(
    entries.map((entry) => ({ ...entry, source: absolutePath(projectId, entry.path) })),
  );
}

/** The entry at a path, if it is a plain file. */
export function fileAt<Entry extends { kind: string }>(
  side: Map<string, Entry>,
  path: string,
): Entry | undefined {
  const entry = side.get(path);
  return entry?.kind === 'file' ? entry : undefined;
}

/** Returns `path` with its longest prefix that exists in `side` spelled as `side` stores it. */
export function getStoredPath(side: Map<string, { path: string }>, path: string): string {
  if (path === '') return '';
  return side.get(path)?.path ?? joinPath(getStoredPath(side, parentOf(path)), baseName(path));
}

/** Indexes `paths` for case-insensitive lookup. */
export function indexByNameKey(paths: string[]): Map<string, string> {
  return new Map(paths.map((path) => [nameKey(path), path]));
}

export async function forEachInBatches<Item>(
  items: Item[],
  work: (item: Item) => Promise<void>,
): Promise<void> {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    await Promise.all(items.slice(start, start + BATCH_SIZE).map(work));
  }
}

export function inPathOrder(first: { path: string }, second: { path: string }): number {
  return first.path < second.path ? -1 : 1;
}
