import type { Locator } from '@playwright/test';
import { expect, test } from '../fixtures';

const projects = { demo: { 'main.py': '' } };

async function getCenter(locator: Locator) {
  await locator.hover({ trial: true });
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

test('an open sheet stays at the bottom edge when the window is resized', async ({ app, page }) => {
  await app.launch({ projects });
  await app.longPress(app.button('demo'));
  for (const viewport of [
    { width: 1024, height: 1366 },
    { width: 375, height: 667 },
  ]) {
    await page.setViewportSize(viewport);
    const getDistanceFromBottom = async () => {
      const { y, height } = (await app.dialog().boundingBox())!;
      return Math.abs(viewport.height - y - height);
    };
    await expect.poll(getDistanceFromBottom).toBeLessThan(3);
  }
});

test.describe('the second tap of a double tap', () => {
  // Discards the 400 ms timeout of the double-tap guard, so a slow machine stays within it.
  test.beforeEach(async ({ app, page }) => {
    await app.launch({ projects });
    await page.evaluate(() => {
      const original = window.setTimeout;
      const setTimeout = (handler: TimerHandler, delayMs: number, ...args: unknown[]) =>
        delayMs === 400 ? 0 : original(handler, delayMs, ...args);
      Object.assign(window, { setTimeout });
    });
  });

  for (const buttonName of ['New', 'Import']) {
    test(`does not dismiss the overlay that ${buttonName} opens`, async ({ app, page }) => {
      const { x, y } = await getCenter(app.button(buttonName));
      await page.touchscreen.tap(x, y);
      await expect(app.dialog()).toBeInViewport();
      await page.touchscreen.tap(x, y);
      await expect(app.dialog()).toBeInViewport();
    });
  }

  test('does not confirm a deletion', async ({ app, page }) => {
    const confirmation = app.dialog('Delete “demo”?');
    await app.longPress(app.button('demo'));
    await app.button('Delete').tap();
    await expect(confirmation).toBeInViewport();

    const deleteButton = confirmation.getByRole('button', { name: 'Delete' });
    const { x, y } = (await deleteButton.boundingBox())!;
    await page.touchscreen.tap(x + 20, y + 20);
    await confirmation.getByRole('button', { name: 'Cancel' }).tap();
    await expect(app.button('demo')).toBeVisible();
  });
});

test.describe('with a mouse and animations', () => {
  test.use({ hasTouch: false, contextOptions: { reducedMotion: 'no-preference' } });

  test('dragging the grabber down dismisses a sheet', async ({ app, page }) => {
    await app.launch({ projects });
    await app.button('Import').click();
    await expect(app.dialog()).toBeInViewport({ ratio: 0.99 });
    const { x } = await getCenter(app.dialog());
    const grabberY = (await app.dialog().boundingBox())!.y - 12;

    await page.mouse.move(x, grabberY);
    await page.mouse.down();
    await page.mouse.move(x, grabberY + 150, { steps: 10 });
    await expect(app.dialog()).toBeVisible();
    await page.mouse.up();
    await expect(app.dialog()).toBeHidden();
  });

  test('a right click does not open a project', async ({ app }) => {
    await app.launch({ projects });
    await app.button('demo').click({ button: 'right' });
    await app.button('New').click();
    await expect(app.dialog('New project')).toBeVisible();
    expect(await app.used('codingSessions')).toBe(0);
  });
});
