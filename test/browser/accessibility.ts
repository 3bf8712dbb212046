import type AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

/** Runs `axe`, and fails on a violation whose impact is serious or critical. */
export async function expectNoSeriousViolations(axe: AxeBuilder) {
  const { violations } = await axe.analyze();
  const descriptions = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
    );
  expect(descriptions).toEqual([]);
}
