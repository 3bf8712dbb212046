import type {
  FileVersion,
  HostAccount,
  HostErrorCode,
  RecordStore,
  Repo,
} from '@coilpad/contracts';

const ACCOUNT_KEY = 'stand-in-host/account';
const REPO_PREFIX = 'stand-in-host/repo/';

export interface StoredRepo {
  repo: Repo;
  heads: [branch: string, commit: string][];
  commits: { id: string; parent: string | undefined; files: FileVersion[] }[];
}

/** Repositories can be read only while the test login is signed in. */
interface HostState {
  readAccount(): Promise<HostAccount | null>;
  writeAccount(account: HostAccount | null): Promise<void>;
  readRepos(): Promise<StoredRepo[]>;
  readRepo(name: string): Promise<StoredRepo | undefined>;
  writeRepo(stored: StoredRepo): Promise<void>;
}

export function refuse(code: HostErrorCode, message: string): never {
  throw Object.assign(new Error(message), { code });
}

export function createHostState(records: RecordStore): HostState {
  async function readAccount(): Promise<HostAccount | null> {
    return JSON.parse((await records.get(ACCOUNT_KEY)) ?? 'null') as HostAccount | null;
  }

  async function readRepos(): Promise<StoredRepo[]> {
    if (!(await readAccount())) refuse('signed-out', 'The test login is not connected.');
    return (await records.entries(REPO_PREFIX)).map(([, text]) => JSON.parse(text) as StoredRepo);
  }

  return {
    readAccount,
    writeAccount: (account) => records.set(ACCOUNT_KEY, JSON.stringify(account)),
    readRepos,
    readRepo: async (name) => (await readRepos()).find(({ repo }) => repo.name === name),
    writeRepo: (stored) => records.set(REPO_PREFIX + stored.repo.name, JSON.stringify(stored)),
  };
}
