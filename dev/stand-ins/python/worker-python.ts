import type { FileSystem, PythonRuntime, RuntimeEvent } from '@coilpad/contracts';

import { FileMirror } from './file-mirror';
import { Interpreter } from './interpreter';
import { SIGINT, SIGURG, Slot, type SpawnWorker } from './protocol';

const TICK_MS = 16;
const FORCE_AFTER_MS = 2500;
/** Just short of 3 s, so that the job has been reported as stopped by then. */
const KILL_AFTER_MS = 2850;
const KILLED_EXIT_CODE = 137;

interface Job {
  id: string;
  interpreter: Interpreter;
  /** Null while the interpreter is still starting. */
  beganAt: number | null;
  stoppedAt: number | null;
  isEnding: boolean;
  timer: ReturnType<typeof setInterval>;
}

/** Runs the tablets' runner on Pyodide. One worker serves every job, until one has to be killed. */
export function createWorkerPython(files: FileSystem, spawn: SpawnWorker): PythonRuntime {
  const listeners = new Set<(events: RuntimeEvent[]) => void>();
  const mirror = new FileMirror(files);
  let warm: Interpreter | null = null;
  let current: Job | null = null;

  const running = (id: string): Job | null =>
    current?.id === id && !current.isEnding ? current : null;
  const elapsed = ({ beganAt }: Job): number =>
    beganAt === null ? 0 : Math.round(performance.now() - beganAt);

  function emit(events: RuntimeEvent[]): void {
    if (events.length > 0) for (const listener of [...listeners]) listener(events);
  }

  function warmUp(): Interpreter {
    return (warm ??= new Interpreter(spawn, mirror, {
      onExit: (exitCode) => void end(exitCode),
      onCrash(reason) {
        discardWorker();
        void end(1, `Python ended unexpectedly: ${reason}`);
      },
    }));
  }

  function discardWorker(): void {
    warm?.terminate();
    warm = null;
  }

  async function end(exitCode: number, crash?: string): Promise<void> {
    const job = current;
    if (!job || job.isEnding) return;
    job.isEnding = true;
    clearInterval(job.timer);
    const problem = (await mirror.settle()) ?? crash;
    const [jobId, t] = [job.id, elapsed(job)];
    const events = job.interpreter.output.drain(jobId, t);
    if (problem) events.push({ jobId, stream: 'system', text: `${problem}\n`, t });
    const stopped = job.stoppedAt !== null && { stopped: true };
    current = null;
    emit([...events, { jobId, exitCode: exitCode || (problem ? 1 : 0), ...stopped }]);
  }

  function tick(): void {
    const job = current;
    if (!job) return;
    const sinceStop = job.stoppedAt === null ? 0 : performance.now() - job.stoppedAt;
    if (sinceStop >= KILL_AFTER_MS) {
      discardWorker();
      void end(KILLED_EXIT_CODE).then(warmUp);
      return;
    }
    if (sinceStop >= FORCE_AFTER_MS) job.interpreter.publish(Slot.signal, SIGURG);
    emit(job.interpreter.output.drain(job.id, elapsed(job)));
  }

  return {
    version: () => warmUp().ready,
    warmUp: () => void warmUp(),
    async start(id, entry, args, cwd, options) {
      if (current) throw new Error('Another job is still running.');
      const interpreter = warmUp();
      interpreter.clear();
      const timer = setInterval(tick, TICK_MS);
      const job: Job = { id, interpreter, timer, beganAt: null, stoppedAt: null, isEnding: false };
      current = job;
      const begin = (): void => {
        if (job.isEnding) return;
        job.beganAt = performance.now();
        interpreter.run(cwd, JSON.stringify({ entry, args, cwd, options }));
      };
      // A worker that cannot start ends the job through `onCrash`.
      interpreter.ready.then(begin, () => {});
    },
    stop(id) {
      const job = running(id);
      if (!job || job.stoppedAt !== null) return;
      job.stoppedAt = performance.now();
      if (job.beganAt === null) return void end(128 + SIGINT);
      job.interpreter.publish(Slot.stopRequested, 1);
      job.interpreter.publish(Slot.signal, SIGINT);
    },
    interrupt: (id) => running(id)?.interpreter.publish(Slot.signal, SIGINT),
    sendInput: (id, text) => running(id)?.interpreter.addInput(text),
    endInput: (id) => running(id)?.interpreter.endInput(),
    sendCommand: (id, command) => running(id)?.interpreter.addCommand(JSON.stringify(command)),
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
