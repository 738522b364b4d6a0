import type { Page } from '@playwright/test';

import { getBody, signIn, type Account } from './support/accounts';
import { openPlan, openTab, openVideo, pressButton, pressCard } from './support/navigation';
import { failRequests } from './support/network';
import { JEJU_VIDEO_TITLE } from './support/seed';
import { expect, test } from './support/test';

/** Cuts off the API alone, because a browser, unlike a phone, downloads the app to restart it. */
async function disconnectApi(page: Page): Promise<void> {
  await failRequests(page, /./);
}

async function fetchPlans({ api }: Account) {
  const { results } = await getBody(api.GET('/plans'));
  return Promise.all(
    results.map(({ id }) => getBody(api.GET('/plans/{id}', { params: { path: { id } } }))),
  );
}

test('a bookmarked video is listed after an offline restart', async ({ page, account }) => {
  await signIn(page, account);
  await openVideo(page, 'Jeju', JEJU_VIDEO_TITLE);
  await pressButton(page, `Bookmark: ${JEJU_VIDEO_TITLE}`);
  await expect
    .poll(async () => (await getBody(account.api.GET('/bookmarks'))).results)
    .toHaveLength(1);

  await disconnectApi(page);
  await page.reload();
  await openTab(page, 'Bookmarks');

  await expect(page.getByRole('status')).toContainText('Offline');
  await expect(page.getByText(JEJU_VIDEO_TITLE)).toBeVisible();
});

test('a plan made offline reaches the server after a restart', async ({ page, account }) => {
  await signIn(page, account);
  await openVideo(page, 'Jeju', JEJU_VIDEO_TITLE);
  await disconnectApi(page);

  await pressButton(page, 'Add all');
  await pressButton(page, 'New plan');
  await page.getByRole('textbox', { name: 'Title' }).fill('Made on the ferry');
  await pressButton(page, 'Create plan');
  await expect(page.getByText(/\/join\//)).toBeVisible();
  await page.reload();
  await openPlan(page, 'Made on the ferry');
  await pressCard(page, 'Hamdeok Beach, added by');
  await pressButton(page, 'Move up');
  await pressButton(page, 'Close');
  await pressCard(page, 'Woljeong-ri café street, added by');
  await pressButton(page, 'Remove from plan');
  await page.reload();
  await expect(page.getByRole('status')).toContainText('4 changes waiting to sync');
  expect(await fetchPlans(account)).toEqual([]);

  await page.unrouteAll();

  const expectedNames = [
    'Hamdeok Beach',
    'Dongmun Market',
    'Seongsan Ilchulbong',
    'Olle Market',
    'Osulloc Tea Museum',
  ];
  await expect
    .poll(() => fetchPlans(account))
    .toMatchObject([
      { title: 'Made on the ferry', items: expectedNames.map((name) => ({ place: { name } })) },
    ]);
  await expect(page.getByText(/^Offline/)).toHaveCount(0);
});
