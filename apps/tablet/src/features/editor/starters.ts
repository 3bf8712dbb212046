import { utf8fromString } from '@exodus/bytes/utf8.js';
import { statEntry, writeFile } from '../files';
import { editAt } from './documents/tabs';

const BLANK_PAGE = [
  '<!doctype html>',
  '<html lang="en">',
  '  <head>',
  '    <meta charset="utf-8" />',
  '    <meta name="viewport" content="width=device-width, initial-scale=1" />',
  '    <title>Untitled</title>',
  '  </head>',
  '  <body>',
  '    ',
  '  </body>',
  '</html>',
  '',
];

const STARTERS = {
  'main.py': { text: '', line: 1, column: 1 },
  'index.html': { text: BLANK_PAGE.join('\n'), line: BLANK_PAGE.indexOf('    ') + 1, column: 5 },
};

/** Gives an empty project its first file, with the cursor where the user's code goes. */
export async function createStarter(projectId: string, path: keyof typeof STARTERS): Promise<void> {
  const { text, ...place } = STARTERS[path];
  if (!(await statEntry(projectId, path)))
    await writeFile(projectId, path, utf8fromString(text), 'save');
  await editAt(path, place);
}
