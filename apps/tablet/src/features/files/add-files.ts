import type { PickedFile } from '@coilpad/contracts';
import { reportError, toast } from '../../components';
import { countOf, getServices } from '../../services';
import { acceptableName } from './names';
import { placeEntry } from './operations';
import { baseName, joinPath } from './paths';
import { inScratchFolder } from './scratch';

/** A copy that takes longer than this, such as a cloud download, shows a toast. */
const COPY_TOAST_DELAY_MS = 700;

function addFile(projectId: string, directory: string, file: PickedFile): Promise<string> {
  return inScratchFolder(async (scratch) => {
    const timer = setTimeout(() => toast(`Adding “${file.name}”…`, 'info'), COPY_TOAST_DELAY_MS);
    await file.copyTo(`${scratch}/picked`).finally(() => clearTimeout(timer));
    const targetPath = joinPath(directory, acceptableName(file.name, 'Untitled'));
    return placeEntry(projectId, `${scratch}/picked`, targetPath, 'file');
  });
}

/** Copies files from the system's picker into a folder, replacing none. Resolves to their paths. */
export async function addFilesFromPicker(projectId: string, folder: string): Promise<string[]> {
  const picked = await getServices().picker.pickFiles({ kind: 'any', multiple: true });
  const added: string[] = [];
  for (const file of picked) {
    try {
      added.push(await addFile(projectId, folder, file));
    } catch (error) {
      reportError(
        error,
        `Added ${added.length} of ${picked.length}, and stopped at “${file.name}”`,
      );
      return added;
    }
  }
  const [first] = added;
  if (first) {
    toast(`Added ${added.length > 1 ? countOf(added.length, 'file') : `“${baseName(first)}”`}`);
  }
  return added;
}
