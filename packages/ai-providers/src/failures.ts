import type { AiErrorCode } from '@coilpad/contracts';
import * as v from 'valibot';

const label = v.fallback(v.string(), '');

/** The fields of all four providers' error objects. Any may be missing or null. */
const fields = v.object({
  type: label,
  code: v.fallback(v.union([v.string(), v.number()]), ''),
  status: label,
  message: label,
  param: label,
  details: v.fallback(
    v.union([v.array(v.object({ reason: label })), v.object({ error_code: label })]),
    [],
  ),
});

const errorBody = v.pipe(v.string(), v.parseJson(), v.object({ error: v.looseObject({}) }));

/** A provider's error. It never leaves this package, because `message` can hold the whole key. */
export interface Failure {
  httpStatus: number;
  /** Every machine-readable name that the error carries. */
  labels: string[];
  message: string;
}

export function readFailure(error: unknown, httpStatus = 200): Failure {
  const parsed = v.safeParse(fields, error);
  if (!parsed.success) return { httpStatus, labels: [], message: '' };
  const { type, code, status, message, param, details } = parsed.output;
  const reasons = Array.isArray(details) ? details.map((it) => it.reason) : [details.error_code];
  // After HTTP 200, Gemini and DeepSeek report the status in `code`, as a number or a string.
  const isStatusInCode = httpStatus === 200 && /^[45]\d\d$/.test(String(code));
  return {
    httpStatus: isStatusInCode ? Number(code) : httpStatus,
    labels: [type, String(code), status, ...reasons],
    message: `${param} ${message}`,
  };
}

/** The `error` member of a JSON body, or undefined when the text is anything else. */
export function errorIn(body: string): object | undefined {
  const parsed = v.safeParse(errorBody, body);
  return parsed.success ? parsed.output.error : undefined;
}

interface Rule {
  code: AiErrorCode;
  statuses?: number[];
  label?: RegExp;
  message?: RegExp;
}

/** The first match wins. Causes that hide behind another's status, such as a 429, come first. */
const RULES: Rule[] = [
  { code: 'models-hidden', message: /api\.model\.read/ },
  { code: 'forbidden', message: /missing scopes/i },
  {
    code: 'key-rejected',
    statuses: [401],
    label: /^(invalid_api_key|authentication_error|API_KEY_\w+|CONSUMER_SUSPENDED)$/,
    message: /API key was reported as leaked/i,
  },
  {
    code: 'no-credit',
    statuses: [402],
    label:
      /^(insufficient_quota|credit_balance_exhausted|billing_error|linked_billing_required)$|_spend_limit_/,
    message: /credit balance|API usage limits|spend(ing)? (limit|cap)/i,
  },
  { code: 'rate-limit', statuses: [429], label: /^rate_limit/ },
  {
    code: 'unknown-model',
    statuses: [404],
    label: /^(model_not_found|not_found_error)$/,
    message: /model not exist|supported API model names|unexpected model name/i,
  },
  {
    code: 'too-large',
    statuses: [413],
    label: /^(context_length_exceeded|request_too_large)$/,
    message: /prompt is too long|maximum context length|exceeds the maximum number of tokens/i,
  },
  { code: 'refused', label: /^(invalid_prompt|content_filter)$|_policy(_violation)?$/ },
  {
    code: 'overloaded',
    statuses: [503, 529],
    label: /overloaded|^service_unavailable|^UNAVAILABLE$/,
  },
  { code: 'timeout', statuses: [408, 504], label: /^timeout(_error)?$/ },
  {
    code: 'forbidden',
    statuses: [403],
    label: /^(permission_error|organization_on_hold|data_residency_mismatch|FAILED_PRECONDITION)$/,
  },
  { code: 'bad-request', statuses: [400, 422], label: /^invalid_request_error$/ },
];

export function classify({ httpStatus, labels, message }: Failure): AiErrorCode {
  const match = RULES.find(
    (rule) =>
      rule.statuses?.includes(httpStatus) ||
      labels.some((name) => rule.label?.test(name)) ||
      rule.message?.test(message),
  );
  return match?.code ?? 'provider-fault';
}

/** Whether the request failed only because this model or account cannot report its reasoning. */
export function objectsToReasoning(failure: Failure): boolean {
  return classify(failure) === 'bad-request' && /reasoning|thinking|thought/i.test(failure.message);
}
