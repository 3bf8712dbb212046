import { NEVER_ENDING } from '../../fakes/scripted-runtime';
import { expect, test } from '../fixtures';
import { driveJobs } from './jobs-driver';

const scripts = {
  'loop.py': NEVER_ENDING,
  'main.py': { events: [{ stream: 'stdout', text: 'done\n' }, { exitCode: 0 }] },
};
const projects = { demo: { 'loop.py': '', 'main.py': '', 'data.csv': '1' } };

test('case 4: the queue, and what becomes of it when the app ends', async ({ app, page }) => {
  await app.launch({ scripts, projects, unlocked: true });
  const jobs = driveJobs(app);
  await app.tab('Jobs').tap();
  await expect(page.getByText('No runs yet')).toBeVisible();
  await app.tab('Projects').tap();
  await app.openProject('demo');

  await jobs.run('loop.py');
  await jobs.run('main.py');
  await jobs.expectStatus('Queued');
  await expect(page.getByText('Waiting for loop.py in demo.')).toBeVisible();
  await app.button('Stop it').tap();
  await jobs.expectStatus('Succeeded');

  await jobs.run('loop.py');
  await jobs.run('main.py');
  const savedOutputs = () =>
    page.evaluate(async () => {
      const { files } = window.coilpad.services;
      const entries = await files.walk(files.documentsFolder);
      return entries.filter(({ path }) => path.endsWith('output.jsonl')).length;
    });
  await expect.poll(savedOutputs).toBe(3);
  await app.restart();
  await app.tab('Jobs').tap();
  await expect(jobs.cards).toHaveText([/Stopped/, /Failed/, /Succeeded/, /Stopped/]);
  await jobs.cards.first().tap();
  await expect(jobs.console).toHaveText('Coilpad was closed before this job could begin.');
  await app.button('Back').tap();
  await app.button('loop.py, Failed').tap();
  await expect(jobs.console).toHaveText('working Coilpad was closed while this job was running.');

  await app.button('Delete job').tap();
  await app.button('Delete').tap();
  await expect(jobs.cards).toHaveCount(3);
});

test('case 8: typed arguments reach the job unchanged', async ({ app, page }) => {
  await app.launch({ scripts, projects });
  await app.openProject('demo');
  const jobs = driveJobs(app);
  await jobs.editor.open('main.py');
  await jobs.editor.tool('Run').tap();
  await expect(jobs.argumentsField).toHaveAttribute('autocorrect', 'off');
  await expect(jobs.argumentsField).toHaveAttribute('autocapitalize', 'none');

  await jobs.argumentsField.pressSequentially('--top 5');
  await jobs.start();

  await jobs.expectStatus('Succeeded');
  const [[, record]] = await page.evaluate(() => window.coilpad.services.records.entries('job/'));
  expect(JSON.parse(record).data.args).toEqual(['--top', '5']);
});

test('case 8: curly arguments are straightened, invalid ones are named, and the fourth job meets the Paywall', async ({
  app,
  page,
}) => {
  await app.launch({ scripts, projects });
  await app.openProject('demo');
  const jobs = driveJobs(app);
  await jobs.editor.open('main.py');
  await jobs.editor.tool('Run').tap();
  await jobs.argumentsField.fill('--name "Zoë');
  await jobs.argumentsField.press('Enter');
  await expect(jobs.sheet.getByRole('alert')).toContainText('A quote is not closed');
  expect(await app.used('jobs')).toBe(0);

  await jobs.argumentsField.fill('—top 5 “Q1 sales”');
  await app.button('Straighten').tap();
  await app.button('Attach from project').tap();
  await page.getByRole('checkbox', { name: 'data.csv' }).tap();
  await app.button('Done').tap();
  await jobs.start();
  await jobs.expectStatus('Succeeded');
  // With the clock held, these two are a double tap on any machine, and count once.
  await page.evaluate((now) => void (Date.now = () => now), Date.now());
  await app.button('Re-run').tap();
  await expect(app.button('Re-run')).toContainText('1 left');
  await app.button('Re-run').tap();
  await app.tab('Jobs').tap();
  await expect(jobs.cards).toHaveText([/Succeeded/, /Succeeded/]);

  await app.restart();
  await jobs.editor.tool('Run').tap();
  await expect(jobs.argumentsField).toHaveValue('--top 5 "Q1 sales"');
  await expect(jobs.sheet).toContainText('inputs/data.csv');
  await jobs.start();
  await app.button('Re-run').tap();
  await expect(app.dialog('Unlock Coilpad')).toBeVisible();
  expect(await app.used('jobs')).toBe(3);
});
