import type { AiError, AiErrorCode, AiProviderId } from '@coilpad/contracts';
import { describeError } from '../../services';

export interface Failure {
  message: string;
  /** Whether the cure lies in Settings. */
  inSettings: boolean;
}

const MESSAGES: Record<AiErrorCode, string> = {
  'key-rejected': 'Key rejected, check Settings',
  forbidden: 'The provider does not allow this for your key, model or region.',
  'models-hidden': 'This key may not list models, but may still generate. Type a model’s name.',
  'rate-limit': 'Provider rate limit',
  'no-credit': 'Your account with the provider is out of credit, or has reached its spend limit.',
  'unknown-model': 'The provider does not know this model. Choose another.',
  overloaded: 'The provider is overloaded. Try again in a moment.',
  'provider-fault': 'The provider had a fault of its own. Try again in a moment.',
  'bad-request': 'The provider could not use this request. Try another model.',
  'too-large': 'This is too much text for the model. Leave the file out, or start a new chat.',
  refused: 'The model declined to answer. Try wording it differently.',
  empty: 'The model sent an empty reply.',
  'broken-stream': 'The connection broke before the reply was complete.',
  'bad-reply': 'The provider’s reply could not be understood.',
  network: 'The provider could not be reached. Check your connection.',
  timeout: 'The model took too long to answer.',
  cancelled: 'Stopped.',
  unavailable: 'On-device AI is not ready on this tablet.',
  'unsupported-language': 'The model does not support this language.',
};

const ON_DEVICE_MESSAGES: Partial<Record<AiErrorCode, string>> = {
  'too-large':
    'This is too large for the on-device model, which reads about 200 lines. Leave the file out, or use another provider.',
  overloaded: 'The on-device model is busy, or has reached its limit for now. Try again later.',
  'provider-fault': 'The on-device model failed. Try again.',
};

export function aiErrorCode(error: unknown): AiErrorCode | null {
  return error instanceof Error && error.name === 'AiError' ? (error as AiError).code : null;
}

export function describeFailure(error: unknown, provider: AiProviderId): Failure {
  const code = aiErrorCode(error);
  if (!code) return { message: describeError(error), inSettings: false };
  const message = (provider === 'ondevice' && ON_DEVICE_MESSAGES[code]) || MESSAGES[code];
  return { message, inSettings: code === 'key-rejected' };
}
