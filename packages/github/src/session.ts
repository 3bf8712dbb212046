import type { HostAccount, HttpReply, RepoHost, SecretStore } from '@coilpad/contracts';
import * as v from 'valibot';
import { signedOut } from './errors';
import { readJson, restHeaders, sendRequest, type Addresses } from './http';
import { authorizeDevice, refreshTokens, throwIfCancelled, type OAuthApp } from './oauth';
import type { Author } from './objects';

const SECRET_NAME = 'github';

/** A token this close to its end is refreshed first, so that it outlasts an upload. */
const REFRESH_MARGIN_MS = 10 * 60_000;

const storedSession = v.object({
  version: v.literal(1),
  user: v.object({ id: v.number(), login: v.string(), name: v.nullable(v.string()) }),
  connectedAt: v.number(),
  /** Null once GitHub has refused them. */
  tokens: v.nullable(
    v.object({
      access: v.string(),
      refresh: v.nullable(v.string()),
      expiresAt: v.nullable(v.number()),
    }),
  ),
});

type StoredSession = v.InferOutput<typeof storedSession>;

export interface Session extends Pick<RepoHost, 'getAccount' | 'signIn' | 'signOut'> {
  getAuthor(): Promise<Author>;
  /** Makes a request with a live token, and once more with a fresh one if it is refused. */
  authorize(request: (token: string) => Promise<HttpReply>): Promise<HttpReply>;
}

function accountOf({ user, connectedAt, tokens }: StoredSession): HostAccount {
  return { login: user.login, name: user.name, connectedAt, isRevoked: tokens === null };
}

/** The account and its tokens, which are kept in the keychain and nowhere else. */
export function createSession(app: OAuthApp & Addresses, secrets: SecretStore): Session {
  let lastChange: Promise<unknown> = Promise.resolve();

  async function load(): Promise<StoredSession | null> {
    const text = await secrets.get(SECRET_NAME);
    const parsed = v.safeParse(v.pipe(v.string(), v.parseJson(), storedSession), text);
    return parsed.success ? parsed.output : null;
  }

  /** Changes run in turn, since a refresh token works once and must not undo a sign-out. */
  function change<Next extends StoredSession | null>(
    next: (current: StoredSession | null) => Next | Promise<Next>,
  ): Promise<Next> {
    const result = lastChange.then(async () => {
      const current = await load();
      const changed = await next(current);
      if (changed === null) await secrets.remove(SECRET_NAME);
      else if (changed !== current) await secrets.set(SECRET_NAME, JSON.stringify(changed));
      return changed;
    });
    lastChange = result.catch(() => undefined);
    return result;
  }

  async function replaceToken(stale: string): Promise<string> {
    const session = await change(async (current) => {
      if (current?.tokens?.access !== stale) return current;
      const { refresh } = current.tokens;
      return { ...current, tokens: refresh === null ? null : await refreshTokens(app, refresh) };
    });
    if (!session?.tokens) throw signedOut();
    return session.tokens.access;
  }

  async function liveToken(): Promise<string> {
    const tokens = (await load())?.tokens;
    if (!tokens) throw signedOut();
    const isEnding = (tokens.expiresAt ?? Infinity) - Date.now() < REFRESH_MARGIN_MS;
    return isEnding ? replaceToken(tokens.access) : tokens.access;
  }

  return {
    async getAccount() {
      const session = await load();
      return session && accountOf(session);
    },
    async signIn(onCode, signal) {
      const tokens = await authorizeDevice(app, onCode, signal);
      const reply = await sendRequest(`${app.apiAddress}/user`, restHeaders(tokens.access));
      const user = readJson(reply, storedSession.entries.user);
      throwIfCancelled(signal);
      const session: StoredSession = { version: 1, user, connectedAt: Date.now(), tokens };
      return accountOf(await change(() => session));
    },
    async signOut() {
      await change(() => null);
    },
    async getAuthor() {
      const user = (await load())?.user;
      if (!user) throw signedOut();
      // This address links commits to the account without publishing a real one.
      const email = `${user.id}+${user.login}@users.noreply.github.com`;
      return { name: user.name?.replace(/[<>\p{Cc}]/gu, '').trim() || user.login, email };
    },
    async authorize(request) {
      const token = await liveToken();
      const reply = await request(token);
      if (reply.status !== 401) return reply;
      const fresh = await replaceToken(token);
      const retried = await request(fresh);
      if (retried.status !== 401) return retried;
      await change((current) =>
        current?.tokens?.access === fresh ? { ...current, tokens: null } : current,
      );
      throw signedOut();
    },
  };
}
