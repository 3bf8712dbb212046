import type { LocalFile } from '@coilpad/contracts';
import { getServices } from '../../../services';
import { inScratchFolder } from '../../files';
import { applyArrivals, type Arrival, type Resolution } from './apply-incoming';
import { isSameDestination, readSyncState, saveBaseline, type Destination } from './baselines';
import { createDownload, downloadOne } from './downloads';
import { planIncoming, type Difference } from './incoming-plan';
import { mergeText, type TextMerge } from './merge-text';
import type { SkippedFile } from './push-plan';

/** A merge holds five copies of a file in memory. For a larger one the user picks a whole side. */
const MAX_MERGE_BYTES = 2 * 1024 * 1024;

interface ChangesWatcher {
  onProgress(path: string, filesDone: number, fileCount: number): void;
  /** Called once before anything changes, even with no clashes. Undefined cancels. */
  resolve(clashes: Arrival[]): Promise<ReadonlyMap<string, Resolution> | undefined>;
}

export interface ReceivedChanges {
  fileCount: number;
  skipped: SkippedFile[];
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

/** Merges a branch into the project. Null if the user cancels, and then nothing has changed. */
export async function getChanges(
  projectId: string,
  destination: Destination,
  watcher: ChangesWatcher,
): Promise<ReceivedChanges | null> {
  const { repoHost } = getServices();
  const { repo, branch } = destination;
  const head = await repoHost.readBranch(repo, branch);
  if (!head) throw new Error(`There is no branch “${branch}” in ${repo}.`);
  const { baselines } = await readSyncState(projectId);
  const baseline = baselines.find((each) => isSameDestination(each, destination));
  // After a rewritten history, what the branch lacks was not deleted by anyone, and must stay.
  const isCommon = baseline && (await repoHost.isInHistory(repo, baseline.commit, head.commit));
  const { differences, skipped, synced } = await planIncoming(
    projectId,
    isCommon ? baseline.files : [],
    head,
  );

  return inScratchFolder(async (scratch) => {
    const wanted = differences.flatMap(({ theirs }) => theirs ?? []);
    const download = createDownload(repo, head, wanted, { scratchFolder: scratch });
    const arrivals: Arrival[] = [];
    for (const [index, difference] of differences.entries()) {
      const { path, mine, isEditedHere } = difference;
      watcher.onProgress(path, index, differences.length);
      const source = `${scratch}/${index}`;
      if (difference.theirs) await download(difference.theirs, source);
      const theirs = difference.theirs && { source, size: difference.theirs.size };
      const merge = isEditedHere && theirs ? await mergeEdits(repo, difference, theirs) : null;
      arrivals.push({ path, mine, theirs, merge, isClash: merge?.hasClash ?? isEditedHere });
    }

    const resolutions = await watcher.resolve(arrivals.filter(({ isClash }) => isClash));
    if (!resolutions) return null;
    await applyArrivals(projectId, arrivals, resolutions);
    // Saved last: after an interruption, getting the changes again finishes the job.
    await saveBaseline(projectId, { repo, branch, commit: head.commit, files: synced });
    return { fileCount: arrivals.length, skipped };
  });
}
