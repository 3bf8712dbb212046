import { installTestServices } from '../../../../../test/fakes/services';
import { projectDataFolder } from '../../services';
import { openSiteStorage } from './site-storage';

test('a panel opened at once reads what the last one stored, in that project alone', async () => {
  installTestServices();
  const storage = await openSiteStorage('one');
  void storage.change([
    ['__proto__', '\ud83d'],
    ['gone', '1'],
  ]);
  void storage.change([['gone', null]]);
  expect([...(await openSiteStorage('one')).items]).toEqual([['__proto__', '\ud83d']]);
  expect((await openSiteStorage('two')).items.size).toBe(0);
});

test.each(['{"version":2,"items":[]}', '{"ver'])(
  '%s is set aside, not overwritten',
  async (text) => {
    const { files } = installTestServices();
    const folder = `${projectDataFolder('one')}/preview`;
    await files.makeFolder(folder);
    await files.write(`${folder}/local-storage.json`, new Uint8Array(Buffer.from(text)));
    const storage = await openSiteStorage('one');
    await storage.change([['a', '1']]);
    expect(storage.wasUnreadable).toBe(true);
    expect(
      Buffer.from(await files.read(`${folder}/local-storage.json.unreadable`)).toString(),
    ).toBe(text);
  },
);
