import { addDays } from 'date-fns';

import { toDateString } from '@/shared/format/dates';

import { signIn } from '../support/accounts';
import { captureScreen } from '../support/capture';
import { waitForMap } from '../support/map';
import { openPlan, pressButton } from '../support/navigation';
import { assignDays, selectDayChip } from '../support/planDetail';
import { fetchItems, seedPlan } from '../support/seed';
import { expect, test } from '../support/test';

const title = 'Jeju with the crew';

test('split into days and shorten route', async ({ page, account }) => {
  const items = await fetchItems(account, 'Jeju', 25);
  await seedPlan(account, { title, items });
  const dayTrip = await seedPlan(account, { title: 'One long day', items: items.slice(2, 12) });
  await assignDays(
    account,
    dayTrip,
    dayTrip.items.map(() => 1),
  );
  await signIn(page, account);

  await openPlan(page, title);
  await waitForMap(page);
  await pressButton(page, 'Split into days');
  await pressButton(page, 'Fewer days');
  await captureScreen(page, 'itinerary-split');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await openPlan(page, dayTrip.title);
  await selectDayChip(page, 'Day 1');
  await pressButton(page, 'Shorten route of day 1');
  await captureScreen(page, 'itinerary-shortened');
});

test('day guide', async ({ page, account }) => {
  const plan = await seedPlan(account, {
    title,
    startDate: toDateString(new Date()),
    endDate: toDateString(addDays(new Date(), 3)),
    items: await fetchItems(account, 'Jeju', 6),
  });
  await assignDays(account, plan, [1, 1, 1, 1, 2, 2]);
  await signIn(page, account);

  await expect(page.getByRole('button', { name: 'Open day guide' })).toBeVisible();
  await captureScreen(page, 'itinerary-home-card');
  await pressButton(page, 'Open day guide');
  await pressButton(page, /as visited$/);
  await captureScreen(page, 'itinerary-guide');
  await pressButton(page, 'Show to driver');
  await captureScreen(page, 'itinerary-driver');
  await pressButton(page, 'Back');

  for (const { place } of plan.items.slice(1, 4)) {
    await pressButton(page, `Mark ${place.name} as visited`);
  }
  await captureScreen(page, 'itinerary-guide-complete');
  await pressButton(page, 'Choose a day');
  await captureScreen(page, 'itinerary-guide-days');
  await page.getByRole('radio', { name: /^Day 3/ }).click();
  await captureScreen(page, 'itinerary-guide-empty');
  await pressButton(page, 'Choose a day');
  await page.getByRole('radio', { name: /^Day 2/ }).click();
  await page.context().setOffline(true);
  await pressButton(page, /as visited$/);
  await captureScreen(page, 'itinerary-guide-offline');
});

test('day count', async ({ page, account }) => {
  await seedPlan(account, { title, items: await fetchItems(account, 'Jeju', 4) });
  await signIn(page, account);
  await openPlan(page, title);
  await pressButton(page, 'Plan options');
  await pressButton(page, /^Number of days/);
  await pressButton(page, 'More days');
  await captureScreen(page, 'itinerary-day-count');
});
