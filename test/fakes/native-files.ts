import * as fs from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

/** Which platform's habits the modules have, and how much space is free. */
export const disk = { platform: 'ios' as 'ios' | 'android', freeBytes: 2 ** 32 };

function entryAt(location: string, path: string) {
  if (!fs.existsSync(location)) return null;
  const found = fs.lstatSync(location);
  const kind = found.isDirectory() ? 'folder' : 'file';
  return { path, kind, size: kind === 'file' ? found.size : 0, modifiedAt: found.mtimeMs };
}

function requireSpace() {
  // react-native-fs gives a full disk this code on iOS.
  if (disk.freeBytes === 0) throw Object.assign(new Error('no such file'), { code: 'ENOENT' });
}

/** On Android, react-native-fs treats a stream's `path` as a URI if it contains a colon. */
function resolveStreamPath(path: string) {
  return disk.platform === 'android' && path.includes(':') ? fileURLToPath(path) : path;
}

/** The native halves of react-native-fs and DeviceExtras on a real folder, as their sources behave. */
export function createNativeFiles(sandbox: string) {
  const constants = {
    DocumentDirectoryPath: join(sandbox, 'Documents'),
    CachesDirectoryPath: join(sandbox, 'Caches'),
    MainBundlePath: join(sandbox, 'Coilpad.app'),
  };
  for (const folder of Object.values(constants)) fs.mkdirSync(folder);

  const ReactNativeFs = {
    getConstants: () => constants,
    getFSInfo: async () => ({ freeSpace: disk.freeBytes }),
    readFile: async (path: string) => fs.readFileSync(resolveStreamPath(path), 'base64'),
    async read(path: string, length: number, position: number) {
      const rest = fs.readFileSync(resolveStreamPath(path)).subarray(position);
      if (disk.platform === 'ios') return rest.subarray(0, length || undefined).toString('base64');
      if (length > 0 && rest.length === 0) throw new Error('Negative array size');
      return rest.subarray(0, length).toString('base64');
    },
    async writeFile(path: string, base64: string) {
      requireSpace();
      fs.writeFileSync(resolveStreamPath(path), base64, 'base64');
    },
    async appendFile(path: string, base64: string) {
      requireSpace();
      fs.appendFileSync(resolveStreamPath(path), base64, 'base64');
    },
    async copyFile(source: string, target: string) {
      requireSpace();
      const mode = disk.platform === 'ios' ? fs.constants.COPYFILE_EXCL : 0;
      fs.copyFileSync(resolveStreamPath(source), resolveStreamPath(target), mode);
    },
    async mkdir(path: string) {
      if (disk.platform === 'android' && fs.existsSync(path)) return;
      requireSpace();
      fs.mkdirSync(path, { recursive: true });
    },
    unlink: async (path: string) => fs.rmSync(path, { recursive: true }),
  };

  const DeviceExtras = {
    stat: async (path: string) => entryAt(path, ''),
    scan: async (folder: string, recursive: boolean) =>
      fs
        .readdirSync(folder, { recursive, encoding: 'utf8' })
        .map((path) => entryAt(join(folder, path), path)),
    rename: async (source: string, target: string) => fs.renameSync(source, target),
    keepAwake: () => undefined,
    terminateWebRenderer: () => undefined,
  };

  return { ReactNativeFs, DeviceExtras };
}
