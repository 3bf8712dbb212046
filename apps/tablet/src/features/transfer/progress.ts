/** How long, in milliseconds, a transfer may work before the screen gets a turn. */
const TURN_LENGTH = 40;

/** Creating a file takes about as long as moving this many bytes. */
const FILE_WEIGHT_BYTES = 16 * 1024;

export interface Progress {
  filesDone: number;
  fileCount: number;
  /** From 0 to 1. */
  fraction: number;
}

export interface Watcher {
  signal: AbortSignal;
  onProgress(progress: Progress): void;
}

/** Each call may pause for the screen, and rejects once the transfer has been cancelled. */
export interface ProgressTracker {
  /** Counts bytes of the file in hand. */
  addBytes(count: number): Promise<void>;
  finishFile(size: number): Promise<void>;
}

export class TransferCancelled extends Error {
  constructor() {
    super('The transfer was cancelled.');
  }
}

export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new TransferCancelled();
}

/** Runs a `task` that cannot be interrupted, and rejects without its result when `signal` aborts. */
export function runUntilCancelled<Result>(
  signal: AbortSignal,
  task: () => Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    throwIfCancelled(signal);
    const onAbort = (): void => reject(new TransferCancelled());
    signal.addEventListener('abort', onAbort);
    task()
      .finally(() => signal.removeEventListener('abort', onAbort))
      .then(resolve, reject);
  });
}

export function trackProgress(files: { size: number }[], watcher?: Watcher): ProgressTracker {
  const total = files.reduce((sum, file) => sum + file.size + FILE_WEIGHT_BYTES, 0);
  let filesDone = 0;
  let finished = 0;
  let inHand = 0;
  let turnStart = Date.now();
  watcher?.onProgress({ filesDone, fileCount: files.length, fraction: 0 });

  async function pause(): Promise<void> {
    if (Date.now() - turnStart >= TURN_LENGTH) {
      const fraction = Math.min((finished + inHand) / Math.max(total, 1), 1);
      watcher?.onProgress({ filesDone, fileCount: files.length, fraction });
      await new Promise<void>((resolve) => setTimeout(resolve, 0));
      turnStart = Date.now();
    }
    throwIfCancelled(watcher?.signal);
  }

  return {
    addBytes(count) {
      inHand += count;
      return pause();
    },
    finishFile(size) {
      filesDone += 1;
      finished += size + FILE_WEIGHT_BYTES;
      inHand = 0;
      return pause();
    },
  };
}
