import type { PushRequest, RepoHost } from '@coilpad/contracts';
import { randomBytes } from 'node:crypto';
import { createMemoryFiles, createMemorySecrets } from '../../../test/fakes/services';
import { createLoopbackHost, pushContents, signIn } from '../../../test/servers/github/client';
import { git } from '../../../test/servers/github/git';
import { startGitHubServer, UPLOAD, type GitHubServer } from '../../../test/servers/github/server';
import { SLICE_BYTES } from './disk';

const REPO = 'test-user/demo';
const files = createMemoryFiles();
let github: GitHubServer;
let host: RepoHost;

const push = (contents: Record<string, string | Uint8Array>, options?: Partial<PushRequest>) =>
  pushContents({ host, files }, REPO, contents, options);
const lastUploadSize = () => github.requests.filter(({ line }) => UPLOAD.test(line)).at(-1)!.size;

beforeEach(async () => {
  github = await startGitHubServer();
  github.repos.create('demo');
  host = createLoopbackHost(github.settings, { files, secrets: createMemorySecrets() });
  await signIn(host);
});
afterEach(() => github.close());

test('files around the slice size arrive whole, and a copy or a rename sends no contents', async () => {
  const sizes = [0, 15, 16, 65_535, 65_536, SLICE_BYTES - 1, SLICE_BYTES, 2 * SLICE_BYTES + 1];
  const contents = Object.fromEntries(sizes.map((size) => [`${size}.bin`, randomBytes(size)]));
  const large = contents[`${SLICE_BYTES}.bin`];
  await push({ ...contents, 'copy.bin': large });
  expect(lastUploadSize()).toBeLessThan(sizes.reduce((sum, size) => sum + size) + 2000);
  const cloned = github.repos.checkOut('demo', 'main', 'base64');
  for (const [path, bytes] of Object.entries(contents))
    expect(cloned[path]).toBe(bytes.toString('base64'));

  await push({ 'moved/large.bin': large }, { deletions: ['copy.bin'] });
  expect(lastUploadSize()).toBeLessThan(2000);
  expect(github.repos.checkOut('demo', 'main', 'base64')['moved/large.bin']).toBe(
    cloned['copy.bin'],
  );
  expect(await files.list(`${files.cacheFolder}/github`)).toEqual([]);
});

test('keeps modes, links and submodules, also when the listing is cut short', async () => {
  github.repos.commit('demo', { 'bin/run.sh': 'old', 'deep/er/a.txt': 'a' }, (folder) => {
    git(folder, 'update-index', '--chmod=+x', 'bin/run.sh');
    const blob = git(folder, 'rev-parse', ':bin/run.sh');
    git(folder, 'update-index', '--add', '--cacheinfo', `120000,${blob},bin/link`);
    git(folder, 'update-index', '--add', '--cacheinfo', `160000,${'a'.repeat(40)},bin/run`);
  });
  github.treeLimit = 2;
  await push({ 'bin/run.sh': 'new', 'deep/er/b.txt': 'b' }, { message: 'Réglé 🙂\n\nWhy' });
  const treeListing = github.repos.git('demo', 'ls-tree', '-r', 'main');
  const modesAndPaths = treeListing.replace(/ \w+ \w+\t/g, ' ').split('\n');
  expect(modesAndPaths).toEqual([
    '120000 bin/link',
    '160000 bin/run',
    '100755 bin/run.sh',
    '100644 deep/er/a.txt',
    '100644 deep/er/b.txt',
  ]);
  expect(github.repos.git('demo', 'log', '-1', '--format=%an <%ae> %B', 'main')).toBe(
    'Test User <42+test-user@users.noreply.github.com> Réglé 🙂\n\nWhy',
  );
  for (const path of ['deep', 'bin/link', 'bin/run/inside.txt']) {
    await expect(push({ [path]: 'x' })).rejects.toThrow(/is a file on one side/);
  }
});

test('does not rebuild a folder from a listing that is not exact', async () => {
  await push({ 'a.txt': 'a', 'b.txt': 'b' });
  const head = (await host.readBranch(REPO, 'main'))!;
  const parent = { ...head, entries: head.entries.filter(({ path }) => path !== 'b.txt') };
  await expect(push({ 'c.txt': 'c' }, { parent })).rejects.toThrow(/is not exact/);
});

test('a file that changes while it is read stops the push before the upload', async () => {
  const source = `${files.cacheFolder}/growing.log`;
  await files.write(source, new Uint8Array(SLICE_BYTES + 5));
  for (const size of [5, SLICE_BYTES]) {
    await expect(push({}, { files: [{ path: 'a', source, size }] })).rejects.toThrow(
      /growing.log” changed/,
    );
  }
  expect(github.requests.some(({ line }) => UPLOAD.test(line))).toBe(false);
});

test('a failed removal of stale spool files is retried by the next push', async () => {
  jest.spyOn(files, 'remove').mockRejectedValueOnce(new Error('EBUSY'));
  await expect(push({ 'a.txt': 'a' })).rejects.toThrow('EBUSY');

  const { commit } = await push({ 'a.txt': 'a' });
  expect(github.repos.head('demo')).toBe(commit);
});

test('a protected branch says so', async () => {
  const { commit } = await push({ 'a.txt': 'a' });
  github.repos.protect('demo');
  await expect(push({ 'a.txt': 'b' })).rejects.toMatchObject({
    code: 'protected',
    message: expect.stringContaining('“main” is protected'),
  });
  expect(github.repos.head('demo')).toBe(commit);
});

test.each([
  ['protected branch hook declined', 'protected', '“main” is protected'],
  ['push declined due to repository rule violations', 'protected', 'A rule of the repository'],
  ['permission denied', 'refused', 'GitHub refused the push: permission denied'],
])('maps the rejection "%s" to the error code %s', async (reason, code, expectedMessage) => {
  const statusLine = `ng refs/heads/main ${reason}\n`;
  const lengthPrefix = (statusLine.length + 4).toString(16).padStart(4, '0');
  const body = `000eunpack ok\n${lengthPrefix}${statusLine}0000`;
  github.interceptOnce(UPLOAD, () => ({ status: 200, body }));
  await expect(push({ 'a.txt': 'a' })).rejects.toMatchObject({
    code,
    message: expect.stringContaining(expectedMessage),
  });
});

test('rejects a branch name that conflicts with an existing ref before the upload', async () => {
  await push({ 'a.txt': 'a' });
  const beforeUpload = jest.fn();
  await expect(
    push({ 'a.txt': 'b' }, { branch: 'main/fix', createsBranch: true, beforeUpload }),
  ).rejects.toThrow('“main/fix” beside “main”');
  expect(beforeUpload).not.toHaveBeenCalled();
});

test('a 401 after a redirect that dropped the token does not sign the user out', async () => {
  // Node drops `Authorization` only when the origin changes, so the target is a second server.
  const redirectTarget = await startGitHubServer();
  const location = `${redirectTarget.settings.siteAddress}/test-user/renamed.git/info/refs`;
  github.interceptOnce(/info\/refs/, () => ({ status: 301, headers: { Location: location } }));
  try {
    await expect(push({ 'a.txt': 'a' })).rejects.toMatchObject({ code: 'not-found' });
    expect(await host.getAccount()).toMatchObject({ isRevoked: false });
  } finally {
    await redirectTarget.close();
  }
});

test('a token that expires just before the upload is refreshed, and the push lands', async () => {
  const { commit } = await push(
    { 'a.txt': 'a' },
    { beforeUpload: async () => github.oauth.expireToken() },
  );
  expect(github.repos.head('demo')).toBe(commit);
});

describe('when the reply is lost', () => {
  test('a commit that landed is a success, even with another on top', async () => {
    github.interceptOnce(UPLOAD, async (serve) => (await serve()) && null);
    expect((await push({ 'a.txt': 'a' })).commit).toBe(github.repos.head('demo'));

    github.interceptOnce(UPLOAD, async (serve) => {
      await serve();
      github.repos.commit('demo', { 'theirs.txt': 't' });
      return { status: 504 };
    });
    expect((await push({ 'b.txt': 'b' })).commit).toBe(
      github.repos.git('demo', 'rev-parse', 'main^'),
    );
  });

  test('a commit that did not land is a failure', async () => {
    github.interceptOnce(UPLOAD, () => null);
    await expect(push({ 'a.txt': 'a' })).rejects.toMatchObject({ code: 'unreachable' });
    expect(github.repos.head('demo')).toBeNull();
  });

  test('the outcome is unconfirmed if GitHub cannot be asked', async () => {
    github.interceptOnce(UPLOAD, () => {
      github.interceptOnce(/info\/refs/, () => null);
      github.interceptOnce(/info\/refs/, () => ({ status: 429 }));
      return null;
    });
    await expect(push({ 'a.txt': 'a' })).rejects.toMatchObject({ code: 'unconfirmed' });
  });
});
