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

test('settles each clash as mine, theirs or both, and loses no version', async () => {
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
