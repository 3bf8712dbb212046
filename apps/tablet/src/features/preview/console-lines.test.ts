import type { PreviewEntry } from '@coilpad/contracts';
import { addEntries, MAX_LINES } from './console-lines';

const entry = (text: string, level: PreviewEntry['level'] = 'log') => ({
  level,
  text,
  source: null,
});

test('a repeated message is counted, across batches too', () => {
  const lines = addEntries(addEntries([], [entry('a'), entry('a')]), [entry('a'), entry('b')]);
  expect(lines.map(({ text, count }) => `${count} ${text}`)).toEqual(['3 a', '1 b']);
});

test('a flood keeps its newest lines and the error before it', () => {
  const flood = Array.from({ length: 2000 }, (_, index) => entry(`${index}`));
  const lines = addEntries([], [entry('broken', 'error'), ...flood]);
  expect(lines).toHaveLength(MAX_LINES);
  expect([lines[0]!.text, lines.at(-1)!.text]).toEqual(['broken', '1999']);
});
