import * as v from 'valibot';
import { aiError } from '../ai-error';
import { type Dialect, expectShape, readObject } from '../dialect';
import { INSTRUCTIONS } from '../messages';

const part = v.object({ text: v.optional(v.string(), ''), thought: v.optional(v.boolean()) });
const candidate = v.object({
  content: v.optional(v.object({ parts: v.optional(v.array(part)) })),
  finishReason: v.optional(v.string()),
});
const chunk = v.object({
  candidates: v.optional(v.array(candidate), []),
  promptFeedback: v.optional(v.object({ blockReason: v.optional(v.string()) })),
});
const modelPage = v.object({
  models: v.array(
    v.object({ name: v.string(), supportedGenerationMethods: v.optional(v.array(v.string()), []) }),
  ),
  nextPageToken: v.optional(v.string()),
});

const REFUSALS = [
  'BLOCKLIST',
  'ESCALATION',
  'MODEL_ARMOR',
  'PROHIBITED_CONTENT',
  'PUP_LIMITED_DISABLED',
  'RECITATION',
  'SAFETY',
  'SPII',
];

function hasFinished(finishReason: string): boolean {
  switch (finishReason) {
    case 'STOP':
      return true;
    case 'MAX_TOKENS':
    case 'CONTINUATION':
      return false;
    case 'LANGUAGE':
      throw aiError('unsupported-language');
    default:
      throw aiError(REFUSALS.includes(finishReason) ? 'refused' : 'bad-reply');
  }
}

const bareName = (model: string): string => model.replace(/^models\//, '');

export const gemini: Dialect = {
  address: 'https://generativelanguage.googleapis.com/v1',
  defaultModel: 'gemini-4-hydrogen',
  headers: (key) => ({ 'x-goog-api-key': key }),

  ask: ({ model, messages, reasoning }) => ({
    path: `/models/${encodeURIComponent(bareName(model))}:streamGenerateContent?alt=sse`,
    body: {
      systemInstruction: { parts: [{ text: INSTRUCTIONS }] },
      contents: messages.map(({ role, content }) => ({
        role: role === 'assistant' ? 'model' : 'user',
        parts: [{ text: content }],
      })),
      store: false,
      ...(reasoning && { generationConfig: { thinkingConfig: { includeThoughts: true } } }),
    },
  }),

  readEvent(data) {
    const { candidates, promptFeedback } = expectShape(chunk, readObject(data));
    if (promptFeedback?.blockReason) throw aiError('refused');
    const { content, finishReason } = candidates[0] ?? {};
    const text = content?.parts?.map((it) => (it.thought ? '' : it.text)).join('');
    return finishReason ? { text, complete: hasFinished(finishReason), last: true } : { text };
  },

  readModels(body) {
    const { models, nextPageToken } = expectShape(modelPage, readObject(body));
    return {
      models: models
        .filter((model) => model.supportedGenerationMethods.includes('generateContent'))
        .map((model) => bareName(model.name)),
      nextQuery: nextPageToken ? `pageToken=${encodeURIComponent(nextPageToken)}` : undefined,
    };
  },
};
