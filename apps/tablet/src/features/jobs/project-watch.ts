import { getServices, projectFolder } from '../../services';
import { announceOutsideChanges, fileChanges, isWithin } from '../files';
import type { ChangedFile } from './job';

/** Milliseconds between looks at the project while a script runs. */
const SHORTEST_PAUSE_MS = 1000;
/** A large project is looked at less often: for a twentieth of the time at most. */
const PAUSE_PER_WALK = 20;

type Listing = Map<string, { isFile: boolean; stamp: string }>;

async function listProject(projectId: string): Promise<Listing> {
  const entries = await getServices().files.walk(projectFolder(projectId));
  return new Map(
    entries.map(({ path, kind, size, modifiedAt }) => [
      path,
      { isFile: kind === 'file', stamp: kind === 'file' ? `${size} ${modifiedAt}` : '' },
    ]),
  );
}

/**
 * Follows what a script writes, so that the tree and tabs keep up and the job can list it. What
 * the user saves meanwhile is left out. Resolves to a function that takes a last look and stops.
 */
export async function watchProject(
  projectId: string,
  onChange: (changed: ChangedFile[]) => void,
): Promise<() => Promise<void>> {
  const initial = await listProject(projectId);
  const written = new Set<string>();
  const savedByApp = new Set<string>();
  let latest = initial;
  let watching = true;
  let looking = Promise.resolve();
  let timer = setTimeout(poll, SHORTEST_PAUSE_MS);

  const unsubscribe = fileChanges.subscribe((change) => {
    if (change.projectId !== projectId) return;
    if (change.kind === 'moved') savedByApp.add(change.to);
    if (change.kind === 'created' || change.kind === 'written') savedByApp.add(change.path);
  });

  /** Resolves to whether anything changed since the look before. */
  async function look(): Promise<boolean> {
    const savedBefore = [...savedByApp];
    savedByApp.clear();
    const previous = latest;
    // A walk can fail when the script removes a folder under it. The next one catches up.
    latest = await listProject(projectId).catch(() => previous);
    const saved = [...savedBefore, ...savedByApp];
    const touched = [...latest].filter(([path, { stamp }]) => previous.get(path)?.stamp !== stamp);
    if (touched.length === 0 && latest.size === previous.size) return false;
    for (const [path] of touched) {
      if (!saved.some((other) => isWithin(path, other))) written.add(path);
    }
    const paths = [...written].filter((path) => latest.get(path)?.isFile).sort();
    onChange(paths.map((path) => ({ path, change: initial.has(path) ? 'changed' : 'created' })));
    return true;
  }

  function poll(): void {
    const began = Date.now();
    looking = look().then((changed) => {
      if (!watching) return;
      if (changed) announceOutsideChanges(projectId);
      timer = setTimeout(poll, Math.max(SHORTEST_PAUSE_MS, (Date.now() - began) * PAUSE_PER_WALK));
    });
  }

  return async () => {
    watching = false;
    clearTimeout(timer);
    await looking;
    await look();
    unsubscribe();
    // Always, since a write can leave a file's size and time as they were.
    announceOutsideChanges(projectId);
  };
}
