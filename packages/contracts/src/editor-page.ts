/*
 * Messages between the app and the editor's page, each one JSON text.
 *
 * - Text has LF line ends only. Offsets count UTF-16 units from 0; lines and columns count from 1.
 * - Paths are relative to the project. The extension picks the language.
 * - The page is the only writer of an open document. The app asks for an edit and learns of it
 *   through `change`, as it learns of typing, so the two copies cannot cross.
 * - Messages keep their order in each direction.
 */

/** Chosen by the app and never reused, so that a late message cannot reach a newer file. */
export type EditorDocumentId = number;

/** CSS colours. */
export interface EditorPalette {
  dark: boolean;
  background: string;
  surface: string;
  border: string;
  text: string;
  muted: string;
  accent: string;
  selection: string;
  activeLine: string;
  error: string;
  warning: string;
  keyword: string;
  string: string;
  number: string;
  function: string;
  type: string;
  tag: string;
  comment: string;
}

export interface EditorShortcut {
  id: string;
  /** In CodeMirror's notation: `Mod-s`, `Mod-Shift-f`, `F5`. It wins over the page's own keys. */
  key: string;
}

/** Replaces `from` to `to`. In a list they ascend, and all refer to the text before any of them. */
export type EditorChange = [from: number, to: number, insert: string];

/** The inverse of one `change` message. */
export interface EditorUndoEntry {
  changes: EditorChange[];
  /** Milliseconds since the epoch. Adjacent entries that are close in time form one undo step. */
  timestamp: number;
}

/** The selection's offsets, then the line and column of its head. */
export type EditorCursor = [anchor: number, head: number, line: number, column: number];

export interface EditorBreakpoint {
  line: number;
  condition?: string;
}

/** Each acts on the shown document. The page binds the keys named here by itself. */
export type EditorCommand =
  | 'focus'
  | 'blur'
  | 'undo' // Mod-z
  | 'redo' // Mod-Shift-z
  | 'tab' // Tab: takes a completion, goes to a snippet's next field, or indents
  | 'indent' // Mod-]
  | 'outdent' // Mod-[ and Shift-Tab
  | 'left'
  | 'right'
  | 'up'
  | 'down'
  | 'lineStart'
  | 'lineEnd'
  | 'selectAll' // Mod-a
  | 'comment' // Mod-/
  | 'moveLineUp' // Alt-ArrowUp
  | 'moveLineDown' // Alt-ArrowDown
  | 'duplicateLine' // Shift-Alt-ArrowDown
  | 'deleteLine' // Mod-Shift-k
  | 'find' // Mod-f: the find and replace panel
  | 'complete' // Ctrl-Space
  | 'format' // Mod-Shift-i
  | 'goToDefinition' // F12 and Mod-b
  | 'nextProblem' // F8
  | 'foldAll'
  | 'unfoldAll';

export interface EditorProblem {
  /** Valid until the document's next `checked`. */
  id: number;
  severity: 'error' | 'warning';
  message: string;
  line: number;
  column: number;
  /** What the one-tap fix does, when there is one. */
  fix: string | null;
}

export interface EditorSymbol {
  name: string;
  kind: 'class' | 'function' | 'variable' | 'heading' | 'element' | 'rule';
  /** 0 at the top level. */
  depth: number;
  line: number;
  column: number;
}

export interface EditorSearchQuery {
  text: string;
  matchCase: boolean;
  wholeWord: boolean;
  regex: boolean;
  /** With `regex`, it may use `$1`, `$&`, `\n` and `\t`. */
  replacement?: string;
}

export interface EditorSearchMatch {
  from: number;
  to: number;
  line: number;
  column: number;
  /** The match and what stands beside it on its line, each cut to fit a row. */
  before: string;
  text: string;
  after: string;
  /** The whole text that replaces `from` to `to`, when the query has a replacement. */
  replacement?: string;
}

/** What the app can ask. Each request gets one `response` or one `failure`. */
export interface EditorRequests {
  /** Answers at once, also during composition: every earlier `change` has then arrived. */
  flush: { params: null; result: null };
  /**
   * Puts a block of code in place of the selection, indented to match, as one undo step. Commits
   * an active composition first. Its `change` arrives before the response.
   */
  insert: { params: { doc: EditorDocumentId; text: string }; result: null };
  /**
   * Turns the document into `text` by the smallest edits, as one undo step that keeps the cursor.
   * Commits and reports like `insert`. To reload a file, give `ifVersion`: the request then waits
   * for a composition to end, and the result is false, with no change, if the user has typed since.
   */
  replace: {
    params: { doc: EditorDocumentId; text: string; ifVersion?: number };
    result: boolean;
  };
  text: { params: { doc: EditorDocumentId }; result: { text: string; version: number } };
  /** The selection, or the dotted name at the cursor with import aliases resolved. */
  wordAtCursor: { params: { doc: EditorDocumentId }; result: string | null };
  outline: { params: { doc: EditorDocumentId }; result: EditorSymbol[] };
  /** The last check's problems, where they now stand. */
  problems: { params: { doc: EditorDocumentId }; result: EditorProblem[] };
  /** False when the problem is gone or its text has changed. */
  applyFix: { params: { doc: EditorDocumentId; problem: number }; result: boolean };
  /**
   * Matches one batch of files in a worker, and lists those with matches, up to `limit` matches in
   * all. Fails, with a message for the user, on a bad or runaway pattern and after `cancelSearch`.
   */
  search: {
    params: { query: EditorSearchQuery; files: { path: string; text: string }[]; limit: number };
    result: { path: string; matches: EditorSearchMatch[] }[];
  };
}

export type EditorRequestName = keyof EditorRequests;

export type EditorRequest = {
  [Name in EditorRequestName]: {
    type: 'request';
    id: number;
    name: Name;
    params: EditorRequests[Name]['params'];
  };
}[EditorRequestName];

export type MessageToEditorPage =
  | EditorRequest
  | {
      type: 'configure';
      palette: EditorPalette;
      fontSize: number;
      wordWrap: boolean;
      shortcuts: EditorShortcut[];
    }
  /** Starts a document without showing it. Offsets are clamped. */
  | {
      type: 'open';
      doc: EditorDocumentId;
      path: string;
      text: string;
      version: number;
      selection?: [anchor: number, head: number];
      /** The offset to put at the top, as `scroll` reported it. */
      top?: number;
      readOnly?: boolean;
      /** Oldest first; the last entry applies to `text`. It becomes the undo history. */
      undoEntries?: EditorUndoEntry[];
    }
  /** Shows an open document as it was left, or nothing. It does not take focus. */
  | { type: 'show'; doc: EditorDocumentId | null }
  | { type: 'close'; doc: EditorDocumentId }
  | { type: 'rename'; doc: EditorDocumentId; path: string }
  /** Puts the cursor there, selecting `length` units, and scrolls to it. */
  | { type: 'goTo'; doc: EditorDocumentId; line: number; column?: number; length?: number }
  | { type: 'command'; name: EditorCommand }
  /** Types in the shown document as a key would, pairing brackets. For the key row. */
  | { type: 'type'; text: string }
  | { type: 'breakpoints'; doc: EditorDocumentId; breakpoints: EditorBreakpoint[] }
  /** Marks the line that the debugger is on. One document has it at a time. */
  | { type: 'executionLine'; at: { doc: EditorDocumentId; line: number } | null }
  /** The project's Python files, installed packages first, for completing imports and finding definitions. */
  | { type: 'projectFiles'; paths: string[] }
  /** Answers `readFile`; null when the file cannot be read as text. */
  | { type: 'fileText'; id: number; text: string | null }
  /** Ends the search worker, failing every unanswered `search`. */
  | { type: 'cancelSearch' };

export type MessageFromEditorPage =
  /** The page has loaded and holds nothing: configure it and open the documents again. */
  | { type: 'ready' }
  | { type: 'response'; id: number; result: EditorRequests[EditorRequestName]['result'] }
  | { type: 'failure'; id: number; message: string }
  /** `version` is the previous one plus 1. */
  | {
      type: 'change';
      doc: EditorDocumentId;
      version: number;
      changes: EditorChange[];
      cursor: EditorCursor;
    }
  /** The selection moved with no change to the text. */
  | { type: 'cursor'; doc: EditorDocumentId; cursor: EditorCursor }
  /** Scrolling came to rest with this offset at the top. */
  | { type: 'scroll'; doc: EditorDocumentId; top: number }
  /** The code, and not the find panel, gained or lost the keyboard. */
  | { type: 'focus'; focused: boolean }
  | { type: 'shortcut'; id: string }
  /** A pinch ended on this size, which the page already shows. */
  | { type: 'fontSize'; fontSize: number }
  /** A check ended. Ask for `problems` when the list is wanted. */
  | { type: 'checked'; doc: EditorDocumentId; errors: number; warnings: number }
  /** The user toggled one in the gutter, or an edit moved some to other lines. */
  | { type: 'breakpoints'; doc: EditorDocumentId; breakpoints: EditorBreakpoint[] }
  /** A long press in the breakpoint gutter: the user wants a condition on this line. */
  | { type: 'editBreakpoint'; doc: EditorDocumentId; line: number }
  /** Asks for a project file that is not open. */
  | { type: 'readFile'; id: number; path: string }
  /** A definition lies in another file. */
  | { type: 'openLocation'; path: string; line: number; column: number }
  /** The user tapped "Look up in Library" on a signature. */
  | { type: 'lookUp'; word: string }
  /** For a toast, such as why Format or Go to definition did nothing. */
  | { type: 'notice'; tone: 'info' | 'error'; message: string };
