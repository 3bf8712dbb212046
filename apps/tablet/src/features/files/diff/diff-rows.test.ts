import fc from 'fast-check';
import { diffRows } from './diff-rows';

test('a change shows with three lines around it, and the rest folds away', () => {
  const before = Array.from({ length: 20 }, (_, index) => `line ${index + 1}\n`).join('');
  const rows = diffRows(before, before.replace('line 10\n', 'ten\nand more\n'));
  expect(rows.filter(({ kind }) => kind !== 'same')).toEqual([
    { kind: 'gap', count: 6 },
    { kind: 'removed', text: 'line 10', oldNumber: 10 },
    { kind: 'added', text: 'ten', newNumber: 10 },
    { kind: 'added', text: 'and more', newNumber: 11 },
    { kind: 'gap', count: 7 },
  ]);
});

test('applying the rows to the old text gives the new one', () => {
  const lines = fc.array(fc.constantFrom('a\n', 'a\n', 'b\n', '\n'), { size: 'medium' });
  fc.assert(
    fc.property(lines, lines, (before, after) => {
      const remaining = [...before];
      const rebuilt = diffRows(before.join(''), after.join('')).flatMap((row) => {
        if (row.kind === 'gap') return remaining.splice(0, row.count);
        if (row.kind !== 'added') expect(remaining.shift()).toBe(`${row.text}\n`);
        return row.kind === 'removed' ? [] : [`${row.text}\n`];
      });
      expect([...rebuilt, ...remaining]).toEqual(after);
    }),
    { seed: 5 },
  );
});

test('a row of CRLF text has no line ending', () => {
  expect(diffRows('a\r\n', 'b\r\n')).toMatchObject([{ text: 'a' }, { text: 'b' }]);
});
