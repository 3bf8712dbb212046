import type { DeviceServices } from '@coilpad/contracts';
import { createDevice } from './device';
import { files } from './file-system';
import { createNetworkState } from './network';
import { picker } from './picker';
import { records } from './records';
import { secrets } from './secrets';
import { SvgImage } from './SvgImage';
import { WebPage } from './WebPage';

export { createFileTransfer } from './file-transfer';

export function createDeviceServices(appVersion: string): DeviceServices {
  return {
    files,
    picker,
    records,
    secrets,
    network: createNetworkState(),
    device: createDevice(appVersion),
    WebPage,
    SvgImage,
  };
}
