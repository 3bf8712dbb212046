import type { FileSystem } from '@coilpad/contracts';

import { createSerialQueue } from '../../../apps/tablet/src/services/serial-queue';
import type { FileChange, FileQuestion } from './protocol';

/** Applies a script's changes to the app's files in order, and answers its reads after them. */
export class FileMirror {
  private readonly enqueue = createSerialQueue();
  /** The last write in the queue, while later appends can still join it. */
  private waitingWrite: { path: string; parts: Uint8Array[] } | null = null;
  private failure: string | null = null;

  constructor(private readonly files: FileSystem) {}

  apply(change: FileChange): void {
    if (change.kind === 'append' && this.waitingWrite?.path === change.path) {
      this.waitingWrite.parts.push(change.bytes);
      return;
    }
    const write = 'bytes' in change ? { path: change.path, parts: [change.bytes] } : null;
    this.enqueue(async () => {
      if (this.waitingWrite === write) this.waitingWrite = null;
      if ('to' in change) return this.files[change.kind](change.path, change.to);
      if (!('bytes' in change)) return this.files[change.kind](change.path);
      const joined = await new Blob(write?.parts as BlobPart[]).arrayBuffer();
      return this.files[change.kind](change.path, new Uint8Array(joined));
    }).catch((error: Error) => {
      this.failure ??= `${change.path.split('/').pop()} could not be saved: ${error.message}`;
    });
    this.waitingWrite = write;
  }

  answer(question: FileQuestion): Promise<Uint8Array | string> {
    return this.enqueue(async () =>
      question.kind === 'list'
        ? JSON.stringify(await this.files.list(question.path))
        : this.files.read(question.path, { offset: question.offset, length: question.length }),
    );
  }

  /** Waits for every change so far, and says why if one of them failed. */
  settle(): Promise<string | null> {
    return this.enqueue(async () => {
      const { failure } = this;
      this.failure = null;
      return failure;
    });
  }
}
