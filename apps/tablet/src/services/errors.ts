import type { FileErrorCode, HostErrorCode } from '@coilpad/contracts';

export function hasErrorCode(error: unknown, code: FileErrorCode | HostErrorCode): boolean {
  return error instanceof Error && 'code' in error && error.code === code;
}

/** A sentence for the user about anything that was thrown. */
export function describeError(error: unknown): string {
  if (hasErrorCode(error, 'no-space')) {
    return 'This tablet is out of storage. Free some space and try again.';
  }
  return error instanceof Error ? error.message : String(error);
}
