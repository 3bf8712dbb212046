import type { FileVersion, RemoteEntry, Snapshot } from '@coilpad/contracts';
import { describeError, getServices } from '../../../services';
import { parentOf } from '../../files';
import { planImport, type ImportEntry } from '../../transfer';
import type { SkippedFile } from './push-plan';
import {
  byPath,
  fileAt,
  forEachInBatches,
  inPathOrder,
  readProjectSide,
  type ProjectEntry,
} from './sides';

/** A file that the branch has changed, and that the project does not yet have that way. */
export interface Difference {
  path: string;
  base: FileVersion | undefined;
  mine: ProjectEntry | undefined;
  theirs: RemoteEntry | undefined;
  /** It was added, changed or deleted here too. */
  isEditedHere: boolean;
}

interface IncomingPlan {
  differences: Difference[];
  skipped: SkippedFile[];
  /** The files of the baseline that follows. */
  synced: FileVersion[];
}

/** The project's entries, less the files about to be deleted and the folders that they empty. */
function remainingEntries(
  local: Map<string, ProjectEntry>,
  differences: Difference[],
): ProjectEntry[] {
  const leaving = differences.filter(({ theirs, isEditedHere }) => !theirs && !isEditedHere);
  const implied = new Set([
    ...leaving.map(({ path }) => path),
    ...Array.from(local.keys(), parentOf),
  ]);
  return [...local].filter(([path]) => !implied.has(path)).map(([, entry]) => entry);
}

/** Holds new files to an import's rules for names and limits, beside what the project has. */
function checkArrivals(
  local: Map<string, ProjectEntry>,
  differences: Difference[],
): { refused: Set<string>; skipped: SkippedFile[] } {
  const arriving = differences.filter(({ mine }) => !mine);
  const refused = new Set(arriving.map(({ path }) => path));
  if (arriving.length === 0) return { refused, skipped: [] };
  const entries = [
    ...remainingEntries(local, differences).map(({ path, kind }) => ({ path, kind, size: 0 })),
    ...arriving.map(({ path, theirs }) => ({
      path,
      kind: 'file' as const,
      size: theirs?.size ?? 0,
    })),
  ].map((entry): ImportEntry => ({ ...entry, copyTo: () => Promise.resolve() }));
  try {
    const { files, skipped } = planImport(entries, { unwrap: false });
    for (const { path } of files) refused.delete(path);
    return { refused, skipped: skipped.filter(({ path }) => refused.has(path)) };
  } catch (cause) {
    throw new Error(`This branch cannot be brought in. ${describeError(cause)}`, { cause });
  }
}

/** Compares the project and a commit with the files that they last had in common. */
export async function planIncoming(
  projectId: string,
  common: FileVersion[],
  head: Snapshot,
): Promise<IncomingPlan> {
  const local = await readProjectSide(projectId);
  const remote = byPath(head.entries.filter(({ kind }) => kind === 'file'));
  const bases = byPath(common);
  const changedThere = [...new Set([...bases.keys(), ...remote.keys()])].filter(
    (path) => bases.get(path)?.id !== remote.get(path)?.id,
  );

  const differences: Difference[] = [];
  await forEachInBatches(changedThere, async (path) => {
    const [base, mine, theirs] = [bases.get(path), fileAt(local, path), remote.get(path)];
    const myId = mine && (await getServices().repoHost.identify(mine));
    if (myId !== theirs?.id) {
      differences.push({ path, base, mine, theirs, isEditedHere: myId !== base?.id });
    }
  });

  const { refused, skipped } = checkArrivals(local, differences);
  return {
    differences: differences.filter(({ path }) => !refused.has(path)).sort(inPathOrder),
    skipped,
    synced: Array.from(remote, ([path, { id, size }]) => ({ path, id, size })).filter(
      ({ path }) => !refused.has(path),
    ),
  };
}
