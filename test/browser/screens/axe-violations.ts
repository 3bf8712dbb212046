import type { Page } from '@playwright/test';
import axe from 'axe-core';
import { describeSeriousViolations } from '../accessibility';

declare global {
  interface Window {
    axe: typeof axe;
  }
}

/**
 * Lists the serious and critical violations of `ruleIds`, or of all rules, outside the web views.
 * It injects axe once a page, where `AxeBuilder` injects it into every frame on every run.
 */
export async function findAxeViolations(page: Page, ruleIds?: string[]) {
  const isInjected = await page.evaluate(() => 'axe' in window);
  if (!isInjected) await page.evaluate(axe.source);
  const violations = await page.evaluate(async (runOnly) => {
    const results = await window.axe.run({
      runOnly,
      // This slow rule reports only moderate violations.
      rules: { region: { enabled: false } },
      iframes: false,
      preload: false,
      resultTypes: ['violations'],
    });
    return results.violations;
  }, ruleIds);
  return describeSeriousViolations(violations);
}
