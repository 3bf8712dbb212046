import type { HostError, HostErrorCode, HttpReply } from '@coilpad/contracts';
import * as v from 'valibot';

/** Characters of GitHub's own explanation that fit in a notice. */
const MAX_EXPLANATION_LENGTH = 300;

export function hostError(code: HostErrorCode, message: string): HostError {
  return Object.assign(new Error(message), { code });
}

export function hasCode(error: unknown, code: HostErrorCode): boolean {
  return error instanceof Error && 'code' in error && error.code === code;
}

export function signedOut(): HostError {
  return hostError('signed-out', 'Coilpad is not connected to GitHub.');
}

export function unreachable(): HostError {
  return hostError(
    'unreachable',
    'GitHub could not be reached. Check the connection and try again.',
  );
}

export function unreadableReply(): HostError {
  return hostError('unreachable', 'The reply from GitHub could not be read. Try again.');
}

export function createNotFoundError(): HostError {
  return hostError(
    'not-found',
    'GitHub cannot find this repository. It may have been renamed or deleted, or this account may not have access.',
  );
}

export function branchMoved(): HostError {
  return hostError('moved', 'Remote has new commits');
}

const errorBody = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    message: v.string(),
    errors: v.fallback(v.array(v.object({ message: v.optional(v.string()) })), []),
  }),
);

/** REST calls explain themselves in JSON, and git's endpoints in plain text. */
function explanationOf({ body, headers }: HttpReply): string {
  const parsed = v.safeParse(errorBody, body);
  if (parsed.success) return parsed.output.errors[0]?.message ?? parsed.output.message;
  return headers['content-type']?.startsWith('text/plain') ? body.trim() : '';
}

function rateLimited({ headers }: HttpReply): HostError {
  const untilReset = Number(headers['x-ratelimit-reset']) - Date.now() / 1000;
  const seconds =
    Number(headers['retry-after']) || (headers['x-ratelimit-remaining'] === '0' && untilReset) || 0;
  const wait = seconds > 60 ? `${Math.ceil(seconds / 60)} minutes` : 'a minute';
  return hostError('rate-limited', `GitHub’s rate limit was reached. Try again in ${wait}.`);
}

function createReplyError(reply: HttpReply): HostError {
  const { status, headers } = reply;
  const explanation = explanationOf(reply).slice(0, MAX_EXPLANATION_LENGTH);
  const isThrottled =
    'retry-after' in headers ||
    headers['x-ratelimit-remaining'] === '0' ||
    /rate limit/i.test(explanation);
  if (status === 429 || (status === 403 && isThrottled)) return rateLimited(reply);
  if (status === 404) return createNotFoundError();
  if (status >= 500) {
    return hostError('unreachable', `GitHub is having trouble (error ${status}). Try again soon.`);
  }
  return hostError('refused', `GitHub refused: ${explanation || `error ${status}`}`);
}

export function requireSuccess(reply: HttpReply): HttpReply {
  if (reply.status < 200 || reply.status > 299) throw createReplyError(reply);
  return reply;
}
