import {
  bytesOf,
  readContent,
  readContents,
  writeContents,
} from '../../../../../../test/fakes/folder-contents';
import { installTestServices } from '../../../../../../test/fakes/services';
import { confirm } from '../../../components';
import { getServices, projectDataFolder, projectFolder } from '../../../services';
import { askDelete } from '../entry-actions';
import { createFile, deleteEntry, destroyEntry, moveEntry } from '../operations';
import { writeFile } from '../writing';
import { deleteOrphanedVersions, fitsInRecentlyDeleted, pruneHistory } from './budget';
import { listVersions, versionLocation } from './history';
import { listDeleted } from './recently-deleted';
import { restoreDeleted, restoreVersion } from './restoring';
import { KEEPING_BUDGET_BYTES, versionsOverBudget, type WriteReason } from './versions';

jest.mock('../../../components/overlays/confirm');

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;
const START = { 'main.py': 'first', 'data/a.csv': '\xef\xbb\xbfa\r\n', 'data/b.bin': '\0\xff' };

let now: number;
const contents = () => readContents(projectFolder('p'));
const write = (text: string, reason: WriteReason = 'autosave', path = 'main.py') =>
  writeFile('p', path, bytesOf(text), reason);

async function history(path = 'main.py') {
  const versions = await listVersions('p', path);
  return Promise.all(versions.map((version) => readContent(versionLocation('p', version))));
}

beforeEach(() => {
  now = Date.UTC(2030, 0, 1);
  jest.spyOn(Date, 'now').mockImplementation(() => now);
  installTestServices();
  return writeContents(projectFolder('p'), START);
});

afterEach(() => jest.restoreAllMocks());

describe('history', () => {
  test('keeps the first version, one every few minutes, and one before a big loss or a replace', async () => {
    await write('second');
    await write('third');
    now += 3 * MINUTE;
    await write('fourth');
    await write('5');
    await write('by the model', 'ai');
    await write('by the model, edited');
    expect(await history()).toEqual(['by the model', '5', 'fourth', 'third', 'first']);
  });

  test('a restore keeps what it replaces', async () => {
    await write('second');
    await restoreVersion('p', (await listVersions('p', 'main.py'))[0]!);
    expect(await contents()).toEqual(START);
    expect(await history()).toEqual(['second', 'first']);
  });

  test('follows a rename, and joins that of an earlier file at the new path', async () => {
    await write('x', 'ai', 'data/b.bin');
    await deleteEntry('p', 'data/b.bin');
    now += MINUTE;
    await write('second');
    await moveEntry('p', 'main.py', 'data/b.bin');
    await moveEntry('p', 'data', 'old');
    expect(await history('old/b.bin')).toEqual(['first', '\0\xff']);
    expect(await history()).toEqual([]);
  });

  test('over budget, the oldest autosaves go first and the last of each kind stays', () => {
    const reasons = ['ai', 'autosave', 'autosave', 'replace', 'autosave'] as const;
    const versions = reasons.map((reason, replacedAt) => ({
      path: 'a',
      size: 10,
      reason,
      replacedAt,
    }));
    const dropped = (room: number) => versionsOverBudget(versions, room).map((v) => v.replacedAt);
    expect([50, 45, 30, 0].map(dropped)).toEqual([[], [1], [1, 2], [1, 2, 0]]);
  });
});

describe('Recently deleted', () => {
  test('case 3: a deleted folder returns byte for byte until its 30 days are up', async () => {
    await deleteEntry('p', 'data');
    await deleteEntry('p', 'main.py');
    expect(await contents()).toEqual({});
    now += 30 * DAY;
    const folder = (await listDeleted('p')).find(({ kind }) => kind === 'folder')!;
    expect(folder).toMatchObject({ path: 'data', fileCount: 2, size: 8 });
    await restoreDeleted('p', folder);
    expect(await contents()).toEqual({ ...START, 'main.py': undefined });

    now += MINUTE;
    expect(await listDeleted('p')).toEqual([]);
    expect(await readContents(projectDataFolder('p'))).toEqual({});
  });

  test('a restore replaces nothing that has taken its name or its folder’s', async () => {
    const file = await deleteEntry('p', 'main.py');
    const nested = await deleteEntry('p', 'data/a.csv');
    await deleteEntry('p', 'data');
    await createFile('p', 'Main.py');
    await createFile('p', 'data');
    expect(await restoreDeleted('p', file)).toBe('main 2.py');
    expect(await restoreDeleted('p', nested)).toBe('data 2/a.csv');
  });

  test('an item with a damaged note hides no other, and can itself be restored', async () => {
    const { id } = await deleteEntry('p', 'data/b.bin');
    now += MINUTE;
    await deleteEntry('p', 'main.py');
    await writeContents(`${projectDataFolder('p')}/deleted/${id}`, { 'note.json': '{"vers' });
    const items = await listDeleted('p');
    expect(items.map(({ path }) => path)).toEqual(['main.py', 'b.bin']);
    await restoreDeleted('p', items[1]!);
    expect(await contents()).toHaveProperty(['b.bin'], '\0\xff');
  });

  test('a delete on a full disk offers a permanent delete', async () => {
    const error = Object.assign(new Error('ENOSPC'), { code: 'no-space' });
    jest.spyOn(getServices().files, 'write').mockRejectedValue(error);
    jest.mocked(confirm).mockResolvedValue(true);
    await askDelete('p', 'data');
    expect(jest.mocked(confirm).mock.lastCall![0].message).toMatch(/too full.*permanent/);
    expect(await contents()).toEqual({ 'main.py': 'first' });
  });

  test('a permanent delete removes the history of its files', async () => {
    await write('x', 'ai', 'data/a.csv');
    await destroyEntry('p', 'data');
    await deleteOrphanedVersions('p', ['data']);
    expect(await history('data/a.csv')).toEqual([]);
  });

  test('a permanent delete keeps the history of a file that is still restorable', async () => {
    await write('x', 'ai', 'data/b.bin');
    await deleteEntry('p', 'data/b.bin');
    await destroyEntry('p', 'data');
    await deleteOrphanedVersions('p', ['data']);
    expect(await history('data/b.bin')).toEqual(['\0\xff']);
  });

  test('a permanent delete keeps the history of a new file at the same path', async () => {
    await write('second');
    await deleteOrphanedVersions('p', ['main.py']);
    expect(await history()).toEqual(['first']);
  });

  test.each([
    { days: 29, expectedCount: 1 },
    { days: 31, expectedCount: 0 },
  ])(
    'over budget, a file deleted $days days ago keeps $expectedCount versions',
    async ({ days, expectedCount }) => {
      const { files } = getServices();
      await write('second');
      await deleteEntry('p', 'main.py');
      const entries = await files.walk(`${projectDataFolder('p')}/history/v1`);
      const oversized = entries.map((entry) => ({ ...entry, size: KEEPING_BUDGET_BYTES + 1 }));
      jest.spyOn(files, 'walk').mockResolvedValueOnce(oversized);
      now += days * DAY;
      await pruneHistory('p');
      expect(await history()).toHaveLength(expectedCount);
    },
  );

  test('a full budget thins history and admits no more, but takes no deleted item', async () => {
    const { files } = getServices();
    const large = {
      path: 'large',
      kind: 'file',
      size: KEEPING_BUDGET_BYTES,
      modifiedAt: 0,
    } as const;
    await write('second');
    now += 3 * MINUTE;
    await write('third');
    expect(await fitsInRecentlyDeleted('p', 'main.py')).toBe(true);

    jest.spyOn(files, 'walk').mockResolvedValueOnce([large]);
    await deleteEntry('p', 'data');
    await pruneHistory('p');
    expect(await history()).toEqual(['second']);
    expect(await listDeleted('p')).toHaveLength(1);
    expect(await fitsInRecentlyDeleted('p', 'main.py')).toBe(false);
  });
});
