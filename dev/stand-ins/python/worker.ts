import type * as Pyodide from 'pyodide';

import hostModule from './_coilpad_host.py?raw';
import { serve } from './serve';

const RUNNER_PREFIX = '../../../packages/python-runtime/python/';
const runnerFiles = import.meta.glob<string>('../../../packages/python-runtime/python/**/*.py', {
  query: '?raw',
  import: 'default',
  eager: true,
});

const handle = serve({
  async load() {
    const indexURL = `${location.origin}/pyodide/`;
    const pyodide: typeof Pyodide = await import(/* @vite-ignore */ `${indexURL}pyodide.mjs`);
    return pyodide.loadPyodide({ indexURL });
  },
  sources: {
    '_coilpad_host.py': hostModule,
    ...Object.fromEntries(
      Object.entries(runnerFiles).map(([path, text]) => [path.slice(RUNNER_PREFIX.length), text]),
    ),
  },
  post: (message) => postMessage(message),
});

addEventListener('message', (event) => handle(event.data));
