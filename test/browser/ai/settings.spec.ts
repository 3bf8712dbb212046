import { strFromU8, unzipSync } from 'fflate';
import { failureRows } from '../../servers/ai/failures';
import { VALID_KEY } from '../../servers/ai/server';
import { chooseAndReceive } from '../files/steps';
import { expect, test } from './fixtures';

const projects = { demo: { 'main.py': 'print(1)\n' } };

test('acceptance 8: an invalid key is rejected by Test, and stored masked', async ({
  ai,
  app,
  page,
}) => {
  await ai.launch();
  for (const provider of ['OpenAI', 'Anthropic', 'Gemini', 'DeepSeek']) {
    await ai.testKey(provider, '  sk-not-a-real-key-9876 ');
    await expect(ai.settings(provider).getByRole('alert')).toHaveText('Key rejected');
    await expect(ai.settings(provider).getByText('••••9876')).toBeVisible();
  }
  await app.expectAccessible();
  expect(await page.content()).not.toContain('not-a-real-key');

  const stored = () => page.evaluate(() => window.coilpad.services.secrets.get('ai-key-gemini'));
  expect(await stored()).toBe('sk-not-a-real-key-9876');

  // A tablet restored from a backup has the records, but not the keychain.
  await page.evaluate(() => window.coilpad.services.secrets.remove('ai-key-openai'));
  await app.restart();
  await app.tab('Settings').tap();
  await expect(page.getByLabel('OpenAI API key')).toBeEmpty();
  await expect(ai.settings('Gemini').getByText('••••9876')).toBeVisible();

  await ai.settings('Gemini').getByRole('button', { name: 'Delete' }).tap();
  await ai.answer('Delete');
  await expect(page.getByLabel('Gemini API key')).toBeEmpty();
  expect(await stored()).toBeNull();
});

test('nothing is sent before the user agrees, and a model is listed or typed', async ({
  ai,
  app,
  page,
}) => {
  await ai.launch({ projects });
  await app.openProject('demo');
  await ai.openPanel();
  await expect(ai.panel).toContainText('No AI provider yet');
  await ai.button('Open Settings').tap();
  await page.getByLabel('Gemini API key').fill(VALID_KEY);
  await ai.settings('Gemini').getByRole('button', { name: 'Save' }).tap();
  await app.tab('Projects').tap();
  await expect(ai.panel.getByRole('radio')).toHaveText(['Gemini']);

  await ai.send('hello');
  await expect(app.dialog('Send requests to Google?')).toContainText('your prompt');
  await ai.answer('Cancel');
  await expect(ai.prompt).toHaveValue('hello');
  expect(ai.server.requests).toEqual([]);

  await ai.button('Model: gemini-4-hydrogen').tap();
  await ai.answer('Allow');
  await ai.panel.getByRole('radio', { name: 'gemini-3.8-flash' }).tap();
  await ai.button('Model: gemini-3.8-flash').tap();
  await ai.panel.getByRole('textbox', { name: 'Model name' }).fill(' gemini-next ');
  await ai.button('Use “gemini-next”').tap();
  await ai.button('Model: gemini-next').waitFor();
  await ai.ask('hello');
  expect(ai.server.requests.at(-1)!.path).toContain('/models/gemini-next:');
});

test('after every kind of error, a key is only in the keychain and the header', async ({
  ai,
  app,
  page,
}) => {
  const seen: string[] = [];
  page.on('console', (message) => seen.push(message.text()));
  page.on('request', (request) => seen.push(request.url(), request.postData() ?? ''));
  await ai.launch({ projects });
  await ai.addKey('Gemini');

  const rows = failureRows('gemini', VALID_KEY);
  const echo = rows.find(([, , answer]) => answer.status && answer.body.includes(VALID_KEY))!;
  ai.server.answerNext(echo[2]);
  await app.tab('Settings').tap();
  await ai.settings('Gemini').getByRole('button', { name: 'Test' }).tap();
  await expect(ai.settings('Gemini').getByRole('alert')).toHaveText('Key rejected');

  await app.tab('Projects').tap();
  await app.openProject('demo');
  await ai.openPanel();
  const answers = new Map([...rows, echo].map(([, code, answer]) => [code, answer]));
  const messages = new Map<string, string>();
  for (const [code, answer] of answers) {
    ai.server.answerNext(answer);
    await ai.ask(`provoke ${code}`);
    await expect(ai.prompt).toHaveValue(`provoke ${code}`);
    const newestNotice = ai.button('Retry').locator('..');
    messages.set(code, await newestNotice.getByRole('alert').innerText());
    seen.push(await page.content());
  }
  expect(new Set(messages.values()).size).toBe(answers.size);
  expect(messages.get('key-rejected')).toBe('Key rejected, check Settings');
  expect(messages.get('rate-limit')).toBe('Provider rate limit');

  await app.button('Close project').tap();
  await app.longPress(app.button('demo'));
  const exported = unzipSync((await chooseAndReceive(app, 'Export')).buffer);
  seen.push(...Object.values(exported).map((bytes) => strFromU8(bytes)));

  const held = await page.evaluate(async () => {
    const { files, records, secrets } = window.coilpad.services;
    const entries = await files.walk(files.documentsFolder);
    const texts = entries
      .filter(({ kind }) => kind === 'file')
      .map(async ({ path }) =>
        new TextDecoder().decode(await files.read(`${files.documentsFolder}/${path}`)),
      );
    return {
      key: await secrets.get('ai-key-gemini'),
      records: Object.fromEntries(await records.entries('')),
      texts: [...window.cacheHistory, ...(await Promise.all(texts))],
    };
  });
  expect(held.key).toBe(VALID_KEY);
  for (const { headers, ...request } of ai.server.requests) {
    const { 'x-goog-api-key': key, ...otherHeaders } = headers;
    expect(key).toBe(VALID_KEY);
    seen.push(JSON.stringify([request, otherHeaders]));
  }
  const everythingElse = [...seen, ...held.texts, JSON.stringify(held.records)];
  expect(held.texts.join()).toMatch(/key-rejected[^]*print\(1\)/);
  expect(everythingElse.filter((text) => text.includes(VALID_KEY.slice(0, -4)))).toEqual([]);

  expect(JSON.parse(held.records['ai-requests/recent']!).data).toEqual(
    [...answers.keys()].map((code) => ({
      id: expect.any(String),
      provider: 'gemini',
      promptChars: `provoke ${code}`.length,
      createdAt: expect.any(Number),
      ok: false,
    })),
  );
});
