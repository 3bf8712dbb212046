import { createHash } from 'node:crypto';
import fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';
import {
  bytesOf,
  readContents,
  writeContents,
  type Contents,
} from '../../../../../test/fakes/folder-contents';
import { installTestServices } from '../../../../../test/fakes/services';
import { getServices, makeScratchFolder, projectFolder } from '../../services';
import { buildProject } from './build-project';
import type { Progress } from './progress';
import { openZip } from './zip/read-zip';
import { writeZip } from './zip/write-zip';

const noise = (outputLength: number) => createHash('shake128', { outputLength }).digest('binary');

function importZip(location: string, onProgress = (_: Progress, _cancel: () => void) => {}) {
  const controller = new AbortController();
  return buildProject(
    { name: 'demo', unwrap: true, list: () => openZip(location) },
    { signal: controller.signal, onProgress: (now) => onProgress(now, () => controller.abort()) },
  );
}

async function exportZip(contents: Contents, emptyFolder?: string) {
  const scratch = await makeScratchFolder();
  await writeContents(`${scratch}/source`, contents);
  if (emptyFolder) await getServices().files.makeFolder(`${scratch}/source/${emptyFolder}`);
  await writeZip(`${scratch}/source`, 'demo', `${scratch}/demo.zip`);
  return `${scratch}/demo.zip`;
}

beforeEach(() => void installTestServices());

test('export then import gives identical paths and bytes', async () => {
  const path = fc
    .tuple(fc.array(fc.constantFrom('src/', 'données/', '.hidden/'), { maxLength: 3 }), fc.nat(5))
    .map(([folders, number]) => `${folders.join('')}한글 ${number}.txt`);
  const content = fc.uint8Array().map((bytes) => Buffer.from(bytes).toString('latin1'));
  const large = { 'noise.bin': noise(600_000), 'a.png': noise(262_144), zeros: '\0'.repeat(1e6) };
  await fc.assert(
    fc.asyncProperty(fc.dictionary(path, content), async (contents) => {
      const { project, plan } = await importZip(await exportZip(contents));
      expect(await readContents(projectFolder(project.id))).toEqual(contents);
      expect(plan.skipped).toEqual([]);
    }),
    { seed: 5, numRuns: 40, examples: [[{}], [{ 'only/folder/a.py': 'a' }], [large]] },
  );
});

test('export then import keeps an empty folder', async () => {
  const { project } = await importZip(await exportZip({ 'a.py': 'a' }, 'output'));
  const stat = await getServices().files.stat(`${projectFolder(project.id)}/output`);
  expect(stat).toMatchObject({ kind: 'folder' });
});

test('an export deflates every entry, as streaming readers require', async () => {
  const zip = await getServices().files.read(await exportZip({ 'a.py': 'a' }, 'output'));
  const deflated = unzipSync(zip, { filter: (entry) => entry.compression === 8 });
  expect(Object.keys(deflated).sort()).toEqual(['demo/', 'demo/a.py', 'demo/output/']);
});

test.each([
  { fileCount: 70_000, size: 0, limit: '65,000 files and folders' },
  { fileCount: 5, size: 2 ** 30, limit: '3.5 GB' },
])('an export of more than $limit is rejected', async ({ fileCount, size, limit }) => {
  const entry = { path: 'a', kind: 'file', size, modifiedAt: 0 } as const;
  jest.spyOn(getServices().files, 'walk').mockResolvedValue(Array(fileCount).fill(entry));
  await expect(exportZip({})).rejects.toThrow(`A zip can hold ${limit}`);
});

test('a large entry moves in slices', async () => {
  const { files } = getServices();
  const location = await exportZip({ big: noise(1e6) + '\0'.repeat(3e6) + noise(1e5) });
  const read = jest.spyOn(files, 'read');
  const append = jest.spyOn(files, 'append');
  await importZip(location);
  const lengths = [
    ...read.mock.calls.map(([, range]) => range!.length),
    ...append.mock.calls.map(([, bytes]) => bytes.length),
  ];
  expect(Math.max(...lengths)).toBeLessThanOrEqual(256 * 1024);
});

test('a cancel, or damage in the last entry, leaves nothing behind', async () => {
  const { files } = getServices();
  const location = `${await makeScratchFolder()}/demo.zip`;
  const zip = zipSync({ 'a.txt': bytesOf('first'), 'b.txt': bytesOf('last') }, { level: 0 });
  await files.write(location, zip);
  await expect(importZip(location, (_, cancel) => cancel())).rejects.toThrow(/cancelled/);

  await files.write(location, bytesOf(Buffer.from(zip).toString('latin1').replace('last', 'lost')));
  await expect(importZip(location)).rejects.toThrow(/damaged at “b.txt”/);

  await files.remove(location);
  expect(await files.walk(files.documentsFolder)).toEqual([]);
  expect(await readContents(files.cacheFolder)).toEqual({});
});
