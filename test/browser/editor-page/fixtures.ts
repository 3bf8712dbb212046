import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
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
  const { violations } = await new AxeBuilder({ page }).options({ preload: false }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(serious.map(({ id, nodes }) => [id, nodes.map(({ html }) => html)])).toEqual([]);
}

export { expect };
