import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { getServices, makeScratchFolder } from '../../services';
import { giveNotice } from './changes';
import { absolutePath } from './listing';
import { acceptableName } from './names';
import { baseName } from './paths';
import { existingEntry } from './writing';

/**
 * A free path for a copy to hand to another app. It stays until the next launch, since on Android
 * the other app reads it after the share sheet has closed.
 */
export async function shareableLocation(name: string): Promise<string> {
  return `${await makeScratchFolder()}/${acceptableName(name, 'Untitled')}`;
}

export async function shareFile(projectId: string, path: string): Promise<void> {
  const { device, files } = getServices();
  await giveNotice({ kind: 'read', projectId, path });
  await existingEntry(projectId, path);
  const location = await shareableLocation(baseName(path));
  await files.copy(absolutePath(projectId, path), location);
  await device.shareFile(location);
}

/** Shares text as a UTF-8 file. */
export async function shareText(fileName: string, text: string): Promise<void> {
  const { device, files } = getServices();
  const location = await shareableLocation(fileName);
  await files.write(location, utf8fromStringLoose(text));
  await device.shareFile(location);
}
