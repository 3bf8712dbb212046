import type { Page } from '@playwright/test';
import { expect } from '../fixtures';
import { test } from './fixtures';

const SAMPLED_FRAME_COUNT = 15;

/** Returns how many points the element at `selector` moves after `show` brings it into the window. */
async function measureMovement(page: Page, selector: string, show: () => Promise<void>) {
  const recording = await page.evaluateHandle((target) => {
    const positions: number[] = [];
    function sampleFrame() {
      const box = document.querySelector(target)?.getBoundingClientRect();
      if (box && box.right > 0 && box.top < window.innerHeight) positions.push(box.left + box.top);
      requestAnimationFrame(sampleFrame);
    }
    sampleFrame();
    return positions;
  }, selector);
  await show();
  await expect
    .poll(() => recording.evaluate(({ length }) => length))
    .toBeGreaterThan(SAMPLED_FRAME_COUNT);
  const positions = await recording.jsonValue();
  return Math.max(...positions) - Math.min(...positions);
}

test('under reduced motion, a toast, a sheet and the drawer appear without sliding', async ({
  page,
  editor,
  openPythonProject,
}) => {
  await openPythonProject();
  await editor.open('stats.py');

  const showToast = () => editor.tool('Save').tap();
  expect(await measureMovement(page, '[data-testid=toastAnimatedContainer] svg', showToast)).toBe(
    0,
  );

  const showSheet = () => editor.tool('More').tap();
  expect(await measureMovement(page, '[role=dialog]', showSheet)).toBeLessThanOrEqual(1);
  await editor.choose('Cancel');

  const showDrawer = () => editor.tool('Show files').tap();
  expect(await measureMovement(page, '[aria-label=Files]', showDrawer)).toBe(0);
});
