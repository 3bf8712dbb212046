import { latin1fromString, latin1toString } from '@exodus/bytes/single-byte.js';
import { utf8toString } from '@exodus/bytes/utf8.js';
import { sameBytes } from '../../files';

const UTF8_BOM = '\xef\xbb\xbf';
const LINE_ENDING = /\r\n?|\n/g;

interface TextFormat {
  /** `UTF8_BOM` or the empty string. Undefined for an empty file. */
  bom: string | undefined;
  /** Undefined if the file has no line ending, or if its line endings were preserved. */
  lineEnding: string | undefined;
}

interface NormalizedText {
  /** Decoded as Latin-1, so that the bytes of any encoding survive the round trip. */
  text: string;
  format: TextFormat;
}

export function hasMixedLineEndings(bytes: Uint8Array): boolean {
  return new Set(latin1toString(bytes).match(LINE_ENDING)).size > 1;
}

/** Strips the BOM and, unless `preserveLineEndings` is set, converts line endings to LF. */
export function normalizeText(bytes: Uint8Array, preserveLineEndings: boolean): NormalizedText {
  const decoded = latin1toString(bytes);
  if (decoded === '') return { text: '', format: { bom: undefined, lineEnding: undefined } };
  const bom = decoded.startsWith(UTF8_BOM) ? UTF8_BOM : '';
  const text = decoded.slice(bom.length);
  if (preserveLineEndings) return { text, format: { bom, lineEnding: undefined } };
  const lineEnding = text.match(LINE_ENDING)?.[0];
  return { text: text.replace(LINE_ENDING, '\n'), format: { bom, lineEnding } };
}

/** The inverse of `normalizeText`. */
export function applyFormat(text: string, { bom = '', lineEnding = '\n' }: TextFormat): Uint8Array {
  return latin1fromString(bom + text.replaceAll('\n', lineEnding));
}

/** Takes each field from the side that changed it, and from `preferred` if both sides did. */
export function mergeFormats(
  base: TextFormat,
  preferred: TextFormat,
  other: TextFormat,
): TextFormat {
  function mergeField(field: keyof TextFormat): string | undefined {
    const values = [preferred[field], other[field]];
    return values.find((value) => value !== undefined && value !== base[field]) ?? base[field];
  }
  return { bom: mergeField('bom'), lineEnding: mergeField('lineEnding') };
}

function isValidUtf8(bytes: Uint8Array): boolean {
  try {
    utf8toString(bytes);
    return true;
  } catch {
    return false;
  }
}

/** Whether `merged` may combine non-ASCII UTF-8 from one of `sides` with another encoding. */
export function hasMixedEncodings(merged: Uint8Array, sides: Uint8Array[]): boolean {
  if (isValidUtf8(merged) || sides.some((side) => sameBytes(side, merged))) return false;
  return sides.some((side) => isValidUtf8(side) && side.some((byte) => byte > 0x7f));
}
