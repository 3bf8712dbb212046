import * as v from 'valibot';
import { installTestServices } from '../../../../test/fakes/services';
import { getServices } from './current';
import { defineRecords, unreadableRecords } from './records';

const notes = defineRecords({ kind: 'note', noun: 'note', version: 1, schema: v.string() });

const STORED_RECORDS = {
  'note/valid': '{"version":1,"data":"valid"}',
  'note/wrong-type': '{"version":1,"data":7}',
  'note/truncated': '{"vers',
  'note/newer': '{"version":2,"data":"newer"}',
};

beforeEach(async () => {
  const { records } = installTestServices();
  for (const [key, text] of Object.entries(STORED_RECORDS)) await records.set(key, text);
});

test('readAll skips unreadable records', async () => {
  expect(await notes.readAll()).toEqual(['valid']);
});

test('readAll skips unreadable records when their backup cannot be written', async () => {
  jest.spyOn(getServices().records, 'set').mockRejectedValue(new Error('SQLITE_FULL'));
  expect(await notes.readAll()).toEqual(['valid']);
});

test('each unreadable record is reported once, with its cause', async () => {
  const causes: string[] = [];
  const unsubscribe = unreadableRecords.subscribe(({ cause }) => causes.push(cause));
  await notes.readAll();
  await notes.readAll();
  unsubscribe();
  expect(causes).toEqual(['damaged', 'damaged', 'newer']);
});

test('the backup of an unreadable record survives a write to its key', async () => {
  await notes.read('newer');
  await notes.write('newer', 'replacement');
  const backup = await getServices().records.get('unreadable/note/newer');
  expect(backup).toBe(STORED_RECORDS['note/newer']);
});
