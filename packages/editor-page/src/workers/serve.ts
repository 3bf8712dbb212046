import { errorMessage } from '../error-message';
import type { Answer, Handlers, Question } from './protocol';

/** Answers a `WorkerLink` from inside its worker. */
export function serve(handlers: Handlers): void {
  let text = '';
  self.onmessage = async ({ data: { id, name, params, change } }: MessageEvent<Question>) => {
    if (change) text = text.slice(0, change[0]) + change[2] + text.slice(change[1]);
    let answer: Answer;
    try {
      answer = { id, result: await handlers[name]?.(params as never, text) };
    } catch (error) {
      answer = { id, error: errorMessage(error) };
    }
    self.postMessage(answer);
  };
}
