import type { FileSystem, FileTransfer, LocalFile } from '@coilpad/contracts';
import { hostError } from './errors';

/** The most that is read or written at once, which keeps memory flat whatever a file's size. */
export const SLICE_BYTES = 256 * 1024;

/** A temporary file that is written from start to end. */
export interface Spool {
  /** Bytes written so far. */
  size(): number;
  write(bytes: Uint8Array): Promise<void>;
  /** Puts everything written so far on disk. */
  flush(): Promise<LocalFile>;
  /** Native code does this, since Hermes interprets a hash far too slowly for large files. */
  sha1(): Promise<string>;
}

export interface Disk {
  /** The spool is removed when `use` ends. */
  withSpool<Result>(use: (spool: Spool) => Promise<Result>): Promise<Result>;
  /** Reads a file of less than one slice. */
  readSmall(file: LocalFile): Promise<Uint8Array>;
  readSlices(
    file: LocalFile,
    onSlice: (slice: Uint8Array, end: number) => Promise<void>,
  ): Promise<void>;
}

function changedWhileRead({ source }: LocalFile): Error {
  const name = source.slice(source.lastIndexOf('/') + 1);
  return hostError('refused', `“${name}” changed while it was being read. Try again.`);
}

export function createDisk(files: FileSystem, transfer: FileTransfer): Disk {
  const spoolDirectory = `${files.cacheFolder}/github`;
  let staleRemoval: Promise<void> | undefined;
  let spoolCount = 0;

  /** Removes the files of an earlier launch. Concurrent calls share one removal; a failure is retried. */
  function removeStaleSpools(): Promise<void> {
    staleRemoval ??= files.remove(spoolDirectory).catch((error: unknown) => {
      staleRemoval = undefined;
      throw error;
    });
    return staleRemoval;
  }

  function createSpool(source: string): Spool {
    const buffer = new Uint8Array(SLICE_BYTES);
    let buffered = 0;
    let size = 0;

    async function flush(): Promise<LocalFile> {
      await files.append(source, buffer.subarray(0, buffered));
      buffered = 0;
      return { source, size };
    }

    return {
      size: () => size,
      async write(bytes) {
        for (let offset = 0; offset < bytes.length;) {
          const part = bytes.subarray(offset, offset + SLICE_BYTES - buffered);
          buffer.set(part, buffered);
          buffered += part.length;
          offset += part.length;
          size += part.length;
          if (buffered === SLICE_BYTES) await flush();
        }
      },
      flush,
      sha1: async () => transfer.sha1((await flush()).source),
    };
  }

  return {
    async withSpool(use) {
      await removeStaleSpools();
      await files.makeFolder(spoolDirectory);
      const path = `${spoolDirectory}/${(spoolCount += 1)}`;
      try {
        return await use(createSpool(path));
      } finally {
        // The next launch clears what this cannot, and a push that landed must not look failed.
        await files.remove(path).catch(() => undefined);
      }
    },
    async readSmall(file) {
      const bytes = await files.read(file.source, { offset: 0, length: file.size + 1 });
      if (bytes.length !== file.size) throw changedWhileRead(file);
      return bytes;
    },
    async readSlices(file, onSlice) {
      const before = await files.stat(file.source);
      for (let offset = 0; offset < file.size; offset += SLICE_BYTES) {
        const length = Math.min(SLICE_BYTES, file.size - offset);
        const slice = await files.read(file.source, { offset, length });
        if (slice.length !== length) throw changedWhileRead(file);
        await onSlice(slice, offset + length);
      }
      const after = await files.stat(file.source);
      if (after?.size !== file.size || after.modifiedAt !== before?.modifiedAt) {
        throw changedWhileRead(file);
      }
    },
  };
}
