import type { HostError, SignInCode } from '@coilpad/contracts';
import * as v from 'valibot';
import { hasCode, hostError } from './errors';
import { COMMON_HEADERS, pause, readJson, sendRequest } from './http';

/** Without `workflow`, GitHub refuses a push that touches `.github/workflows`. */
const SCOPES = 'repo workflow';

/** What RFC 8628 adds to the polling interval on `slow_down`. */
const SLOW_DOWN_SECONDS = 5;

export interface OAuthApp {
  clientId: string;
  siteAddress: string;
}

export interface Tokens {
  access: string;
  /** This and `expiresAt` are null for a token that does not expire. */
  refresh: string | null;
  expiresAt: number | null;
}

const failure = v.object({ error: v.string(), interval: v.optional(v.number()) });

const deviceCode = v.object({
  device_code: v.string(),
  user_code: v.string(),
  verification_uri: v.string(),
  expires_in: v.number(),
  interval: v.number(),
});

const grant = v.pipe(
  v.object({
    access_token: v.string(),
    refresh_token: v.optional(v.string()),
    expires_in: v.optional(v.number()),
  }),
  v.transform((reply): Tokens => ({
    access: reply.access_token,
    refresh: reply.refresh_token ?? null,
    expiresAt: reply.expires_in === undefined ? null : Date.now() + reply.expires_in * 1000,
  })),
);

/** GitHub reports most failures here as an `error` in a reply whose status is 200. */
async function post<Value>(
  app: OAuthApp,
  path: string,
  fields: Record<string, string>,
  schema: v.GenericSchema<unknown, Value>,
): Promise<Value | v.InferOutput<typeof failure>> {
  const reply = await sendRequest(
    `${app.siteAddress}/login/${path}`,
    { ...COMMON_HEADERS, Accept: 'application/json' },
    { client_id: app.clientId, ...fields },
  );
  const failed = v.safeParse(v.pipe(v.string(), v.parseJson(), failure), reply.body);
  const isPassing = reply.status === 429 || reply.status >= 500;
  return failed.success && !isPassing ? failed.output : readJson(reply, schema);
}

function signInError(error: string): HostError {
  switch (error) {
    case 'expired_token':
    case 'token_expired':
      return hostError('refused', 'The code expired. Connect again for a new one.');
    case 'access_denied':
      return hostError('refused', 'The sign-in was declined on GitHub.');
    case 'device_flow_disabled':
      return hostError('refused', 'Device flow is switched off for this build’s GitHub app.');
    default:
      return hostError('refused', `GitHub refused the sign-in (${error}).`);
  }
}

export function throwIfCancelled(signal: AbortSignal): void {
  if (signal.aborted) throw hostError('cancelled', 'The sign-in was cancelled.');
}

/** The device flow, which is the only one that needs no client secret. */
export async function authorizeDevice(
  app: OAuthApp,
  onCode: (code: SignInCode) => void,
  signal: AbortSignal,
): Promise<Tokens> {
  if (app.clientId === '') {
    throw hostError('refused', 'This build cannot connect to GitHub: it has no GitHub client id.');
  }
  const start = await post(app, 'device/code', { scope: SCOPES }, deviceCode);
  if ('error' in start) throw signInError(start.error);
  throwIfCancelled(signal);
  onCode({ code: start.user_code, address: start.verification_uri });

  const fields = {
    device_code: start.device_code,
    grant_type: 'urn:ietf:params:oauth:grant-type:device_code',
  };
  const deadline = Date.now() + start.expires_in * 1000;
  let { interval } = start;
  while (Date.now() < deadline) {
    await pause(interval * 1000, signal);
    throwIfCancelled(signal);
    const reply = await post(app, 'oauth/access_token', fields, grant).catch((error: unknown) => {
      // The system drops the app's connections while the user is in the browser.
      if (hasCode(error, 'unreachable')) return null;
      throw error;
    });
    throwIfCancelled(signal);
    if (reply === null) continue;
    if (!('error' in reply)) return reply;
    if (reply.error === 'slow_down') interval = reply.interval ?? interval + SLOW_DOWN_SECONDS;
    else if (reply.error !== 'authorization_pending') throw signInError(reply.error);
  }
  throw signInError('expired_token');
}

/** Ends both old tokens. Null if GitHub no longer accepts the refresh token. */
export async function refreshTokens(app: OAuthApp, refreshToken: string): Promise<Tokens | null> {
  const fields = { grant_type: 'refresh_token', refresh_token: refreshToken };
  const reply = await post(app, 'oauth/access_token', fields, grant);
  return 'error' in reply ? null : reply;
}
