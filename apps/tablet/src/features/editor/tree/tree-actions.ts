import { create } from 'zustand';
import { askNewEntry, showEntryMenu } from '../../files';
import { openTab } from '../documents/tabs';
import { sendCommand } from '../page/connection';

/** `collapsed` applies where the tree has a column, and `drawerOpen` where it has none. */
export const useTreePlacement = create(() => ({ collapsed: false, drawerOpen: false }));

export function closeDrawer(): void {
  useTreePlacement.setState({ drawerOpen: false });
}

export function toggleTree(docks: boolean): void {
  const { collapsed, drawerOpen } = useTreePlacement.getState();
  if (!docks) sendCommand('blur');
  useTreePlacement.setState(docks ? { collapsed: !collapsed } : { drawerOpen: !drawerOpen });
}

export function openFromTree(path: string): Promise<void> {
  closeDrawer();
  return openTab(path);
}

/** The menu of a file or folder. The path `''` is the project itself. */
export function showActionsFor(
  projectId: string,
  path: string,
  kind: 'file' | 'folder',
): Promise<void> {
  return showEntryMenu(projectId, { path, kind }, { onOpen: openFromTree });
}

/** Asks for a name, and creates the file or folder at the top of the project. */
export async function createAtRoot(projectId: string, kind: 'file' | 'folder'): Promise<void> {
  const path = await askNewEntry(projectId, '', kind);
  if (path !== null && kind === 'file') await openFromTree(path);
}
