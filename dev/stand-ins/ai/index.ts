import { aiError } from '@coilpad/ai-providers';
import type {
  AiServices,
  CloudAiProvider,
  CloudProviderId,
  DeviceServices,
  OnDeviceAi,
  SecretStore,
} from '@coilpad/contracts';
import { generateCanned } from './canned-reply';

/** Every provider accepts a key that starts with this, such as `test-key-1234`, and no other. */
const TEST_KEY_PREFIX = 'test-key';

function createCloudStandIn(id: CloudProviderId, secrets: SecretStore): CloudAiProvider {
  const keyName = `ai-key-${id}`;
  const defaultModel = `${id}-stand-in`;
  const models = [defaultModel, `${defaultModel}-large`, `${defaultModel}-small`];

  async function checkKey(): Promise<void> {
    if (!(await secrets.get(keyName))?.startsWith(TEST_KEY_PREFIX)) throw aiError('key-rejected');
  }

  return {
    keyName,
    defaultModel,
    async listModels() {
      await checkKey();
      return models;
    },
    async generate(prompt, context) {
      await checkKey();
      if (!models.includes(context.model)) throw aiError('unknown-model');
      return generateCanned(prompt, context);
    },
  };
}

/** Behaves as an Android tablet with AICore: hidden until it is turned on in Settings. */
function createOnDeviceStandIn(): OnDeviceAi {
  let on = false;
  return {
    isAvailable: async () => on,
    needsOptIn: async () => true,
    async turnOn() {
      on = true;
    },
    async turnOff() {
      on = false;
    },
    async generate(prompt, context) {
      if (!on) throw aiError('unavailable');
      return generateCanned(prompt, context);
    },
  };
}

export function createStandInAi({ secrets }: Pick<DeviceServices, 'secrets'>): AiServices {
  return {
    cloud: {
      openai: createCloudStandIn('openai', secrets),
      anthropic: createCloudStandIn('anthropic', secrets),
      gemini: createCloudStandIn('gemini', secrets),
      deepseek: createCloudStandIn('deepseek', secrets),
    },
    onDevice: createOnDeviceStandIn(),
  };
}
