import axe from 'axe-core';
import type { Page } from 'playwright-core';

const SERIOUS_IMPACTS = ['serious', 'critical'];

async function runAxe(page: Page): Promise<axe.Result[]> {
  const { violations } = await page.evaluate<axe.AxeResults>('axe.run({ resultTypes: ["violations"] })');
  return violations.filter(({ impact }) => SERIOUS_IMPACTS.includes(impact ?? ''));
}

/** Returns a line for each element with a serious or critical axe-core violation. */
export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  await page.evaluate(axe.source);
  let violations = await runAxe(page);

  // This rule reads only the text on screen, so it misjudges a row that the list's edge cuts through.
  const selector = violations.find(({ id }) => id === 'label-content-name-mismatch')?.nodes[0]?.target[0];
  if (typeof selector === 'string') {
    await page.locator(selector).evaluate((element) => element.scrollIntoView({ block: 'nearest' }));
    violations = await runAxe(page);
  }

  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.any[0]?.message ?? ''} ${node.html.slice(0, 160)}`),
  );
}
