import * as v from 'valibot';
import { getServices } from './current';
import { createSignal } from './signal';

export interface RecordFormat<Value> {
  /** The first part of each key, such as `job` in `job/<id>`. */
  kind: string;
  /** What a message calls one record, such as "job". */
  noun: string;
  version: number;
  schema: v.GenericSchema<unknown, Value>;
}

export interface Records<Value> {
  /** Null when the record is missing or unreadable. */
  read(id: string): Promise<Value | null>;
  /** Every readable record whose id starts with `idPrefix`. */
  readAll(idPrefix?: string): Promise<Value[]>;
  write(id: string, value: Value): Promise<void>;
  remove(...ids: string[]): Promise<void>;
}

export interface UnreadableRecord {
  noun: string;
  cause: 'damaged' | 'newer';
}

export const unreadableRecords = createSignal<UnreadableRecord>();

const envelope = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ version: v.number(), data: v.unknown() }),
);

/**
 * Stores values as `{version, data}` under `<kind>/<id>`. An unreadable record is reported once
 * and copied to `unreadable/<key>`, so that it neither hides the others nor is overwritten.
 */
export function defineRecords<Value>(format: RecordFormat<Value>): Records<Value> {
  const keyOf = (id: string): string => `${format.kind}/${id}`;

  async function parseRecord(key: string, text: string): Promise<Value | null> {
    const stored = v.safeParse(envelope, text);
    if (stored.success && stored.output.version === format.version) {
      const data = v.safeParse(format.schema, stored.output.data);
      if (data.success) return data.output;
    }
    const { records } = getServices();
    if ((await records.get(`unreadable/${key}`)) !== text) {
      // A failed backup, as on a full disk, must not fail `readAll`. The next read retries it.
      await records.set(`unreadable/${key}`, text).catch(() => undefined);
      const newer = stored.success && stored.output.version > format.version;
      unreadableRecords.emit({ noun: format.noun, cause: newer ? 'newer' : 'damaged' });
    }
    return null;
  }

  return {
    async read(id) {
      const text = await getServices().records.get(keyOf(id));
      return text === null ? null : parseRecord(keyOf(id), text);
    },
    async readAll(idPrefix = '') {
      const entries = await getServices().records.entries(keyOf(idPrefix));
      const values = await Promise.all(entries.map(([key, text]) => parseRecord(key, text)));
      return values.filter((value) => value !== null);
    },
    write: (id, data) =>
      getServices().records.set(keyOf(id), JSON.stringify({ version: format.version, data })),
    remove: (...ids) => getServices().records.remove(ids.map(keyOf)),
  };
}
