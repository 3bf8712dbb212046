import type { EditorDocumentId } from '@coilpad/contracts';
import { confirm } from '../../../components';
import { describeError } from '../../../services';
import { baseName, readTextFile, viewKindOf, type TextEncoding } from '../../files';
import { focusPage, sendAction, sendState } from '../page/connection';
import { revealCode } from '../panes/panes-store';
import { bufferChanges, buffers, createBuffer } from './buffers';
import { openInPage, showActiveInPage } from './page-documents';
import { forgetPosition } from './positions';
import { cancelAutosave, saveWithin } from './saving';
import { findTab, getActiveTab, getTab, updateTab, useTabs, type Tab } from './tabs-store';

export interface Place {
  line: number;
  column?: number;
  /** How many characters to select from there. */
  length?: number;
}

let lastTabId = 0;
const readings = new Map<EditorDocumentId, Promise<void>>();

export function newTab(from: Pick<Tab, 'path' | 'rendered' | 'encoding'>): Tab {
  const { path, rendered, encoding } = from;
  const id = ++lastTabId;
  return { id, path, rendered, encoding, content: 'unread', unsaved: false, trouble: null };
}

async function read(id: EditorDocumentId): Promise<void> {
  const { projectId } = useTabs.getState();
  const { path, encoding, content } = getTab(id) ?? {};
  if (!projectId || !path || content !== 'unread') return;
  if (viewKindOf(path) === 'image') return updateTab(id, { content: 'other' });
  try {
    const file = await readTextFile(projectId, path, encoding);
    const tab = getTab(id);
    if (!tab) return;
    if (file.kind !== 'text') return updateTab(id, { content: 'other', foundAt: file.modifiedAt });
    createBuffer(id, projectId, file);
    updateTab(id, { content: 'text', rendered: tab.rendered && file.text !== '' });
    openInPage(tab);
    showActiveInPage();
  } catch (error) {
    if (getTab(id)?.path !== path) return read(id);
    updateTab(id, { content: { error: describeError(error) } });
  }
}

/** Reads the tab's file, unless that is done or under way. The tab shows a failure. */
function loadTab(id: EditorDocumentId): Promise<void> {
  const reading = readings.get(id) ?? read(id).finally(() => readings.delete(id));
  readings.set(id, reading);
  return reading;
}

export async function whenNotLoading(id: EditorDocumentId): Promise<void> {
  await readings.get(id);
}

export async function activateTab(id: EditorDocumentId | null): Promise<void> {
  useTabs.setState({ activeId: id });
  showActiveInPage();
  if (id !== null) await loadTab(id);
}

/** The file's tab, added at the end if it has none. */
function tabFor(path: string): Tab {
  const existing = findTab(path);
  if (existing) return existing;
  const tab = newTab({ path, rendered: viewKindOf(path) === 'table' });
  useTabs.setState(({ tabs }) => ({ tabs: [...tabs, tab] }));
  return tab;
}

export function setRendered(id: EditorDocumentId, rendered: boolean): void {
  updateTab(id, { rendered });
  showActiveInPage();
}

/** Makes a file of the open project the active tab, with the cursor at `place`. */
export async function bringUp(path: string, place?: Place): Promise<void> {
  if (!useTabs.getState().projectId) return;
  const { id } = tabFor(path);
  if (place) updateTab(id, { rendered: false });
  await activateTab(id);
  if (!place || !buffers.has(id)) return;
  const { line, column, length } = place;
  sendAction({ type: 'goTo', doc: id, line, column, length });
}

/** Brings a file up for the user. An empty one takes the keyboard: there is nothing to read. */
export async function openTab(path: string, place?: Place): Promise<void> {
  revealCode();
  await bringUp(path, place);
  const tab = getActiveTab();
  if (tab?.path === path && buffers.get(tab.id)?.rope.length === 0) focusPage();
}

/** Opens a file with the keyboard in it. */
export async function editAt(path: string, place?: Place): Promise<void> {
  await openTab(path, place);
  focusPage();
}

function release({ id, path, unsaved }: Tab): void {
  const buffer = buffers.get(id);
  cancelAutosave(id);
  forgetPosition(id);
  if (!buffer) return;
  buffers.delete(id);
  sendState({ type: 'close', doc: id });
  if (unsaved) bufferChanges.emit({ projectId: buffer.projectId, path });
}

/** Removes tabs without saving them. The active one gives way to its nearest neighbour. */
export function dropTabs(isDropped: (tab: Tab) => boolean): void {
  const { tabs, activeId } = useTabs.getState();
  const kept = tabs.filter((tab) => !isDropped(tab));
  if (kept.length === tabs.length) return;
  const fromActive = tabs.slice(tabs.findIndex((tab) => tab.id === activeId));
  const next = fromActive.find((tab) => kept.includes(tab)) ?? kept.at(-1);
  useTabs.setState({ tabs: kept, activeId: next?.id ?? null });
  void activateTab(next?.id ?? null);
  tabs.filter(isDropped).forEach(release);
}

/** Reads a tab's file afresh as a new document, discarding what the tab held. */
export async function reopenTab(id: EditorDocumentId, encoding?: TextEncoding): Promise<void> {
  const old = getTab(id);
  if (!old) return;
  const fresh = newTab({ ...old, encoding: encoding ?? old.encoding });
  useTabs.setState(({ tabs, activeId }) => ({
    tabs: tabs.map((tab) => (tab === old ? fresh : tab)),
    activeId: activeId === id ? fresh.id : activeId,
  }));
  const shown = activateTab(useTabs.getState().activeId);
  release(old);
  await shown;
}

/** Saves the files at or below `path`. If that fails, asks whether their changes may be lost. */
export async function mayClose(path: string): Promise<boolean> {
  if (await saveWithin(path)) return true;
  const troubled = useTabs.getState().tabs.filter((tab) => tab.trouble);
  const paths = path === '' ? troubled.map((tab) => tab.path) : [path];
  const names = paths.map((unsaved) => `“${baseName(unsaved)}”`).join(', ');
  return confirm({
    title: 'Close without saving?',
    message: `Your latest changes to ${names} could not be saved, and will be lost.`,
    confirmLabel: 'Discard changes',
    cancelLabel: 'Keep editing',
    destructive: true,
  });
}

export async function closeTab(id: EditorDocumentId): Promise<void> {
  const tab = getTab(id);
  if (!tab || !(await mayClose(tab.path))) return;
  const { unsaved, trouble } = getTab(id) ?? {};
  const typedMeanwhile = unsaved && !trouble;
  if (typedMeanwhile) return closeTab(id);
  dropTabs((other) => other.id === id);
}

/** Activates the tab to the right (1) or the left (-1), wrapping round. */
export async function cycleTabs(step: 1 | -1): Promise<void> {
  const { tabs, activeId } = useTabs.getState();
  const next = tabs.at((tabs.findIndex((tab) => tab.id === activeId) + step) % tabs.length);
  if (!next) return;
  await activateTab(next.id);
  focusPage();
}
