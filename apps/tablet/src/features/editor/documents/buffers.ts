import type { Text } from '@codemirror/state';
import type { EditorDocumentId } from '@coilpad/contracts';
import { createSerialQueue, createSignal } from '../../../services';
import type { TextFile } from '../../files';
import { findTab } from './tabs-store';
import { toRope } from './text-changes';
import { UndoLog } from './undo-log';

/** The app's own copy of an open text file. A tab that has not loaded has none, so is never saved. */
export interface TextBuffer {
  projectId: string;
  rope: Text;
  /** Counts the page's changes. */
  version: number;
  undoLog: UndoLog;
  /** The file as it was last read or written. */
  file: TextFile;
  /** A reload can wait long for the page, so reloads queue here and do not hold up saves. */
  inReloadOrder: ReturnType<typeof createSerialQueue>;
}

export const buffers = new Map<EditorDocumentId, TextBuffer>();

/** Sent for every edit, so it carries no text: ask `getBufferText` once the typing pauses. */
export const bufferChanges = createSignal<{ projectId: string; path: string }>();

const flattened = new WeakMap<Text, string>();

export function createBuffer(id: EditorDocumentId, projectId: string, file: TextFile): void {
  const rope = toRope(file.text);
  flattened.set(rope, file.text);
  buffers.set(id, {
    projectId,
    rope,
    version: 0,
    undoLog: new UndoLog(),
    file,
    inReloadOrder: createSerialQueue(),
  });
}

export function textOf({ rope }: TextBuffer): string {
  const text = flattened.get(rope) ?? rope.toString();
  flattened.set(rope, text);
  return text;
}

/** The editor's text for a file of the open project, or null if the saved file is up to date. */
export function getBufferText(path: string): string | null {
  const tab = findTab(path);
  const buffer = tab?.unsaved && buffers.get(tab.id);
  return buffer ? textOf(buffer) : null;
}
