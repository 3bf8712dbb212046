import { createMultibyteDecoder, createMultibyteEncoder } from '@exodus/bytes/multi-byte.js';
import { createSinglebyteDecoder, createSinglebyteEncoder } from '@exodus/bytes/single-byte.js';
import { utf16fromStringLoose, utf16toString } from '@exodus/bytes/utf16.js';
import { utf8fromStringLoose, utf8toString } from '@exodus/bytes/utf8.js';

/** Both directions keep a byte order mark as U+FEFF, and throw on what they cannot convert. */
interface Codec {
  label: string;
  decode(bytes: Uint8Array): string;
  encode(text: string): Uint8Array;
}

function utf16(order: 'uint8-le' | 'uint8-be', label: string): Codec {
  return {
    label,
    decode: (bytes) => utf16toString(bytes, order),
    encode: (text) => utf16fromStringLoose(text, order) as Uint8Array,
  };
}

function singleByte(name: string, label: string): Codec {
  return {
    label,
    decode: (bytes) => createSinglebyteDecoder(name)(bytes),
    encode: (text) => createSinglebyteEncoder(name)(text),
  };
}

function multiByte(name: string, label: string): Codec {
  return {
    label,
    decode: (bytes) => createMultibyteDecoder(name)(bytes),
    encode: (text) => createMultibyteEncoder(name)(text),
  };
}

export const ENCODINGS = {
  'utf-8': { label: 'UTF-8', decode: utf8toString, encode: (text) => utf8fromStringLoose(text) },
  'windows-1252': singleByte('windows-1252', 'Western (Windows-1252)'),
  macintosh: singleByte('macintosh', 'Western (Mac Roman)'),
  'windows-1250': singleByte('windows-1250', 'Central European (Windows-1250)'),
  'iso-8859-2': singleByte('iso-8859-2', 'Central European (ISO 8859-2)'),
  'windows-1251': singleByte('windows-1251', 'Cyrillic (Windows-1251)'),
  'koi8-r': singleByte('koi8-r', 'Cyrillic (KOI8-R)'),
  'windows-1253': singleByte('windows-1253', 'Greek (Windows-1253)'),
  'windows-1254': singleByte('windows-1254', 'Turkish (Windows-1254)'),
  'windows-1255': singleByte('windows-1255', 'Hebrew (Windows-1255)'),
  'windows-1256': singleByte('windows-1256', 'Arabic (Windows-1256)'),
  'windows-1257': singleByte('windows-1257', 'Baltic (Windows-1257)'),
  'windows-1258': singleByte('windows-1258', 'Vietnamese (Windows-1258)'),
  'windows-874': singleByte('windows-874', 'Thai (Windows-874)'),
  shift_jis: multiByte('shift_jis', 'Japanese (Shift JIS)'),
  'euc-jp': multiByte('euc-jp', 'Japanese (EUC-JP)'),
  gb18030: multiByte('gb18030', 'Simplified Chinese (GB 18030)'),
  big5: multiByte('big5', 'Traditional Chinese (Big5)'),
  'euc-kr': multiByte('euc-kr', 'Korean (EUC-KR)'),
  'utf-16le': utf16('uint8-le', 'UTF-16 LE'),
  'utf-16be': utf16('uint8-be', 'UTF-16 BE'),
} satisfies Record<string, Codec>;

export type TextEncoding = keyof typeof ENCODINGS;

/** UTF-8, unless the bytes open with a UTF-16 byte order mark. Nothing is guessed. */
export function declaredEncoding(bytes: Uint8Array): TextEncoding {
  if (bytes[0] === 0xff && bytes[1] === 0xfe) return 'utf-16le';
  if (bytes[0] === 0xfe && bytes[1] === 0xff) return 'utf-16be';
  return 'utf-8';
}

export function isTextEncoding(value: unknown): value is TextEncoding {
  return typeof value === 'string' && Object.hasOwn(ENCODINGS, value);
}
