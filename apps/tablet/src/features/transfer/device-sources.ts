import FileArchive from 'lucide-react-native/icons/file-archive';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { getServices } from '../../services';
import type { ImportSource } from '../projects';
import { importProject, type ImportRequest } from './import-project';
import { MAX_BYTES, MAX_ENTRIES, TOO_MANY_BYTES } from './limits';
import { openZip } from './zip/read-zip';

/** A larger zip is refused without being copied. The tenth is room for its names and headers. */
const MAX_ARCHIVE_BYTES = 1.1 * MAX_BYTES;

async function chooseZip(): Promise<ImportRequest | null> {
  const [picked] = await getServices().picker.pickFiles({ kind: 'zip', multiple: false });
  if (!picked) return null;
  return {
    name: picked.name.replace(/\.zip$/i, ''),
    unwrap: true,
    async list({ scratchFolder }) {
      if ((picked.size ?? 0) > MAX_ARCHIVE_BYTES) throw new Error(TOO_MANY_BYTES);
      await picked.copyTo(`${scratchFolder}/picked.zip`);
      return openZip(`${scratchFolder}/picked.zip`);
    },
  };
}

async function chooseFolder(): Promise<ImportRequest | null> {
  const picked = await getServices().picker.pickFolder();
  if (!picked) return null;
  return {
    name: picked.name,
    unwrap: false,
    list: () => picked.walk(MAX_ENTRIES + 1),
    release: () => picked.release(),
  };
}

export const deviceImportSources: ImportSource[] = [
  { label: 'Zip file', icon: FileArchive, run: () => importProject(chooseZip) },
  { label: 'Folder', icon: FolderOpen, run: () => importProject(chooseFolder) },
];
