import {
  aiError,
  INSTRUCTIONS,
  type ReplySink,
  superviseReply,
  toMessages,
} from '@coilpad/ai-providers';
import type { AiContext, AiErrorCode, OnDeviceAi } from '@coilpad/contracts';
import type { Spec } from './NativeOnDeviceAi';

/** Six characters a token in the largest window, 8,192: longer text is refused without asking. */
const PROMPT_LIMIT_CHARACTERS = 49_152;

const NATIVE_CODES: AiErrorCode[] = [
  'cancelled',
  'overloaded',
  'refused',
  'timeout',
  'too-large',
  'unavailable',
  'unsupported-language',
];

type Material = Pick<AiContext, 'history' | 'file'>;

function codeOf(error: unknown): AiErrorCode {
  const code = error instanceof Error && 'code' in error && error.code;
  return NATIVE_CODES.find((known) => known === code) ?? 'provider-fault';
}

function rethrow(error: unknown): never {
  throw aiError(codeOf(error));
}

/** Android's model takes one text, not a list of messages. */
function toText(prompt: string, material: Material): string {
  const messages = toMessages(prompt, material);
  return messages
    .map(({ role, content }) => (messages.length > 1 ? `## ${role}\n${content}` : content))
    .join('\n\n');
}

export function wrapSystemModel(native: Spec): OnDeviceAi {
  let requestCount = 0;

  /** Resolves to whether the model finished, or to null when `text` did not fit its window. */
  async function attempt(text: string, sink: ReplySink): Promise<boolean | null> {
    if (text.length > PROMPT_LIMIT_CHARACTERS) return null;

    const requestId = String(++requestCount);
    let delivered = '';
    let latest = '';
    const subscription = native.onSnapshot((snapshot) => {
      if (snapshot.requestId !== requestId) return;
      latest = snapshot.text;
      if (!latest.startsWith(delivered)) return;
      sink.advance(latest.slice(delivered.length));
      delivered = latest;
    });
    const cancel = (): void => native.cancel(requestId);
    sink.signal.addEventListener('abort', cancel);

    try {
      // If the model rewrote text that is already shown, what is shown is not its whole reply.
      return (await native.generate(requestId, INSTRUCTIONS, text)) && latest === delivered;
    } catch (error) {
      if (codeOf(error) !== 'too-large') rethrow(error);
      // Apple's window holds the reply too, so it can fill up part-way through.
      return delivered ? false : null;
    } finally {
      subscription.remove();
      sink.signal.removeEventListener('abort', cancel);
    }
  }

  /** Forgets the oldest exchanges until the rest fits. The prompt and the file are never cut. */
  async function ask(
    prompt: string,
    { history, file }: Material,
    sink: ReplySink,
  ): Promise<boolean> {
    for (let skipped = 0; skipped <= history.length && !sink.signal.aborted; skipped++) {
      const text = toText(prompt, { file, history: history.slice(skipped) });
      const complete = await attempt(text, sink);
      if (complete !== null) return complete;
    }
    throw aiError('too-large');
  }

  return {
    isAvailable: () => native.isAvailable().catch(() => false),
    needsOptIn: () => native.needsOptIn(),
    turnOn: () => native.turnOn().catch(rethrow),
    turnOff: () => native.turnOff().catch(rethrow),
    generate: (prompt, context) => superviseReply(context, (sink) => ask(prompt, context, sink)),
  };
}
