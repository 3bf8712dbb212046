import type { FileMirror } from './file-mirror';
import { OutputReader } from './output-reader';
import {
  ANSWER_FAILED,
  createSharedMemory,
  Slot,
  type Question,
  type SpawnWorker,
  type WorkerHandle,
} from './protocol';

interface InterpreterListener {
  onExit(exitCode: number): void;
  onCrash(reason: string): void;
}

/** The page's handle on one worker. */
export class Interpreter {
  private readonly memory = createSharedMemory();
  readonly output = new OutputReader(this.memory);
  /** Resolves to Python's version. */
  readonly ready: Promise<string>;
  private readonly worker: WorkerHandle;
  private input = '';
  private inputHasEnded = false;
  private commands: string[] = [];
  private restOfAnswer: Uint8Array = new Uint8Array();

  constructor(
    spawn: SpawnWorker,
    private readonly mirror: FileMirror,
    listener: InterpreterListener,
  ) {
    let boot: { resolve(version: string): void; reject(error: Error): void };
    this.ready = new Promise((resolve, reject) => (boot = { resolve, reject }));
    this.ready.catch(() => {});
    this.worker = spawn((message) => {
      if (message.type === 'ready') boot.resolve(message.version);
      else if (message.type === 'change') mirror.apply(message.change);
      else if (message.type === 'question') void this.reply(message.question);
      else if (message.type === 'exit') listener.onExit(message.exitCode);
      else {
        boot.reject(new Error(`Python could not start: ${message.reason}`));
        listener.onCrash(message.reason);
      }
    });
    this.worker.send({ type: 'boot', memory: this.memory });
  }

  /** Forgets what was meant for the last job. */
  clear(): void {
    this.input = '';
    this.inputHasEnded = false;
    this.commands = [];
    for (const slot of [Slot.signal, Slot.stopRequested, Slot.hasInput, Slot.hasCommand]) {
      this.publish(slot, 0);
    }
  }

  run(cwd: string, request: string): void {
    this.worker.send({ type: 'run', cwd, request });
  }

  addInput(text: string): void {
    if (this.inputHasEnded || !text) return;
    this.input += text;
    this.publish(Slot.hasInput, 1);
  }

  endInput(): void {
    this.inputHasEnded = true;
    this.publish(Slot.hasInput, 1);
  }

  addCommand(json: string): void {
    this.publish(Slot.hasCommand, this.commands.push(json));
  }

  publish(slot: number, value: number): void {
    Atomics.store(this.memory.slots, slot, value);
    Atomics.add(this.memory.slots, Slot.news, 1);
    Atomics.notify(this.memory.slots, Slot.news);
  }

  terminate(): void {
    this.worker.terminate();
  }

  private async answer(question: Question): Promise<Uint8Array | string> {
    switch (question.kind) {
      case 'rest':
        return this.restOfAnswer;
      case 'command':
        this.publish(Slot.hasCommand, this.commands.length - 1);
        return this.commands.shift() ?? '';
      case 'input': {
        const text = this.input;
        this.input = '';
        this.publish(Slot.hasInput, Number(this.inputHasEnded));
        return text;
      }
      default:
        return this.mirror.answer(question);
    }
  }

  private async reply(question: Question): Promise<void> {
    const { slots, answer } = this.memory;
    const value = await this.answer(question).catch(() => null);
    const bytes = typeof value === 'string' ? new TextEncoder().encode(value) : value;
    if (bytes) {
      answer.set(bytes.subarray(0, answer.length));
      this.restOfAnswer = bytes.subarray(answer.length);
    }
    Atomics.store(slots, Slot.answerLength, bytes?.length ?? ANSWER_FAILED);
    Atomics.notify(slots, Slot.answerLength);
  }
}
