import { v4 as uuid } from 'uuid';
import { getServices } from './current';
import { scratchRoot } from './folders';

/** Leaves the old file or the new one, whatever interrupts it. The parent folder must exist. */
export async function writeAtomically(path: string, bytes: Uint8Array): Promise<void> {
  const { files } = getServices();
  const staged = `${scratchRoot()}/${uuid()}`;
  await files.makeFolder(scratchRoot());
  try {
    await files.write(staged, bytes);
    await files.replace(staged, path);
  } catch (error) {
    // The next launch clears what this cannot, and the first error is the one to report.
    await files.remove(staged).catch(() => undefined);
    throw error;
  }
}
