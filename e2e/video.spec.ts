import type { Page } from '@playwright/test';

import { signIn } from './support/accounts';
import { openVideo, pressButton, pressCard } from './support/navigation';
import { JEJU_VIDEO_TITLE } from './support/seed';
import { expect, test } from './support/test';

const getClock = (page: Page) => page.getByRole('timer', { name: 'Playback position' });
const getPlayer = (page: Page) => page.getByRole('button', { name: 'Play', exact: true });
const showMap = (page: Page) => page.getByRole('tab', { name: 'Map' }).click();

/** Stops the page's timers, so that playback advances only by `clock.runFor`. */
async function pauseTimers(page: Page) {
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 30_000);
}

test.beforeEach(async ({ page, account }) => {
  await signIn(page, account);
  await openVideo(page, 'Jeju', JEJU_VIDEO_TITLE);
});

test('pressing the row at 3:15 moves the player to 3:15', async ({ page }) => {
  await pauseTimers(page);
  await pressButton(page, 'Hamdeok Beach, Nature, at 3:15');

  await expect(getClock(page)).toHaveText('3:15');
});

test('the map shows one pin for each place', async ({ page }) => {
  await showMap(page);

  const pins = page.getByRole('button', { name: /^Pin \d/ });
  await expect(pins).toHaveCount(6);
  for (const pin of await pins.all()) await expect(pin).toBeInViewport({ ratio: 0.99 });
});

test('pressing a pin shows the row of its place', async ({ page }) => {
  await showMap(page);
  await pressButton(page, 'Pin 4: Seongsan Ilchulbong');

  await expect(page.getByRole('button', { name: /, at \d/ })).toHaveAccessibleName(
    'Seongsan Ilchulbong, Sight, at 9:51, on screen',
  );
});

test('the video keeps playing on the map', async ({ page }) => {
  await pressCard(page, 'Hamdeok Beach');
  await showMap(page);

  await expect(getClock(page)).toHaveText(/^3:(1[6-9]|[2-5]\d)$/);
});

test('a sheet’s backdrop starts below the player', async ({ page }) => {
  const player = (await getPlayer(page).boundingBox())!;
  await pressButton(page, 'Add to plan: Hamdeok Beach');
  await expect(page.getByRole('dialog')).toBeVisible();

  const backdrop = (await page.getByLabel('Dismiss').boundingBox())!;
  expect(backdrop.y).toBe(player.y + player.height);
});

test('the player stays 200 points high on a narrow phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });

  await expect.poll(() => getPlayer(page).boundingBox()).toMatchObject({ width: 320, height: 200 });
});
