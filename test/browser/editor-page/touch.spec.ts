import { expect, test } from './fixtures';

const SCRIPT = 'def f():\n    text = """\nflush\n"""\n    return text\n\nprint(f())\n';

test('a tap selects a line by its number, or folds it from the gutter', async ({ editor }) => {
  await editor.open('main.py', SCRIPT);
  await editor.tapGutter('.cm-lineNumbers', 7);
  await editor.press('Backspace');
  expect(await editor.text()).toBe(SCRIPT.replace('print(f())\n', ''));

  await editor.tapGutter('.cm-foldGutter', 1);
  await expect(editor.code).toHaveText('def f():…');
  await editor.tapGutter('.cm-foldGutter', 1);
  await expect(editor.code).toContainText('return text');
  await editor.command('foldAll');
  await expect(editor.code).toHaveText('def f():…');

  await editor.open('site.css', 'a {\n  color: red;\n}\n');
  await editor.tapGutter('.cm-foldGutter', 1);
  await expect(editor.code).toHaveText('a {…}');
});

test('a pinch changes the font size', async ({ editor, page }) => {
  await editor.open('main.py', SCRIPT);
  const screen = await page.context().newCDPSession(page);
  const fingers = (span: number) => [-1, 1].map((side) => ({ x: 600 + (side * span) / 2, y: 400 }));
  await screen.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: fingers(130) });
  await screen.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: fingers(200) });
  await expect(editor.code).toHaveCSS('font-size', '20px');
  await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect.poll(() => editor.sent('fontSize')).toEqual([{ type: 'fontSize', fontSize: 20 }]);
  await expect(page.locator('.cm-lineNumbers').getByText('3')).toHaveCSS('height', '32px');
});

test('breakpoints are set by touch and move with their lines', async ({ editor, page }) => {
  const doc = await editor.open('main.py', '¦a = 1\nb = 2\nc = 3\nd = 4\n');
  const reported = async () => (await editor.last('breakpoints'))?.breakpoints;
  await editor.send({
    type: 'breakpoints',
    doc,
    breakpoints: [{ line: 3, condition: 'b' }, { line: 99 }],
  });
  await editor.tapGutter('.breakpoint-gutter', 1);
  await expect.poll(reported).toEqual([{ line: 1 }, { line: 3, condition: 'b' }]);
  await expect(page.locator('.breakpoint')).toHaveCount(2);

  await editor.press('Enter');
  expect(await reported()).toEqual([{ line: 2 }, { line: 4, condition: 'b' }]);
  await editor.type('x');
  await editor.command('deleteLine');
  expect(await reported()).toEqual([{ line: 3, condition: 'b' }]);
  expect(await editor.sent('breakpoints')).toHaveLength(3);

  await editor.send({ type: 'executionLine', at: { doc, line: 3 } });
  await expect(page.locator('.execution-line')).toHaveText('c = 3');
  await editor.send({ type: 'executionLine', at: null });
  await expect(page.locator('.execution-line')).toHaveCount(0);

  const screen = await page.context().newCDPSession(page);
  const touchPoints = [await editor.gutterPoint('.breakpoint-gutter', 2)];
  await screen.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });
  await expect.poll(() => editor.last('editBreakpoint')).toMatchObject({ doc, line: 2 });
  await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  expect(await editor.sent('breakpoints')).toHaveLength(3);
});
