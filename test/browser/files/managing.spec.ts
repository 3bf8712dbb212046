import { EditorDriver } from '../editor/editor-driver';
import { expect, test } from '../fixtures';
import {
  choose,
  chooseAndPick,
  chooseAndReceive,
  chooseFor,
  fileNamed,
  showMenuOf,
  treeRow,
} from './steps';

test('case 3: a deleted folder comes back byte for byte after a restart', async ({ app, page }) => {
  await app.launch({ projects: { demo: { 'data/a.csv': '\ufeffa\r\n', 'data/b.bin': [0, 255] } } });
  await app.openProject('demo');
  await chooseFor(app, 'data', 'Delete');
  await expect(app.dialog('Delete “data”?')).toContainText('30 days');
  await choose(app, 'Delete');
  await expect.poll(() => app.listFiles('demo')).toEqual([]);
  await expect(treeRow(app, 'data')).toBeHidden();

  await app.restart();
  await app.button('Project files').tap();
  await choose(app, 'Recently deleted');
  await expect(page.getByRole('group', { name: 'data' })).toContainText('2 files');
  await app.expectAccessible();
  await app.button('Restore').tap();
  await expect(page.getByText('Nothing deleted recently')).toBeVisible();
  await app.button('Back').tap();
  await expect(treeRow(app, 'data')).toBeVisible();
  expect(await app.readFile('demo', 'data/a.csv')).toBe('\ufeffa\r\n');
  expect(await app.readBytes('demo', 'data/b.bin')).toEqual(Buffer.of(0, 255));
});

test('a file is renamed, duplicated, moved and shared, and an added one replaces nothing', async ({
  app,
  page,
}) => {
  await app.launch({ projects: { demo: { 'a.txt': 'mine', 'lib/': '' } } });
  await app.openProject('demo');
  await chooseFor(app, 'a.txt', 'Rename');
  await page.getByRole('textbox', { name: 'Name' }).fill('LIB');
  await expect(app.dialog()).toContainText('“lib” already exists.');
  await page.getByRole('textbox', { name: 'Name' }).fill('b.txt');
  await choose(app, 'Rename');
  await chooseFor(app, 'b.txt', 'Duplicate');

  await chooseFor(app, 'b 2.txt', 'Move');
  await expect(app.button('Move here')).toBeDisabled();
  await choose(app, 'lib');
  await app.expectAccessible();
  await choose(app, 'Move here');

  await app.button('Project files').tap();
  await chooseAndPick(app, 'Add files', fileNamed('B.txt', Buffer.from('theirs')));
  await expect(treeRow(app, 'B 2.txt')).toBeVisible();
  expect(await app.listFiles('demo')).toEqual(['B 2.txt', 'b.txt', 'lib/b 2.txt']);

  await showMenuOf(app, 'b.txt');
  expect(await chooseAndReceive(app, 'Share')).toEqual(fileNamed('b.txt', Buffer.from('mine')));
});

test('history shows what changed, and one tap restores it into the open tab', async ({
  app,
  page,
}) => {
  const editor = new EditorDriver(app);
  await app.launch({ projects: { demo: { 'rates.py': 'VAT = 19\r\n' } } });
  await app.openProject('demo');
  await editor.open('rates.py');
  await editor.setText('oops');

  await chooseFor(app, 'rates.py', 'History');
  await expect(page.getByRole('group', { name: 'Changes' })).toContainText(/−VAT = 19.*\+oops/);
  await app.expectAccessible();
  await app.button('Restore').tap();
  await editor.expectText('VAT = 19\n');
  expect(await app.readFile('demo', 'rates.py')).toBe('VAT = 19\r\n');
});

test('history compares a file that is not UTF-8 in the encoding that the user names', async ({
  app,
  page,
}) => {
  const editor = new EditorDriver(app);
  await app.launch({ projects: { demo: { 'menu.txt': [0x63, 0x61, 0x66, 0xe9] } } });
  await app.openProject('demo');
  await treeRow(app, 'menu.txt').tap();
  await app.button('Western (Windows-1252)').tap();
  await editor.expectText('café');
  await editor.setText('thé');

  await chooseFor(app, 'menu.txt', 'History');
  await app.button('Western (Windows-1252)').tap();
  await expect(page.getByRole('group', { name: 'Changes' })).toContainText(/−café.*\+thé/);
});

test('a delete too large to keep says that it is permanent, and Cancel keeps the file', async ({
  app,
  page,
}) => {
  await app.launch({ projects: { demo: { 'huge.bin': [0] } } });
  await app.openProject('demo');
  await page.evaluate(() => {
    const { files } = window.coilpad.services;
    const { stat } = files;
    files.stat = async (path) => {
      const found = await stat(path);
      return found && path.endsWith('/huge.bin') ? { ...found, size: 600 * 2 ** 20 } : found;
    };
  });
  await chooseFor(app, 'huge.bin', 'Delete');
  await expect(app.dialog('Delete “huge.bin” permanently?')).toContainText('500 MB');
  await choose(app, 'Cancel');
  expect(await app.listFiles('demo')).toEqual(['huge.bin']);
  await chooseFor(app, 'huge.bin', 'Delete');
  await choose(app, 'Delete permanently');
  await expect.poll(() => app.listFiles('demo')).toEqual([]);
});
