import type { DeviceServices, FileVersion, RemoteEntry, RepoHost } from '@coilpad/contracts';
import { toHex } from '@exodus/bytes/hex.js';
import { zipSync } from 'fflate';
import { createHostState, refuse, type StoredRepo } from './host-state';

/** The test login. Its code approves itself, so no site is opened. */
const TEST_USER = { login: 'test-user', name: 'Test login' };
const TEST_CODE = { code: 'TEST-0000', address: 'about:blank' };

/** Long enough to see the code on screen. */
const APPROVAL_DELAY_MS = 2000;

async function idOf(bytes: Uint8Array): Promise<string> {
  return toHex(new Uint8Array(await crypto.subtle.digest('SHA-1', bytes.slice())));
}

function entriesOf(files: FileVersion[]): RemoteEntry[] {
  const folders = new Set(['']);
  for (const { path } of files) {
    for (const { index } of path.matchAll(/\//g)) folders.add(path.slice(0, index));
  }
  return [
    ...Array.from(
      folders,
      (path) => ({ path, id: '', size: 0, kind: 'folder', mode: '040000' }) as const,
    ),
    ...files.map((file) => ({ ...file, kind: 'file', mode: '100644' }) as const),
  ];
}

/** A code host with no network. It lives in the device's storage, so it outlasts a reload. */
export function createStandInHost(
  { files, records }: Pick<DeviceServices, 'files' | 'records'>,
  approvalDelayMs = APPROVAL_DELAY_MS,
): RepoHost {
  const state = createHostState(records);
  const blobFolder = `${files.documentsFolder}/stand-in-host`;

  async function requireRepo(name: string): Promise<StoredRepo> {
    return (await state.readRepo(name)) ?? refuse('not-found', 'There is no such repository.');
  }

  const readCommit: RepoHost['readCommit'] = async (repo, commit) => {
    const stored = (await state.readRepo(repo))?.commits.find(({ id }) => id === commit);
    return stored ? { commit, entries: entriesOf(stored.files) } : null;
  };

  async function store(source: string): Promise<{ id: string; size: number }> {
    const bytes = await files.read(source);
    const id = await idOf(bytes);
    await files.makeFolder(blobFolder);
    await files.write(`${blobFolder}/${id}`, bytes);
    return { id, size: bytes.length };
  }

  return {
    getAccount: state.readAccount,
    async signIn(onCode, signal) {
      onCode(TEST_CODE);
      await new Promise((resolve) => setTimeout(resolve, approvalDelayMs));
      if (signal.aborted) refuse('cancelled', 'The sign-in was cancelled.');
      const account = { ...TEST_USER, connectedAt: Date.now(), isRevoked: false };
      await state.writeAccount(account);
      return account;
    },
    signOut: () => state.writeAccount(null),
    listRepos: async () => (await state.readRepos()).map(({ repo }) => repo),
    getRepo: async (name) => (await requireRepo(name)).repo,
    async createRepo(options) {
      const name = `${TEST_USER.login}/${options.name}`;
      if (await state.readRepo(name))
        refuse('refused', 'That name already exists on this account.');
      const repo = { ...options, name, description: null, defaultBranch: 'main', canPush: true };
      await state.writeRepo({ repo, heads: [], commits: [] });
      return repo;
    },
    async readBranch(repo, branch) {
      const head = new Map((await state.readRepo(repo))?.heads).get(branch);
      return head === undefined ? null : readCommit(repo, head);
    },
    readCommit,
    async isInHistory(repo, commit, head) {
      const { commits } = await requireRepo(repo);
      const parents = new Map(commits.map(({ id, parent }) => [id, parent]));
      let current: string | undefined = head;
      while (current !== undefined && current !== commit) current = parents.get(current);
      return current === commit;
    },
    identify: async ({ source }) => idOf(await files.read(source)),
    async push(request) {
      const parent = request.parent?.commit;
      async function requireUnmoved(): Promise<StoredRepo> {
        const stored = await requireRepo(request.repo);
        const head = new Map(stored.heads).get(request.branch);
        const isInPlace = head === (request.createsBranch ? undefined : parent);
        if (isInPlace && (parent !== undefined || stored.heads.length === 0)) return stored;
        return refuse('moved', 'Remote has new commits');
      }

      await requireUnmoved();
      const written: FileVersion[] = [];
      for (const { path, source } of request.files)
        written.push({ path, ...(await store(source)) });
      const pushed = { commit: toHex(crypto.getRandomValues(new Uint8Array(20))), files: written };
      await request.beforeUpload(pushed);
      for (let filesDone = 1; filesDone <= written.length; filesDone += 1) {
        request.onProgress({ phase: 'uploading', filesDone, fraction: filesDone / written.length });
      }

      const { repo, heads, commits } = await requireUnmoved();
      const replaced = new Set([...request.deletions, ...written.map(({ path }) => path)]);
      const before = commits.find(({ id }) => id === parent)?.files ?? [];
      const after = [...before.filter(({ path }) => !replaced.has(path)), ...written];
      await state.writeRepo({
        repo: heads.length === 0 ? { ...repo, defaultBranch: request.branch } : repo,
        heads: [...new Map(heads).set(request.branch, pushed.commit)],
        commits: [...commits, { id: pushed.commit, parent, files: after }],
      });
      return pushed;
    },
    downloadFile: (_repo, id, target) => files.copy(`${blobFolder}/${id}`, target),
    async downloadArchive(repo, commit, target) {
      const contents: Record<string, Uint8Array> = {};
      for (const { kind, path, id } of (await readCommit(repo, commit))?.entries ?? []) {
        if (kind === 'file') contents[`archive/${path}`] = await files.read(`${blobFolder}/${id}`);
      }
      await files.write(target, zipSync(contents));
    },
    commitAddress: (repo, commit) => `about:blank#${repo}/commit/${commit}`,
  };
}
