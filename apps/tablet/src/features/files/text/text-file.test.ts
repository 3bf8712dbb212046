import { withFault } from '../../../../../../test/fakes/faulty-files';
import { readContent, writeContents } from '../../../../../../test/fakes/folder-contents';
import { installTestServices } from '../../../../../../test/fakes/services';
import { getServices, projectFolder, provideServices } from '../../../services';
import { deleteEntry } from '../operations';
import type { TextEncoding } from './encodings';
import { readFirstPart } from './first-part';
import { MAX_EDITABLE_BYTES, readTextFile, saveTextFile, type TextFile } from './text-file';

const encoded = (text: string, encoding: BufferEncoding = 'utf8') =>
  Buffer.from(text, encoding).toString('latin1');
const store = (content: string) => writeContents(projectFolder('p'), { 'a.txt': content });
const stored = () => readContent(`${projectFolder('p')}/a.txt`);

async function open(content: string, encoding?: TextEncoding) {
  await store(content);
  return (await readTextFile('p', 'a.txt', encoding)) as TextFile;
}

beforeEach(() => void installTestServices());

test.each<[string, string, BufferEncoding]>([
  ['UTF-8 that is ASCII at first', `${'a'.repeat(5000)}Привет 한글 🙂`, 'utf8'],
  ['UTF-8 with a BOM', '\ufeffcafé', 'utf8'],
  ['UTF-16 with a BOM', '\ufeffcafé\r\n🙂', 'utf16le'],
])('case 6: adding a character to %s keeps every other byte', async (_, text, encoding) => {
  const file = await open(encoded(text, encoding));
  expect(file.text).not.toContain('\ufeff');
  await saveTextFile('p', 'a.txt', `${file.text}!`, file, 'autosave');
  expect(await stored()).toBe(encoded(`${text}!`, encoding));
});

test('case 6: bytes that are not UTF-8 open once their encoding is named', async () => {
  expect((await open('caf\xe9')).kind).toBe('undecodable');
  const file = await open('caf\xe9', 'windows-1252');
  expect(file.text).toBe('café');
  await saveTextFile('p', 'a.txt', 'café€', file, 'autosave');
  expect(await stored()).toBe('caf\xe9\x80');
});

test('case 7: an inserted line takes CRLF, and saving unchanged text writes nothing', async () => {
  const file = await open('a = 1\r\nb = 2\r\n');
  const replace = jest.spyOn(getServices().files, 'replace');
  await saveTextFile('p', 'a.txt', file.text, file, 'save');
  expect(replace).not.toHaveBeenCalled();
  await saveTextFile('p', 'a.txt', 'a = 1\nc = 3\nb = 2\n', file, 'autosave');
  expect(await stored()).toBe('a = 1\r\nc = 3\r\nb = 2\r\n');
});

test('case 22: a huge file gives its first whole lines without being read', async () => {
  const line = encoded('🙂🙂,é🙂\n');
  await store(`x${line.repeat(MAX_EDITABLE_BYTES / line.length)}`);
  const read = jest.spyOn(getServices().files, 'read');
  expect((await readTextFile('p', 'a.txt')).kind).toBe('too-large');
  const lines = (await readFirstPart('p', 'a.txt'))!.split('\n');
  expect([...new Set(lines.slice(1))]).toEqual(['🙂🙂,é🙂']);
  expect(read.mock.calls.map(([, range]) => range?.length)).toEqual([8000, 256 * 1024]);
});

test('a binary file is told from text, and an emptied file is saved', async () => {
  expect((await open('\x89PNG\r\n\x1a\n\0\0')).kind).toBe('binary');
  await saveTextFile('p', 'a.txt', '', await open('text'), 'autosave');
  expect(await stored()).toBe('');
});

test("a save neither undoes another writer's change nor brings a deleted file back", async () => {
  const file = await open('mine');
  await store('ours');
  const save = () => saveTextFile('p', 'a.txt', 'mine!', file, 'autosave');
  await expect(save()).rejects.toMatchObject({ found: 'changed' });
  expect(await stored()).toBe('ours');

  await deleteEntry('p', 'a.txt');
  await expect(save()).rejects.toMatchObject({ found: 'missing' });
  await saveTextFile('p', 'a.txt', 'mine!', file, 'overwrite');
  expect(await stored()).toBe('mine!');
});

test('a save that meets a full disk at any step leaves the old text and can be retried', async () => {
  const services = getServices();
  let failures = 0;
  for (let at = 0; at < 20; at++) {
    provideServices(services);
    const file = await open('old text');
    provideServices({ ...services, ...withFault(services.files, { at, kind: 'full-disk' }) });
    const save = () => saveTextFile('p', 'a.txt', 'new text', file, 'autosave');
    const saved = await save().catch(() => null);
    provideServices(services);
    if (!saved) {
      failures++;
      expect(await stored()).toBe('old text');
      await save();
    }
    expect(await stored()).toBe('new text');
  }
  expect(failures).toBeGreaterThan(2);
});
