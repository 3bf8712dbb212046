import { getServices } from '../../services';
import type { ImportPlan } from './import-plan';
import { MAX_BYTES, TOO_MANY_BYTES } from './limits';
import { trackProgress, type Watcher } from './progress';

/**
 * Builds a plan's files in `folder`, which it creates. Give it a scratch folder and rename that
 * into place afterwards, so that a failure or a cancel leaves nothing behind.
 */
export async function stageImport(
  plan: ImportPlan,
  folder: string,
  watcher?: Watcher,
): Promise<void> {
  const { files } = getServices();
  const progress = trackProgress(
    plan.files.map(({ entry }) => entry),
    watcher,
  );
  await files.makeFolder(folder);
  for (const path of plan.folders) {
    await files.makeFolder(`${folder}/${path}`);
    await progress.addBytes(0);
  }
  let written = 0;
  for (const { path, entry } of plan.files) {
    await entry.copyTo(`${folder}/${path}`, progress.addBytes);
    // A provider that does not know a file's size declares none.
    written += entry.size || ((await files.stat(`${folder}/${path}`))?.size ?? 0);
    if (written > MAX_BYTES) throw new Error(TOO_MANY_BYTES);
    await progress.finishFile(entry.size);
  }
}
