import fc from 'fast-check';
import { acceptableName, freeName, nameProblem } from './names';
import { isSystemLitter, pathAfterMove } from './paths';

test.each([
  ['  ', /Enter a name/],
  ['..', /cannot be “\.\.”/],
  ['a/b', /cannot contain \//],
  ['a\\b', /cannot contain \//],
  ['12:30.txt', /cannot contain \//],
  ['a\tb', /control characters/],
  ['é'.repeat(128), /too long/],
  ['MAIN.py', /“main.py” already exists/],
  ['CAFE\u0301', /“café” already exists/],
])('the name %j is refused by cause', (name, cause) => {
  expect(nameProblem(name, ['main.py', 'café'])).toMatch(cause);
});

test('a taken name gets a number before its extension', () => {
  expect(freeName('notes.txt', ['Notes.txt', 'notes 2.txt'])).toBe('notes 3.txt');
  expect(freeName('.env', ['.env'])).toBe('.env 2');
  expect(freeName('v1.0', ['v1.0'], 'folder')).toBe('v1.0 2');
  expect(freeName('cafe.txt', ['café.txt'])).toBe('cafe.txt');
});

test('any name from outside becomes one that can be used, even beside itself', () => {
  const outside = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ maxLength: 300, size: 'max' }),
  );
  fc.assert(
    fc.property(outside, (raw) => {
      const name = acceptableName(raw, 'Untitled');
      expect(nameProblem(freeName(name, [name]), [name])).toBeNull();
    }),
    { seed: 5, examples: [['x'.repeat(255)]] },
  );
});

test('a move takes along what a folder holds, but not a name that only starts the same', () => {
  expect(pathAfterMove('lib/a.py', 'lib', 'src/lib')).toBe('src/lib/a.py');
  expect(pathAfterMove('library/a.py', 'lib', 'src/lib')).toBe('library/a.py');
});

test('system litter is told from files that people keep', () => {
  const paths = ['__MACOSX/a', 'a/.DS_Store', 'a/._b', 'Thumbs.db', '.gitignore', '__init__.py'];
  expect(paths.filter((path) => !isSystemLitter(path))).toEqual(['.gitignore', '__init__.py']);
});
