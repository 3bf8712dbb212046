import type { HttpReply } from '@coilpad/contracts';
import * as v from 'valibot';
import {
  createNotFoundError,
  hostError,
  requireSuccess,
  unreachable,
  unreadableReply,
} from './errors';

/** Long enough for the largest listing, 7 MB, on a slow connection. */
const REQUEST_TIMEOUT_MS = 60_000;

export interface Addresses {
  /** Serves sign-in and git's protocol. */
  siteAddress: string;
  apiAddress: string;
}

export const COMMON_HEADERS = {
  'User-Agent': 'Coilpad',
  // GitHub lets replies be cached for a minute, and both platforms would show a stale branch.
  'Cache-Control': 'no-cache, no-store',
};

export function restHeaders(token: string): Record<string, string> {
  return {
    ...COMMON_HEADERS,
    Accept: 'application/vnd.github+json',
    Authorization: `Bearer ${token}`,
    'X-GitHub-Api-Version': '2026-03-10',
  };
}

/** `owner/name` as part of an address. */
export function repoPath(repo: string): string {
  if (!/^[\w-]+\/(?!\.\.?$)[\w.-]+$/.test(repo)) {
    throw hostError('not-found', `“${repo}” is not the name of a repository.`);
  }
  return repo;
}

/** `finalUrl` differs from `url` if a redirect was followed. */
async function fetchWithTimeout(
  url: string,
  headers: Record<string, string>,
  json?: object,
): Promise<{ reply: HttpReply; finalUrl: string }> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(url, {
      method: json ? 'POST' : 'GET',
      headers: json ? { ...headers, 'Content-Type': 'application/json' } : headers,
      body: json && JSON.stringify(json),
      credentials: 'omit',
      signal: controller.signal,
    });
    const reply: HttpReply = { status: response.status, headers: {}, body: await response.text() };
    response.headers.forEach((value: string, name: string) => (reply.headers[name] = value));
    return { reply, finalUrl: response.url };
  } catch {
    // The cause is dropped, since a platform's error may quote the request's headers.
    throw unreachable();
  } finally {
    clearTimeout(timer);
  }
}

/** Sends a GET to `url`, or a POST if `json` is given. The caller checks the reply's status. */
export async function sendRequest(
  url: string,
  headers: Record<string, string>,
  json?: object,
): Promise<HttpReply> {
  const { reply, finalUrl } = await fetchWithTimeout(url, headers, json);
  // GitHub redirects a renamed repository, and iOS drops `Authorization` on every redirect.
  // The resulting 401 does not mean that the token is invalid.
  if (reply.status === 401 && finalUrl !== url) throw createNotFoundError();
  return reply;
}

export function readJson<Value>(reply: HttpReply, schema: v.GenericSchema<unknown, Value>): Value {
  const parsed = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), requireSuccess(reply).body);
  if (!parsed.success) throw unreadableReply();
  return parsed.output;
}

/** Ends early when the signal aborts. */
export function pause(milliseconds: number, signal?: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(finish, milliseconds);
    signal?.addEventListener('abort', finish);
    function finish(): void {
      clearTimeout(timer);
      signal?.removeEventListener('abort', finish);
      resolve();
    }
  });
}
