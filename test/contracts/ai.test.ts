import { createCloudProviders } from '@coilpad/ai-providers';
import { createStandInAi } from '../../dev/stand-ins/ai';
import { wrapSystemModel } from '../../packages/on-device-ai/src/system-model';
import { recordingContext, scriptedSystemModel } from '../fakes/ai';
import { NodeXhr } from '../servers/ai/node-xhr';
import { startAiServer, VALID_KEY } from '../servers/ai/server';
import { PROVIDERS } from '../servers/ai/streams';

const keychain = new Map();
const secrets = { get: async (name) => keychain.get(name) ?? null };
let server;

beforeAll(async () => {
  globalThis.XMLHttpRequest = NodeXhr;
  server = await startAiServer();
});
afterAll(() => server.close());
beforeEach(() => keychain.clear());

function withKey(provider) {
  keychain.set(provider.keyName, VALID_KEY);
  return provider;
}

const cloud = PROVIDERS.flatMap((id) => [
  [`${id} over HTTP`, () => withKey(createCloudProviders(secrets, server.addresses)[id])],
  [`the ${id} stand-in`, () => withKey(createStandInAi({ secrets }).cloud[id])],
]);

const onDevice = [
  [
    'the on-device wrapper',
    () =>
      wrapSystemModel(
        scriptedSystemModel(async (_prompt, snapshot) => {
          ['```python\n', '```python\ntext[::-1]', '```python\ntext[::-1]\n```'].forEach(snapshot);
          return true;
        }).native,
      ),
  ],
  [
    'the on-device stand-in',
    async () => {
      const { onDevice: model } = createStandInAi({ secrets });
      await model.turnOn();
      return model;
    },
  ],
];

describe.each([...cloud, ...onDevice])('AiProvider: %s', (_name, create) => {
  it('accepts once, then streams the pieces of the reply that it resolves to', async () => {
    const provider = await create();
    const { context, pieces, acceptedAt } = recordingContext({ model: provider.defaultModel });
    const reply = await provider.generate('function to reverse a string', context);
    expect(reply).toEqual({ text: pieces.join(''), complete: true });
    expect(reply.text).toMatch(/```python\n[^]*\[::-1]\n```/);
    expect(pieces.length).toBeGreaterThan(1);
    expect(acceptedAt).toEqual([0]);
  });

  it('gives no more text once it is cancelled', async () => {
    const provider = await create();
    const onText = jest.fn(() => cancel());
    const { context, cancel } = recordingContext({ model: provider.defaultModel, onText });
    await expect(provider.generate('go', context)).rejects.toMatchObject({ code: 'cancelled' });
    expect(onText).toHaveBeenCalledTimes(1);
  });

  it('starts nothing when it is already cancelled', async () => {
    const provider = await create();
    const { context, cancel, acceptedAt } = recordingContext({ model: provider.defaultModel });
    cancel();
    await expect(provider.generate('go', context)).rejects.toMatchObject({ code: 'cancelled' });
    expect(acceptedAt).toEqual([]);
  });
});

describe.each(cloud)('CloudAiProvider: %s', (_name, create) => {
  it('lists its default model among others', async () => {
    const provider = create();
    const models = await provider.listModels();
    expect(models).toContain(provider.defaultModel);
    expect(models.length).toBeGreaterThan(1);
  });

  it.each(['wrong-key', 'two\nlines', null])('rejects the key %j unaccepted', async (key) => {
    const provider = create();
    keychain.set(provider.keyName, key);
    const { context, acceptedAt } = recordingContext({ model: provider.defaultModel });
    const rejection = { name: 'AiError', code: 'key-rejected' };
    await expect(provider.listModels()).rejects.toMatchObject(rejection);
    await expect(provider.generate('go', context)).rejects.toMatchObject(rejection);
    expect(acceptedAt).toEqual([]);
  });
});
