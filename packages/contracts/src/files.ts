export interface FileStat {
  kind: 'file' | 'folder';
  /** Bytes; 0 for a folder. */
  size: number;
  /** Milliseconds since the epoch. */
  modifiedAt: number;
}

export interface FileEntry extends FileStat {
  /** Relative to the folder that was listed, with `/` between names. */
  path: string;
}

export type FileErrorCode = 'not-found' | 'exists' | 'no-space' | 'failed';

/** What every `FileSystem` call rejects with. */
export interface FileError extends Error {
  code: FileErrorCode;
}

export interface ByteRange {
  offset: number;
  length: number;
}

/** The app's sandbox. Paths are absolute, and a target's parent folder must already exist. */
export interface FileSystem {
  /** Kept and backed up. iOS moves it on update, so never store a path that includes it. */
  readonly documentsFolder: string;
  /**
   * For temporary files, on the same volume. It may not exist yet, and the system may empty it, but
   * only while the app is closed.
   */
  readonly cacheFolder: string;
  /** Null where nothing exists. */
  stat(path: string): Promise<FileStat | null>;
  /** The folder's own entries, in no set order. */
  list(folder: string): Promise<FileEntry[]>;
  /** Every entry at any depth, each folder before its contents. */
  walk(folder: string): Promise<FileEntry[]>;
  /** A range that passes the end gives the bytes that exist. */
  read(path: string, range?: ByteRange): Promise<Uint8Array>;
  /** Creates or overwrites. A crash can leave part of the bytes: see `replace`. */
  write(path: string, bytes: Uint8Array): Promise<void>;
  /** Creates the file if it is missing. */
  append(path: string, bytes: Uint8Array): Promise<void>;
  /** Flushes the file `from` to storage, then renames it over `to` in one atomic step. */
  replace(from: string, to: string): Promise<void>;
  /** Renames a file or folder in one atomic step. Rejects with `exists` if `to` is taken. */
  move(from: string, to: string): Promise<void>;
  /** Copies one file. Rejects with `exists` if `to` is taken. */
  copy(from: string, to: string): Promise<void>;
  /** Creates missing parents too, and accepts a folder that exists. */
  makeFolder(path: string): Promise<void>;
  /** Removes a file, or a folder with its contents, and accepts a missing path. */
  remove(path: string): Promise<void>;
}

export interface PickedFile {
  name: string;
  /** Bytes, or null where the provider does not say. */
  size: number | null;
  /** Copies the file into the sandbox, to a path that is free. */
  copyTo(path: string): Promise<void>;
}

export interface PickedEntry {
  /** Relative to the picked folder, with `/` between names. */
  path: string;
  kind: 'file' | 'folder' | 'link';
  size: number;
  /** Copies a `file` entry into the sandbox, to a path that is free. */
  copyTo(path: string): Promise<void>;
}

export interface PickedFolder {
  name: string;
  /** Entries at any depth, without following links. Stops once it has `limit` of them. */
  walk(limit: number): Promise<PickedEntry[]>;
  /** Gives up access to the folder. Call it when done, whatever the outcome. */
  release(): Promise<void>;
}

/** The system's file picker. */
export interface FilePicker {
  /** Empty when the user cancels. */
  pickFiles(options: { kind: 'any' | 'zip'; multiple: boolean }): Promise<PickedFile[]>;
  /** Null when the user cancels. */
  pickFolder(): Promise<PickedFolder | null>;
}
