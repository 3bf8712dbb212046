import type { CloudProviderId } from '@coilpad/contracts';
import { confirm } from '../../../components';
import { RECIPIENTS } from './provider-facts';
import { updateConfig, useProviderStore } from './provider-store';

/** Resolves to whether requests may go to this provider, asking the user if they never have. */
export async function obtainConsent(provider: CloudProviderId): Promise<boolean> {
  if (useProviderStore.getState().configs[provider]?.consented) return true;
  const { company, keeping } = RECIPIENTS[provider];
  const allowed = await confirm({
    title: `Send requests to ${company}?`,
    message: [
      `Generate sends your key, your prompt, the chat so far and, if you include it, the current file’s name and text. Testing a key and listing models send the key alone.`,
      `Requests go straight from this tablet to ${company}, which bills your account. Nothing goes to the maker of Coilpad.`,
      keeping,
    ].join('\n\n'),
    confirmLabel: 'Allow',
  });
  if (allowed) await updateConfig(provider, { consented: true });
  return allowed;
}
