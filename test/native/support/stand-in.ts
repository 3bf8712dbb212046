import type { FileSystem, PythonRuntime } from '@coilpad/contracts';
import { buildSync } from 'esbuild';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import * as fs from 'node:fs/promises';
import { join } from 'node:path';
import { Worker } from 'node:worker_threads';

import { createWorkerPython } from '../../../dev/stand-ins/python/worker-python';

const ROOT = join(__dirname, '../../..');
const RUNNER = join(ROOT, 'packages/python-runtime/python');

/** The calls that the stand-in makes, on the real disk. */
const diskFiles = {
  list: async (folder) =>
    readdirSync(folder).map((path) => {
      const stat = statSync(join(folder, path));
      const kind = stat.isDirectory() ? 'folder' : 'file';
      return { path, kind, size: stat.isFile() ? stat.size : 0, modifiedAt: stat.mtimeMs };
    }),
  async read(path, range) {
    const file = await fs.open(path);
    const bytes = new Uint8Array(range!.length);
    const { bytesRead } = await file.read(bytes, 0, bytes.length, range!.offset);
    await file.close();
    return bytes.subarray(0, bytesRead);
  },
  write: fs.writeFile,
  append: fs.appendFile,
  move: fs.rename,
  replace: fs.rename,
  makeFolder: async (path) => void (await fs.mkdir(path, { recursive: true })),
  remove: (path) => fs.rm(path, { recursive: true, force: true }),
} as FileSystem;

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
