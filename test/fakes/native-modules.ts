// Import this first. It stands in for native code alone, so each library's own JavaScript still runs.
import { randomBytes } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { NativeModules } from 'react-native';
import { createNativeFiles } from './native-files';

/** How many values SQLite binds in one statement on Android 11 and earlier. */
const SQLITE_VARIABLES = 999;

const sandbox = mkdtempSync(join(tmpdir(), 'coilpad tablet '));
afterAll(() => rmSync(sandbox, { recursive: true }));

const rows = new Map<string, string>();
const passwords = new Map<string, string>();
const subscribe = () => ({ remove: () => undefined });
const emitter = { addListener: () => undefined, removeListeners: () => undefined };

function bound(keys: string[]) {
  if (keys.length > SQLITE_VARIABLES) throw new Error('too many SQL variables');
  return keys;
}

type Item = { service: string };

export const native = {
  ...createNativeFiles(sandbox),
  RNAsyncStorage: {
    getKeys: async () => [...rows.keys()],
    getValues: async (_database: string, keys: string[]) =>
      bound(keys).map((key) => ({ key, value: rows.get(key) ?? null })),
    setValues: async (_database: string, entries: { key: string; value: string }[]) =>
      entries.forEach(({ key, value }) => rows.set(key, value)),
    removeValues: async (_database: string, keys: string[]) =>
      bound(keys).forEach((key) => rows.delete(key)),
  },
  RNKeychainManager: {
    getAllGenericPasswordServices: async () => [...passwords.keys()],
    getGenericPasswordForOptions: async ({ service }: Item) =>
      passwords.has(service) && { service, password: passwords.get(service) },
    setGenericPasswordForOptions: jest.fn(async ({ service }: Item, _user, password) => {
      passwords.set(service, password);
      return { service };
    }),
    resetGenericPasswordForOptions: async ({ service }: Item) => passwords.delete(service),
  },
  RNCNetInfo: {
    ...emitter,
    configure: () => undefined,
    getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
  },
  RNCClipboard: emitter,
  RNCWebViewModule: { shouldStartLoadWithLockIdentifier: jest.fn() },
  RNDocumentPicker: { pick: jest.fn(), releaseSecureAccess: jest.fn(async () => null) },
  RNGetRandomValues: { getRandomBase64: (size: number) => randomBytes(size).toString('base64') },
  RNHapticFeedback: { trigger: () => undefined },
  RNShare: { getConstants: () => ({}), open: jest.fn(async () => ({ success: false })) },
  OnDeviceAi: { isAvailable: async () => false, needsOptIn: async () => false },
  PythonRuntime: {
    launch: jest.fn(),
    send: jest.fn(),
    onEvents: subscribe,
    onProcessEnd: subscribe,
  },
  StoreBilling: {
    price: async () => '€9.99',
    getPurchaseState: async () => 'none',
    onPurchaseChange: subscribe,
  },
};

Object.assign(NativeModules, native);
// Without this, the random-number library takes Jest for a remote debugger.
Object.assign(globalThis, { nativeCallSyncHook: () => undefined });
