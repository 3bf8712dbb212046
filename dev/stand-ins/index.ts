import type { Services } from '@coilpad/contracts';
import { createStandInAi } from './ai';
import { createTestStore } from './billing/test-store';
import { createBrowserDevice } from './device';
import { createStandInHost } from './hosting';
import { createBrowserPython } from './python';

/** Everything that the app needs, made of what a desktop browser has. */
export async function createStandIns(): Promise<Services> {
  const device = await createBrowserDevice();
  return {
    ...device,
    python: createBrowserPython(device.files),
    ai: createStandInAi(device),
    repoHost: createStandInHost(device),
    billing: createTestStore(),
  };
}
