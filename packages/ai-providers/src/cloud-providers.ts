import type { CloudAiProvider, CloudProviderId, SecretStore } from '@coilpad/contracts';
import { aiError } from './ai-error';
import type { Dialect, Question } from './dialect';
import { anthropic } from './dialects/anthropic';
import { deepseek } from './dialects/deepseek';
import { gemini } from './dialects/gemini';
import { openai } from './dialects/openai';
import { classify, errorIn, objectsToReasoning, readFailure } from './failures';
import { toMessages } from './messages';
import { openReplyStream } from './reply-stream';
import { type ReplySink, superviseReply, withDeadline } from './supervision';
import { send } from './transport';

const DIALECTS: Record<CloudProviderId, Dialect> = { openai, anthropic, gemini, deepseek };

/** Far more pages than any provider has, so that a cursor that loops cannot spin for ever. */
const MODEL_PAGE_LIMIT = 50;

function createProvider(
  id: CloudProviderId,
  secrets: Pick<SecretStore, 'get'>,
  address = DIALECTS[id].address,
): CloudAiProvider {
  const dialect = DIALECTS[id];
  const keyName = `ai-key-${id}`;

  async function readHeaders(): Promise<Record<string, string>> {
    const key = await secrets.get(keyName);
    // The system's complaint about a header that it cannot send would quote the key.
    if (!key || !/^[!-~]+$/.test(key)) throw aiError('key-rejected');
    return dialect.headers(key);
  }

  async function ask(question: Question, sink: ReplySink): Promise<boolean> {
    const { path, body } = dialect.ask(question);
    const request = { url: address + path, headers: await readHeaders(), body };
    const stream = openReplyStream(dialect, sink);
    const { status, text } = await send(request, sink.signal, stream.feed);
    if (status === 200) return stream.close();

    const failure = readFailure(errorIn(text), status);
    if (question.reasoning && objectsToReasoning(failure)) {
      return ask({ ...question, reasoning: false }, sink);
    }
    throw aiError(classify(failure));
  }

  async function readModels(signal: AbortSignal): Promise<string[]> {
    const headers = await readHeaders();
    const models = new Set<string>();
    let url = `${address}/models`;
    for (let page = 0; page < MODEL_PAGE_LIMIT; page++) {
      const { status, text } = await send({ url, headers }, signal);
      if (status !== 200) throw aiError(classify(readFailure(errorIn(text), status)));
      const { models: more, nextQuery } = dialect.readModels(text);
      more.forEach((model) => models.add(model));
      if (!nextQuery) return [...models];
      url = `${address}/models?${nextQuery}`;
    }
    throw aiError('bad-reply');
  }

  return {
    keyName,
    defaultModel: dialect.defaultModel,
    listModels: (signal) => withDeadline(signal, readModels),
    generate: (prompt, context) =>
      superviseReply(context, (sink) =>
        ask({ model: context.model, messages: toMessages(prompt, context), reasoning: true }, sink),
      ),
  };
}

/** Each request reads its key from `secrets`. An address left out is the provider's own. */
export function createCloudProviders(
  secrets: Pick<SecretStore, 'get'>,
  addresses: Partial<Record<CloudProviderId, string>> = {},
): Record<CloudProviderId, CloudAiProvider> {
  return {
    openai: createProvider('openai', secrets, addresses.openai),
    anthropic: createProvider('anthropic', secrets, addresses.anthropic),
    gemini: createProvider('gemini', secrets, addresses.gemini),
    deepseek: createProvider('deepseek', secrets, addresses.deepseek),
  };
}
