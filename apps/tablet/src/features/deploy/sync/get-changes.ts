import type { LocalFile } from '@coilpad/contracts';
import { getServices } from '../../../services';
import { inScratchFolder, listPathAndAncestors } from '../../files';
import type { SkippedEntry } from '../../transfer';
import { applyIncomingChanges, type IncomingChange, type Resolution } from './apply-incoming';
import {
  isSameDestination,
  readSyncState,
  saveBaseline,
  type Baseline,
  type Destination,
} from './baselines';
import { createDownload, downloadOne } from './downloads';
import { planIncoming, type Difference, type IncomingPlan } from './incoming-plan';
import { mergeText, type TextMerge } from './merge-text';

/** A merge holds five copies of a file in memory. For a larger one the user picks a whole side. */
const MAX_MERGE_BYTES = 2 * 1024 * 1024;

interface MergeCallbacks {
  onProgress(path: string, filesDone: number, fileCount: number): void;
  /** Called once before any write, even if `conflicts` is empty. Returning undefined cancels. */
  resolveConflicts(
    conflicts: IncomingChange[],
  ): Promise<ReadonlyMap<string, Resolution> | undefined>;
}

export interface ReceivedChanges {
  fileCount: number;
  /** The part of `fileCount` that was moved to Recently deleted. */
  deletedCount: number;
  skipped: SkippedEntry[];
}

/**
 * Returns the baseline to use as the merge base for `headCommit`. Returns null if the branch has no
 * baseline or its history was rewritten, and the merge then deletes no local file.
 */
async function findMergeBase(
  projectId: string,
  destination: Destination,
  headCommit: string,
): Promise<Baseline | null> {
  const { repoHost } = getServices();
  const { repo } = destination;
  const { baselines } = await readSyncState(projectId);
  const baseline = baselines.find((candidate) => isSameDestination(candidate, destination));
  if (!baseline || !(await repoHost.isInHistory(repo, baseline.commit, headCommit))) return null;

  // A later push to another branch may have been merged into this one, as by a pull request.
  const latest = baselines.find((candidate) => candidate.repo === repo);
  if (!latest || latest === baseline) return baseline;
  const isLatestMerged =
    (await repoHost.isInHistory(repo, latest.commit, headCommit)) &&
    (await repoHost.isInHistory(repo, baseline.commit, latest.commit));
  return isLatestMerged ? latest : baseline;
}

async function mergeEdits(
  repo: string,
  { base, mine }: Difference,
  theirs: LocalFile,
): Promise<TextMerge | null> {
  const { files } = getServices();
  if (!mine || Math.max(base?.size ?? 0, mine.size, theirs.size) > MAX_MERGE_BYTES) return null;
  const baseCopy = `${theirs.source}-base`;
  if (base) await downloadOne(repo, base, baseCopy);
  const baseBytes = base ? await files.read(baseCopy) : new Uint8Array();
  return mergeText(baseBytes, await files.read(mine.source), await files.read(theirs.source));
}

/** Counts each file whose content or path `plan` changes, including those in a renamed directory. */
function countChangedFiles({ differences, renames, localSnapshot }: IncomingPlan): number {
  const renamedPaths = new Set(renames.map(({ from }) => from));
  const changedPaths = new Set(differences.map(({ localPath }) => localPath));
  for (const { kind, path } of localSnapshot.values()) {
    const isRenamed = listPathAndAncestors(path).some((prefix) => renamedPaths.has(prefix));
    if (kind === 'file' && isRenamed) changedPaths.add(path);
  }
  return changedPaths.size;
}

/** Merges the branch into the project. Returns null, with no file changed, if the user cancels. */
export async function getChanges(
  projectId: string,
  destination: Destination,
  callbacks: MergeCallbacks,
): Promise<ReceivedChanges | null> {
  const { repoHost } = getServices();
  const { repo, branch } = destination;
  const head = await repoHost.readBranch(repo, branch);
  if (!head) throw new Error(`There is no branch “${branch}” in ${repo}.`);
  const mergeBase = await findMergeBase(projectId, destination, head.commit);
  const plan = await planIncoming(projectId, mergeBase?.files ?? [], head);
  const { differences, skipped, baselineFiles } = plan;

  return inScratchFolder(async (tempDirectory) => {
    const remoteFiles = differences.flatMap(({ theirs }) => theirs ?? []);
    const download = createDownload(repo, head, remoteFiles, { scratchFolder: tempDirectory });
    const changes: IncomingChange[] = [];
    for (const [index, difference] of differences.entries()) {
      const { path, isChangedLocally } = difference;
      callbacks.onProgress(path, index, differences.length);
      const source = `${tempDirectory}/${index}`;
      if (difference.theirs) await download(difference.theirs, source);
      const theirs = difference.theirs && { source, size: difference.theirs.size };
      const merge = isChangedLocally && theirs ? await mergeEdits(repo, difference, theirs) : null;
      const hasConflict = merge?.hasConflict ?? isChangedLocally;
      changes.push({ ...difference, theirs, merge, hasConflict });
    }

    const conflicts = changes.filter(({ hasConflict }) => hasConflict);
    const resolutions = await callbacks.resolveConflicts(conflicts);
    if (!resolutions) return null;
    const deletedCount = await applyIncomingChanges(projectId, plan, changes, resolutions);
    // The baseline is saved last, so that a retry after an interruption applies the rest.
    await saveBaseline(projectId, { repo, branch, commit: head.commit, files: baselineFiles });
    return { fileCount: countChangedFiles(plan), deletedCount, skipped };
  });
}
