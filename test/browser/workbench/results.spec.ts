import { makeWheel } from '../../fakes/wheel';
import { tapAndReceiveFile } from '../files/steps';
import { expect, test } from '../fixtures';
import { driveWorkbench } from './workbench-driver';

const PIXEL =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==';

const PICTURES = {
  'square.py': `import turtle
turtle.shape("turtle")
turtle.color("navy", "gold")
turtle.begin_fill()
for side in range(4):
    turtle.forward(100)
    turtle.left(90)
    if side == 1: input("Go on? ")
turtle.end_fill()
turtle.write("a <square>", align="right", font=("Arial", 14, "bold"))
turtle.done()
`,
  'endless.py': `from turtle import *
import colorsys, itertools
speed(0); bgcolor("black")
for n in itertools.count():
    pencolor(colorsys.hsv_to_rgb(n / 500 % 1, 1, 1)); forward(n % 400); left(121)
`,
  'images.py': `import base64
open("dot.png", "wb").write(base64.b64decode("${PIXEL}"))
open("ring.svg", "w").write('<svg xmlns="http://www.w3.org/2000/svg" width="20" height="20"><circle cx="10" cy="10" r="9"/></svg>')
import tkinter
`,
};

test('case 20: turtle draws live and its picture stays; tkinter is explained', async ({ app }) => {
  test.slow();
  await app.launch({ unlocked: true, projects: { demo: PICTURES } });
  await app.openProject('demo');
  const { jobs, picture, panel, ...workbench } = driveWorkbench(app);
  const square = picture.locator('path[d="M0 0L100 0L100 -100L0 -100L0 0"]');

  await jobs.run('square.py');
  await jobs.expectOutput('Go on?');
  await workbench.expectMarks('2');
  await app.button('Send').tap();
  await jobs.expectStatus('Succeeded');
  await workbench.expectMarks('6');
  await expect(square).toBeVisible();
  await app.expectAccessible();
  const sharedFile = await tapAndReceiveFile(app.button('Share picture'));
  expect(sharedFile.name).toBe('square.svg');
  expect(sharedFile.buffer.toString()).toContain('fill="#ffd700"');

  await jobs.run('endless.py');
  await expect(picture).toHaveAccessibleName(/, \d+,\d{3} marks/, { timeout: 60_000 });
  await jobs.stop();

  await jobs.run('images.py');
  await jobs.expectOutput('tkinter needs desktop windows');
  await expect(panel('Images').locator('img')).toHaveAttribute('src', /^data:image\/png/);
  await app.page.getByRole('radio', { name: 'ring.svg' }).tap();
  await expect(panel('Images').locator('img')).toHaveJSProperty('naturalWidth', 20);
  await jobs.expectStatus('Failed');
  await expect(app.button('Packages')).toBeHidden();

  await app.restart();
  await app.tab('Jobs').tap();
  await app.button('square.py, Succeeded').tap();
  await expect(square).toBeVisible();
  await app.button('Enlarge picture').tap();
  await expect(app.dialog('Turtle picture')).toContainText('a <square>');
});

const TESTS = `import unittest
from greet import hello

class Greeting(unittest.TestCase):
    def test_plain(self):
        self.assertEqual(hello(), "hello")

    def test_loud(self):
        self.assertEqual(hello(), "HELLO")
`;

test('case 21: wheels are added or refused by cause, and tests use them', async ({ app }) => {
  test.slow();
  const words = [...makeWheel('words', { 'words.py': 'WORD = "hello"' }, { version: '2.1' })];
  const demo = { 'main.py': 'import greet', 'test_greet.py': TESTS, 'words-2.1.whl': words };
  await app.launch({ unlocked: true, projects: { demo } });
  await app.openProject('demo');
  const { editor, jobs, packages, panel, buttonIn, addWheel } = driveWorkbench(app);

  await jobs.run('main.py');
  await jobs.expectOutput('To add a package');
  await app.button('Packages').tap();
  await expect(packages).toContainText('No packages in this project');
  await addWheel('fast.whl', makeWheel('fast', { 'fast.py': '' }, { tag: 'cp312-cp312-win32' }));
  await expect(packages).toContainText('“fast.whl” was not added. It holds compiled code');
  expect(await app.listFiles('demo')).toEqual(Object.keys(demo));

  const source = { 'greet.py': 'import words\nhello = lambda: words.WORD' };
  const fields = ['Summary: Says hello', 'Requires-Dist: words>=2'];
  await addWheel('greet (1).whl', makeWheel('greet', source, { fields }));
  await expect(packages).toContainText('greet also needs: words >=2');
  await app.expectAccessible();
  await app.button('Add from project').tap();
  await app.dialog('Choose wheels').getByRole('checkbox', { name: 'words-2.1.whl' }).tap();
  await app.dialog('Choose wheels').getByRole('button', { name: 'Done' }).tap();
  await expect(app.button('Remove words')).toBeVisible();
  await expect(packages).not.toContainText('also needs');
  await app.button('Done').tap();

  await editor.menu('Run tests');
  await expect(panel('Test results')).toContainText('1 failed, 1 passed', { timeout: 60_000 });
  await jobs.expectStatus('Failed');
  await buttonIn('Test results', 'Greeting.test_loud, failed').tap();
  await editor.expectActive('test_greet.py');
  await expect(editor.code.locator('.cm-activeLine')).toContainText('"HELLO"');
  await app.expectAccessible();

  await editor.menu('Packages');
  await app.button('Remove greet').tap();
  await app.button('Remove').tap();
  await expect(packages).not.toContainText('Says hello');
  await app.button('Done').tap();
  await app.button('Re-run').tap();
  await jobs.expectOutput("No module named 'greet'");
});
