import axe from 'axe-core';
import type { Page } from 'playwright-core';

const MIN_TARGET_SIZE = 44;
const TARGET_SELECTOR =
  'button, input, textarea, [role=button], [role=radio], [role=switch], [role=tab]';

declare global {
  interface Window {
    axe: typeof axe;
  }
}

/** Describes each serious or critical violation that axe finds on `page`. */
export async function listAxeFaults(page: Page): Promise<string[]> {
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.addScriptTag({ content: axe.source });
  }
  const violations = await page.evaluate(async () => {
    const results = await window.axe.run({
      resultTypes: ['violations'],
      selectors: false,
      preload: false,
    });
    return results.violations;
  });
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id} at ${node.html}`));
}

/** Describes each visible control that is under 44 dp wide or high. */
export async function listSmallTargets(page: Page): Promise<string[]> {
  const targets = await page
    .locator(TARGET_SELECTOR)
    .filter({ visible: true })
    .evaluateAll((elements: HTMLElement[]) =>
      elements.map(element => ({
        name: element.ariaLabel ?? element.textContent,
        width: element.offsetWidth,
        height: element.offsetHeight,
      })),
    );
  return targets
    .filter(({ width, height }) => Math.min(width, height) < MIN_TARGET_SIZE)
    .map(({ name, width, height }) => `"${name}" is ${width} × ${height} dp`);
}
