import fc from 'fast-check';
import { readTable } from './table';

function grid(text: string) {
  const { columns, rows } = readTable(text);
  return [columns.map(({ name }) => name), ...rows];
}

test.each([
  ['commas', 'item,price\ntea,"1,5"\ncake,"2,25"\n'],
  ['semicolons and decimal commas', 'item;price\ntea;1,5\ncake;2,25'],
  ['a space before each quote', 'item,price\ntea, "1,5"\ncake, "2,25"\n'],
  ['tabs', 'item\tprice\ntea\t1,5\ncake\t2,25\n'],
  ["Excel's separator line", 'sep=;\nitem;price\ntea;1,5\ncake;2,25\n'],
  ['a title and empty rows', 'Prices, in euros;\n\nitem;price\ntea;1,5\n;\ncake;2,25\n\n'],
])('a table with %s reads the same', (_, text) => {
  expect(grid(text)).toEqual([
    ['item', 'price'],
    ['tea', '1,5'],
    ['cake', '2,25'],
  ]);
  expect(readTable(text)).toMatchObject({
    cut: false,
    misquotedRow: null,
    columns: [{ numeric: false }, { numeric: true }],
  });
});

test('quoted values come back exactly, whichever separators they hold', () => {
  const value = fc.string({ unit: fc.constantFrom(...'a1,;\t"\n ') }).map((text) => `v${text}`);
  const rows = fc.array(fc.tuple(value, value, value), { minLength: 2 });
  fc.assert(
    fc.property(rows, fc.constantFrom(',', ';', '\t'), (values, separator) => {
      const quoted = (text: string) => `"${text.replaceAll('"', '""')}"`;
      expect(grid(values.map((row) => row.map(quoted).join(separator)).join('\n'))).toEqual(values);
    }),
    { seed: 5, numRuns: 300 },
  );
});

test('an unclosed quote and a cut are reported, and a chosen separator wins', () => {
  expect(readTable('a,b\n1,2\n\n3,"4\n5,6\n').misquotedRow).toBe(2);
  expect(readTable(`a,b\n${'1,2\n'.repeat(10_000)}`).cut).toBe(false);
  expect(readTable(`a,b\n${'1,2\n'.repeat(10_001)}`).cut).toBe(true);
  expect(readTable('price\n1,5\n', ';').rows).toEqual([['1,5']]);
});
