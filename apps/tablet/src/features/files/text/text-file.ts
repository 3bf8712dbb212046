import type { FileStat } from '@coilpad/contracts';
import { getServices, writeAtomically } from '../../../services';
import { exclusively, fileChanges } from '../changes';
import type { WriteReason } from '../keeping/versions';
import { absolutePath, statEntry } from '../listing';
import { baseName } from '../paths';
import { existingEntry, prepareWrite } from '../writing';
import {
  BINARY_PROBE_BYTES,
  decodeText,
  encodeText,
  looksBinary,
  sameBytes,
  type DecodedText,
} from './codec';
import type { TextEncoding } from './encodings';

/** Larger text opens as a read-only first part: the editor holds several copies of a file. */
export const MAX_EDITABLE_BYTES = 10 * 1024 * 1024;

/** Up to this size a save reads the file back first, as Android's times can be a second coarse. */
const ALWAYS_COMPARED_BYTES = 256 * 1024;

export interface TextFile extends DecodedText {
  kind: 'text';
  size: number;
  modifiedAt: number;
}

export interface UneditableFile {
  kind: 'binary' | 'undecodable' | 'too-large';
  size: number;
  modifiedAt: number;
}

/** A save was refused, because the file is no longer the one that was read. */
export class SaveConflict extends Error {
  readonly found: 'changed' | 'missing';

  constructor(path: string, found: 'changed' | 'missing') {
    super(`“${baseName(path)}” was ${found === 'changed' ? found : 'removed'} while it was open.`);
    this.found = found;
  }
}

/** Without `encoding`, the file must be UTF-8, or UTF-16 with a byte order mark. */
export async function readTextFile(
  projectId: string,
  path: string,
  encoding?: TextEncoding,
): Promise<TextFile | UneditableFile> {
  const { size, modifiedAt } = await existingEntry(projectId, path);
  const tooLarge = size > MAX_EDITABLE_BYTES;
  const bytes = await getServices().files.read(
    absolutePath(projectId, path),
    tooLarge ? { offset: 0, length: BINARY_PROBE_BYTES } : undefined,
  );
  if (!encoding && looksBinary(bytes)) return { kind: 'binary', size, modifiedAt };
  if (tooLarge) return { kind: 'too-large', size, modifiedAt };
  const decoded = decodeText(bytes, encoding);
  if (!decoded) return { kind: 'undecodable', size, modifiedAt };
  return { ...decoded, kind: 'text', size: bytes.length, modifiedAt };
}

/** Whether the file at a sandbox path, described by `stat`, is still the one that was read. */
export async function stillHolds(
  location: string,
  stat: FileStat,
  file: TextFile,
): Promise<boolean> {
  if (stat.kind !== 'file' || stat.size !== file.size) return false;
  if (stat.modifiedAt === file.modifiedAt && stat.size > ALWAYS_COMPARED_BYTES) return true;
  return sameBytes(await getServices().files.read(location), file.bytes);
}

/**
 * Writes `text` atomically, leaving untouched bytes as `previous` had them, and resolves to the
 * `previous` of the next save. Rejects with `SaveConflict` if something else has changed or
 * removed the file since, unless `reason` is `overwrite`.
 */
export function saveTextFile(
  projectId: string,
  path: string,
  text: string,
  previous: TextFile,
  reason: WriteReason,
): Promise<TextFile> {
  return exclusively(async () => {
    const stat = await statEntry(projectId, path);
    const intact = stat && (await stillHolds(absolutePath(projectId, path), stat, previous));
    if (intact && text === previous.text) return previous;
    if (!intact && reason !== 'overwrite') {
      throw new SaveConflict(path, stat ? 'changed' : 'missing');
    }
    const bytes = encodeText(text, previous);
    await prepareWrite(projectId, path, stat, { reason, newSize: bytes.length });
    await writeAtomically(absolutePath(projectId, path), bytes);
    // The save has happened. Without its time, the next one compares the bytes instead.
    const written = await statEntry(projectId, path).catch(() => null);
    fileChanges.emit(
      stat ? { kind: 'written', projectId, path, reason } : { kind: 'created', projectId, path },
    );
    return { ...previous, text, bytes, size: bytes.length, modifiedAt: written?.modifiedAt ?? 0 };
  });
}
