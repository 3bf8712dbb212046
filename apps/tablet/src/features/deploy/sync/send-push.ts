import type { PushedCommit, PushProgress } from '@coilpad/contracts';
import { getServices } from '../../../services';
import { composed } from '../../files';
import { savePendingBaseline, type Baseline } from './baselines';
import { chosenUploads, planPush, type PushPlan } from './push-plan';
import { byPath } from './sides';

export interface PushOrder {
  /** As the user reviewed it. */
  plan: PushPlan;
  ticked: ReadonlySet<string>;
  message: string;
}

interface PushWatcher {
  beforeUpload(commit: string): Promise<void>;
  onProgress(progress: PushProgress): void;
}

function summaryOf(plan: PushPlan, ticked: ReadonlySet<string>): string {
  return JSON.stringify([chosenUploads(plan, ticked).map(({ path }) => path), plan.deletions]);
}

function baselineAfter({ base, unchanged, deletions }: PushPlan, pushed: PushedCommit): Baseline {
  const synced = byPath([...(base.baseline?.files ?? []), ...unchanged]);
  for (const file of pushed.files) synced.set(composed(file.path), file);
  for (const path of deletions) synced.delete(composed(path));
  const files = Array.from(synced, ([path, { id, size }]) => ({ path, id, size }));
  return { repo: base.repo, branch: base.branch, commit: pushed.commit, files };
}

/** Pushes exactly the files that the user saw, and resolves to the baseline to save. */
export async function sendPush(
  projectId: string,
  { plan: reviewed, ticked, message }: PushOrder,
  watcher: PushWatcher,
): Promise<Baseline> {
  const { repo, branch, parent, createsBranch, isBehind } = reviewed.base;
  if (isBehind) throw Object.assign(new Error('Remote has new commits'), { code: 'moved' });
  const plan = await planPush(projectId, reviewed.base);
  if (summaryOf(plan, ticked) !== summaryOf(reviewed, ticked)) {
    throw new Error('The project’s files have just changed. Check the list and push again.');
  }
  const pushed = await getServices().repoHost.push({
    repo,
    branch,
    message,
    parent,
    createsBranch,
    files: chosenUploads(plan, ticked),
    deletions: plan.deletions,
    async beforeUpload(coming) {
      await savePendingBaseline(projectId, baselineAfter(plan, coming));
      await watcher.beforeUpload(coming.commit);
    },
    onProgress: watcher.onProgress,
  });
  return baselineAfter(plan, pushed);
}
