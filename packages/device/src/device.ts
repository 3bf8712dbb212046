import type { Device } from '@coilpad/contracts';
import { CachesDirectoryPath } from '@dr.pogodin/react-native-fs';
import Clipboard from '@react-native-clipboard/clipboard';
import { Linking } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import Share from 'react-native-share';
import { files } from './file-system';
import { fileUrl } from './file-url';
import DeviceExtras from './NativeDeviceExtras';

interface RejectionTracker {
  enablePromiseRejectionTracker?(options: {
    allRejections: boolean;
    onUnhandled(id: number, error: unknown): void;
  }): void;
}

const HAPTICS = {
  selection: 'selection',
  success: 'notificationSuccess',
  error: 'notificationError',
} as const;

/**
 * Shares a copy that lasts until the next share. Android's file provider serves only the system's
 * cache directory, and the receiving app may read the file long after the sheet has closed.
 */
async function shareFile(path: string): Promise<void> {
  const outbox = `${CachesDirectoryPath}/outbox`;
  const copy = outbox + path.slice(path.lastIndexOf('/'));
  await files.remove(outbox);
  await files.makeFolder(outbox);
  await files.copy(path, copy);
  await Share.open({ url: fileUrl(copy), failOnCancel: false });
}

export function createDevice(appVersion: string): Device {
  const errorListeners = new Set<(error: unknown) => void>();
  (
    globalThis as { HermesInternal?: RejectionTracker }
  ).HermesInternal?.enablePromiseRejectionTracker?.({
    allRejections: true,
    onUnhandled: (_id, error) => errorListeners.forEach((listener) => listener(error)),
  });

  return {
    appVersion,
    shareFile,
    copyText: async (text) => Clipboard.setString(text),
    async openLink(address) {
      if (!/^https:\/\//i.test(address)) throw new Error('Only https addresses can be opened.');
      await Linking.openURL(address);
    },
    haptic: (kind) => trigger(HAPTICS[kind]),
    keepAwake: (awake) => DeviceExtras.keepAwake(awake),
    onUnhandledError(listener) {
      errorListeners.add(listener);
      return () => errorListeners.delete(listener);
    },
  };
}
