import { driveJobs } from '../jobs/jobs-driver';
import { expect, test } from './editor-fixture';

const SCRIPT = `import os
os.mkdir("out")
for name in ["calm.txt", "theirs.txt", "mine.txt", "out/new.txt"]:
    with open(name, "w") as file:
        file.write("from the script")
input("written")
`;

test('case 19: a script rewrites open files, and autosave never undoes that', async ({
  app,
  editor,
  page,
  start,
}) => {
  const jobs = driveJobs(app);
  await start({ 'main.py': '', 'calm.txt': 'old', 'theirs.txt': 'old', 'mine.txt': 'old' });
  for (const name of ['calm.txt', 'theirs.txt', 'mine.txt', 'main.py']) await editor.open(name);
  await editor.setText(SCRIPT);
  await editor.press('ControlOrMeta+Enter');
  await jobs.start();
  await jobs.expectOutput('written');
  await expect(jobs.input).toBeFocused();

  for (const name of ['theirs.txt', 'mine.txt']) {
    await editor.open(name);
    await editor.setText('edited');
  }
  await editor.press('ControlOrMeta+.');
  await jobs.expectStatus('Stopped');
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
