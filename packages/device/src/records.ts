import type { RecordStore } from '@coilpad/contracts';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';

/** SQLite binds at most 999 values a statement on Android 11 and earlier. */
const KEYS_PER_CALL = 900;

const storage = createAsyncStorage('coilpad');

function inBatches<Result>(
  keys: string[],
  call: (batch: string[]) => Promise<Result>,
): Promise<Result[]> {
  const length = Math.ceil(keys.length / KEYS_PER_CALL);
  return Promise.all(
    Array.from({ length }, (_, index) =>
      call(keys.slice(index * KEYS_PER_CALL, (index + 1) * KEYS_PER_CALL)),
    ),
  );
}

export const records: RecordStore = {
  get: (key) => storage.getItem(key),
  set: (key, value) => storage.setItem(key, value),
  async entries(prefix) {
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
    const batches = await inBatches(keys, (batch) => storage.getMany(batch));
    return batches
      .flatMap((batch) => Object.entries(batch))
      .filter((entry): entry is [string, string] => entry[1] !== null);
  },
  async remove(keys) {
    await inBatches(keys, (batch) => storage.removeMany(batch));
  },
};
