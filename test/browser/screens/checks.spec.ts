import { expect } from '../fixtures';
import { findAxeViolations } from './axe-violations';
import { test } from './fixtures';
import { findLayoutViolations } from './layout-violations';

test('findLayoutViolations reports each kind of violation', async ({ page }) => {
  await page.setContent(`<div id="root">
    <div role="button" style="width: 44px; height: 30px">Small</div>
    <div role="tab" style="height: 44px"></div>
    <div style="width: 400px">Wide</div>
  </div>`);
  expect(await page.evaluate(findLayoutViolations)).toEqual([
    '"Small" is 44 × 30',
    expect.stringContaining('has no label'),
    '"Wide" spans x = 8 to 408',
  ]);
});

test('findAxeViolations reports low contrast', async ({ page }) => {
  await page.setContent('<p style="color: #aaa; background: #fff">Faint text</p>');
  expect(await findAxeViolations(page, ['color-contrast'])).toEqual([
    expect.stringContaining('Faint text'),
  ]);
});
