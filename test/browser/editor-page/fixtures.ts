import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { expectNoSeriousViolations } from '../accessibility';
import { test as base, expect } from '../fixtures';
import { PageDriver } from './page-driver';

export const test = base.extend<{ editor: PageDriver; projectFiles: Record<string, string> }>({
  projectFiles: [{}, { option: true }],
  editor: async ({ page, projectFiles }, use) => {
    const editor = new PageDriver(page);
    await editor.load(projectFiles);
    await use(editor);
  },
});

export async function expectAccessible(page: Page) {
  await expectNoSeriousViolations(new AxeBuilder({ page }).options({ preload: false }));
}

export { expect };
