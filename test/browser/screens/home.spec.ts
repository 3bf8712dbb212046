import { choose, fileNamed, startImport, zipOf } from '../files/steps';
import { test } from './fixtures';
import { PYTHON_PROJECT, PYTHON_PROJECT_NAME, WEB_PROJECT } from './sample-projects';

test('a fresh install', async ({ app, page, checkScreen }) => {
  await app.launch();
  await checkScreen('no projects', page.getByText('No projects yet'));

  await app.button('New').tap();
  await choose(app, 'Create');
  await checkScreen('new project with an error', app.dialog().getByRole('alert'));
  await choose(app, 'Cancel');

  await app.button('Import').first().tap();
  await checkScreen('import menu', app.dialog('Import a project'));
  await choose(app, 'Cancel');

  await app.tab('Jobs').tap();
  await checkScreen('no jobs', page.getByText('No runs yet'));

  await app.tab('Projects').tap();
  await app.createProject('sketches');
  await app.openProject('sketches');
  await checkScreen('empty project', app.button('Create main.py'));
});

test('the project list', async ({ app, checkScreen }) => {
  const projects = { [PYTHON_PROJECT_NAME]: PYTHON_PROJECT, tides: WEB_PROJECT };
  await app.launch({ projects, used: { codingSessions: 3, jobs: 2 } });
  await checkScreen('projects', app.button('tides'));

  await app.button(`Actions for ${PYTHON_PROJECT_NAME}`).tap();
  await checkScreen('project menu', app.button('Export'));
  await choose(app, 'Delete');
  await checkScreen('delete confirmation', app.dialog(/^Delete/));
});

test('the Paywall', async ({ app, checkScreen }) => {
  await app.launch({ projects: { tides: WEB_PROJECT }, used: { codingSessions: 3, jobs: 2 } });
  await app.button('tides').tap();
  await checkScreen('paywall', app.dialog('Unlock Coilpad'));
});

test('the import report', async ({ app, checkScreen }) => {
  await app.launch();
  const zip = zipOf({ 'main.py': '', 'logs/sunrise 06:30.txt': '' });
  await startImport(app, 'Zip file', fileNamed('coursework.zip', zip));
  await checkScreen('import report', app.dialog('1 item was left out'));
});

test('the Library', async ({ app, page, checkScreen }) => {
  const searchField = page.getByRole('textbox', { name: 'Search the Library' });
  await app.launch();
  await app.tab('Library').tap();
  await checkScreen('library topics', page.getByRole('navigation', { name: 'Topics' }));

  await searchField.fill('qqqqzzzz');
  await checkScreen('library without results', page.getByText('No articles found'));

  await searchField.fill('list');
  await checkScreen('library results', app.button('Lists, Python language'));

  await app.button('Lists, Python language').tap();
  await checkScreen('library article', page.getByRole('article', { name: 'Lists' }));
});

test('Settings', async ({ app, page, checkScreen }) => {
  await app.launch({ scripts: {} });
  await app.tab('Settings').tap();
  await checkScreen('settings', page.getByRole('heading', { name: 'Settings' }));

  await app.button('Open-source licences').tap();
  await checkScreen('licences', app.button('@codemirror/commands'));

  await app.button('@codemirror/commands').tap();
  await checkScreen('licence text', app.dialog());
});
