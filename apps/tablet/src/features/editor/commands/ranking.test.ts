import { rankByLabel } from './ranking';

const rank = (labels: string[], typed: string) =>
  rankByLabel(
    labels.map((label) => ({ label })),
    typed,
  ).map(({ label }) => label);

test('a name beats a folder, and both beat scattered letters', () => {
  const paths = ['my_admin.py', 'main/util.py', 'domain.py', 'src/main.py', 'main.py', 'other.py'];
  expect(rank(paths, 'main')).toEqual([
    'main.py',
    'src/main.py',
    'domain.py',
    'main/util.py',
    'my_admin.py',
  ]);
});

test('letter case and Unicode form do not matter', () => {
  expect(rank(['Donne\u0301es.txt', 'data.txt'], 'DONNÉ')).toEqual(['Donne\u0301es.txt']);
});

test('nothing typed keeps the given order', () => {
  expect(rank(['long name', 'a'], ' ')).toEqual(['long name', 'a']);
});
