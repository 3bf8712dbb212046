import { getServices } from '../../../services';
import { placeEntry } from '../operations';
import { inScratchFolder } from '../scratch';
import { moveFileIn } from '../writing';
import { versionLocation } from './history';
import { deletedLocation, dropDeleted, type DeletedItem } from './recently-deleted';
import type { Version } from './versions';

/** What the file holds now becomes a version too, so a restore can itself be undone. */
export function restoreVersion(projectId: string, version: Version): Promise<void> {
  return inScratchFolder(async (scratch) => {
    await getServices().files.copy(versionLocation(projectId, version), `${scratch}/version`);
    await moveFileIn(projectId, version.path, `${scratch}/version`, 'restore');
  });
}

/** Puts an item back where it was, or beside what has taken its name. Resolves to its path. */
export async function restoreDeleted(projectId: string, item: DeletedItem): Promise<string> {
  const path = await placeEntry(projectId, deletedLocation(projectId, item), item.path, item.kind);
  // An item with no content is not listed, and its note expires by itself.
  await dropDeleted(projectId, item.id).catch(() => undefined);
  return path;
}
