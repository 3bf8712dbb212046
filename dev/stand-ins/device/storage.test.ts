import 'fake-indexeddb/auto';
import { describeFileSystem, describeStores } from '../../../test/contracts/device-storage';
import {
  createMemoryFiles,
  createMemoryRecords,
  createMemorySecrets,
} from '../../../test/fakes/services';
import { openBrowserStorage } from './browser-storage';
import { createTreeFileSystem } from './tree-file-system';

describeFileSystem('in memory', createMemoryFiles);
describeFileSystem('in the browser', async () => {
  const { disk, nodes } = await openBrowserStorage();
  return createTreeFileSystem(disk, nodes);
});

describeStores('in memory', async () => ({
  records: createMemoryRecords(),
  secrets: createMemorySecrets(),
}));
describeStores('in the browser', openBrowserStorage);
