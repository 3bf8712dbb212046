import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { getServices } from '../../../services';
import { absolutePath, fileChanges, inScratchFolder, PACKAGES_FOLDER } from '../../files';
import { openZip, planImport, stageImport, type ZipEntry } from '../../transfer';
import { canonicalName, parseMetadata, type PackageMetadata } from './metadata';
import { installedPath, wheelProblem } from './wheel-rules';

/** A `METADATA` file holds the package's whole README, and is read into memory. */
const MOST_METADATA_BYTES = 4 * 1024 * 1024;

const NOT_A_WHEEL = 'It is not a Python wheel. Choose a file whose name ends in none-any.whl.';

export interface InstalledPackage extends PackageMetadata {
  /** Its folder's name in the packages folder. */
  folder: string;
}

async function readInfo(entries: ZipEntry[], name: string): Promise<string> {
  const pathPattern = new RegExp(`^[^/]+\\.dist-info/${name}$`);
  const entry = entries.find(({ path }) => pathPattern.test(path));
  if (!entry || entry.size > MOST_METADATA_BYTES) throw new Error(NOT_A_WHEEL);
  return utf8toStringLoose(await entry.read());
}

/** Renames `staged` to the package's directory, replacing it. A null `staged` only removes it. */
function replacePackageDirectory(
  projectId: string,
  name: string,
  staged: string | null,
): Promise<void> {
  const { files } = getServices();
  const root = absolutePath(projectId, PACKAGES_FOLDER);
  const target = `${root}/${name}`;
  return inScratchFolder(async (scratch) => {
    const backup = (await files.stat(target)) && `${scratch}/backup`;
    await files.makeFolder(root);
    if (backup) await files.move(target, backup);
    try {
      if (staged) await files.move(staged, target);
    } catch (error) {
      if (backup) await files.move(backup, target);
      throw error;
    }
    if ((await files.list(root)).length === 0) await files.remove(root);
    // With a `path`, a running job does not list the package's files as written by its script.
    const path = `${PACKAGES_FOLDER}/${name}`;
    fileChanges.emit({ kind: staged ? 'created' : 'deleted', projectId, path });
  });
}

/** Unpacks a wheel whole or not at all, in place of any other version. Rejects by cause. */
export async function installWheel(
  projectId: string,
  location: string,
  watcher?: Parameters<typeof stageImport>[2],
): Promise<PackageMetadata> {
  const entries = await openZip(location);
  const metadata = parseMetadata(await readInfo(entries, 'METADATA'));
  if (!metadata) throw new Error(NOT_A_WHEEL);
  const manifest = await readInfo(entries, 'WHEEL');
  const paths = entries.map(({ path }) => path);
  const problem = wheelProblem({ metadata, manifest, paths }, await getServices().python.version());
  if (problem) throw new Error(problem);

  const installedEntries = entries.flatMap((entry) => {
    const path = installedPath(entry.path);
    return path === null ? [] : [{ ...entry, path }];
  });
  const plan = planImport(installedEntries, { unwrap: false });
  const [skipped] = plan.skipped;
  if (skipped) throw new Error(`“${skipped.path}” cannot be unpacked. ${skipped.reason}`);
  await inScratchFolder(async (scratch) => {
    await stageImport(plan, `${scratch}/package`, watcher);
    await replacePackageDirectory(projectId, canonicalName(metadata.name), `${scratch}/package`);
  });
  return metadata;
}

export function removePackage(projectId: string, { folder }: InstalledPackage): Promise<void> {
  return replacePackageDirectory(projectId, folder, null);
}

/** A folder whose metadata is gone is still listed, since jobs still import from it. */
async function readPackage(root: string, folder: string): Promise<InstalledPackage> {
  const { files } = getServices();
  const entries = await files.list(`${root}/${folder}`);
  const info = entries.find(({ path }) => path.endsWith('.dist-info'));
  const path = `${root}/${folder}/${info?.path}/METADATA`;
  const text = info && (await files.stat(path)) ? utf8toStringLoose(await files.read(path)) : '';
  const unknown = { name: folder, version: '', summary: '', requiresPython: '', requirements: [] };
  return { ...(parseMetadata(text) ?? unknown), folder };
}

export async function listPackages(projectId: string): Promise<InstalledPackage[]> {
  const { files } = getServices();
  const root = absolutePath(projectId, PACKAGES_FOLDER);
  if ((await files.stat(root))?.kind !== 'folder') return [];
  const folders = (await files.list(root)).filter(({ kind }) => kind === 'folder');
  const names = folders.map(({ path }) => path).sort();
  return Promise.all(names.map((folder) => readPackage(root, folder)));
}
