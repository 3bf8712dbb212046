import type { LocalFile } from '@coilpad/contracts';
import { SLICE_BYTES, type Disk } from './disk';
import { gitObject, objectHeader } from './objects';

export function isSmall(file: LocalFile): boolean {
  return file.size < SLICE_BYTES;
}

/** Reads a file slice by slice, and gives the id of exactly the bytes that `onSlice` saw. */
export function streamBlob(
  disk: Disk,
  file: LocalFile,
  onSlice?: (slice: Uint8Array, end: number) => Promise<void>,
): Promise<string> {
  return disk.withSpool(async (spool) => {
    await spool.write(objectHeader('blob', file.size));
    await disk.readSlices(file, async (slice, end) => {
      await spool.write(slice);
      await onSlice?.(slice, end);
    });
    return spool.sha1();
  });
}

export async function identifyBlob(disk: Disk, file: LocalFile): Promise<string> {
  return isSmall(file) ? gitObject('blob', await disk.readSmall(file)).id : streamBlob(disk, file);
}
