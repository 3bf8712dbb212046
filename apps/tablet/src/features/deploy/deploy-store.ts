import { create } from 'zustand';

export interface Activity {
  kind: 'checking' | 'packing' | 'uploading' | 'downloading';
  /** The file being worked on. */
  path: string | null;
  filesDone: number;
  fileCount: number;
  /** From 0 to 1, over the whole push or download. */
  fraction: number;
}

export type Outcome =
  | { kind: 'pushed'; repo: string; branch: string; commit: string }
  | { kind: 'received'; fileCount: number; deletedCount: number }
  | { kind: 'failed'; error: unknown };

/** What the Deploy screen holds for a project. It outlasts the screen and a sign-out. */
export interface DeployState {
  /** As typed. Null until then, which stands for the project's own branch. */
  branch: string | null;
  message: string;
  /** The held files that the user wants in the next push. */
  ticked: ReadonlySet<string>;
  activity: Activity | null;
  outcome: Outcome | null;
}

/** Each file reports progress, far more often than anyone can read it. */
const PROGRESS_INTERVAL_MS = 50;

const FRESH: DeployState = {
  branch: null,
  message: '',
  ticked: new Set(),
  activity: null,
  outcome: null,
};

const useStates = create<Record<string, DeployState>>(() => ({}));
let progressShownAt = 0;

export function useDeployState<Key extends keyof DeployState>(
  projectId: string,
  key: Key,
): DeployState[Key] {
  return useStates((states) => (states[projectId] ?? FRESH)[key]);
}

export function getDeployState(projectId: string): DeployState {
  return useStates.getState()[projectId] ?? FRESH;
}

export function updateDeployState(projectId: string, patch: Partial<DeployState>): void {
  useStates.setState({ [projectId]: { ...getDeployState(projectId), ...patch } });
}

export function showActivity(projectId: string, activity: Activity): void {
  const isSameKind = activity.kind === getDeployState(projectId).activity?.kind;
  const isTooSoon = Math.abs(Date.now() - progressShownAt) < PROGRESS_INTERVAL_MS;
  if (isSameKind && isTooSoon && activity.fraction < 1) return;
  progressShownAt = Date.now();
  updateDeployState(projectId, { activity });
}

export function setTicked(projectId: string, path: string, isTicked: boolean): void {
  const ticked = new Set(getDeployState(projectId).ticked);
  if (isTicked) ticked.add(path);
  else ticked.delete(path);
  updateDeployState(projectId, { ticked });
}
