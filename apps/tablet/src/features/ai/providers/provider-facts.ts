import type { AiProviderId, CloudProviderId } from '@coilpad/contracts';

export const CLOUD_PROVIDERS = ['openai', 'anthropic', 'gemini', 'deepseek'] as const;
export const ALL_PROVIDERS = [...CLOUD_PROVIDERS, 'ondevice'] as const;

export const PROVIDER_NAMES: Record<AiProviderId, string> = {
  openai: 'OpenAI',
  anthropic: 'Anthropic',
  gemini: 'Gemini',
  deepseek: 'DeepSeek',
  ondevice: 'On-device',
};

/** Who receives a request, and what becomes of it there. */
export const RECIPIENTS: Record<CloudProviderId, { company: string; keeping: string }> = {
  openai: {
    company: 'OpenAI',
    keeping:
      'Coilpad asks OpenAI not to store requests. OpenAI may still keep them to check for abuse.',
  },
  anthropic: {
    company: 'Anthropic',
    keeping: 'Anthropic may keep requests for 30 days, and longer if they are flagged.',
  },
  gemini: {
    company: 'Google',
    keeping:
      'Coilpad asks Google not to store requests. With a free key, Google may still train on them.',
  },
  deepseek: {
    company: 'DeepSeek',
    keeping: 'DeepSeek stores requests in China, and may train on them.',
  },
};
