import type { AiErrorCode, CloudProviderId } from '@coilpad/contracts';
import { data, event, STREAMS, wholeStream } from './streams';

export interface Answer {
  status?: number;
  body: string;
  /** Cuts the connection after the body, where a server would end it. */
  drop?: boolean;
}

type Row = [name: string, code: AiErrorCode, answer: Answer];

const json = (status: number, body: object): Answer => ({
  status,
  body: JSON.stringify(body, null, 2),
});
const openai = (status: number, type: string, code: string | null, message = 'Failed.') =>
  json(status, { error: { message, type, param: null, code } });
const anthropic = (status: number, type: string, message = 'Failed.', details?: object) =>
  json(status, { type: 'error', error: { type, message, details } });
const gemini = (code: number, status: string, message = 'Failed.', reason?: string) =>
  json(code, {
    error: { code, status, message, details: reason && [{ reason }, { locale: 'en' }] },
  });

const INVALID = 'invalid_request_error';

/** The first row of each provider is its answer to an unknown key. */
const OWN_ROWS: Record<CloudProviderId, (key: string) => Row[]> = {
  // prettier-ignore
  openai: (key) => [
    ['a bad key, partly echoed', 'key-rejected', openai(401, INVALID, 'invalid_api_key', `Incorrect API key provided: ${key.slice(0, 8)}****${key.slice(-4)}.`)],
    ['no credit, as a 429', 'no-credit', openai(429, 'insufficient_quota', 'credit_balance_exhausted')],
    ['a spend limit', 'no-credit', openai(429, 'insufficient_quota', 'project_spend_limit_exceeded')],
    ['a rate limit', 'rate-limit', openai(429, 'tokens', 'rate_limit_exceeded')],
    ['overload', 'overloaded', openai(503, 'server_error', 'server_is_overloaded')],
    ['an unknown model', 'unknown-model', openai(400, INVALID, 'model_not_found')],
    ['too much input', 'too-large', openai(400, INVALID, 'context_length_exceeded')],
    ['a barred region', 'forbidden', openai(403, 'request_forbidden', 'unsupported_country_region_territory')],
    ['a flat error event', 'rate-limit', { body: event('error', { code: 'rate_limit_exceeded', message: 'Slow down.', param: null }) }],
    ['a nested error event', 'no-credit', { body: STREAMS.openai.opening + event('error', { error: { type: 'insufficient_quota', code: 'insufficient_quota' } }) }],
    ['response.failed', 'provider-fault', { body: event('response.failed', { response: { error: { code: 'server_error', message: 'Failed.' } } }) }],
    ['a data residency mismatch', 'forbidden', { body: event('response.failed', { response: { error: { code: 'data_residency_mismatch', message: 'Failed.' } } }) }],
    ['a refusal part', 'refused', { body: event('response.refusal.delta', { delta: 'No.' }) + STREAMS.openai.ending() }],
    ['the content filter', 'refused', { body: wholeStream('openai', ['So'], 'content_filter') }],
  ],
  // prettier-ignore
  anthropic: () => [
    ['a bad key', 'key-rejected', anthropic(401, 'authentication_error')],
    ['no credit, as a 400', 'no-credit', anthropic(400, INVALID, 'Your credit balance is too low to access the Anthropic API.')],
    ['a billing error', 'no-credit', anthropic(402, 'billing_error')],
    ['a spend cap, as a 400', 'no-credit', anthropic(400, INVALID, 'You have reached your specified API usage limits.')],
    ['a spend cap, as a 429', 'no-credit', anthropic(429, 'rate_limit_error', 'Failed.', { error_code: 'enforced_spend_limit_reached' })],
    ['missing billing', 'no-credit', anthropic(403, 'permission_error', 'Failed.', { error_code: 'linked_billing_required' })],
    ['an organization on hold', 'forbidden', anthropic(400, INVALID, 'Failed.', { error_code: 'organization_on_hold' })],
    ['a rate limit', 'rate-limit', anthropic(429, 'rate_limit_error')],
    ['overload', 'overloaded', anthropic(529, 'overloaded_error')],
    ['an unknown model', 'unknown-model', anthropic(404, 'not_found_error', 'model: claude-0')],
    ['too much input', 'too-large', anthropic(400, INVALID, 'prompt is too long: 1200000 tokens')],
    ['an error event', 'overloaded', { body: event('error', { error: { type: 'overloaded_error', message: 'Overloaded' } }) }],
    ['a refusal', 'refused', { body: wholeStream('anthropic', [], 'refusal') }],
    ['an unknown stop reason', 'bad-reply', { body: wholeStream('anthropic', ['So'], 'new_reason') }],
    ['a stop with no reason', 'broken-stream', { body: STREAMS.anthropic.text('So') + event('message_stop') }],
  ],
  // prettier-ignore
  gemini: (key) => [
    ['a bad key, as a 400', 'key-rejected', gemini(400, 'INVALID_ARGUMENT', 'API key not valid.', 'API_KEY_INVALID')],
    ['a bad key, as a 401', 'key-rejected', gemini(401, 'UNAUTHENTICATED')],
    ['a suspended key, echoed whole', 'key-rejected', gemini(403, 'PERMISSION_DENIED', `Consumer 'api_key:${key}' has been suspended.`, 'CONSUMER_SUSPENDED')],
    ['no credit', 'no-credit', gemini(402, 'RESOURCE_EXHAUSTED')],
    ['a quota', 'rate-limit', gemini(429, 'RESOURCE_EXHAUSTED', 'You exceeded your current quota, please check your plan and billing details.')],
    ['overload', 'overloaded', gemini(503, 'UNAVAILABLE')],
    ['an unknown model', 'unknown-model', gemini(404, 'NOT_FOUND')],
    ['too much input', 'too-large', gemini(400, 'INVALID_ARGUMENT', 'The input token count exceeds the maximum number of tokens allowed.')],
    ['a barred region', 'forbidden', gemini(400, 'FAILED_PRECONDITION')],
    ['a malformed request', 'bad-request', gemini(400, 'INVALID_ARGUMENT')],
    ['an error event', 'rate-limit', { body: data({ error: { code: 429, status: 'RESOURCE_EXHAUSTED' } }) }],
    ['an error without data:', 'overloaded', { body: STREAMS.gemini.text('So') + gemini(503, 'UNAVAILABLE').body }],
    ['a blocked prompt', 'refused', { body: data({ promptFeedback: { blockReason: 'PROHIBITED_CONTENT' } }) }],
    ['SAFETY', 'refused', { body: wholeStream('gemini', [], 'SAFETY') }],
    ['RECITATION', 'refused', { body: wholeStream('gemini', ['So'], 'RECITATION') }],
    ['LANGUAGE', 'unsupported-language', { body: wholeStream('gemini', [], 'LANGUAGE') }],
    ['an unknown finish reason', 'bad-reply', { body: wholeStream('gemini', ['So'], 'NEW_REASON') }],
  ],
  // prettier-ignore
  deepseek: (key) => [
    ['a bad key, partly echoed', 'key-rejected', openai(401, 'authentication_error', INVALID, `Your api key: ****${key.slice(-4)} is invalid`)],
    ['no credit', 'no-credit', openai(402, 'unknown_error', INVALID, 'Insufficient Balance')],
    ['a rate limit', 'rate-limit', openai(429, 'rate_limit_error', null)],
    ['overload', 'overloaded', openai(503, 'service_unavailable_error', null)],
    ['an unknown model', 'unknown-model', openai(400, INVALID, INVALID, 'Model Not Exist')],
    ['too much input', 'too-large', openai(400, INVALID, INVALID, "This model's maximum context length is 131072 tokens.")],
    ['an error chunk', 'provider-fault', { body: data({ error: { type: 'internal_error', message: 'Failed.' } }) }],
    ['an error chunk with a status string', 'rate-limit', { body: data({ error: { code: '429', message: 'Failed.' } }) }],
    ['a service_unavailable chunk', 'overloaded', { body: data({ error: { type: 'service_unavailable', message: 'Failed.' } }) }],
    ['a timeout chunk', 'timeout', { body: data({ error: { code: 'timeout', message: 'Failed.' } }) }],
    ['a lack of resources', 'overloaded', { body: wholeStream('deepseek', ['So'], 'insufficient_system_resource') }],
    ['the content filter', 'refused', { body: wholeStream('deepseek', [], 'content_filter') }],
    ['an unknown finish reason', 'bad-reply', { body: wholeStream('deepseek', ['So'], 'new_reason') }],
    ['[DONE] with no finish reason', 'broken-stream', { body: `${STREAMS.deepseek.text('So')}data: [DONE]\n\n` }],
  ],
};

/** Every way a provider is known to fail a request made with `key`, and what it should mean. */
export function failureRows(provider: CloudProviderId, key: string): Row[] {
  const begun = STREAMS[provider].opening + STREAMS[provider].text('So');
  return [
    ...OWN_ROWS[provider](key),
    ['a reply that is all reasoning', 'empty', { body: wholeStream(provider, ['\n']) }],
    ['a stream with no end marker', 'broken-stream', { body: begun }],
    ['a dropped connection', 'broken-stream', { body: begun, drop: true }],
    ['an event that is not JSON', 'bad-reply', { body: `data: {"key": ${key}\n\n` }],
    ["a gateway's page", 'provider-fault', { status: 502, body: '<h1>Bad Gateway</h1>' }],
  ];
}

/** What a provider says when the model, or the account, cannot report its reasoning. */
export const NO_REASONING = {
  openai: openai(400, INVALID, 'unsupported_parameter', "Unsupported: 'reasoning.summary'."),
  anthropic: anthropic(400, INVALID, 'adaptive thinking is not supported on this model'),
  gemini: gemini(400, 'INVALID_ARGUMENT', 'Thinking is not enabled for this model.'),
};

export const MODELS_HIDDEN = openai(403, INVALID, null, 'Missing scopes: api.model.read.');
