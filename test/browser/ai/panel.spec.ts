import { once } from 'node:events';
import { REPLY_CODE } from '../../servers/ai/server';
import { STREAMS, wholeStream } from '../../servers/ai/streams';
import { EditorDriver } from '../editor/editor-driver';
import type { LaunchOptions, SeedFiles } from '../harness/options';
import type { AiDriver } from './ai-driver';
import { expect, test } from './fixtures';

/** Leaves main.py and the panel open, with a working OpenAI key. */
async function begin(ai: AiDriver, files: SeedFiles, options: LaunchOptions = {}) {
  await ai.launch({ ...options, projects: { demo: files } });
  await ai.addKey();
  await ai.app.openProject('demo');
  const editor = new EditorDriver(ai.app);
  await editor.open('main.py');
  await ai.openPanel();
  return editor;
}

test('acceptance 9: Insert places the reply at the cursor, and counts one session', async ({
  ai,
  app,
  page,
}) => {
  const editor = await begin(ai, { 'main.py': 'class Text:\n    \nprint(1)\n' });
  await expect(ai.panel).toContainText('3 sessions left');
  await editor.press('ArrowDown', 'End');
  await page.getByLabel('Line 2, column 5').waitFor();

  await ai.prompt.fill('x'.repeat(4001));
  await expect(ai.panel.getByRole('alert')).toContainText('Remove 1 character.');
  await expect(ai.button('Generate')).toBeDisabled();

  await ai.ask('function to reverse a string');
  await expect(ai.panel).toContainText('2 sessions left');
  expect(ai.server.requests.at(-1)!.body).not.toContain('class Text');
  await app.expectAccessible();
  await ai.button('Insert at cursor').tap();
  await expect
    .poll(() => app.readFile('demo', 'main.py'))
    .toBe('class Text:\n    def reverse(text):\n        return text[::-1]\nprint(1)\n');

  await ai.button('Copy').tap();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(REPLY_CODE);

  await ai.ask('add a docstring');
  expect(JSON.parse(ai.server.requests.at(-1)!.body).input).toEqual([
    { role: 'user', content: 'function to reverse a string' },
    { role: 'assistant', content: expect.stringContaining(REPLY_CODE) },
    { role: 'user', content: 'add a docstring' },
  ]);
  expect(await app.used('aiSessions')).toBe(1);
});

test('a timeout costs nothing and offers Retry; the last session ends in the Paywall', async ({
  ai,
  app,
  page,
}) => {
  await page.clock.install();
  await begin(ai, { 'main.py': '' }, { used: { aiSessions: 2 } });
  const held = ai.server.holdNext();
  await ai.send('slow one');
  (await held).write(STREAMS.openai.opening + STREAMS.openai.keepAlive);
  await page.clock.fastForward(60_000);
  await expect(ai.replies.getByRole('alert')).toHaveText('The model took too long to answer.');
  await expect(ai.prompt).toHaveValue('slow one');
  expect(await app.used('aiSessions')).toBe(2);

  await ai.button('Retry').tap();
  await expect(ai.button('Insert at cursor')).toBeVisible();
  await expect(ai.replies.getByText('slow one')).toHaveCount(1);
  await expect(ai.prompt).toBeEmpty();

  await ai.button('Close AI').tap();
  await ai.openPanel();
  await ai.send('one more');
  await expect(app.dialog('Unlock Coilpad')).toBeVisible();
  expect(ai.server.requests.at(-1)!.body).not.toContain('one more');

  await app.restart();
  await ai.openPanel();
  await expect(ai.prompt).toHaveValue('one more');
});

test('a double tap on Generate does not stop the request', async ({ ai, page }) => {
  await begin(ai, { 'main.py': '' });
  // With Date.now frozen, two taps are a double tap on any machine.
  await page.evaluate((now) => void (Date.now = () => now), Date.now());
  const pendingResponse = ai.server.holdNext();
  await ai.send('reverse a string');
  await ai.button('Stop generating').tap();

  (await pendingResponse).end(wholeStream('openai', ['The whole reply.']));
  await expect(ai.replies).toContainText('The whole reply.');
});

test('Retry of a prompt sent without a file includes the file that the toggle names', async ({
  ai,
}) => {
  const editor = await begin(ai, { 'main.py': 'password = 1\n', 'other.py': 'public = 1\n' });
  ai.server.answerNext({ status: 503, body: '' });
  await ai.ask('explain');

  await editor.open('other.py');
  await ai.panel.getByRole('switch', { name: 'Include current file' }).tap();
  await ai.button('Retry').tap();
  await ai.button('Insert at cursor').waitFor();
  expect(ai.server.requests.at(-1)!.body).toContain('public = 1');
  expect(ai.server.requests.at(-1)!.body).not.toContain('password');
});

test('Replace file shows a diff, changes the file asked about, and undoes at once', async ({
  ai,
  app,
}) => {
  const editor = await begin(ai, { 'main.py': 'a = 1\r\nb = 2\r\n', 'other.py': 'keep = 1\n' });
  await ai.panel.getByRole('switch', { name: 'Include current file' }).tap();
  ai.server.answerNext({ body: wholeStream('openai', ['```python\na = 1\nb = 3\nc = 4\n```']) });
  await ai.ask('change b');
  expect(ai.server.requests.at(-1)!.body).toContain('a = 1\\nb = 2');

  await editor.open('other.py');
  await ai.button('Replace file').tap();
  await expect(app.dialog('Replace main.py?')).toContainText(/2 added.*1 removed.*b = 2.*b = 3/);
  await ai.answer('Replace');
  await expect.poll(() => app.readFile('demo', 'main.py')).toBe('a = 1\r\nb = 3\r\nc = 4\r\n');
  expect(await app.readFile('demo', 'other.py')).toBe('keep = 1\n');

  await editor.press('ControlOrMeta+z');
  await expect.poll(() => app.readFile('demo', 'main.py')).toBe('a = 1\r\nb = 2\r\n');
});

test('a reply streams as inert text, and cannot replace a file if it is cut short', async ({
  ai,
  page,
}) => {
  await begin(ai, { 'main.py': 'a = 1\n' });
  const image = `${ai.server.addresses.openai}/pixel.png`;
  const held = ai.server.holdNext();
  await ai.send('stream');
  const response = await held;
  const lines = Array.from({ length: 100 }, (_, index) => `line_${index} = 0\n`).join('');
  response.write(
    STREAMS.openai.text(`![chart](${image}) <img src="${image}">\n\n\`\`\`python\n${lines}`),
  );
  await expect(ai.replies).toContainText('line_99');
  await expect(ai.replies).toContainText('[Image: chart] <img src=');

  await Promise.all([once(response, 'close'), ai.stopReply()]);
  await expect(ai.replies).toContainText('Stopped. This reply was cut short');
  await expect(ai.button('Replace file')).toBeDisabled();
  await ai.button('Show all 100 lines').tap();
  await ai.app.dialog().getByText('line_1 =').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(ai.app.dialog().getByText('line_99 =')).toBeInViewport({ timeout: 1000 });
  }).toPass();
  await ai.answer('Close');

  ai.server.answerNext({
    body: wholeStream('openai', ['```python\na = 2\n```\nAnd'], 'max_output_tokens'),
  });
  await ai.button('Retry').tap();
  await expect(ai.replies).toContainText('The model ran out of room. This reply was cut short');
  await expect(ai.button('Replace file')).toBeDisabled();
  await expect(page.locator(`img[src="${image}"]`)).toHaveCount(0);
  expect(ai.server.requests.map(({ path }) => path)).not.toContain('/pixel.png');
});

test('offline, only on-device AI can generate, and it is hidden until turned on', async ({
  ai,
  app,
  page,
  context,
}) => {
  await begin(ai, { 'main.py': '' });
  await expect(ai.panel.getByRole('radio')).toHaveText(['OpenAI']);
  await app.tab('Settings').tap();
  await page.getByRole('switch', { name: 'On-device AI' }).tap();
  await expect(app.dialog()).toContainText('sends Google reports');
  expect(await page.evaluate(() => window.coilpad.services.ai.onDevice.isAvailable())).toBe(false);
  await ai.answer('Turn on');
  await app.tab('Projects').tap();

  await context.setOffline(true);
  await ai.prompt.fill('reverse a string');
  await expect(ai.button('Generate')).toBeDisabled();
  await ai.panel.getByRole('radio', { name: 'On-device' }).tap();
  await ai.button('Generate').tap();
  await expect(ai.button('Insert at cursor')).toBeVisible();
});

test('Fix with AI fills in the traceback and opens its file, and sends nothing', async ({
  ai,
  app,
  page,
}) => {
  const files = { 'main.py': 'import rates\n', 'rates.py': 'raise ValueError("no rate")\n' };
  await begin(ai, files, { warmPython: true });
  await app.button('Run').tap();
  await app.button('Start').tap();
  await app.button('Fix with AI').tap({ timeout: 90_000 });

  await expect(ai.prompt).toHaveValue(/Traceback[^]*ValueError: no rate$/);
  await expect(page.getByRole('switch', { name: 'Include current file' })).toBeChecked();
  expect(ai.server.requests.filter(({ body }) => body)).toEqual([]);
  await ai.button('Generate').tap();
  await expect(ai.replies).toContainText('with rates.py');
});
