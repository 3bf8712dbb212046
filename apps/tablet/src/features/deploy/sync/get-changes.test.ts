import { git, type Edits } from '../../../../../../test/servers/github/git';
import { startGitHubServer, type GitHubServer } from '../../../../../../test/servers/github/server';
import {
  createSyncedProject,
  type SyncedProject,
} from '../../../../../../test/servers/github/synced-project';
import { projectDataFolder } from '../../../services';

let github: GitHubServer;
let project: SyncedProject;

const lines = (text: string) => [...text].map((line) => `${line}\r\n`).join('');
const kept = async () =>
  Object.values(await project.contents('utf8', projectDataFolder(project.name)));

async function diverge(base: Edits, mine: Edits, theirs: Edits) {
  await project.edit(base);
  await project.push();
  await project.edit(mine);
  github.repos.commit(project.name, theirs);
}

async function expectBothSidesToHold(contents: Record<string, string>) {
  expect(await project.contents()).toEqual(contents);
  await project.push();
  expect(github.repos.checkOut(project.name)).toEqual(contents);
}

beforeAll(async () => void (github = await startGitHubServer()));
beforeEach(async () => void (project = await createSyncedProject(github)));
afterAll(() => github.close());

test('keeps both sides of changes that do not clash', async () => {
  await diverge(
    {
      'both.py': lines('abcde'),
      'my-gone': '1',
      'their-gone/a': 'deleted there',
      theirs: 'replaced',
      'Case/a': 'c',
      swap: 'f',
    },
    { 'both.py': lines('Abcde'), 'my-gone': null, mine: 'new' },
    {
      'both.py': lines('abcdE'),
      'their-gone': null,
      theirs: 'edited',
      Case: null,
      'case/a': 'c',
      swap: null,
      'swap/inside': '',
    },
  );
  github.repos.commit(project.name, { 'their-gone': 'now a file' });
  await project.getChanges();
  expect(await kept()).toEqual(
    expect.arrayContaining([lines('Abcde'), 'deleted there', 'replaced']),
  );
  await expectBothSidesToHold({
    'both.py': lines('AbcdE'),
    'case/a': 'c',
    mine: 'new',
    'swap/inside': '',
    'their-gone': 'now a file',
    theirs: 'edited',
  });
});

test('case 30: resolves each conflict as mine, theirs or both, and loses no version', async () => {
  const each = (text: string) => ({
    'mine.py': lines(text),
    'theirs.py': lines(text),
    'both.py': lines(text),
    logo: `\0${text}`,
  });
  await diverge(
    { ...each('abcde'), 'i-deleted': '1', 'they-deleted': '1' },
    { ...each('AbMde'), 'i-deleted': null, 'they-deleted': 'mine' },
    { ...each('abTdE'), 'i-deleted': 'theirs', 'they-deleted': null },
  );
  await project.getChanges({
    'mine.py': 'mine',
    'theirs.py': 'theirs',
    'both.py': 'both',
    logo: 'theirs',
    'i-deleted': 'theirs',
    'they-deleted': 'mine',
  });
  expect(await kept()).toEqual(expect.arrayContaining([lines('AbMde'), '\0AbMde']));
  await expectBothSidesToHold({
    'mine.py': lines('AbMdE'),
    'theirs.py': lines('AbTdE'),
    'both.py': lines('AbMdE'),
    'both (theirs).py': lines('abTdE'),
    logo: '\0abTdE',
    'i-deleted': 'theirs',
    'they-deleted': 'mine',
  });
});

test('changes nothing after a cancel, a damaged download or an edit in the meantime', async () => {
  await diverge({ a: '1', b: '1' }, { a: 'mine' }, { a: 'theirs', b: '2' });
  expect(await project.getChanges(null)).toBeNull();
  github.interceptOnce(/git\/blobs/, () => ({ status: 200, body: 'theirZ' }));
  await expect(project.getChanges()).rejects.toThrow(/arrived damaged/);
  await expect(
    project.getChanges({ a: 'theirs' }, () => project.edit({ b: 'typed' })),
  ).rejects.toThrow(/“b” changed/);
  expect(await project.contents()).toEqual({ a: 'mine', b: 'typed' });
  expect((await project.review()).base.isBehind).toBe(true);
});

test('names what a project cannot hold, and never deletes it from the branch', async () => {
  const theirs = { 'README.md': 'upper', 'a:b.txt': 'colon', '.DS_Store': 'litter' };
  await diverge({ 'readme.md': 'lower' }, { 'new.py': '' }, theirs);
  const received = await project.getChanges();
  expect(received?.skipped.map(({ path }) => path).sort()).toEqual(['README.md', 'a:b.txt']);
  await project.push();
  expect(github.repos.checkOut(project.name)).toEqual({
    ...theirs,
    'readme.md': 'lower',
    'new.py': '',
  });
});

test('applies a remote case-only rename and keeps the local changes under it', async () => {
  await diverge(
    { 'Lib/Tools.py': lines('abcde'), 'Lib/same.py': 's' },
    { 'Lib/Tools.py': lines('Abcde'), 'Lib/mine.py': 'm' },
    { Lib: null, 'lib/tools.py': lines('abcdE'), 'lib/same.py': 's', 'lib/theirs.py': 't' },
  );
  await project.getChanges();
  await expectBothSidesToHold({
    'lib/tools.py': lines('AbcdE'),
    'lib/same.py': 's',
    'lib/mine.py': 'm',
    'lib/theirs.py': 't',
  });
});

test('keeps a local case-only rename and applies the remote changes under it', async () => {
  await diverge(
    { 'Lib/Tools.py': lines('abcde') },
    { Lib: null, 'lib/tools.py': lines('Abcde') },
    { 'Lib/Tools.py': lines('abcdE'), 'Lib/theirs.py': 't' },
  );
  await project.getChanges();
  await expectBothSidesToHold({ 'lib/tools.py': lines('AbcdE'), 'lib/theirs.py': 't' });
});

test('adds a remote file to a local directory whose name is in NFD form', async () => {
  const directory = 'été'.normalize('NFD');
  await diverge({ [`${directory}/a`]: 'a' }, {}, { 'été/b': 'b' });
  await project.getChanges();
  expect(await project.contents()).toEqual({ [`${directory}/a`]: 'a', [`${directory}/b`]: 'b' });
});

test('aborts if a path created during the prompt collides by letter case', async () => {
  await diverge({ a: 'a' }, {}, { 'docs/b': 'b' });
  const createCollision = () => project.edit({ 'Docs/c': 'c' });
  await expect(project.getChanges({}, createCollision)).rejects.toThrow('“docs/b” changed');
  expect(await project.contents()).toEqual({ a: 'a', 'Docs/c': 'c' });
});

test('keeps a file that the remote renamed to an invalid name', async () => {
  await diverge({ 'notes.txt': 'text' }, {}, { 'notes.txt': null, 'notes: old.txt': 'text' });
  expect(await project.getChanges()).toMatchObject({ skipped: [{ path: 'notes: old.txt' }] });
  expect(await project.contents()).toEqual({ 'notes.txt': 'text' });
});

test('keeps a file that the remote replaced with a symbolic link', async () => {
  await project.edit({ 'a.py': 'a' });
  await project.push();
  github.repos.commit(project.name, {}, (workTree) => {
    const blobId = git(workTree, 'rev-parse', ':a.py');
    git(workTree, 'update-index', '--cacheinfo', `120000,${blobId},a.py`);
  });
  expect(await project.getChanges()).toMatchObject({ skipped: [{ path: 'a.py' }] });
  expect(await project.contents()).toEqual({ 'a.py': 'a' });
});

test('keeps a directory that the remote replaced with a submodule', async () => {
  const contents = { 'vendor/a.py': 'a', 'vendor/b.py': 'b' };
  await project.edit(contents);
  await project.push();
  github.repos.commit(project.name, { vendor: null }, (workTree) => {
    git(workTree, 'update-index', '--add', '--cacheinfo', `160000,${'a'.repeat(40)},vendor`);
  });
  expect(await project.getChanges()).toMatchObject({ skipped: [{ path: 'vendor' }] });
  expect(await project.contents()).toEqual(contents);
});

test.each([
  ['move', 'deleted-2'],
  ['replace', 'added-2'],
  ['replace', 'merged.py'],
  ['replace', 'baselines.json'],
] as const)('a retry completes the merge after files.%s fails on %s', async (method, fileName) => {
  await diverge(
    { 'merged.py': lines('abcde'), 'deleted-1': 'a', 'deleted-2': 'b' },
    { 'merged.py': lines('Abcde') },
    {
      'merged.py': lines('abcdE'),
      'deleted-1': null,
      'deleted-2': null,
      'added-1': 'c',
      'added-2': 'd',
    },
  );
  const original = project.files[method];
  const spy = jest
    .spyOn(project.files, method)
    .mockImplementation((from, to) =>
      to.endsWith(fileName) ? Promise.reject(new Error('Disk full.')) : original(from, to),
    );
  await expect(project.getChanges()).rejects.toThrow('Disk full.');
  spy.mockRestore();

  await project.getChanges();
  await expectBothSidesToHold({ 'merged.py': lines('AbcdE'), 'added-1': 'c', 'added-2': 'd' });
});

test('counts the changed and the deleted files', async () => {
  await diverge({ a: 'a', b: 'b' }, {}, { a: null, b: 'B' });
  expect(await project.getChanges()).toMatchObject({ fileCount: 2, deletedCount: 1 });
});

test('counts the files of a renamed directory', async () => {
  await diverge({ 'Lib/a': 'a', 'Lib/b': 'b' }, {}, { Lib: null, 'lib/a': 'a', 'lib/b': 'b' });
  expect(await project.getChanges()).toMatchObject({ fileCount: 2, deletedCount: 0 });
});

test('uses the baseline of a merged topic branch as the merge base', async () => {
  await project.edit({ 'a.py': '1' });
  await project.push();
  await project.edit({ 'a.py': '2', 'draft.py': 'd' });
  await project.push({ branch: 'topic' });
  github.repos.git(project.name, 'update-ref', 'refs/heads/main', 'topic');
  github.repos.commit(project.name, { 'b.py': 'b' });
  await project.edit({ 'a.py': '3', 'draft.py': null });
  await project.getChanges();
  await expectBothSidesToHold({ 'a.py': '3', 'b.py': 'b' });
});

test('a rewritten history deletes nothing here', async () => {
  await project.edit({ 'work.py': 'hours' });
  await project.push();
  github.repos.commit(project.name, { 'work.py': null, 'README.md': 'fresh' }, (folder) =>
    git(folder, 'checkout', '--orphan', 'restart'),
  );
  await project.getChanges();
  await expectBothSidesToHold({ 'work.py': 'hours', 'README.md': 'fresh' });
});

test('many files come in one archive, and those it drops or alters are fetched exactly', async () => {
  const contents = {
    ...Object.fromEntries(
      Array.from({ length: 40 }, (_, index) => [`src/é${index}.py`, `n = ${index}\n`]),
    ),
    '.gitattributes': 'hidden.txt export-ignore\nstamp.txt export-subst\n',
    'hidden.txt': 'not in the archive',
    'stamp.txt': '$Format:%H$',
  };
  github.repos.commit(project.name, contents);
  github.requests.length = 0;
  await project.getChanges();
  expect(await project.contents()).toEqual(contents);
  expect(github.requests.filter(({ line }) => line.includes('git/blobs'))).toHaveLength(2);
});
