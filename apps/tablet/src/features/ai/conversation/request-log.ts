import * as v from 'valibot';
import { createSerialQueue, defineRecords } from '../../../services';
import { ALL_PROVIDERS } from '../providers/provider-facts';

/** The newest entries that are kept: about 65 KB, in one record. */
const LOG_LIMIT_ENTRIES = 500;
const LOG_ID = 'recent';

const entrySchema = v.object({
  id: v.string(),
  provider: v.picklist(ALL_PROVIDERS),
  promptChars: v.number(),
  createdAt: v.number(),
  ok: v.boolean(),
});

const records = defineRecords({
  kind: 'ai-requests',
  noun: 'log of AI requests',
  version: 1,
  schema: v.array(entrySchema),
});
const inOrder = createSerialQueue();

export function logRequest(entry: v.InferOutput<typeof entrySchema>): Promise<void> {
  return inOrder(async () => {
    const earlier = (await records.read(LOG_ID)) ?? [];
    await records.write(LOG_ID, [...earlier, entry].slice(-LOG_LIMIT_ENTRIES));
  });
}
