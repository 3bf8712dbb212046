import { exclusively } from '../changes';
import { absolutePath, statEntry } from '../listing';
import { isWithin } from '../paths';
import { sumSizes } from '../sizes';
import { existingEntry } from '../writing';
import { dropVersions, versionsWithin } from './history';
import { hasExpired, listDeleted, measureEntry } from './recently-deleted';
import { KEEPING_BUDGET_BYTES, versionsOverBudget, type Version } from './versions';

/** Pruning lists the whole history, so it runs at most this often. */
const PRUNE_INTERVAL_MS = 5 * 60_000;

const lastPrunedAt = new Map<string, number>();

/** The budget minus the size of the deleted items, which have priority over history. */
async function getAvailableBytes(projectId: string): Promise<number> {
  return Math.max(0, KEEPING_BUDGET_BYTES - sumSizes(await listDeleted(projectId)));
}

export async function fitsInRecentlyDeleted(projectId: string, path: string): Promise<boolean> {
  const stat = await existingEntry(projectId, path);
  const { size } = await measureEntry(absolutePath(projectId, path), stat);
  return size <= (await getAvailableBytes(projectId));
}

/** The `versions` whose file is neither in the project nor in Recently deleted. */
async function findOrphanedVersions(projectId: string, versions: Version[]): Promise<Version[]> {
  const deletedItems = await listDeleted(projectId);
  const orphanedPaths = new Set<string>();
  for (const path of new Set(versions.map((version) => version.path))) {
    const isRestorable = deletedItems.some((item) => isWithin(path, item.path));
    if (!isRestorable && !(await statEntry(projectId, path))) orphanedPaths.add(path);
  }
  return versions.filter((version) => orphanedPaths.has(version.path));
}

/** Deletes the history at or below `paths` after they have been deleted permanently. */
export function deleteOrphanedVersions(projectId: string, paths: string[]): Promise<void> {
  return exclusively(async () => {
    const versions = await Promise.all(paths.map((path) => versionsWithin(projectId, path)));
    await dropVersions(projectId, await findOrphanedVersions(projectId, versions.flat()));
  });
}

/** Removes expired deleted items, then versions until the project is within its budget. */
export async function pruneHistory(projectId: string): Promise<void> {
  const availableBytes = await getAvailableBytes(projectId);
  const versions = await versionsWithin(projectId, '');
  if (sumSizes(versions) <= availableBytes) return;
  const expired = versions.filter((version) => hasExpired(version.replacedAt));
  await exclusively(async () => {
    const orphaned = new Set(await findOrphanedVersions(projectId, expired));
    const remaining = versions.filter((version) => !orphaned.has(version));
    await dropVersions(projectId, [...orphaned, ...versionsOverBudget(remaining, availableBytes)]);
  });
}

/** Runs `pruneHistory` in the background. A failure is retried after the next interval. */
export function pruneHistoryIfDue(projectId: string): void {
  if (Math.abs(Date.now() - (lastPrunedAt.get(projectId) ?? 0)) < PRUNE_INTERVAL_MS) return;
  lastPrunedAt.set(projectId, Date.now());
  pruneHistory(projectId).catch(() => undefined);
}
