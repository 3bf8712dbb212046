import type { FileVersion, RemoteEntry, Snapshot } from '@coilpad/contracts';
import { describeError } from '../../../services';
import { listPathAndAncestors, parentOf } from '../../files';
import { planImport, type ImportEntry, type SkippedEntry } from '../../transfer';
import { getBlobId } from './blob-ids';
import { alignLetterCase, type Rename } from './case-renames';
import {
  byPath,
  fileAt,
  forEachInBatches,
  getStoredPath,
  inPathOrder,
  readProjectSide,
  type ProjectEntry,
} from './sides';

/** A file whose remote version differs from both the merge base and the local version. */
export interface Difference {
  path: string;
  /** `path` in the project's own letter case and Unicode form. */
  localPath: string;
  base: FileVersion | undefined;
  mine: ProjectEntry | undefined;
  theirs: RemoteEntry | undefined;
  /** The local version also differs from the merge base. */
  isChangedLocally: boolean;
}

export interface IncomingPlan {
  differences: Difference[];
  renames: Rename[];
  skipped: SkippedEntry[];
  /** The project's entries at the time of the comparison. */
  localSnapshot: Map<string, ProjectEntry>;
  /** The files of the baseline to save once the plan is applied. */
  baselineFiles: FileVersion[];
}

interface Validation {
  /** Remote additions that the project cannot store. */
  rejectedPaths: Set<string>;
  skipped: SkippedEntry[];
}

type PathEntry = Omit<ImportEntry, 'copyTo'>;

/** Lists the local files and empty directories that remain after the remote deletions. */
function listRemainingEntries(
  local: Map<string, ProjectEntry>,
  differences: Difference[],
): PathEntry[] {
  const deletedPaths = differences
    .filter(({ theirs, isChangedLocally }) => !theirs && !isChangedLocally)
    .map(({ path }) => path);
  const excludedPaths = new Set([...deletedPaths, ...Array.from(local.keys(), parentOf)]);
  return [...local]
    .filter(([path]) => !excludedPaths.has(path))
    .map(([path, { kind }]) => ({ path, kind, size: 0 }));
}

/** Applies an import's name rules and limits to the remote additions, next to the local entries. */
function validateAdditions(
  local: Map<string, ProjectEntry>,
  differences: Difference[],
): Validation {
  const additions = differences
    .filter(({ mine }) => !mine)
    .map(({ path, theirs }): PathEntry => ({ path, kind: 'file', size: theirs?.size ?? 0 }));
  const rejectedPaths = new Set(additions.map(({ path }) => path));
  if (additions.length === 0) return { rejectedPaths, skipped: [] };
  const entries = [...listRemainingEntries(local, differences), ...additions].map(
    (entry): ImportEntry => ({ ...entry, copyTo: () => Promise.resolve() }),
  );
  try {
    const { files, skipped } = planImport(entries, { unwrap: false });
    for (const { path } of files) rejectedPaths.delete(path);
    return { rejectedPaths, skipped: skipped.filter(({ path }) => rejectedPaths.has(path)) };
  } catch (cause) {
    throw new Error(`This branch cannot be brought in. ${describeError(cause)}`, { cause });
  }
}

/**
 * Excludes each rejected addition. A deletion with the same blob id is the other half of a rename,
 * so it is excluded too and the local file stays.
 */
function excludeRejected(
  local: Map<string, ProjectEntry>,
  differences: Difference[],
): Validation & { differences: Difference[] } {
  const validation = validateAdditions(local, differences);
  const isRejected = ({ path }: Difference): boolean => validation.rejectedPaths.has(path);
  const rejectedIds = new Set(differences.filter(isRejected).map(({ theirs }) => theirs?.id));
  const isRenameSource = ({ base, theirs }: Difference): boolean =>
    !theirs && base !== undefined && base.size > 0 && rejectedIds.has(base.id);

  const remaining = differences.filter((difference) => !isRenameSource(difference));
  // A file that now stays can occupy the path of an addition that had passed validation.
  if (remaining.length < differences.length) return excludeRejected(local, remaining);
  return { ...validation, differences: remaining.filter((difference) => !isRejected(difference)) };
}

/** Finds a symbolic link or submodule at `path` or at one of its ancestors. */
function findLinkOrSubmodule(
  remote: Map<string, RemoteEntry>,
  path: string,
): RemoteEntry | undefined {
  return listPathAndAncestors(path)
    .map((candidate) => remote.get(candidate))
    .find((entry) => entry?.kind === 'link' || entry?.kind === 'submodule');
}

/** Compares the project and `head` with `baseFiles`, the files of their merge base. */
export async function planIncoming(
  projectId: string,
  baseFiles: FileVersion[],
  head: Snapshot,
): Promise<IncomingPlan> {
  const localSnapshot = await readProjectSide(projectId);
  const remote = byPath(head.entries);
  const remoteFiles = new Map([...remote].filter(([, { kind }]) => kind === 'file'));
  const aligned = alignLetterCase(localSnapshot, byPath(baseFiles), remote);
  const changedPaths = [...new Set([...aligned.base.keys(), ...remoteFiles.keys()])].filter(
    (path) => aligned.base.get(path)?.id !== remoteFiles.get(path)?.id,
  );

  const candidates: Difference[] = [];
  const unsupportedEntries = new Set<RemoteEntry>();
  await forEachInBatches(changedPaths, async (path) => {
    const base = aligned.base.get(path);
    const mine = fileAt(aligned.local, path);
    const theirs = remoteFiles.get(path);
    const localId = mine && (await getBlobId(mine));
    if (localId === theirs?.id) return;
    const unsupportedEntry = findLinkOrSubmodule(remote, path);
    if (unsupportedEntry) {
      unsupportedEntries.add(unsupportedEntry);
      return;
    }
    const localPath = getStoredPath(aligned.local, path);
    const isChangedLocally = localId !== base?.id;
    candidates.push({ path, localPath, base, mine, theirs, isChangedLocally });
  });

  candidates.sort(inPathOrder);
  const { differences, rejectedPaths, skipped } = excludeRejected(aligned.local, candidates);
  for (const { path, kind } of unsupportedEntries) {
    skipped.push({ path, reason: `It is now a ${kind} on the branch. Yours stays as it is.` });
  }
  const baselineFiles = [...remoteFiles]
    .filter(([path]) => !rejectedPaths.has(path))
    .map(([path, { id, size }]) => ({ path, id, size }));
  return { differences, renames: aligned.renames, skipped, localSnapshot, baselineFiles };
}
