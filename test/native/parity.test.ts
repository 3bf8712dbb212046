import fc from 'fast-check';
import { spawnSync } from 'node:child_process';
import { rmSync } from 'node:fs';

import { INTERPRETER_SCRIPTS } from './scripts/interpreter';
import { LIBRARY_SCRIPTS } from './scripts/library';
import { PLAIN_PYTHON, useCore } from './support';

const SCRIPTS = Object.entries({ ...INTERPRETER_SCRIPTS, ...LIBRARY_SCRIPTS });
const ARGS = ['--top', '5'];
const INPUT = 'one\ntwo é\n';

const python = useCore();
const expected = new Map<string, { folder: string; stdout: string; exitCode: number | null }>();

beforeAll(() => {
  for (const [name, files] of SCRIPTS) {
    const folder = python.project(files);
    const { stdout, status } = spawnSync(PLAIN_PYTHON, ['-E', '-X', 'utf8', 'main.py', ...ARGS], {
      cwd: folder,
      input: INPUT,
      encoding: 'utf8',
    });
    expected.set(name, { folder, stdout, exitCode: status });
  }
});

const orders = fc.sample(fc.shuffledSubarray(SCRIPTS, { minLength: SCRIPTS.length }), {
  seed: 312,
  numRuns: 2,
});

describe.each([0, 1])('as under python3.12, in one process, in shuffled order %d', (order) => {
  test.each(orders[order]!)('%s', async (name, files) => {
    const { folder, ...result } = expected.get(name)!;
    rmSync(folder, { recursive: true });
    const job = await python.start(files, { folder, args: ARGS });
    python.runtime.sendInput(job.id, INPUT);
    python.runtime.endInput(job.id);
    const { exitCode } = await job.ended;
    expect({ stdout: job.stdout, exitCode }).toEqual(result);
  });

  test('and they leave next to nothing in memory', async () => {
    const job = await python.run('import gc; gc.collect(); print(len(gc.get_objects()))');
    expect(parseInt(job.stdout)).toBeLessThan(3000);
  });
});
