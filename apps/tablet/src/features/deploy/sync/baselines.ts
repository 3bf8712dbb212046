import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import * as v from 'valibot';
import {
  createSerialQueue,
  getServices,
  projectDataFolder,
  projectFolder,
  writeJsonFile,
} from '../../../services';

const VERSION = 1;

/** Branches remembered for a project. A push to a forgotten one is treated as a first push. */
const MAX_BASELINES = 20;

const baseline = v.object({
  repo: v.string(),
  branch: v.string(),
  commit: v.string(),
  files: v.array(v.object({ path: v.string(), id: v.string(), size: v.number() })),
});

/**
 * The last commit synced with a branch, and those of its files that were in the project then.
 * Paths are in composed Unicode form.
 */
export type Baseline = v.InferOutput<typeof baseline>;

export type Destination = Pick<Baseline, 'repo' | 'branch'>;

const syncState = v.object({
  /** Most recently synced first. */
  baselines: v.array(baseline),
  /** What a push would make the baseline, from its upload until it is known to have landed. */
  pending: v.nullable(baseline),
});

type SyncState = v.InferOutput<typeof syncState>;

const versioned = v.pipe(v.string(), v.parseJson(), v.looseObject({ version: v.number() }));
const runSerially = createSerialQueue();
const getStatePath = (projectId: string): string =>
  `${projectDataFolder(projectId)}/deploy/baselines.json`;

export function isSameDestination(first: Destination, second: Destination): boolean {
  return first.repo === second.repo && first.branch === second.branch;
}

/** A damaged file reads as no baselines, with which a push deletes nothing and asks first. */
export async function readSyncState(projectId: string): Promise<SyncState> {
  const { files } = getServices();
  const empty = { baselines: [], pending: null };
  if (!(await files.stat(getStatePath(projectId)))) return empty;
  const stored = v.safeParse(
    versioned,
    utf8toStringLoose(await files.read(getStatePath(projectId))),
  );
  if (stored.success && stored.output.version > VERSION) {
    throw new Error('A newer version of Coilpad last synced this project. Update the app.');
  }
  return v.parse(v.fallback(syncState, empty), stored.output);
}

function updateSyncState(
  projectId: string,
  change: (state: SyncState) => SyncState,
): Promise<void> {
  return runSerially(async () => {
    const { files } = getServices();
    // A push can outlive its project.
    if (!(await files.stat(projectFolder(projectId)))) return;
    const state = change(await readSyncState(projectId));
    await writeJsonFile(getStatePath(projectId), { version: VERSION, ...state });
  });
}

export function saveBaseline(projectId: string, synced: Baseline): Promise<void> {
  return updateSyncState(projectId, ({ baselines, pending }) => {
    const others = baselines.filter((other) => !isSameDestination(other, synced));
    return {
      baselines: [synced, ...others].slice(0, MAX_BASELINES),
      pending: pending && isSameDestination(pending, synced) ? null : pending,
    };
  });
}

export function savePendingBaseline(projectId: string, pending: Baseline): Promise<void> {
  return updateSyncState(projectId, (state) => ({ ...state, pending }));
}
