import type { Locator, Page } from '@playwright/test';
import { EditorDriver } from '../editor/editor-driver';
import { test as base, expect } from '../fixtures';
import type { LaunchOptions } from '../harness/options';
import { findAxeViolations } from './axe-violations';
import { findLayoutViolations } from './layout-violations';
import { PYTHON_PROJECT, PYTHON_PROJECT_NAME } from './sample-projects';

async function toggleColorScheme(page: Page) {
  const isDark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);
  await page.emulateMedia({ colorScheme: isDark ? 'light' : 'dark' });
  // The first frame dispatches the media query's event, and the second follows its render.
  await page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  });
}

interface Fixtures {
  editor: EditorDriver;
  /** Launches the app with the scripted runtime, and opens the sample Python project. */
  openPythonProject(options?: LaunchOptions): Promise<void>;
  /** Waits until `content` is visible, then checks the screen's layout, and its accessibility in both themes. */
  checkScreen(name: string, content: Locator): Promise<void>;
}

export const test = base.extend<Fixtures>({
  viewport: { width: 375, height: 812 },
  editor: ({ app }, use) => use(new EditorDriver(app)),
  openPythonProject: ({ app }, use) =>
    use(async (options) => {
      await app.launch({
        scripts: {},
        ...options,
        projects: { [PYTHON_PROJECT_NAME]: PYTHON_PROJECT },
      });
      await app.openProject(PYTHON_PROJECT_NAME);
    }),
  checkScreen: ({ page }, use) =>
    use((name, content) =>
      base.step(name, async () => {
        await expect(content).toBeVisible();
        await expect.poll(() => page.evaluate(findLayoutViolations)).toEqual([]);
        expect(await findAxeViolations(page)).toEqual([]);
        await toggleColorScheme(page);
        expect(await findAxeViolations(page, ['color-contrast'])).toEqual([]);
      }),
    ),
});
