/** The worker blocks while Python runs, so the page reaches it through shared memory. */
export interface SharedMemory {
  /** Indexed by `Slot`. */
  slots: Int32Array;
  /** A ring of UTF-8, in which a byte from `CHANNEL_MARK` up says whose text follows. */
  output: Uint8Array;
  /** The answer to the worker's current `Question`. */
  answer: Uint8Array;
}

export const Slot = {
  /** A signal for Python to handle. */
  signal: 0,
  stopRequested: 1,
  /** Goes up whenever a waiting worker should look again. */
  news: 2,
  hasInput: 3,
  hasCommand: 4,
  /** Bytes put in and taken from the ring. Both wrap around. */
  written: 5,
  read: 6,
  /** The answer's whole length, or `ANSWER_PENDING` or `ANSWER_FAILED`. */
  answerLength: 7,
} as const;

export const ANSWER_PENDING = -1;
export const ANSWER_FAILED = -2;

export const SIGINT = 2;
export const SIGURG = 23;

/** UTF-8 never uses this byte or a higher one. */
export const CHANNEL_MARK = 0xf8;
/** Carries a JSON event a line. Channels 1 to 3 are stdout, stderr and system. */
export const EVENT_CHANNEL = 0;

/** The most output that one frame brings. A power of two, so that counts can wrap. */
const OUTPUT_BYTES = 256 * 1024;
/** Files are fetched in pieces of this size, so a script pays only for what it reads. */
export const ANSWER_BYTES = 4 * 1024 * 1024;

export function createSharedMemory(): SharedMemory {
  const slotBytes = Object.keys(Slot).length * Int32Array.BYTES_PER_ELEMENT;
  return {
    slots: new Int32Array(new SharedArrayBuffer(slotBytes)),
    output: new Uint8Array(new SharedArrayBuffer(OUTPUT_BYTES)),
    answer: new Uint8Array(new SharedArrayBuffer(ANSWER_BYTES)),
  };
}

export type FileChange =
  | { kind: 'write' | 'append'; path: string; bytes: Uint8Array }
  | { kind: 'makeFolder' | 'remove'; path: string }
  | { kind: 'move' | 'replace'; path: string; to: string };

export type FileQuestion =
  { kind: 'list'; path: string } | { kind: 'read'; path: string; offset: number; length: number };

/** `rest` asks for the next piece of an answer that did not fit. */
export type Question = FileQuestion | { kind: 'input' } | { kind: 'command' } | { kind: 'rest' };

export type ToWorker =
  { type: 'boot'; memory: SharedMemory } | { type: 'run'; cwd: string; request: string };

export type FromWorker =
  | { type: 'ready'; version: string }
  | { type: 'question'; question: Question }
  | { type: 'change'; change: FileChange }
  | { type: 'exit'; exitCode: number }
  | { type: 'crash'; reason: string };

export interface WorkerHandle {
  send(message: ToWorker): void;
  terminate(): void;
}

export type SpawnWorker = (onMessage: (message: FromWorker) => void) => WorkerHandle;
