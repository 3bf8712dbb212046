import fc from 'fast-check';
import { nameKey, nameProblem, parentOf } from '../files';
import { planImport, type ImportEntry } from './import-plan';
import { MAX_BYTES, MAX_FILES } from './limits';

function entry(path: string, rest: Partial<ImportEntry> = {}): ImportEntry {
  const kind = path.endsWith('/') ? 'folder' : 'file';
  return { path, kind, size: 1, copyTo: () => Promise.resolve(), ...rest };
}

const plan = (...entries: (string | ImportEntry)[]) =>
  planImport(
    entries.map((each) => (typeof each === 'string' ? entry(each) : each)),
    { unwrap: true },
  );
const paths = (...entries: string[]) => plan(...entries).files.map(({ path }) => path);

test('exactly one wrapping folder comes off, litter aside', () => {
  expect(paths('repo-main/', 'repo-main/src/a.py', '.DS_Store')).toEqual(['src/a.py']);
  expect(paths('/', './', './a.py')).toEqual(['a.py']);
  expect(paths('src/a.py', 'tests/b.py')).toEqual(['src/a.py', 'tests/b.py']);
});

test('what cannot be kept is named, and never takes the place of another entry', () => {
  const { files, skipped } = plan(
    'README.md',
    'readme.md',
    'café.txt',
    'cafe\u0301.txt',
    'README.md/inside',
    'log 12:30.txt',
    entry('latest', { kind: 'link' }),
  );
  expect(files.map((file) => file.entry.path)).toEqual(['README.md', 'café.txt']);
  expect(skipped).toEqual([
    { path: 'readme.md', reason: '“readme.md” differs from “README.md” only by letter case.' },
    { path: 'café.txt', reason: 'Another entry is also named “café.txt”.' },
    { path: 'README.md/inside', reason: 'Another entry is also named “README.md”.' },
    { path: 'log 12:30.txt', reason: 'A name cannot contain / \\ or :' },
    { path: 'latest', reason: 'A project cannot hold a symbolic link.' },
  ]);
});

test.each(['../x', 'a/../../x', '/x', 'C:/x', '__MACOSX/../../x'])('%s refuses it all', (path) => {
  expect(() => plan('a.py', path)).toThrow(`leaves the project: “${path}”`);
});

test('the limits are exact, and litter does not count towards them', () => {
  const most = Array.from({ length: MAX_FILES }, (_, index) => `${index}.txt`);
  expect(paths(...most, '.DS_Store')).toHaveLength(MAX_FILES);
  expect(() => plan(...most, 'more.txt')).toThrow('more than 20,000 files');
  expect(plan(entry('a', { size: MAX_BYTES })).files).toHaveLength(1);
  expect(() => plan(entry('a', { size: MAX_BYTES }), 'b')).toThrow('more than 1 GB');
});

test('every file is either named as left out or given a good path of its own', () => {
  const name = fc.constantFrom('a', 'A', 'b', 'é', 'e\u0301', 'É', 'no:', ' ');
  const path = fc.array(name, { minLength: 1, maxLength: 3 }).map((names) => names.join('/'));
  fc.assert(
    fc.property(fc.array(path), (given) => {
      const { files, folders, skipped } = plan(...given);
      const all = [...folders, ...files.map((file) => file.path)];
      expect(files.length + skipped.length).toBe(given.length);
      expect(new Set(all.map(nameKey)).size).toBe(all.length);
      expect(['', ...folders]).toEqual(expect.arrayContaining(all.map(parentOf)));
      expect(all.flatMap((each) => each.split('/')).filter((n) => nameProblem(n, []))).toEqual([]);
    }),
    { seed: 5, numRuns: 300 },
  );
});
