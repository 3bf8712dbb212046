import { once } from 'node:events';
import { inspect } from 'node:util';
import fc from 'fast-check';
import { recordingContext } from '../../../test/fakes/ai';
import { failureRows, MODELS_HIDDEN, NO_REASONING } from '../../../test/servers/ai/failures';
import { NodeXhr } from '../../../test/servers/ai/node-xhr';
import { startAiServer, VALID_KEY } from '../../../test/servers/ai/server';
import { event, PROVIDERS, STREAMS, wholeStream } from '../../../test/servers/ai/streams';
import { createCloudProviders, INSTRUCTIONS } from '.';

const secrets = { get: async () => VALID_KEY };
let server;
let providers;
let latestXhr;

beforeAll(async () => {
  globalThis.XMLHttpRequest = jest.fn(() => (latestXhr = new NodeXhr()));
  server = await startAiServer();
  providers = createCloudProviders(secrets, server.addresses);
});
afterAll(() => server.close());
afterEach(() => jest.useRealTimers());

const fakeTimeouts = () => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });

/** Starts a request, and gives a `write` that resolves once the client has read its text. */
async function begin(id) {
  const recording = recordingContext();
  const held = server.holdNext();
  const outcome = providers[id].generate('go', recording.context).catch((error) => error.code);
  const response = await held;
  const write = (text) => Promise.all([once(latestXhr, 'progress'), response.write(text)]);
  const peek = () => Promise.race([outcome, new Promise((r) => setImmediate(r, 'waiting'))]);
  return { ...recording, outcome, response, write, peek };
}

const QUESTION = 'The current file is a.md:\n````\n```\n"é"\n````\n\nagain';
const CHAT = [
  { role: 'user', content: 'first' },
  { role: 'assistant', content: 'answer' },
  { role: 'user', content: QUESTION },
];
const BODIES = {
  openai: {
    model: 'm/1?',
    instructions: INSTRUCTIONS,
    input: CHAT,
    stream: true,
    store: false,
    reasoning: { summary: 'auto' },
  },
  anthropic: {
    model: 'm/1?',
    system: INSTRUCTIONS,
    messages: CHAT,
    max_tokens: 64_000,
    stream: true,
    thinking: { type: 'adaptive', display: 'summarized' },
  },
  gemini: {
    systemInstruction: { parts: [{ text: INSTRUCTIONS }] },
    contents: [
      { role: 'user', parts: [{ text: 'first' }] },
      { role: 'model', parts: [{ text: 'answer' }] },
      { role: 'user', parts: [{ text: QUESTION }] },
    ],
    store: false,
    generationConfig: { thinkingConfig: { includeThoughts: true } },
  },
  deepseek: {
    model: 'm/1?',
    messages: [{ role: 'system', content: INSTRUCTIONS }, ...CHAT],
    stream: true,
  },
};
const MODELS = {
  openai: ['gpt-6.2-sol', 'gpt-6-luna'],
  anthropic: ['claude-sonnet-5-6', 'claude-haiku-5-5'],
  gemini: ['gemini-4-hydrogen', 'gemini-3.8-flash'],
  deepseek: ['deepseek-flash', 'deepseek-v4-pro'],
};
const TRUNCATIONS = {
  openai: ['max_output_tokens'],
  anthropic: ['max_tokens', 'model_context_window_exceeded'],
  gemini: ['MAX_TOKENS', 'CONTINUATION'],
  deepseek: ['length'],
};

describe.each(PROVIDERS)('%s', (id) => {
  const generate = (overrides) =>
    providers[id].generate('again', recordingContext(overrides).context);

  it('sends the conversation and the file, with the key in one header alone', async () => {
    await generate({
      model: 'm/1?',
      history: [{ prompt: 'first', reply: 'answer' }],
      file: { path: 'a.md', text: '```\n"é"' },
    });
    const request = server.requests.at(-1);
    expect(JSON.parse(request.body)).toEqual(BODIES[id]);
    expect(JSON.stringify(request).split(VALID_KEY)).toHaveLength(2);
  });

  it('lists the text models of every page', async () => {
    expect(await providers[id].listModels()).toEqual(MODELS[id]);
  });

  it.each(failureRows(id, VALID_KEY))('reads %s as %s, with no key', async (_, code, answer) => {
    server.answerNext(answer);
    const error = await generate().catch((thrown) => thrown);
    expect(error).toMatchObject({ name: 'AiError', code });
    const everything = inspect({ ...error, message: error.message, cause: error.cause });
    expect(everything).not.toMatch(/test-key|7342/);
  });

  it.each(TRUNCATIONS[id])('marks a reply that ended with %s as cut short', async (reason) => {
    server.answerNext({ body: wholeStream(id, ['def f('], reason) });
    expect(await generate()).toEqual({ text: 'def f(', complete: false });
  });

  it('reads a stream split at random bytes', async () => {
    const pieces = ['```py\n', '    print("é 한글 🙂")\r\n', '\n\ndata: [DONE]\n\n', '\u2028```'];
    const bytes = Buffer.from(wholeStream(id, pieces));
    const cuts = fc.uniqueArray(fc.nat(bytes.length - 1), { maxLength: 80, size: 'max' });
    const property = fc.asyncProperty(cuts, async (offsets) => {
      const request = await begin(id);
      let start = 0;
      for (const end of offsets.sort((a, b) => a - b)) {
        request.response.write(bytes.subarray(start, end));
        await new Promise(setImmediate);
        start = end;
      }
      request.response.end(bytes.subarray(start));
      expect(await request.outcome).toEqual({ text: pieces.join(''), complete: true });
      expect(request.pieces).toEqual(pieces);
    });
    await fc.assert(property, { seed: 7, numRuns: 20 });
  });

  it('gives text before the stream ends, and hangs up when cancelled', async () => {
    const { write, pieces, cancel, outcome, response } = await begin(id);
    await write(STREAMS[id].text('early'));
    expect(pieces).toEqual(['early']);
    cancel();
    await once(response, 'close');
    expect(await outcome).toBe('cancelled');
  });

  it('finishes at the end marker although the connection stays open', async () => {
    const { write, outcome } = await begin(id);
    await write(wholeStream(id, ['done']));
    expect(await outcome).toEqual({ text: 'done', complete: true });
  });

  it('times out after 60 s of nothing but keep-alives, unaccepted', async () => {
    fakeTimeouts();
    const { write, outcome, peek, acceptedAt } = await begin(id);
    jest.advanceTimersByTime(59_999);
    await write(STREAMS[id].opening + STREAMS[id].keepAlive);
    expect(await peek()).toBe('waiting');
    jest.advanceTimersByTime(1);
    expect(await outcome).toBe('timeout');
    expect(acceptedAt).toEqual([]);
  });

  it('waits for a model that is reasoning, for ten minutes at most', async () => {
    fakeTimeouts();
    const { write, outcome, peek } = await begin(id);
    for (let seconds = 0; seconds < 600; seconds += 50) {
      expect(await peek()).toBe('waiting');
      await write(STREAMS[id].reasoning);
      jest.advanceTimersByTime(50_000);
    }
    expect(await outcome).toBe('timeout');
  });
});

it.each(Object.entries(NO_REASONING))('%s is asked again without reasoning', async (id, answer) => {
  server.answerNext(answer);
  const reply = await providers[id].generate('go', recordingContext().context);
  expect(reply.complete).toBe(true);
  const asksForReasoning = ({ body }) => /"(reasoning|thinking)/.test(body);
  expect(server.requests.slice(-2).map(asksForReasoning)).toEqual([true, false]);
});

it('separates an OpenAI commentary message from the final answer', async () => {
  const events = [
    STREAMS.openai.text('I will write it.'),
    event('response.output_item.done', { item: { type: 'message', phase: 'commentary' } }),
    STREAMS.openai.text('```python\npass\n```'),
    event('response.output_item.done', { item: { type: 'message', phase: 'final_answer' } }),
    STREAMS.openai.ending(),
  ];
  server.answerNext({ body: events.join('') });
  const reply = await providers.openai.generate('go', recordingContext().context);
  expect(reply.text).toBe('I will write it.\n\n```python\npass\n```');
});

it('does not call an OpenAI key bad because it may not list models', async () => {
  server.answerNext(MODELS_HIDDEN);
  await expect(providers.openai.listModels()).rejects.toMatchObject({ code: 'models-hidden' });
});

it('reports a connection that is lost before any reply', async () => {
  const { response, outcome } = await begin('openai');
  response.destroy();
  expect(await outcome).toBe('network');
});
