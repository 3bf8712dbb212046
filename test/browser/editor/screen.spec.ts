import { expect, test } from './editor-fixture';
import { renderedDuring, watchRenders } from './renders';

test('an empty project starts in one tap, and the key row types without taking the keyboard', async ({
  app,
  editor,
  page,
  start,
}) => {
  await start({}, { projects: { site: {} } });
  await app.expectAccessible();
  await app.button('Create main.py').tap();
  await expect(editor.code).toBeFocused();

  await page.keyboard.type('12345');
  for (const key of ['(', ':']) await editor.key(key).tap();
  await editor.expectText('12345(:)');
  await app.touch(editor.key('='), () => editor.key('!=').waitFor());
  await app.expectAccessible();
  await editor.key('!=').tap();
  await editor.expectText('12345(:!=)');

  await app.swipe(page.getByLabel('Drag to move the cursor'), -65);
  await expect(editor.tool('Line 1, column 4')).toBeVisible();
  await editor.key('Left').tap();
  await expect(editor.tool('Line 1, column 3')).toBeVisible();
  await app.touch(editor.key('Left'), () => editor.key('Home').waitFor());
  await editor.key('Home').tap();
  for (const [key, text] of [
    ['Tab', '    12345(:!=)'],
    ['Undo', '12345(:!=)'],
    ['Redo', '    12345(:!=)'],
    ['Outdent', '12345(:!=)'],
  ] as const) {
    await editor.key(key).tap();
    await editor.expectText(text);
  }
  await expect(editor.code).toBeFocused();

  await editor.tool('Close project').tap();
  await app.openProject('site');
  await app.button('Create index.html').tap();
  await expect(editor.code).toBeFocused();
  await page.keyboard.type('Hi');
  await expect.poll(() => app.readFile('site', 'index.html')).toContain('<body>\n    Hi\n');
});

test('one web view lasts through panes, rotation, a narrow window and another project', async ({
  app,
  editor,
  page,
  start,
}) => {
  await start(
    { 'a.txt': 'alpha', 'docs/b.txt': 'beta' },
    { projects: { other: { 'c.txt': 'gamma' } } },
  );
  await editor.open('a.txt');
  await editor.code.getByText('alpha').tap();
  await expect(editor.tool('Line 1, column 6')).toBeVisible();
  await editor.code.evaluate(() => (document.title = 'the first page'));

  await editor.tool('Search project').tap();
  const searchField = page.getByRole('textbox', { name: 'Search for' });
  await searchField.fill('beta');
  const divider = page.getByRole('slider', { name: 'Pane width' });
  await app.swipe(divider, -100);
  await expect(divider).toHaveAttribute('aria-valuenow', '500');
  await editor.command('Problems');
  await expect(searchField).toBeHidden();
  await app.tab('Search').tap();
  await expect(searchField).toHaveValue('beta');
  await editor.tool('Hide files').tap();
  await expect(editor.tree).toBeHidden();

  await page.setViewportSize({ width: 820, height: 1180 });
  await expect(editor.code).toBeVisible();
  await page.setViewportSize({ width: 375, height: 800 });
  await app.button('docs/b.txt, line 1: beta').tap();
  await expect(app.tab('Code')).toHaveAttribute('aria-selected', 'true');
  await editor.expectText('beta');
  await editor.open('a.txt');
  await expect(editor.tree).toBeHidden();
  await app.expectAccessible();

  await editor.tool('Close project').tap();
  await app.openProject('other');
  await expect(app.tab('Search')).toBeHidden();
  await expect(app.tab('a.txt')).toBeHidden();
  await editor.row('c.txt').tap();
  await editor.expectText('gamma');
  expect(await editor.code.evaluate(() => document.title)).toBe('the first page');
});

test('tables and Markdown switch between view and text, and undo stays with its file', async ({
  app,
  editor,
  page,
  start,
}) => {
  await start({
    'data.csv': 'city;people\nOslo;7\n',
    'read.md': '# Title\n',
    'blob.bin': [0, 1, 2],
  });
  await editor.open('data.csv');
  await expect(page.getByText('Oslo', { exact: true })).toBeVisible();
  await app.button('Text').tap();
  await editor.setText('city;people\nLima;9\n');
  await app.button('Table').tap();
  await expect(page.getByText('Lima', { exact: true })).toBeVisible();

  await editor.open('read.md');
  await editor.press('ControlOrMeta+z', 'End');
  await editor.type(' two');
  await app.button('Formatted').tap();
  await expect(page.getByText('Title two', { exact: true })).toBeVisible();

  await editor.open('blob.bin');
  await expect(page.getByText(/not a text file/)).toBeVisible();
  await app.tab('data.csv').tap();
  await app.button('Text').tap();
  await editor.press('ControlOrMeta+z');
  await editor.expectText('city;people\nOslo;7\n');
});

test('the tree draws only the rows in view, and a key re-renders no list or tree', async ({
  editor,
  page,
  start,
}) => {
  await watchRenders(page);
  const many = Array.from({ length: 150 }, (_, index) => [`many/file${index}.txt`, 'text']);
  await start(Object.fromEntries(many), { disk: { writesHeld: true } });
  expect(await renderedDuring(page, () => editor.open('many/file0.txt'))).toContain('EditorScreen');
  expect(await editor.tree.getByRole('button').count()).toBeLessThan(60);
  await editor.type('a');
  await expect(editor.tool('Line 1, column 2')).toBeVisible();

  const rendered = await renderedDuring(page, async () => {
    await editor.type('bcdefghij');
    await expect(editor.tool('Line 1, column 11')).toBeVisible();
  });
  expect(rendered).toEqual(['CursorPosition']);
});
