import * as v from 'valibot';
import { aiError } from '../ai-error';
import { type Dialect, expectShape, readIdPage, readObject, throwReported } from '../dialect';
import { INSTRUCTIONS } from '../messages';

const textDelta = v.object({ delta: v.string() });
const outputItemEvent = v.object({ item: v.object({ phase: v.nullish(v.string()) }) });
const ending = v.object({
  response: v.object({
    error: v.optional(v.unknown()),
    incomplete_details: v.nullish(v.object({ reason: v.optional(v.string()) })),
  }),
});

/** The list does not say what a model is for, so those that write no text are known by name. */
const NOT_FOR_TEXT =
  /audio|babbage|dall-e|davinci|embedding|image|moderation|realtime|sora|transcribe|tts|whisper/;

export const openai: Dialect = {
  address: 'https://api.openai.com/v1',
  defaultModel: 'gpt-6.2-sol',
  headers: (key) => ({ authorization: `Bearer ${key}` }),

  ask: ({ model, messages, reasoning }) => ({
    path: '/responses',
    body: {
      model,
      instructions: INSTRUCTIONS,
      input: messages,
      stream: true,
      store: false,
      ...(reasoning && { reasoning: { summary: 'auto' } }),
    },
  }),

  readEvent(data) {
    const event = readObject(data);
    switch (event.type) {
      case 'response.output_text.delta':
        return { text: expectShape(textDelta, event).delta };
      case 'response.output_item.added':
      case 'response.reasoning_summary_text.delta':
      case 'response.reasoning_text.delta':
        return { text: '' };
      case 'response.output_item.done':
        // Commentary is a separate message. Unseparated, the answer's code fence starts mid-line.
        return expectShape(outputItemEvent, event).item.phase === 'commentary'
          ? { text: '\n\n' }
          : {};
      case 'response.refusal.delta':
      case 'response.refusal.done':
        throw aiError('refused');
      case 'response.completed':
        return { complete: true, last: true };
      case 'response.incomplete': {
        const reason = expectShape(ending, event).response.incomplete_details?.reason;
        if (reason === 'content_filter') throw aiError('refused');
        return { complete: false, last: true };
      }
      case 'response.failed':
        return throwReported(expectShape(ending, event).response.error);
      case 'error':
        return throwReported(event);
      default:
        return {};
    }
  },

  readModels(body) {
    const page = readIdPage(body, 'after');
    return { ...page, models: page.models.filter((model) => !NOT_FOR_TEXT.test(model)) };
  },
};
