import { mergeTests } from '@playwright/test';
import { test as aiTest } from '../ai/fixtures';
import { launchOptions } from '../chromium';
import { test as deployTest } from '../deploy/deploy-driver';
import { expect } from '../fixtures';
import { driveJobs } from '../jobs/jobs-driver';
import { PreviewDriver } from '../preview/preview-driver';
import { startRecordingProxy, type RecordingProxy } from './recording-proxy';

// A proxy sees the traffic of every frame and worker, whichever API sends it.
const test = mergeTests(aiTest, deployTest).extend<{ recorder: RecordingProxy }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright parses a fixture's dependencies from it
  async recorder({}, use) {
    const recorder = await startRecordingProxy();
    await use(recorder);
    recorder.close();
  },
  proxy: ({ recorder }, use) => use({ server: recorder.url, bypass: '<-loopback>' }),
});

// Chromium's own autofill queries would otherwise be recorded as requests of the app.
const chromiumArgs = [...launchOptions.args, '--disable-features=AutofillServerCommunication'];
test.use({ launchOptions: { ...launchOptions, args: chromiumArgs } });

test('journey: no request goes anywhere but the chosen AI provider and the code host', async ({
  ai,
  app,
  baseURL,
  deploy,
  github,
  page,
  recorder,
}) => {
  const { editor, ...jobs } = driveJobs(app);
  const preview = new PreviewDriver(app);
  const providerUrl = ai.server.addresses.anthropic;
  const codeHostUrl = github.settings.siteAddress;
  for (const url of [baseURL!, providerUrl, codeHostUrl])
    recorder.allowedOrigins.add(new URL(url).origin);

  await test.step('launch, Library and Settings', async () => {
    await ai.launch({ github: github.settings, warmPython: true });
    await app.tab('Library').tap();
    await page.getByRole('textbox', { name: 'Search the Library' }).fill('slicing');
    const results = page.getByRole('navigation', { name: 'Search results' });
    await results.getByRole('button').first().tap();
    await expect(page.getByRole('article', { name: 'Slicing' })).toBeVisible();
    await ai.addKey('Anthropic');
  });

  await test.step('edit with live problems and AI', async () => {
    await app.createProject('demo');
    await app.openProject('demo');
    await app.button('Create main.py').tap();
    await editor.expectActive('main.py');
    await editor.setText('\nprint(reverse("stressed"))\n');
    await expect(app.button('1 problem')).toBeVisible();
    await editor.code.locator('.cm-line').first().tap();
    await ai.openPanel();
    await ai.ask('function to reverse a string');
    await ai.button('Insert at cursor').tap();
    await expect(app.button('1 problem')).toBeHidden();
  });

  await test.step('run', async () => {
    await jobs.run();
    await jobs.expectOutput('desserts');
  });

  await test.step('preview', async () => {
    await editor.createFile('index.html');
    await editor.setText('<h1>Hello</h1>');
    await preview.show();
    await expect(preview.site.getByRole('heading')).toHaveText('Hello');
  });

  await test.step('push', async () => {
    await deploy.open();
    await deploy.connect();
    await deploy.createRepo('demo');
    await deploy.push('init');
  });

  const bundleRequestPrefix = `GET ${baseURL}/`;
  const unexpectedRequests = recorder.requests.filter(
    (request) =>
      !request.startsWith(bundleRequestPrefix) &&
      !request.includes(` ${providerUrl}/`) &&
      !request.includes(` ${codeHostUrl}/`),
  );
  expect(unexpectedRequests).toEqual([]);
  // One request from each frame, worker and client shows that none of them bypasses the proxy.
  expect(recorder.requests).toEqual(
    expect.arrayContaining([
      `${bundleRequestPrefix}pages/editor/ruff.worker.js`,
      `${bundleRequestPrefix}pages/preview/index.html`,
      `${bundleRequestPrefix}pyodide/python_stdlib.zip`,
      `POST ${providerUrl}/messages`,
      `POST ${codeHostUrl}/test-user/demo.git/git-receive-pack`,
    ]),
  );
});
