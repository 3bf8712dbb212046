import type { FileEntry, FileStat, FileSystem } from '@coilpad/contracts';
import * as fs from 'node:fs/promises';

async function readStat(path: string): Promise<FileStat> {
  const stats = await fs.stat(path);
  return stats.isDirectory()
    ? { kind: 'folder', size: 0, modifiedAt: stats.mtimeMs }
    : { kind: 'file', size: stats.size, modifiedAt: stats.mtimeMs };
}

async function readEntries(directory: string, recursive: boolean): Promise<FileEntry[]> {
  const paths = await fs.readdir(directory, { recursive });
  return Promise.all(
    paths.map(async (path) => ({ path, ...(await readStat(`${directory}/${path}`)) })),
  );
}

/** The part of `FileSystem` that a push and the Python stand-in call. It rejects with Node's errors. */
export const diskFiles = {
  stat: readStat,
  list: (directory) => readEntries(directory, false),
  walk: (directory) => readEntries(directory, true),
  async read(path, range) {
    if (!range) return fs.readFile(path);
    const file = await fs.open(path);
    try {
      const bytes = new Uint8Array(range.length);
      const { bytesRead } = await file.read(bytes, 0, range.length, range.offset);
      return bytes.subarray(0, bytesRead);
    } finally {
      await file.close();
    }
  },
  write: fs.writeFile,
  append: fs.appendFile,
  move: fs.rename,
  replace: fs.rename,
  makeFolder: async (path) => void (await fs.mkdir(path, { recursive: true })),
  remove: (path) => fs.rm(path, { recursive: true, force: true }),
} as FileSystem;
