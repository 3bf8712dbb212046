import { Text } from '@codemirror/state';
import { element } from '../dom';
import type { Answer, Handlers, Question, WorkerName } from './protocol';
import { changeBetween } from './text-change';

declare global {
  interface Window {
    /** Each `<name>.worker.js` adds the address of a blob that holds its worker. */
    workerAddresses?: Partial<Record<WorkerName, string>>;
  }
}

/** From `file://` a page can neither fetch nor start a worker by path, but it can load a script. */
async function startWorker(name: WorkerName): Promise<Worker> {
  if (!window.workerAddresses?.[name]) {
    await new Promise((resolve) => {
      const script = element('script', { src: `${name}.worker.js` });
      script.onload = script.onerror = resolve;
      document.head.append(script);
    });
  }
  const address = window.workerAddresses?.[name];
  if (!address) throw new Error('A part of the editor could not be loaded.');
  return new Worker(address);
}

interface Waiting {
  resolve(result: unknown): void;
  reject(error: Error): void;
}

interface Patience {
  /** How long the worker may stay on one question before it is ended. */
  milliseconds: number;
  message: string;
}

/** A worker that starts when first asked, and again after it has been ended. */
export class WorkerLink<Api extends Handlers> {
  private worker: Promise<Worker> | null = null;
  private sentText = Text.empty;
  private readonly waiting = new Map<number, Waiting>();
  private nextId = 0;
  private deadline: number | undefined;

  constructor(
    private readonly name: WorkerName,
    private readonly patience?: Patience,
  ) {}

  /** The worker gets only the part of `text` that differs from the last one sent. */
  ask<Name extends keyof Api & string>(
    name: Name,
    params: Parameters<Api[Name]>[0],
    text = this.sentText,
  ): Promise<Awaited<ReturnType<Api[Name]>>> {
    const change = text === this.sentText ? null : changeBetween(this.sentText, text);
    const question: Question = { id: this.nextId++, name, params, change };
    this.sentText = text;
    return new Promise((resolve, reject) => {
      this.waiting.set(question.id, { resolve, reject });
      (this.worker ??= this.start()).then(
        (worker) => {
          worker.postMessage(question);
          if (this.deadline === undefined) this.restartDeadline();
        },
        (error: Error) => this.end(error.message),
      );
    });
  }

  /** Stops the worker wherever it is, and fails what it has not answered. */
  end(reason: string): void {
    void this.worker?.then(
      (worker) => worker.terminate(),
      () => undefined,
    );
    this.worker = null;
    this.sentText = Text.empty;
    for (const { reject } of this.waiting.values()) reject(new Error(reason));
    this.waiting.clear();
    this.restartDeadline();
  }

  get isBusy(): boolean {
    return this.waiting.size > 0;
  }

  private async start(): Promise<Worker> {
    const worker = await startWorker(this.name);
    worker.onerror = (event) => {
      event.preventDefault();
      this.end(event.message || 'A part of the editor could not be started.');
    };
    worker.onmessage = ({ data }: MessageEvent<Answer>) => {
      const waiting = this.waiting.get(data.id);
      this.waiting.delete(data.id);
      this.restartDeadline();
      if ('error' in data) waiting?.reject(new Error(data.error));
      else waiting?.resolve(data.result);
    };
    return worker;
  }

  private restartDeadline(): void {
    clearTimeout(this.deadline);
    const { patience } = this;
    this.deadline =
      patience && this.isBusy
        ? window.setTimeout(() => this.end(patience.message), patience.milliseconds)
        : undefined;
  }
}
