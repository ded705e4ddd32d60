import axe from 'axe-core';
import type { Page } from 'playwright-core';

const SERIOUS_IMPACTS = ['serious', 'critical'];

/** Returns a line for each element with a serious or critical axe-core violation. */
export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>('axe.run({ resultTypes: ["violations"] })');
  return violations
    .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact ?? ''))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.any[0]?.message ?? ''} ${node.html.slice(0, 160)}`));
}
