import type { AppDriver } from '../app-driver';
import { expect, test } from '../fixtures';
import { driveJobs } from './jobs-driver';

/** From a fresh install to a project named demo whose `main.py` is typed and not yet saved. */
async function writeScript(app: AppDriver, code: string) {
  await app.launch({ warmPython: true });
  await app.createProject('demo');
  await app.openProject('demo');
  await app.button('Create main.py').tap();
  const jobs = driveJobs(app);
  await jobs.editor.expectActive('main.py');
  await jobs.editor.code.tap();
  await jobs.editor.type(code);
  await jobs.editor.expectText(code);
  return jobs;
}

test('acceptance 2: a script prints its attached file', async ({ app }) => {
  const jobs = await writeScript(app, 'print(input_file_text)');
  await jobs.editor.tool('Run').tap();
  await jobs.attach('note.txt', 'hi');
  await app.expectAccessible();
  await jobs.start();

  await jobs.expectStatus('Succeeded');
  await expect(jobs.console).toHaveText('hi');
  await expect(jobs.duration).toHaveText(/\d m?s$/);
  await expect(app.page.getByRole('link', { name: 'inputs/note.txt' })).toBeVisible();
  expect(await app.used('jobs')).toBe(1);
});

test('acceptance 3: a script runs in airplane mode', async ({ app, context, page }) => {
  const jobs = await writeScript(app, 'import json, sys; print(json.dumps(sys.version_info[:2]))');
  // A tablet has Python in the app's bundle. The browser has to have loaded it.
  await page.evaluate(() => window.coilpad.services.python.version());
  await context.setOffline(true);
  await jobs.run();

  await jobs.expectStatus('Succeeded');
  await expect(jobs.console).toHaveText('[3, 12]');
});

test('acceptance 4: an exception fails the job, under the Failed filter', async ({ app }) => {
  const jobs = await writeScript(app, 'print("before"); raise ValueError');
  await jobs.run();

  await jobs.expectStatus('Failed');
  await jobs.expectOutput(/Traceback.*File "main.py", line 1.*ValueError/s);
  await expect(jobs.console.getByText(/File "/)).toHaveCount(1);
  await expect(jobs.console.getByText(/^before/)).toHaveCSS('color', 'rgb(247, 248, 248)');
  await expect(jobs.console.getByText('Traceback')).toHaveCSS('color', 'rgb(224, 113, 141)');
  await app.expectAccessible();

  await app.tab('Jobs').tap();
  await app.page.getByRole('radio', { name: 'Succeeded' }).tap();
  await expect(app.page.getByText('No matching runs')).toBeVisible();
  await app.page.getByRole('radio', { name: 'Failed' }).tap();
  await expect(jobs.cards).toHaveText([/main\.py.*Failed.*demo.*ValueError/]);
  await app.expectAccessible();

  await jobs.cards.tap();
  await app.button('How to fix it').tap();
  await expect(app.page.getByRole('heading', { name: /ValueError/ }).first()).toBeVisible();
});

test('acceptance 5: Stop ends an infinite loop within 3 s', async ({ app }) => {
  const jobs = await writeScript(app, 'while True: print(end="\\rspinning")');
  await jobs.run();
  await jobs.expectOutput('spinning');
  expect(await jobs.stop()).toBeLessThan(3000);
});
