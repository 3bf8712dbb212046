import { json, type Reply } from './reply';

export const CLIENT_ID = 'test-client';
export const USER_CODE = 'WXYZ-1234';

/** Every token starts with this, so that a test can look for one that leaked. */
export const TOKEN_PREFIX = 'test-token-';

/** The device flow, with tokens that each refresh once. */
export function createOAuth() {
  let issued = 0;
  let access: string | null = null;
  let refresh: string | null = null;

  const oauth = {
    /** What the next polls answer. Once these run out, the code is approved. */
    pollErrors: [] as string[],
    /** Keeps the code waiting for as long as it is set. */
    isWaiting: false,
    tokenLifetimeSeconds: 8 * 3600,
    expireToken: () => void (access = null),
    revoke: () => void (access = refresh = null),
    accepts: (token: string | undefined) => token === access,

    answer(url: URL, fields: Record<string, string>): Reply {
      if (fields.client_id !== CLIENT_ID) return json({ error: 'incorrect_client_credentials' });
      if (url.pathname === '/login/device/code') {
        return json({
          device_code: 'device-code',
          user_code: USER_CODE,
          verification_uri: `${url.origin}/login/device`,
          expires_in: 900,
          interval: 0.02,
        });
      }
      if (fields.grant_type === 'refresh_token') {
        if (fields.refresh_token !== refresh) return json({ error: 'bad_refresh_token' });
      } else {
        if (fields.device_code !== 'device-code') return json({ error: 'incorrect_device_code' });
        const error = oauth.isWaiting ? 'authorization_pending' : oauth.pollErrors.shift();
        if (error) return json(error === 'slow_down' ? { error, interval: 0.2 } : { error });
      }
      issued += 1;
      access = `${TOKEN_PREFIX}access-${issued}`;
      refresh = `${TOKEN_PREFIX}refresh-${issued}`;
      return json({
        access_token: access,
        refresh_token: refresh,
        expires_in: oauth.tokenLifetimeSeconds,
        token_type: 'bearer',
        scope: 'repo,workflow',
      });
    },
  };
  return oauth;
}
