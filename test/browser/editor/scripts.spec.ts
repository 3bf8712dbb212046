import { driveJobs } from '../jobs/jobs-driver';
import { expect, test } from './editor-fixture';

const SCRIPT = `import os
input("ready")
os.mkdir("out")
for name in ["calm.txt", "theirs.txt", "mine.txt", "out/new.txt"]:
    with open(name, "w") as file:
        file.write("from the script")
`;

test('case 19: a script rewrites open files, and autosave never undoes that', async ({
  app,
  editor,
  page,
  start,
}) => {
  const jobs = driveJobs(app);
  await start(
    { 'main.py': '', 'calm.txt': 'old', 'theirs.txt': 'old', 'mine.txt': 'old' },
    { disk: {} },
  );
  for (const name of ['calm.txt', 'main.py']) await editor.open(name);
  await editor.setText(SCRIPT);
  await editor.press('ControlOrMeta+Enter');
  await jobs.start();
  await jobs.expectOutput('ready');
  await expect(jobs.input).toBeFocused();

  // A full disk keeps these edits unsaved until the script has written, however slow the machine.
  await page.evaluate(() => void (window.disk.full = true));
  for (const name of ['theirs.txt', 'mine.txt']) {
    await editor.open(name);
    await editor.setText('edited');
  }
  await jobs.input.press('Enter');
  await jobs.expectStatus('Succeeded');
  await page.evaluate(() => void (window.disk.full = false));
  await editor.open('out/new.txt');
  await editor.open('calm.txt');
  await editor.expectText('from the script');

  await editor.tool('Save').tap();
  await editor.open('theirs.txt');
  await expect(page.getByText(/“theirs.txt” was changed outside the editor/)).toBeVisible();
  await app.button('Reload file').tap();
  await editor.expectText('from the script');

  await expect(page.getByText(/“mine.txt” was changed outside the editor/)).toBeVisible();
  expect(await app.readFile('demo', 'mine.txt')).toBe('from the script');
  await app.button('Keep mine').tap();
  await expect.poll(() => app.readFile('demo', 'mine.txt')).toBe('edited');
  expect(await app.readFile('demo', 'theirs.txt')).toBe('from the script');
});
