import { getServices } from '../../../services';
import { absolutePath, type FileChange } from '../../files';
import type { ProjectEntry } from './sides';

interface CachedBlobId {
  id: string;
  size: number;
  modifiedAt: number;
}

/** Keyed by absolute path. Not persisted, because a rename keeps both `size` and `modifiedAt`. */
const cache = new Map<string, CachedBlobId>();

/** A change of any kind but `written` can affect a whole directory, so it clears the cache. */
export function invalidateBlobIds(change: FileChange): void {
  if (change.kind === 'written') cache.delete(absolutePath(change.projectId, change.path));
  else cache.clear();
}

/** Returns the git blob id of `file`, hashing it only if its `size` or `modifiedAt` has changed. */
export async function getBlobId(file: ProjectEntry): Promise<string> {
  const { source, size, modifiedAt } = file;
  const cached = cache.get(source);
  if (cached?.size === size && cached.modifiedAt === modifiedAt) return cached.id;
  const id = await getServices().repoHost.identify(file);
  cache.set(source, { id, size, modifiedAt });
  return id;
}
