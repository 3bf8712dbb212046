import { countOf, formatSize } from '../../services';

/** Far above any project written by hand, and still quick to list and push. */
export const MAX_FILES = 20_000;

/** Unpacked. It also stops a small archive from filling the tablet. */
export const MAX_BYTES = 1024 ** 3;

/** Files, folders and system litter together. Nothing with more is even listed in full. */
export const MAX_ENTRIES = 5 * MAX_FILES;

export const TOO_MANY_FILES = `It holds more than ${countOf(MAX_FILES, 'file')}, the most that can be imported.`;
export const TOO_MANY_ENTRIES = `It holds too many files and folders. The most that can be imported is ${countOf(MAX_FILES, 'file')}.`;
export const TOO_MANY_BYTES = `It holds more than ${formatSize(MAX_BYTES)} unpacked, the most that can be imported.`;

/** Bytes to a file call. Each crosses the bridge as base64, so this bounds memory and pauses. */
export const SLICE_BYTES = 256 * 1024;
