import type { OnDeviceAi } from '@coilpad/contracts';
import NativeOnDeviceAi from './NativeOnDeviceAi';
import { wrapSystemModel } from './system-model';

export function createOnDeviceAi(): OnDeviceAi {
  return wrapSystemModel(NativeOnDeviceAi);
}
