import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';
import { launchOptions } from './test/browser/chromium';

const port = Number(process.env.COILPAD_TEST_PORT ?? 4200);
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '**/*.spec.ts',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  workers: Math.min(4, Math.max(2, availableParallelism() - 1)),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL,
    launchOptions,
    viewport: { width: 1366, height: 1024 },
    hasTouch: true,
    colorScheme: 'dark',
    contextOptions: { reducedMotion: 'reduce' },
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: `npm run -s generate && npx tsx test/browser/serve.mts ${port}`,
    url: baseURL,
    timeout: 600_000,
  },
});
