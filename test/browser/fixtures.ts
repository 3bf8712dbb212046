import { test as base, expect } from '@playwright/test';
import { AppDriver } from './app-driver';

interface Fixtures {
  app: AppDriver;
  /** Any console error fails the test, unless it matches a pattern given to this. */
  allowConsoleErrors(...patterns: RegExp[]): void;
}

export const test = base.extend<Fixtures>({
  app: ({ page }, use) => use(new AppDriver(page)),
  allowConsoleErrors: [
    async ({ page }, use) => {
      const allowed: RegExp[] = [];
      const errors: string[] = [];
      page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
      page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
      await use((...patterns) => allowed.push(...patterns));
      expect(errors.filter((error) => !allowed.some((pattern) => pattern.test(error)))).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
