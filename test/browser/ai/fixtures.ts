import { startAiServer } from '../../servers/ai/server';
import { test as base } from '../fixtures';
import { AiDriver } from './ai-driver';

export { expect } from '../fixtures';

export const test = base.extend<{ ai: AiDriver }>({
  async ai({ app, allowConsoleErrors }, use) {
    // Chromium itself logs each refused request.
    allowConsoleErrors(/^Failed to load resource/);
    const server = await startAiServer();
    await use(new AiDriver(app, server));
    await server.close();
  },
});
