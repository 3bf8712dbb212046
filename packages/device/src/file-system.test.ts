import '../../../test/fakes/native-modules';

import { CachesDirectoryPath } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';

test('temporary files on Android are outside the cache directory that the system purges', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const { files } = jest.requireActual('./file-system');
  expect(files.cacheFolder).not.toContain(CachesDirectoryPath);
});
