import type { Unsubscribe } from '@coilpad/contracts';
import { createSerialQueue, createSignal } from '../../services';
import type { WriteReason } from './keeping/versions';

/** A move or delete. `path` may be a folder, and then stands for all that it holds. */
export type Removal =
  | { kind: 'moved'; projectId: string; path: string; to: string }
  | { kind: 'deleted'; projectId: string; path: string };

export type FileChange =
  | Removal
  | { kind: 'created'; projectId: string; path: string }
  | { kind: 'written'; projectId: string; path: string; reason: WriteReason }
  | { kind: 'unknown'; projectId: string };

export type ComingChange = Extract<FileChange, { kind: 'moved' | 'deleted' | 'written' }>;

/** `read` comes before a copy, share or export, which should include text not yet saved. */
export type FileNotice = ComingChange | { kind: 'read'; projectId: string; path: string };

type NoticeHandler = (notice: FileNotice) => Promise<unknown> | void;

/** Sent after each change that the app makes to a project's files. */
export const fileChanges = createSignal<FileChange>();

/** Changes run one at a time, so that a check and the write that relies on it stay together. */
export const exclusively = createSerialQueue();

const handlers = new Set<NoticeHandler>();

/** Says that anything in the project may have changed, as after a script ran. */
export function announceOutsideChanges(projectId: string): void {
  fileChanges.emit({ kind: 'unknown', projectId });
}

/**
 * The handler is awaited before every move, delete, copy and `writeFile`, though not before
 * `saveTextFile`, which it may call. If it rejects, the operation does not happen.
 */
export function beforeFileChange(handler: NoticeHandler): Unsubscribe {
  handlers.add(handler);
  return () => handlers.delete(handler);
}

export async function giveNotice(notice: FileNotice): Promise<void> {
  for (const handler of handlers) await handler(notice);
}
