import { expect, expectAccessible, test } from './fixtures';

test('case 8: typed punctuation stays plain, and pasted curly quotes take one tap to fix', async ({
  editor,
  page,
}) => {
  await editor.open('main.py');
  await expect(editor.code).toHaveAttribute('autocorrect', 'off');
  await expect(editor.code).toHaveAttribute('autocapitalize', 'off');
  await expect(editor.code).toHaveAttribute('spellcheck', 'false');
  await editor.type('print(“it’s”)\n');
  await editor.paste('print(“hi”, ‘it’)');
  expect(await editor.text()).toBe('print("it\'s")\nprint(“hi”, ‘it’)');

  await expect
    .poll(() => editor.problems())
    .toEqual(['2:7 Curly quotes do not work in code', '2:13 Curly quotes do not work in code']);
  await page.locator('.problem').first().tap();
  await expectAccessible(page);
  await editor.button('Use straight quotes').tap();
  expect(await editor.text()).toBe('print("it\'s")\nprint("hi", \'it\')');
  await expect(editor.code).toBeFocused();
  await expect.poll(() => editor.last('checked')).toMatchObject({ errors: 0, warnings: 0 });
});

test('Python mistakes are marked, fixed and formatted, and style is left alone', async ({
  editor,
  page,
}) => {
  const doc = await editor.open(
    'main.py',
    '¦import os\nimport re\nx=input_file_text;l=input_files\nprint("🙂",totl)\n',
  );
  await expect
    .poll(() => editor.problems())
    .toEqual([
      '1:8 `os` imported but unused',
      '2:8 `re` imported but unused',
      '4:12 Undefined name `totl`',
    ]);
  expect(await editor.last('checked')).toMatchObject({ doc, errors: 1, warnings: 2 });

  const [first] = await editor.request('problems', { doc });
  expect(await editor.request('applyFix', { doc, problem: first!.id })).toBe(true);
  expect(await editor.request('applyFix', { doc, problem: first!.id })).toBe(false);
  await editor.press('F8');
  await expect(page.getByRole('alert')).toContainText('re imported but unused');
  await editor.press('Alt+Enter');
  expect(await editor.text()).toMatch(/^x=input/);

  await editor.open('untidy.py', "def f( a,b ):\n  return {'to¦tal':a+b}");
  await editor.press('Control+Shift+I');
  await expect.poll(() => editor.marked()).toBe('def f(a, b):\n    return {"to¦tal": a + b}\n');
  await editor.command('undo');
  expect(await editor.marked()).toBe("def f( a,b ):\n  return {'to¦tal':a+b}");

  await editor.open('broken.py', 'x=1\nif x\n  pass\n');
  await editor.command('format');
  await expect
    .poll(async () => (await editor.last('notice'))?.message)
    .toBe('Not formatted: fix line 2 first. Expected `:`, found newline');
  await expect(page.locator('.problem.error')).toHaveText('x');
});

test('web files are checked and formatted', async ({ editor }) => {
  const mistakes = [
    ['a.js', 'import a from "./a.js";\nlet b = ;', ['2:9 Unexpected token']],
    ['a.js', 'alert(“hi”)', ['1:7 Curly quotes do not work in code']],
    ['a.css', 'a {}\np {\n  color: red;\n', ['2:1 Unclosed block']],
    ['a.json', '{\n  "a": [1, 2,]\n}', ['2:13 JSON allows no comma after the last item']],
    ['a.json', "{\n  'a': 1\n}", ["2:3 Unexpected `'` in JSON"]],
    ['a.html', '<ul><li>a<li>b</ul><br>\n<div>', ['2:2 `<div>` is never closed']],
    ['a.html', '<p>a</span>', ['1:5 Unexpected closing tag "span"']],
    [
      'a.html',
      '<a href=“x”>“a”</a>\n<script>let 1</script>',
      ['1:9 Curly quotes do not work in code', '2:13 Unexpected token'],
    ],
  ] as const;
  for (const [path, text, problems] of mistakes) {
    await editor.open(path, text);
    await expect.poll(() => editor.problems()).toEqual(problems);
  }

  const formats = [
    ['a.js', 'const to¦tal=[1,2]', 'const to¦tal = [1, 2];\n'],
    ['a.css', 'a{col¦or:red}', 'a {\n  col¦or: red;\n}\n'],
    ['a.json', '{"na¦me":[1,2]}', '{ "na¦me": [1, 2] }\n'],
    [
      'a.html',
      '<h1   id=a>H¦i</h1><style>a{top:0}</style>',
      '<h1 id="a">H¦i</h1>\n<style>\n  a {\n    top: 0;\n  }\n</style>\n',
    ],
  ] as const;
  for (const [path, text, formatted] of formats) {
    await editor.open(path, text);
    await editor.command('format');
    await expect.poll(() => editor.marked()).toBe(formatted);
  }
});
