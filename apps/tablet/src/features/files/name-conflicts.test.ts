import { bytesOf, writeContents } from '../../../../../test/fakes/folder-contents';
import { installTestServices } from '../../../../../test/fakes/services';
import { getServices, makeScratchFolder, projectFolder } from '../../services';
import { announceOutsideChanges } from './changes';
import { namesIn } from './listing';
import { deleteEntry } from './operations';
import { startFiles } from './start';
import { moveFileIn, writeFile } from './writing';

const writeEmptyFile = (path: string) => writeFile('p', path, bytesOf(''), 'incoming');

beforeEach(async () => {
  installTestServices();
  await startFiles();
  await writeContents(projectFolder('p'), { 'lib/a.py': 'a' });
  announceOutsideChanges('p');
});

test('writeFile rejects a name that differs from a sibling by case', async () => {
  await expect(writeEmptyFile('lib/A.py')).rejects.toThrow('same name as “a.py”');
});

test('writeFile rejects a missing ancestor that differs from a sibling by case', async () => {
  await expect(writeEmptyFile('Lib/more/b.py')).rejects.toThrow('same name as “lib”');
});

test('writeFile rejects a conflict with a file that it has just created', async () => {
  await writeEmptyFile('lib/b.py');
  await expect(writeEmptyFile('lib/B.py')).rejects.toThrow('same name as “b.py”');
});

test('moveFileIn rejects a name that differs from a sibling by case', async () => {
  const scratch = await makeScratchFolder();
  await writeContents(scratch, { source: '' });
  const move = moveFileIn('p', 'lib/A.py', `${scratch}/source`, 'incoming');
  await expect(move).rejects.toThrow('same name as “a.py”');
});

test('the name of a deleted file is available in another case', async () => {
  await writeEmptyFile('lib/b.py');
  await deleteEntry('p', 'lib/b.py');
  await writeEmptyFile('lib/B.py');
  expect(await namesIn('p', 'lib')).toContain('B.py');
});

test('consecutive writes list their directory once', async () => {
  const list = jest.spyOn(getServices().files, 'list');
  for (const name of ['b.py', 'c.py', 'd.py']) await writeEmptyFile(`lib/${name}`);
  expect(list).toHaveBeenCalledTimes(1);
});
