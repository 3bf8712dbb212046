import { driveJobs } from '../jobs/jobs-driver';
import { PreviewDriver } from '../preview/preview-driver';
import { expect, test } from './editor-fixture';

test('a script that was started from the Run sheet stops on its shortcut', async ({
  app,
  editor,
  page,
  start,
}) => {
  const jobs = driveJobs(app);
  await start({ 'main.py': 'import time\nprint("ready")\ntime.sleep(600)\n' });
  await editor.open('main.py');
  await editor.press('ControlOrMeta+Enter');
  await jobs.start();
  await jobs.expectOutput('ready');
  await page.keyboard.press('ControlOrMeta+.');
  await jobs.expectStatus('Stopped');
});

test('shortcuts work after a pane with a focused field closes', async ({
  app,
  editor,
  page,
  start,
}) => {
  await start({ 'index.html': '<p>Hello' });
  await editor.open('index.html');
  await editor.press('ControlOrMeta+Shift+F');
  await expect(page.getByRole('textbox', { name: 'Search for' })).toBeFocused();
  await app.button('Close Search').tap();
  await page.keyboard.press('ControlOrMeta+Shift+V');
  await expect(new PreviewDriver(app).site.locator('p')).toHaveText('Hello');
});
