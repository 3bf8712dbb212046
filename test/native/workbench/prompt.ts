import { py, type TestPython } from '../support';
import { openSession } from './session';

export function promptContract(python: TestPython) {
  const openPrompt = (files = {}) => openSession(python, files, { mode: 'prompt' }, '');

  test('runs statements of many lines in the project, confined to it', async () => {
    const prompt = await openPrompt({ 'tools.py': 'NAME = "Zoë"' });
    expect(await prompt.execute('6 * 7')).toBe('42\n');
    expect(await prompt.execute('def twice(n):\n    return 2 * n\n\ntwice(_)')).toBe('84\n');
    expect(prompt.job.stdout).toContain('>>> def twice(n):\n...     return 2 * n\n');
    expect(await prompt.execute('import tools; tools.NAME')).toBe("'Zoë'\n");
    expect(await prompt.execute('# nothing')).toBe('');
    for (const mistake of ['1 / 0', '1 +', 'open("../outside.txt", "w")', 'import requests']) {
      await prompt.execute(mistake);
    }
    expect(prompt.job.stderr).toMatch(/ZeroDivision[^]*SyntaxError[^]*PermissionError/);
    expect(prompt.job.stderr).not.toMatch(/coilpad_runner|During handling/);
    expect(prompt.job.system).toContain('Packages');

    prompt.send({ type: 'execute', source: 'exit(int(input()))' });
    await prompt.job.until(() => prompt.job.waits.length);
    python.runtime.sendInput(prompt.job.id, '3\n');
    expect(await prompt.job.ended).toMatchObject({ exitCode: 3 });
  });

  test('Interrupt ends the statement and keeps the prompt; Stop ends the job', async () => {
    const prompt = await openPrompt();
    await prompt.execute('import time; kept = 1');
    for (const [round, endless] of ['while True: pass', 'time.sleep(600)'].entries()) {
      prompt.send({ type: 'execute', source: `print("round", ${round})\n${endless}` });
      await prompt.job.until(() => prompt.job.stdout.includes(`round ${round}`));
      prompt.signal({ type: 'interrupt' });
      await prompt.next('ready');
      expect(await prompt.execute('kept')).toBe('1\n');
    }
    expect(prompt.job.stderr).toContain('KeyboardInterrupt');
    expect(await prompt.stop()).toMatchObject({ stopped: true, exitCode: 130 });
  });

  test.each(['', 'raise ValueError', 'exit(4)'])(
    'explores a script ending in "%s"',
    async (end) => {
      const prompt = await openSession(python, `total = 5\n${end}`, { mode: 'prompt' });
      await prompt.next('ready');
      expect(await prompt.execute('total')).toBe('5\n');
      await prompt.stop();
    },
  );

  test('a pip command is answered with how to add a package', async () => {
    const prompt = await openPrompt();
    await prompt.execute('pip install requests');
    expect(prompt.job.system).toMatch(/no pip.*wheel.*Packages/);
    await prompt.stop();
  });

  test('imports a package that was added after the prompt opened', async () => {
    const prompt = await openPrompt();
    await prompt.execute('import greet');
    python.project({ '.packages/greet/greet.py': 'WORD = "hello"' }, prompt.job.folder);
    expect(await prompt.execute('import greet; greet.WORD')).toBe("'hello'\n");
    await prompt.stop();
  });

  test('completes from live objects, and runs none of their code', async () => {
    const prompt = await openPrompt();
    await prompt.execute(py`
      import math
      class Pet:
          def __dir__(self): raise SystemExit
          @property
          def nap(self): raise SystemExit
      pet = Pet()
      pet.name = "Rex"
    `);
    expect(await prompt.complete('p')).toEqual(['pet', 'pass', 'pow', 'print', 'property']);
    expect(await prompt.complete('pet.')).toEqual(['name', 'nap']);
    expect(await prompt.complete('pet.name.up')).toEqual(['upper']);
    expect(await prompt.complete('math.sq')).toEqual(['sqrt']);
    expect(await prompt.complete('pet.nap.')).toEqual([]);
    expect(await prompt.complete('absent.a')).toEqual([]);
    await prompt.stop();
  });

  test('breakpoint() opens the debugger for one statement', async () => {
    const prompt = await openPrompt({ 'tools.py': 'def go(n):\n  breakpoint()\n  return n' });
    for (const number of ['1', '2']) {
      prompt.send({ type: 'execute', source: `import tools; tools.go(${number})` });
      expect(await prompt.nextPlace()).toBe('go:2 <module>:1');
      expect(await prompt.step('over')).toBe('go:3 <module>:1');
      expect(await prompt.variables(0, 'locals')).toEqual({ n: number });
      prompt.send({ type: 'resume', how: 'continue' });
      expect(await prompt.next('debugger')).toMatchObject({ attached: false });
      await prompt.next('ready');
    }
    expect(await prompt.stop()).toMatchObject({ exitCode: 130 });
  });
}
