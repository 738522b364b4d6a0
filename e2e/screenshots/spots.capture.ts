import type { Page } from '@playwright/test';

import { signIn, type Account } from '../support/accounts';
import { captureScreen } from '../support/capture';
import { waitForMap } from '../support/map';
import { pressButton, pressCard } from '../support/navigation';
import { stallRequests, stubResponse } from '../support/network';
import { expect, test } from '../support/test';

const SPOTS_PATH = /^\/popular-spots/;
const PLACE_PATH = /^\/places\//;
const SERVER_ERROR = { status: 500, json: { code: 'unavailable', detail: '' } };

const selectCategory = (page: Page, name: string) => page.getByRole('radio', { name }).click();

async function openSpots(page: Page, account: Account) {
  await signIn(page, account);
  await pressCard(page, 'Popular spots');
  await waitForMap(page);
  await expect(page.getByText('Loading spots…')).toBeHidden();
}

test('popular spots', async ({ page, account }) => {
  await openSpots(page, account);
  await captureScreen(page, 'spots-map');

  await pressCard(page, 'Seongsan Ilchulbong');
  await expect(page.getByText('Watch from')).toBeVisible();
  await captureScreen(page, 'spots-card');

  await pressButton(page, /more videos?$/);
  await captureScreen(page, 'spots-card-videos');

  await stubResponse(page, SPOTS_PATH, { json: { next: null, results: [] } });
  await selectCategory(page, 'Cafe');
  await expect(page.getByText('No cafe spots here')).toBeVisible();
  await captureScreen(page, 'spots-empty');

  await stallRequests(page, SPOTS_PATH);
  await selectCategory(page, 'Food');
  await captureScreen(page, 'spots-loading');

  await stubResponse(page, SPOTS_PATH, SERVER_ERROR);
  await selectCategory(page, 'Sight');
  await expect(page.getByText('Couldn’t load popular spots')).toBeVisible();
  await captureScreen(page, 'spots-error');
});

test('spot card without its videos', async ({ page, account, context }) => {
  await stallRequests(page, PLACE_PATH);
  await openSpots(page, account);
  await pressCard(page, 'Seongsan Ilchulbong');
  await captureScreen(page, 'spots-card-loading');

  await pressButton(page, 'Close spot card');
  await page.unrouteAll();
  await context.setOffline(true);
  await pressCard(page, 'Seongsan Ilchulbong');
  await expect(page.getByText('The map needs a connection.')).toBeAttached();
  await captureScreen(page, 'spots-card-offline');
});

test('spot card in a sheet', async ({ page, account }) => {
  await signIn(page, account);
  await pressButton(page, /^Jeju, \d+ videos/);
  await pressCard(page, 'Seongsan Ilchulbong');
  await expect(page.getByText('Watch from')).toBeVisible();
  await captureScreen(page, 'spots-sheet');
});

for (const [state, geolocation] of Object.entries({
  nearby: { latitude: 35.115, longitude: 129.04 },
  'far-away': { latitude: 38.72, longitude: -9.14 },
})) {
  test.describe(() => {
    test.use({ permissions: ['geolocation'], geolocation });

    test(`popular spots with a ${state} user`, async ({ page, account }) => {
      await openSpots(page, account);
      await expect(page.getByRole('img', { name: 'Your location' })).toBeInViewport();
      await captureScreen(page, `spots-${state}`);
    });
  });
}
