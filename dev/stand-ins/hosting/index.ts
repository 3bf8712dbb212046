import type { DeviceServices, RepoHost } from '@coilpad/contracts';

export function createStandInHost(_device: DeviceServices): RepoHost {
  return {};
}
