import { git } from '../../servers/github/git';
import { EditorDriver } from '../editor/editor-driver';
import { expect } from '../fixtures';
import { test } from './deploy-driver';

test('case 30: Get changes keeps both edits, and asks on a clash', async ({
  app,
  page,
  github,
  deploy,
}) => {
  const editor = new EditorDriver(app);
  async function editMain(text: string) {
    await app.button('Back').tap();
    await editor.open('main.py');
    await editor.setText(text);
    await deploy.open();
  }
  const demo = { 'main.py': 'a = 1\n', 'util.py': 'b = 1\n' };
  await app.launch({ projects: { demo }, github: github.settings });
  await deploy.openWithNewRepo('demo');
  await deploy.push('First');

  await editMain('a = 2\n');
  await expect(deploy.changes).toContainText('1 changed');
  github.repos.commit('demo', { 'util.py': 'b = 2\n' });
  await deploy.startPush('Second');
  await expect(page.getByRole('alert')).toHaveText('Remote has new commits');
  expect(await app.used('deployments')).toBe(1);
  await app.button('Get changes').tap();
  await expect(page.getByText('Got changes to 1 file.')).toBeVisible();
  await app.expectAccessible();
  await deploy.push('Second');
  expect(github.repos.checkOut('demo')).toEqual({ 'main.py': 'a = 2\n', 'util.py': 'b = 2\n' });

  github.repos.commit('demo', { 'main.py': 'a = 30\n' });
  await editMain('a = 40\n');
  await expect(app.button('Push to a new branch')).toBeVisible();
  await app.button('Get changes').tap();
  await expect(app.dialog('Changed on both sides')).toContainText(/a = 40.*a = 30/s);
  await page.getByRole('radio', { name: 'Take theirs' }).tap();
  await app.expectAccessible();
  await app.button('Merge').tap();
  await expect(deploy.changes).toContainText('No changes to push');
  await app.button('Back').tap();
  await editor.expectText('a = 30\n');
});

test('a choice for all modified files does not resolve a deletion conflict', async ({
  app,
  page,
  github,
  deploy,
}) => {
  const editor = new EditorDriver(app);
  const demo = { 'a.py': 'base\n', 'b.py': 'base\n', 'c.py': 'base\n' };
  await app.launch({ projects: { demo }, github: github.settings });
  await deploy.openWithNewRepo('demo');
  await deploy.push('First');
  await app.button('Back').tap();
  for (const path of Object.keys(demo)) {
    await editor.open(path);
    await editor.setText('mine\n');
  }
  github.repos.commit('demo', { 'a.py': 'theirs\n', 'b.py': null, 'c.py': 'theirs\n' });

  await deploy.open();
  await app.button('Get changes').tap();
  await page.getByRole('radio', { name: 'Take theirs' }).tap();
  await page.getByRole('checkbox', { name: 'Do the same for 1 other file' }).tap();
  await app.button('Next file').tap();
  await expect(app.dialog('Changed on both sides')).toContainText(/3 of 3.*b\.py/s);
});

test('an imported repository pushes back, to a new branch when its own is protected', async ({
  app,
  page,
  github,
  deploy,
}) => {
  const editor = new EditorDriver(app);
  const files = Object.fromEntries(
    Array.from({ length: 25 }, (_, index) => [`src/${index}.py`, `n = ${index}\n`]),
  );
  github.repos.create('tools');
  const head = github.repos.commit('tools', { ...files, 'main.py': 'a = 1\n' }, (folder) => {
    const blob = git(folder, 'rev-parse', ':main.py');
    git(folder, 'update-index', '--add', '--cacheinfo', `120000,${blob},shortcut`);
  });
  github.repos.protect('tools');
  await app.launch({ github: github.settings });
  await app.button('Import').first().tap();
  await editor.choose('GitHub');
  await deploy.pickRepo('test-user/tools');
  await expect(app.dialog('1 item was left out')).toContainText('shortcut');
  await app.button('Continue').tap();
  await editor.open('main.py');
  expect(await app.listFiles('tools')).toEqual([...Object.keys(files), 'main.py'].sort());
  expect(await app.used('imports')).toBe(1);

  await editor.setText('a = 2\n');
  await deploy.open();
  await deploy.startPush('Change a');
  await expect(page.getByRole('alert')).toContainText('“main” is protected');
  await app.button('Push to a new branch').tap();
  await app.button('Continue').tap();
  await expect(page.getByText('The push creates this branch.')).toBeVisible();
  await deploy.push('Change a');
  expect(github.repos.head('tools')).toBe(head);
  expect(github.repos.git('tools', 'diff', '--name-only', 'main', 'main-tablet')).toBe('main.py');
});
