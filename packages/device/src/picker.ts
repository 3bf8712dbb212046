import type { FilePicker, PickedEntry } from '@coilpad/contracts';
import {
  errorCodes,
  isErrorWithCode,
  pick,
  pickDirectory,
  releaseSecureAccess,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { explained } from './file-failure';
import DeviceExtras from './NativeDeviceExtras';

/** Android's providers label an archive by where it came from, and Windows has its own label. */
const ZIP_TYPES =
  Platform.OS === 'android'
    ? [types.zip, 'application/x-zip-compressed', 'application/octet-stream']
    : [types.zip];

/** Files of earlier picks that stay readable. iOS allows a process only so many open grants. */
const EARLIER_FILES_KEPT = 200;

let heldOpen: string[] = [];

async function holdOpen(uris: string[]): Promise<void> {
  const earlier = heldOpen.filter((uri) => !uris.includes(uri));
  heldOpen = [...earlier.slice(-EARLIER_FILES_KEPT), ...uris];
  if (earlier.length > EARLIER_FILES_KEPT)
    await releaseSecureAccess(earlier.slice(0, -EARLIER_FILES_KEPT));
}

function nullIfCancelled(error: unknown): null {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
  throw error;
}

function copierOf(uri: string): (target: string) => Promise<void> {
  return (target) => explained({ target }, DeviceExtras.copyPicked(uri, target));
}

export const picker: FilePicker = {
  async pickFiles({ kind, multiple }) {
    const type = kind === 'zip' ? ZIP_TYPES : types.allFiles;
    // Not `import`: iOS deletes the copies that it makes for that mode after about a minute.
    const picked = await pick({ type, mode: 'open', allowMultiSelection: multiple }).catch(
      nullIfCancelled,
    );
    if (!picked) return [];
    await holdOpen(picked.map(({ uri }) => uri));
    return picked.map(({ name, size, uri }) => ({
      name: name ?? 'file',
      size,
      copyTo: copierOf(uri),
    }));
  },
  async pickFolder() {
    const picked = await pickDirectory({ requestLongTermAccess: false }).catch(nullIfCancelled);
    if (!picked) return null;
    return {
      name: await DeviceExtras.pickedName(picked.uri),
      async walk(limit) {
        const entries = await DeviceExtras.walkPicked(picked.uri, limit);
        return entries.map(({ path, kind, size, uri }) => ({
          path,
          size,
          kind: kind as PickedEntry['kind'],
          copyTo: copierOf(uri),
        }));
      },
      async release() {
        await releaseSecureAccess([picked.uri]);
      },
    };
  },
};
