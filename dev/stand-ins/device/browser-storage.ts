import type { RecordStore, SecretStore } from '@coilpad/contracts';
import { openDB, unwrap, type DBSchema } from 'idb';
import type { Disk, TreeNode } from './tree-file-system';

/** Deleting this database is what uninstalling is on a tablet. */
export const DATABASE_NAME = 'coilpad';

interface Schema extends DBSchema {
  nodes: { key: number; value: TreeNode };
  parts: { key: number; value: Uint8Array };
  records: { key: string; value: [key: string, value: string] };
  secrets: { key: string; value: string };
}

interface BrowserStorage {
  disk: Disk;
  nodes: TreeNode[];
  records: RecordStore;
  secrets: SecretStore;
}

/** Files, records and secrets in IndexedDB, so that they survive a reload. */
export async function openBrowserStorage(): Promise<BrowserStorage> {
  const database = await openDB<Schema>(DATABASE_NAME, 1, {
    upgrade(created) {
      for (const name of ['nodes', 'parts', 'records', 'secrets'] as const)
        created.createObjectStore(name);
    },
    blocking: (): void => database.close(),
  });

  const disk: Disk = {
    readPart: async (id) => (await database.get('parts', id)) ?? new Uint8Array(),
    commit({ putNodes = [], putParts = [], remove = [] }) {
      const transaction = database.transaction(['nodes', 'parts'], 'readwrite');
      const nodes = unwrap(transaction.objectStore('nodes'));
      const parts = unwrap(transaction.objectStore('parts'));
      for (const id of remove) {
        nodes.delete(id);
        parts.delete(id);
      }
      for (const node of putNodes) nodes.put(node, node.id);
      for (const [id, bytes] of putParts) parts.put(bytes, id);
      transaction.commit();
      return transaction.done;
    },
  };

  const records: RecordStore = {
    get: async (key) => (await database.get('records', key))?.[1] ?? null,
    entries: (prefix) => database.getAll('records', IDBKeyRange.bound(prefix, `${prefix}\uffff`)),
    set: async (key, value) => void (await database.put('records', [key, value], key)),
    async remove(keys) {
      const transaction = database.transaction('records', 'readwrite');
      await Promise.all([...keys.map((key) => transaction.store.delete(key)), transaction.done]);
    },
  };

  const secrets: SecretStore = {
    get: async (name) => (await database.get('secrets', name)) ?? null,
    set: async (name, secret) => void (await database.put('secrets', secret, name)),
    remove: (name) => database.delete('secrets', name),
    clear: () => database.clear('secrets'),
  };

  return { disk, nodes: await database.getAll('nodes'), records, secrets };
}
