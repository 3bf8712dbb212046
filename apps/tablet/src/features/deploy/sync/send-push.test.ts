import fc from 'fast-check';
import { startGitHubServer, type GitHubServer } from '../../../../../../test/servers/github/server';
import {
  createSyncedProject,
  type SyncedProject,
} from '../../../../../../test/servers/github/synced-project';
import { projectDataFolder } from '../../../services';
import { baseName } from '../../files';
import { invalidateBlobIds } from './blob-ids';

let github: GitHubServer;
let project: SyncedProject;
const remote = (branch = 'main') => github.repos.checkOut(project.name, branch);

beforeAll(async () => void (github = await startGitHubServer()));
beforeEach(async () => void (project = await createSyncedProject(github)));
afterAll(() => github.close());

test('after every push, git finds no fault and a clone equals the project', async () => {
  // Around `/` in byte order, and a pair that UTF-16 and UTF-8 order differently.
  const name = fc.constantFrom(
    'a',
    'a',
    'a.b',
    'a-b',
    'a0',
    'a b',
    'B',
    'été',
    'Ａ',
    '🙂',
    'constructor',
  );
  const path = fc.oneof(
    ...[2, 2, 9].map((maxLength) => fc.array(name, { minLength: 1, maxLength })),
  );
  const content = fc.oneof(
    fc.constant(new Uint8Array()),
    fc.uint8Array({ maxLength: 3000, size: 'max' }),
  );
  const round = fc.record({
    writes: fc.array(fc.tuple(path, content), { minLength: 1, maxLength: 25, size: 'max' }),
    deletions: fc.array(fc.nat(), { maxLength: 4 }),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(round, { minLength: 3, maxLength: 4 }), async (rounds) => {
      project = await createSyncedProject(github);
      for (const { writes, deletions } of rounds) {
        const existing = Object.keys(await project.contents());
        for (const index of existing.length > 0 ? deletions : []) {
          await project.edit({ [existing[index % existing.length]]: null });
        }
        for (const [names, bytes] of writes) {
          const target = names.join('/');
          const inTheWay = Object.keys(await project.contents()).find((file) =>
            target.startsWith(`${file}/`),
          );
          await project.edit({ [inTheWay ?? target]: null });
          await project.edit({ [target]: bytes });
        }
        await project.push();
        expect(github.repos.checkOut(project.name, 'main', 'hex')).toEqual(
          await project.contents('hex'),
        );
      }
      expect(github.repos.git(project.name, 'rev-list', '--count', 'main')).toBe(
        `${rounds.length}`,
      );
    }),
    { seed: 8, numRuns: 8 },
  );
});

test('secrets, inputs and litter go only when ticked; .git and .packages never go', async () => {
  const held = {
    '.DS_Store': 'litter',
    '.env': 'environment',
    '.env 2': 'environment',
    'prod.env.bak': 'environment',
    'app/.env.local': 'environment',
    deploy_key: 'key',
    'inputs/data.csv': 'input',
    'lib/__pycache__/a.pyc': 'cache',
    'server.PEM': 'key',
  };
  const never = ['.git/config', 'vendor/.GIT/HEAD', 'sub/.git', '.packages/six.py'];
  const plain = { '.env.example': 'x', 'id_rsa.pub': 'x', 'lib/inputs/a.py': 'x' };
  await project.edit(
    Object.fromEntries([...Object.keys(held), ...never].map((path) => [path, 'x'])),
  );
  await project.edit({
    ...plain,
    deploy_key: ['-----BEGIN', 'OPENSSH PRIVATE', 'KEY-----'].join(' '),
  });

  const { uploads } = await project.review();
  expect(
    Object.fromEntries(uploads.flatMap(({ path, hold }) => (hold ? [[path, hold]] : []))),
  ).toEqual(held);
  await project.push({ ticked: ['inputs/data.csv', ...never] });
  expect(remote()).toEqual({ ...plain, 'inputs/data.csv': 'x' });
});

test('an ignored, held or oversized file is never deleted, and a tracked one is not ignored', async () => {
  await project.edit({
    'kept.log': '1',
    'same.log': '1',
    'big.bin': 'small',
    '.env': 'A=1',
    'gone.txt': '1',
  });
  await project.push({ ticked: ['.env'] });
  const ignoreFile = '\ufeff*.log\r\n';
  await project.edit({
    '.gitignore': ignoreFile,
    'kept.log': '2',
    'new.log': '2',
    'NEW.LOG': '2',
    'big.bin': new Uint8Array(50 * 1024 * 1024 + 1),
    '.env': 'A=secret',
    'gone.txt': null,
  });
  expect(await project.review()).toMatchObject({
    deletions: ['gone.txt'],
    skipped: [{ path: 'big.bin', reason: 'Larger than 50 MB' }],
    ignoredCount: 1,
  });
  await project.push();
  expect(remote()).toEqual({
    '.gitignore': ignoreFile,
    'kept.log': '2',
    'same.log': '1',
    'NEW.LOG': '2',
    'big.bin': 'small',
    '.env': 'A=1',
  });
});

test('a first push keeps what only the branch has, for good, and marks what it would replace', async () => {
  github.repos.commit(project.name, {
    'README.md': 'theirs',
    'main.py': 'theirs',
    'same.py': 's',
    'docs/a.md': 'a',
  });
  await project.edit({ 'main.py': 'mine!!', 'same.py': 's', docs: 'a file' });
  expect(await project.review()).toMatchObject({
    uploads: [{ path: 'main.py', status: 'changed', replaces: true }],
    deletions: [],
    skipped: [{ path: 'docs', reason: 'The branch has a folder named “docs”' }],
  });
  await project.push();
  await project.edit({ 'same.py': null, 'main.py': 'again' });
  expect((await project.review()).uploads).toMatchObject([{ replaces: false }]);
  await project.push();
  expect(remote()).toEqual({ 'README.md': 'theirs', 'main.py': 'again', 'docs/a.md': 'a' });
});

test('names match whichever way their accents are stored', async () => {
  const decomposed = (text: string) => text.normalize('NFD');
  github.repos.commit(project.name, { 'été/café.txt': 'same', [decomposed('noël/a.txt')]: 'old' });
  await project.edit({
    [decomposed('été/café.txt')]: 'same',
    [decomposed('été/thé.txt')]: 'new',
    'noël/a.txt': 'new',
  });
  await project.push();
  expect(remote()).toEqual({
    'été/café.txt': 'same',
    'été/thé.txt': 'new',
    [decomposed('noël/a.txt')]: 'new',
  });
});

test('a new branch starts at the last synced commit, or else at the default branch, in six requests', async () => {
  github.repos.commit(project.name, { 'a.txt': 'a' });
  await project.edit({ 'b.txt': 'b' });
  github.requests.length = 0;
  await project.push({ branch: 'first' });
  expect(github.requests).toHaveLength(6);
  expect(remote('first')).toEqual({ 'a.txt': 'a', 'b.txt': 'b' });

  await project.push();
  const theirs = github.repos.commit(project.name, { 'b.txt': 'theirs' });
  await project.edit({ 'c.txt': 'c' });
  await expect(project.push()).rejects.toThrow('Remote has new commits');
  await project.push({ branch: 'second' });
  expect(remote('second')).toEqual({ 'a.txt': 'a', 'b.txt': 'b', 'c.txt': 'c' });
  expect(github.repos.head(project.name, 'second^')).toBe(github.repos.head(project.name, 'main^'));
  expect(github.repos.head(project.name)).toBe(theirs);
});

test('a file that appears after the review does not go unseen', async () => {
  await project.edit({ 'a.txt': 'a' });
  const afterReview = () => project.edit({ 'surprise.txt': 's' });
  await expect(project.push({ afterReview })).rejects.toThrow(/just changed/);
  expect(github.repos.head(project.name)).toBeNull();
});

test('skips a new file whose path differs from a remote path only by letter case', async () => {
  github.repos.commit(project.name, { 'README.md': 'theirs' });
  await project.edit({ 'readme.md': 'mine' });
  expect(await project.review()).toMatchObject({
    uploads: [],
    skipped: [{ path: 'readme.md', reason: expect.stringContaining('“README.md”') }],
  });
});

test('pushes a case-only rename', async () => {
  await project.edit({ 'Main.py': 'a' });
  await project.push();
  await project.edit({ 'Main.py': null, 'main.py': 'a' });
  await project.push();
  expect(remote()).toEqual({ 'main.py': 'a' });
});

describe('the blob id cache', () => {
  async function listFilesReadByReview() {
    const readSpy = jest.spyOn(project.files, 'read');
    await project.review();
    return readSpy.mock.calls
      .map(([path]) => baseName(path))
      .filter((name) => name.endsWith('.py'))
      .sort();
  }

  beforeEach(async () => {
    await project.edit({ 'a.py': 'a', 'b.py': 'b' });
    await project.push();
    await project.review();
  });

  test('limits hashing to modified files', async () => {
    await project.edit({ 'b.py': 'c' });
    expect(await listFilesReadByReview()).toEqual(['b.py']);
  });

  test('is cleared by a change to unknown paths', async () => {
    invalidateBlobIds({ kind: 'unknown', projectId: project.name });
    expect(await listFilesReadByReview()).toEqual(['a.py', 'b.py']);
  });
});

test('a push that landed unnoticed is recognised at the next review', async () => {
  await project.edit({ 'a.txt': 'a' });
  await project.push();
  await project.edit({ 'b.txt': 'b' });
  const { commit } = await project.send();
  await project.edit({ 'b.txt': null });
  expect(await project.review()).toMatchObject({
    base: { isBehind: false, baseline: { commit } },
    deletions: ['b.txt'],
  });
});

test('a damaged baseline file deletes nothing, and a newer one is left alone', async () => {
  await project.edit({ 'a.txt': 'a', 'b.txt': 'b' });
  await project.push();
  await project.edit({ 'b.txt': null });
  const store = (text: string) =>
    project.files.write(
      `${projectDataFolder(project.name)}/deploy/baselines.json`,
      new Uint8Array(Buffer.from(text)),
    );
  await store('{"version":1,"basel');
  expect((await project.review()).deletions).toEqual([]);
  await store('{"version":2}');
  await expect(project.review()).rejects.toThrow(/newer version/);
});
