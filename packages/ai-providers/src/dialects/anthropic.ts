import * as v from 'valibot';
import { aiError } from '../ai-error';
import { type Dialect, expectShape, readIdPage, readObject } from '../dialect';
import { INSTRUCTIONS } from '../messages';

/** Anthropic requires a cap. Reasoning is paid from it too, so it is generous. */
const OUTPUT_CAP_TOKENS = 64_000;

const blockDelta = v.object({ delta: v.looseObject({ type: v.string() }) });
const messageDelta = v.object({ delta: v.object({ stop_reason: v.nullish(v.string()) }) });

function hasFinished(stopReason: string): boolean {
  switch (stopReason) {
    case 'end_turn':
    case 'stop_sequence':
      return true;
    case 'max_tokens':
    case 'model_context_window_exceeded':
      return false;
    default:
      throw aiError(stopReason === 'refusal' ? 'refused' : 'bad-reply');
  }
}

export const anthropic: Dialect = {
  address: 'https://api.anthropic.com/v1',
  defaultModel: 'claude-sonnet-5-6',
  headers: (key) => ({ authorization: `Bearer ${key}`, 'anthropic-version': '2026-10-21' }),

  ask: ({ model, messages, reasoning }) => ({
    path: '/messages',
    body: {
      model,
      system: INSTRUCTIONS,
      messages,
      max_tokens: OUTPUT_CAP_TOKENS,
      stream: true,
      ...(reasoning && { thinking: { type: 'adaptive', display: 'summarized' } }),
    },
  }),

  readEvent(data) {
    const event = readObject(data);
    switch (event.type) {
      case 'content_block_start':
        return { text: '' };
      case 'content_block_delta': {
        const { delta } = expectShape(blockDelta, event);
        return { text: delta.type === 'text_delta' ? expectShape(v.string(), delta.text) : '' };
      }
      case 'message_delta': {
        const reason = expectShape(messageDelta, event).delta.stop_reason;
        return reason ? { complete: hasFinished(reason) } : {};
      }
      case 'message_stop':
        return { last: true };
      default:
        return {};
    }
  },

  readModels: (body) => readIdPage(body, 'after_id'),
};
