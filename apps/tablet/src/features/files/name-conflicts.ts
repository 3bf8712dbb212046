import type { FileChange } from './changes';
import { absolutePath, namesIn, statEntry } from './listing';
import { nameKey } from './names';
import { baseName, joinPath, listPathAndAncestors, parentOf } from './paths';

/** A directory's entry names, by `nameKey`. */
type NameIndex = Map<string, string>;

/** By absolute directory path, so that writing thousands of files lists each directory once. */
const nameCache = new Map<string, NameIndex>();

export function updateNameCache(change: FileChange): void {
  if (change.kind === 'written') return;
  if (change.kind !== 'created') return nameCache.clear();
  for (const path of listPathAndAncestors(change.path)) {
    const name = baseName(path);
    nameCache.get(absolutePath(change.projectId, parentOf(path)))?.set(nameKey(name), name);
  }
}

async function getNameIndex(projectId: string, directory: string): Promise<NameIndex> {
  const location = absolutePath(projectId, directory);
  const index =
    nameCache.get(location) ??
    new Map((await namesIn(projectId, directory)).map((name) => [nameKey(name), name]));
  nameCache.set(location, index);
  return index;
}

/**
 * Rejects if `path`, which does not exist, or its first missing ancestor differs from a sibling
 * only by letter case or Unicode form.
 */
export async function assertNoNameConflict(projectId: string, path: string): Promise<void> {
  const directory = parentOf(path);
  const stat = await statEntry(projectId, directory);
  if (!stat && directory !== '') return assertNoNameConflict(projectId, directory);
  if (stat?.kind !== 'folder') return;
  const name = baseName(path);
  const sibling = (await getNameIndex(projectId, directory)).get(nameKey(name));
  if (sibling !== undefined && (await statEntry(projectId, joinPath(directory, sibling)))) {
    throw new Error(`“${name}” counts as the same name as “${sibling}”, which already exists.`);
  }
}
