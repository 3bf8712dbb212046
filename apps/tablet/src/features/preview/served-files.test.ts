import { installTestServices } from '../../../../../test/fakes/services';
import { getServices, projectFolder } from '../../services';
import { MAX_FILE_SIZE, ServedFiles } from './served-files';

let unsaved: Record<string, string>;
let served: ServedFiles;

async function put(path: string, content: string | Uint8Array, project = 'site') {
  const location = `${projectFolder(project)}/${path}`;
  await getServices().files.makeFolder(location.slice(0, location.lastIndexOf('/')));
  await getServices().files.write(location, new Uint8Array(Buffer.from(content)));
}

beforeEach(async () => {
  installTestServices();
  unsaved = {};
  served = new ServedFiles('site', (path) => unsaved[path] ?? null);
  await put('css/Site.css', 'a');
});

test.each([
  '../other/key.txt',
  'css/../../other/key.txt',
  '/css/Site.css',
  'css/Site.css/x',
  '.',
  '',
])('"%s" names nothing', async (path) => {
  await put('key.txt', 'private', 'other');
  expect(await served.read(path)).toEqual({ kind: 'missing', similar: null });
});

test('letter case matters, and the form of an accent does not', async () => {
  await put('cafe\u0301.txt', 'a');
  expect(await served.read('CSS/site.css')).toEqual({ kind: 'missing', similar: 'css/Site.css' });
  expect(await served.read('caf\u00e9.txt')).toEqual({ kind: 'bytes', base64: 'YQ==' });
});

test('a file over the limit is refused by its size', async () => {
  await put('film.mp4', new Uint8Array(MAX_FILE_SIZE + 1));
  expect(await served.read('film.mp4')).toEqual({
    kind: 'refused',
    reason: 'Preview takes files up to 32 MB.',
  });
});

test('only files that differ from what was sent are sent again', async () => {
  unsaved = { 'index.html': 'typed' };
  await put('index.html', 'old');
  for (const path of ['index.html', 'css/Site.css', 'new/data.json']) await served.read(path);
  expect(served.suspect('main.py')).toBe(false);

  unsaved = {};
  await put('index.html', 'typed');
  await put('new/data.json', 'a');
  expect(served.suspect('')).toBe(true);
  expect(await served.takeChanges()).toEqual([
    ['new/data.json', { kind: 'bytes', base64: 'YQ==' }],
  ]);
  expect(await served.takeChanges()).toEqual([]);
});
