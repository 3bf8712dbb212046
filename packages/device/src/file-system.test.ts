import '../../../test/fakes/native-modules';

import type { FileSystem } from '@coilpad/contracts';
import { CachesDirectoryPath, DocumentDirectoryPath } from '@dr.pogodin/react-native-fs';
import { readFileSync, writeFileSync } from 'node:fs';
import { Platform } from 'react-native';
import { disk } from '../../../test/fakes/native-files';

let files: FileSystem;

beforeAll(() => {
  disk.platform = 'android';
  // The module reads `Platform.OS` when it loads.
  jest.replaceProperty(Platform, 'OS', 'android');
  files = jest.requireActual('./file-system').files;
});

test('temporary files on Android are outside the cache directory that the system purges', () => {
  expect(files.cacheFolder).not.toContain(CachesDirectoryPath);
});

describe('an Android path with a colon', () => {
  const path = `${DocumentDirectoryPath}/résumé #1 100% 12:30.log`;

  beforeEach(() => writeFileSync(path, Uint8Array.of(1, 2)));

  test('can be read', async () => {
    expect([...(await files.read(path))]).toEqual([1, 2]);
  });

  test('can be read by range', async () => {
    expect([...(await files.read(path, { offset: 1, length: 1 }))]).toEqual([2]);
  });

  test('can be written', async () => {
    await files.write(path, Uint8Array.of(3));
    expect([...readFileSync(path)]).toEqual([3]);
  });

  test('can be appended to', async () => {
    await files.append(path, Uint8Array.of(3));
    expect([...readFileSync(path)]).toEqual([1, 2, 3]);
  });

  test('can be copied', async () => {
    await files.copy(path, `${path}.copy`);
    expect([...readFileSync(`${path}.copy`)]).toEqual([1, 2]);
  });
});
