/** A project file as the app hands it to the preview's shell page. */
export type PreviewFile =
  /** The editor's text, saved or not. */
  | { kind: 'text'; text: string }
  | { kind: 'bytes'; base64: string }
  | { kind: 'folder' }
  /** `similar` is a path that differs only by letter case. */
  | { kind: 'missing'; similar: string | null }
  /** `reason` is a sentence. */
  | { kind: 'refused'; reason: string };

/** A line of the preview's console. The page wrote it, unless it is a `note` or `stopped`. */
export interface PreviewEntry {
  level: 'log' | 'warning' | 'error' | 'note' | 'stopped';
  text: string;
  /** Lines count from 1. */
  source: { path: string; line: number } | null;
}

/** A null value removes the key. */
export type PreviewStorageChange = [key: string, value: string | null];

/** From the app to the shell, as JSON. Only the shell's own frame receives these. */
export type PreviewCommand =
  /** The shell puts `key` before each event. The user's page never learns it. */
  | { type: 'connect'; key: string }
  | { type: 'storage'; items: [key: string, value: string][] }
  /** A null `width` fits the panel. */
  | { type: 'layout'; width: number | null; background: string }
  | { type: 'open'; path: string }
  | { type: 'file'; path: string; file: PreviewFile }
  /** Files that changed. The page reloads if it uses one, or if `refresh` is set. */
  | { type: 'update'; files: [path: string, file: PreviewFile][]; refresh: boolean }
  | { type: 'back' }
  | { type: 'ping' };

/** From the shell to the app: the key, then this as JSON. */
export type PreviewEvent =
  | { type: 'ready' }
  | { type: 'read'; path: string }
  /** A new document began to load, so the console starts afresh. */
  | { type: 'loading' }
  | { type: 'shown' }
  /** `path` is the page's file, and `address` what an address bar would show. */
  | { type: 'location'; path: string; address: string; canGoBack: boolean }
  | { type: 'console'; entries: PreviewEntry[] }
  | { type: 'storage'; changes: PreviewStorageChange[] }
  | { type: 'pong' };

/** The one message sent without the key. It only asks for a `connect` command. */
export type PreviewGreeting = 'hello';
