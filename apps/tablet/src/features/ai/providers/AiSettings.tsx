import type { ReactNode } from 'react';
import { Group } from '../../../components';
import { OnDeviceSwitch } from './OnDeviceSwitch';
import { CLOUD_PROVIDERS } from './provider-facts';
import { ProviderSettings } from './ProviderSettings';
import { useNeedsOptIn } from './queries';

export function AiSettings(): ReactNode {
  const needsOptIn = useNeedsOptIn();
  return (
    <Group
      title="AI keys"
      footer="A key stays in this tablet’s keychain and is sent only to its own provider, who bills you for its use."
    >
      {CLOUD_PROVIDERS.map((provider) => (
        <ProviderSettings key={provider} provider={provider} />
      ))}
      {needsOptIn && <OnDeviceSwitch />}
    </Group>
  );
}
