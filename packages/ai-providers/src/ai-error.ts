import type { AiError, AiErrorCode } from '@coilpad/contracts';

export function aiError(code: AiErrorCode): AiError {
  const error = new Error(`The AI request failed: ${code}`);
  return Object.assign(error, { name: 'AiError' as const, code });
}
