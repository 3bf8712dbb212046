import { baseName, type WriteReason } from '../../files';
import { askPage } from '../page/connection';
import { revealCode } from '../panes/panes-store';
import { buffers } from './buffers';
import { saveTab, saveWithin } from './saving';
import { openTab, setRendered } from './tabs';
import { findTab, getActiveTab, type Tab } from './tabs-store';

/** Puts code at the cursor, indented to match. Rejects if the active tab is not a text file. */
export async function insertAtCursor(text: string): Promise<void> {
  const tab = getActiveTab();
  if (!tab || !buffers.has(tab.id)) throw new Error('Open a text file first.');
  setRendered(tab.id, false);
  revealCode();
  await askPage('insert', { doc: tab.id, text });
}

/**
 * Gives a loaded tab new text as one undo step, and leaves the old text in the file's history.
 * With `ifVersion` it does nothing, and resolves to false, if the user has typed since.
 */
export async function rewriteTab(
  { id, path }: Tab,
  text: string,
  reason: WriteReason,
  ifVersion?: number,
): Promise<boolean> {
  if (!(await saveWithin(path))) {
    throw new Error(`“${baseName(path)}” was left as it is, because it could not be saved first.`);
  }
  if (!(await askPage('replace', { doc: id, text, ifVersion }))) return false;
  await saveTab(id, reason);
  return true;
}

/** Shows a file of the open project and replaces its text, as one undo step that history keeps. */
export async function replaceFileText(
  path: string,
  text: string,
  reason: WriteReason,
): Promise<void> {
  await openTab(path);
  const tab = findTab(path);
  if (tab?.content !== 'text') throw new Error(`“${baseName(path)}” cannot be edited.`);
  await rewriteTab(tab, text, reason);
}
