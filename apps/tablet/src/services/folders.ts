import { v4 as uuid } from 'uuid';
import { getServices } from './current';

/** Holds one folder for each project, named by its id. */
export function projectsFolder(): string {
  return `${getServices().files.documentsFolder}/projects`;
}

/** The user's own files, and a script's working directory. */
export function projectFolder(projectId: string): string {
  return `${projectsFolder()}/${projectId}`;
}

/**
 * What the app keeps about a project, out of its scripts' reach. Each feature has a subfolder,
 * and all of it goes when the project is deleted.
 */
export function projectDataFolder(projectId: string): string {
  return `${getServices().files.documentsFolder}/data/${projectId}`;
}

export function scratchRoot(): string {
  return `${getServices().files.cacheFolder}/scratch`;
}

/** Creates an empty folder that lasts until the next launch at the latest. */
export async function makeScratchFolder(): Promise<string> {
  const folder = `${scratchRoot()}/${uuid()}`;
  await getServices().files.makeFolder(folder);
  return folder;
}

export function clearScratchFolders(): Promise<void> {
  return getServices().files.remove(scratchRoot());
}
