import type { AiServices, DeviceServices } from '@coilpad/contracts';

export function createStandInAi(_device: DeviceServices): AiServices {
  return {};
}
