import type { PyodideInterface } from 'pyodide';

import { PageLink } from './page-link';
import { mountProject, type EmscriptenFiles } from './project-mount';
import type { FromWorker, ToWorker } from './protocol';

const RUNNER_FOLDER = '/runner';

interface WorkerSetUp {
  load(): Promise<PyodideInterface>;
  /** The runner and its host module, by path. */
  sources: Record<string, string>;
  post(message: FromWorker): void;
}

type RunJob = (cwd: string, request: string) => number;

async function boot({ load, sources, post }: WorkerSetUp, link: PageLink): Promise<RunJob> {
  const pyodide = await load();
  const fs = pyodide.FS as unknown as EmscriptenFiles;
  for (const [name, text] of Object.entries(sources)) {
    const path = `${RUNNER_FOLDER}/${name}`;
    fs.mkdirTree(path.slice(0, path.lastIndexOf('/')));
    pyodide.FS.writeFile(path, text);
  }
  pyodide.registerJsModule('_coilpad_page', link);
  const version: string = pyodide.runPython(
    `import sys; sys.path.insert(0, "${RUNNER_FOLDER}"); sys.version.split()[0]`,
  );
  const [run, finish] = pyodide.pyimport('_coilpad_host').boot().toJs();
  // Python reads this slot and then clears it, which in shared memory would lose some signals.
  const signals = Object.defineProperty({}, 0, { get: () => link.takeSignal(), set() {} });
  pyodide.setInterruptBuffer(signals as Int32Array);
  post({ type: 'ready', version });

  return (cwd, request) => {
    mountProject(fs, link, cwd);
    link.acceptsInterrupts = true;
    run(request);
    link.acceptsInterrupts = false;
    const exitCode: number = finish();
    fs.unmount(cwd);
    return exitCode;
  };
}

/** The worker's side of the stand-in. Returns its message handler. */
export function serve(setUp: WorkerSetUp): (message: ToWorker) => Promise<void> {
  let runJob: RunJob;
  return async (message) => {
    try {
      if (message.type === 'boot') {
        runJob = await boot(setUp, new PageLink(message.memory, setUp.post));
      } else {
        setUp.post({ type: 'exit', exitCode: runJob(message.cwd, message.request) });
      }
    } catch (error) {
      setUp.post({ type: 'crash', reason: String(error) });
    }
  };
}
