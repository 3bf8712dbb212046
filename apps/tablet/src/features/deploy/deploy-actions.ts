import type { Repo } from '@coilpad/contracts';
import { describeError, hasErrorCode } from '../../services';
import { saveAll } from '../editor';
import { getProject, updateProject } from '../projects';
import { haptic } from '../settings';
import { showSkipped } from '../transfer';
import { runCounted } from '../unlock';
import { mutateHost } from './account';
import { askResolutions } from './components/ConflictSheet';
import { askAboutReplacing } from './components/ReplaceSheet';
import { getDeployState, showActivity, updateDeployState } from './deploy-store';
import { beginDeployment, markDeployed } from './deployments';
import { saveBaseline, type Baseline, type Destination } from './sync/baselines';
import { getChanges } from './sync/get-changes';
import { chosenUploads, type PushPlan } from './sync/push-plan';
import { sendPush, type PushOrder } from './sync/send-push';

export async function chooseRepo(projectId: string, { name, defaultBranch }: Repo): Promise<void> {
  if (getProject(projectId)?.remoteRepo === name) return;
  await updateProject(projectId, { remoteRepo: name, remoteBranch: defaultBranch });
  updateDeployState(projectId, { branch: null, ticked: new Set(), outcome: null });
}

/** Records a successful push, whether its response or a later review confirmed it. */
export async function finishPush(projectId: string, baseline: Baseline): Promise<void> {
  const { repo, branch, commit } = baseline;
  const deployment = await markDeployed(projectId, commit);
  await updateProject(projectId, { lastPushedCommit: commit });
  await saveBaseline(projectId, baseline);
  const { message } = getDeployState(projectId);
  updateDeployState(projectId, {
    // After a late confirmation, `message` can already be the draft for the next push.
    message: message.trim() === deployment?.message ? '' : message,
    ticked: new Set(),
    outcome: { kind: 'pushed', repo, branch, commit },
  });
}

/** One activity at a time for a project. A failure becomes the outcome that the screen shows. */
async function runActivity(projectId: string, work: () => Promise<void>): Promise<void> {
  if (getDeployState(projectId).activity) return;
  updateDeployState(projectId, {
    outcome: null,
    activity: { kind: 'checking', path: null, filesDone: 0, fileCount: 0, fraction: 0 },
  });
  try {
    await mutateHost(work);
  } catch (error) {
    haptic('error');
    // A sign-out takes over the whole screen, and is no longer true once the form is back.
    if (!hasErrorCode(error, 'signed-out')) {
      updateDeployState(projectId, { outcome: { kind: 'failed', error } });
    }
  } finally {
    updateDeployState(projectId, { activity: null });
  }
}

async function deploy(
  projectId: string,
  order: PushOrder,
  count: () => Promise<void>,
): Promise<void> {
  const { repo, branch } = order.plan.base;
  const uploads = chosenUploads(order.plan, order.ticked);
  const record = await beginDeployment({ projectId, repo, branch, message: order.message });
  try {
    const baseline = await sendPush(projectId, order, {
      async beforeUpload(commitId) {
        await updateProject(projectId, { remoteBranch: branch });
        await record({ status: 'pushing', commitId });
        await count();
      },
      onProgress: ({ phase, filesDone, fraction }) =>
        showActivity(projectId, {
          kind: phase,
          path: uploads[filesDone]?.path ?? null,
          filesDone,
          fileCount: uploads.length,
          fraction: (phase === 'packing' ? fraction : 1 + fraction) / 2,
        }),
    });
    await finishPush(projectId, baseline);
    haptic('success');
  } catch (error) {
    await record({ status: 'failed', error: describeError(error) });
    throw error;
  }
}

async function requireSaved(): Promise<void> {
  if (!(await saveAll()))
    throw new Error('An open file could not be saved, so nothing was changed.');
}

export function receiveChanges(projectId: string, destination: Destination): Promise<void> {
  return runActivity(projectId, async () => {
    await requireSaved();
    const received = await getChanges(projectId, destination, {
      onProgress(path, filesDone, fileCount) {
        const fraction = filesDone / fileCount;
        showActivity(projectId, { kind: 'downloading', path, filesDone, fileCount, fraction });
      },
      async resolveConflicts(conflicts) {
        const resolutions = await askResolutions(conflicts);
        await requireSaved();
        return resolutions;
      },
    });
    if (!received) return;
    await updateProject(projectId, { remoteBranch: destination.branch });
    const { skipped, ...counts } = received;
    updateDeployState(projectId, { outcome: { kind: 'received', ...counts } });
    if (skipped.length > 0) void showSkipped(skipped);
  });
}

export async function pushProject(projectId: string, plan: PushPlan): Promise<void> {
  const { message, ticked } = getDeployState(projectId);
  const replaced = chosenUploads(plan, ticked).filter(({ replaces }) => replaces);
  const answer = replaced.length === 0 ? 'replace' : await askAboutReplacing(plan.base, replaced);
  if (answer === 'get-changes') await receiveChanges(projectId, plan.base);
  if (answer !== 'replace') return;
  await runCounted('deployments', (count) =>
    runActivity(projectId, () =>
      deploy(projectId, { plan, ticked, message: message.trim() }, count),
    ),
  );
}
