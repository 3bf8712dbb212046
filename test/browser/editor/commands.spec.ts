import { expect, test } from './editor-fixture';

const PROJECT = {
  'main.py': 'import os\nfrom lib.rates import gross\n\n\ndef report():\n    print( gross(1) )\n',
  'lib/rates.py': 'VAT = 19\n\n\ndef gross(net):\n    return net * VAT\n',
};

for (const by of ['touch', 'keyboard']) {
  test(`commands work by ${by}`, async ({ app, editor, page, start }) => {
    const run = (title: string, keys: string) =>
      by === 'touch'
        ? editor.command(title)
        : page.keyboard.press(keys.replace('Mod', 'ControlOrMeta'));
    const pick = async (list: string, typed: string, label: string) => {
      await expect(page.getByRole('textbox', { name: list })).toBeFocused();
      await page.keyboard.type(typed);
      await (by === 'touch' ? editor.choose(label) : page.keyboard.press('Enter'));
      await expect(editor.code).toBeFocused();
    };
    await start(PROJECT);
    await editor.open('lib/rates.py');
    await editor.code.focus();

    await run('Open file by name', 'Mod+p');
    await pick('Open file by name', 'mn', 'main.py');
    await expect(app.button('1 problem')).toBeVisible();
    await run('Problems', 'Mod+Shift+M');
    await app.button(/^“os” imported but unused/).tap();
    await expect(editor.tool('Line 1, column 8')).toBeVisible();
    await app.button(/^Fix/).tap();
    await expect(page.getByText('No problems')).toBeVisible();
    await editor.code.focus();
    await run('Close pane', 'Mod+Shift+X');
    await expect(page.getByText('No problems')).toBeHidden();

    await run('Format', 'Mod+Shift+I');
    await editor.expectText(
      'from lib.rates import gross\n\n\ndef report():\n    print(gross(1))\n',
    );
    await run('Outline', 'Mod+Shift+O');
    await pick('Outline', 'rep', 'report');
    await expect(editor.tool(/^Line 4,/)).toBeVisible();
    await run('Go to line', 'Mod+l');
    await pick('Line', '5:13', 'Go');
    await run('Go to definition', 'Mod+b');
    await editor.expectActive('rates.py');
    await expect(editor.tool(/^Line 4,/)).toBeVisible();

    await run('New file', 'Mod+n');
    await pick('Name', 'new.py', 'Create');
    await editor.setText('a = 1\nb = 2');
    for (const [title, keys, text] of [
      ['Move line up', 'Alt+ArrowUp', 'b = 2\na = 1'],
      ['Duplicate line', 'Shift+Alt+ArrowDown', 'b = 2\nb = 2\na = 1'],
      ['Toggle comment', 'Mod+/', 'b = 2\n# b = 2\na = 1'],
      ['Indent', 'Mod+]', 'b = 2\n    # b = 2\na = 1'],
    ] as const) {
      await run(title, keys);
      await editor.expectText(text);
    }
    await run('Save', 'Mod+s');
    await expect(page.getByText('Saved', { exact: true })).toBeVisible();
    expect(await app.readFile('demo', 'new.py')).toBe('b = 2\n    # b = 2\na = 1');

    await run('Next tab', 'Mod+Shift+BracketRight');
    await editor.expectActive('rates.py');
    await run('Previous tab', 'Mod+Shift+BracketLeft');
    await editor.expectActive('new.py');
    await run('Close tab', 'Mod+w');
    await editor.expectActive('main.py');

    if (by === 'keyboard') {
      await page.keyboard.press('ControlOrMeta+Shift+P');
      await page.getByRole('textbox', { name: 'Commands' }).fill('fold all');
      await app.expectAccessible();
      await page.keyboard.press('Escape');
      await expect(editor.code).toBeFocused();
    }
    await run('Keyboard shortcuts', 'Mod+k');
    await expect(app.dialog('Keyboard shortcuts')).toContainText('Search projectCtrl+Shift+F');
    await editor.choose('Done');

    await editor.press('ControlOrMeta+Home');
    await run('Look up in Library', 'Mod+Shift+L');
    await expect(app.tab('Library')).toHaveAttribute('aria-selected', 'true');
  });
}

test('a breakpoint keeps its condition, moves with edits and outlasts a restart', async ({
  app,
  editor,
  page,
  start,
}) => {
  const condition = page.getByRole('textbox', { name: 'Condition' });
  await start({ 'main.py': 'total = 1\n' });
  await editor.open('main.py');
  await editor.command('Set breakpoint condition');
  await condition.fill('total > 0');
  await editor.choose('Set');
  await editor.press('Enter', 'Enter');
  await editor.tool('Close project').tap();
  await app.button('New').waitFor();

  await app.restart();
  await app.openProject('demo');
  await editor.expectText('\n\ntotal = 1\n');
  await editor.press('Enter');
  await editor.command('Set breakpoint condition');
  await expect(app.dialog('Breakpoint on line 4')).toBeVisible();
  await expect(condition).toHaveValue('total > 0');
});
