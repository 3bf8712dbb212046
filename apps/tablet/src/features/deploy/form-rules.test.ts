import fc from 'fast-check';
import { tmpdir } from 'node:os';
import { tryGit } from '../../../../../test/servers/github/git';
import {
  branchProblem,
  messageProblem,
  parseRepoReference,
  repoNameProblem,
  suggestRepoName,
} from './form-rules';

test('a branch name is accepted exactly when git accepts it', () => {
  const piece = fc.oneof(
    { weight: 5, arbitrary: fc.constantFrom('a', 'é', '#', '/', '.', '-', '.lock') },
    { weight: 1, arbitrary: fc.constantFrom(' ', '~', '*', '\\', 'a@{', 'HEAD', '\n') },
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 4 }), (pieces) => {
      const name = pieces.join('');
      const isAcceptedByGit = tryGit(tmpdir(), 'check-ref-format', '--branch', name) !== null;
      expect(branchProblem(name) === null).toBe(isAcceptedByGit);
    }),
    { seed: 8 },
  );
});

test('a commit message has 1 to 200 characters, and an emoji is one', () => {
  expect(messageProblem(' \n')).toBe('Enter a commit message.');
  expect(messageProblem('🙂'.repeat(200))).toBeNull();
  expect(messageProblem('x'.repeat(201))).toMatch(/This one has 201/);
});

test('a project name becomes a repository name that GitHub would not alter', () => {
  expect(suggestRepoName('Données (Q1) 2')).toBe('Donnees-Q1-2');
  expect(['a b', '..', 'a.git', '', 'my-app.js'].filter((name) => !repoNameProblem(name))).toEqual([
    'my-app.js',
  ]);
});

test.each([
  ['me/app', 'me/app'],
  ['https://github.com/me/app.js/tree/main?x=1', 'me/app.js'],
  ['git@github.com:me/app.git', 'me/app'],
  ['https://example.com/me/app', null],
  ['app', null],
])('%s names the repository %s', (text, repo) => {
  expect(parseRepoReference(text)).toBe(repo);
});
