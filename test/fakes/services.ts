import type { FileSystem, RecordStore, SecretStore, Services } from '@coilpad/contracts';
import { provideServices } from '../../apps/tablet/src/services/current';
import { createTreeFileSystem } from '../../dev/stand-ins/device/tree-file-system';

export function createMemoryFiles(): FileSystem {
  const parts = new Map<number, Uint8Array>();
  return createTreeFileSystem({
    readPart: async (id) => parts.get(id)!,
    async commit({ putParts = [], remove = [] }) {
      for (const id of remove) parts.delete(id);
      for (const [id, bytes] of putParts) parts.set(id, bytes);
    },
  });
}

export function createMemoryRecords(): RecordStore {
  const values = new Map<string, string>();
  return {
    get: async (key) => values.get(key) ?? null,
    entries: async (prefix) => [...values].filter(([key]) => key.startsWith(prefix)),
    set: async (key, value) => void values.set(key, value),
    remove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}

export function createMemorySecrets(): SecretStore {
  const secrets = new Map<string, string>();
  return {
    get: async (name) => secrets.get(name) ?? null,
    set: async (name, secret) => void secrets.set(name, secret),
    remove: async (name) => void secrets.delete(name),
    clear: async () => secrets.clear(),
  };
}

/** Fails by name when a test uses a service that it did not hand in. */
function absent<Service extends object>(name: string) {
  return new Proxy({} as Service, {
    get(_target, member) {
      throw new Error(`The test gave no ${name}.${String(member)}.`);
    },
  });
}

/** Gives the app empty storage in memory, plus whatever the test hands in. */
export function installTestServices(overrides: Partial<Services> = {}): Services {
  const services: Services = {
    files: createMemoryFiles(),
    records: createMemoryRecords(),
    secrets: createMemorySecrets(),
    network: { subscribe: () => () => undefined },
    device: {
      appVersion: '0.0.0',
      copyText: async () => undefined,
      shareFile: async () => undefined,
      openLink: async () => undefined,
      haptic: () => undefined,
      keepAwake: () => undefined,
      onUnhandledError: () => () => undefined,
    },
    WebPage: () => null,
    SvgImage: () => null,
    picker: absent('picker'),
    python: absent('python'),
    ai: absent('ai'),
    repoHost: absent('repoHost'),
    billing: absent('billing'),
    ...overrides,
  };
  provideServices(services);
  return services;
}
