import type { Override } from '../options';

/** The launch option `disk` gives the first state, and tests change `window.disk` from there. */
export interface DiskState {
  readsHeld?: boolean;
  writesHeld?: boolean;
  full?: boolean;
}

declare global {
  interface Window {
    disk: DiskState;
  }
}

async function waitWhile(state: keyof DiskState) {
  while (window.disk[state]) await new Promise((resolve) => setTimeout(resolve, 20));
}

const troubledDisk: Override = ({ files }, { disk }) => {
  if (!disk) return;
  window.disk = disk;
  return {
    files: {
      ...files,
      async read(path, range) {
        await waitWhile('readsHeld');
        return files.read(path, range);
      },
      async write(path, bytes) {
        await waitWhile('writesHeld');
        if (window.disk.full) throw Object.assign(new Error('No space'), { code: 'no-space' });
        return files.write(path, bytes);
      },
    },
  };
};

export default troubledDisk;
