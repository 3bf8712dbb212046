import { createParser } from 'eventsource-parser';
import { aiError } from './ai-error';
import { type Dialect, throwReported } from './dialect';
import { errorIn } from './failures';
import type { ReplySink } from './supervision';

interface ReplyStream {
  /** Takes more of the body, split anywhere. True once the end marker has come. */
  feed(chunk: string): boolean;
  /** Called when the body is over: whether the model finished its reply. */
  close(): boolean;
}

/** Reads a provider's server-sent events into `sink`. Both calls throw an `AiError` on failure. */
export function openReplyStream(dialect: Dialect, sink: ReplySink): ReplyStream {
  let complete: boolean | undefined;
  let ended = false;
  // Gemini can break a stream off with a JSON error that is not framed as an event.
  let unframed = '';

  const parser = createParser({
    onEvent({ data }) {
      if (ended || !data) return;
      const step = dialect.readEvent(data);
      if (step.text !== undefined) sink.advance(step.text);
      complete = step.complete ?? complete;
      ended = step.last ?? false;
    },
    onError({ line }) {
      unframed += line ?? '';
    },
  });

  return {
    feed(chunk) {
      parser.feed(chunk);
      return ended;
    },
    close() {
      if (ended && complete !== undefined) return complete;
      parser.reset({ consume: true });
      const error = errorIn(unframed);
      if (error) throwReported(error);
      throw aiError('broken-stream');
    },
  };
}
