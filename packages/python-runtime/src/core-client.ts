import type { ExitEvent, PythonRuntime, RuntimeEvent } from '@coilpad/contracts';

/** The native module, as `NativePythonRuntime.ts` describes it. */
export interface Shell {
  launch(coreId: number): void;
  send(request: string): void;
  onEvents(listener: (batch: { coreId: number; json: string }) => void): unknown;
  onProcessEnd(listener: (coreId: number) => void): unknown;
}

type CoreEvent = RuntimeEvent | { version: string } | { failure: string };

interface Job {
  id: string;
  beganAt: number;
  killTimer: ReturnType<typeof setTimeout> | null;
}

/** The core gives up on a job a little sooner. This is for a process that cannot even say so. */
const KILL_AFTER_MS = 2950;
const KILLED_EXIT_CODE = 137;
const CRASHED = 'Python ended unexpectedly. It may have crashed or run out of memory.';

/** `PythonRuntime` over the C++ core. With `processPerJob`, each job's end launches a new core. */
export function connectToCore(
  shell: Shell,
  { processPerJob }: { processPerJob: boolean },
): PythonRuntime {
  const listeners = new Set<(events: RuntimeEvent[]) => void>();
  const versionWaiters: { resolve(version: string): void; reject(error: Error): void }[] = [];
  let coreId = 0;
  let isLaunched = false;
  let needsRestart = false;
  let job: Job | null = null;

  const send = (op: string, fields?: object): void => shell.send(JSON.stringify({ op, ...fields }));

  function sendToJob(op: string, jobId: string, fields?: object): void {
    if (job?.id === jobId) send(op, { jobId, ...fields });
  }

  function warmUp(): void {
    if (isLaunched) return;
    isLaunched = true;
    shell.launch(++coreId);
    if (versionWaiters.length > 0) send('status');
  }

  function conclude(exit: ExitEvent): ExitEvent {
    if (job?.killTimer) clearTimeout(job.killTimer);
    job = null;
    if (!processPerJob) {
      needsRestart = exit.needsRestart ?? false;
      return exit;
    }
    isLaunched = false;
    warmUp();
    const { needsRestart: _cured, ...rest } = exit;
    return rest;
  }

  function receive(batch: CoreEvent[]): void {
    const events: RuntimeEvent[] = [];
    for (const event of batch) {
      if ('version' in event) {
        for (const waiter of versionWaiters.splice(0)) waiter.resolve(event.version);
      } else if ('failure' in event) {
        for (const waiter of versionWaiters.splice(0)) waiter.reject(new Error(event.failure));
      } else if (job && event.jobId === job.id) {
        events.push('exitCode' in event ? conclude(event) : event);
      }
    }
    if (events.length > 0) for (const listener of [...listeners]) listener(events);
  }

  const kill = (jobId: string): void =>
    receive([{ jobId, exitCode: KILLED_EXIT_CODE, stopped: true }]);

  shell.onEvents((batch) => {
    if (batch.coreId !== coreId) return;
    send('ack');
    receive(JSON.parse(batch.json));
  });

  shell.onProcessEnd((endedId) => {
    if (endedId !== coreId) return;
    isLaunched = false;
    receive([{ failure: CRASHED }]);
    if (!job) return;
    if (job.killTimer) return kill(job.id);
    receive([
      { jobId: job.id, stream: 'system', text: `${CRASHED}\n`, t: Date.now() - job.beganAt },
      { jobId: job.id, exitCode: KILLED_EXIT_CODE },
    ]);
  });

  return {
    version() {
      warmUp();
      send('status');
      return new Promise((resolve, reject) => versionWaiters.push({ resolve, reject }));
    },
    warmUp,
    async start(jobId, entry, args, cwd, options) {
      if (needsRestart) throw new Error('Restart Coilpad to run Python again.');
      if (job) throw new Error('Another job is still running.');
      warmUp();
      job = { id: jobId, beganAt: Date.now(), killTimer: null };
      sendToJob('start', jobId, { entry, args, cwd, options });
    },
    stop(jobId) {
      sendToJob('stop', jobId);
      if (processPerJob && job?.id === jobId) {
        job.killTimer ??= setTimeout(() => kill(jobId), KILL_AFTER_MS);
      }
    },
    interrupt: (jobId) => sendToJob('interrupt', jobId),
    sendInput: (jobId, text) => sendToJob('input', jobId, { text }),
    endInput: (jobId) => sendToJob('endInput', jobId),
    sendCommand: (jobId, command) => sendToJob('command', jobId, { command }),
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
