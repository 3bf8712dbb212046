import type { EditorDocumentId } from '@coilpad/contracts';
import { createSerialQueue, describeError } from '../../../services';
import { isWithin, SaveConflict, saveTextFile, type WriteReason } from '../../files';
import { flushPage } from '../page/connection';
import { buffers, textOf } from './buffers';
import { getTab, updateTab, useTabs } from './tabs-store';

/** The pause in typing after which a file is saved. */
const AUTOSAVE_IDLE_MS = 1000;

/** Typing that never pauses is still saved this often. */
const AUTOSAVE_LATEST_MS = 15_000;

const autosaves = new Map<
  EditorDocumentId,
  { timer: ReturnType<typeof setTimeout>; deadline: number }
>();

/** Whatever reads or replaces a buffer's `file` takes its turn here. */
export const inSaveOrder = createSerialQueue();

let beingSaved: EditorDocumentId | null = null;

/** Tells the editor's own write from another's, which the save itself would notice. */
export function isBeingSaved(id: EditorDocumentId): boolean {
  return beingSaved === id;
}

export function cancelAutosave(id: EditorDocumentId): void {
  const pending = autosaves.get(id);
  if (pending) clearTimeout(pending.timer);
  autosaves.delete(id);
}

export function scheduleAutosave(id: EditorDocumentId): void {
  const deadline = autosaves.get(id)?.deadline ?? Date.now() + AUTOSAVE_LATEST_MS;
  cancelAutosave(id);
  const delay = Math.min(AUTOSAVE_IDLE_MS, deadline - Date.now());
  autosaves.set(id, { deadline, timer: setTimeout(() => saveTab(id, 'autosave'), delay) });
}

async function write(id: EditorDocumentId, reason: WriteReason): Promise<boolean> {
  const tab = getTab(id);
  const buffer = buffers.get(id);
  if (!tab?.unsaved || !buffer) return true;
  const { projectId, rope, file } = buffer;
  beingSaved = id;
  try {
    buffer.file = await saveTextFile(projectId, tab.path, textOf(buffer), file, reason);
    updateTab(id, { unsaved: buffer.rope !== rope, trouble: null });
    return true;
  } catch (error) {
    // The file was renamed or deleted while this save waited for its turn.
    if (getTab(id)?.path !== tab.path) return await write(id, reason);
    updateTab(id, {
      trouble:
        error instanceof SaveConflict
          ? { kind: error.found }
          : { kind: 'failed', message: describeError(error) },
    });
    return false;
  } finally {
    beingSaved = null;
  }
}

/** Never rejects. After a failure it resolves to false, and the tab keeps its text and says why. */
export function saveTab(id: EditorDocumentId, reason: WriteReason): Promise<boolean> {
  cancelAutosave(id);
  return inSaveOrder(() => write(id, reason));
}

/** Saves what the app holds of the files at or below `path`, without waiting for the page. */
export async function saveHeldText(path = '', reason: WriteReason = 'autosave'): Promise<boolean> {
  const tabs = useTabs.getState().tabs.filter((tab) => isWithin(tab.path, path));
  const saved = await Promise.all(tabs.map((tab) => saveTab(tab.id, reason)));
  return saved.every(Boolean);
}

/** Saves the files at or below `path`, up to the last key typed. */
export async function saveWithin(path: string, reason?: WriteReason): Promise<boolean> {
  const { tabs } = useTabs.getState();
  if (tabs.some((tab) => buffers.has(tab.id) && isWithin(tab.path, path))) await flushPage();
  return saveHeldText(path, reason);
}

/** Saves every open file. False if one could not be saved, which the Editor then shows. */
export function saveAll(): Promise<boolean> {
  return saveWithin('');
}
