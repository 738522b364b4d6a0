import type { Page } from '@playwright/test';

import { signIn } from '../support/accounts';
import { captureScreen } from '../support/capture';
import { openTab, pressButton } from '../support/navigation';
import { failRequests, stallRequests } from '../support/network';
import { expect, test } from '../support/test';

async function submitSearch(page: Page, text: string): Promise<void> {
  await page.getByRole('searchbox').fill(text);
  await page.getByRole('searchbox').press('Enter');
}

test.beforeEach(async ({ page, account }) => {
  await signIn(page, account);
  await openTab(page, 'Search');
});

test('search with results', async ({ page }) => {
  await page.getByRole('searchbox').fill('se');
  await expect(page.getByRole('group', { name: 'Suggestions' })).toBeVisible();
  await captureScreen(page, 'search-suggestions');

  await submitSearch(page, 'Jeju');
  await page.getByRole('checkbox', { name: '1–2 nights' }).click();
  await page.getByRole('checkbox', { name: 'Food' }).click();
  await captureScreen(page, 'search');

  await pressButton(page, 'Clear search');
  await captureScreen(page, 'search-recent');
});

test('search without results', async ({ page }) => {
  await submitSearch(page, 'Atlantis');
  await captureScreen(page, 'search-empty');

  await submitSearch(page, 'https://youtu.be/aaaaaaaaaaa');
  await captureScreen(page, 'search-unknown-link');

  await stallRequests(page, /^\/videos$/);
  await submitSearch(page, 'Busan');
  await captureScreen(page, 'search-loading');

  await failRequests(page, /./);
  await submitSearch(page, 'Seoul');
  await captureScreen(page, 'search-offline');
});
