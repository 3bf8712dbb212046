import type { ExitEvent, PythonRuntime, RuntimeEvent, StartOptions } from '@coilpad/contracts';
import { mkdirSync, mkdtempSync, readFileSync, realpathSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

export type Files = Record<string, string | Uint8Array>;

interface RunOptions {
  entry?: string;
  args?: string[];
  options?: StartOptions;
  /** An earlier job's project, in place of a new one. */
  folder?: string;
}

class TestJob {
  readonly events: RuntimeEvent[] = [];
  readonly ended: Promise<ExitEvent>;
  private readonly watchers = new Set<() => void>();

  constructor(
    readonly id: string,
    readonly folder: string,
    runtime: PythonRuntime,
  ) {
    this.ended = new Promise((resolve) => {
      const unsubscribe = runtime.subscribe((events) => {
        for (const event of events) if (event.jobId === id) this.events.push(event);
        for (const watcher of [...this.watchers]) watcher();
        if (!this.exit) return;
        unsubscribe();
        resolve(this.exit);
      });
    });
  }

  get stdout() {
    return this.text('stdout');
  }

  get stderr() {
    return this.text('stderr');
  }

  get system() {
    return this.text('system');
  }

  get messages() {
    return this.events.flatMap((event) => ('message' in event ? [event.message] : []));
  }

  get waits() {
    return this.events.flatMap((event) => ('waiting' in event ? [event.waiting] : []));
  }

  get exit() {
    const last = this.events.at(-1);
    return last && 'exitCode' in last ? last : undefined;
  }

  read(path: string) {
    return readFileSync(join(this.folder, path), 'utf8');
  }

  /** Rejects if the job ends first. */
  until(condition: () => unknown) {
    return new Promise<void>((resolve, reject) => {
      const check = () => {
        if (condition()) resolve();
        else if (this.exit) reject(new Error(`The job ended:\n${this.stderr}${this.system}`));
        else return;
        this.watchers.delete(check);
      };
      this.watchers.add(check);
      check();
    });
  }

  private text(stream: string) {
    return this.events
      .map((event) => ('stream' in event && event.stream === stream ? event.text : ''))
      .join('');
  }
}

/** Runs jobs in temporary projects. A string stands for `{ 'main.py': text }`. */
export class Driver<Runtime extends PythonRuntime & { close(): Promise<void> }> {
  private opened?: { runtime: Runtime; root: string };
  private count = 0;

  constructor(private readonly open: () => Runtime) {}

  get runtime() {
    return this.session().runtime;
  }

  /** Its path has a space and an accent, as a tablet's may. */
  project(files: Files | string, folder = join(this.session().root, `projé ${++this.count}`)) {
    mkdirSync(folder, { recursive: true });
    const entries = Object.entries(typeof files === 'string' ? { 'main.py': files } : files);
    for (const [path, content] of entries) {
      mkdirSync(dirname(join(folder, path)), { recursive: true });
      writeFileSync(join(folder, path), content);
    }
    return folder;
  }

  async start(files: Files | string, { entry, args, options, folder }: RunOptions = {}) {
    const job = new TestJob(`job-${++this.count}`, this.project(files, folder), this.runtime);
    await this.runtime.start(job.id, entry ?? 'main.py', args ?? [], job.folder, options);
    return job;
  }

  async run(files: Files | string, options?: RunOptions) {
    const job = await this.start(files, options);
    await job.ended;
    return job;
  }

  /** The next use opens a new runtime. */
  async close() {
    if (!this.opened) return;
    const { runtime, root } = this.opened;
    this.opened = undefined;
    await runtime.close().finally(() => rmSync(root, { recursive: true, force: true }));
  }

  private session() {
    return (this.opened ??= {
      runtime: this.open(),
      root: realpathSync(mkdtempSync(join(tmpdir(), 'coilpad-projects-'))),
    });
  }
}
