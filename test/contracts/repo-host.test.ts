import type { RepoHost, Snapshot } from '@coilpad/contracts';
import { unzipSync } from 'fflate';
import { createStandInHost } from '../../dev/stand-ins/hosting';
import { createMemoryFiles, createMemoryRecords, createMemorySecrets } from '../fakes/services';
import { createLoopbackHost, pushContents, signIn } from '../servers/github/client';
import { startGitHubServer, type GitHubServer } from '../servers/github/server';

let github: GitHubServer;
const files = createMemoryFiles();

beforeAll(async () => void (github = await startGitHubServer()));
afterAll(() => github.close());

const pathsOf = (snapshot: Snapshot | null, kind = 'file') =>
  snapshot?.entries
    .filter((entry) => entry.kind === kind)
    .map(({ path }) => path)
    .sort();

describe.each([
  ['GitHub', () => createLoopbackHost(github.settings, { files, secrets: createMemorySecrets() })],
  ['the stand-in', () => createStandInHost({ files, records: createMemoryRecords() }, 0)],
])('%s as a RepoHost', (_name, create) => {
  let host: RepoHost;
  let repo: string;
  let repoCount = 0;
  const push = (contents: Record<string, string>, options = {}) =>
    pushContents({ host, files }, repo, contents, options);

  beforeEach(async () => {
    host = create();
    await signIn(host);
    repo = (await host.createRepo({ name: `repo-${(repoCount += 1)}`, isPrivate: true })).name;
  });

  test('knows the account only between a finished sign-in and a sign-out', async () => {
    expect(await host.getAccount()).toMatchObject({ login: 'test-user', isRevoked: false });
    await host.signOut();
    await expect(host.listRepos()).rejects.toMatchObject({ code: 'signed-out' });

    const attempt = new AbortController();
    const onCode = jest.fn(() => attempt.abort());
    await expect(host.signIn(onCode, attempt.signal)).rejects.toMatchObject({ code: 'cancelled' });
    expect(onCode).toHaveBeenCalledWith({ code: expect.any(String), address: expect.any(String) });
    expect(await host.getAccount()).toBeNull();
  });

  test('creates an empty repository once, and lists it', async () => {
    const described = { name: repo, isPrivate: true, defaultBranch: 'main', canPush: true };
    expect(await host.getRepo(repo)).toMatchObject(described);
    expect(await host.listRepos()).toContainEqual(expect.objectContaining(described));
    expect(await host.readBranch(repo, 'main')).toBeNull();
    expect(await host.readCommit(repo, 'a'.repeat(40))).toBeNull();
    await expect(host.createRepo({ name: `repo-${repoCount}`, isPrivate: false })).rejects.toThrow(
      /already exists/,
    );
    await expect(host.getRepo('test-user/none')).rejects.toMatchObject({ code: 'not-found' });
  });

  test('a push applies its changes and keeps the rest', async () => {
    const onProgress = jest.fn();
    const beforeUpload = jest.fn(async () => undefined);
    const first = await push({ 'a.txt': 'a', 'old/b.txt': 'b', 'src/c.txt': 'c' });
    const second = await push(
      { 'a.txt': 'A!', 'd.txt': '' },
      { deletions: ['old/b.txt'], onProgress, beforeUpload },
    );

    const head = await host.readBranch(repo, 'main');
    expect(head?.commit).toBe(second.commit);
    expect(pathsOf(head)).toEqual(['a.txt', 'd.txt', 'src/c.txt']);
    expect(pathsOf(head, 'folder')).toEqual(['', 'src']);
    expect(head?.entries).toContainEqual(expect.objectContaining({ ...second.files[0], size: 2 }));
    expect(pathsOf(await host.readCommit(repo, first.commit))).toContain('old/b.txt');
    expect(beforeUpload.mock.calls).toEqual([[second]]);
    expect(onProgress).toHaveBeenLastCalledWith({ phase: 'uploading', filesDone: 2, fraction: 1 });
    expect(await host.isInHistory(repo, first.commit, second.commit)).toBe(true);
    expect(await host.isInHistory(repo, second.commit, first.commit)).toBe(false);
    expect(host.commitAddress(repo, second.commit)).toContain(`${repo}/commit/${second.commit}`);
  });

  test('refuses a branch that moved, before or during the upload', async () => {
    await push({ 'a.txt': '1' });
    const stale = await host.readBranch(repo, 'main');
    let theirs = '';
    const racing = push(
      { 'a.txt': 'mine' },
      { beforeUpload: async () => void (theirs = (await push({ 'b.txt': '2' })).commit) },
    );
    await expect(racing).rejects.toMatchObject({
      code: 'moved',
      message: 'Remote has new commits',
    });

    const beforeUpload = jest.fn();
    for (const options of [
      { parent: stale },
      { parent: stale, createsBranch: true },
      { parent: null, branch: 'other' },
    ]) {
      await expect(push({ 'a.txt': 'mine' }, { ...options, beforeUpload })).rejects.toMatchObject({
        code: 'moved',
      });
    }
    expect(beforeUpload).not.toHaveBeenCalled();
    expect((await host.readBranch(repo, 'main'))?.commit).toBe(theirs);
  });

  test('starts a new branch from an earlier commit', async () => {
    await push({ 'a.txt': '1' });
    const parent = await host.readBranch(repo, 'main');
    await push({ 'b.txt': '2' });
    await push({ 'c.txt': '3' }, { parent, branch: 'idée/#1', createsBranch: true });
    expect(pathsOf(await host.readBranch(repo, 'idée/#1'))).toEqual(['a.txt', 'c.txt']);
    expect(pathsOf(await host.readBranch(repo, 'main'))).toEqual(['a.txt', 'b.txt']);
  });

  test('gives a file back alone or in an archive, under the id that it has locally', async () => {
    const pushed = await push({ 'src/été.txt': 'sun' });
    const [source, archive] = ['file', 'zip'].map(
      (name) => `${files.cacheFolder}/${pushed.commit}.${name}`,
    );
    await host.downloadFile(repo, pushed.files[0].id, source);
    expect(Buffer.from(await files.read(source)).toString()).toBe('sun');
    expect(await host.identify({ source, size: 3 })).toBe(pushed.files[0].id);

    await host.downloadArchive(repo, pushed.commit, archive);
    const names = Object.keys(unzipSync(await files.read(archive)));
    expect(names).toContainEqual(expect.stringMatching(/^[^/]+\/src\/été\.txt$/));
  });
});
