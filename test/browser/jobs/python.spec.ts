import type { AppDriver } from '../app-driver';
import { expect, test } from '../fixtures';
import type { SeedFiles } from '../harness/options';
import { driveJobs } from './jobs-driver';

const STOP_LIMIT_MS = 3000;
/** Characters in the mounted rows of the console: a few blocks of the 1 MB that a job keeps. */
const MAX_RENDERED_LENGTH = 20_000;

async function launchWithFiles(app: AppDriver, files: SeedFiles) {
  await app.launch({ unlocked: true, projects: { demo: files } });
  await app.openProject('demo');
  return driveJobs(app);
}

async function reopenAfterRestart(app: AppDriver, cardName: string) {
  await app.restart();
  await app.tab('Jobs').tap();
  await app.button(cardName).tap();
}

test('case 11: any script is stopped within 3 s, and the next job runs', async ({ app }) => {
  test.slow();
  const endlessScripts = {
    'busy.py': 'print("in busy.py")\nwhile True: pass',
    'sleep.py': 'import time\nprint("in sleep.py")\ntime.sleep(600)',
    'prompt.py': 'input("in prompt.py")',
    'catch.py':
      'while True:\n  try:\n    print("in catch.py")\n    while True: pass\n  except BaseException: pass',
  };
  const jobs = await launchWithFiles(app, { ...endlessScripts, 'next.py': 'print(6 * 7)' });

  for (const scriptName of Object.keys(endlessScripts)) {
    await test.step(scriptName, async () => {
      await jobs.run(scriptName);
      await jobs.expectOutput(`in ${scriptName}`);
      expect(await jobs.stop()).toBeLessThan(STOP_LIMIT_MS);
      await expect(jobs.input).toBeHidden();

      await jobs.run('next.py');
      await jobs.expectStatus('Succeeded');
      await expect(jobs.console).toHaveText('42');
    });
  }
});

test('case 12: after Stop during an import, the next run imports the whole module', async ({
  app,
}) => {
  const slowModule = `import os, time
if not os.path.exists("marker"):
    open("marker", "w").close()
    print("importing")
    time.sleep(600)
LAST = "import complete"`;
  const jobs = await launchWithFiles(app, {
    'main.py': 'import slow\nprint(slow.LAST)',
    'slow.py': slowModule,
  });
  await jobs.run('main.py');
  await jobs.expectOutput('importing');
  await jobs.stop();

  await app.button('Re-run').tap();
  await jobs.expectStatus('Succeeded');
  await expect(jobs.console).toHaveText('import complete');
});

test('case 13: a run sees the edit that was just made to an imported module', async ({ app }) => {
  const jobs = await launchWithFiles(app, {
    'main.py': 'from lib import rates\nprint(rates.VAT)',
    'lib/rates.py': 'VAT = 19',
  });
  await jobs.run('main.py');
  await jobs.expectStatus('Succeeded');
  await expect(jobs.console).toHaveText('19');

  await jobs.editor.open('lib/rates.py');
  await jobs.editor.setText('VAT = 21');
  await app.button('Re-run').tap();
  await jobs.expectOutput(/^21$/);
});

test('case 14: Stop responds during a flood of output', async ({ app }) => {
  const jobs = await launchWithFiles(app, { 'main.py': 'while True: print("more\\n" * 100)' });
  await jobs.run('main.py');
  await jobs.expectOutput('Output truncated');
  expect(await jobs.stop()).toBeLessThan(STOP_LIMIT_MS);
});

test('case 14: a job of 500,000 lines reopens at its last line, with a notice', async ({ app }) => {
  const jobs = await launchWithFiles(app, {
    'main.py':
      'for start in range(0, 500_000, 1000):\n    print(*range(start, start + 1000), sep="\\n")',
  });
  const lastLine = jobs.console.getByText(/499999$/);
  await jobs.run('main.py');
  await jobs.expectStatus('Succeeded');
  await expect(lastLine).toBeInViewport();

  await reopenAfterRestart(app, 'main.py, Succeeded');
  await expect(lastLine).toBeInViewport();
  await jobs.expectOutput('Output truncated');
  expect((await jobs.console.textContent())!.length).toBeLessThan(MAX_RENDERED_LENGTH);
});

test('case 15: a 4 MB line keeps whole characters, and only its visible part is rendered', async ({
  app,
  page,
}) => {
  const jobs = await launchWithFiles(app, { 'main.py': 'print("é" * 2_000_000); print("end")' });
  const lastLine = jobs.console.getByText(/end$/);
  await jobs.run('main.py');
  await jobs.expectStatus('Succeeded');
  await expect(lastLine).toBeInViewport();
  expect(/^\[Output truncated.*\]\né{500000,}\nend\n$/.test(await jobs.copyOutput())).toBe(true);

  await reopenAfterRestart(app, 'main.py, Succeeded');
  await expect(lastLine).toBeInViewport();
  await jobs.console.hover();
  await expect(async () => {
    await page.mouse.wheel(0, -3000);
    await expect(app.button('Scroll to the end')).toBeVisible({ timeout: 1000 });
  }).toPass();
  expect((await jobs.console.textContent())!.length).toBeLessThan(MAX_RENDERED_LENGTH);
  await app.button('Scroll to the end').tap();
  await expect(lastLine).toBeInViewport();
});

test('case 16: a colour and a progress line are saved as shown, and copied as plain text', async ({
  app,
}) => {
  const script = `print("\\x1b[32mok\\x1b[0m")
for percent in range(101):
    print(f"\\r{percent}%", end="")`;
  const green = 'rgb(74, 222, 128)';
  const jobs = await launchWithFiles(app, { 'main.py': script });
  const colouredWord = jobs.console.getByText('ok', { exact: true });
  await jobs.run('main.py');
  await jobs.expectStatus('Succeeded');
  await expect(colouredWord).toHaveCSS('color', green);
  expect(await jobs.copyOutput()).toBe('ok\n100%');

  await reopenAfterRestart(app, 'main.py, Succeeded');
  await expect(jobs.console).toHaveText('ok\n100%');
  await expect(colouredWord).toHaveCSS('color', green);
});

test('case 17: each prompt focuses the field, and a password is neither shown nor stored', async ({
  app,
  page,
}) => {
  const script = `import getpass
name = input("Name: ")
age = input("Age: ")
print(name, int(age) + 1, len(getpass.getpass()))`;
  const jobs = await launchWithFiles(app, { 'main.py': script });
  await jobs.run('main.py');

  for (const [prompt, answer] of Object.entries({ Name: 'Zoë', Age: '20', Password: 'hunter2' })) {
    await jobs.expectOutput(`${prompt}:`);
    await expect(jobs.input).toBeFocused();
    await expect(jobs.input).toHaveJSProperty('type', prompt === 'Password' ? 'password' : 'text');
    await page.keyboard.insertText(answer);
    await app.button('Send').tap();
  }
  await jobs.expectStatus('Succeeded');
  expect(await jobs.copyOutput()).toBe('Name: Zoë\nAge: 20\nPassword: \nZoë 21 7\n');

  const storedText = await app.readAllStoredText();
  expect(storedText).toContain('Zoë');
  expect(storedText).not.toContain('hunter2');
});

test('case 18: opening an attachment without inputs/ gives a hint with its path', async ({
  app,
}) => {
  const jobs = await launchWithFiles(app, { 'main.py': 'open("Q1 sales.csv")' });
  await jobs.editor.open('main.py');
  await jobs.editor.tool('Run').tap();
  await jobs.attach('Q1 sales.csv', 'north');
  await jobs.start();
  await jobs.expectStatus('Failed');
  await jobs.expectOutput(/FileNotFoundError.*inputs\/Q1 sales\.csv/s);

  await jobs.editor.setText('print(open("inputs/Q1 sales.csv").read())');
  await app.button('Re-run').tap();
  await jobs.expectOutput(/^north$/);
});

test('links in Job detail open a created file and a traceback line', async ({ app, page }) => {
  const jobs = await launchWithFiles(app, {
    'main.py': 'open("out.txt", "w").write("report")\nfrom lib import rates',
    'lib/rates.py': 'import os\nVAT = 1 / 0',
  });
  await jobs.run('main.py');
  await jobs.expectStatus('Failed');

  await page.getByRole('group', { name: 'Created files' }).getByRole('link').tap();
  await jobs.editor.expectText('report');

  await page.getByRole('link', { name: 'lib/rates.py, line 2' }).tap();
  await jobs.editor.expectActive('rates.py');
  await expect(jobs.editor.tool('Line 2, column 1')).toBeVisible();
});
