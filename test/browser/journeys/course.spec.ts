import { strFromU8, unzipSync } from 'fflate';
import { chooseAndReceive, fileNamed, startImport } from '../files/steps';
import { expect, test } from '../fixtures';
import { driveWorkbench } from '../workbench/workbench-driver';
import { buildMacosZip } from './macos-zip';

const COURSE_NAME = 'Python 101 – Week 3';
const COURSE_FILES = {
  'README.md': '# Week 3\n\n`grades.py` should print each average. Find the bug and fix it.\n',
  'data/résultats.txt': 'Ada: 7 9\nZoë: 10 6 8\n',
  'grades.py': `from stats import mean

with open("data/résultats.txt") as file:
    for line in file:
        name, text = line.split(":")
        marks = text.split()
        print(name, mean(marks))
`,
  'stats.py': `def mean(values):
    return sum(values) / len(values)
`,
};

test('journey: import a course zip, fix its script with the debugger, and export it', async ({
  app,
}) => {
  const { editor, jobs, panel, ...workbench } = driveWorkbench(app);
  await app.launch({ warmPython: true });

  await test.step('import the zip', async () => {
    const archive = buildMacosZip(COURSE_NAME, COURSE_FILES);
    await startImport(app, 'Zip file', fileNamed(`${COURSE_NAME}.zip`, archive));
    await editor.open('grades.py');
    expect(await app.listFiles(COURSE_NAME)).toEqual(Object.keys(COURSE_FILES));
  });

  await test.step('run the failing script', async () => {
    await jobs.run();
    await jobs.expectStatus('Failed');
    await jobs.expectOutput(/File "stats.py", line 2.*TypeError/s);
  });

  await test.step('find the cause with the debugger', async () => {
    await workbench.toggleBreakpoint(7);
    await editor.tool('Run').tap();
    await expect(jobs.sheet).toContainText('Choose Debug to pause at your breakpoints.');
    await jobs.sheet.getByRole('radio', { name: 'Debug' }).tap();
    await jobs.start();
    await workbench.expectPausedAt('grades.py:7');
    await workbench.step('Step into', 'stats.py:2');
    await expect(panel('Variables')).toContainText("values = ['7', '9']");
  });

  await test.step('fix the script and run it', async () => {
    await app.tab('grades.py').tap();
    const line = editor.code.locator('.cm-line', { hasText: 'marks = ' });
    const { width, height } = (await line.boundingBox())!;
    await line.tap({ position: { x: width - 1, y: height / 2 } });
    await editor.type('\nmarks = [int(mark) for mark in marks]');
    await editor.tool('Run').tap();
    await app.button('Start').tap();
    await app.button('Stop and run').tap();
    await jobs.expectStatus('Succeeded');
    await jobs.expectOutput(/Ada 8\.0\s*Zoë 8\.0/);
  });

  await test.step('export the project, with no free job left', async () => {
    await editor.tool('More').tap();
    await expect(app.button('Debug')).toContainText('0 left');
    const archive = await chooseAndReceive(app, 'Export project');
    const entries = unzipSync(archive.buffer, { filter: ({ name }) => !name.endsWith('/') });
    expect(archive.name).toBe(`${COURSE_NAME}.zip`);
    expect(Object.keys(entries).sort()).toEqual(
      Object.keys(COURSE_FILES).map((path) => `${COURSE_NAME}/${path}`),
    );
    expect(strFromU8(entries[`${COURSE_NAME}/grades.py`])).toContain('int(mark)');
    expect(await app.used('codingSessions')).toBe(1);
  });
});
