import type AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import type { Result } from 'axe-core';

/** Returns one line for each node of the `violations` whose impact is serious or critical. */
export function describeSeriousViolations(violations: Result[]) {
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
    );
}

/** Runs `axe`, and fails on a violation whose impact is serious or critical. */
export async function expectNoSeriousViolations(axe: AxeBuilder) {
  const { violations } = await axe.analyze();
  expect(describeSeriousViolations(violations)).toEqual([]);
}
