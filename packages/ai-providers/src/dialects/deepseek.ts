import * as v from 'valibot';
import { aiError } from '../ai-error';
import { type Dialect, expectShape, readIdPage, readObject } from '../dialect';
import { INSTRUCTIONS } from '../messages';

const text = v.nullish(v.string());
const choice = v.object({
  delta: v.nullish(v.object({ content: text, reasoning_content: text })),
  finish_reason: text,
});
const chunk = v.object({ choices: v.optional(v.array(choice), []) });

function hasFinished(finishReason: string): boolean {
  switch (finishReason) {
    case 'stop':
      return true;
    case 'length':
      return false;
    case 'content_filter':
      throw aiError('refused');
    case 'insufficient_system_resource':
      throw aiError('overloaded');
    default:
      throw aiError('bad-reply');
  }
}

export const deepseek: Dialect = {
  address: 'https://api.deepseek.com',
  defaultModel: 'deepseek-flash',
  headers: (key) => ({ authorization: `Bearer ${key}` }),

  // DeepSeek reports its reasoning unasked, and has no field that turns storage off.
  ask: ({ model, messages }) => ({
    path: '/chat/completions',
    body: {
      model,
      messages: [{ role: 'system', content: INSTRUCTIONS }, ...messages],
      stream: true,
    },
  }),

  readEvent(data) {
    if (data === '[DONE]') return { last: true };
    const { delta, finish_reason: reason } = expectShape(chunk, readObject(data)).choices[0] ?? {};
    return {
      text: delta?.content || (delta?.reasoning_content ? '' : undefined),
      complete: reason ? hasFinished(reason) : undefined,
    };
  },

  readModels: (body) => readIdPage(body, 'after'),
};
