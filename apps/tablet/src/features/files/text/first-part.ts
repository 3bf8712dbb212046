import { getServices } from '../../../services';
import { absolutePath } from '../listing';
import { decodeText } from './codec';
import { ENCODINGS, isTextEncoding, type TextEncoding } from './encodings';

/** Thousands of lines, and still one quick file call. */
export const FIRST_PART_BYTES = 256 * 1024;

const LONGEST_CHARACTER_BYTES = 4;

/** The bytes around the first one past ASCII that a sample shows. */
const SAMPLE = { before: 24, length: 96 };

/** Decodes bytes that were cut off at any point, leaving out a last character that is not whole. */
function decodeCut(bytes: Uint8Array, encoding?: TextEncoding): string | null {
  for (let dropped = 0; dropped < LONGEST_CHARACTER_BYTES; dropped++) {
    const decoded = decodeText(bytes.subarray(0, bytes.length - dropped), encoding);
    if (decoded) return decoded.text;
  }
  return null;
}

export function readOpening(projectId: string, path: string, length: number): Promise<Uint8Array> {
  return getServices().files.read(absolutePath(projectId, path), { offset: 0, length });
}

/** The whole lines that open a large file. Null if they are not valid in the encoding. */
export async function readFirstPart(
  projectId: string,
  path: string,
  encoding?: TextEncoding,
): Promise<string | null> {
  const text = decodeCut(await readOpening(projectId, path, FIRST_PART_BYTES), encoding);
  return text?.includes('\n') ? text.slice(0, text.lastIndexOf('\n')) : text;
}

/** How the first doubtful line reads in each encoding that can read it, for the user to judge. */
export function encodingSamples(bytes: Uint8Array): { encoding: TextEncoding; sample: string }[] {
  const doubtful = Math.max(
    bytes.findIndex((byte) => byte === 0 || byte > 0x7f),
    0,
  );
  const isWide = bytes.includes(0);
  const lineStart = bytes.lastIndexOf(0x0a, doubtful) + 1;
  const start = isWide ? 0 : Math.max(lineStart, doubtful - SAMPLE.before);
  const piece = bytes.subarray(start, start + SAMPLE.length);
  const isCut = piece.length === SAMPLE.length;
  return Object.keys(ENCODINGS)
    .filter(isTextEncoding)
    .filter((encoding) => encoding !== 'utf-8' && encoding.startsWith('utf-16') === isWide)
    .flatMap((encoding) => {
      const text = isCut ? decodeCut(piece, encoding) : decodeText(piece, encoding)?.text;
      return text ? [{ encoding, sample: text.trim().split('\n')[0] ?? '' }] : [];
    });
}
