import fc from 'fast-check';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { editFolder, git, gitBytes } from '../../../../../../test/servers/github/git';
import { createIgnoreTest } from './ignore-rules';

const folder = fc.array(fc.constantFrom('a', 'b', 'build', '[x]'), { maxLength: 3 });
const fileName = fc.constantFrom('x.log', 'Y.LOG', 'x.py', 'ab', '#n', 'é.txt', 'c d', '...');
const part = fc.constantFrom(
  ...['a', 'b', 'build', 'Build', '*', '**', '*.log', 'x.*', '?', 'a?', '[ab]', '[!a]', '\\[x\\]'],
  ...['x.py', '#n', '\\#n', 'é*', 'c d'],
);
const rule = fc
  .tuple(
    fc.constantFrom('', '', '!'),
    fc.constantFrom('', '', '/'),
    fc.oneof(...[1, 3].map((maxLength) => fc.array(part, { minLength: 1, maxLength }))),
    fc.constantFrom('', '', '/', ' '),
  )
  .map(([negation, anchor, parts, end]) => negation + anchor + parts.join('/') + end);
const project = fc.record({
  ignoreFiles: fc.array(
    fc.tuple(
      folder.map((names) => names.slice(1).join('/')),
      fc.array(rule, { maxLength: 5 }).map((rules) => rules.join('\n')),
    ),
    { minLength: 1, maxLength: 6 },
  ),
  paths: fc.array(
    fc.tuple(folder, fileName).map(([names, name]) => [...names, name].join('/')),
    { minLength: 20, maxLength: 20 },
  ),
});

test('leaves out exactly what git check-ignore does', () => {
  const overruled = {
    ignoreFiles: [
      ['', 'build/\n*.log'],
      ['a', '!build/'],
    ],
    paths: ['build/x.py', 'a/build/x.py', 'a/build/x.log', 'a/build/b/x.py'],
  };
  const projects = [overruled, ...fc.sample(project, { seed: 8, numRuns: 200 })];
  const root = mkdtempSync(join(tmpdir(), 'coilpad-ignore-'));
  try {
    git(root, 'init');
    git(root, 'config', 'core.ignoreCase', 'false');
    for (const [index, { ignoreFiles }] of projects.entries()) {
      editFolder(
        root,
        Object.fromEntries(ignoreFiles.map(([at, text]) => [`${index}/${at}/.gitignore`, text])),
      );
    }
    const all = projects.flatMap(({ paths }, index) => paths.map((path) => `${index}/${path}`));
    const byGit = new Set(
      gitBytes(root, ['check-ignore', '-z', '--stdin'], all.join('\0')).toString().split('\0'),
    );

    for (const [index, { ignoreFiles, paths }] of projects.entries()) {
      expect({
        ignoreFiles,
        ignored: paths.filter(createIgnoreTest(new Map(ignoreFiles))),
      }).toEqual({
        ignoreFiles,
        ignored: paths.filter((path) => byGit.has(`${index}/${path}`)),
      });
    }
  } finally {
    rmSync(root, { recursive: true });
  }
});
