import type { LocalFile } from '@coilpad/contracts';
import { getServices } from '../../../services';
import {
  deleteEntry,
  destroyEntry,
  moveFileIn,
  namesIn,
  parentOf,
  placeEntry,
  sameBytes,
  statEntry,
  writeFile,
} from '../../files';
import type { TextMerge } from './merge-text';
import type { ProjectEntry } from './sides';

export type Resolution = 'mine' | 'theirs' | 'both';

/** A change from the branch, downloaded and ready to apply. */
export interface Arrival {
  path: string;
  mine: ProjectEntry | undefined;
  /** A scratch copy. Undefined where the branch deleted the file. */
  theirs: LocalFile | undefined;
  merge: TextMerge | null;
  isClash: boolean;
}

/** Such as `main (theirs).py`. */
function besidePath(path: string): string {
  return path.replace(/([^/])(\.[^./]+)?$/, '$1 (theirs)$2');
}

async function deleteFile(projectId: string, path: string): Promise<void> {
  await deleteEntry(projectId, path);
  for (let folder = parentOf(path); folder !== ''; folder = parentOf(folder)) {
    if ((await namesIn(projectId, folder)).length > 0) return;
    await destroyEntry(projectId, folder);
  }
}

async function bringIn(projectId: string, arrival: Arrival, resolution: Resolution): Promise<void> {
  const { files } = getServices();
  const { path, mine, theirs, merge } = arrival;
  if (!theirs) return;
  if (!mine) {
    if (resolution !== 'mine') await moveFileIn(projectId, path, theirs.source, 'incoming');
    return;
  }
  if (resolution === 'both') await placeEntry(projectId, theirs.source, besidePath(path), 'file');
  if (merge) {
    const bytes = resolution === 'theirs' ? merge.theirs : merge.mine;
    if (sameBytes(bytes, await files.read(mine.source))) return;
    return writeFile(projectId, mine.path, bytes, 'incoming');
  }
  if (resolution === 'theirs') await moveFileIn(projectId, mine.path, theirs.source, 'incoming');
}

/**
 * Changes the project, keeping every earlier version in file history or Recently deleted. What has
 * no resolution is taken. Changes nothing if one of the files was edited since it was compared.
 */
export async function applyArrivals(
  projectId: string,
  arrivals: Arrival[],
  resolutions: ReadonlyMap<string, Resolution>,
): Promise<void> {
  for (const { path, mine } of arrivals) {
    const stat = await statEntry(projectId, mine?.path ?? path);
    const now = stat?.kind === 'file' ? stat : undefined;
    if (now?.size !== mine?.size || now?.modifiedAt !== mine?.modifiedAt) {
      throw new Error(`“${path}” changed in the meantime, so nothing was brought in. Try again.`);
    }
  }
  const resolutionOf = (path: string): Resolution => resolutions.get(path) ?? 'theirs';
  // Deletions come first, since a new file may need a deleted one's name.
  for (const { path, mine, theirs } of arrivals) {
    if (mine && !theirs && resolutionOf(path) === 'theirs') await deleteFile(projectId, mine.path);
  }
  for (const arrival of arrivals) await bringIn(projectId, arrival, resolutionOf(arrival.path));
}
