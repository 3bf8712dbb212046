import type { SecretStore } from '@coilpad/contracts';
import * as Keychain from 'react-native-keychain';

export const secrets: SecretStore = {
  async get(service) {
    const stored = await Keychain.getGenericPassword({ service });
    return stored ? stored.password : null;
  },
  async set(service, secret) {
    const stored = await Keychain.setGenericPassword('coilpad', secret, {
      service,
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!stored) throw new Error('The keychain did not store the secret.');
  },
  async remove(service) {
    await Keychain.resetGenericPassword({ service });
  },
  async clear() {
    for (const service of await Keychain.getAllGenericPasswordServices())
      await secrets.remove(service);
  },
};
