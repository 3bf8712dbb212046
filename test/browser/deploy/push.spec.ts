import { TOKEN_PREFIX, USER_CODE } from '../../servers/github/oauth';
import { UPLOAD } from '../../servers/github/server';
import { EditorDriver } from '../editor/editor-driver';
import { chooseAndPick, fileNamed } from '../files/steps';
import { expect } from '../fixtures';
import { test } from './deploy-driver';

test('acceptance 10: connect, push to a new repository, and see the commit id', async ({
  app,
  page,
  github,
  deploy,
}) => {
  const files = { 'main.py': 'print("hi")\n', 'lib/données.py': 'x = 1\n' };
  const extras = { '.env': 'KEY=1', 'inputs/a.csv': '1', '.packages/six.py': '' };
  await app.launch({ projects: { demo: { ...files, ...extras } }, github: github.settings });
  await app.openProject('demo');
  await deploy.open();

  github.oauth.isWaiting = true;
  await app.button('Connect').tap();
  await expect(app.dialog('Connect to GitHub')).toContainText(USER_CODE);
  github.oauth.isWaiting = false;
  await deploy.createRepo('demo');
  expect(github.repos.privacy.get('demo')).toBe(true);
  await expect(page.getByRole('textbox', { name: 'Branch' })).toHaveValue('main');
  await expect(deploy.changes).toContainText('2 added');

  await app.button('Push').tap();
  await expect(page.getByRole('alert')).toHaveText('Enter a commit message.');
  await page.getByRole('checkbox', { name: 'inputs/a.csv' }).tap();
  await expect(deploy.changes).toContainText('3 added');
  await app.expectAccessible();
  expect(await app.used('deployments')).toBe(0);

  github.interceptOnce(UPLOAD, async (serve) => {
    await page.getByText(/^Uploading /).waitFor();
    return serve();
  });
  const commit = await deploy.push('init');
  expect(github.repos.head('demo')?.slice(0, 7)).toBe(commit);
  expect(github.repos.checkOut('demo')).toEqual({ ...files, 'inputs/a.csv': '1' });
  expect(github.repos.git('demo', 'log', '--format=%s', 'main')).toBe('init');
  expect(await app.used('deployments')).toBe(1);
  await expect(page.getByRole('link', { name: 'View commit' })).toBeVisible();
  const records = await page.evaluate(() => window.coilpad.services.records.entries(''));
  expect(JSON.stringify([records, github.requests])).not.toContain(TOKEN_PREFIX);

  await app.restart();
  await deploy.open();
  await expect(deploy.deployments.getByRole('link', { name: 'init' })).toContainText(commit);
  await expect(deploy.changes).toContainText('No changes to push');
  await expect(app.button('Push')).toBeDisabled();

  await app.button('Back').tap();
  await app.tab('Settings').tap();
  const settings = page.getByRole('group', { name: 'GitHub' });
  await expect(settings).toContainText('test-user');
  await app.button('Disconnect').tap();
  await app.dialog().getByRole('button', { name: 'Disconnect' }).tap();
  await expect(settings).toContainText('Not connected');
  expect(await page.evaluate(() => window.coilpad.services.secrets.get('github'))).toBeNull();
});

test('case 28: a 401 during a push gives Disconnected and keeps the message', async ({
  app,
  page,
  github,
  deploy,
  allowConsoleErrors,
}) => {
  allowConsoleErrors(/status of 401/);
  github.repos.create('site');
  const head = github.repos.commit('site', { 'README.md': 'theirs', 'main.py': 'theirs' });
  for (let index = 0; index < 120; index += 1) github.repos.create(`newer-${index}`);
  await app.launch({ projects: { demo: { 'main.py': 'mine' } }, github: github.settings });
  await app.openProject('demo');
  await deploy.open();
  await deploy.connect();
  await app.button('Repository').tap();
  await deploy.pickRepo('test-user/site');

  github.interceptOnce(UPLOAD, (serve) => {
    github.oauth.revoke();
    return serve();
  });
  await deploy.startPush('Keep these words');
  await expect(app.dialog('Replace 1 file?')).toContainText('main.py');
  await app.button('Replace').tap();
  await expect(page.getByText('Disconnected')).toBeVisible();
  expect(github.repos.head('site')).toBe(head);

  await deploy.connect('Reconnect');
  await expect(deploy.message).toHaveValue('Keep these words');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await expect(deploy.deployments).toContainText('Failed');
  await app.button('Push').tap();
  await app.button('Replace').tap();
  await expect(page.getByText(/^Pushed /)).toBeVisible();
  expect(github.repos.checkOut('site')).toEqual({ 'README.md': 'theirs', 'main.py': 'mine' });
});

test('case 29: new, empty, binary, renamed and just-edited files go in one commit', async ({
  app,
  page,
  github,
  deploy,
}) => {
  const editor = new EditorDriver(app);
  const png = Buffer.from('89504e470d0a1a0a0000000d49484452ff00fe', 'hex');
  const demo = { 'main.py': 'a = 1\n', 'old.py': 'b = 2\n', 'pkg/': '' };
  await app.launch({ projects: { demo }, github: github.settings });
  await deploy.openWithNewRepo('demo');
  await deploy.push('First');
  await app.button('Back').tap();

  const name = page.getByRole('textbox', { name: 'Name' });
  await app.longPress(editor.row('pkg'));
  await editor.choose('New file');
  await name.fill('__init__.py');
  await name.press('Enter');
  await app.button('Project files').tap();
  await chooseAndPick(app, 'Add files', fileNamed('logo.png', png));
  await editor.row('logo.png').waitFor();
  await app.dialog().waitFor({ state: 'hidden' });
  await app.longPress(editor.row('old.py'));
  await editor.choose('Rename');
  await name.fill('new.py');
  await name.press('Enter');
  await editor.open('main.py');
  await editor.setText('a = 3\n');
  await deploy.open();
  await expect(deploy.changes).toContainText('3 added, 1 changed, 1 deleted');
  await deploy.push('Second');

  expect(github.repos.git('demo', 'log', '--format=%s', 'main')).toBe('Second\nFirst');
  expect(github.repos.checkOut('demo', 'main', 'latin1')).toEqual({
    'logo.png': png.toString('latin1'),
    'main.py': 'a = 3\n',
    'new.py': 'b = 2\n',
    'pkg/__init__.py': '',
  });
});

test('the toolbar’s Push button shows the remaining deployment count', async ({ app }) => {
  await app.launch({ projects: { demo: {} }, used: { deployments: 2 } });
  await app.openProject('demo');
  await expect(app.button('Push')).toContainText('1 left');
});

test('with the stand-in, Push is blocked for an empty project and offline', async ({
  app,
  context,
  deploy,
}) => {
  await app.launch({ projects: { demo: {} } });
  await deploy.openWithNewRepo('demo');
  await expect(deploy.changes).toContainText('This project is empty');
  await expect(app.button('Push')).toBeDisabled();

  await app.button('Back').tap();
  await new EditorDriver(app).createFile('main.py');
  await deploy.open();
  await expect(app.button('Push')).toBeEnabled();
  await context.setOffline(true);
  await expect(deploy.changes).toContainText('You are offline');
  await expect(app.button('Push')).toBeDisabled();
  await context.setOffline(false);
  await expect(deploy.deployments).toHaveCount(0);
  await expect(deploy.deployments).toContainText(await deploy.push('init'));
});
