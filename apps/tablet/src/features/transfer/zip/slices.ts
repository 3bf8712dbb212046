import { getServices } from '../../../services';
import { SLICE_BYTES } from '../limits';

/** A range that passes the end gives the bytes that exist. */
export type ReadRange = (offset: number, length: number) => Promise<Uint8Array>;

export interface SliceWriter {
  add(bytes: Uint8Array): void;
  /** Writes as many whole slices as have been added. */
  drain(): Promise<void>;
  /** Writes the rest, and creates the file even if nothing was added. */
  finish(): Promise<void>;
}

export function joinBytes(parts: Uint8Array[]): Uint8Array {
  const whole = new Uint8Array(parts.reduce((sum, part) => sum + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    whole.set(part, offset);
    offset += part.length;
  }
  return whole;
}

/** Reads a slice ahead, so that many small neighbouring reads cost one file call. */
export function createSliceReader(location: string): ReadRange {
  let held: { offset: number; bytes: Uint8Array } = { offset: 0, bytes: new Uint8Array() };
  return async (offset, length) => {
    if (offset < held.offset || offset + length > held.offset + held.bytes.length) {
      const range = { offset, length: Math.max(length, SLICE_BYTES) };
      held = { offset, bytes: await getServices().files.read(location, range) };
    }
    return held.bytes.subarray(offset - held.offset, offset - held.offset + length);
  };
}

/** Gathers small pieces into slices and appends them to a new file. */
export function createSliceWriter(location: string): SliceWriter {
  const { files } = getServices();
  let parts: Uint8Array[] = [];
  let waiting = 0;

  async function drain(): Promise<void> {
    if (waiting < SLICE_BYTES) return;
    let rest = joinBytes(parts);
    for (; rest.length >= SLICE_BYTES; rest = rest.subarray(SLICE_BYTES)) {
      await files.append(location, rest.subarray(0, SLICE_BYTES));
    }
    parts = [rest];
    waiting = rest.length;
  }

  return {
    add(bytes) {
      parts.push(bytes);
      waiting += bytes.length;
    },
    drain,
    async finish() {
      await drain();
      await files.append(location, joinBytes(parts));
    },
  };
}
