import type { FileEntry, PreviewFile } from '@coilpad/contracts';
import { toBase64 } from '@exodus/bytes/base64.js';
import { describeError, formatSize, getServices } from '../../services';
import { absolutePath, composed, isWithin, joinPath, nameKey, readTextFile } from '../files';

/** Bytes in one file. It crosses the web view's bridge as a single string. */
export const MAX_FILE_SIZE = 32 * 1024 * 1024;

/** What the shell holds for a path: the editor's text, or a stamp of what was on the disk. */
type Held = { text: string } | { stamp: string };

/** Reads a project's files for the shell, and knows which of the shell's copies are out of date. */
export class ServedFiles {
  private readonly held = new Map<string, Held>();
  private readonly listings = new Map<string, Promise<Map<string, FileEntry[]>>>();
  /** Paths to look at again. True if the file is known to have been written. */
  private suspects = new Map<string, boolean>();

  constructor(
    private readonly projectId: string,
    private readonly unsavedText: (path: string) => string | null,
  ) {}

  /** Never rejects: a failure becomes a note in the panel. */
  async read(path: string): Promise<PreviewFile> {
    this.held.set(path, { stamp: 'unread' });
    try {
      const entry = await this.find(path);
      const file = await this.contentOf(path, entry);
      this.held.set(path, file.kind === 'text' ? file : { stamp: JSON.stringify(entry) });
      return file;
    } catch (error) {
      return { kind: 'refused', reason: describeError(error) };
    }
  }

  /** Notes a change to a file, or anywhere in a folder. False if the shell holds nothing of it. */
  suspect(changed: string): boolean {
    this.listings.clear();
    const key = nameKey(changed);
    const paths = [...this.held.keys()].filter((path) => isWithin(nameKey(path), key));
    paths.forEach((path) =>
      this.suspects.set(path, this.suspects.get(path) || nameKey(path) === key),
    );
    return paths.length > 0;
  }

  /** The suspected files that really differ from the shell's copies. */
  async takeChanges(): Promise<[string, PreviewFile][]> {
    const suspects = [...this.suspects];
    this.suspects = new Map();
    const changes = await Promise.all(
      suspects.map(async ([path, written]): Promise<[string, PreviewFile][]> => {
        const same = await this.isUpToDate(path, written).catch(() => false);
        return same ? [] : [[path, await this.read(path)]];
      }),
    );
    return changes.flat();
  }

  private async isUpToDate(path: string, written: boolean): Promise<boolean> {
    const held = this.held.get(path);
    const entry = await this.find(path);
    if (!held) return false;
    // A time stamp can be too coarse to show a write.
    if ('stamp' in held) return !written && held.stamp === JSON.stringify(entry);
    if (!entry || composed(entry.path) !== composed(path)) return false;
    const unsaved = this.unsavedText(entry.path);
    if (unsaved !== null) return unsaved === held.text;
    const saved = await readTextFile(this.projectId, entry.path);
    return saved.kind === 'text' && saved.text === held.text;
  }

  private async contentOf(path: string, entry: FileEntry | null): Promise<PreviewFile> {
    if (!entry || composed(entry.path) !== composed(path)) {
      return { kind: 'missing', similar: entry?.path ?? null };
    }
    if (entry.kind === 'folder') return { kind: 'folder' };
    const text = this.unsavedText(entry.path);
    if (text !== null) return { kind: 'text', text };
    if (entry.size > MAX_FILE_SIZE) {
      return { kind: 'refused', reason: `Preview takes files up to ${formatSize(MAX_FILE_SIZE)}.` };
    }
    const bytes = await getServices().files.read(absolutePath(this.projectId, entry.path));
    return { kind: 'bytes', base64: toBase64(bytes) };
  }

  /**
   * The entry at a path, or one that differs only by letter case. The page chose the path, so each
   * name is looked up in its folder's listing and is never itself given to the file system.
   */
  private async find(path: string): Promise<FileEntry | null> {
    let found: FileEntry = { path: '', kind: 'folder', size: 0, modifiedAt: 0 };
    for (const name of path.split('/')) {
      if (found.kind !== 'folder') return null;
      const alike: FileEntry[] = (await this.list(found.path)).get(nameKey(name)) ?? [];
      const entry = alike.find((other) => composed(other.path) === composed(name)) ?? alike[0];
      if (!entry) return null;
      found = { ...entry, path: joinPath(found.path, entry.path) };
    }
    return found;
  }

  private list(folder: string): Promise<Map<string, FileEntry[]>> {
    const listing = this.listings.get(folder) ?? listByName(absolutePath(this.projectId, folder));
    this.listings.set(folder, listing);
    return listing;
  }
}

async function listByName(location: string): Promise<Map<string, FileEntry[]>> {
  const byName = new Map<string, FileEntry[]>();
  for (const entry of await getServices().files.list(location)) {
    const key = nameKey(entry.path);
    byName.set(key, [...(byName.get(key) ?? []), entry]);
  }
  return byName;
}
