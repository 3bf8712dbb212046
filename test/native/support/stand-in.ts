import type { PythonRuntime } from '@coilpad/contracts';
import { buildSync } from 'esbuild';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Worker } from 'node:worker_threads';

import { createWorkerPython } from '../../../dev/stand-ins/python/worker-python';
import { diskFiles } from '../../fakes/disk-files';

const ROOT = join(__dirname, '../../..');
const RUNNER = join(ROOT, 'packages/python-runtime/python');

/** The browser stand-in, with a Node thread in place of the web worker. */
export function openStandIn(): PythonRuntime & { close(): Promise<void> } {
  const sources = Object.fromEntries(
    readdirSync(RUNNER, { recursive: true, encoding: 'utf8' })
      .filter((path) => path.endsWith('.py'))
      .map((path) => [path, readFileSync(join(RUNNER, path), 'utf8')]),
  );
  const hostModule = '_coilpad_host.py';
  sources[hostModule] = readFileSync(join(ROOT, 'dev/stand-ins/python', hostModule), 'utf8');
  const { outputFiles } = buildSync({
    entryPoints: [join(__dirname, 'pyodide-thread.ts')],
    bundle: true,
    platform: 'node',
    write: false,
  });
  const workerData = { sources, pyodide: join(ROOT, 'node_modules/pyodide/pyodide.js') };

  const threads: Worker[] = [];
  const runtime = createWorkerPython(diskFiles, (onMessage) => {
    const thread = new Worker(outputFiles[0]!.text, { eval: true, workerData });
    threads.push(thread.on('message', onMessage));
    return { send: (message) => thread.postMessage(message), terminate: () => thread.terminate() };
  });
  return {
    ...runtime,
    close: async () => void (await Promise.all(threads.map((thread) => thread.terminate()))),
  };
}
