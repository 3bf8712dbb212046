import type { AiProviderId, CloudProviderId } from '@coilpad/contracts';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getServices } from '../../../services';
import { CLOUD_PROVIDERS } from './provider-facts';
import { useProviderStore } from './provider-store';

/** An answer depends on the key or the switch of the moment, so none outlives its screen. */
const UNCACHED = { gcTime: 0 };

export function useModels(provider: CloudProviderId): UseQueryResult<string[]> {
  return useQuery({
    ...UNCACHED,
    queryKey: ['ai', 'models', provider],
    queryFn: ({ signal }) => getServices().ai.cloud[provider].listModels(signal),
  });
}

export function useNeedsOptIn(): boolean {
  const { data } = useQuery({
    queryKey: ['ai', 'needs-opt-in'],
    queryFn: () => getServices().ai.onDevice.needsOptIn(),
  });
  return data ?? false;
}

/** Starts the on-device library if, and only if, the user has opted in. */
export function useOnDeviceAvailable(): UseQueryResult<boolean> {
  const optedIn = useProviderStore((state) => state.preferences.onDeviceOptIn);
  return useQuery({
    ...UNCACHED,
    queryKey: ['ai', 'on-device', optedIn],
    async queryFn() {
      const { onDevice } = getServices().ai;
      // A backup can restore `optedIn` to a tablet that has no model, and so no switch.
      if (optedIn && (await onDevice.needsOptIn())) await onDevice.turnOn();
      return onDevice.isAvailable();
    },
  });
}

interface UsableProviders {
  providers: AiProviderId[];
  /** The user's choice, or else the first there is. */
  chosen: AiProviderId | undefined;
  /** The on-device model has not answered yet. */
  checking: boolean;
}

export function useUsableProviders(): UsableProviders {
  const configs = useProviderStore((state) => state.configs);
  const preferred = useProviderStore((state) => state.preferences.provider);
  const onDevice = useOnDeviceAvailable();
  const cloud = CLOUD_PROVIDERS.filter((provider) => configs[provider]?.hasKey);
  const providers: AiProviderId[] = onDevice.data ? [...cloud, 'ondevice'] : cloud;
  const chosen = providers.find((provider) => provider === preferred) ?? providers[0];
  return { providers, chosen, checking: onDevice.isPending };
}
