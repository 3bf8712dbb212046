import { getServices, makeScratchFolder } from '../../services';

/** Lends `task` an empty folder, where work is built before one rename puts it in place. */
export async function inScratchFolder<Result>(
  task: (folder: string) => Promise<Result>,
): Promise<Result> {
  const { files } = getServices();
  const folder = await makeScratchFolder();
  try {
    return await task(folder);
  } finally {
    // The next launch clears what this cannot, so a failure here must not hide the outcome.
    await files.remove(folder).catch(() => undefined);
  }
}
