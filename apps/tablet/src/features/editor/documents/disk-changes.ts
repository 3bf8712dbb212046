import type { EditorDocumentId } from '@coilpad/contracts';
import {
  absolutePath,
  isWithin,
  pathAfterMove,
  readTextFile,
  statEntry,
  stillHolds,
  viewKindOf,
  type FileChange,
  type FileNotice,
  type TextFile,
} from '../../files';
import { askPage, flushPage, sendState } from '../page/connection';
import { moveBreakpoints } from './breakpoints';
import { buffers, textOf, type TextBuffer } from './buffers';
import { showActiveInPage } from './page-documents';
import { inSaveOrder, isBeingSaved, saveWithin } from './saving';
import { dropTabs, reopenTab, whenNotLoading } from './tabs';
import { getTab, updateTab, useTabs } from './tabs-store';

type OnDisk = TextFile | 'same' | 'missing' | 'uneditable';

function lookAtDisk(id: EditorDocumentId, buffer: TextBuffer): Promise<OnDisk> {
  return inSaveOrder(async () => {
    const tab = getTab(id);
    if (!tab) return 'same';
    const stat = await statEntry(buffer.projectId, tab.path);
    if (stat?.kind !== 'file') return 'missing';
    if (await stillHolds(absolutePath(buffer.projectId, tab.path), stat, buffer.file))
      return 'same';
    const file = await readTextFile(buffer.projectId, tab.path, tab.encoding);
    return file.kind === 'text' ? file : 'uneditable';
  });
}

/** Makes the tab show what was found. False if the user typed before the page could do so. */
async function follow(id: EditorDocumentId, buffer: TextBuffer, found: OnDisk): Promise<boolean> {
  if (found === 'missing') dropTabs((tab) => tab.id === id);
  else if (found === 'uneditable') await reopenTab(id);
  else {
    const file = found === 'same' ? buffer.file : found;
    const reload = { doc: id, text: file.text, ifVersion: buffer.version };
    if (!(await askPage('replace', reload))) return false;
    await inSaveOrder(async () => {
      buffer.file = file;
      updateTab(id, { unsaved: textOf(buffer) !== file.text, trouble: null });
    });
  }
  return true;
}

/** Gives up the tab's changes for what the file now holds. Undo brings them back. */
export async function loadFromDisk(id: EditorDocumentId): Promise<void> {
  const buffer = buffers.get(id);
  await buffer?.inReloadOrder(async () => follow(id, buffer, await lookAtDisk(id, buffer)));
}

/** Closes a tab whose file is gone. A viewer's file that has changed may now be editable. */
export async function checkUnloadedTab(projectId: string, id: EditorDocumentId): Promise<void> {
  const { path, foundAt } = getTab(id) ?? {};
  if (!path) return;
  const stat = await statEntry(projectId, path);
  if (stat?.kind !== 'file') dropTabs((tab) => tab.id === id && tab.path === path && !tab.unsaved);
  else if (foundAt !== undefined && foundAt !== stat.modifiedAt) await reopenTab(id);
}

/** An unedited tab follows its file. An edited one keeps its text, and asks. */
async function checkTab(projectId: string, id: EditorDocumentId): Promise<void> {
  await whenNotLoading(id);
  const buffer = buffers.get(id);
  if (!buffer) {
    return checkUnloadedTab(projectId, id);
  }
  await buffer.inReloadOrder(async () => {
    // A running script can remove a file in mid-read. The next check, or a save, notices.
    const found = await lookAtDisk(id, buffer).catch((): OnDisk => 'same');
    if (found === 'same') return;
    await flushPage();
    const tab = getTab(id);
    if (!tab || (!tab.unsaved && (await follow(id, buffer, found)))) return;
    updateTab(id, { trouble: { kind: found === 'missing' ? found : 'changed' } });
  });
}

export async function followFileChange(change: FileChange): Promise<void> {
  const path = change.kind === 'unknown' ? '' : change.path;
  const affected = useTabs.getState().tabs.filter((tab) => isWithin(tab.path, path));
  if (change.kind === 'deleted') {
    dropTabs((tab) => affected.includes(tab));
    moveBreakpoints(path, null);
  } else if (change.kind === 'moved') {
    for (const tab of affected) {
      const moved = pathAfterMove(tab.path, path, change.to);
      updateTab(tab.id, { path: moved, rendered: tab.rendered && viewKindOf(moved) !== null });
      if (buffers.has(tab.id)) sendState({ type: 'rename', doc: tab.id, path: moved });
    }
    moveBreakpoints(path, change.to);
    showActiveInPage();
  } else {
    const stale = affected.filter((tab) => change.kind === 'unknown' || !isBeingSaved(tab.id));
    await Promise.all(stale.map((tab) => checkTab(change.projectId, tab.id)));
  }
}

/**
 * Saves first, so that a copy, a move or Recently deleted gets the latest text. Only a copy is
 * refused when that fails: deleting a file may be how the user makes room.
 */
export async function prepareForFileChange({ kind, path }: FileNotice): Promise<void> {
  if (!(await saveWithin(path)) && kind === 'read') {
    throw new Error('A file has changes that could not be saved. The Editor shows why.');
  }
}
