import type { Page } from '@playwright/test';
import { expect, test } from './editor-fixture';
import type { DiskState } from '../harness/overrides/editor';
import { connectIme } from '../editor-page/ime';
import { PreviewDriver } from '../preview/preview-driver';

const setDisk = (page: Page, state: DiskState) =>
  page.evaluate((disk) => void (window.disk = disk), state);

test('case 1: a tab that has not loaded is never written', async ({ app, editor, page, start }) => {
  await start({ 'a.txt': 'first\n', 'b.txt': 'second\n' });
  await editor.open('a.txt');
  await editor.open('b.txt');

  await app.restart({ disk: { readsHeld: true } });
  await expect(app.tab('a.txt')).toBeVisible();
  await editor.tool('Save').tap();
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  await setDisk(page, {});

  await editor.expectText('second\n');
  expect(await app.readFile('demo', 'a.txt')).toBe('first\n');
  expect(await app.readFile('demo', 'b.txt')).toBe('second\n');

  await editor.press('ControlOrMeta+a', 'Backspace');
  await expect.poll(() => app.readFile('demo', 'b.txt')).toBe('');
});

test('case 2: a deleted or renamed file does not come back', async ({
  app,
  editor,
  page,
  start,
}) => {
  await start({ 't.py': '' });
  await editor.open('t.py');
  await editor.type('gone = 1');
  await app.longPress(editor.row('t.py'));
  await editor.choose('Delete');
  await app.dialog('Delete “t.py”?').waitFor();
  await editor.choose('Delete');
  await expect(app.tab('t.py')).toBeHidden();

  await editor.createFile('t.py');
  await editor.press('ControlOrMeta+z');
  await editor.expectText('');
  await editor.type('kept = 2');
  await app.longPress(editor.row('t.py'));
  await editor.choose('Rename');
  await page.getByRole('textbox', { name: 'Name' }).fill('u.py');
  await editor.choose('Rename');
  await editor.expectActive('u.py');
  await editor.type('3');

  await expect.poll(() => app.readFile('demo', 'u.py')).toBe('kept = 23');
  expect(await app.listFiles('demo')).toEqual(['u.py']);
});

test('case 4: text, tabs and cursor return after the app is ended', async ({
  app,
  editor,
  page,
  start,
}) => {
  const lines = Array.from({ length: 200 }, (_, index) => `line ${index + 1}`);
  await start({ 'notes/long.txt': lines.join('\n'), 'other.txt': 'x' }, { unlocked: false });
  await editor.open('other.txt');
  await editor.open('notes/long.txt');
  await editor.tool('Line 1, column 1').tap();
  await page.getByRole('textbox', { name: 'Line' }).fill('201');
  await expect(page.getByText('Enter a line from 1 to 200.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Line' }).fill('80');
  await editor.choose('Go');
  await expect(editor.tool('Line 80, column 1')).toBeVisible();

  // With the app's timers stopped, only going to the background can save.
  await page.evaluate(() => Object.assign(window, { setTimeout: () => 0 }) && null);
  await editor.type('new ');
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await expect.poll(() => app.readFile('demo', 'notes/long.txt')).toContain('\nnew line 80\n');
  await app.restart();

  await editor.expectActive('long.txt');
  await expect(app.tab('other.txt')).toBeVisible();
  await expect(editor.row('long.txt')).toBeVisible();
  await expect(editor.code.getByText('new line 80')).toBeInViewport();
  await editor.type('!');
  await expect(editor.tool('Line 80, column 6')).toBeVisible();
  expect(await app.used('codingSessions')).toBe(1);
});

test('case 5: the editor and Preview are rebuilt with the edit that was pending', async ({
  app,
  editor,
  page,
  start,
}) => {
  const preview = new PreviewDriver(app);
  await start({ 'index.html': '<p>one' }, { unlocked: false, disk: {} });
  await editor.open('index.html');
  await preview.show();
  await setDisk(page, { writesHeld: true });
  await editor.press('End');
  await editor.type(' two');
  await Promise.all([editor.terminateWebView(), preview.webView.dispatchEvent('page-terminated')]);

  await editor.expectText('<p>one two');
  await expect(preview.site.locator('p')).toHaveText('one two');
  expect(await app.readFile('demo', 'index.html')).toBe('<p>one');
  await setDisk(page, {});
  await editor.type(' three');
  await expect.poll(() => app.readFile('demo', 'index.html')).toBe('<p>one two three');
  expect(await app.used('codingSessions')).toBe(1);
  expect(await app.used('previews')).toBe(1);
});

test('undo history survives the termination of the web view', async ({ editor, start }) => {
  await start({ 'a.txt': 'one\ntwo\nthree' });
  await editor.open('a.txt');
  await editor.press('Shift+End', 'Backspace', 'ControlOrMeta+End', '!');
  await editor.terminateWebView();
  await editor.expectText('\ntwo\nthree!');

  await editor.press('ControlOrMeta+z');
  await editor.expectText('\ntwo\nthree');
  await expect(editor.tool('Line 3, column 6')).toBeVisible();
  await editor.press('ControlOrMeta+z');
  await editor.expectText('one\ntwo\nthree');
});

test('case 9: an autosave in the middle of a composed word leaves exactly the typed text', async ({
  app,
  editor,
  page,
  start,
}) => {
  await start({ 'a.txt': '' });
  await editor.open('a.txt');
  await expect(editor.code).toBeFocused();
  const ime = await connectIme(page);
  await ime.compose('ㅎ', '하');
  await expect.poll(() => app.readFile('demo', 'a.txt')).toBe('하');

  await ime.compose('한');
  await ime.commit('한');
  await expect.poll(() => app.readFile('demo', 'a.txt')).toBe('한');
  await editor.expectText('한');
});

test('case 6: an edit keeps every other byte, and the user names an unknown encoding', async ({
  app,
  editor,
  page,
  start,
}) => {
  const files = {
    'late.txt': Buffer.from(`${'a'.repeat(5000)}Привет 한글 🙂`),
    'bom.txt': Buffer.from('\ufeffhé'),
    'wide.txt': Buffer.from('\ufeffhé', 'utf16le'),
    'latin.txt': Buffer.from([0x63, 0x61, 0x66, 0xe9]),
  };
  await start(Object.fromEntries(Object.entries(files).map(([name, bytes]) => [name, [...bytes]])));

  for (const [name, bytes] of Object.entries(files)) {
    await editor.open(name);
    if (name === 'latin.txt') {
      await expect(page.getByText(/not UTF-8/)).toBeVisible();
      await app.button('Western (Windows-1252)').tap();
      await editor.expectText('café');
    }
    await editor.press('ControlOrMeta+End', 'x', 'ControlOrMeta+s');
    const added = Buffer.from('x', name === 'wide.txt' ? 'utf16le' : 'utf8');
    await expect.poll(() => app.readBytes('demo', name)).toEqual(Buffer.concat([bytes, added]));
  }
  await app.restart();
  await editor.expectText('caféx');
});

test('case 7: CRLF line ends survive opening, closing and editing', async ({
  app,
  editor,
  start,
}) => {
  await start({ 'crlf.py': 'a = 1\r\nb = 2\r\n' });
  await editor.open('crlf.py');
  await app.button('Close crlf.py').tap();
  await expect(app.tab('crlf.py')).toBeHidden();
  expect(await app.readFile('demo', 'crlf.py')).toBe('a = 1\r\nb = 2\r\n');

  await editor.open('crlf.py');
  await editor.press('ArrowDown');
  await editor.type('c = 3\n');
  await editor.tool('Close project').tap();
  await app.button('New').waitFor();
  expect(await app.readFile('demo', 'crlf.py')).toBe('a = 1\r\nc = 3\r\nb = 2\r\n');
});

test('a failed save is shown, and the text is kept until it succeeds', async ({
  app,
  editor,
  page,
  start,
}) => {
  await start({ 'a.txt': 'old' }, { disk: {} });
  await editor.open('a.txt');
  await setDisk(page, { full: true });
  await editor.setText('new');
  await expect(page.getByText(/“a.txt” is not saved. This tablet is out of storage/)).toBeVisible();
  await app.expectAccessible();

  for (const close of [app.button('Close a.txt'), editor.tool('Close project')]) {
    await close.tap();
    await editor.choose('Keep editing');
  }
  await editor.expectText('new');
  expect(await app.readFile('demo', 'a.txt')).toBe('old');

  await setDisk(page, {});
  await app.button('Try again').tap();
  await expect(page.getByText(/is not saved/)).toBeHidden();
  expect(await app.readFile('demo', 'a.txt')).toBe('new');
});

test('text that its file cannot take outlasts the app, unless the user gave it up', async ({
  app,
  editor,
  page,
  start,
}) => {
  const storedDrafts = () =>
    page.evaluate(async () => {
      const { files } = window.coilpad.services;
      const entries = await files.walk(files.documentsFolder);
      return entries.filter(({ path }) => path.includes('/drafts/')).length;
    });
  await start({ 'kept.txt': [0xe9], 'dropped.txt': [0xe9] });
  for (const name of ['kept.txt', 'dropped.txt']) {
    await editor.open(name);
    await app.button('Western (Windows-1252)').tap();
    await editor.setText('é 🙂');
  }
  await expect.poll(storedDrafts).toBe(2);
  await app.button('Close dropped.txt').tap();
  await editor.choose('Discard changes');
  await expect.poll(storedDrafts).toBe(1);

  await app.restart();
  await editor.expectActive('recovered-kept.txt');
  await editor.expectText('é 🙂');
  expect(await app.listFiles('demo')).toEqual(['dropped.txt', 'kept.txt', 'recovered-kept.txt']);
  expect(await app.readBytes('demo', 'kept.txt')).toEqual(Buffer.from([0xe9]));
  expect(await storedDrafts()).toBe(0);
});
