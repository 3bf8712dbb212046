/** Hermes implements `TextEncoder`, but React Native's type declarations omit it. */
declare class TextEncoder {
  encodeInto(source: string, destination: Uint8Array): { written: number };
}

const NON_ASCII = /[\u0080-\uffff]/;
const MAX_BYTES_PER_CODE_UNIT = 3;

const encoder = new TextEncoder();
/** Reused between calls: allocating a buffer costs more than encoding one block of output. */
let buffer = new Uint8Array(0);

export function countUtf8Bytes(text: string): number {
  if (!NON_ASCII.test(text)) return text.length;
  const capacity = text.length * MAX_BYTES_PER_CODE_UNIT;
  if (buffer.length < capacity) buffer = new Uint8Array(capacity);
  return encoder.encodeInto(text, buffer).written;
}
