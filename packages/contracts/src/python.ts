import type { Unsubscribe } from './device';
import type { JobOptions, WorkbenchCommand, WorkbenchMessage } from './workbench';

export type OutputStream = 'stdout' | 'stderr' | 'system';

export interface OutputEvent {
  jobId: string;
  stream: OutputStream;
  /** Keeps its line ends. It may be many lines or part of one, and never splits a character. */
  text: string;
  /** Milliseconds since the job began. */
  t: number;
}

/** The script is blocked on standard input. A `secret` answer must not be shown or stored. */
export interface WaitingEvent {
  jobId: string;
  waiting: 'text' | 'secret';
}

export interface WorkbenchEvent {
  jobId: string;
  message: WorkbenchMessage;
}

/** Always a job's last event. */
export interface ExitEvent {
  jobId: string;
  exitCode: number;
  /** The job ended because `stop` was called. */
  stopped?: boolean;
  /** The job could only be parked, so no other can run until the app restarts. */
  needsRestart?: boolean;
}

export type RuntimeEvent = OutputEvent | WaitingEvent | WorkbenchEvent | ExitEvent;

export interface StartOptions extends JobOptions {
  /** Paths relative to `cwd`, which the script sees as `input_files`. */
  inputFiles?: string[];
}

/** Python 3.12. It runs one job at a time; the caller keeps the queue. */
export interface PythonRuntime {
  /** Such as `3.12.7`. */
  version(): Promise<string>;
  /** Starts the interpreter ahead of the first job. */
  warmUp(): void;
  /** `entry` is relative to `cwd`, the project's folder. Rejects if the job cannot begin. */
  start(
    jobId: string,
    entry: string,
    args: string[],
    cwd: string,
    options?: StartOptions,
  ): Promise<void>;
  /** Interrupts at once, forces at 2.5 s and kills at 3 s. */
  stop(jobId: string): void;
  /** Raises `KeyboardInterrupt` once, and goes no further. */
  interrupt(jobId: string): void;
  /** Adds to standard input. The runtime does not echo it. */
  sendInput(jobId: string, text: string): void;
  /** Ends standard input, as Ctrl-D does on a terminal. */
  endInput(jobId: string): void;
  sendCommand(jobId: string, command: WorkbenchCommand): void;
  /** Events arrive in order, in batches of at most one a frame. */
  subscribe(listener: (events: RuntimeEvent[]) => void): Unsubscribe;
}
