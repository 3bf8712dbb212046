import CRC32 from 'crc-32';
import { MAX_ENTRIES, TOO_MANY_ENTRIES } from '../limits';
import type { EncodedName } from './entry-names';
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
const DOS_FOLDER = 0x10;
const ENCRYPTED_FLAG = 0x0001;
const UTF8_FLAG = 0x0800;

/** Unix and macOS, whose archivers write UTF-8 names without setting `UTF8_FLAG`. */
const UTF8_HOST_SYSTEMS = [3, 19];

const DAMAGED = 'The archive is damaged or incomplete. Download or create it again.';

/** One entry, as the archive's central directory declares it. */
export interface DirectoryRecord {
  name: EncodedName;
  /** From the external attributes only. A trailing slash in `name` also marks a folder. */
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

function parseExtraFields(bytes: Uint8Array): Map<number, Uint8Array> {
  const view = viewOf(bytes);
  const fields = new Map<number, Uint8Array>();
  for (let at = 0; at + 4 <= bytes.length;) {
    const end = at + 4 + view.getUint16(at + 2, true);
    fields.set(view.getUint16(at, true), bytes.subarray(at + 4, end));
    at = end;
  }
  return fields;
}

/** Prefers the Unicode path field, unless its CRC shows that `storedName` has changed since. */
function parseName(
  header: DataView,
  storedName: Uint8Array,
  unicodeField: Uint8Array | undefined,
): EncodedName {
  const isFieldValid =
    unicodeField &&
    unicodeField.length > 5 &&
    viewOf(unicodeField).getInt32(1, true) === CRC32.buf(storedName);
  if (isFieldValid) return { bytes: unicodeField.subarray(5), isUtf8: true };
  const hasUtf8Flag = (header.getUint16(8, true) & UTF8_FLAG) !== 0;
  const hostSystem = header.getUint8(5);
  return { bytes: storedName, isUtf8: hasUtf8Flag || UTF8_HOST_SYSTEMS.includes(hostSystem) };
}

function parseRecord(header: DataView, name: Uint8Array, extra: Uint8Array): DirectoryRecord {
  const fields = parseExtraFields(extra);
  const attributes = header.getUint32(38, true);
  const unixType = attributes >>> 28;
  const isEmpty = header.getUint32(24, true) === 0;
  const isFolder = isEmpty && (unixType === UNIX_FOLDER || (attributes & DOS_FOLDER) !== 0);

  // The zip64 field holds only the values that overflowed, in the order they are read below.
  let zip64Index = 0;
  function readValue(offset: number): number {
    const value = header.getUint32(offset, true);
    const zip64Field = fields.get(ZIP64_FIELD);
    if (value !== IN_ZIP64_FIELD || !zip64Field) return value;
    return uint64(viewOf(zip64Field), 8 * zip64Index++);
  }

  return {
    name: parseName(header, name, fields.get(UNICODE_PATH_FIELD)),
    kind: unixType === UNIX_LINK ? 'link' : isFolder ? 'folder' : 'file',
    encrypted: (header.getUint16(8, true) & ENCRYPTED_FLAG) !== 0,
    method: header.getUint16(10, true),
    crc: header.getInt32(16, true),
    size: readValue(24),
    packedSize: readValue(20),
    headerOffset: readValue(42),
  };
}

/** Lists an archive of `size` bytes without touching its entries' data. */
export async function readDirectory(read: ReadRange, size: number): Promise<DirectoryRecord[]> {
  const { count, start, length } = await locateDirectory(read, size);
  if (count > MAX_ENTRIES) throw new Error(TOO_MANY_ENTRIES);
  const records: DirectoryRecord[] = [];
  let offset = start;
  let packedTotal = 0;
  while (offset < start + length) {
    if (records.length === MAX_ENTRIES) throw new Error(TOO_MANY_ENTRIES);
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
  // `count` overflows its 16 bits in archives written without zip64.
  if (offset !== start + length || (records.length - count) % 0x10000 !== 0) {
    throw new Error(DAMAGED);
  }
  return records;
}

/** Where an entry's packed bytes begin. */
export async function dataOffset(read: ReadRange, record: DirectoryRecord): Promise<number> {
  const header = await findRecord(read, record.headerOffset, LOCAL_HEADER);
  if (!header) throw new Error(DAMAGED);
  const restLength = header.getUint16(26, true) + header.getUint16(28, true);
  return record.headerOffset + LOCAL_HEADER.length + restLength;
}
