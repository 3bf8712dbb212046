import { expect, expectAccessible, test } from './fixtures';

const RUNAWAY = { text: '(a+)+$', matchCase: true, wholeWord: false, regex: true };
const RUNAWAY_TEXT = `${'a'.repeat(60)}!`;

test('find and replace work by touch and by keyboard', async ({ editor, page }) => {
  const original = 'cat Cat catalog\ncat\n';
  await editor.open('notes.txt', `¦${original}`);
  const status = page.getByRole('status');
  await editor.command('find');
  await editor.type('cat');
  await expect(status).toHaveText('1 of 4');
  await editor.button('Whole word').tap();
  await editor.button('Match case').tap();
  await expect(status).toHaveText('1 of 2');
  await editor.press('Shift+Enter');
  await expect(status).toHaveText('2 of 2');
  await editor.button('Next match').tap();
  await expect(status).toHaveText('1 of 2');
  await expectAccessible(page);

  await page.getByRole('textbox', { name: 'Replace with' }).fill('$1s');
  await editor.button('Replace').tap();
  await expect.poll(() => editor.marked()).toBe('$1s Cat catalog\ncat¦\n');
  await editor.command('undo');

  await editor.button('Regular expression').tap();
  await page.getByRole('textbox', { name: 'Find' }).fill('([cC]at');
  await expect(page.getByRole('alert')).toHaveText('The pattern is not valid: unterminated group.');
  await editor.type(')');
  await editor.button('Replace all').tap();
  await expect.poll(() => editor.text()).toBe('cats Cats catalog\ncats\n');
  await expect(status).toHaveText('No matches');

  await editor.press('Escape', 'Control+z');
  await expect(page.getByRole('search')).toBeHidden();
  expect(await editor.text()).toBe(original);
});

test('a runaway pattern freezes nothing, in a file or across the project', async ({
  editor,
  page,
}) => {
  const files = [{ path: 'a.txt', text: RUNAWAY_TEXT }];
  await editor.open('notes.txt', RUNAWAY_TEXT);
  await editor.press('Control+f');
  await editor.button('Regular expression').tap();
  await page.getByRole('textbox', { name: 'Find' }).fill(RUNAWAY.text);
  const timedOut = expect(
    editor.request('search', { query: RUNAWAY, files, limit: 9 }),
  ).rejects.toThrow('takes too long');
  await editor.command('focus');
  await editor.type('?');
  expect(await editor.text()).toBe(`${RUNAWAY_TEXT}?`);
  await expect(page.getByRole('alert')).toContainText('takes too long');
  await timedOut;

  await editor.send(
    { type: 'request', id: -1, name: 'search', params: { query: RUNAWAY, files, limit: 9 } },
    { type: 'cancelSearch' },
  );
  await expect
    .poll(() => editor.last('failure'))
    .toMatchObject({ id: -1, message: 'The search was cancelled.' });

  const query = { ...RUNAWAY, text: 'a(!)', replacement: '$1' };
  expect(await editor.request('search', { query, files, limit: 9 })).toMatchObject([
    { path: 'a.txt', matches: [{ from: 59, to: 61, line: 1, text: 'a!', replacement: '!' }] },
  ]);
});

test('Find opens on its shortcut while the code has no focus', async ({ editor, page }) => {
  await editor.open('main.py', 'total = 1');
  await editor.command('blur');
  await editor.press('Control+f');
  await expect(page.locator('.find input').first()).toBeFocused();
});
