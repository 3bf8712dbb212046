import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

import { ENDLESS_SCRIPTS } from './scripts/endless';
import { describeRuntimes, py } from './support';

describeRuntimes((python) => {
  async function stopWhenReady(files: Parameters<typeof python.start>[0]) {
    const job = await python.start(files);
    await job.until(() => job.stdout.includes('ready'));
    python.runtime.stop(job.id);
    await job.ended;
    return job;
  }

  test('is Python 3.12', async () => {
    expect(await python.runtime.version()).toMatch(/^3\.12\.\d+$/);
  });

  test('keeps both streams in one order, and ends with the exit code', async () => {
    const job = await python.run(
      {
        'tools/go.py': py`
          import os, sys
          print(sys.argv, os.listdir())
          print("oh", file=sys.stderr)
          print("Zoë 🙂")
          sys.exit(3)
        `,
      },
      { entry: 'tools/go.py', args: ['two words', '"é"\n'] },
    );
    const streams = job.events.flatMap((event) => ('stream' in event ? [event.stream] : []));
    expect(streams.filter((stream, index) => stream !== streams[index - 1])).toEqual([
      'stdout',
      'stderr',
      'stdout',
    ]);
    expect(job.stdout).toBe(`['tools/go.py', 'two words', '"é"\\n'] ['tools']\nZoë 🙂\n`);
    expect(job.exit).toEqual({ jobId: job.id, exitCode: 3 });
  });

  test('splits no character, and replaces bytes that are not text', async () => {
    const job = await python.run(py`
      import sys, time
      for byte in "🙂".encode():
          sys.stdout.buffer.write(bytes([byte]))
          time.sleep(0.02)
      print("é€" * 500_000)
      sys.stdout.buffer.write(b"\xff\x00\x1b\xc3")
    `);
    expect(job.stdout === `🙂${'é€'.repeat(500_000)}\n\ufffd\0\x1b\ufffd`).toBe(true);
  });

  test('runs one job at a time, and ignores calls for any other', async () => {
    const job = await python.start('print(input())');
    await expect(python.runtime.start('b', 'main.py', [], job.folder)).rejects.toThrow('running');
    python.runtime.stop('b');
    python.runtime.sendInput('b', 'wrong\n');
    python.runtime.sendInput(job.id, 'right\nleft over\n');
    expect(await job.ended).toEqual({ jobId: job.id, exitCode: 0 });
    expect(job.stdout).toBe('right\n');

    const next = await python.start('import sys; print(repr(sys.stdin.read()))');
    python.runtime.sendInput(next.id, 'a\nb');
    python.runtime.endInput(next.id);
    await next.ended;
    expect(next.stdout).toBe("'a\\nb'\n");
  });

  test("a traceback has only the user's frames, with paths from the project", async () => {
    const job = await python.run({
      'main.py': 'from lib.parse import parse\nparse()',
      'lib/parse.py': 'import json\n\ndef parse():\n    json.loads("{")',
    });
    expect(job.stderr.match(/File .*/g)).toEqual([
      'File "main.py", line 2, in <module>',
      'File "lib/parse.py", line 4, in parse',
    ]);
    expect(job.stderr).toContain('JSONDecodeError');
    expect(job.exit?.exitCode).toBe(1);
    expect((await python.run('\nx = (')).stderr).toMatch(/^ {2}File "main.py", line 2\n/);
  });

  test('a traceback normalises the path of a module imported through ".."', async () => {
    const files = {
      'app/main.py': 'import sys\nsys.path.append(sys.path[0] + "/..")\nimport shared',
      'shared.py': '1 / 0',
    };
    const job = await python.run(files, { entry: 'app/main.py' });
    expect(job.stderr).toContain('File "shared.py", line 1');
  });

  test.each(['clear', 'cls'])('os.system("%s") clears the console', async (command) => {
    const job = await python.run(`import os; print(os.system("${command}"))`);
    expect(job.stdout).toBe('\x1b[2J\x1b[H0\n');
  });

  test('/dev/stdin reads from the console', async () => {
    const job = await python.start('print(open("/dev/stdin").readline(), end="")');
    python.runtime.sendInput(job.id, 'Zoë\n');
    await job.ended;
    expect(job.stdout + job.stderr).toBe('Zoë\n');
  });

  test('a missing script is named', async () => {
    const job = await python.run({}, { entry: 'gone.py' });
    expect(job.stderr).toBe("Can't open gone.py: No such file or directory\n");
    expect(job.exit?.exitCode).toBe(2);
  });

  describe('input files', () => {
    const attach = (script: string, content: string | Uint8Array) =>
      python.run(
        { 'main.py': script, 'inputs/Q1 sales.csv': content },
        { options: { inputFiles: ['inputs/Q1 sales.csv'] } },
      );

    test.each([
      ['UTF-8', 'hé\nho'],
      ['a BOM and CRLF', '\ufeffhé\r\nho'],
      ['UTF-16', Buffer.from('\ufeffhé\r\nho', 'utf16le')],
    ])('input_file_text reads %s', async (_name, content) => {
      const job = await attach('def f(): print(input_files, input_file_text)\nf()', content);
      expect(job.stdout).toBe("['inputs/Q1 sales.csv'] hé\nho\n");
    });

    test('a binary file fails only where its text is used', async () => {
      const job = await attach('print("fine")\nprint(input_file_text)', Uint8Array.of(0x89, 0, 1));
      expect(job.stdout).toBe('fine\n');
      expect(job.stderr).toContain('inputs/Q1 sales.csv is not UTF-8 text');
      expect((await python.run('input_file_text')).stderr).toContain('no input file is attached');
    });

    const BOM_HINT = expect.objectContaining({
      stream: 'system',
      text: expect.stringContaining('encoding="utf-8-sig"'),
    });
    const READ_FIRST_ROW = 'import csv\nrow = next(csv.DictReader(open(input_files[0])))';

    test.each(['Région', '"Région"'])(
      'a KeyError for %s after a BOM gets a hint',
      async (header) => {
        const job = await attach(`${READ_FIRST_ROW}\nrow["Région"]`, `\ufeff${header},n\r\na,1`);
        expect(job.events).toContainEqual(BOM_HINT);
      },
    );

    test('a KeyError for another key gets no BOM hint', async () => {
      const job = await attach(`${READ_FIRST_ROW}\nrow["total"]`, '\ufeffRégion,n\r\na,1');
      expect(job.stderr).toContain("KeyError: 'total'");
      expect(job.events).not.toContainEqual(BOM_HINT);
    });

    test('case 18: opening one without inputs/ is followed by a hint', async () => {
      const job = await attach('open("Q1 sales.csv")', '1,2');
      expect(job.stderr).toContain('FileNotFoundError');
      expect(job.events.at(-2)).toMatchObject({
        stream: 'system',
        text: expect.stringContaining('"inputs/Q1 sales.csv"'),
      });
    });
  });

  test('case 17: each prompt comes before its wait, and a password is not echoed', async () => {
    const job = await python.start(py`
      from getpass import getpass
      print(input("Name? "), len(getpass()))
    `);
    await job.until(() => job.waits.length === 1);
    expect(job.stdout).toBe('Name? ');
    python.runtime.sendInput(job.id, 'Zoë\n');
    await job.until(() => job.waits.length === 2);
    python.runtime.sendInput(job.id, 'swordfish\n');
    await job.ended;
    expect(job.waits).toEqual(['text', 'secret']);
    expect(job.stdout).toBe('Name? Password: Zoë 9\n');
  });

  test("a script's file changes have landed by its exit, even in a file left open", async () => {
    const job = await python.run({
      'log.txt': 'one\n',
      'patch.txt': 'abcdef',
      'old/kept.txt': 'kept',
      'junk/x': '',
      'main.py': py`
        import os, shutil, sys
        with open("log.txt", "a") as file: file.write("two\n")
        with open("patch.txt", "r+") as file:
            file.write("X")
            file.truncate(3)
        os.rename("old", "new")
        shutil.copy("new/kept.txt", "draft")
        os.replace("draft", "main.py")
        shutil.rmtree("junk")
        with open("scratch", "w") as file:
            os.remove("scratch")
            file.write("gone")
        sys.held = open("open.txt", "w")
        sys.held.write("unflushed")
      `,
    });
    expect(job.stderr).toBe('');
    const paths = readdirSync(job.folder, { recursive: true, encoding: 'utf8' });
    const files = paths.filter((path) => path !== 'new').map((path) => [path, job.read(path)]);
    expect(Object.fromEntries(files)).toEqual({
      'log.txt': 'one\ntwo\n',
      'patch.txt': 'Xbc',
      'new/kept.txt': 'kept',
      'main.py': 'kept',
      'open.txt': 'unflushed',
    });
  });

  test('a write outside the project is refused', async () => {
    const job = await python.run('open("../escaped.txt", "w")');
    expect(job.stderr).toMatch(/PermissionError.*inside their project: '..\/escaped.txt'/);
    expect(existsSync(join(job.folder, '../escaped.txt'))).toBe(false);
  });

  test.each([
    ['import subprocess; subprocess.run(["true"])', 'other programs'],
    ['import os; os.system("true")', 'other programs'],
    ['import multiprocessing; multiprocessing.Pool(2)', 'use threading'],
    ['import multiprocessing; multiprocessing.Process(target=print).start()', 'use threading'],
    ['import concurrent.futures as f; f.ProcessPoolExecutor()', 'use threading'],
    ['import tkinter', 'desktop windows'],
    ['import readline', 'input() works without it'],
    ['import io; io.FileIO(1, "w")', 'Use open()'],
  ])('%s gets a plain explanation', async (script, explanation) => {
    expect((await python.run(script)).stderr).toContain(explanation);
  });

  test.each([
    ...ENDLESS_SCRIPTS,
    ['a flood of output', 'while True: print("ready")', 130],
    ['asyncio', 'import asyncio\nprint("ready")\nasyncio.run(asyncio.sleep(600))', 130],
  ])('case 11: Stop ends %s, and the next job runs', async (_name, script, exitCode) => {
    const job = await stopWhenReady(script);
    expect(job.exit).toEqual({ jobId: job.id, exitCode, stopped: true });
    const next = await python.run(
      'import asyncio, sys; print(asyncio.run(asyncio.sleep(0, 1)), sys.exception())',
    );
    expect(next.stdout).toBe('1 None\n');
  });

  test('case 12: after a stop during a slow import, the next run is whole', async () => {
    const files = {
      'main.py': 'import slow\nprint(slow.ANSWER)',
      'slow.py':
        'import sys, time\nprint("ready")\ntime.sleep(0 if sys.argv[1:] else 600)\nANSWER = 42',
    };
    const { folder } = await stopWhenReady(files);
    expect((await python.run({}, { folder, args: ['quick'] })).stdout).toBe('ready\n42\n');
  });

  test('case 13: an edit of the same size is seen at once', async () => {
    const first = await python.run({
      'main.py': 'from lib.rates import VAT\nprint(VAT)',
      'lib/rates.py': 'VAT = 19',
    });
    const second = await python.run({ 'lib/rates.py': 'VAT = 21' }, { folder: first.folder });
    expect([first.stdout, second.stdout]).toEqual(['19\n', '21\n']);
    expect(readdirSync(join(first.folder, 'lib'))).toEqual(['rates.py']);
  });

  test('a stop straight after the start is not lost', async () => {
    const job = await python.start('while True: pass');
    python.runtime.stop(job.id);
    expect(await job.ended).toEqual({ jobId: job.id, exitCode: 130, stopped: true });
  });

  test('an interrupt can be caught, and is not a stop', async () => {
    const job = await python.start('try: input()\nexcept KeyboardInterrupt: print("caught")');
    await job.until(() => job.waits.length === 1);
    python.runtime.interrupt(job.id);
    expect(await job.ended).toEqual({ jobId: job.id, exitCode: 0 });
    expect(job.stdout).toBe('caught\n');
  });

  test('a job stuck in C is killed with its work kept, and only iOS then needs a restart', async () => {
    const job = await python.start(py`
      import itertools, pathlib
      pathlib.Path("work.txt").write_text("kept")
      sum(itertools.chain(filter(None, map(print, ["ready"])), range(10**15)))
    `);
    await job.until(() => job.stdout === 'ready\n');
    python.runtime.stop(job.id);
    expect(await job.ended).toMatchObject({ stopped: true });
    expect(job.read('work.txt')).toBe('kept');
    if (python.kind === 'ios') {
      expect(job.exit?.needsRestart).toBe(true);
      await expect(python.start('')).rejects.toThrow('Restart Coilpad');
      await python.close();
    } else {
      expect(job.exit?.needsRestart).toBeUndefined();
    }
    expect((await python.run('print("next")')).stdout).toBe('next\n');
  });
});
