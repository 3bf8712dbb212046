export type HostErrorCode =
  /** There is no account, or the host no longer accepts its token. */
  | 'signed-out'
  /** The branch is not where the push expected it. */
  | 'moved'
  | 'protected'
  | 'rate-limited'
  | 'not-found'
  | 'unreachable'
  /** A push was sent, and the host could not be asked whether it landed. */
  | 'unconfirmed'
  | 'cancelled'
  | 'refused';

/** What a `RepoHost` call rejects with. The message is for the user and never holds a token. */
export interface HostError extends Error {
  code: HostErrorCode;
}

export interface HostAccount {
  login: string;
  name: string | null;
  connectedAt: number;
  /** The host refused the token, so the user has to sign in again. */
  isRevoked: boolean;
}

/** The user enters `code` at `address` to approve the sign-in. */
export interface SignInCode {
  code: string;
  address: string;
}

export interface Repo {
  /** `owner/name`, which is how every other call names a repository. */
  name: string;
  description: string | null;
  isPrivate: boolean;
  defaultBranch: string;
  canPush: boolean;
}

/** One version of one file. */
export interface FileVersion {
  /** Relative to the repository's root, with `/` between names. */
  path: string;
  /** Equal for equal contents. */
  id: string;
  size: number;
}

export interface RemoteEntry extends FileVersion {
  kind: 'file' | 'folder' | 'link' | 'submodule';
  /** Git's octal mode, such as `100755`. */
  mode: string;
}

/** Everything in one commit. The root folder is the entry whose path is empty. */
export interface Snapshot {
  commit: string;
  entries: RemoteEntry[];
}

/** A file in the sandbox. */
export interface LocalFile {
  source: string;
  size: number;
}

export interface OutgoingFile extends LocalFile {
  /** Where it goes in the repository. */
  path: string;
}

export interface PushProgress {
  phase: 'packing' | 'uploading';
  /** How many of the request's `files`, in their order, are through this phase. */
  filesDone: number;
  /** How much of this phase is done, from 0 to 1. */
  fraction: number;
}

export interface PushedCommit {
  commit: string;
  /** The request's `files`, as they were read. */
  files: FileVersion[];
}

export interface PushRequest {
  repo: string;
  branch: string;
  message: string;
  /** The new commit's parent. Null only for a repository with no commits. */
  parent: Snapshot | null;
  /** If so, the branch must not exist. If not, it must still be at `parent`. */
  createsBranch: boolean;
  /** Added or changed. Whatever else `parent` holds is kept, and so are file modes. */
  files: OutgoingFile[];
  deletions: string[];
  /** Awaited once, when every check has passed and nothing has been sent. */
  beforeUpload(commit: PushedCommit): Promise<void>;
  onProgress(progress: PushProgress): void;
}

/** A code host, called straight from the device. The token never leaves it. */
export interface RepoHost {
  /** Needs no network. */
  getAccount(): Promise<HostAccount | null>;
  /** Resolves once the user has approved the code. */
  signIn(onCode: (code: SignInCode) => void, signal: AbortSignal): Promise<HostAccount>;
  signOut(): Promise<void>;
  /** Every repository of the account, most recently pushed first. */
  listRepos(): Promise<Repo[]>;
  getRepo(repo: string): Promise<Repo>;
  /** The repository starts with no commits. */
  createRepo(options: { name: string; isPrivate: boolean }): Promise<Repo>;
  /** Null where the branch, or the repository, does not exist. */
  readBranch(repo: string, branch: string): Promise<Snapshot | null>;
  /** Null where the repository has no such commit. */
  readCommit(repo: string, commit: string): Promise<Snapshot | null>;
  /** Whether `commit` is `head` or one of its ancestors. */
  isInHistory(repo: string, commit: string, head: string): Promise<boolean>;
  /** The id that a local file's contents would have on the host. Needs no network. */
  identify(file: LocalFile): Promise<string>;
  /** Adds one commit to the branch, or changes nothing. It is never forced. */
  push(request: PushRequest): Promise<PushedCommit>;
  downloadFile(repo: string, id: string, target: string, signal?: AbortSignal): Promise<void>;
  /** A zip with one top folder. It may leave files out or alter them, so check their ids. */
  downloadArchive(
    repo: string,
    commit: string,
    target: string,
    signal?: AbortSignal,
  ): Promise<void>;
  /** The commit's page on the host's site. */
  commitAddress(repo: string, commit: string): string;
}

export interface HttpReply {
  status: number;
  /** Names are in lower case. */
  headers: Record<string, string>;
  body: string;
}

export interface FileRequest {
  address: string;
  headers: Record<string, string>;
  /** A file in the sandbox. */
  path: string;
}

export interface FileUpload extends FileRequest {
  contentType: string;
  onProgress(bytesSent: number): void;
}

/** Work on whole files that keeps them out of memory. A request rejects only if no reply came. */
export interface FileTransfer {
  /** Posts the file as the request's body. The reply has to be UTF-8 text. */
  upload(request: FileUpload): Promise<HttpReply>;
  /** Follows a redirect. A successful reply goes to the file, and any other to `body`. */
  download(request: FileRequest, signal?: AbortSignal): Promise<HttpReply>;
  /** In lower-case hexadecimal. */
  sha1(path: string): Promise<string>;
}
