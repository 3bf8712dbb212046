import type { FileVersion, LocalFile, OutgoingFile } from '@coilpad/contracts';
import { fromHex } from '@exodus/bytes/hex.js';
import { Zlib, zlibSync } from 'fflate';
import { identifyBlob, isSmall, streamBlob } from './blobs';
import type { Disk, Spool } from './disk';
import { gitObject, type GitObject, type ObjectType } from './objects';

/** Small files read at once, which hides the wait for each and holds at most 8 MB. */
const READ_BATCH = 32;

/** Compressing under Hermes takes longer than sending the bytes that it would save. */
const STORED = { level: 0 } as const;

const TYPE_CODES: Record<ObjectType, number> = { commit: 1, tree: 2, blob: 3 };

export interface PackedFile extends FileVersion {
  /** Bytes of objects up to the end of this file. */
  end: number;
}

/** Writes a version 2 pack, as `gitformat-pack` describes it. */
export interface PackBuilder {
  add(object: GitObject): Promise<void>;
  addFiles(
    files: OutgoingFile[],
    onProgress: (filesDone: number, bytesDone: number) => void,
  ): Promise<PackedFile[]>;
  /** Appends the finished pack: its header, the objects and its checksum. */
  writeTo(target: Spool): Promise<void>;
}

/** The type and the size's lowest four bits, then seven more bits of the size a byte. */
function entryHeader(type: ObjectType, size: number): Uint8Array {
  const bytes = [(TYPE_CODES[type] << 4) | (size % 16)];
  for (let rest = Math.floor(size / 16); rest > 0; rest = Math.floor(rest / 128)) {
    bytes.push(rest % 128);
  }
  return Uint8Array.from(bytes, (byte, index) => (index < bytes.length - 1 ? byte | 0x80 : byte));
}

/** `PACK`, the version and the number of objects, as 32 bits each. */
function packHeader(count: number): Uint8Array {
  return fromHex(`5041434b00000002${count.toString(16).padStart(8, '0')}`);
}

/** `objects` holds the work in progress. Whatever is in `remote` already is left out. */
export function createPackBuilder(disk: Disk, objects: Spool, remote: FileVersion[]): PackBuilder {
  const knownIds = new Set(remote.map(({ id }) => id));
  const knownSizes = new Set(remote.map(({ size }) => size));
  let count = 0;

  async function add({ type, id, content }: GitObject): Promise<void> {
    if (knownIds.has(id)) return;
    knownIds.add(id);
    count += 1;
    await objects.write(entryHeader(type, content.length));
    await objects.write(zlibSync(content, STORED));
  }

  async function addSmall(content: Uint8Array): Promise<string> {
    const blob = gitObject('blob', content);
    await add(blob);
    return blob.id;
  }

  async function addLarge(file: LocalFile, onRead: (bytes: number) => void): Promise<string> {
    // Only a file of a known size can be a renamed or copied one, and so worth a reading ahead.
    if (knownSizes.has(file.size)) {
      const id = await identifyBlob(disk, file);
      if (knownIds.has(id)) return id;
    }
    await objects.write(entryHeader('blob', file.size));
    const chunks: Uint8Array[] = [];
    const zlib = new Zlib(STORED, (chunk) => chunks.push(chunk));
    const id = await streamBlob(disk, file, async (slice, end) => {
      zlib.push(slice, end === file.size);
      for (const chunk of chunks.splice(0)) await objects.write(chunk);
      onRead(end);
    });
    knownIds.add(id);
    knownSizes.add(file.size);
    count += 1;
    return id;
  }

  return {
    add,
    async addFiles(files, onProgress) {
      const packed: PackedFile[] = [];
      let bytesDone = 0;
      for (let start = 0; start < files.length; start += READ_BATCH) {
        const batch = files.slice(start, start + READ_BATCH);
        const contents = await Promise.all(
          batch.map((file) => (isSmall(file) ? disk.readSmall(file) : null)),
        );
        for (const [index, file] of batch.entries()) {
          const content = contents[index];
          const id = content
            ? await addSmall(content)
            : await addLarge(file, (bytes) => onProgress(packed.length, bytesDone + bytes));
          packed.push({ path: file.path, id, size: file.size, end: objects.size() });
          bytesDone += file.size;
          onProgress(packed.length, bytesDone);
        }
      }
      return packed;
    },
    writeTo: (target) =>
      disk.withSpool(async (checked) => {
        async function write(bytes: Uint8Array): Promise<void> {
          await target.write(bytes);
          await checked.write(bytes);
        }
        await write(packHeader(count));
        await disk.readSlices(await objects.flush(), write);
        await target.write(fromHex(await checked.sha1()));
      }),
  };
}
