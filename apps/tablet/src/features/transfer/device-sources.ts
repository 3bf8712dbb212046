import FileArchive from 'lucide-react-native/icons/file-archive';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { showMenu } from '../../components';
import { getServices } from '../../services';
import type { ImportSource } from '../projects';
import { importProject, type ImportRequest } from './import-project';
import { MAX_BYTES, MAX_ENTRIES, TOO_MANY_BYTES } from './limits';
import { runUntilCancelled, TransferCancelled } from './progress';
import type { EncodingOption } from './zip/entry-names';
import { openZip } from './zip/read-zip';

/** A larger zip is refused without being copied. The extra 10% covers its names and headers. */
const MAX_ARCHIVE_BYTES = 1.1 * MAX_BYTES;

async function askNameEncoding(options: EncodingOption[]): Promise<EncodingOption> {
  const selected = await showMenu({
    title: 'Which names are right?',
    message: 'This zip does not say which encoding its file names have.',
    items: options.map((option) => ({ ...option, detail: option.samplePaths.join('\n') })),
  });
  if (!selected) throw new TransferCancelled();
  return selected;
}

async function chooseZip(): Promise<ImportRequest | null> {
  const [picked] = await getServices().picker.pickFiles({ kind: 'zip', multiple: false });
  if (!picked) return null;
  return {
    name: picked.name.replace(/\.zip$/i, ''),
    unwrap: true,
    async list({ scratchFolder, signal }) {
      if ((picked.size ?? 0) > MAX_ARCHIVE_BYTES) throw new Error(TOO_MANY_BYTES);
      // A cloud provider can download for minutes inside this call.
      await runUntilCancelled(signal, () => picked.copyTo(`${scratchFolder}/picked.zip`));
      return openZip(`${scratchFolder}/picked.zip`, askNameEncoding);
    },
  };
}

async function chooseFolder(): Promise<ImportRequest | null> {
  const picked = await getServices().picker.pickFolder();
  if (!picked) return null;
  return {
    name: picked.name,
    unwrap: false,
    async list({ signal }) {
      const entries = await runUntilCancelled(signal, () => picked.walk(MAX_ENTRIES + 1));
      return entries.map((entry) => ({
        ...entry,
        copyTo: (location) => runUntilCancelled(signal, () => entry.copyTo(location)),
      }));
    },
    release: () => picked.release(),
  };
}

export const deviceImportSources: ImportSource[] = [
  { label: 'Zip file', icon: FileArchive, run: () => importProject(chooseZip) },
  { label: 'Folder', icon: FolderOpen, run: () => importProject(chooseFolder) },
];
