import type { PickedFolder } from '@coilpad/contracts';
import { installTestServices } from '../../../../../test/fakes/services';
import { getServices } from '../../services';
import { deviceImportSources } from './device-sources';
import { TransferCancelled } from './progress';
import { withProgress } from './with-progress';

jest.mock('./with-progress');

let controller: AbortController;

/** A native call that never settles, during which the user taps Cancel. */
const hangAndCancel = () => new Promise<never>(() => controller.abort());

/** Resolves to the error that ended the transfer. */
async function runImport(label: string, walk: PickedFolder['walk'] = hangAndCancel) {
  installTestServices({
    picker: {
      pickFiles: async () => [{ name: 'a.zip', size: 1, copyTo: hangAndCancel }],
      pickFolder: async () => ({ name: 'a', walk, release: async () => undefined }),
    },
  });
  controller = new AbortController();
  const watcher = { signal: controller.signal, onProgress: jest.fn() };
  const onError = jest.fn();
  jest.mocked(withProgress).mockImplementation((_, transfer) => transfer(watcher).catch(onError));
  await deviceImportSources.find((source) => source.label === label)!.run();
  return onError.mock.lastCall?.[0];
}

test('Cancel does not wait for the copy of a picked zip', async () => {
  expect(await runImport('Zip file')).toBeInstanceOf(TransferCancelled);
});

test('Cancel does not wait for the listing of a picked folder', async () => {
  expect(await runImport('Folder')).toBeInstanceOf(TransferCancelled);
});

test('Cancel does not wait for the copy of a file in a picked folder', async () => {
  const entry = { path: 'a.py', kind: 'file', size: 1, copyTo: hangAndCancel } as const;
  expect(await runImport('Folder', async () => [entry])).toBeInstanceOf(TransferCancelled);
});

test('a cancelled copy leaves no temporary files', async () => {
  await runImport('Zip file');
  const { files } = getServices();
  expect(await files.walk(`${files.cacheFolder}/scratch`)).toEqual([]);
});
