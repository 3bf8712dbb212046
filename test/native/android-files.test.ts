// Android's SandboxFiles.kt, compiled and run on a desktop JVM.
import { execFileSync, spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

const SOURCES = [
  '../../packages/device/android/src/main/java/app/coilpad/device/SandboxFiles.kt',
  'jvm/SandboxFilesCalls.kt',
].map((path) => join(__dirname, path));

const work = fs.mkdtempSync(join(tmpdir(), 'coilpad-files-'));
const at = (path: string) => join(work, 'my project', path);
let jvm: ChildProcessWithoutNullStreams;
let answers: AsyncIterator<string>;

async function call(...words: (string | boolean)[]): Promise<string> {
  jvm.stdin.write(`${words.join('\t')}\n`);
  return (await answers.next()).value;
}

const scan = async (deep: boolean) =>
  (await call('scan', at(''), deep)).split('\t').map((entry) => entry.replace(/\|\d+$/, ''));

beforeAll(() => {
  const jar = join(work, 'files.jar');
  const flags = ['-J-XX:TieredStopAtLevel=1', '-Werror', '-include-runtime'];
  execFileSync('kotlinc', [...flags, ...SOURCES, '-d', jar]);
  jvm = spawn('java', ['-jar', jar], { env: { ...process.env, LC_ALL: 'C.UTF-8' } });
  answers = createInterface(jvm.stdout)[Symbol.asyncIterator]();
}, 300_000);

beforeEach(() => {
  fs.rmSync(at(''), { recursive: true, force: true });
  fs.mkdirSync(at('lib'), { recursive: true });
  fs.writeFileSync(at('lib/données 🙂.py'), 'one');
});

afterAll(() => {
  jvm?.stdin.end();
  fs.rmSync(work, { recursive: true });
});

test('stat keeps milliseconds, and finds nothing at a missing path or below a file', async () => {
  fs.utimesSync(at('lib/données 🙂.py'), 0, 1_700_000_000.25);
  expect(await call('stat', at('lib/données 🙂.py'))).toBe('|file|3|1700000000250');
  for (const path of ['gone', 'gone/a', 'lib/données 🙂.py/a/b'])
    expect(await call('stat', at(path))).toBe('nothing');
});

test('scan lists parents first, leaves links out, and fails for a missing folder', async () => {
  fs.symlinkSync(at(''), at('lib/loop'));
  expect(await scan(false)).toEqual(['lib|folder|0']);
  expect(await scan(true)).toEqual(['lib|folder|0', 'lib/données 🙂.py|file|3']);
  expect(await call('scan', at('gone'), true)).toBe('failed');
});

test('rename replaces a file and moves a folder, and a failure changes nothing', async () => {
  fs.writeFileSync(at('new'), 'two');
  expect(await call('rename', at('new'), at('lib'), true)).toBe('failed');
  expect(await call('rename', at('gone'), at('new'), true)).toBe('failed');
  expect(await call('rename', at('new'), at('lib/données 🙂.py'), true)).toBe('done');
  expect(await call('rename', at('lib'), at('src'), false)).toBe('done');
  expect(fs.readdirSync(at(''))).toEqual(['src']);
  expect(fs.readFileSync(at('src/données 🙂.py'), 'utf8')).toBe('two');
});
