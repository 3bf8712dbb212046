import type { RepoHost, SecretStore } from '@coilpad/contracts';
import { inspect } from 'node:util';
import { createMemoryFiles, createMemorySecrets } from '../../../test/fakes/services';
import { createLoopbackHost, signIn } from '../../../test/servers/github/client';
import { TOKEN_PREFIX } from '../../../test/servers/github/oauth';
import { json } from '../../../test/servers/github/reply';
import { startGitHubServer, type GitHubServer } from '../../../test/servers/github/server';

const TOKEN_CALL = /access_token/;

let github: GitHubServer;
let secrets: SecretStore;
let host: RepoHost;

const launch = (settings = {}) =>
  createLoopbackHost({ ...github.settings, ...settings }, { files: createMemoryFiles(), secrets });
const tokenCalls = () => github.requests.filter(({ line }) => TOKEN_CALL.test(line)).length;

beforeEach(async () => {
  github = await startGitHubServer();
  secrets = createMemorySecrets();
  host = launch();
});
afterEach(() => github.close());

test('the sign-in polls through waiting, slowing down and a dropped connection', async () => {
  github.interceptOnce(TOKEN_CALL, () => null);
  github.oauth.pollErrors = ['authorization_pending', 'slow_down'];
  const account = await signIn(host);
  expect(tokenCalls()).toBe(4);
  expect(account).toMatchObject({ login: 'test-user', name: 'Test User' });
  expect(await launch().getAccount()).toEqual(account);
});

test.each([
  ['access_denied', /declined/],
  ['expired_token', /expired/],
  ['device_flow_disabled', /switched off/],
])('the sign-in stops at %s', async (error, message) => {
  github.oauth.pollErrors = [error];
  await expect(signIn(host)).rejects.toThrow(message);
  expect(await host.getAccount()).toBeNull();
});

test('a build with no client id says so without calling GitHub', async () => {
  await expect(signIn(launch({ clientId: '' }))).rejects.toThrow(/no GitHub client id/);
  expect(github.requests).toEqual([]);
});

test('calls that meet an expired token share one refresh', async () => {
  await signIn(host);
  github.oauth.expireToken();
  expect(await Promise.all([host.listRepos(), host.listRepos(), host.listRepos()])).toEqual([
    [],
    [],
    [],
  ]);
  expect(tokenCalls()).toBe(2);
});

test('a token near its end is refreshed before it is used', async () => {
  github.oauth.tokenLifetimeSeconds = 30;
  await signIn(host);
  github.requests.length = 0;
  await host.listRepos();
  expect(github.requests.map(({ line }) => TOKEN_CALL.test(line))).toEqual([true, false]);
});

test('a refresh that cannot reach GitHub keeps the account', async () => {
  await signIn(host);
  github.oauth.expireToken();
  github.interceptOnce(TOKEN_CALL, () => null);
  await expect(host.listRepos()).rejects.toMatchObject({ code: 'unreachable' });
  expect(await host.listRepos()).toEqual([]);
});

test('a revoked token is dropped, shows nowhere, and can be replaced', async () => {
  const account = await signIn(host);
  github.oauth.revoke();
  const error = await host.listRepos().catch((thrown) => thrown);
  expect(error.code).toBe('signed-out');
  expect(await host.getAccount()).toEqual({ ...account, isRevoked: true });
  expect(
    inspect([error, account, github.requests, await secrets.get('github')], { depth: 9 }),
  ).not.toContain(TOKEN_PREFIX);
  await signIn(host);
  expect(await host.listRepos()).toEqual([]);
});

test.each([
  [
    403,
    { 'x-ratelimit-remaining': '0', 'x-ratelimit-reset': `${Date.now() / 1000 + 3000}` },
    '',
    /\d\d minutes/,
  ],
  [429, { 'retry-after': '120' }, '', /2 minutes/],
  [403, {}, 'You have exceeded a secondary rate limit.', /in a minute/],
  [403, {}, 'Resource protected by organization SAML enforcement.', /SAML/],
  [502, {}, '', /having trouble/],
  [200, {}, 'Not a list', /could not be read/],
])(
  'a %i reply is explained and does not sign the user out (%#)',
  async (status, headers, message, shown) => {
    await signIn(host);
    github.interceptOnce(/repos/, () => json({ message }, status, headers));
    await expect(host.listRepos()).rejects.toThrow(shown);
    expect(await host.listRepos()).toEqual([]);
  },
);

test('lists every page of repositories', async () => {
  await signIn(host);
  for (let index = 0; index < 250; index += 1) github.repos.create(`repo-${index}`);
  expect(await host.listRepos()).toHaveLength(250);
});

test.each(['test-user/..', 'test-user/a?b', 'a/b/c'])(
  '%s never becomes part of an address',
  async (name) => {
    await signIn(host);
    github.requests.length = 0;
    await expect(host.getRepo(name)).rejects.toMatchObject({ code: 'not-found' });
    expect(github.requests).toEqual([]);
  },
);
