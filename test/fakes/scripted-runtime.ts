import type {
  ExitEvent,
  OutputStream,
  PythonRuntime,
  RuntimeEvent,
  StartOptions,
  WaitingEvent,
  WorkbenchCommand,
  WorkbenchEvent,
} from '@coilpad/contracts';

export type ScriptedEvent =
  | { stream: OutputStream; text: string }
  | Omit<WaitingEvent, 'jobId'>
  | Omit<WorkbenchEvent, 'jobId'>
  | Omit<ExitEvent, 'jobId'>;

export interface Script {
  /** Replayed in order, pausing at each `waiting` for input. With no exit, the job never ends. */
  events: ScriptedEvent[];
  /** What ends it after Stop: the interrupt, the kill at 3 s, or parking at 3 s as on iOS. */
  stoppedBy?: 'interrupt' | 'kill' | 'parking';
}

export interface ScriptedStart {
  jobId: string;
  entry: string;
  args: string[];
  cwd: string;
  options: StartOptions | undefined;
}

export interface ScriptedRuntime extends PythonRuntime {
  readonly starts: ScriptedStart[];
  readonly inputs: string[];
  readonly commands: WorkbenchCommand[];
  /** Sends one batch of events from the running job. */
  emit(...events: ScriptedEvent[]): void;
}

export const NEVER_ENDING: Script = { events: [{ stream: 'stdout', text: 'working\n' }] };

const KILL_DELAY_MS = 3000;

/** A `PythonRuntime` that replays the script listed for each entry path. */
export function createScriptedRuntime(scripts: Record<string, Script>): ScriptedRuntime {
  const listeners = new Set<(events: RuntimeEvent[]) => void>();
  const starts: ScriptedStart[] = [];
  const inputs: string[] = [];
  const commands: WorkbenchCommand[] = [];
  let running: (Script & { jobId: string; began: number }) | null = null;

  function emit(...events: ScriptedEvent[]): void {
    if (!running) throw new Error('No job is running.');
    const { jobId, began } = running;
    if (events.some((event) => 'exitCode' in event)) running = null;
    const batch = events.map((event) =>
      'stream' in event ? { ...event, jobId, t: Date.now() - began } : { ...event, jobId },
    );
    listeners.forEach((listener) => listener(batch));
  }

  function later(jobId: string, delay: number, act: (script: Script) => void): void {
    setTimeout(() => running?.jobId === jobId && act(running), delay);
  }

  function replay(jobId: string): void {
    later(jobId, 0, ({ events }) => {
      const pause = events.findIndex((event) => 'waiting' in event);
      if (events.length > 0) emit(...events.splice(0, pause < 0 ? events.length : pause + 1));
    });
  }

  return {
    starts,
    inputs,
    commands,
    emit,
    version: async () => '3.12.0',
    warmUp: () => undefined,
    async start(jobId, entry, args, cwd, options) {
      const script = scripts[entry];
      if (running) throw new Error('Another job is running.');
      if (!script) throw new Error(`No script is listed for ${entry}.`);
      starts.push({ jobId, entry, args, cwd, options });
      running = { ...script, events: [...script.events], jobId, began: Date.now() };
      replay(jobId);
    },
    stop(jobId) {
      const { stoppedBy = 'interrupt' } = running ?? {};
      later(jobId, stoppedBy === 'interrupt' ? 0 : KILL_DELAY_MS, () =>
        emit({ exitCode: 130, stopped: true, needsRestart: stoppedBy === 'parking' }),
      );
    },
    interrupt: (jobId) =>
      later(jobId, 0, () =>
        emit({ stream: 'stderr', text: 'KeyboardInterrupt\n' }, { exitCode: 130 }),
      ),
    sendInput(jobId, text) {
      inputs.push(text);
      replay(jobId);
    },
    endInput: replay,
    sendCommand: (_jobId, command) => void commands.push(command),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
