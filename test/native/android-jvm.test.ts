import { execFile } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';

import { PLAIN_PYTHON, py } from './support';
import { openCore } from './support/core';
import { Driver } from './support/driver';

const run = promisify(execFile);
const PACKAGE = join(__dirname, '../../packages/python-runtime');
const KOTLIN = join(PACKAGE, 'android/src/main/java/app/coilpad/python');
const work = mkdtempSync(join(tmpdir(), 'coilpad-jvm-'));
const jar = join(work, 'shell.jar');
let pythonHome: string;

async function buildLibrary() {
  const query =
    'import sysconfig as s; print(*s.get_config_vars("installed_base", "INCLUDEPY", "LIBDIR"), sep="\\n")';
  const [home, headers, libraries] = (await run(PLAIN_PYTHON, ['-c', query])).stdout.split('\n');
  pythonHome = home!;
  for (const name of ['include', 'jniLibs'])
    mkdirSync(join(work, 'abi', name), { recursive: true });
  symlinkSync(headers!, join(work, 'abi/include/python3.12'));
  symlinkSync(libraries!, join(work, 'abi/jniLibs/abi'));

  const { stderr } = await run('java', ['-XshowSettings:properties', '-version']);
  const javaHome = /java\.home = (.*)/.exec(stderr)![1];
  const settings = [`-DPYTHON_FOLDER=${work}`, '-DANDROID_ABI=abi', `-DJAVA_HOME=${javaHome}`];
  await run('cmake', ['-S', join(__dirname, 'jvm'), '-B', work, ...settings]);
  await run('cmake', ['--build', work]);
}

beforeAll(async () => {
  const sources = ['NativeCore.kt', 'CoreConnection.kt'].map((name) => join(KOTLIN, name));
  sources.push(join(__dirname, 'jvm/Desktop.kt'));
  await Promise.all([
    buildLibrary(),
    run('kotlinc', [
      '-J-XX:TieredStopAtLevel=1',
      ...sources,
      '-Werror',
      '-include-runtime',
      '-d',
      jar,
    ]),
  ]);
}, 300_000);

afterAll(() => rmSync(work, { recursive: true, force: true }));

function useJvm(...args: string[]) {
  const command = [
    'java',
    '--enable-native-access=ALL-UNNAMED',
    `-Djava.library.path=${work}`,
    '-cp',
    jar,
    'Desktop',
    join(work, 'temp'),
  ];
  const PYTHONPATH = [join(PACKAGE, 'python'), join(__dirname, 'jvm/chaquopy')].join(delimiter);
  const driver = new Driver(() =>
    openCore('android', [...command, ...args], { PYTHONPATH, PYTHONHOME: pythonHome }),
  );
  afterAll(() => driver.close());
  return driver;
}

describe("Android's JNI layer on a desktop JVM", () => {
  const python = useJvm();
  const broken = useJvm('--fail');

  test('carries more text than Binder could, both ways', async () => {
    const text = 'Zoë 🙂\0'.repeat(300_000);
    const job = await python.start('print(input(), end="")');
    python.runtime.sendInput(job.id, `${text}\n`);
    await job.ended;
    expect(job.stderr + job.system).toBe('');
    expect(job.exit).toEqual({ jobId: job.id, exitCode: 0 });
    expect(job.stdout === text).toBe(true);
  });

  test('a Python that Java started is guarded, and has its defaults back', async () => {
    const job = await python.run(py`
      import java, sys, tempfile, warnings
      warnings.warn("quiet", ResourceWarning)
      print(java.is_import_enabled, sys.flags.utf8_mode, tempfile.TemporaryFile().write(b"x"))
      open("../outside", "w")
    `);
    expect(job.stdout).toBe('False 1 1\n');
    expect(job.stderr).toMatch(/^Traceback.*PermissionError/s);
  });

  test('Stop interrupts a sleep', async () => {
    const job = await python.start('import time\nprint("ready")\ntime.sleep(600)');
    await job.until(() => job.stdout);
    python.runtime.stop(job.id);
    expect(await job.ended).toEqual({ jobId: job.id, exitCode: 130, stopped: true });
  });

  test("Java's reason is shown when Python cannot start", async () => {
    await expect(broken.runtime.version()).rejects.toThrow('no assets');
    const job = await broken.run('');
    expect(job.system).toContain('Python could not start: java.lang.IllegalStateException');
    expect(job.exit).toEqual({ jobId: job.id, exitCode: 1 });
  });
});
