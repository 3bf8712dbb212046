import { create } from 'zustand';
import type { FileEntry } from '@coilpad/contracts';
import { createSerialQueue, describeError } from '../../../services';
import { isWithin, listFolder, parentOf, pathAfterMove, type FileChange } from '../../files';
import { useTabs } from '../documents/tabs-store';

interface TreeState {
  /** The entries of the root and of each folder in view. Null until the first read. */
  listings: ReadonlyMap<string, FileEntry[]> | null;
  expanded: ReadonlySet<string>;
  error: string | null;
}

export const useTree = create<TreeState>(() => ({
  listings: null,
  expanded: new Set(),
  error: null,
}));

const inTurn = createSerialQueue();
let refreshWaiting = false;

async function listFoldersInView(projectId: string): Promise<Partial<TreeState>> {
  const { expanded } = useTree.getState();
  const listings = new Map<string, FileEntry[]>();
  const visit = async (folder: string): Promise<void> => {
    const entries = await listFolder(projectId, folder);
    listings.set(folder, entries);
    const open = entries.filter(({ kind, path }) => kind === 'folder' && expanded.has(path));
    await Promise.all(open.map(({ path }) => visit(path)));
  };
  return visit('').then(
    () => ({ listings, error: null }),
    (error: unknown) => ({ error: describeError(error) }),
  );
}

/** Reads the folders in view again. Any number of calls during one read share the next. */
export function refreshTree(): void {
  if (refreshWaiting) return;
  refreshWaiting = true;
  void inTurn(async () => {
    refreshWaiting = false;
    const { projectId } = useTabs.getState();
    if (!projectId) return;
    const found = await listFoldersInView(projectId);
    const outdated = projectId !== useTabs.getState().projectId || (found.error && refreshWaiting);
    if (!outdated) useTree.setState(found);
  });
}

function setExpanded(change: (folders: string[]) => string[]): void {
  useTree.setState(({ expanded }) => ({ expanded: new Set(change([...expanded])) }));
}

export function expandFolders(folders: string[]): void {
  if (folders.every((folder) => useTree.getState().expanded.has(folder))) return;
  setExpanded((open) => [...open, ...folders]);
  refreshTree();
}

export function toggleFolder(folder: string): void {
  if (!useTree.getState().expanded.has(folder)) expandFolders([folder]);
  else setExpanded((open) => open.filter((other) => other !== folder));
}

export function revealInTree(path: string): void {
  const above: string[] = [];
  for (let folder = parentOf(path); folder !== ''; folder = parentOf(folder)) above.push(folder);
  expandFolders(above);
}

export function followInTree(change: FileChange): void {
  if (change.kind === 'written') return;
  if (change.kind === 'moved') {
    setExpanded((open) => open.map((folder) => pathAfterMove(folder, change.path, change.to)));
  } else if (change.kind === 'deleted') {
    setExpanded((open) => open.filter((folder) => !isWithin(folder, change.path)));
  }
  refreshTree();
}
