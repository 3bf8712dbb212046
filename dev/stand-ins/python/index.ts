import type { FileSystem, PythonRuntime } from '@coilpad/contracts';

import { createWorkerPython } from './worker-python';

/** Real Python 3.12 for the browser. The page must be cross-origin isolated. */
export function createBrowserPython(files: FileSystem): PythonRuntime {
  return createWorkerPython(files, (onMessage) => {
    const worker = new Worker(new URL('./worker.ts', import.meta.url), { type: 'module' });
    worker.onmessage = (event) => onMessage(event.data);
    worker.onerror = (event) =>
      onMessage({ type: 'crash', reason: event.message || 'its worker did not load' });
    return { send: (message) => worker.postMessage(message), terminate: () => worker.terminate() };
  });
}
