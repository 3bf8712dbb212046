import { expect, test } from './editor-fixture';

test('project search covers unsaved text, obeys its options and survives a runaway pattern', async ({
  app,
  editor,
  page,
  start,
}) => {
  await start(
    {
      'a.txt': 'nothing yet',
      'src/b.txt': 'first\nTotal = subtotal\n',
      'slow.txt': `${'a'.repeat(60)}!`,
      'blob.bin': [0, ...Buffer.from('total')],
      'latin.txt': [0xe9, ...Buffer.from(' total')],
      '.packages/pkg.txt': 'total',
    },
    { disk: { writesHeld: true } },
  );
  await editor.open('a.txt');
  await editor.setText('total');
  await editor.press('ControlOrMeta+Shift+F');
  const field = page.getByRole('textbox', { name: 'Search for' });
  const toggle = (name: string) => page.getByRole('checkbox', { name }).tap();
  const tally = page.getByRole('status');
  await expect(field).toBeFocused();

  await field.fill('total');
  await expect(tally).toHaveText('3 matches in 2 files');
  await expect(page.getByText(/Not searched.*latin\.txt/)).toBeVisible();
  await app.expectAccessible();
  await toggle('Whole word');
  await expect(tally).toHaveText('2 matches in 2 files');
  await app.button('src/b.txt, line 2: Total = subtotal').tap();
  await expect(editor.tool('Line 2, column 6')).toBeVisible();
  await toggle('Match case');
  await expect(tally).toHaveText('1 match in 1 file');

  await toggle('Whole word');
  await toggle('Regular expression');
  await field.fill('(a+)+$');
  await editor.setText('first\nSum = subtotal\n');
  await editor.expectText('first\nSum = subtotal\n');
  await expect(page.getByRole('alert')).toContainText(/too long/);
  await field.fill('(');
  await expect(page.getByRole('alert')).toContainText(/group/);
  await field.fill('s.btotal|^zebra');
  await expect(tally).toHaveText('1 match in 1 file');
  await field.fill('zebra');
  await expect(page.getByText('No matches')).toBeVisible();
});

test('replace changes what its preview showed and nothing else, and can be taken back', async ({
  app,
  editor,
  page,
  start,
}) => {
  await start({
    'open.txt': 'id 1',
    'closed.txt': '\ufeffid 2\r\nid 3\r\n',
    'spared.txt': 'id 4',
    'moving.txt': 'id 5',
  });
  await editor.open('open.txt');
  await editor.open('moving.txt');
  await editor.tool('Search project').tap();
  await page.getByRole('checkbox', { name: 'Regular expression' }).tap();
  await page.getByRole('checkbox', { name: 'Replace' }).tap();
  await page.getByRole('textbox', { name: 'Replace with' }).fill('#$1');
  await page.getByRole('textbox', { name: 'Search for' }).fill('id (\\d)');
  await expect(app.button('closed.txt, line 2: id 3')).toContainText('id 3#3');
  await page.getByRole('checkbox', { name: 'spared.txt' }).tap();
  await editor.setText('id 6');
  await app.expectAccessible();

  await app.button('Replace 4 matches in 3 files').tap();
  await expect(
    page.getByText(/Replaced 3 matches in 2 files.*Not changed: moving\.txt/),
  ).toBeVisible();
  expect(await app.readFile('demo', 'open.txt')).toBe('#1');
  expect(await app.readFile('demo', 'closed.txt')).toBe('\ufeff#2\r\n#3\r\n');
  expect(await app.readFile('demo', 'spared.txt')).toBe('id 4');
  await editor.expectText('id 6');

  await editor.open('open.txt');
  await editor.press('ControlOrMeta+z');
  await editor.expectText('id 1');
  await editor.open('closed.txt');
  await editor.menu('File history');
  await expect(page.getByText(/Before a project-wide replace/).first()).toBeVisible();
});
