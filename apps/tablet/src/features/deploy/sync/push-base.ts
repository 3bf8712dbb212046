import type { Snapshot } from '@coilpad/contracts';
import { getServices } from '../../../services';
import { isSameDestination, readSyncState, type Baseline, type Destination } from './baselines';

/** What a push builds on. */
export interface PushBase extends Destination {
  /** Null for a repository with no commits, and when `isBehind`. */
  parent: Snapshot | null;
  /** The baseline at `parent`. Null if the project was never synced with it. */
  baseline: Baseline | null;
  createsBranch: boolean;
  /** The branch has moved since the baseline, so nothing can be pushed to it. */
  isBehind: boolean;
}

/** `onLanded` must save the baseline of an earlier push, which turns out to have arrived. */
export async function findPushBase(
  projectId: string,
  destination: Destination,
  onLanded: (baseline: Baseline) => Promise<void>,
): Promise<PushBase> {
  const { repoHost } = getServices();
  const { repo, branch } = destination;
  const { baselines, pending } = await readSyncState(projectId);
  const head = await repoHost.readBranch(repo, branch);

  if (head) {
    let baseline = baselines.find((each) => isSameDestination(each, destination)) ?? null;
    const isAwaited = pending && isSameDestination(pending, destination);
    if (isAwaited && (await repoHost.isInHistory(repo, pending.commit, head.commit))) {
      await onLanded(pending);
      baseline = pending;
    }
    const isBehind = baseline !== null && baseline.commit !== head.commit;
    return {
      repo,
      branch,
      parent: isBehind ? null : head,
      baseline,
      createsBranch: false,
      isBehind,
    };
  }

  const newBranch = { repo, branch, createsBranch: true, isBehind: false };
  const latest = baselines.find((each) => each.repo === repo);
  const lastSynced = latest && (await repoHost.readCommit(repo, latest.commit));
  if (lastSynced) return { ...newBranch, parent: lastSynced, baseline: latest };

  const { defaultBranch } = await repoHost.getRepo(repo);
  const parent = defaultBranch === branch ? null : await repoHost.readBranch(repo, defaultBranch);
  return { ...newBranch, parent, baseline: null };
}
