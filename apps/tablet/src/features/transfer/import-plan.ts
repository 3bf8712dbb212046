import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { baseName, composed, isSystemLitter, joinPath, nameKey, nameProblem } from '../files';
import {
  MAX_BYTES,
  MAX_ENTRIES,
  MAX_FILES,
  TOO_MANY_BYTES,
  TOO_MANY_ENTRIES,
  TOO_MANY_FILES,
} from './limits';

/** iOS allows 1,024 bytes, and the sandbox and history folders need the rest. */
const MAX_PATH_BYTES = 768;

/** Something in an archive, a picked folder or a repository. */
export interface ImportEntry {
  /** With `/` between names, and not yet checked. */
  path: string;
  kind: 'file' | 'folder' | 'link';
  size: number;
  /** Writes a file to a free sandbox path. A long copy awaits `onBytes` after each piece. */
  copyTo(location: string, onBytes?: (count: number) => Promise<void>): Promise<void>;
}

export interface SkippedEntry {
  path: string;
  reason: string;
}

export interface ImportPlan<Entry extends ImportEntry = ImportEntry> {
  /** Each before the folders inside it. */
  folders: string[];
  /** `path` is where the entry goes in the project. */
  files: { path: string; entry: Entry }[];
  skipped: SkippedEntry[];
}

interface Located<Entry> {
  entry: Entry;
  names: string[];
}

type Claims = Map<string, { path: string; isFolder: boolean }>;

function namesOf(path: string): string[] {
  const names = composed(path)
    .split('/')
    .filter((name) => name !== '' && name !== '.');
  const isAbsolute = /^(\/|[a-z]:\/)/i.test(path) && names.length > 0;
  if (isAbsolute || names.includes('..')) {
    throw new Error(`It holds a path that leaves the project: “${path}”.`);
  }
  return names;
}

function withoutWrapper<Entry extends ImportEntry>(all: Located<Entry>[]): Located<Entry>[] {
  const isWrapped = all.every(
    ({ entry, names }) =>
      names[0] === all[0]?.names[0] && (names.length > 1 || entry.kind === 'folder'),
  );
  return isWrapped ? all.map(({ entry, names }) => ({ entry, names: names.slice(1) })) : all;
}

/** Claims the entry's path and the folders above it, or else says why it cannot be kept. */
function claim({ entry, names }: Located<ImportEntry>, claims: Claims): string | null {
  if (entry.kind === 'link') return 'A project cannot hold a symbolic link.';
  if (utf8fromStringLoose(names.join('/')).length > MAX_PATH_BYTES) return 'Its path is too long.';
  let path = '';
  for (const [index, name] of names.entries()) {
    path = joinPath(path, name);
    const isFolder = index < names.length - 1 || entry.kind === 'folder';
    const key = nameKey(path);
    const earlier = claims.get(key);
    if (!earlier) {
      const problem = name.trim() === '' ? 'A name cannot be blank.' : nameProblem(name, []);
      if (problem) return problem;
      claims.set(key, { path, isFolder });
    } else if (earlier.path !== path) {
      return `“${name}” differs from “${baseName(earlier.path)}” only by letter case.`;
    } else if (!earlier.isFolder || !isFolder) {
      return `Another entry is also named “${name}”.`;
    }
  }
  return null;
}

/**
 * Decides where each entry goes, dropping system litter and naming what cannot be kept. Throws by
 * cause for a path that leaves the project and for too many files or bytes. With `unwrap`, one
 * folder that holds everything else is left out.
 */
export function planImport<Entry extends ImportEntry>(
  entries: Entry[],
  { unwrap }: { unwrap: boolean },
): ImportPlan<Entry> {
  if (entries.length > MAX_ENTRIES) throw new Error(TOO_MANY_ENTRIES);
  const wanted = entries
    .map((entry) => ({ entry, names: namesOf(entry.path) }))
    .filter(({ entry, names }) => names.length > 0 && !isSystemLitter(entry.path));
  const sizes = wanted.filter(({ entry }) => entry.kind === 'file').map(({ entry }) => entry.size);
  if (sizes.length > MAX_FILES) throw new Error(TOO_MANY_FILES);
  if (sizes.reduce((sum, size) => sum + size, 0) > MAX_BYTES) throw new Error(TOO_MANY_BYTES);

  const claims: Claims = new Map();
  const files: ImportPlan<Entry>['files'] = [];
  const skipped: SkippedEntry[] = [];
  for (const located of unwrap ? withoutWrapper(wanted) : wanted) {
    const path = located.names.join('/');
    const reason = claim(located, claims);
    if (reason) skipped.push({ path, reason });
    else if (located.entry.kind === 'file') files.push({ path, entry: located.entry });
    if (claims.size > MAX_ENTRIES) throw new Error(TOO_MANY_ENTRIES);
  }
  const folders = [...claims.values()].filter((each) => each.isFolder).map((each) => each.path);
  return { folders, files, skipped };
}
