import Share from 'lucide-react-native/icons/share';
import { getServices, projectFolder } from '../../services';
import { acceptableName, giveNotice, inScratchFolder, isSystemLitter } from '../files';
import type { Project, ProjectAction } from '../projects';
import { withProgress } from './with-progress';
import { writeZip } from './zip/write-zip';

/** Shares the project as a zip. It is never counted. */
export async function exportProject({ id, name }: Project): Promise<void> {
  // Import strips one top-level directory, so every export has one.
  const wrapper = isSystemLitter(name) ? 'Project' : acceptableName(name, 'Project');
  await giveNotice({ kind: 'read', projectId: id, path: '' });
  await inScratchFolder(async (scratch) => {
    const location = `${scratch}/${acceptableName(`${wrapper}.zip`, 'Project.zip')}`;
    const isWritten = await withProgress(`Exporting “${name}”`, (watcher) =>
      writeZip(projectFolder(id), wrapper, location, watcher).then(() => true),
    );
    if (isWritten) await getServices().device.shareFile(location);
  });
}

export const transferActions: ProjectAction[] = [
  { label: 'Export', icon: Share, run: exportProject },
];
