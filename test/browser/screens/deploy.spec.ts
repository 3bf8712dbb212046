import { mergeTests } from '@playwright/test';
import { USER_CODE } from '../../servers/github/oauth';
import { test as deployTest } from '../deploy/deploy-driver';
import { test as screenTest } from './fixtures';
import { LONG_FILE_NAME, MAIN_SOURCE, PYTHON_PROJECT_NAME } from './sample-projects';

const test = mergeTests(deployTest, screenTest);

const REPO_NAME = 'weather-station-report-for-the-spring-term';

test('Deploy', async ({ app, page, editor, deploy, github, checkScreen }) => {
  const files = { 'main.py': MAIN_SOURCE, [LONG_FILE_NAME]: 'LIMIT = 10\n', '.env': 'KEY=1\n' };
  github.repos.create('tide-tables-for-every-harbour-on-the-north-coast');
  await app.launch({ projects: { [PYTHON_PROJECT_NAME]: files }, github: github.settings });
  await app.openProject(PYTHON_PROJECT_NAME);
  await editor.menu('Push');
  await checkScreen('deploy without an account', app.button('Connect'));

  github.oauth.isWaiting = true;
  await app.button('Connect').tap();
  await checkScreen('connect', page.getByText(USER_CODE));
  github.oauth.isWaiting = false;
  await checkScreen('deploy without a repository', deploy.message);

  await app.button('Repository').tap();
  await checkScreen('repository picker', app.button(/tide-tables/));
  await app.button('New repository').tap();
  await page.getByRole('textbox', { name: 'Name' }).fill(REPO_NAME);
  await checkScreen('new repository', app.button('Create'));
  await app.button('Create').tap();
  await checkScreen('deploy changes', deploy.changes.getByText('2 added'));

  await deploy.push('Summarise the readings of every station by month and by season');
  await checkScreen('deploy pushed', deploy.deployments);

  github.repos.commit(REPO_NAME, { [LONG_FILE_NAME]: 'LIMIT = 20\n' });
  await app.button('Back').tap();
  await editor.open(LONG_FILE_NAME);
  await editor.setText('LIMIT = 30\n');
  await editor.menu('Push');
  await checkScreen('deploy behind the remote', app.button('Get changes'));
  await app.button('Get changes').tap();
  await checkScreen('conflict', app.dialog('Changed on both sides'));
});
