import fc from 'fast-check';
import { detectIndentUnit, fitBlock } from './indentation';
import { followCursor, minimalChanges } from './minimal-changes';

test('minimal changes rebuild the new text, split no character and keep the cursor inside it', () => {
  const text = fc.string({ unit: fc.constantFrom('a', 'b', ' ', '\n', '🙂', '🙃'), maxLength: 40 });
  fc.assert(
    fc.property(text, text, fc.nat(), (before, after, place) => {
      const changes = minimalChanges(before, after);
      const rebuilt = changes.reduceRight(
        (result, [from, to, insert]) => result.slice(0, from) + insert + result.slice(to),
        before,
      );
      expect(rebuilt).toBe(after);
      expect(changes.every(([, , insert]) => insert.isWellFormed())).toBe(true);
      expect(followCursor(before, changes, place % (before.length + 1))).toBeLessThanOrEqual(
        after.length,
      );
    }),
    { seed: 4, numRuns: 500 },
  );
});

test('reformatting a large file changes only what differs', () => {
  const before = Array.from(
    { length: 10_000 },
    (_, number) => `def f${number}():\n  return 'a'\n`,
  ).join('');
  const changes = minimalChanges(before, before.replaceAll("'", '"'));
  expect(Math.max(...changes.map(([from, to]) => to - from))).toBeLessThanOrEqual(3);
});

test('a cursor inside a reformatted stretch stays in its word', () => {
  expect(followCursor('f(a,total)', [[0, 10, 'f(\n  a,\n  total,\n)']], 6)).toBe(
    'f(\n  a,\n  to'.length,
  );
});

test.each([
  ['if a:\n  b(1,\n    2)\nif c:\n\n  d', '  '],
  ['a {\n\tb\n}', '\t'],
  ['x = 1\n   y', null],
])('the indent unit of %j is %j', (text, unit) =>
  expect(detectIndentUnit(text.split('\n'))).toBe(unit),
);

test.each([
  ['    ', '', '  if a:\n    b\n\n  c', 'if a:\n        b\n\n    c'],
  ['', '    rest', 'a\nb\n', '    a\n    b\n'],
  ['    ', 'rest', 'a\n', 'a\n    '],
  ['x =', '', ' 1', ' 1'],
])('between %j and %j, %j becomes %j', (before, after, block, fitted) => {
  expect(fitBlock(block, { before, after, unit: '    ', literalLines: new Set() })).toBe(fitted);
});
