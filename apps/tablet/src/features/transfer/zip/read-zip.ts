import CRC32 from 'crc-32';
import { Inflate } from 'fflate';
import { getServices } from '../../../services';
import type { ImportEntry } from '../import-plan';
import { SLICE_BYTES } from '../limits';
import { dataOffset, readDirectory, type DirectoryRecord } from './directory';
import { createPathDecoder, type ChooseEncoding } from './entry-names';
import { createSliceReader, createSliceWriter, joinBytes, type ReadRange } from './slices';

const STORED = 0;
const DEFLATED = 8;
const OTHER_METHODS: Record<number, string> = {
  9: 'Deflate64',
  12: 'bzip2',
  14: 'LZMA',
  93: 'Zstandard',
  95: 'XZ',
  98: 'PPMd',
};

/** Deflate can grow a thousandfold, so packed bytes go in by pieces of at most this many. */
const LARGEST_PIECE_BYTES = 16 * 1024;

export interface ZipEntry extends ImportEntry {
  /** The whole entry in memory: check `size` first. */
  read(): Promise<Uint8Array>;
}

interface DecodedRecord extends DirectoryRecord {
  path: string;
}

function attachPath(record: DirectoryRecord, path: string): DecodedRecord {
  const kind = record.kind === 'file' && path.endsWith('/') ? 'folder' : record.kind;
  return { ...record, path, kind };
}

function createDamageError({ path }: DecodedRecord): Error {
  return new Error(`The archive is damaged at “${path}”. Download or create it again.`);
}

function assertReadable(record: DecodedRecord): void {
  if (record.kind !== 'file') return;
  if (record.method !== STORED && record.method !== DEFLATED) {
    const method = OTHER_METHODS[record.method] ?? `method ${record.method}`;
    throw new Error(
      `The archive is compressed with ${method}. Create it again with standard (Deflate) compression.`,
    );
  }
  // No compressor doubles its input, and the inflater would hoard bytes past its stream's end.
  if (record.packedSize > 2 * record.size + 1024) throw createDamageError(record);
}

/** Hands an entry's bytes on piece by piece, and rejects unless size and CRC are as declared. */
async function unpack(
  read: ReadRange,
  record: DecodedRecord,
  take: (bytes: Uint8Array) => Promise<unknown>,
): Promise<void> {
  const start = await dataOffset(read, record);
  let inflated: Uint8Array = new Uint8Array();
  const inflater = record.method === DEFLATED && new Inflate((bytes) => (inflated = bytes));
  const packedPerSlice = Math.ceil((SLICE_BYTES * record.packedSize) / Math.max(record.size, 1));
  const pieceLength = inflater ? Math.min(packedPerSlice, LARGEST_PIECE_BYTES) : SLICE_BYTES;
  let size = 0;
  let crc = 0;
  for (let done = 0; done < record.packedSize; done += pieceLength) {
    const piece = await read(start + done, Math.min(pieceLength, record.packedSize - done));
    try {
      if (inflater) inflater.push(piece, done + pieceLength >= record.packedSize);
    } catch {
      throw createDamageError(record);
    }
    const bytes = inflater ? inflated : piece;
    size += bytes.length;
    if (size > record.size) throw createDamageError(record);
    crc = CRC32.buf(bytes, crc);
    await take(bytes);
  }
  if (size !== record.size || crc !== record.crc) throw createDamageError(record);
}

/**
 * Lists the zip at `location` in stored order, which is the fastest to extract in. Rejects if it is
 * encrypted or damaged. Paths are not validated: `planImport` does that. `chooseEncoding` is called
 * once if any entry name has an unknown encoding.
 */
export async function openZip(
  location: string,
  chooseEncoding?: ChooseEncoding,
): Promise<ZipEntry[]> {
  const stat = await getServices().files.stat(location);
  const read = createSliceReader(location);
  const directory = await readDirectory(read, stat?.size ?? 0);
  if (directory.some((record) => record.encrypted)) {
    throw new Error('The archive is encrypted. Create it again without a password.');
  }
  const names = directory.map((record) => record.name);
  const decodePath = await createPathDecoder(names, chooseEncoding);
  const records = directory.map((record) => attachPath(record, decodePath(record.name)));
  records.forEach(assertReadable);
  records.sort((first, second) => first.headerOffset - second.headerOffset);
  return records.map((record) => ({
    path: record.path,
    kind: record.kind,
    size: record.size,
    async read() {
      const parts: Uint8Array[] = [];
      await unpack(read, record, async (bytes) => parts.push(bytes));
      return joinBytes(parts);
    },
    async copyTo(target, onBytes) {
      const writer = createSliceWriter(target);
      await unpack(read, record, async (bytes) => {
        writer.add(bytes);
        await writer.drain();
        await onBytes?.(bytes.length);
      });
      await writer.finish();
    },
  }));
}
