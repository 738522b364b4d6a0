import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { MIN_TOUCH_TARGET } from '@/shared/theme/tokens';

/** Returns one line for each element with a serious or critical axe finding. */
export async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'], iframes: false })
    // A phone scrolls by touch or with its screen reader, not with keyboard focus.
    .disableRules('scrollable-region-focusable')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

/** Returns the name and size of each control that is smaller than the minimum touch target. */
export function findSmallTouchTargets(page: Page): Promise<string[]> {
  const controls = page.locator('[role=button], [role=checkbox], [role=radio], [role=tab], input');
  return controls.filter({ visible: true }).evaluateAll(
    (elements: HTMLElement[], minSize) =>
      elements
        .filter((element) => element.isConnected)
        .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < minSize)
        .map((element) => `${element.ariaLabel}: ${element.offsetWidth}×${element.offsetHeight}`),
    MIN_TOUCH_TARGET,
  );
}
