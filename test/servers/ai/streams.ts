import type { CloudProviderId } from '@coilpad/contracts';

/** The events of one provider's stream, in the forms that its SDK declares. */
interface StreamForms {
  opening: string;
  keepAlive: string;
  reasoning: string;
  text(piece: string): string;
  /** The events that close a stream; `reason` is the provider's own word, or its usual one. */
  ending(reason?: string): string;
}

export const data = (value: object, end = '\n\n') => `data: ${JSON.stringify(value)}${end}`;
export const event = (type: string, fields: object = {}) =>
  `event: ${type}\n${data({ type, ...fields })}`;

const geminiChunk = (part: object, finishReason?: string) =>
  data({ candidates: [{ content: { role: 'model', parts: [part] }, finishReason }] }, '\r\n\r\n');
const deepseekChunk = (delta: object, reason: string | null = null) =>
  data({ object: 'chat.completion.chunk', choices: [{ index: 0, delta, finish_reason: reason }] });

export const STREAMS: Record<CloudProviderId, StreamForms> = {
  openai: {
    opening: event('response.created', { response: { status: 'in_progress', error: null } }),
    keepAlive: event('keepalive'),
    reasoning: event('response.reasoning_summary_text.delta', { delta: 'Thinking' }),
    text: (delta) => event('response.output_text.delta', { item_id: 'msg_1', delta }),
    ending: (reason) =>
      reason
        ? event('response.incomplete', {
            response: { status: 'incomplete', error: null, incomplete_details: { reason } },
          })
        : event('response.completed', { response: { status: 'completed', error: null } }),
  },
  anthropic: {
    opening: event('message_start', { message: { role: 'assistant', content: [] } }),
    keepAlive: event('ping'),
    reasoning: event('content_block_delta', {
      index: 0,
      delta: { type: 'thinking_delta', thinking: 'Thinking' },
    }),
    text: (text) => event('content_block_delta', { index: 1, delta: { type: 'text_delta', text } }),
    ending: (reason = 'end_turn') =>
      event('content_block_stop', { index: 1 }) +
      event('message_delta', { delta: { stop_reason: reason, stop_sequence: null } }) +
      event('message_stop'),
  },
  gemini: {
    opening: '',
    keepAlive: '\r\n',
    reasoning: geminiChunk({ text: 'Thinking', thought: true }),
    text: (text) => geminiChunk({ text }),
    ending: (reason = 'STOP') => geminiChunk({ text: '' }, reason),
  },
  deepseek: {
    opening: deepseekChunk({ role: 'assistant', content: null, reasoning_content: '' }),
    keepAlive: ': keep-alive\n\n',
    reasoning: deepseekChunk({ content: null, reasoning_content: 'Thinking' }),
    text: (content) => deepseekChunk({ content, reasoning_content: null }),
    ending: (reason = 'stop') => `${deepseekChunk({ content: '' }, reason)}data: [DONE]\n\n`,
  },
};

export const PROVIDERS = Object.keys(STREAMS) as CloudProviderId[];

/** A whole stream, with the keep-alive, reasoning and unknown event that a client must skip. */
export function wholeStream(provider: CloudProviderId, pieces: string[], reason?: string): string {
  const forms = STREAMS[provider];
  return [
    forms.opening,
    forms.keepAlive,
    forms.reasoning,
    event('added_next_year'),
    ...pieces.map(forms.text),
    forms.ending(reason),
  ].join('');
}
