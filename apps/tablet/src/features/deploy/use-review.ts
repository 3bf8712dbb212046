import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useOnline } from '../../hooks';
import { queryClient } from '../../services';
import { fileChanges } from '../files';
import { callHost, REMOTE_KEY } from './account';
import { finishPush } from './deploy-actions';
import { useDeployState } from './deploy-store';
import { branchProblem } from './form-rules';
import type { Destination } from './sync/baselines';
import { findPushBase } from './sync/push-base';
import { planPush, type PushPlan } from './sync/push-plan';

/** The pause in typing after which a branch name is looked up. */
const TYPING_PAUSE_MS = 400;

export type Review =
  | { status: 'no-destination' | 'offline' | 'loading' }
  | { status: 'failed'; error: unknown }
  | { status: 'ready'; plan: PushPlan };

const keyOf = (projectId: string): string[] => [REMOTE_KEY, 'review', projectId];

export function refreshReview(projectId: string): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: keyOf(projectId) });
}

function loadPlan(projectId: string, destination: Destination): Promise<PushPlan> {
  return callHost(async () => {
    const base = await findPushBase(projectId, destination, (landed) =>
      finishPush(projectId, landed),
    );
    return planPush(projectId, base);
  });
}

function useSettled(text: string): string {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
}

/** What a push would do now. It holds still during a push or a download, and is renewed after. */
export function useReview(projectId: string, repo: string | null, branch: string): Review {
  const online = useOnline();
  const isBusy = useDeployState(projectId, 'activity') !== null;
  const isSettled = useSettled(branch) === branch;
  const destination = repo === null || branchProblem(branch) ? null : { repo, branch };
  const { data, error, isFetching } = useQuery({
    queryKey: [...keyOf(projectId), repo, branch],
    queryFn: destination ? () => loadPlan(projectId, destination) : skipToken,
    enabled: online && isSettled && !isBusy,
    gcTime: 0,
    structuralSharing: false,
  });

  useEffect(
    () =>
      fileChanges.subscribe((change) => {
        if (change.projectId === projectId) void refreshReview(projectId);
      }),
    [projectId],
  );

  if (!online && !isBusy) return { status: 'offline' };
  if (!destination) return { status: 'no-destination' };
  if (isFetching || !isSettled) return { status: 'loading' };
  if (error) return { status: 'failed', error };
  return data ? { status: 'ready', plan: data } : { status: 'loading' };
}
