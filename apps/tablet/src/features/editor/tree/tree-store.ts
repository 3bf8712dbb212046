import { create } from 'zustand';
import type { FileEntry } from '@coilpad/contracts';
import { createSerialQueue, describeError } from '../../../services';
import {
  isWithin,
  listFolder,
  listPathAndAncestors,
  parentOf,
  pathAfterMove,
  type FileChange,
} from '../../files';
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
let readWaiting = false;
let listingsOutdated = true;

async function listFoldersInView(projectId: string): Promise<Partial<TreeState>> {
  const { expanded } = useTree.getState();
  const known = listingsOutdated ? null : useTree.getState().listings;
  listingsOutdated = false;
  const listings = new Map<string, FileEntry[]>();
  const visit = async (folder: string): Promise<void> => {
    const entries = known?.get(folder) ?? (await listFolder(projectId, folder));
    listings.set(folder, entries);
    const open = entries.filter(({ kind, path }) => kind === 'folder' && expanded.has(path));
    await Promise.all(open.map(({ path }) => visit(path)));
  };
  return visit('').then(
    () => ({ listings, error: null }),
    (error: unknown) => ({ error: describeError(error) }),
  );
}

/** Any number of calls during one read share the next. */
function readTree(): void {
  if (readWaiting) return;
  readWaiting = true;
  void inTurn(async () => {
    readWaiting = false;
    const { projectId } = useTabs.getState();
    if (!projectId) return;
    const found = await listFoldersInView(projectId);
    const outdated = projectId !== useTabs.getState().projectId || (found.error && readWaiting);
    if (!outdated) useTree.setState(found);
  });
}

export function refreshTree(): void {
  listingsOutdated = true;
  readTree();
}

function setExpanded(change: (folders: string[]) => string[]): void {
  useTree.setState(({ expanded }) => ({ expanded: new Set(change([...expanded])) }));
}

export function expandFolders(folders: string[]): void {
  if (folders.every((folder) => useTree.getState().expanded.has(folder))) return;
  setExpanded((open) => [...open, ...folders]);
  readTree();
}

export function toggleFolder(folder: string): void {
  if (!useTree.getState().expanded.has(folder)) expandFolders([folder]);
  else setExpanded((open) => open.filter((other) => other !== folder));
}

export function revealInTree(path: string): void {
  expandFolders(listPathAndAncestors(parentOf(path)));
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
