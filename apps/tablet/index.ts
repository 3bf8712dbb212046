import 'react-native-get-random-values';
import { createCloudProviders } from '@coilpad/ai-providers';
import { createBilling } from '@coilpad/billing';
import type { Services } from '@coilpad/contracts';
import { createDeviceServices, createFileTransfer } from '@coilpad/device';
import { createGitHubHost } from '@coilpad/github';
import { createOnDeviceAi } from '@coilpad/on-device-ai';
import { createPythonRuntime } from '@coilpad/python-runtime';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { githubClientId, name, unlockProductId } from './app.json';
import { version } from './package.json';
import { App } from './src/App';

const device = createDeviceServices(version);
const { files, network, secrets } = device;

const services: Services = {
  ...device,
  python: createPythonRuntime(),
  ai: { cloud: createCloudProviders(secrets), onDevice: createOnDeviceAi() },
  repoHost: createGitHubHost({
    clientId: githubClientId,
    secrets,
    files,
    transfer: createFileTransfer(),
  }),
  billing: createBilling(unlockProductId, network),
};

AppRegistry.registerComponent(name, () => () => createElement(App, { services }));
