import { expect, test } from '../fixtures';
import { driveWorkbench } from './workbench-driver';

test('the prompt takes blocks, completes, recalls, and gives way to a run', async ({ app }) => {
  test.slow();
  await app.launch({ projects: { demo: { 'main.py': 'scores = [3, 9, 4]' } } });
  await app.openProject('demo');
  const { editor, jobs, field, buttonIn, ...workbench } = driveWorkbench(app);
  await editor.open('main.py');
  await editor.menu('Python prompt');
  await workbench.expectReady();
  expect(await app.used('jobs')).toBe(1);

  await field.tap();
  await field.pressSequentially('import math\ndef twice(n):\nreturn 2 * n');
  await expect(field).toHaveValue('def twice(n):\n    return 2 * n');
  await field.pressSequentially('\n\ntwice(math.is');
  await expect(buttonIn('Completions', 'isclose')).toBeVisible();
  await app.expectAccessible();
  await buttonIn('Completions', 'isqrt').tap();
  await buttonIn('Prompt', '(').tap();
  await app.page.keyboard.type('441))\n');
  await jobs.expectOutput(/>>> twice\(math.isqrt\(441\)\)\s*42/);

  await app.page.keyboard.type('unsent');
  await buttonIn('Prompt', 'Earlier statement').tap();
  await buttonIn('Prompt', 'Earlier statement').tap();
  await expect(field).toHaveValue('def twice(n):\n    return 2 * n');
  await buttonIn('Prompt', 'Later statement').tap();
  await buttonIn('Prompt', 'Later statement').tap();
  await expect(field).toHaveValue('unsent');

  const height = async () => (await field.boundingBox())!.height;
  await field.fill('wraps '.repeat(20));
  await expect.poll(height).toBeGreaterThan(60);

  await test.step('in a short window the field scrolls and leaves room for the key row', async () => {
    const viewport = app.page.viewportSize()!;
    await app.page.setViewportSize({ ...viewport, height: 420 });
    await field.fill('line\n'.repeat(9));
    await expect.poll(height).toBeLessThan(80);
    await app.page.setViewportSize(viewport);
  });

  await workbench.evaluate('while True: pass');
  await expect.poll(height).toBe(44);
  await app.button('Interrupt').tap();
  await jobs.expectOutput('KeyboardInterrupt');
  await workbench.evaluate('twice(input())');
  await jobs.input.fill('ab');
  await app.button('Send').tap();
  await jobs.expectOutput("'abab'");

  await editor.menu('Run, then explore');
  await editor.choose('Stop and run');
  await expect(app.page.getByText('Run, then explore · main.py')).toBeVisible();
  await workbench.evaluate('sum(scores) * 100');
  await jobs.expectOutput('1600');
  await jobs.stop();
  await expect(field).toBeHidden();
});
