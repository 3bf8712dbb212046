import type { CloudProviderId } from '@coilpad/contracts';
import * as v from 'valibot';
import { create } from 'zustand';
import { createSerialQueue, defineRecords, getServices } from '../../../services';
import { keyEnding } from './keys';
import { ALL_PROVIDERS, CLOUD_PROVIDERS } from './provider-facts';

const configSchema = v.object({
  provider: v.picklist(CLOUD_PROVIDERS),
  model: v.string(),
  hasKey: v.boolean(),
  /** The user has been told what is sent to this provider, and has agreed. */
  consented: v.boolean(),
});
const preferencesSchema = v.object({
  provider: v.nullable(v.picklist(ALL_PROVIDERS)),
  includeFile: v.boolean(),
  onDeviceOptIn: v.boolean(),
});

type ProviderConfig = v.InferOutput<typeof configSchema>;
type Preferences = v.InferOutput<typeof preferencesSchema>;

const configRecords = defineRecords({
  kind: 'ai-provider',
  noun: 'provider setting',
  version: 1,
  schema: configSchema,
});
const preferenceRecords = defineRecords({
  kind: 'ai-preferences',
  noun: 'setting of the AI panel',
  version: 1,
  schema: preferencesSchema,
});
const PREFERENCES_ID = 'current';

interface ProviderState {
  configs: Partial<Record<CloudProviderId, ProviderConfig>>;
  /** Read from the keychain at each launch, so that no part of a key is stored anywhere else. */
  keyEndings: Partial<Record<CloudProviderId, string>>;
  preferences: Preferences;
}

export const useProviderStore = create<ProviderState>(() => ({
  configs: {},
  keyEndings: {},
  preferences: { provider: null, includeFile: false, onDeviceOptIn: false },
}));
const { getState, getInitialState, setState } = useProviderStore;

const inOrder = createSerialQueue();

export async function loadProviderSettings(): Promise<void> {
  const [configs, preferences] = await Promise.all([
    configRecords.readAll(),
    preferenceRecords.read(PREFERENCES_ID),
  ]);
  setState({
    configs: Object.fromEntries(configs.map((config) => [config.provider, config])),
    preferences: preferences ?? getInitialState().preferences,
  });
}

async function writeConfig(
  provider: CloudProviderId,
  patch: Partial<ProviderConfig>,
): Promise<void> {
  const model = getServices().ai.cloud[provider].defaultModel;
  const fresh = { provider, model, hasKey: false, consented: false };
  const config = { ...fresh, ...getState().configs[provider], ...patch };
  await configRecords.write(provider, config);
  setState(({ configs }) => ({ configs: { ...configs, [provider]: config } }));
}

function noteKey(provider: CloudProviderId, key: string): void {
  setState(({ keyEndings }) => ({ keyEndings: { ...keyEndings, [provider]: keyEnding(key) } }));
}

/** Also notices a key that is gone, as on a tablet restored from a backup, which holds no keys. */
export function readKeyEndings(): Promise<void> {
  const { ai, secrets } = getServices();
  return inOrder(async () => {
    for (const provider of CLOUD_PROVIDERS) {
      if (!getState().configs[provider]?.hasKey) continue;
      const key = await secrets.get(ai.cloud[provider].keyName);
      if (key) noteKey(provider, key);
      else await writeConfig(provider, { hasKey: false });
    }
  });
}

export function saveKey(provider: CloudProviderId, key: string): Promise<void> {
  const { ai, secrets } = getServices();
  return inOrder(async () => {
    await secrets.set(ai.cloud[provider].keyName, key);
    noteKey(provider, key);
    await writeConfig(provider, { hasKey: true });
  });
}

/** Withdraws the user's consent too. */
export function deleteKey(provider: CloudProviderId): Promise<void> {
  const { ai, secrets } = getServices();
  return inOrder(async () => {
    await secrets.remove(ai.cloud[provider].keyName);
    noteKey(provider, '');
    await writeConfig(provider, { hasKey: false, consented: false });
  });
}

export function updateConfig(
  provider: CloudProviderId,
  patch: Partial<Pick<ProviderConfig, 'model' | 'consented'>>,
): Promise<void> {
  return inOrder(() => writeConfig(provider, patch));
}

export function updatePreferences(patch: Partial<Preferences>): Promise<void> {
  const preferences = { ...getState().preferences, ...patch };
  setState({ preferences });
  return inOrder(() => preferenceRecords.write(PREFERENCES_ID, preferences));
}
