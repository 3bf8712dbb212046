import { aiError, superviseReply } from '@coilpad/ai-providers';
import type { AiContext, AiErrorCode, AiFile, AiReply } from '@coilpad/contracts';

const PIECE_INTERVAL_MS = 15;

/** A prompt that holds `/<code>`, such as `/rate-limit`, fails with that code. */
const CHOSEN_ERRORS: AiErrorCode[] = [
  'bad-reply',
  'bad-request',
  'forbidden',
  'key-rejected',
  'network',
  'no-credit',
  'overloaded',
  'provider-fault',
  'rate-limit',
  'refused',
  'timeout',
  'too-large',
  'unknown-model',
];

const FUNCTION = `def reverse_string(text: str) -> str:
    """Return text with its characters in reverse order."""
    return text[::-1]
`;

const COMMENTS: Record<string, string> = {
  css: '/* Reviewed by the AI stand-in. */',
  html: '<!-- Reviewed by the AI stand-in. -->',
  js: '// Reviewed by the AI stand-in.',
};

function replyAbout(file: AiFile | null): string {
  if (!file)
    return `A slice with a step of \`-1\` walks the string backwards.\n\n\`\`\`python\n${FUNCTION}\`\`\`\n`;
  const extension = file.path.split('.').pop() ?? '';
  const comment = COMMENTS[extension] ?? '# Reviewed by the AI stand-in.';
  const code = `${comment}\n${file.text.replace(/\n$/, '')}`;
  return `Here is the whole file, with one line added.\n\n~~~~${extension}\n${code}\n~~~~\n`;
}

/** Also obeys `/empty`, `/cut-short`, `/broken-stream` and `/hang`, which never answers. */
export function generateCanned(prompt: string, context: AiContext): Promise<AiReply> {
  const asks = (word: string): boolean => prompt.split(/\s+/).includes(`/${word}`);

  return superviseReply(context, async (sink) => {
    const chosen = CHOSEN_ERRORS.find(asks);
    if (chosen) throw aiError(chosen);
    if (asks('hang')) return new Promise<never>(() => undefined);
    if (asks('empty')) return true;

    const pieces = replyAbout(context.file).split(context.file ? /(?<=\n)/ : /(?<=\s)/);
    const complete = !asks('cut-short') && !asks('broken-stream');
    for (const piece of complete ? pieces : pieces.slice(0, -2)) {
      await new Promise((resolve) => setTimeout(resolve, PIECE_INTERVAL_MS));
      if (sink.signal.aborted) break;
      sink.advance(piece);
    }
    if (asks('broken-stream')) throw aiError('broken-stream');
    return complete;
  });
}
