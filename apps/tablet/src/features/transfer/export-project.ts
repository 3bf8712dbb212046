import Share from 'lucide-react-native/icons/share';
import { getServices, projectFolder } from '../../services';
import {
  acceptableName,
  giveNotice,
  inScratchFolder,
  isSystemLitter,
  shareableLocation,
} from '../files';
import type { Project, ProjectAction } from '../projects';
import { withProgress } from './with-progress';
import { writeZip } from './zip/write-zip';

async function exportProject({ id, name }: Project): Promise<void> {
  const { device, files } = getServices();
  // Import takes one wrapping folder off, so there is always one to take.
  const wrapper = isSystemLitter(name) ? 'Project' : acceptableName(name, 'Project');
  await giveNotice({ kind: 'read', projectId: id, path: '' });
  const location = await withProgress(`Exporting “${name}”`, (watcher) =>
    inScratchFolder(async (scratch) => {
      await writeZip(projectFolder(id), wrapper, `${scratch}/export.zip`, watcher);
      const finished = await shareableLocation(`${wrapper}.zip`);
      await files.move(`${scratch}/export.zip`, finished);
      return finished;
    }),
  );
  if (location) await device.shareFile(location);
}

export const transferActions: ProjectAction[] = [
  { label: 'Export', icon: Share, run: exportProject },
];
