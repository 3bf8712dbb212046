import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ClipboardCopy from 'lucide-react-native/icons/clipboard-copy';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import FileClock from 'lucide-react-native/icons/file-clock';
import FilePlus from 'lucide-react-native/icons/file-plus';
import FolderInput from 'lucide-react-native/icons/folder-input';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Import from 'lucide-react-native/icons/import';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import type { FileEntry } from '@coilpad/contracts';
import { reportError, showMenu, toast, type MenuItem } from '../../components';
import { navigate } from '../../navigation/navigate';
import { getServices } from '../../services';
import { addFilesFromPicker } from './add-files';
import { giveNotice } from './changes';
import { askDelete, askMove, askNewEntry, askRename, duplicate } from './entry-actions';
import { baseName } from './paths';
import { shareFile } from './sharing';

interface EntryAction extends MenuItem {
  run(): unknown;
}

interface EntryMenuOptions {
  /** Called with a file that the user has just created. */
  onOpen?(path: string): unknown;
}

function folderActions(
  projectId: string,
  path: string,
  { onOpen }: EntryMenuOptions,
): EntryAction[] {
  async function newFile(): Promise<void> {
    const created = await askNewEntry(projectId, path, 'file');
    if (created) await onOpen?.(created);
  }
  return [
    { label: 'New file', icon: FilePlus, run: newFile },
    { label: 'New folder', icon: FolderPlus, run: () => askNewEntry(projectId, path, 'folder') },
    { label: 'Add files', icon: Import, run: () => addFilesFromPicker(projectId, path) },
  ];
}

function fileActions(projectId: string, path: string): EntryAction[] {
  async function showHistory(): Promise<void> {
    // History is most needed when something is wrong, so a failed save does not bar the way.
    await giveNotice({ kind: 'read', projectId, path }).catch(() => undefined);
    navigate('FileHistory', { projectId, path });
  }
  return [
    { label: 'History', icon: FileClock, run: showHistory },
    { label: 'Share', icon: Share, run: () => shareFile(projectId, path) },
  ];
}

function projectActions(projectId: string): EntryAction[] {
  const run = (): void => navigate('RecentlyDeleted', { projectId });
  return [{ label: 'Recently deleted', icon: ArchiveRestore, run }];
}

function commonActions(projectId: string, path: string): EntryAction[] {
  async function copyPath(): Promise<void> {
    await getServices().device.copyText(path);
    toast('Path copied');
  }
  return [
    { label: 'Rename', icon: Pencil, run: () => askRename(projectId, path) },
    { label: 'Move', icon: FolderInput, run: () => askMove(projectId, path) },
    { label: 'Duplicate', icon: CopyPlus, run: () => duplicate(projectId, path) },
    { label: 'Copy path', icon: ClipboardCopy, run: copyPath },
    { label: 'Delete', icon: Trash, destructive: true, run: () => askDelete(projectId, path) },
  ];
}

/** Offers what can be done with a file or folder, and does it. The path `''` is the project. */
export async function showEntryMenu(
  projectId: string,
  { path, kind }: Pick<FileEntry, 'path' | 'kind'>,
  options: EntryMenuOptions = {},
): Promise<void> {
  const chosen = await showMenu({
    title: path === '' ? 'Project files' : baseName(path),
    items: [
      ...(kind === 'file' ? fileActions(projectId, path) : folderActions(projectId, path, options)),
      ...(path === '' ? projectActions(projectId) : commonActions(projectId, path)),
    ],
  });
  try {
    await chosen?.run();
  } catch (error) {
    reportError(error, `${chosen?.label} failed`);
  }
}
