import type { AiContext, AiErrorCode, AiReply } from '@coilpad/contracts';
import { aiError } from './ai-error';

/** How long a request may go without text or reasoning. Keep-alives do not count. */
const IDLE_LIMIT_MS = 60_000;
/** Ends a model that reasons without ever finishing. */
const TOTAL_LIMIT_MS = 600_000;

/** Rejects as soon as the caller cancels or a time limit passes, and aborts `task` with it. */
export function withDeadline<Result>(
  signal: AbortSignal | undefined,
  task: (signal: AbortSignal, noteProgress: () => void) => Promise<Result>,
): Promise<Result> {
  if (signal?.aborted) return Promise.reject(aiError('cancelled'));

  return new Promise((resolve, reject) => {
    const controller = new AbortController();
    const cancel = (): void => giveUp('cancelled');
    const timeOut = (): void => giveUp('timeout');
    const totalTimer = setTimeout(timeOut, TOTAL_LIMIT_MS);
    let idleTimer = setTimeout(timeOut, IDLE_LIMIT_MS);

    function noteProgress(): void {
      if (controller.signal.aborted) return;
      clearTimeout(idleTimer);
      idleTimer = setTimeout(timeOut, IDLE_LIMIT_MS);
    }

    function end(): void {
      clearTimeout(idleTimer);
      clearTimeout(totalTimer);
      signal?.removeEventListener('abort', cancel);
      controller.abort();
    }

    function giveUp(code: AiErrorCode): void {
      reject(aiError(code));
      end();
    }

    signal?.addEventListener('abort', cancel);
    task(controller.signal, noteProgress).finally(end).then(resolve, reject);
  });
}

export interface ReplySink {
  /** Aborted once the reply is over, for whatever reason. */
  signal: AbortSignal;
  /** The model is at work. `piece` is its new text, which is empty while it reasons. */
  advance(piece: string): void;
}

/**
 * Gives any source of text the behaviour that `AiProvider.generate` promises. `produce` resolves to
 * whether the model finished. A request counts as accepted once the model is at work, not at HTTP
 * 200, which OpenAI sends even to an account with no credit.
 */
export function superviseReply(
  context: AiContext,
  produce: (sink: ReplySink) => Promise<boolean>,
): Promise<AiReply> {
  return withDeadline(context.signal, async (signal, noteProgress) => {
    let text = '';
    let accepted = false;
    const complete = await produce({
      signal,
      advance(piece) {
        if (signal.aborted) return;
        noteProgress();
        if (!accepted) context.onAccepted();
        accepted = true;
        text += piece;
        if (piece) context.onText(piece);
      },
    });
    if (!text.trim()) throw aiError('empty');
    return { text, complete };
  });
}
