import { expect, type Page } from '@playwright/test';

/** Waits until the preview's map has drawn its coastlines. */
export async function waitForMap(page: Page): Promise<void> {
  await expect(page.locator('canvas[aria-busy=false]:visible')).toBeVisible({ timeout: 60_000 });
}
