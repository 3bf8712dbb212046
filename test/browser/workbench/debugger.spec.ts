import { expect, test } from '../fixtures';
import { driveWorkbench } from './workbench-driver';

const PROJECT = {
  'main.py': `from stats import mean
classes = {"ada": [7, 9], "bo": [4], "cy": []}
for name, marks in classes.items():
    print(name, mean(marks))
`,
  'stats.py': `def mean(values):
    total = sum(values)
    return total / len(values)
`,
  'spin.py': `secret = "hun" + "ter2"
breakpoint()
while secret:
    pass
`,
  'fail.py': 'secret = ["hun" + "ter2"]\nsecret[1]\n',
  'login.py': 'from getpass import getpass\npassword = getpass()\n1 / 0\n',
};

test('the debugger stops, steps, shows variables and evaluates', async ({ app }) => {
  test.slow();
  await app.launch({ unlocked: true, projects: { demo: PROJECT } });
  await app.openProject('demo');
  const { editor, jobs, panel, buttonIn, ...workbench } = driveWorkbench(app);
  const variables = panel('Variables');

  await test.step('a conditional breakpoint moves with an edit', async () => {
    await editor.open('main.py');
    await workbench.toggleBreakpoint(3);
    await editor.press('ControlOrMeta+End', 'ArrowUp');
    await editor.command('Set breakpoint condition');
    await app.page.getByRole('textbox', { name: 'Condition' }).fill('name == "bo"');
    await editor.choose('Set');
    await editor.press('ControlOrMeta+Home', 'Enter');
    await editor.menu('Debug');
    await workbench.expectPausedAt('main.py:4');
    await workbench.toggleBreakpoint(4);
    await buttonIn('Variables', 'classes').tap();
    await expect(variables).toContainText("'ada' = [7, 9]");
    await workbench.step('Continue', 'main.py:5');
    await expect(variables).toContainText("name = 'bo'");
    await expect(variables).toContainText("'ada' = [7, 9]");
  });

  await test.step('steps, frames and evaluation', async () => {
    await workbench.step('Step into', 'stats.py:2');
    await editor.expectActive('stats.py');
    await workbench.step('Step over', 'stats.py:3');
    await app.expectAccessible();
    await workbench.evaluate('total = 123');
    await expect(variables).toContainText('total = 123');
    await app.page.getByRole('radio', { name: '<module>' }).tap();
    await editor.expectActive('main.py');
    await workbench.evaluate('name.upper()');
    await jobs.expectOutput("'BO'");
    await workbench.step('Step out', 'main.py:5');
    await expect(workbench.currentLine).toContainText('mean returned 123.0');
  });

  await test.step('an uncaught exception holds the runtime until Run stops it', async () => {
    await workbench.step('Continue', 'stats.py:3');
    await expect(workbench.currentLine).toContainText('ZeroDivisionError');
    await expect(variables).toContainText('values = []');
    await editor.open('spin.py');
    await editor.tool('Run').tap();
    await app.button('Start').tap();
    await app.button('Stop and run').tap();
  });

  await test.step('breakpoint() and Pause in an ordinary run', async () => {
    await workbench.expectPausedAt('spin.py:2');
    await app.button('Continue').tap();
    await app.button('Pause').tap();
    await workbench.evaluate('secret = ""');
    await expect(variables).toContainText("secret = ''");
    await app.button('Continue').tap();
    await jobs.expectStatus('Succeeded');
    await expect(variables).toBeHidden();
  });

  await test.step('a failed job shows its variables, and stores none', async () => {
    await jobs.run('fail.py');
    await jobs.expectStatus('Failed');
    await buttonIn('Variables', 'secret').tap();
    await expect(variables).toContainText("0 = 'hunter2'");
    const storedText = await app.readAllStoredText();
    expect(storedText).toContain('IndexError');
    expect(storedText).not.toContain('hunter2');
  });

  await test.step('the variables of a failed job that read a password start closed', async () => {
    await jobs.run('login.py');
    await jobs.expectOutput('Password:');
    await jobs.input.fill('hunter2');
    await app.button('Send').tap();
    await jobs.expectStatus('Failed');
    await expect(buttonIn('Variables', 'Variables')).toHaveAttribute('aria-expanded', 'false');
  });
});
