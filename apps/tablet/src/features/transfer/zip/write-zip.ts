import { Zip, ZipDeflate } from 'fflate';
import type { FileEntry } from '@coilpad/contracts';
import { countOf, formatSize, getServices } from '../../../services';
import { extensionOf, joinPath, sumSizes } from '../../files';
import { trackProgress, type Watcher } from '../progress';
import { createSliceReader, createSliceWriter } from './slices';

/** Bytes compressed between two chances for the screen to draw. */
const PIECE_BYTES = 64 * 1024;

/** The fastest level: Hermes interprets the compressor, and text still shrinks to a third. */
const LEVEL = 1;

const ALREADY_PACKED = new Set(
  'gif jpeg jpg png webp mp3 mp4 mov woff woff2 gz whl zip xlsx docx'.split(' '),
);

/** The format's dates run from 1980 to 2099. A day's margin allows for time zones. */
const EARLIEST_TIME = Date.UTC(1980, 0, 2);
const LATEST_TIME = Date.UTC(2099, 11, 30);

/** Marked as made on Unix, or `unzip` reads names in a DOS code page whatever the UTF-8 flag says. */
const UNIX = 3;
const UNIX_MODES = { file: 0o100644, folder: 0o040755 };

/** fflate writes no zip64, so counts must fit 16 bits and offsets 32, headers included. */
const MAX_EXPORT_ENTRIES = 65_000;
const MAX_EXPORT_BYTES = 3.5 * 1024 ** 3;

function createLimitError(limit: string): Error {
  return new Error(
    `A zip can hold ${limit}, and this project has more. Share or delete part of it first.`,
  );
}

function assertWithinLimits(entries: FileEntry[]): void {
  if (entries.length > MAX_EXPORT_ENTRIES) {
    throw createLimitError(`${countOf(MAX_EXPORT_ENTRIES, 'file')} and folders`);
  }
  if (sumSizes(entries) > MAX_EXPORT_BYTES) {
    throw createLimitError(formatSize(MAX_EXPORT_BYTES));
  }
}

/** Folders are deflated too: Java's `ZipInputStream` rejects a stored entry with a data descriptor. */
function createEntryStream(name: string, { kind, modifiedAt }: FileEntry): ZipDeflate {
  const level = ALREADY_PACKED.has(extensionOf(name)) ? 0 : LEVEL;
  const stream = new ZipDeflate(kind === 'folder' ? `${name}/` : name, { level });
  stream.mtime = Math.min(Math.max(modifiedAt, EARLIEST_TIME), LATEST_TIME);
  stream.os = UNIX;
  stream.attrs = UNIX_MODES[kind] << 16;
  return stream;
}

/** Packs `folder`, empty folders included, into a new zip, under one folder named `wrapper`. */
export async function writeZip(
  folder: string,
  wrapper: string,
  target: string,
  watcher?: Watcher,
): Promise<void> {
  const entries = await getServices().files.walk(folder);
  assertWithinLimits(entries);
  const progress = trackProgress(
    entries.filter((entry) => entry.kind === 'file'),
    watcher,
  );
  const writer = createSliceWriter(target);
  let failure: Error | undefined;
  const zip = new Zip((error, bytes) => {
    if (error) failure ??= error;
    else writer.add(bytes);
  });

  const root: FileEntry = { path: '', kind: 'folder', size: 0, modifiedAt: Date.now() };
  for (const entry of [root, ...entries]) {
    const stream = createEntryStream(joinPath(wrapper, entry.path), entry);
    const read = createSliceReader(joinPath(folder, entry.path));
    zip.add(stream);
    for (let offset = 0; offset < entry.size; offset += PIECE_BYTES) {
      const bytes = await read(offset, Math.min(PIECE_BYTES, entry.size - offset));
      stream.push(bytes);
      await writer.drain();
      await progress.addBytes(bytes.length);
    }
    stream.push(new Uint8Array(), true);
    if (entry.kind === 'file') await progress.finishFile(entry.size);
  }
  zip.end();
  if (failure) throw failure;
  await writer.finish();
}
