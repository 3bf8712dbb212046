import type { FilePicker, FileSystem, PickedEntry } from '@coilpad/contracts';

/** Bytes copied at a time, so that a large file is never held whole. */
const SLICE_BYTES = 1024 * 1024;

function choose(
  settings: Partial<Pick<HTMLInputElement, 'accept' | 'multiple' | 'webkitdirectory'>>,
): Promise<File[]> {
  const input = Object.assign(
    document.createElement('input'),
    { type: 'file', hidden: true },
    settings,
  );
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve([...(input.files ?? [])]);
    };
    input.click();
  });
}

/** The browser's own file chooser. */
export function createFileChooser(files: FileSystem): FilePicker {
  const copierOf =
    (file: File) =>
    async (path: string): Promise<void> => {
      for (let offset = 0; offset === 0 || offset < file.size; offset += SLICE_BYTES) {
        await files.append(
          path,
          new Uint8Array(await file.slice(offset, offset + SLICE_BYTES).arrayBuffer()),
        );
      }
    };

  return {
    async pickFiles({ kind, multiple }) {
      const chosen = await choose({ multiple, accept: kind === 'zip' ? '.zip' : '' });
      return chosen.map((file) => ({ name: file.name, size: file.size, copyTo: copierOf(file) }));
    },
    async pickFolder() {
      const chosen = await choose({ webkitdirectory: true });
      const name = chosen[0]?.webkitRelativePath.split('/')[0];
      if (name === undefined) return null;
      const entries = chosen.map((file): PickedEntry => ({
        path: file.webkitRelativePath.slice(name.length + 1),
        kind: 'file',
        size: file.size,
        copyTo: copierOf(file),
      }));
      return {
        name,
        walk: async (limit) => entries.slice(0, limit),
        release: async () => undefined,
      };
    },
  };
}
