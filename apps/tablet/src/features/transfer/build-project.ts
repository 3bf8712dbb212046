import { inScratchFolder } from '../files';
import { adoptProject, type Project } from '../projects';
import { planImport, type ImportEntry, type ImportPlan } from './import-plan';
import { throwIfCancelled, type Watcher } from './progress';
import { stageImport } from './stage-import';

export interface ImportContents<Entry extends ImportEntry = ImportEntry> {
  /** The project's name. It gets a suffix if it is taken. */
  name: string;
  /** Whether one folder that holds everything else is left out. */
  unwrap: boolean;
  /** `scratchFolder` is empty, for downloads, and lasts until the entries have been copied. */
  list(task: { signal: AbortSignal; scratchFolder: string }): Promise<Entry[]>;
}

/** Makes a project of the contents with one last rename, so it appears whole or not at all. */
export function buildProject<Entry extends ImportEntry>(
  contents: ImportContents<Entry>,
  watcher: Watcher,
): Promise<{ project: Project; plan: ImportPlan<Entry> }> {
  return inScratchFolder(async (scratchFolder) => {
    const entries = await contents.list({ signal: watcher.signal, scratchFolder });
    const plan = planImport(entries, contents);
    return inScratchFolder(async (staged) => {
      await stageImport(plan, staged, watcher);
      throwIfCancelled(watcher.signal);
      const project = await adoptProject(contents.name, staged);
      return { project, plan };
    });
  });
}
