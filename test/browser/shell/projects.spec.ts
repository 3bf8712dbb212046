import { expect, test } from '../fixtures';

test('New checks the name, and the list keeps the last opened first across a restart', async ({
  app,
  page,
}) => {
  await app.launch({ projects: { Café: { 'main.py': '', 'lib/util.py': '' } } });
  await app.button('New').tap();
  const name = page.getByRole('textbox', { name: 'Name' });
  for (const [typed, cause] of [
    ['  ', 'Enter a name'],
    ['a:b', 'cannot contain'],
    ['CAFE\u0301', 'already exists'],
    ['x'.repeat(65), 'at most 64'],
  ]) {
    await name.fill(typed);
    await app.button('Create').tap();
    await expect(page.getByRole('alert')).toContainText(cause);
    await expect(name).toHaveValue(typed);
  }
  await app.expectAccessible();
  await name.fill('demo');
  await name.press('Enter');

  const rows = app.button(/^(demo|Café)$/);
  await expect(rows).toHaveText([/demo.*0 files.*just now/, /Café.*2 files/]);
  await app.expectAccessible();
  await app.openProject('Café');
  await app.button('Close project').tap();
  await expect(rows).toHaveCount(2);
  await app.restart();
  await expect(rows).toHaveText([/Café/, /demo/]);
});

test('after the unlock, New opens the project', async ({ app }) => {
  await app.launch({ unlocked: true });
  await app.createProject('demo');
  await expect(app.button('Create main.py')).toBeVisible();
});

test('a swipe renames, and a long press deletes after asking', async ({ app, page }) => {
  await app.launch({ projects: { draft: { 'main.py': 'print(1)' } } });
  await app.swipe(app.button('draft'), -220);
  await app.button('Rename').tap();
  await page.getByRole('textbox', { name: 'Name' }).fill('Draft');
  await app.dialog().getByRole('button', { name: 'Rename' }).tap();
  await expect(app.button('Draft')).toBeVisible();
  expect(await app.readFile('Draft', 'main.py')).toBe('print(1)');

  for (const answer of ['Cancel', 'Delete']) {
    await app.longPress(app.button('Draft'));
    await app.button('Delete').tap();
    await app.dialog('Delete “Draft”?').getByRole('button', { name: answer }).tap();
  }
  await expect(page.getByText('No projects yet')).toBeVisible();
  expect(await app.used('codingSessions')).toBe(0);
});

test('a damaged record is named, and its project keeps its files', async ({ app, page }) => {
  await app.launch({ projects: { notes: { 'a.txt': 'kept' } } });
  await page.evaluate(async () => {
    const { records } = window.coilpad.services;
    const [[key]] = await records.entries('project/');
    await records.set(key, '{"vers');
  });
  await app.restart();
  await expect(page.getByText('A stored project record is damaged')).toBeVisible();
  await expect(app.button('Recovered project')).toContainText('1 file');
  expect(await app.readFile('Recovered project', 'a.txt')).toBe('kept');
});

test('an empty name field keeps a key typed immediately after focus', async ({ app, page }) => {
  const nameField = page.getByRole('textbox', { name: 'Name' });
  await page.clock.install();
  await app.launch();
  await page.clock.pauseAt(Date.now() + 60_000);
  await app.button('New').tap();
  await expect(nameField).toBeFocused();

  await page.keyboard.type('n');
  // Runs any timer that the focus scheduled, such as the one for `selectTextOnFocus`.
  await page.clock.runFor(100);
  await page.keyboard.type('ew');

  expect(await nameField.inputValue()).toBe('new');
});
