import type { PickedFile } from '@coilpad/contracts';
import { Platform } from 'react-native';
import { confirm } from '../../../components';
import { describeError, getServices } from '../../../services';
import {
  absolutePath,
  baseName,
  extensionOf,
  inScratchFolder,
  pickProjectFiles,
} from '../../files';
import { withProgress } from '../../transfer';
import { installWheel, listPackages, removePackage, type InstalledPackage } from './package-folder';
import { environmentOf, unmetRequirements } from './requirements';

export interface ListedPackage extends InstalledPackage {
  unmet: string[];
}

const SOURCE_ARCHIVE =
  'It is a source archive, not a wheel. Download the file whose name ends in none-any.whl.';

export async function readPackages(projectId: string): Promise<ListedPackage[]> {
  const installed = await listPackages(projectId);
  if (installed.length === 0) return [];
  const environment = environmentOf(await getServices().python.version(), Platform.OS);
  return installed.map((each) => ({
    ...each,
    unmet: unmetRequirements(each, installed, environment),
  }));
}

/** Resolves to a sentence for each wheel that was refused. Cancel also leaves out the rest. */
async function addWheels(
  projectId: string,
  wheels: Pick<PickedFile, 'name' | 'copyTo'>[],
): Promise<string[]> {
  const refusals: string[] = [];
  for (const wheel of wheels) {
    try {
      if (/\.tar(\.gz)?$/i.test(wheel.name)) throw new Error(SOURCE_ARCHIVE);
      const added = await withProgress(`Adding ${wheel.name}`, (watcher) =>
        inScratchFolder(async (scratch) => {
          await wheel.copyTo(`${scratch}/wheel`);
          return installWheel(projectId, `${scratch}/wheel`, watcher);
        }),
      );
      if (!added) break;
    } catch (error) {
      refusals.push(`“${wheel.name}” was not added. ${describeError(error)}`);
    }
  }
  return refusals;
}

export async function addFromDevice(projectId: string): Promise<string[]> {
  const picked = await getServices().picker.pickFiles({ kind: 'any', multiple: true });
  return addWheels(projectId, picked);
}

export async function addFromProject(projectId: string): Promise<string[]> {
  const paths = await pickProjectFiles(projectId, {
    title: 'Choose wheels',
    multiple: true,
    accept: (path) => extensionOf(path) === 'whl',
  });
  const wheels = paths.map((path) => ({
    name: baseName(path),
    copyTo: (location: string) => getServices().files.copy(absolutePath(projectId, path), location),
  }));
  return addWheels(projectId, wheels);
}

export async function askToRemove(projectId: string, installed: InstalledPackage): Promise<void> {
  const confirmed = await confirm({
    title: `Remove ${installed.name}?`,
    message: 'This project’s scripts can no longer import it. To get it back, add its wheel again.',
    confirmLabel: 'Remove',
    destructive: true,
  });
  if (confirmed) await removePackage(projectId, installed);
}
