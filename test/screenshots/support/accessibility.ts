import type { Page } from '@playwright/test';
import axe from 'axe-core';

// axe's other rules are advice for web documents, such as landmarks and heading levels.
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Returns one line for each element that breaks a WCAG 2.2 A or AA rule. */
export async function listAccessibilityViolations(page: Page): Promise<string[]> {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const violations = await page.evaluate(async (tags) => {
    const pageAxe: typeof axe = window['axe'];
    return (await pageAxe.run({ runOnly: tags, resultTypes: ['violations'] })).violations;
  }, WCAG_TAGS);
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`.replace(/\s+/g, ' ')),
  );
}
