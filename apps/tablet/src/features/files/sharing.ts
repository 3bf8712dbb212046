import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { getServices } from '../../services';
import { giveNotice } from './changes';
import { absolutePath } from './listing';
import { acceptableName } from './names';
import { inScratchFolder } from './scratch';
import { existingEntry } from './writing';

export async function shareFile(projectId: string, path: string): Promise<void> {
  await giveNotice({ kind: 'read', projectId, path });
  await existingEntry(projectId, path);
  await getServices().device.shareFile(absolutePath(projectId, path));
}

/** Shares text as a UTF-8 file. */
export function shareText(fileName: string, text: string): Promise<void> {
  const { device, files } = getServices();
  return inScratchFolder(async (scratch) => {
    const location = `${scratch}/${acceptableName(fileName, 'Untitled')}`;
    await files.write(location, utf8fromStringLoose(text));
    await device.shareFile(location);
  });
}
