import type { PreviewStorageChange } from '@coilpad/contracts';
import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import * as v from 'valibot';
import { createSerialQueue, getServices, projectDataFolder, writeJsonFile } from '../../services';

const VERSION = 1;

const storedForm = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ version: v.literal(VERSION), items: v.array(v.tuple([v.string(), v.string()])) }),
);

/** Shared by every panel, so that one opened anew reads what the last one was still writing. */
const inOrder = createSerialQueue();

/** The `localStorage` of one project's pages. */
export interface SiteStorage {
  items: Map<string, string>;
  /** The file could not be understood. It was set aside, and the pages start with nothing. */
  wasUnreadable: boolean;
  change(changes: PreviewStorageChange[]): Promise<void>;
}

export function openSiteStorage(projectId: string): Promise<SiteStorage> {
  const { files } = getServices();
  const path = `${projectDataFolder(projectId)}/preview/local-storage.json`;
  const items = new Map<string, string>();
  let writeIsQueued = false;

  async function writeItems(): Promise<void> {
    writeIsQueued = false;
    await writeJsonFile(path, { version: VERSION, items: [...items] });
  }

  async function change(changes: PreviewStorageChange[]): Promise<void> {
    for (const [key, value] of changes) {
      if (value === null) items.delete(key);
      else items.set(key, value);
    }
    if (writeIsQueued) return;
    writeIsQueued = true;
    await inOrder(writeItems);
  }

  return inOrder(async () => {
    if (!(await files.stat(path))) return { items, wasUnreadable: false, change };
    const stored = v.safeParse(storedForm, utf8toStringLoose(await files.read(path)));
    if (stored.success) stored.output.items.forEach(([key, value]) => items.set(key, value));
    else await files.replace(path, `${path}.unreadable`);
    return { items, wasUnreadable: !stored.success, change };
  });
}
