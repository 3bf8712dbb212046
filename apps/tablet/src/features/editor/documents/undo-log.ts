import type { EditorChange, EditorUndoEntry } from '@coilpad/contracts';

/** One entry is usually one key. A restarted page replays this many in a fraction of a second. */
const MAX_ENTRY_COUNT = 2_000;

/** In characters of JSON. Bounds a tab's memory and the `open` message after a restart. */
const MAX_TOTAL_LENGTH = 1_000_000;

function getSerializedLength(changes: EditorChange[]): number {
  return JSON.stringify(changes).length;
}

/** The inverses of a document's latest edits, from which a restarted page rebuilds its undo history. */
export class UndoLog {
  /** Oldest first. */
  readonly entries: EditorUndoEntry[] = [];
  private totalLength = 0;

  append(changes: EditorChange[]): void {
    this.entries.push({ changes, timestamp: Date.now() });
    this.totalLength += getSerializedLength(changes);
    while (this.entries.length > MAX_ENTRY_COUNT || this.totalLength > MAX_TOTAL_LENGTH) {
      this.totalLength -= getSerializedLength(this.entries.shift()?.changes ?? []);
    }
  }

  clear(): void {
    this.entries.length = 0;
    this.totalLength = 0;
  }
}
