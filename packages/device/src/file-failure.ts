import type { FileError, FileErrorCode } from '@coilpad/contracts';
import { getFSInfo } from '@dr.pogodin/react-native-fs';
import DeviceExtras from './NativeDeviceExtras';

/** Bytes of free space below which a failed write is put down to a full disk. */
const NEARLY_FULL = 32 * 1024 * 1024;

const MESSAGES: Record<FileErrorCode, string> = {
  'not-found': 'does not exist',
  exists: 'already exists',
  'no-space': 'does not fit in the free storage',
  failed: 'could not be read or changed',
};

export function fileError(code: FileErrorCode, path: string, cause?: unknown): FileError {
  const name = path.slice(path.lastIndexOf('/') + 1);
  return Object.assign(new Error(`“${name}” ${MESSAGES[code]}.`, { cause }), { code });
}

interface Paths {
  /** What must exist. */
  source?: string;
  /** What is written. */
  target?: string;
}

async function diagnose({ source, target }: Paths, cause: unknown): Promise<FileError> {
  for (const needed of [source, target?.slice(0, target.lastIndexOf('/'))]) {
    if (needed && !(await DeviceExtras.stat(needed))) return fileError('not-found', needed, cause);
  }
  const isFull = target !== undefined && (await getFSInfo()).freeSpace < NEARLY_FULL;
  return fileError(isFull ? 'no-space' : 'failed', target ?? source ?? '', cause);
}

/**
 * Gives a failure its cause by looking at the disk. The library's own codes cannot be used: on iOS
 * it reports a write to a full disk as a missing file.
 */
export async function explained<Result>(paths: Paths, operation: Promise<Result>): Promise<Result> {
  try {
    return await operation;
  } catch (error) {
    throw await diagnose(paths, error);
  }
}
