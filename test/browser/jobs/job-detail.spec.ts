import { NEVER_ENDING, type Script, type ScriptedRuntime } from '../../fakes/scripted-runtime';
import type { AppDriver } from '../app-driver';
import { tapAndReceiveFile } from '../files/steps';
import { expect, test } from '../fixtures';
import { driveJobs } from './jobs-driver';

const SUCCEEDING: Script = {
  events: [{ stream: 'stdout', text: '\x1b[32mZoë\x1b[0m\n' }, { exitCode: 0 }],
};

/** Opens `main.py`, for which the scripted runtime replays `script`. */
async function openScript(app: AppDriver, script: Script) {
  await app.launch({ scripts: { 'main.py': script }, projects: { demo: { 'main.py': '' } } });
  await app.openProject('demo');
  const jobs = driveJobs(app);
  await jobs.editor.open('main.py');
  return jobs;
}

function emitStdout(app: AppDriver, output: string) {
  return app.page.evaluate((text) => {
    (window.coilpad.services.python as ScriptedRuntime).emit({ stream: 'stdout', text });
  }, output);
}

test('case 16: a progress line counts up in place while the job runs', async ({ app }) => {
  const jobs = await openScript(app, NEVER_ENDING);
  await jobs.run();
  await jobs.expectOutput('working');
  for (const percent of [0, 50, 100]) {
    await emitStdout(app, `\r${percent}%`);
    await expect(jobs.console).toHaveText(`working\n${percent}%`);
  }
});

test('clearing the screen replaces a long output', async ({ app }) => {
  const jobs = await openScript(app, NEVER_ENDING);
  await jobs.run();
  await jobs.expectOutput('working');
  await emitStdout(app, `${'old\n'.repeat(500)}last old line\n`);
  await expect(jobs.console.getByText('last old line')).toBeInViewport();

  await emitStdout(app, '\x1b[2J\x1b[Hmenu\n');
  await expect(jobs.console).toHaveText('menu');
  await expect(jobs.console.getByText('menu')).toBeInViewport();
});

test('Share output shares a plain text file named after the script', async ({ app }) => {
  const jobs = await openScript(app, SUCCEEDING);
  await jobs.run();
  await jobs.expectStatus('Succeeded');

  const sharedFile = await tapAndReceiveFile(app.button('Share output'));
  expect(sharedFile.name).toBe('main output.txt');
  expect(sharedFile.buffer.toString()).toBe('Zoë\n');
});

test('Mod-Enter opens the Run sheet and inserts no line', async ({ app }) => {
  const jobs = await openScript(app, SUCCEEDING);
  await jobs.editor.press('ControlOrMeta+Enter');
  await expect(jobs.sheet).toBeVisible();
  await jobs.editor.expectText('');
});

test('Mod-Shift-Enter runs the script with its last arguments', async ({ app, page }) => {
  const jobs = await openScript(app, SUCCEEDING);
  await jobs.editor.tool('Run').tap();
  await jobs.argumentsField.fill('--top 5 "Zoë B"');
  await jobs.start();
  await jobs.expectStatus('Succeeded');

  await jobs.editor.press('ControlOrMeta+Shift+Enter');
  const readArgumentsOfRuns = () =>
    page.evaluate(() =>
      (window.coilpad.services.python as ScriptedRuntime).starts.map(({ args }) => args),
    );
  const expectedArguments = ['--top', '5', 'Zoë B'];
  await expect.poll(readArgumentsOfRuns).toEqual([expectedArguments, expectedArguments]);
});

test('Mod-. stops the running job', async ({ app }) => {
  const jobs = await openScript(app, NEVER_ENDING);
  await jobs.run();
  await jobs.expectStatus('Running');
  await jobs.editor.press('ControlOrMeta+.');
  await jobs.expectStatus('Stopped');
});

test('when Python needs a restart, the Run sheet says so and disables Start', async ({ app }) => {
  const jobs = await openScript(app, { ...NEVER_ENDING, stoppedBy: 'parking' });
  await jobs.run();
  await jobs.expectOutput('working');
  await jobs.stop();

  await jobs.editor.tool('Run').tap();
  await expect(jobs.sheet).toContainText('Python needs a restart');
  await expect(app.button('Start')).toBeDisabled();
});

test('a failed read of the output names its cause and can be retried', async ({ app, page }) => {
  const jobs = await openScript(app, SUCCEEDING);
  await jobs.run();
  await jobs.expectStatus('Succeeded');
  await app.tab('Jobs').tap();
  await page.evaluate(() => {
    const { files } = window.coilpad.services;
    const { read } = files;
    files.read = async (path, range) => {
      if (!path.endsWith('output.jsonl')) return read(path, range);
      files.read = read;
      throw new Error('The disk is busy.');
    };
  });

  await jobs.cards.tap();
  await expect(page.getByText('The disk is busy.')).toBeVisible();
  await app.button('Try again').tap();
  await expect(jobs.console).toHaveText('Zoë');
});
