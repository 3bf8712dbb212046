import { utf8fromStringLoose, utf8toString } from '@exodus/bytes/utf8.js';
import { v4 as uuid } from 'uuid';
import * as v from 'valibot';
import type { FileStat } from '@coilpad/contracts';
import { getServices, projectDataFolder } from '../../../services';
import { absolutePath } from '../listing';
import { baseName } from '../paths';
import { sumSizes } from '../sizes';

export const DAYS_KEPT = 30;
const DAY = 24 * 60 * 60_000;

export interface Extent {
  size: number;
  fileCount: number;
}

export interface DeletedItem extends Extent {
  /** The name of the item's own folder, which starts with the time of the delete. */
  id: string;
  /** Where it was in the project. */
  path: string;
  kind: FileStat['kind'];
  deletedAt: number;
}

const noteSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ version: v.literal(1), path: v.string(), size: v.number(), fileCount: v.number() }),
);

function deletedFolder(projectId: string): string {
  return `${projectDataFolder(projectId)}/deleted`;
}

export function deletedLocation(projectId: string, item: Pick<DeletedItem, 'id' | 'path'>): string {
  return `${deletedFolder(projectId)}/${item.id}/content/${baseName(item.path)}`;
}

/** Whether `timestamp` is more than `DAYS_KEPT` days ago. */
export function hasExpired(timestamp: number): boolean {
  return Date.now() - timestamp > DAYS_KEPT * DAY;
}

export function daysLeft(item: DeletedItem, now: number): number {
  return Math.min(DAYS_KEPT, Math.ceil(DAYS_KEPT - (now - item.deletedAt) / DAY));
}

/** The bytes and files of a file, or of all that a folder holds. */
export async function measureEntry(location: string, stat: FileStat): Promise<Extent> {
  const entries = stat.kind === 'file' ? [stat] : await getServices().files.walk(location);
  return {
    size: sumSizes(entries),
    fileCount: entries.filter((entry) => entry.kind === 'file').length,
  };
}

/** The note is written first, so that the one rename that follows is the whole delete. */
export async function moveToDeleted(
  projectId: string,
  path: string,
  stat: FileStat,
): Promise<DeletedItem> {
  const { files } = getServices();
  const extent = await measureEntry(absolutePath(projectId, path), stat);
  const deletedAt = Date.now();
  const item = { ...extent, id: `${deletedAt}-${uuid()}`, path, kind: stat.kind, deletedAt };
  const folder = `${deletedFolder(projectId)}/${item.id}`;
  const note = JSON.stringify({ version: 1, path, ...extent });
  await files.makeFolder(`${folder}/content`);
  await files.write(`${folder}/note.json`, utf8fromStringLoose(note));
  await files.move(absolutePath(projectId, path), deletedLocation(projectId, item));
  return item;
}

/** An item whose note is damaged is still listed, and goes back to the project's root. */
async function readItem(projectId: string, id: string): Promise<DeletedItem | null> {
  const { files } = getServices();
  const folder = `${deletedFolder(projectId)}/${id}`;
  const [content] = await files.list(`${folder}/content`);
  if (!content) return null;
  const { path, size, fileCount } = await files
    .read(`${folder}/note.json`)
    .then((bytes) => v.parse(noteSchema, utf8toString(bytes)))
    .catch(async () => ({
      path: content.path,
      ...(await measureEntry(`${folder}/content/${content.path}`, content)),
    }));
  return { id, path, kind: content.kind, size, fileCount, deletedAt: parseInt(id, 10) };
}

async function itemIds(projectId: string): Promise<string[]> {
  const { files } = getServices();
  const folder = deletedFolder(projectId);
  return (await files.stat(folder)) ? (await files.list(folder)).map((entry) => entry.path) : [];
}

/** Newest first, after removing what has expired. One unreadable item never hides the others. */
export async function listDeleted(projectId: string): Promise<DeletedItem[]> {
  const ids = await itemIds(projectId);
  const readOrExpireItem = (id: string): Promise<DeletedItem | null> =>
    hasExpired(parseInt(id, 10))
      ? dropDeleted(projectId, id).then(() => null)
      : readItem(projectId, id);
  const items = await Promise.all(ids.map((id) => readOrExpireItem(id).catch(() => null)));
  return items
    .filter((item) => item !== null)
    .sort((first, second) => second.deletedAt - first.deletedAt);
}

/** Removes an item for good. */
export function dropDeleted(projectId: string, id: string): Promise<void> {
  return getServices().files.remove(`${deletedFolder(projectId)}/${id}`);
}
