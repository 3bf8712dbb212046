import type { FileVersion, RemoteEntry } from '@coilpad/contracts';
import { baseName, joinPath, listPathAndAncestors, nameKey, parentOf } from '../../files';
import { indexByNameKey, type ProjectEntry } from './sides';

export interface Rename {
  from: string;
  to: string;
}

interface AlignedSides {
  /** Keyed by the remote's letter case. Each entry's own `path` is still the local one. */
  local: Map<string, ProjectEntry>;
  base: Map<string, FileVersion>;
  /** The remote's case-only renames as local paths, deepest first. */
  renames: Rename[];
}

/** Replaces each key of `side`, or a leading part of it, that is a key of `newPaths`. */
function remapKeys<Entry>(
  side: Map<string, Entry>,
  newPaths: Map<string, string>,
): Map<string, Entry> {
  function remapPath(path: string): string {
    if (path === '') return '';
    return newPaths.get(path) ?? joinPath(remapPath(parentOf(path)), baseName(path));
  }
  return new Map(Array.from(side, ([path, entry]) => [remapPath(path), entry]));
}

/**
 * Matches the files and directories that either side renamed by letter case only. A project cannot
 * hold both spellings, so merging such a rename as a deletion and an addition would lose the file.
 */
export function alignLetterCase(
  local: Map<string, ProjectEntry>,
  base: Map<string, FileVersion>,
  remote: Map<string, RemoteEntry>,
): AlignedSides {
  const basePaths = new Set([...base.keys()].flatMap(listPathAndAncestors));
  const isAdded = (path: string): boolean => !basePaths.has(path);
  const addedLocally = indexByNameKey([...local.keys()].filter(isAdded));
  const addedRemotely = indexByNameKey([...remote.keys()].filter(isAdded));
  const baseToRemote = new Map<string, string>();
  const localToRemote = new Map<string, string>();
  const renames: Rename[] = [];

  for (const basePath of basePaths) {
    const localPath = local.has(basePath) ? basePath : addedLocally.get(nameKey(basePath));
    const remotePath = remote.has(basePath) ? basePath : addedRemotely.get(nameKey(basePath));
    if (localPath === undefined || remotePath === undefined) continue;
    const localEntry = local.get(localPath);
    if (!localEntry || localEntry.kind !== remote.get(remotePath)?.kind) continue;
    const hasBothSpellings = local.has(remotePath) || remote.has(localPath);
    if (localPath !== remotePath && hasBothSpellings) continue;

    baseToRemote.set(basePath, remotePath);
    localToRemote.set(localPath, remotePath);
    const remoteName = baseName(remotePath);
    if (remoteName !== baseName(basePath) && remoteName !== baseName(localPath)) {
      renames.push({ from: localEntry.path, to: joinPath(parentOf(localEntry.path), remoteName) });
    }
  }

  return {
    local: remapKeys(local, localToRemote),
    base: remapKeys(base, baseToRemote),
    renames: renames.sort((first, second) => second.from.length - first.from.length),
  };
}
