import type { ByteRange, FileEntry, FileStat, FileSystem } from '@coilpad/contracts';
import * as fs from '@dr.pogodin/react-native-fs';
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { Platform } from 'react-native';
import { explained, fileError } from './file-failure';
import { fileUrl } from './file-url';
import DeviceExtras from './NativeDeviceExtras';

/**
 * Android deletes files from its cache directory while the app runs if storage is low, which would
 * drop files from a staged import. `tmp` is not included in the backup rules.
 */
const CACHE_DIRECTORY =
  Platform.OS === 'android' ? `${fs.DocumentDirectoryPath}/tmp` : fs.CachesDirectoryPath;

/**
 * On Android, react-native-fs opens streams through `Uri.parse`, which reads everything before a
 * colon as a scheme. Such a `path` is passed as a `file:/` URI, since the library strips `file://`.
 */
function toStreamPath(path: string): string {
  if (Platform.OS !== 'android' || !path.includes(':')) return path;
  return fileUrl(path).replace('file://', 'file:');
}

async function stat(path: string): Promise<FileStat | null> {
  const entry = (await DeviceExtras.stat(path)) as FileEntry | null | undefined;
  return entry ? { kind: entry.kind, size: entry.size, modifiedAt: entry.modifiedAt } : null;
}

function scan(folder: string, deep: boolean): Promise<FileEntry[]> {
  return explained({ source: folder }, DeviceExtras.scan(folder, deep) as Promise<FileEntry[]>);
}

async function readRange(path: string, { offset, length }: ByteRange): Promise<string> {
  const file = await stat(path);
  if (!file) throw fileError('not-found', path);
  // A length of 0 reads the whole file on iOS, and an offset past the end fails on Android.
  const byteCount = Math.min(length, file.size - offset);
  return byteCount > 0 ? fs.read(toStreamPath(path), byteCount, offset, 'base64') : '';
}

async function requireFree(path: string): Promise<void> {
  if (await stat(path)) throw fileError('exists', path);
}

/** One level at a time, since on Android the library takes a file that is in the way for success. */
async function makeFolder(target: string): Promise<void> {
  const present = await stat(target);
  if (present?.kind === 'file') throw fileError('exists', target);
  if (present) return;
  await makeFolder(target.slice(0, target.lastIndexOf('/')) || '/');
  await explained({ target }, fs.mkdir(target));
}

export const files: FileSystem = {
  documentsFolder: fs.DocumentDirectoryPath,
  cacheFolder: CACHE_DIRECTORY,
  stat,
  list: (folder) => scan(folder, false),
  walk: (folder) => scan(folder, true),
  async read(source, range) {
    return fromBase64(
      await explained(
        { source },
        range ? readRange(source, range) : fs.readFile(toStreamPath(source), 'base64'),
      ),
    );
  },
  write: (target, bytes) =>
    explained({ target }, fs.writeFile(toStreamPath(target), toBase64(bytes), 'base64')),
  append: (target, bytes) =>
    explained({ target }, fs.appendFile(toStreamPath(target), toBase64(bytes), 'base64')),
  replace: (source, target) =>
    explained({ source, target }, DeviceExtras.rename(source, target, true)),
  async move(source, target) {
    await requireFree(target);
    await explained({ source, target }, DeviceExtras.rename(source, target, false));
  },
  async copy(source, target) {
    await requireFree(target);
    await explained({ source, target }, fs.copyFile(toStreamPath(source), toStreamPath(target)));
  },
  makeFolder,
  async remove(source) {
    // The library rejects for a missing path, and on Android resolves when it could not delete.
    const failure = await fs.unlink(source).catch((error: unknown) => error);
    if (await stat(source)) throw fileError('failed', source, failure);
  },
};
