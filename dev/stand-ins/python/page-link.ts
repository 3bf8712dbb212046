import {
  ANSWER_FAILED,
  ANSWER_PENDING,
  CHANNEL_MARK,
  EVENT_CHANNEL,
  SIGINT,
  Slot,
  type FromWorker,
  type Question,
  type SharedMemory,
} from './protocol';

const encoder = new TextEncoder();
const decoder = new TextDecoder('utf-8', { ignoreBOM: true });

/** The worker's end of the shared memory. Every call is synchronous. */
export class PageLink {
  /** Off while the runner cleans up after a job. */
  acceptsInterrupts = false;
  private channel = -1;
  private newsSeen = 0;

  constructor(
    private readonly memory: SharedMemory,
    readonly post: (message: FromWorker) => void,
  ) {}

  write(channel: number, text: string): void {
    if (channel !== this.channel) this.put(Uint8Array.of(CHANNEL_MARK + channel));
    this.channel = channel;
    this.put(encoder.encode(text));
  }

  sendEvent(json: string): void {
    this.write(EVENT_CHANNEL, `${json}\n`);
  }

  takeSignal(): number {
    const signal = Atomics.exchange(this.memory.slots, Slot.signal, 0);
    return signal === SIGINT && !this.acceptsInterrupts ? 0 : signal;
  }

  /** Waits for news from the page, and returns the signal that it sent, or 0. */
  pause(milliseconds: number): number {
    Atomics.wait(this.memory.slots, Slot.news, this.newsSeen, milliseconds);
    this.newsSeen = this.load(Slot.news);
    return this.takeSignal();
  }

  stopRequested(): boolean {
    return this.load(Slot.stopRequested) > 0;
  }

  hasInput(): boolean {
    return this.load(Slot.hasInput) > 0;
  }

  hasCommand(): boolean {
    return this.load(Slot.hasCommand) > 0;
  }

  takeInput(): string {
    return this.askText({ kind: 'input' }) ?? '';
  }

  takeCommand(): string | null {
    return this.askText({ kind: 'command' });
  }

  askText(question: Question): string | null {
    const bytes = this.ask(question);
    return bytes && decoder.decode(bytes);
  }

  /** Null if the page could not answer. */
  ask(question: Question): Uint8Array | null {
    const { answer } = this.memory;
    const length = this.waitForAnswer(question);
    if (length === ANSWER_FAILED) return null;
    const bytes = new Uint8Array(length);
    for (let offset = 0; offset < length; offset += answer.length) {
      if (offset > 0) this.waitForAnswer({ kind: 'rest' });
      bytes.set(answer.subarray(0, length - offset), offset);
    }
    return bytes;
  }

  private waitForAnswer(question: Question): number {
    Atomics.store(this.memory.slots, Slot.answerLength, ANSWER_PENDING);
    this.post({ type: 'question', question });
    while (this.load(Slot.answerLength) === ANSWER_PENDING) {
      Atomics.wait(this.memory.slots, Slot.answerLength, ANSWER_PENDING);
    }
    return this.load(Slot.answerLength);
  }

  private put(bytes: Uint8Array): void {
    const { slots, output } = this.memory;
    for (let offset = 0; offset < bytes.length;) {
      const written = this.load(Slot.written);
      const read = this.load(Slot.read);
      const start = written & (output.length - 1);
      const free = output.length - ((written - read) | 0);
      const count = Math.min(free, output.length - start, bytes.length - offset);
      if (count === 0) Atomics.wait(slots, Slot.read, read);
      output.set(bytes.subarray(offset, offset + count), start);
      Atomics.add(slots, Slot.written, count);
      offset += count;
    }
  }

  private load(slot: number): number {
    return Atomics.load(this.memory.slots, slot);
  }
}
