import { mergeTests } from '@playwright/test';
import { VALID_KEY } from '../../servers/ai/server';
import { test as aiTest } from '../ai/fixtures';
import { test as screenTest } from './fixtures';
import { LONG_FILE_NAME } from './sample-projects';

const test = mergeTests(aiTest, screenTest);

test('AI setup and the AI pane', async ({
  ai,
  app,
  page,
  editor,
  openPythonProject,
  checkScreen,
}) => {
  await openPythonProject({ aiAddresses: ai.server.addresses });
  await editor.open(LONG_FILE_NAME);
  await editor.menu('AI');
  await checkScreen('AI without a key', ai.button('Open Settings'));

  await ai.button('Open Settings').tap();
  await page.getByLabel('OpenAI API key').fill(VALID_KEY);
  await ai.settings('OpenAI').getByRole('button', { name: 'Test' }).tap();
  await checkScreen('AI consent', app.button('Allow'));
  await ai.answer('Allow');
  await checkScreen('AI key accepted', page.getByText('Key accepted'));

  await app.tab('Projects').tap();
  await checkScreen('empty AI chat', ai.prompt);

  await ai.ask('Write a function that reverses the name of a station');
  await checkScreen('AI reply', ai.button('Insert at cursor'));

  await ai.button('Replace file').tap();
  await checkScreen('AI replacement', app.button('Replace'));
  await ai.answer('Cancel');

  ai.server.answerNext({ status: 503, body: '' });
  await ai.ask('Add a docstring');
  await checkScreen('AI error', ai.button('Retry'));

  await ai.button(/^Model:/).tap();
  await checkScreen('AI models', page.getByRole('radiogroup', { name: 'Models' }));
});
