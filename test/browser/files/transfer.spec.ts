import { mkdir, writeFile } from 'node:fs/promises';
import { expect, test } from '../fixtures';
import { choose, chooseAndReceive, fileNamed, startImport, treeRow, zipOf } from './steps';

test('case 27: bad archives are refused by cause and count nothing; a good one loses its wrapper and litter', async ({
  app,
  page,
}) => {
  const site = zipOf({
    'site/index.html': '<h1>Hello</h1>',
    'site/donne\u0301es.txt': 'é',
    '__MACOSX/._x': '',
  });
  await app.launch();
  for (const [zip, cause] of [
    [site.subarray(0, -40), 'damaged or incomplete'],
    [zipOf({ 'a.txt': '', '../x.txt': '' }), 'leaves the project: “../x.txt”'],
  ] as const) {
    await startImport(app, 'Zip file', fileNamed('site.zip', zip));
    await expect(app.dialog('Could not import')).toContainText(cause);
    await choose(app, 'Close');
  }

  const many = Object.fromEntries(Array.from({ length: 20_000 }, (_, at) => [`${at}.txt`, '']));
  await startImport(app, 'Zip file', fileNamed('many.zip', zipOf(many, 0)));
  await expect(app.dialog('Importing “many”')).toContainText('of 20,000 files');
  await choose(app, 'Cancel');
  await expect(app.dialog()).toBeHidden();

  await expect(page.getByText('No projects yet')).toBeVisible();
  expect(await app.used('imports')).toBe(0);
  const stored = await page.evaluate(() => window.coilpad.services.files.walk('/'));
  expect(stored.filter(({ kind }) => kind === 'file')).toEqual([]);

  await startImport(app, 'Zip file', fileNamed('site.zip', site));
  await expect(treeRow(app, 'index.html')).toBeVisible();
  expect(await app.listFiles('site')).toEqual(['données.txt', 'index.html']);
  expect([await app.used('imports'), await app.used('codingSessions')]).toEqual([1, 1]);
});

test.describe('a zip with names in a Windows code page', () => {
  const content = zipOf({ '##.txt': 'yes' }).toString('latin1').replaceAll('##.', '\xa4\xa0.');
  const zip = fileNamed('old.zip', Buffer.from(content, 'latin1'));

  test.beforeEach(async ({ app }) => {
    await app.launch();
    await startImport(app, 'Zip file', zip);
    await expect(app.dialog('Which names are right?')).toContainText('да.txt');
  });

  test('is imported with the chosen encoding', async ({ app }) => {
    await choose(app, 'Cyrillic (code page 866)');
    await expect(treeRow(app, 'да.txt')).toBeVisible();
  });

  test('counts no import if the prompt is cancelled', async ({ app }) => {
    await choose(app, 'Cancel');
    await expect(app.dialog()).toBeHidden();
    expect(await app.used('imports')).toBe(0);
  });
});

test('a folder is imported beside its namesake, and what is left out is named', async ({
  app,
}, info) => {
  const folder = info.outputPath('notes');
  await mkdir(`${folder}/src`, { recursive: true });
  for (const path of ['src/main.py', 'src/log 12:30.txt', '.DS_Store']) {
    await writeFile(`${folder}/${path}`, path);
  }
  await app.launch({ projects: { notes: {} } });
  await startImport(app, 'Folder', folder);
  await expect(app.dialog('1 item was left out')).toContainText('src/log 12:30.txt');
  await app.expectAccessible();
  await choose(app, 'Continue');
  await expect(treeRow(app, 'src')).toBeVisible();
  expect(await app.listFiles('notes 2')).toEqual(['src/main.py']);
});

test('with no sessions left, a project still exports, and imports again with identical bytes', async ({
  app,
}) => {
  const everyByte = Array.from({ length: 256 }, (_, byte) => byte);
  await app.launch({
    projects: { demo: { 'src/données.bin': everyByte, 'src/a.py': '\ufeffa = 1\r\n' } },
    used: { codingSessions: 3 },
  });
  await app.button('Actions for demo').tap();
  const zip = await chooseAndReceive(app, 'Export');
  expect(zip.name).toBe('demo.zip');

  await startImport(app, 'Zip file', zip);
  await expect(app.dialog('Unlock Coilpad')).toBeVisible();
  expect(await app.listFiles('demo 2')).toEqual(['src/a.py', 'src/données.bin']);
  expect(await app.readFile('demo 2', 'src/a.py')).toBe('\ufeffa = 1\r\n');
  expect(await app.readBytes('demo 2', 'src/données.bin')).toEqual(Buffer.from(everyByte));
});
