import fc from 'fast-check';
import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { useCore } from './support';

const python = useCore();

const start = (jobId: string, script: string) =>
  JSON.stringify({ op: 'start', jobId, entry: 'main.py', args: [], cwd: python.project(script) });

test('python:host speaks a JSON object a line, survives bad ones, and exits with its input', () => {
  const input = [
    '{"op":"start"',
    '{"op":"dance","jobId":"a"}',
    start('a', 'print(input())'),
    String.raw` { "text" : "Zo\u00eb \ud83d\ude42 \ud83d}\n", "op":"input", "jobId":"\u0061" }`,
    start('b', 'raise SystemExit(4)'),
  ].join('\n');
  const host = spawnSync('npm', ['run', '-s', 'python:host'], { input, encoding: 'utf8' });
  const events = host.stdout
    .trimEnd()
    .split('\n')
    .map((line) => JSON.parse(line));

  expect(events.map((event) => event.text ?? '').join('')).toBe('Zoë 🙂 \ufffd}\n');
  expect(events.filter((event) => !event.stream && !event.waiting)).toEqual([
    { error: expect.stringContaining('JSON object') },
    { error: 'Unknown op: dance' },
    { jobId: 'a', exitCode: 0 },
    { jobId: 'b', exitCode: 4 },
  ]);
  expect(host.status).toBe(0);
});

test("the process's stdin is the null device, so input() never treats it as a terminal", async () => {
  const job = await python.run(
    'import os; print(os.path.samestat(os.fstat(0), os.stat(os.devnull)))',
  );
  expect(job.stdout).toBe('True\n');
});

test('any text comes back as it went in', async () => {
  const texts = fc.sample(fc.string({ unit: 'binary' }), { seed: 312, numRuns: 300 });
  texts.push(...fc.sample(fc.string({ unit: 'binary-ascii' }), { seed: 312, numRuns: 300 }));
  const job = await python.start('import sys; sys.stdout.buffer.write(sys.stdin.buffer.read())');
  for (const text of texts) python.runtime.sendInput(job.id, text);
  python.runtime.endInput(job.id);
  await job.ended;
  expect(job.stdout).toBe(texts.join(''));
});

test('any bytes come out as the text that they hold', async () => {
  const bytes = Buffer.concat(fc.sample(fc.uint8Array(), { seed: 312, numRuns: 20_000 }));
  const script = 'import sys; sys.stdout.buffer.write(open("bytes", "rb").read())';
  const job = await python.run({ 'main.py': script, bytes });
  const squeeze = (text: string) => text.replace(/\ufffd+/g, '\ufffd');
  expect(squeeze(job.stdout)).toBe(squeeze(bytes.toString()));
});

test('a flood waits for an app that has stopped reading, and can still be stopped', async () => {
  const host = spawn(process.env.COILPAD_HOST!, ['--paced']);
  host.stdin.write(`${start('a', 'while True: print("x" * 9999)')}\n`);
  const batches: string[] = [];
  createInterface(host.stdout).on('line', (line) => {
    if (batches.push(line) === 2) host.stdin.write('{"op":"stop","jobId":"a"}\n');
    if (line.includes('exitCode')) host.stdin.end();
  });
  await once(host, 'close');

  expect(batches).toHaveLength(3);
  expect(batches.join('').length).toBeLessThan(4_000_000);
  expect(JSON.parse(batches[2]!).at(-1)).toEqual({
    jobId: 'a',
    exitCode: expect.any(Number),
    stopped: true,
  });
});
