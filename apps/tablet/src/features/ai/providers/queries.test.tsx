import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { renderHook, waitFor } from '@testing-library/react-native';
import { installTestServices } from '../../../../../../test/fakes/services';
import { updatePreferences } from './provider-store';
import { useOnDeviceAvailable } from './queries';

test.each([
  { optedIn: true, hasSwitch: true, expectedStartCount: 1 },
  { optedIn: false, hasSwitch: true, expectedStartCount: 0 },
  { optedIn: true, hasSwitch: false, expectedStartCount: 0 },
])(
  'the on-device library starts $expectedStartCount times if optedIn=$optedIn and hasSwitch=$hasSwitch',
  async ({ optedIn, hasSwitch, expectedStartCount }) => {
    const onDevice = {
      needsOptIn: async () => hasSwitch,
      isAvailable: async () => false,
      turnOn: jest.fn(),
    };
    installTestServices({ ai: { onDevice } });
    await updatePreferences({ onDeviceOptIn: optedIn });
    const client = new QueryClient();

    const { result } = renderHook(useOnDeviceAvailable, {
      wrapper: ({ children }) => (
        <QueryClientProvider client={client}>{children}</QueryClientProvider>
      ),
    });

    await waitFor(() => expect(result.current.isSuccess).toBe(true), { timeout: 20_000 });
    expect(onDevice.turnOn).toHaveBeenCalledTimes(expectedStartCount);
  },
);
