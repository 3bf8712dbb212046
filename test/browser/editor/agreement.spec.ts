import fc from 'fast-check';
import { expect, test } from './editor-fixture';

const FILES = { 'a.py': 'x=[1,2]\n', 'b.json': '{"k":[1,2]}', 'c.txt': 'plain\ntext\n' };
const NAMES = Object.keys(FILES);

const KEYS = [
  'Backspace',
  'Delete',
  'Enter',
  'ArrowLeft',
  'ArrowDown',
  'Shift+ArrowRight',
  'Shift+End',
  'Shift+Alt+ArrowDown',
  'ControlOrMeta+/',
];

const step = fc.oneof(
  { weight: 5, arbitrary: fc.record({ text: fc.constantFrom('7', ' ', 'é', '🙂', '(', 'ab') }) },
  { weight: 5, arbitrary: fc.record({ key: fc.constantFrom(...KEYS) }) },
  {
    weight: 3,
    arbitrary: fc.record({
      key: fc.constantFrom('ControlOrMeta+z', 'ControlOrMeta+z', 'ControlOrMeta+Shift+Z'),
    }),
  },
  { weight: 2, arbitrary: fc.constant({ key: 'ControlOrMeta+Shift+I' }) },
  { weight: 2, arbitrary: fc.record({ file: fc.constantFrom(...NAMES) }) },
  { weight: 1, arbitrary: fc.constant({ restart: true }) },
);

test('the page, the app and the saved file agree after any mix of edits, undo, tab switches, formats and restarts', async ({
  app,
  editor,
  start,
}) => {
  await start(FILES);
  const savedTexts = () => Promise.all(NAMES.map((name) => app.readFile('demo', name)));
  const textsInPage = async () => {
    const texts = [];
    for (const name of NAMES) {
      await editor.open(name);
      texts.push(await editor.text());
    }
    return texts;
  };

  for (const steps of fc.sample(fc.array(step, { minLength: 30, maxLength: 30 }), {
    seed: 9,
    numRuns: 3,
  })) {
    for (const [name, text] of Object.entries(FILES)) {
      await editor.open(name);
      await editor.setText(text);
    }
    for (const next of steps) {
      if ('file' in next) await editor.open(next.file);
      else if ('restart' in next) await editor.terminateWebView();
      else if ('key' in next) await editor.press(next.key);
      else await editor.type(next.text);
    }

    // A format may still be on its way, so the comparison is repeated until it has landed.
    await expect(async () => {
      await editor.press('ControlOrMeta+s');
      expect(await textsInPage(), JSON.stringify(steps)).toEqual(await savedTexts());
    }).toPass({ timeout: 20_000 });

    // A new page is filled from the app's copy, and so shows it.
    await editor.terminateWebView();
    await expect.poll(savedTexts).toEqual(await textsInPage());
  }
});
