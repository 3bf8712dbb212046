import type { OutputStream, RuntimeEvent } from '@coilpad/contracts';

import { CHANNEL_MARK, Slot, type SharedMemory } from './protocol';

const STREAMS: Record<number, OutputStream> = { 1: 'stdout', 2: 'stderr', 3: 'system' };

/** The page's end of the output ring. It works while Python is busy, and after it is killed. */
export class OutputReader {
  private readonly decoder = new TextDecoder('utf-8', { ignoreBOM: true });
  private channel = 0;
  private partialEvent = '';

  constructor(private readonly memory: SharedMemory) {}

  drain(jobId: string, t: number): RuntimeEvent[] {
    const bytes = this.take();
    const events: RuntimeEvent[] = [];
    let start = 0;
    for (let index = 0; index <= bytes.length; index++) {
      const byte = bytes[index];
      if (byte !== undefined && byte < CHANNEL_MARK) continue;
      const text = this.decoder.decode(bytes.subarray(start, index), { stream: true });
      const stream = STREAMS[this.channel];
      if (!stream) {
        const lines = (this.partialEvent + text).split('\n');
        this.partialEvent = lines.pop() ?? '';
        for (const line of lines) events.push({ jobId, ...JSON.parse(line) });
      } else if (text) {
        events.push({ jobId, stream, text, t });
      }
      if (byte !== undefined) this.channel = byte - CHANNEL_MARK;
      start = index + 1;
    }
    return events;
  }

  private take(): Uint8Array {
    const { slots, output } = this.memory;
    const read = Atomics.load(slots, Slot.read);
    const bytes = new Uint8Array((Atomics.load(slots, Slot.written) - read) | 0);
    const start = read & (output.length - 1);
    const head = output.subarray(start, start + bytes.length);
    bytes.set(head);
    bytes.set(output.subarray(0, bytes.length - head.length), head.length);
    Atomics.add(slots, Slot.read, bytes.length);
    Atomics.notify(slots, Slot.read);
    return bytes;
  }
}
