import { getServices } from '../services';

/** Only its presence matters. */
const INSTALL_KEY = 'install/current';

/** iOS keeps keychain items after an app is deleted, and the tablet may have a new owner. */
export async function clearSecretsOfEarlierInstall(): Promise<void> {
  const { records, secrets } = getServices();
  if ((await records.get(INSTALL_KEY)) !== null) return;
  await secrets.clear();
  await records.set(INSTALL_KEY, JSON.stringify({ version: 1, data: {} }));
}
