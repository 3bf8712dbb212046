import type { FileSystem } from '@coilpad/contracts';

export interface Fault {
  /** The file operation that goes wrong, counted from 0. */
  at: number;
  /** `full-disk` fails that one operation. A crash also fails every later one. */
  kind: 'full-disk' | 'crash-during' | 'crash-after';
}

/** Wraps a file system so that one operation goes wrong, leaving half the bytes if it was writing. */
export function withFault(files: FileSystem, fault: Fault) {
  let calls = 0;
  const half = (bytes: Uint8Array) => bytes.subarray(0, bytes.length >> 1);

  function guard<Args extends unknown[], Result>(
    whole: (...args: Args) => Promise<Result>,
    torn?: (...args: Args) => Promise<unknown>,
  ) {
    return async (...args: Args): Promise<Result> => {
      const call = calls++;
      if (call < fault.at || (call > fault.at && fault.kind === 'full-disk')) {
        return whole.apply(files, args);
      }
      if (call === fault.at)
        await (fault.kind === 'crash-after' ? whole : torn)?.apply(files, args);
      throw Object.assign(new Error(fault.kind), { code: 'no-space' });
    };
  }

  const faulty: FileSystem = {
    documentsFolder: files.documentsFolder,
    cacheFolder: files.cacheFolder,
    stat: guard(files.stat),
    list: guard(files.list),
    walk: guard(files.walk),
    read: guard(files.read),
    write: guard(files.write, (path, bytes) => files.write(path, half(bytes))),
    append: guard(files.append, (path, bytes) => files.append(path, half(bytes))),
    copy: guard(files.copy, async (from, to) => files.write(to, half(await files.read(from)))),
    replace: guard(files.replace),
    move: guard(files.move),
    makeFolder: guard(files.makeFolder),
    remove: guard(files.remove),
  };
  return { files: faulty, hasStruck: () => calls > fault.at };
}
