import { parentPort, workerData } from 'node:worker_threads';

import { serve } from '../../../dev/stand-ins/python/serve';

parentPort!.on(
  'message',
  serve({
    load: () => require(workerData.pyodide).loadPyodide(),
    sources: workerData.sources,
    post: (message) => parentPort!.postMessage(message),
  }),
);
