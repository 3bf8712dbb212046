import { saveAll } from '../editor';
import { statEntry } from '../files';
import type { Job } from './job';

export const NEEDS_RESTART =
  'Python needs a restart, because a script would not stop. ' +
  'Close Coilpad in the app switcher and open it again.';

/** Saves every open file. Rejects with the cause if the job would not run the code on screen. */
export async function checkReadyToRun({ projectId, scriptPath }: Job): Promise<void> {
  if (!(await saveAll())) {
    throw new Error(
      'An open file could not be saved. Sort that out in the Editor, then run again.',
    );
  }
  if (scriptPath && (await statEntry(projectId, scriptPath))?.kind !== 'file') {
    throw new Error(`“${scriptPath}” is no longer in this project.`);
  }
}
