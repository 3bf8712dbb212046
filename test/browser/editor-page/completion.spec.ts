import { expect, expectAccessible, test } from './fixtures';
import type { PageDriver } from './page-driver';

test.use({
  projectFiles: {
    'lib/rates.py':
      'VAT = 19\n\n\ndef with_tax(price, rate=VAT):\n    """Adds the tax."""\n    return price\n',
  },
});

/** The list ignores keys for a moment after it opens, so that it cannot steal one. */
async function pressOn(editor: PageDriver, label: string, key: string) {
  await expect(editor.suggestion(label).first()).toHaveAttribute('aria-selected', 'true');
  const opened = await editor.page.evaluate(() => Date.now());
  await editor.page.waitForFunction((time) => Date.now() > time + 150, opened);
  await editor.press(key);
}

test('Python is completed by touch and by keyboard, with the signature of a call', async ({
  editor,
  page,
}) => {
  const doc = await editor.open('main.py');
  await editor.type('import rand');
  await editor.suggestion('random').tap();
  await editor.type(' as r\nr.randi');
  await pressOn(editor, 'randint', 'Enter');
  await editor.type('(1, ');

  const signature = page.getByRole('group', { name: 'Signature' });
  await expect(signature).toContainText('randint(a, b)');
  await expect(signature).toContainText('Return random integer in range [a, b]');
  await expect(signature.locator('mark')).toHaveText('b');
  await editor.type('le');
  await expect(editor.suggestion('len')).toBeVisible();
  await expectAccessible(page);
  await editor.button('Look up in Library').tap();
  expect(await editor.last('lookUp')).toMatchObject({ word: 'random.randint' });

  await editor.type('n("a".upp');
  await pressOn(editor, 'upper', 'Tab');
  await editor.type('()))');
  await expect(signature).toBeHidden();
  await editor.type('\npass');
  await pressOn(editor, 'pass', 'Enter');
  expect(await editor.marked()).toBe('import random as r\nr.randint(1, len("a".upper()))\npass\n¦');

  await editor.send({ type: 'goTo', doc, line: 2, column: 5 });
  expect(await editor.request('wordAtCursor', { doc })).toBe('random.randint');
});

for (const { path, text, label } of [
  { path: 'main.py', text: 'total = y', label: 'yield' },
  { path: 'app.js', text: 'rows = reply.data', label: 'dataset' },
]) {
  test(`Enter after "${text}" breaks the line`, async ({ editor }) => {
    await editor.open(path);
    await editor.type(text);
    await pressOn(editor, label, 'Enter');
    expect(await editor.text()).toBe(`${text}\n`);
  });
}

test('a tap dismisses the signature and leaves the focus in the code', async ({ editor, page }) => {
  await editor.open('main.py');
  await editor.type('len(');
  const signature = page.getByRole('group', { name: 'Signature' });
  await signature.locator('code').tap();
  await expect(signature).toHaveCount(0);
  await expect(editor.code).toBeFocused();
});

test('a long list scrolls to its end, follows the arrows and closes on Escape', async ({
  editor,
  page,
}) => {
  await editor.open('main.py', 'import math\n');
  await editor.type('math.');
  const list = page.getByRole('listbox', { name: 'Suggestions' });
  await list.evaluate((scroller) => scroller.scrollTo(0, scroller.scrollHeight));
  await editor.suggestion('trunc').tap();
  expect(await editor.marked()).toBe('import math\nmath.trunc¦');

  await editor.press('Control+Backspace', 'Control+Space');
  await pressOn(editor, 'acos', 'ArrowUp');
  await expect(editor.suggestion('ulp')).toBeInViewport();
  await editor.press('Escape');
  await expect(list).toBeHidden();
});

test('a snippet is filled in field by field', async ({ editor, page }) => {
  await editor.open('main.py', 'if True:\n    ');
  await editor.type('fo');
  await page.getByRole('option', { name: 'for item in items' }).tap();
  await editor.type('n');
  await editor.command('tab');
  await editor.type('[1]');
  await editor.press('Tab');
  await editor.type('1');
  expect(await editor.marked()).toBe('if True:\n    for n in [1]:\n        1¦');
});

test("the project's own modules are completed, and their definitions found", async ({
  editor,
  page,
}) => {
  const doc = await editor.open(
    'main.py',
    'from lib import rates\n\nclass Cart:\n    def total(self):\n        pass\n\nCart().total()\n',
  );
  await editor.type('rates.');
  await editor.suggestion('with_tax').tap();
  await editor.press('F12');
  await expect
    .poll(() => editor.last('openLocation'))
    .toMatchObject({ path: 'lib/rates.py', line: 4, column: 5 });
  await editor.type('(');
  await expect(page.getByRole('group', { name: 'Signature' })).toHaveText(
    'with_tax(price, rate=VAT)Adds the tax.',
  );
  expect(await editor.sent('readFile')).toHaveLength(1);

  await editor.send({ type: 'goTo', doc, line: 7, column: 9 });
  await editor.command('goToDefinition');
  await expect.poll(() => editor.marked()).toContain('def ¦total');
  expect(await editor.request('outline', { doc })).toEqual([
    { name: 'Cart', kind: 'class', depth: 0, line: 3, column: 7 },
    { name: 'total', kind: 'function', depth: 1, line: 4, column: 9 },
  ]);
});

test('HTML, CSS and JavaScript have completion, tag closing and outlines', async ({ editor }) => {
  const outline = async () =>
    (await editor.request('outline', { doc: editor.doc })).map(
      ({ depth, name }) => `${depth} ${name}`,
    );

  await editor.open('index.html');
  await editor.type('<secti');
  await editor.suggestion('section').tap();
  await editor.send({ type: 'type', text: '>' });
  await editor.type('<h1>Hi');
  expect(await editor.marked()).toBe('<section><h1>Hi¦</h1></section>');
  expect(await outline()).toEqual(['0 section', '1 h1 Hi']);

  await editor.open('site.css', 'nav a { ¦ }');
  await editor.type('font-wei');
  await editor.suggestion('font-weight').tap();
  expect(await editor.text()).toContain('font-weight');
  expect(await outline()).toEqual(['0 nav a']);

  await editor.open('app.js', 'class Shop { open() {} }\nconst start = () => {};\n');
  await editor.type('document.getElementB');
  await editor.suggestion('getElementById').tap();
  await editor.type('(start');
  await editor.command('goToDefinition');
  await expect
    .poll(() => editor.marked())
    .toContain('const ¦start = () => {};\ndocument.getElementById(start)');
  expect(await outline()).toEqual(['0 Shop', '1 open', '0 start']);
  await editor.open('list.js');
  await editor.type('item.addEv');
  await expect(editor.suggestion('addEventListener')).toBeVisible();

  await editor.open('README.md', '# Title\n\n## Use\n');
  expect(await outline()).toEqual(['0 Title', '1 Use']);
});
