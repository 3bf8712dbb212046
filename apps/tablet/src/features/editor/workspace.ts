import * as v from 'valibot';
import { toast } from '../../components';
import { createThrottle, defineRecords } from '../../services';
import { isTextEncoding, type TextEncoding } from '../files';
import { getBreakpoints, useDebugMarks } from './documents/breakpoints';
import { checkUnloadedTab } from './documents/disk-changes';
import { recoverDrafts } from './documents/drafts';
import { positionOf, updatePosition } from './documents/positions';
import { activateTab, bringUp, dropTabs, newTab } from './documents/tabs';
import { findTab, getActiveTab, useTabs } from './documents/tabs-store';
import { closeAllPanes } from './panes/panes-store';
import { expandFolders, refreshTree, useTree } from './tree/tree-store';

/** While the cursor moves, its position is stored this often. */
const POSITION_STORE_INTERVAL_MS = 1000;

const count = v.pipe(v.number(), v.integer(), v.minValue(0));

const schema = v.object({
  tabs: v.array(
    v.object({
      path: v.string(),
      rendered: v.boolean(),
      encoding: v.optional(v.custom<TextEncoding>(isTextEncoding)),
      position: v.object({ anchor: count, head: count, line: count, column: count, top: count }),
    }),
  ),
  activePath: v.nullable(v.string()),
  expanded: v.array(v.string()),
  breakpoints: v.array(
    v.object({ path: v.string(), line: count, condition: v.optional(v.string()) }),
  ),
});

/** How the user left a project's Editor. */
type Workspace = v.InferOutput<typeof schema>;

const workspaces = defineRecords({ kind: 'workspace', noun: 'list of tabs', version: 1, schema });

let lastStored = '';
const storeThrottle = createThrottle(() => void storeWorkspace());

export async function storeWorkspace(): Promise<void> {
  const { projectId, restored, tabs } = useTabs.getState();
  if (!projectId || !restored) return;
  const workspace: Workspace = {
    tabs: tabs.map(({ id, path, rendered, encoding }) => ({
      path,
      rendered,
      encoding,
      position: positionOf(id),
    })),
    activePath: getActiveTab()?.path ?? null,
    expanded: [...useTree.getState().expanded],
    breakpoints: getBreakpoints(),
  };
  const stored = JSON.stringify([projectId, workspace]);
  if (stored === lastStored) return;
  lastStored = stored;
  // None of the user's text is at stake, so a failure only means trying again at the next change.
  await workspaces.write(projectId, workspace).catch(() => (lastStored = ''));
}

export function storeWorkspaceSoon(): void {
  storeThrottle.schedule(POSITION_STORE_INTERVAL_MS);
}

/** A file that was opened while the record was being read stays open and active. */
function restore(workspace: Workspace): void {
  const closed = workspace.tabs.filter(({ path }) => !findTab(path));
  const restored = closed.map((stored) => {
    const tab = newTab(stored);
    updatePosition(tab.id, stored.position);
    return tab;
  });
  useDebugMarks.setState({ breakpoints: workspace.breakpoints });
  expandFolders(workspace.expanded);
  useTabs.setState(({ tabs }) => ({ tabs: [...restored, ...tabs] }));
  const active = getActiveTab() ?? findTab(workspace.activePath ?? '') ?? restored[0];
  void activateTab(active?.id ?? null);
}

async function showRecovered(projectId: string): Promise<void> {
  const paths = await recoverDrafts(projectId);
  if (paths.length === 0 || projectId !== useTabs.getState().projectId) return;
  toast(`Text that could not be saved last time is now in ${paths.join(', ')}.`, 'warning');
  await Promise.all(paths.map((path) => bringUp(path)));
}

/** Drops whatever is open, which must have been saved, and brings back a project as it was left. */
export async function switchWorkspace(projectId: string | null): Promise<void> {
  if (projectId === useTabs.getState().projectId) return;
  useTabs.setState({ restored: false });
  closeAllPanes();
  dropTabs(() => true);
  useTree.setState(useTree.getInitialState());
  useDebugMarks.setState(useDebugMarks.getInitialState());
  useTabs.setState({ projectId });
  if (!projectId) return;
  refreshTree();
  const workspace = await workspaces.read(projectId).catch(() => null);
  if (projectId !== useTabs.getState().projectId) return;
  if (workspace) restore(workspace);
  useTabs.setState({ restored: true });
  await Promise.all(useTabs.getState().tabs.map(({ id }) => checkUnloadedTab(projectId, id)));
  await showRecovered(projectId);
}

export async function forgetWorkspace(projectId: string): Promise<void> {
  if (projectId === useTabs.getState().projectId) await switchWorkspace(null);
  await workspaces.remove(projectId);
}
