import { bytesOf, readContents, writeContents } from '../../../../../test/fakes/folder-contents';
import { installTestServices } from '../../../../../test/fakes/services';
import { getServices, projectFolder } from '../../services';
import { beforeFileChange, fileChanges } from './changes';
import { listFolder } from './listing';
import { createFile, createFolder, deleteEntry, duplicateEntry, moveEntry } from './operations';
import { writeFile } from './writing';

const START = { 'main.py': 'main', 'lib/a.py': 'a', 'lib/deep/b.py': 'b' };
const contents = () => readContents(projectFolder('p'));

beforeEach(() => {
  installTestServices();
  return writeContents(projectFolder('p'), START);
});

test('a folder lists its folders first, and numbers in order', async () => {
  for (const name of ['day10.py', 'Day2.py']) await createFile('p', `lib/${name}`);
  await createFolder('p', 'lib/zoo');
  expect((await listFolder('p', 'lib')).map(({ path }) => path.slice(4))).toEqual([
    'deep',
    'zoo',
    'a.py',
    'Day2.py',
    'day10.py',
  ]);
});

test('nothing is created or moved over another entry, into itself or out of the project', async () => {
  await expect(createFile('p', 'MAIN.PY')).rejects.toThrow('“main.py” already exists.');
  await expect(moveEntry('p', 'main.py', 'lib/A.py')).rejects.toThrow('“a.py” already exists.');
  await expect(moveEntry('p', 'lib', 'lib/deep/lib')).rejects.toThrow(/into itself/);
  await expect(writeFile('p', '../q/x', bytesOf('x'), 'incoming')).rejects.toThrow(/outside/);
  await expect(writeFile('p', 'lib', bytesOf('x'), 'incoming')).rejects.toThrow(/is a folder/);
  expect(await contents()).toEqual(START);
});

test('a rename may change only the letter case, and a duplicate copies a whole folder', async () => {
  await moveEntry('p', 'main.py', 'Main.py');
  expect(await duplicateEntry('p', 'lib')).toBe('lib 2');
  expect(await contents()).toEqual({
    ...START,
    'main.py': undefined,
    'Main.py': 'main',
    'lib 2/a.py': 'a',
    'lib 2/deep/b.py': 'b',
  });
});

test('listeners hear of a change before and after it, and can stop it', async () => {
  const heard: string[] = [];
  const stops = [
    fileChanges.subscribe(({ kind }) => heard.push(`after ${kind}`)),
    beforeFileChange(({ kind }) => {
      heard.push(`before ${kind}`);
      if (kind === 'deleted') throw new Error('Not saved.');
    }),
  ];
  await moveEntry('p', 'main.py', 'app.py');
  await expect(deleteEntry('p', 'app.py')).rejects.toThrow('Not saved.');
  stops.forEach((stop) => stop());
  expect(heard).toEqual(['before moved', 'after moved', 'before deleted']);
  expect(await contents()).toHaveProperty(['app.py'], 'main');
});

test('a late write does not bring a deleted project back', async () => {
  await getServices().files.remove(projectFolder('p'));
  await expect(writeFile('p', 'a/b', bytesOf('x'), 'incoming')).rejects.toThrow(/no longer exists/);
  expect(await getServices().files.stat(projectFolder('p'))).toBeNull();
});
