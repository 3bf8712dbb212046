import { UndoLog } from './undo-log';

test('the oldest entries are dropped beyond 2,000', () => {
  const log = new UndoLog();
  for (let index = 0; index < 2_005; index++) log.append([[index, index + 1, '']]);
  expect(log.entries).toHaveLength(2_000);
  expect(log.entries[0]?.changes).toEqual([[5, 6, '']]);
});

test('the oldest entries are dropped beyond 1,000,000 characters', () => {
  const log = new UndoLog();
  for (const offset of [1, 2, 3]) log.append([[offset, offset, 'x'.repeat(400_000)]]);
  expect(log.entries.map(({ changes }) => changes[0]?.[0])).toEqual([2, 3]);
});
