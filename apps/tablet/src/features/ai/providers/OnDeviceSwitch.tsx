import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { confirm, Toggle } from '../../../components';
import { getServices } from '../../../services';
import { aiErrorCode } from '../failure-wording';
import { updatePreferences, useProviderStore } from './provider-store';
import { useOnDeviceAvailable } from './queries';

async function optIn(): Promise<void> {
  const agreed = await confirm({
    title: 'Turn on on-device AI?',
    message:
      'Your prompts and code stay on this tablet. But the model is reached through Google’s ML Kit, which sends Google reports on its use and performance, with details of this tablet and this app.\n\nThe system may first download the model, which is large.',
    confirmLabel: 'Turn on',
  });
  if (agreed) await updatePreferences({ onDeviceOptIn: true });
}

async function optOut(): Promise<void> {
  await updatePreferences({ onDeviceOptIn: false });
  await getServices().ai.onDevice.turnOff();
}

function describeReadiness({ data, error, isPending }: UseQueryResult<boolean>): string {
  if (isPending) return 'Getting the model ready. A download can take several minutes.';
  if (data) return 'Ready. It needs no key and works offline.';
  return error && aiErrorCode(error) !== 'unavailable'
    ? 'The model could not be downloaded. Check your connection and storage, then turn this off and on.'
    : 'This tablet does not support the model.';
}

export function OnDeviceSwitch(): ReactNode {
  const optedIn = useProviderStore((state) => state.preferences.onDeviceOptIn);
  const availability = useOnDeviceAvailable();
  return (
    <Toggle
      label="On-device AI"
      detail={
        optedIn
          ? describeReadiness(availability)
          : 'Works offline, with no key. Its library reports usage to Google.'
      }
      value={optedIn}
      onChange={(on) => (on ? optIn() : optOut())}
    />
  );
}
