import { native } from '../../../test/fakes/native-modules';

import { fireEvent, render, screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { describeFileSystem, describeStores } from '../../../test/contracts/device-storage';
import { disk } from '../../../test/fakes/native-files';
import { createDeviceServices } from '.';

const services = createDeviceServices('1.0.0');
const { device, files, picker, secrets, WebPage } = services;

for (const platform of ['ios', 'android'] as const) {
  describeFileSystem(platform, () => {
    disk.platform = platform;
    return { ...files, documentsFolder: `${files.documentsFolder}/${platform}` };
  });
}

describeStores('on a tablet', async () => services);

test('a full disk is named as the cause, whatever the library calls it', async () => {
  const space = jest.replaceProperty(disk, 'freeBytes', 0);
  const full = { code: 'no-space' };
  await expect(files.write(`${files.cacheFolder}/a`, Uint8Array.of(1))).rejects.toMatchObject(full);
  await expect(files.makeFolder(`${files.cacheFolder}/b/c`)).rejects.toMatchObject(full);
  space.restore();
});

test('a removal that Android only pretends to have made fails', async () => {
  jest.spyOn(native.ReactNativeFs, 'unlink').mockResolvedValueOnce();
  await expect(files.remove(files.cacheFolder)).rejects.toMatchObject({ code: 'failed' });
});

test('a secret stays on this device', async () => {
  await secrets.set('key', 'secret');
  expect(native.RNKeychainManager.setGenericPasswordForOptions.mock.lastCall[0]).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
  });
});

test('a file of any name is shared as a copy in the cache, and cancelling is no failure', async () => {
  const name = 'données #1 100%?.txt';
  await files.write(`${files.documentsFolder}/${name}`, Uint8Array.of(104, 105));
  await device.shareFile(`${files.documentsFolder}/${name}`);
  const shared = fileURLToPath(native.RNShare.open.mock.lastCall[0].urls[0]);
  expect(shared).toBe(`${files.cacheFolder}/outbox/${name}`);
  expect(readFileSync(shared, 'utf8')).toBe('hi');
});

test('picked files are opened in place, and only those of long ago are released', async () => {
  const { pick, releaseSecureAccess } = native.RNDocumentPicker;
  const options = { kind: 'any', multiple: true } as const;
  pick.mockRejectedValueOnce(Object.assign(new Error(), { code: 'OPERATION_CANCELED' }));
  expect(await picker.pickFiles(options)).toEqual([]);

  for (let index = 0; index < 202; index++) {
    pick.mockResolvedValueOnce([{ name: 'a.csv', size: 1, uri: `file:///${index}` }]);
    await picker.pickFiles(options);
  }
  expect(pick.mock.lastCall[0].mode).toBe('open');
  expect(releaseSecureAccess.mock.calls).toEqual([[['file:///0']]]);
});

test('a web page loads from the bundle, goes nowhere else, and outlives its process', () => {
  const onTerminated = jest.fn();
  render(
    <WebPage
      page="preview"
      label="Page"
      backgroundColor="white"
      ref={null}
      onMessage={jest.fn()}
      onTerminated={onTerminated}
    />,
  );
  const view = screen.getByLabelText('Page');
  const { uri } = view.props.newSource;
  const { MainBundlePath } = native.ReactNativeFs.getConstants();
  expect(fileURLToPath(uri)).toBe(`${MainBundlePath}/pages/preview/index.html`);

  const allowed = [uri, 'about:srcdoc'];
  const refused = ['https://example.com/pages/preview/index.html', 'tel:1', `${uri}/../../x`];
  for (const url of [...allowed, ...refused]) {
    view.props.onShouldStartLoadWithRequest({ nativeEvent: { url, lockIdentifier: 1 } });
    const [mayLoad] = native.RNCWebViewModule.shouldStartLoadWithLockIdentifier.mock.lastCall;
    expect([url, mayLoad]).toEqual([url, allowed.includes(url)]);
  }

  fireEvent(view, 'contentProcessDidTerminate', { nativeEvent: {} });
  expect(onTerminated).toHaveBeenCalledTimes(1);
  expect(screen.getByLabelText('Page') === view).toBe(false);
});
