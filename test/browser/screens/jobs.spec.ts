import { makeWheel } from '../../fakes/wheel';
import { driveJobs } from '../jobs/jobs-driver';
import { driveWorkbench } from '../workbench/workbench-driver';
import { test } from './fixtures';
import { LONG_FILE_NAME } from './sample-projects';
import {
  FAILING_JOB,
  PAUSED_JOB,
  PROMPT_JOB,
  TESTS_JOB,
  TURTLE_JOB,
  WAITING_JOB,
} from './scripted-jobs';

test('the Run sheet, the job pane and Jobs', async ({
  app,
  editor,
  openPythonProject,
  checkScreen,
}) => {
  const jobs = driveJobs(app);
  await openPythonProject({ scripts: { [LONG_FILE_NAME]: WAITING_JOB, 'main.py': FAILING_JOB } });
  await editor.open(LONG_FILE_NAME);
  await editor.tool('Run').tap();
  await jobs.attach('readings from the hilltop station, January to March.csv', 'month,high\n');
  await checkScreen('run sheet', jobs.sheet);

  await app.button('Attach from project').tap();
  await checkScreen('file picker', app.dialog('Attach files').getByRole('checkbox').first());
  await app.dialog('Attach files').getByRole('button', { name: 'Cancel' }).tap();

  await jobs.start();
  await checkScreen('job waiting for input', jobs.input);

  await jobs.run('main.py');
  await checkScreen('queued job', app.button('Stop it'));

  await app.button('Stop it').tap();
  await checkScreen('failed job', app.button('How to fix it'));

  await app.tab('Jobs').tap();
  await checkScreen('jobs', app.button('main.py, Failed'));

  await app.button(`${LONG_FILE_NAME}, Stopped`).tap();
  await checkScreen('job detail', app.button('Back'));
});

test('a turtle picture', async ({ app, openPythonProject, checkScreen }) => {
  const { jobs, picture } = driveWorkbench(app);
  await openPythonProject({ scripts: { 'main.py': TURTLE_JOB } });
  await jobs.run('main.py');
  await checkScreen('turtle', picture);

  await app.button('Enlarge picture').tap();
  await checkScreen('enlarged turtle', app.dialog('Turtle picture'));
});

test('the prompt', async ({ app, editor, openPythonProject, checkScreen }) => {
  await openPythonProject({ scripts: { '': PROMPT_JOB } });
  await editor.menu('Python prompt');
  await checkScreen('prompt', driveWorkbench(app).field);
});

test('test results', async ({ app, editor, openPythonProject, checkScreen }) => {
  await openPythonProject({ scripts: { '': TESTS_JOB } });
  await editor.menu('Run tests');
  await checkScreen('test results', driveWorkbench(app).panel('Test results'));
});

test('packages', async ({ app, page, editor, openPythonProject, checkScreen }) => {
  await openPythonProject();
  await editor.menu('Packages');
  await checkScreen('no packages', page.getByText('No packages in this project'));

  const fields = ['Summary: Converts between units of temperature', 'Requires-Dist: decimals>=2'];
  const wheel = makeWheel('meteorological_unit_conversions', { 'units.py': '' }, { fields });
  await driveWorkbench(app).addWheel('units.whl', wheel);
  await checkScreen('packages', app.button(/^Remove/));
});

test('the debugger', async ({ app, editor, openPythonProject, checkScreen }) => {
  await openPythonProject({ scripts: { 'main.py': PAUSED_JOB } });
  await editor.open('main.py');
  await editor.menu('Debug');
  await checkScreen('debugger', app.button('Step over'));
});
