import { PreviewDriver } from '../preview/preview-driver';
import { test } from './fixtures';
import { LONG_FILE_NAME, WEB_PROJECT } from './sample-projects';

test('the Editor, its menus and its panes', async ({
  app,
  page,
  editor,
  openPythonProject,
  checkScreen,
}) => {
  await openPythonProject();
  await checkScreen('no open file', editor.row('main.py'));

  await editor.open(LONG_FILE_NAME);
  await editor.open('main.py');
  await editor.code.tap();
  await checkScreen('editor', app.button('1 problem'));

  await editor.tool('More').tap();
  await checkScreen('more menu', app.dialog('More'));
  await editor.choose('All commands');
  await checkScreen('command palette', app.dialog('Commands'));
  await editor.choose('Cancel');

  await editor.menu('Keyboard shortcuts');
  await checkScreen('keyboard shortcuts', app.dialog('Keyboard shortcuts'));
  await editor.choose('Done');

  await editor.menu('Find and replace');
  await checkScreen('find and replace', editor.webView.contentFrame().getByRole('search'));

  await editor.tool('Show files').tap();
  await checkScreen('file drawer', editor.tree);

  await editor.open('main.py');
  await app.button('1 problem').tap();
  await checkScreen('problems', app.button(/^Fix/));

  await editor.menu('Search project');
  await checkScreen('empty search', app.button('Close Search'));

  await page.getByRole('checkbox', { name: 'Replace' }).tap();
  await page.getByRole('textbox', { name: 'Replace with' }).fill('site');
  await page.getByRole('textbox', { name: 'Search for' }).fill('station');
  await checkScreen('search results', app.button(/^Replace \d+ matches/));
});

test('a loading file', async ({ page, editor, openPythonProject, checkScreen }) => {
  await openPythonProject({ disk: { readsHeld: true } });
  await editor.row(LONG_FILE_NAME).tap();
  await checkScreen('loading file', page.getByRole('progressbar', { name: 'Loading' }));
});

test('a failed save', async ({ app, page, editor, openPythonProject, checkScreen }) => {
  await openPythonProject({ disk: {} });
  await editor.open(LONG_FILE_NAME);
  await page.evaluate(() => (window.disk = { full: true }));
  await editor.type('#');
  await checkScreen('failed save', app.button('Try again'));
});

test('Preview', async ({ app, editor, checkScreen, allowConsoleErrors }) => {
  allowConsoleErrors(/drawChart is not defined/);
  const preview = new PreviewDriver(app);
  await app.launch({ projects: { tides: WEB_PROJECT } });
  await app.openProject('tides');
  await editor.open('index.html');
  await editor.tool('Preview').tap();
  await checkScreen('preview', preview.console.getByText(/drawChart/));
});
