import CRC32 from 'crc-32';
import { MAX_ENTRIES, TOO_MANY_ENTRIES } from '../limits';
import { entryPath } from './entry-names';
import type { ReadRange } from './slices';

// Signatures, lengths and offsets are those of sections 4.3 to 4.6 of PKWARE's APPNOTE.TXT.
const END = { signature: 0x06054b50, length: 22, longestComment: 0xffff };
const ZIP64_LOCATOR = { signature: 0x07064b50, length: 20 };
const ZIP64_END = { signature: 0x06064b50, length: 56 };
const DIRECTORY_HEADER = { signature: 0x02014b50, length: 46 };
const LOCAL_HEADER = { signature: 0x04034b50, length: 30 };
const ZIP64_FIELD = 0x0001;
const UNICODE_PATH_FIELD = 0x7075;
const IN_ZIP64_FIELD = 0xffffffff;
const UNIX_FOLDER = 0x4;
const UNIX_LINK = 0xa;

const DAMAGED = 'The archive is damaged or incomplete. Download or create it again.';

/** One entry, as the archive's central directory declares it. */
export interface DirectoryRecord {
  path: string;
  kind: 'file' | 'folder' | 'link';
  encrypted: boolean;
  method: number;
  crc: number;
  size: number;
  packedSize: number;
  headerOffset: number;
}

function viewOf(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function uint64(view: DataView, offset: number): number {
  if (offset + 8 > view.byteLength) throw new Error(DAMAGED);
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

async function findRecord(
  read: ReadRange,
  offset: number,
  { signature, length }: { signature: number; length: number },
): Promise<DataView | null> {
  if (offset < 0) return null;
  const view = viewOf(await read(offset, length));
  return view.byteLength === length && view.getUint32(0, true) === signature ? view : null;
}

async function findEnd(read: ReadRange, size: number): Promise<{ end: DataView; offset: number }> {
  const start = Math.max(0, size - END.length - END.longestComment);
  const tail = await read(start, size - start);
  const view = viewOf(tail);
  for (let at = tail.length - END.length; at >= 0; at--) {
    if (view.getUint32(at, true) === END.signature) {
      return { end: viewOf(tail.subarray(at)), offset: start + at };
    }
  }
  throw new Error((await findRecord(read, 0, LOCAL_HEADER)) ? DAMAGED : 'This is not a zip file.');
}

async function locateDirectory(
  read: ReadRange,
  size: number,
): Promise<{ count: number; start: number; length: number }> {
  const { end, offset } = await findEnd(read, size);
  const locator = await findRecord(read, offset - ZIP64_LOCATOR.length, ZIP64_LOCATOR);
  if (locator ? locator.getUint32(16, true) > 1 : end.getUint16(4, true) !== 0) {
    throw new Error('This is one part of a split archive. Join the parts into one zip first.');
  }
  const endOffset = locator ? Math.min(uint64(locator, 8), offset) : offset;
  const wide = locator && (await findRecord(read, endOffset, ZIP64_END));
  const count = wide ? uint64(wide, 32) : end.getUint16(10, true);
  const length = wide ? uint64(wide, 40) : end.getUint32(12, true);
  const start = wide ? uint64(wide, 48) : end.getUint32(16, true);
  // Also catches a cut-off archive whose last whole entry is a zip, with an end record of its own.
  if (start + length !== endOffset) throw new Error(DAMAGED);
  return { count, start, length };
}

function extraFields(bytes: Uint8Array): Map<number, Uint8Array> {
  const view = viewOf(bytes);
  const fields = new Map<number, Uint8Array>();
  for (let at = 0; at + 4 <= bytes.length;) {
    const end = at + 4 + view.getUint16(at + 2, true);
    fields.set(view.getUint16(at, true), bytes.subarray(at + 4, end));
    at = end;
  }
  return fields;
}

/** The UTF-8 name that some tools add, unless the stored name has been changed since. */
function bestName(stored: Uint8Array, unicode: Uint8Array | undefined): Uint8Array {
  const current =
    unicode && unicode.length > 5 && viewOf(unicode).getInt32(1, true) === CRC32.buf(stored);
  return current ? unicode.subarray(5) : stored;
}

function parseRecord(header: DataView, name: Uint8Array, extra: Uint8Array): DirectoryRecord {
  const fields = extraFields(extra);
  const path = entryPath(bestName(name, fields.get(UNICODE_PATH_FIELD)));
  const unixType = header.getUint32(38, true) >>> 28;
  const isFolder = path.endsWith('/') || unixType === UNIX_FOLDER;

  // The zip64 field holds only the numbers that overflowed, in the order they are asked for below.
  let overflowed = 0;
  function widened(offset: number): number {
    const value = header.getUint32(offset, true);
    const wide = fields.get(ZIP64_FIELD);
    return value === IN_ZIP64_FIELD && wide ? uint64(viewOf(wide), 8 * overflowed++) : value;
  }

  return {
    path,
    kind: unixType === UNIX_LINK ? 'link' : isFolder ? 'folder' : 'file',
    encrypted: (header.getUint16(8, true) & 1) === 1,
    method: header.getUint16(10, true),
    crc: header.getInt32(16, true),
    size: widened(24),
    packedSize: widened(20),
    headerOffset: widened(42),
  };
}

/** Lists an archive of `size` bytes without touching its entries' data. */
export async function readDirectory(read: ReadRange, size: number): Promise<DirectoryRecord[]> {
  const { count, start, length } = await locateDirectory(read, size);
  if (count > MAX_ENTRIES) throw new Error(TOO_MANY_ENTRIES);
  const records: DirectoryRecord[] = [];
  let offset = start;
  let packedTotal = 0;
  while (records.length < count) {
    const header = await findRecord(read, offset, DIRECTORY_HEADER);
    if (!header) throw new Error(DAMAGED);
    const nameLength = header.getUint16(28, true);
    const restLength = nameLength + header.getUint16(30, true);
    const rest = await read(offset + DIRECTORY_HEADER.length, restLength);
    const record = parseRecord(header, rest.subarray(0, nameLength), rest.subarray(nameLength));
    packedTotal += record.packedSize;
    if (packedTotal > start || record.headerOffset >= start) throw new Error(DAMAGED);
    records.push(record);
    offset += DIRECTORY_HEADER.length + restLength + header.getUint16(32, true);
  }
  if (offset !== start + length) throw new Error(DAMAGED);
  return records;
}

/** Where an entry's packed bytes begin. */
export async function dataOffset(read: ReadRange, record: DirectoryRecord): Promise<number> {
  const header = await findRecord(read, record.headerOffset, LOCAL_HEADER);
  if (!header) throw new Error(DAMAGED);
  const restLength = header.getUint16(26, true) + header.getUint16(28, true);
  return record.headerOffset + LOCAL_HEADER.length + restLength;
}
