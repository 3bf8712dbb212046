import { declaredEncoding, ENCODINGS, type TextEncoding } from './encodings';
import { withLineEndsOf, withPlainLineEnds } from './line-ends';

const BYTE_ORDER_MARK = '\ufeff';

/** How far in, in bytes, a zero marks a file as binary. Git looks as far. */
export const BINARY_PROBE_BYTES = 8000;

export interface DecodedText {
  /** With LF line ends and no byte order mark. */
  text: string;
  encoding: TextEncoding;
  /** As stored, so that an edit can leave the rest of them alone. */
  bytes: Uint8Array;
}

export function sameBytes(first: Uint8Array, second: Uint8Array): boolean {
  if (first.length !== second.length) return false;
  for (let index = 0; index < first.length; index++) {
    if (first[index] !== second[index]) return false;
  }
  return true;
}

export function looksBinary(bytes: Uint8Array): boolean {
  const probe = bytes.subarray(0, BINARY_PROBE_BYTES);
  if (declaredEncoding(probe) === 'utf-8') return probe.includes(0);
  return probe.some((byte, index) => index % 2 === 0 && byte === 0 && probe[index + 1] === 0);
}

/** Null unless the bytes are valid in the encoding and would be written back the same. */
export function decodeText(
  bytes: Uint8Array,
  encoding: TextEncoding = declaredEncoding(bytes),
): DecodedText | null {
  const codec = ENCODINGS[encoding];
  try {
    const stored = codec.decode(bytes);
    if (!encoding.startsWith('utf') && !sameBytes(codec.encode(stored), bytes)) return null;
    const text = withPlainLineEnds(stored.startsWith(BYTE_ORDER_MARK) ? stored.slice(1) : stored);
    return { text, encoding, bytes };
  } catch {
    return null;
  }
}

function tryEncoding(text: string, encoding: TextEncoding): Uint8Array | null {
  try {
    return ENCODINGS[encoding].encode(text);
  } catch {
    return null;
  }
}

/** The bytes of `text` with the encoding, byte order mark and line ends that `previous` had. */
export function encodeText(text: string, previous: DecodedText): Uint8Array {
  if (text === previous.text) return previous.bytes;
  const { encoding } = previous;
  const stored = ENCODINGS[encoding].decode(previous.bytes);
  const mark = stored.startsWith(BYTE_ORDER_MARK) ? BYTE_ORDER_MARK : '';
  const bytes = tryEncoding(
    mark + withLineEndsOf(stored.slice(mark.length), withPlainLineEnds(text)),
    encoding,
  );
  if (bytes) return bytes;
  const misfit = [...new Set(text)].find((character) => !tryEncoding(character, encoding));
  throw new Error(
    `“${misfit}” cannot be saved in ${ENCODINGS[encoding].label}. ` +
      'Remove it, or paste the text into a new file, which will be UTF-8.',
  );
}
