import { spawn, type ChildProcess } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

import { connectToCore } from '../../../packages/python-runtime/src/core-client';

export const hostCommand = (...args: string[]) => [process.env.COILPAD_HOST!, '--paced', ...args];

/** The tablets' own client and core, with a desktop process in place of the platform's shell. */
export function openCore(mode: 'ios' | 'android', command = hostCommand(), env = {}) {
  const emitter = new EventEmitter();
  const temp = mkdtempSync(join(tmpdir(), 'coilpad-host-'));
  const endings: Promise<unknown>[] = [];
  let host: ChildProcess | undefined;

  function launch(coreId: number) {
    host?.kill('SIGKILL');
    host = spawn(command[0]!, command.slice(1), {
      stdio: ['pipe', 'pipe', 'inherit'],
      env: { ...process.env, ...env, TMPDIR: temp },
    });
    host.stdin!.on('error', () => {});
    createInterface(host.stdout!).on('line', (json) => emitter.emit('events', { coreId, json }));
    endings.push(once(host, 'close').then(() => emitter.emit('end', coreId)));
  }

  const runtime = connectToCore(
    {
      launch,
      send: (request) => host!.stdin!.write(`${request}\n`),
      onEvents: (listener) => emitter.on('events', listener),
      onProcessEnd: (listener) => emitter.on('end', listener),
    },
    { processPerJob: mode === 'android' },
  );
  return {
    ...runtime,
    processId: () => host!.pid!,
    async close() {
      emitter.removeAllListeners();
      host?.kill('SIGKILL');
      await Promise.all(endings);
      rmSync(temp, { recursive: true, force: true });
      if (mode === 'ios' && endings.length > 1) throw new Error('A job took the process down.');
    },
  };
}
