import { openProject, type Project } from '../projects';
import { runCounted } from '../unlock';
import { buildProject, type ImportContents } from './build-project';
import type { ImportEntry, ImportPlan } from './import-plan';
import { showRefusal, showSkipped } from './import-reports';
import { withProgress } from './with-progress';

export interface ImportRequest<
  Entry extends ImportEntry = ImportEntry,
> extends ImportContents<Entry> {
  /** Runs once the project exists, before the Editor opens. */
  onCreated?(project: Project, plan: ImportPlan<Entry>): Promise<unknown>;
  /** Runs when the entries are no longer needed, whatever the outcome. */
  release?(): Promise<unknown>;
}

/**
 * One counted import: the user chooses, watches the progress, is told what was refused or left
 * out, and arrives in the Editor. `choose` resolves to null if they change their mind.
 */
export async function importProject<Entry extends ImportEntry>(
  choose: () => Promise<ImportRequest<Entry> | null>,
): Promise<void> {
  const imported = await runCounted('imports', async (count) => {
    const request = await choose();
    if (!request) return undefined;
    const built = await withProgress(`Importing “${request.name}”`, (watcher) =>
      buildProject(request, watcher),
    ).catch((error: unknown) => void showRefusal(request.name, error));
    try {
      if (built) await count();
      if (built) await request.onCreated?.(built.project, built.plan);
      return built;
    } finally {
      await request.release?.();
    }
  });
  if (!imported) return;
  if (imported.plan.skipped.length > 0) await showSkipped(imported.plan.skipped);
  await openProject(imported.project.id);
}
