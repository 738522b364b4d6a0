import type { Page } from '@playwright/test';

import { signIn } from './support/accounts';
import { pressButton, pressCard } from './support/navigation';
import { JEJU_VIDEO_TITLE } from './support/seed';
import { expect, test } from './support/test';

const getPins = (page: Page) =>
  page.getByRole('group', { name: 'Map of popular spots' }).getByRole('button');
const getJejuPin = (page: Page) => page.getByRole('button', { name: 'Seongsan Ilchulbong, Sight' });
const showSights = (page: Page) => page.getByRole('radio', { name: 'Sight' }).click();

test.beforeEach(async ({ page, account }) => {
  await signIn(page, account);
  await pressCard(page, 'Popular spots');
});

test('a spot leads to the moment it appears in a video', async ({ page }) => {
  await showSights(page);
  await getJejuPin(page).click();
  await expect(page.getByText('No. 1 in Jeju · Sight')).toBeVisible();
  await pressCard(page, JEJU_VIDEO_TITLE);

  await expect(
    page.getByRole('button', { name: 'Seongsan Ilchulbong, Sight, at 9:51, on screen' }),
  ).toBeInViewport();
});

test('dragging the map out to sea shows that it has no spots', async ({ page }) => {
  await expect(getPins(page).first()).toBeAttached();
  for (let dragCount = 0; dragCount < 2; dragCount++) {
    await page.mouse.move(20, 220);
    await page.mouse.down();
    await page.mouse.move(380, 220);
    await page.mouse.up();
  }

  await expect(page.getByText('No popular spots here')).toBeVisible();
});

test.describe('with location denied', () => {
  test.use({ permissions: [] });

  test('the map stays on the most popular region', async ({ page }) => {
    await showSights(page);
    await pressButton(page, 'Show my location');

    await expect(page.getByText('Location is off for SeenThere.')).toBeVisible();
    await expect(getJejuPin(page)).toBeInViewport();
  });
});

test.describe('with location granted in Busan', () => {
  test.use({ permissions: ['geolocation'], geolocation: { latitude: 35.115, longitude: 129.04 } });

  test('the map shows the spots around the user', async ({ page }) => {
    await showSights(page);

    await expect(page.getByRole('img', { name: 'Your location' })).toBeInViewport();
    await expect(page.getByRole('button', { name: 'Gamcheon Culture Village' })).toBeInViewport();
  });
});

test.describe('with location granted far from any spot', () => {
  test.use({ permissions: ['geolocation'], geolocation: { latitude: 38.72, longitude: -9.14 } });

  test('the map offers the most popular region', async ({ page }) => {
    await expect(page.getByText('No popular spots near you')).toBeVisible();
    await pressButton(page, 'Explore Jeju');
    await showSights(page);

    await expect(getJejuPin(page)).toBeInViewport();
  });
});
