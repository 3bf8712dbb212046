import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';
import type { CloudProviderId } from '@coilpad/contracts';
import { listenOnLoopback } from '../loopback';
import { type Answer, failureRows } from './failures';
import { PROVIDERS, wholeStream } from './streams';

/** The one key that the server accepts. */
export const VALID_KEY = 'test-key-Zq81xLoopback7342';
export const REPLY_CODE = 'def reverse(text):\n    return text[::-1]';
const REPLY = `Use a slice.\n\n\`\`\`python\n${REPLY_CODE}\n\`\`\`\n`;

interface SeenRequest {
  provider: CloudProviderId;
  /** With its query, and relative to the provider's address. */
  path: string;
  headers: IncomingHttpHeaders;
  body: string;
}

/** A function gets the open response of a 200, to write and end at its own pace. */
type Script = Answer | ((response: ServerResponse) => void);

const GENERATE_PATHS: Record<CloudProviderId, RegExp> = {
  openai: /^\/responses$/,
  anthropic: /^\/messages$/,
  gemini: /^\/models\/[^/?]+:streamGenerateContent\?alt=sse$/,
  deepseek: /^\/chat\/completions$/,
};

const ids = (...names: string[]) => names.map((id) => ({ id }));
const geminiModel = (name: string, method = 'generateContent') => ({
  name: `models/${name}`,
  supportedGenerationMethods: [method],
});

const MODEL_PAGES: Record<CloudProviderId, Record<string, object>> = {
  openai: {
    '/models': { data: ids('gpt-6.2-sol', 'whisper-1'), has_more: true, last_id: 'whisper-1' },
    '/models?after=whisper-1': { data: ids('gpt-6-luna') },
  },
  anthropic: {
    '/models': { data: ids('claude-sonnet-5-6'), has_more: true, last_id: 'claude-sonnet-5-6' },
    '/models?after_id=claude-sonnet-5-6': { data: ids('claude-haiku-5-5'), has_more: false },
  },
  gemini: {
    '/models': {
      models: [geminiModel('gemini-4-hydrogen'), geminiModel('embedding-1', 'embedContent')],
      nextPageToken: 'a+b=',
    },
    '/models?pageToken=a%2Bb%3D': { models: [geminiModel('gemini-3.8-flash')] },
  },
  deepseek: { '/models': { data: ids('deepseek-flash', 'deepseek-v4-pro') } },
};

function usualAnswer({ provider, path, headers, body }: SeenRequest): Answer {
  const bearer = /^Bearer (.*)/.exec(headers.authorization ?? '')?.[1];
  const key = String(provider === 'gemini' ? headers['x-goog-api-key'] : bearer);
  if (key !== VALID_KEY) return failureRows(provider, key)[0]![2];
  if (provider === 'anthropic' && !headers['anthropic-version']) return { status: 400, body: '' };
  if (body && GENERATE_PATHS[provider].test(path)) {
    return { body: wholeStream(provider, REPLY.split(/(?<=\s)/)) };
  }
  const page = MODEL_PAGES[provider][path];
  return page ? { body: JSON.stringify(page) } : { status: 404, body: '' };
}

export type AiServer = Awaited<ReturnType<typeof startAiServer>>;

/** Answers as all four providers on one loopback port, each under its own name. */
export async function startAiServer() {
  const requests: SeenRequest[] = [];
  const scripts: Script[] = [];

  const server = createServer(async (request, response) => {
    response.setHeader('access-control-allow-origin', '*');
    if (request.method === 'OPTIONS') {
      const asked = request.headers['access-control-request-headers'];
      response.writeHead(204, { 'access-control-allow-headers': asked }).end();
      return;
    }
    const [, provider, path] = /^\/(\w+)(.*)/.exec(request.url!)!;
    const body = await text(request);
    const seen = { provider, path, headers: request.headers, body } as SeenRequest;
    requests.push(seen);

    const script = scripts.shift() ?? usualAnswer(seen);
    const status = typeof script === 'function' ? 200 : (script.status ?? 200);
    const type = body && status === 200 ? 'text/event-stream' : 'application/json';
    response.writeHead(status, { 'content-type': type }).flushHeaders();
    if (typeof script === 'function') script(response);
    else if (script.drop) response.write(script.body, () => response.socket?.end());
    else response.end(script.body);
  });
  const { origin, close } = await listenOnLoopback(server);

  return {
    addresses: Object.fromEntries(PROVIDERS.map((id) => [id, `${origin}/${id}`])) as Record<
      CloudProviderId,
      string
    >,
    requests,
    /** Answers the next request with this, whatever it asks. */
    answerNext(answer: Answer) {
      scripts.push(answer);
    },
    /** Resolves to the next request's open response. */
    holdNext: () => new Promise<ServerResponse>((resolve) => scripts.push(resolve)),
    close,
  };
}
