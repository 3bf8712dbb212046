import type { Device, DeviceServices, FileSystem, NetworkState } from '@coilpad/contracts';
import { version } from '../../../apps/tablet/package.json';
import { openBrowserStorage } from './browser-storage';
import { createFileChooser } from './file-chooser';
import { FramePage } from './FramePage';
import { SvgImage } from './SvgImage';
import { createTreeFileSystem } from './tree-file-system';

function listen<Name extends keyof WindowEventMap>(
  names: Name[],
  listener: (event: WindowEventMap[Name]) => void,
): () => void {
  const stop = new AbortController();
  for (const name of names) window.addEventListener(name, listener, { signal: stop.signal });
  return () => stop.abort();
}

const network: NetworkState = {
  subscribe(listener) {
    listener(navigator.onLine);
    return listen(['online', 'offline'], () => listener(navigator.onLine));
  },
};

function createDevice(files: FileSystem): Device {
  return {
    appVersion: version,
    copyText: (text) => navigator.clipboard.writeText(text),
    async shareFile(path) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(
        new Blob([(await files.read(path)) as Uint8Array<ArrayBuffer>]),
      );
      link.download = path.slice(path.lastIndexOf('/') + 1);
      link.click();
      URL.revokeObjectURL(link.href);
    },
    openLink: async (address) => void window.open(address, '_blank', 'noopener'),
    haptic: () => undefined,
    keepAwake: () => undefined,
    onUnhandledError: (listener) =>
      listen(['unhandledrejection'], (event) => listener(event.reason)),
  };
}

export async function createBrowserDevice(): Promise<DeviceServices> {
  const { disk, nodes, records, secrets } = await openBrowserStorage();
  const files = createTreeFileSystem(disk, nodes);
  return {
    files,
    records,
    secrets,
    network,
    picker: createFileChooser(files),
    device: createDevice(files),
    WebPage: FramePage,
    SvgImage,
  };
}
