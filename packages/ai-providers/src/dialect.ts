import * as v from 'valibot';
import { aiError } from './ai-error';
import { classify, readFailure } from './failures';
import type { Message } from './messages';

/** What one event of a stream means. Keep-alives and unknown events mean `{}`. */
export interface StreamStep {
  /** Present when the model is at work: its new text, or nothing yet while it reasons. */
  text?: string;
  /** Present when the model has stopped: whether it had finished. */
  complete?: boolean;
  /** This event is the stream's end marker. */
  last?: boolean;
}

export interface Question {
  model: string;
  messages: Message[];
  /** Asks for reasoning events, which show that a model that has written nothing is at work. */
  reasoning: boolean;
}

/** Everything that differs between providers. Paths are relative to `address`. */
export interface Dialect {
  address: string;
  defaultModel: string;
  headers(key: string): Record<string, string>;
  ask(question: Question): { path: string; body: object };
  /** Reads the `data` of one event. Throws an `AiError` if the event is, or reports, a failure. */
  readEvent(data: string): StreamStep;
  /** Reads one page of `GET /models`. `nextQuery` asks for the page after it. */
  readModels(body: string): { models: string[]; nextQuery?: string };
}

/** Valibot's own error would quote the reply. */
export function expectShape<Output>(
  schema: v.GenericSchema<unknown, Output>,
  value: unknown,
): Output {
  const parsed = v.safeParse(schema, value);
  if (!parsed.success) throw aiError('bad-reply');
  return parsed.output;
}

const jsonObject = v.pipe(v.string(), v.parseJson(), v.record(v.string(), v.unknown()));

export function throwReported(error: unknown): never {
  throw aiError(classify(readFailure(error)));
}

/** Parses an event or a body. Every provider may put an `error` member in one after HTTP 200. */
export function readObject(text: string): Record<string, unknown> {
  const object = expectShape(jsonObject, text);
  return object.error ? throwReported(object.error) : object;
}

const idPage = v.object({
  data: v.array(v.object({ id: v.string() })),
  has_more: v.nullish(v.boolean()),
  last_id: v.nullish(v.string()),
});

/** Reads the `data[]` form of model list, whose next page is named by its last id. */
export function readIdPage(body: string, cursorName: string): ReturnType<Dialect['readModels']> {
  const page = expectShape(idPage, readObject(body));
  const cursor = page.has_more && page.last_id;
  return {
    models: page.data.map(({ id }) => id),
    nextQuery: cursor ? `${cursorName}=${encodeURIComponent(cursor)}` : undefined,
  };
}
