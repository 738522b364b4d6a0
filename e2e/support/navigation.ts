import { expect, type Page } from '@playwright/test';

export async function openTab(
  page: Page,
  name: 'Home' | 'Search' | 'Plans' | 'Bookmarks',
): Promise<void> {
  await page.getByRole('tab', { name, exact: true }).click();
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

/** Presses the card or row whose accessible name starts with `title`. */
export async function pressCard(page: Page, title: string): Promise<void> {
  const startsWithTitle = page.locator(`[aria-label^=${JSON.stringify(title)}]`);
  await page.getByRole('button').and(startsWithTitle).click();
}

/** Opens a video through Search, starting from any tab. */
export async function openVideo(page: Page, region: string, title: string): Promise<void> {
  await openTab(page, 'Search');
  await page.getByRole('searchbox').fill(region);
  await page.getByRole('searchbox').press('Enter');
  await pressCard(page, title);
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
}

/** Opens a plan through Plans, starting from any tab. */
export async function openPlan(page: Page, title: string): Promise<void> {
  await openTab(page, 'Plans');
  await pressCard(page, title);
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
}
