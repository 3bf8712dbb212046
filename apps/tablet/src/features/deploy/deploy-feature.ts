import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { navigate } from '../../navigation/navigate';
import { saveAll, type EditorTool } from '../editor';
import { fileChanges } from '../files';
import { beforeProjectDelete, type ImportSource } from '../projects';
import { removeDeployments } from './deployments';
import { importRepo } from './import-repo';
import { invalidateBlobIds } from './sync/blob-ids';

export async function startDeploy(): Promise<void> {
  beforeProjectDelete(removeDeployments);
  fileChanges.subscribe(invalidateBlobIds);
}

export const deployTool: EditorTool = {
  commands: [
    {
      id: 'push',
      title: 'Push',
      icon: CloudUpload,
      placement: 'toolbar',
      counter: 'deployments',
      async run({ projectId }) {
        if (await saveAll()) navigate('Deploy', { projectId });
      },
    },
  ],
};

export const hostImportSources: ImportSource[] = [
  {
    label: 'GitHub',
    detail: 'One of your repositories, or a public one',
    icon: CloudDownload,
    run: importRepo,
  },
];
