import type { LocalFile } from '@coilpad/contracts';
import { describeError, getServices } from '../../../services';
import {
  composed,
  deleteEntry,
  destroyEntry,
  listPathAndAncestors,
  moveEntry,
  moveFileIn,
  nameKey,
  namesIn,
  parentOf,
  placeEntry,
  sameBytes,
  statEntry,
  writeFile,
} from '../../files';
import type { Difference, IncomingPlan } from './incoming-plan';
import type { TextMerge } from './merge-text';
import { fileAt, indexByNameKey, readProjectSide } from './sides';

export type Resolution = 'mine' | 'theirs' | 'both';

/** A remote change, downloaded and ready to apply. */
export interface IncomingChange extends Omit<Difference, 'theirs'> {
  /** A temporary copy of the remote file. Undefined if the remote deleted it. */
  theirs: LocalFile | undefined;
  merge: TextMerge | null;
  hasConflict: boolean;
}

/** Returns `main (theirs).py` for `main.py`. */
function getTheirCopyPath(path: string): string {
  return path.replace(/([^/])(\.[^./]+)?$/, '$1 (theirs)$2');
}

async function deleteFile(projectId: string, path: string): Promise<void> {
  await deleteEntry(projectId, path);
  for (let directory = parentOf(path); directory !== ''; directory = parentOf(directory)) {
    if ((await namesIn(projectId, directory)).length > 0) return;
    await destroyEntry(projectId, directory);
  }
}

async function writeChange(
  projectId: string,
  { localPath, mine, theirs, merge }: IncomingChange,
  resolution: Resolution,
): Promise<void> {
  const { files } = getServices();
  if (!theirs) return;
  if (!mine) {
    if (resolution !== 'mine') await moveFileIn(projectId, localPath, theirs.source, 'incoming');
    return;
  }
  if (resolution === 'both') {
    await placeEntry(projectId, theirs.source, getTheirCopyPath(localPath), 'file');
  }
  if (merge) {
    const bytes = resolution === 'theirs' ? merge.theirs : merge.mine;
    if (sameBytes(bytes, await files.read(mine.source))) return;
    return writeFile(projectId, localPath, bytes, 'incoming');
  }
  if (resolution === 'theirs') await moveFileIn(projectId, localPath, theirs.source, 'incoming');
}

/** Throws if, since `localSnapshot`, a target was modified or a new entry collides with its path. */
async function requireUnchangedTargets(
  projectId: string,
  { localSnapshot }: IncomingPlan,
  changes: IncomingChange[],
): Promise<void> {
  const local = await readProjectSide(projectId);
  const addedPaths = indexByNameKey([...local.keys()].filter((path) => !localSnapshot.has(path)));
  for (const { localPath, mine } of changes) {
    const current = fileAt(local, composed(localPath));
    const isModified = current?.size !== mine?.size || current?.modifiedAt !== mine?.modifiedAt;
    const hasCollision = listPathAndAncestors(nameKey(localPath)).some((key) =>
      addedPaths.has(key),
    );
    if (isModified || hasCollision) {
      throw new Error(
        `“${localPath}” changed in the meantime, so nothing was brought in. Try again.`,
      );
    }
  }
}

/**
 * Applies `changes`, keeping each earlier version in file history or Recently deleted. A path that
 * is missing from `resolutions` resolves to `theirs`. Returns the number of deleted files.
 */
export async function applyIncomingChanges(
  projectId: string,
  plan: IncomingPlan,
  changes: IncomingChange[],
  resolutions: ReadonlyMap<string, Resolution>,
): Promise<number> {
  await requireUnchangedTargets(projectId, plan, changes);
  const getResolution = ({ path }: IncomingChange): Resolution => resolutions.get(path) ?? 'theirs';
  const deletions = changes.filter(
    (change) => !change.theirs && getResolution(change) === 'theirs',
  );
  // Merges go last: unlike a plain copy, a merge that is repeated after a failure can conflict.
  const orderedChanges = [
    ...changes.filter(({ isChangedLocally }) => !isChangedLocally),
    ...changes.filter(({ isChangedLocally }) => isChangedLocally),
  ];
  try {
    // Deletions go first, because an added file can reuse a deleted path.
    for (const { localPath } of deletions) await deleteFile(projectId, localPath);
    for (const change of orderedChanges)
      await writeChange(projectId, change, getResolution(change));
    for (const { from, to } of plan.renames) {
      if (await statEntry(projectId, from)) await moveEntry(projectId, from, to);
    }
  } catch (cause) {
    const hint = 'Not all of the changes came in. Get changes again to finish.';
    throw new Error(`${describeError(cause)} ${hint}`, { cause });
  }
  return deletions.length;
}
