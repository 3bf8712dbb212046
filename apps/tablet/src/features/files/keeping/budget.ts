import { exclusively } from '../changes';
import { absolutePath } from '../listing';
import { existingEntry } from '../writing';
import { dropVersions, versionsWithin } from './history';
import { listDeleted, measureEntry } from './recently-deleted';
import { KEEPING_BUDGET_BYTES, totalSize, versionsOverBudget } from './versions';

/** Tidying lists the whole history, so it runs at most this often, in milliseconds. */
const TIDYING_INTERVAL = 5 * 60_000;

const tidiedAt = new Map<string, number>();

/** The bytes of the budget that deleted items leave free. They come before history. */
async function roomLeft(projectId: string): Promise<number> {
  return Math.max(0, KEEPING_BUDGET_BYTES - totalSize(await listDeleted(projectId)));
}

export async function fitsInRecentlyDeleted(projectId: string, path: string): Promise<boolean> {
  const stat = await existingEntry(projectId, path);
  const { size } = await measureEntry(absolutePath(projectId, path), stat);
  return size <= (await roomLeft(projectId));
}

/** Removes expired items, then thins history until the project is within its budget. */
export async function tidy(projectId: string): Promise<void> {
  const room = await roomLeft(projectId);
  const surplus = versionsOverBudget(await versionsWithin(projectId, ''), room);
  await exclusively(() => dropVersions(projectId, surplus));
}

/** Tidies in the background. What fails is tried again the next time it is due. */
export function tidyIfDue(projectId: string): void {
  if (Math.abs(Date.now() - (tidiedAt.get(projectId) ?? 0)) < TIDYING_INTERVAL) return;
  tidiedAt.set(projectId, Date.now());
  tidy(projectId).catch(() => undefined);
}
