import type { Text } from '@codemirror/state';
import type { EditorChange, EditorDocumentId } from '@coilpad/contracts';
import { askPage } from '../page/connection';
import { bufferChanges, buffers } from './buffers';
import { scheduleAutosave } from './saving';
import { getTab, updateTab } from './tabs-store';
import { applyChanges, invertChanges, toRope } from './text-changes';

/** `changes` lead from the buffer's text to `rope`. Null if they are unknown, which ends undo there. */
function updateBuffer(
  id: EditorDocumentId,
  rope: Text,
  version: number,
  changes: EditorChange[] | null,
): void {
  const tab = getTab(id);
  const buffer = buffers.get(id);
  if (!tab || !buffer || version < buffer.version) return;
  if (changes) buffer.undoLog.append(invertChanges(buffer.rope, changes));
  else buffer.undoLog.clear();
  buffer.rope = rope;
  buffer.version = version;
  if (!tab.unsaved) updateTab(id, { unsaved: true });
  scheduleAutosave(id);
  bufferChanges.emit({ projectId: buffer.projectId, path: tab.path });
}

/**
 * Applies the page's changes to the app's copy. Changes that do not follow on from it would
 * corrupt the file, so the page is then asked for its whole text.
 */
export async function receiveChanges(
  id: EditorDocumentId,
  version: number,
  changes: EditorChange[],
): Promise<void> {
  const buffer = buffers.get(id);
  if (!buffer) return;
  const rope = version === buffer.version + 1 && applyChanges(buffer.rope, changes);
  if (rope) return updateBuffer(id, rope, version, changes);
  const whole = await askPage('text', { doc: id });
  updateBuffer(id, toRope(whole.text), whole.version, null);
}
