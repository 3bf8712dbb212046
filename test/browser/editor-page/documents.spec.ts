import { expect, test } from './fixtures';

test('each file keeps its own undo history, cursor and scroll', async ({ editor, page }) => {
  const long = Array.from({ length: 2000 }, (_, index) => `value_${index + 1} = 0\n`).join('');
  const first = await editor.open('first.py', long);
  await editor.send({ type: 'goTo', doc: first, line: 1500, column: 99 });
  await editor.type('7');
  await expect
    .poll(async () => (await editor.last('scroll'))?.top)
    .toBeGreaterThan(long.indexOf('value_1450'));
  const { top } = (await editor.last('scroll'))!;

  const second = await editor.open('second.txt', 'import x');
  await editor.press('Control+z');
  expect(await editor.text(second)).toBe('import x');
  await expect(page.locator('.keyword')).toHaveCount(0);
  await editor.send({ type: 'rename', doc: second, path: 'second.py' });
  await expect(page.locator('.keyword')).toHaveText('import');

  await editor.send({ type: 'show', doc: first });
  await expect(page.getByText('value_1500 = 07')).toBeInViewport();
  await editor.command('undo');
  expect(await editor.marked(first)).toBe(long.replace('value_1500 = 0', '$&¦'));

  await editor.send({ type: 'type', text: 'v' }, { type: 'close', doc: first });
  await expect(editor.text(first)).rejects.toThrow('no longer open');
  await editor.send(
    { type: 'open', doc: 9, path: 'first.py', text: long, version: 4, top },
    { type: 'show', doc: 9 },
  );
  await expect(page.getByText('value_1500 = 0')).toBeInViewport();
});

test('a key sends one small change, and the changes rebuild the text', async ({ editor }) => {
  let text = `# ${'🙂'.repeat(50_000)}\r\n`;
  await editor.open('main.py', text);
  const before = (await editor.traffic()).length;
  const typed = 'def add(a, b):\nreturn "é"';
  await editor.type(typed);
  expect((await editor.traffic()).slice(before).join('').length / typed.length).toBeLessThan(200);

  await editor.command('duplicateLine', 'moveLineUp', 'comment', 'undo', 'redo');
  for (const [index, { version, changes }] of (await editor.sent('change')).entries()) {
    expect(version).toBe(index + 1);
    for (const [from, to, insert] of changes.reverse())
      text = text.slice(0, from) + insert + text.slice(to);
  }
  expect(await editor.text()).toBe(text);
  expect(text).toContain('\r\ndef add(a, b):\n    # return "é"\n    return "é"');
});

test("the app's edits fit the indentation, undo in one step and yield to typing", async ({
  editor,
}) => {
  const doc = await editor.open('main.py', 'def main():\n\tx = 1\n\t¦\n');
  await editor.request('insert', { doc, text: 'if x:\n    print("""a\n b""")' });
  expect(await editor.marked()).toBe('def main():\n\tx = 1\n\tif x:\n\t\tprint("""a\n b""")¦\n');
  await editor.command('undo');

  await editor.open('other.py');
  expect(await editor.request('replace', { doc, text: 'stale', ifVersion: 0 })).toBe(false);
  expect(
    await editor.request('replace', { doc, text: 'def main():\n\tx = 100\n\t\n', ifVersion: 2 }),
  ).toBe(true);
  expect((await editor.last('change'))?.changes).toEqual([[18, 18, '00']]);
  expect(await editor.marked(doc)).toBe('def main():\n\tx = 100\n\t¦\n');
});

test('a key that arrives in the same frame as a resize is kept', async ({ editor, page }) => {
  await editor.open('notes.txt', 'a');
  await page.evaluate(() => {
    document.execCommand('insertText', false, 'b');
    window.innerHeight -= 50;
    window.dispatchEvent(new Event('resize'));
  });
  expect(await editor.text()).toBe('ab');
});

test('case 10: AltGr types its characters and fires no shortcut', async ({ editor, page }) => {
  const keys = ['Mod-Alt-q', 'Alt-7', 'Mod-Alt-@', 'Mod-s'];
  await editor.configure({ shortcuts: keys.map((key) => ({ id: key, key })) });
  const keyboard = await page.context().newCDPSession(page);
  const german = { '{': 55, '}': 48, '[': 56, ']': 57, '@': 81, '\\': 219 };
  const [alt, control] = [1, 2];
  for (const modifiers of [alt, alt | control]) {
    await editor.open('main.py');
    for (const [key, windowsVirtualKeyCode] of Object.entries(german)) {
      await keyboard.send('Input.dispatchKeyEvent', {
        type: 'rawKeyDown',
        key,
        modifiers,
        windowsVirtualKeyCode,
      });
      await keyboard.send('Input.dispatchKeyEvent', { type: 'char', key, text: key });
      await keyboard.send('Input.dispatchKeyEvent', {
        type: 'keyUp',
        key,
        modifiers,
        windowsVirtualKeyCode,
      });
    }
    expect(await editor.text()).toBe('{}[]@\\');
  }
  await editor.press('Control+f', 'Control+s');
  expect(await editor.sent('shortcut')).toEqual([{ type: 'shortcut', id: 'Mod-s' }]);
});

test('Python is indented and paired as it is typed, by keyboard and by key row', async ({
  editor,
}) => {
  await editor.open('main.py');
  await editor.type(
    'def f(x):\n"""Doc."""\nif x: # it\'s (\nprint(f"{x["a"]}", \':)\')\nelse:\nreturn [\n1,',
  );
  expect(await editor.marked()).toBe(
    `def f(x):
    """Doc."""
    if x: # it's (
        print(f"{x["a"]}", ':)')
    else:
        return [
            1,¦
        ]`,
  );

  await editor.open('two.py', 'for x in y:\n  pass');
  await editor.type('\ncall');
  await editor.send({ type: 'type', text: '(' }, { type: 'type', text: '"' });
  expect(await editor.marked()).toBe('for x in y:\n  pass\ncall("¦")');
  await editor.press('Backspace');
  await editor.type('1,\n2');
  await editor.command('tab');
  expect(await editor.marked()).toBe('for x in y:\n  pass\ncall(1,\n     2  ¦)');
});

test("a docstring's layout does not set Python's indent unit", async ({ editor }) => {
  await editor.open('main.py', '"""Usage:\n  main.py FILE\n"""\n');
  await editor.type('if 1:\n');
  expect(await editor.marked()).toContain('if 1:\n    ¦');
});

test('the middle of a large file is coloured rightly after a jump', async ({ editor, page }) => {
  const doc = await editor.open(
    'big.py',
    `"""\n${'import inside\n'.repeat(80_000)}"""\nimport outside\n`,
  );
  await editor.send({ type: 'goTo', doc, line: 80_002 });
  await expect(page.locator('.keyword')).toHaveText(['import']);
  await expect(page.locator('.string', { hasText: 'inside' }).last()).toBeInViewport();
  await editor.press('Delete');
  await expect(page.locator('.keyword')).toHaveCount(0);

  const samples = {
    'a.js': 'let x = "s";\n',
    'a.css': 'a { content: "s" }\n',
    'a.html': '<p id="s"></p>\n',
    'a.json': '["s"]\n',
    'a.md': '`s`\n\n',
  };
  for (const [path, line] of Object.entries(samples)) {
    for (const lines of [1, 50_000]) {
      await editor.send({
        type: 'goTo',
        doc: await editor.open(path, line.repeat(lines)),
        line: Math.ceil(lines / 2),
      });
      await expect(page.locator('.string').nth(Math.min(lines - 1, 30))).toContainText('s');
    }
  }
});
