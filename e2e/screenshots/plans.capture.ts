import { addDays } from 'date-fns';

import { toDateString } from '@/shared/format/dates';

import { getBody, signIn, type Account } from '../support/accounts';
import { captureScreen } from '../support/capture';
import { waitForMap } from '../support/map';
import { openPlan, openTab, openVideo, pressButton, pressCard } from '../support/navigation';
import { stallRequests, stubResponse } from '../support/network';
import { createFriends, LONG_KOREAN_TITLE, LONG_TITLE, selectPlanOption } from '../support/plans';
import { fetchItems, JEJU_VIDEO_TITLE, seedPlan } from '../support/seed';
import { expect, test } from '../support/test';

async function seedManyPlans(account: Account): Promise<void> {
  const members = await createFriends(5);
  const jejuItems = await fetchItems(account, 'Jeju', 30);
  for (let number = 1; number <= 12; number += 1) {
    await seedPlan(account, { title: `Weekend idea ${number}` });
  }
  await seedPlan(account, { title: LONG_TITLE });
  await seedPlan(account, { title: LONG_KOREAN_TITLE, items: jejuItems.slice(0, 3), members });
  await seedPlan(account, {
    title: 'Busan weekend',
    items: await fetchItems(account, 'Busan', 4),
    members: members.slice(0, 1),
  });
  await seedPlan(account, {
    title: 'Jeju with the crew',
    startDate: toDateString(addDays(new Date(), 12)),
    endDate: toDateString(addDays(new Date(), 15)),
    items: jejuItems.slice(-11),
    members: members.slice(0, 3),
  });
}

test('many plans', async ({ page, account }) => {
  await seedManyPlans(account);
  await signIn(page, account);
  await openTab(page, 'Plans');
  await expect(page.getByText('16 plans')).toBeVisible();
  await captureScreen(page, 'plans-list');

  await page.getByRole('button', { name: /^Busan weekend/ }).hover();
  await page.mouse.wheel(0, 5000);
  await captureScreen(page, 'plans-list-end');

  await openVideo(page, 'Jeju', JEJU_VIDEO_TITLE);
  await pressCard(page, 'Add to plan: Hamdeok Beach');
  await page.getByRole('checkbox', { name: 'Jeju with the crew' }).click();
  await captureScreen(page, 'add-to-plan-one');

  await pressButton(page, 'Close');
  await pressButton(page, 'Add all');
  await page.getByRole('checkbox', { name: LONG_KOREAN_TITLE }).click();
  await page.getByRole('checkbox', { name: 'Busan weekend' }).click();
  await captureScreen(page, 'add-to-plan-all');

  await pressButton(page, 'Save');
  await captureScreen(page, 'add-to-plan-result');
});

test('the first plan', async ({ page, account, context }) => {
  await signIn(page, account);
  await openTab(page, 'Plans');
  await expect(page.getByText('No plans yet')).toBeVisible();
  await captureScreen(page, 'plans-empty');

  await openVideo(page, 'Jeju', JEJU_VIDEO_TITLE);
  await pressButton(page, 'Add all');
  await captureScreen(page, 'add-to-plan-empty');

  await pressButton(page, 'New plan');
  await captureScreen(page, 'create-plan-blank');

  await pressButton(page, 'Create plan');
  await captureScreen(page, 'create-plan-invalid');

  await page.getByRole('textbox', { name: 'Title' }).fill(LONG_KOREAN_TITLE);
  await context.setOffline(true);
  // Chromium does not always notify NetInfo. Returning to the foreground causes a failing request.
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(page.getByText('once you’re back online')).toBeVisible();
  await captureScreen(page, 'create-plan-offline');

  await pressButton(page, 'Back');
  await captureScreen(page, 'create-plan-discard');
});

test('plans that do not load', async ({ page, account }) => {
  await stubResponse(page, /^\/plans$/, { status: 500, json: { code: 'unavailable' } });
  await signIn(page, account);
  await openTab(page, 'Plans');
  await expect(page.getByText('Couldn’t load your plans')).toBeVisible();
  await captureScreen(page, 'plans-error');

  await openVideo(page, 'Jeju', JEJU_VIDEO_TITLE);
  await pressButton(page, 'Add all');
  await captureScreen(page, 'add-to-plan-error');

  await stallRequests(page, /^\/plans$/);
  await pressButton(page, 'Retry');
  await captureScreen(page, 'add-to-plan-loading');

  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await openTab(page, 'Plans');
  await captureScreen(page, 'plans-loading');
});

test('Rename and Delete', async ({ page, account }) => {
  const items = await fetchItems(account, 'Jeju', 3);
  const { id } = await seedPlan(account, {
    title: LONG_TITLE,
    startDate: '2040-04-09',
    endDate: '2040-04-12',
    items,
  });
  const body = { items: items.map(({ placeId }) => ({ placeId, day: 4 })) };
  await getBody(account.api.PATCH('/plans/{id}/items/batch', { params: { path: { id } }, body }));
  await signIn(page, account);
  await openPlan(page, LONG_TITLE);
  await selectPlanOption(page, 'Delete');
  await captureScreen(page, 'edit-plan-delete');

  await pressButton(page, 'Cancel');
  await selectPlanOption(page, 'Rename');
  await pressCard(page, 'End date');
  await captureScreen(page, 'edit-plan-picker');

  await pressButton(page, 'April 8, 2040');
  await pressButton(page, 'Save');
  await captureScreen(page, 'edit-plan-invalid');

  await pressButton(page, 'Clear end date');
  await pressButton(page, 'Fewer days');
  await captureScreen(page, 'edit-plan-day-count');

  await pressButton(page, 'Save');
  await captureScreen(page, 'edit-plan-shorten');
});

test('address search and Drop a pin', async ({ page, account }) => {
  await seedPlan(account, { title: 'Jeju trip', items: await fetchItems(account, 'Jeju', 6) });
  await signIn(page, account);
  await openPlan(page, 'Jeju trip');
  await pressButton(page, 'Add a place by address');
  await captureScreen(page, 'add-place-idle');

  await page.getByRole('searchbox').fill('museum');
  await expect(page.getByText('OpenStreetMap')).toBeVisible();
  await captureScreen(page, 'add-place-results');

  await page.getByRole('searchbox').fill('outage');
  await expect(page.getByText('Couldn’t search')).toBeVisible();
  await captureScreen(page, 'add-place-error');

  await page.getByRole('searchbox').fill('이모네 감귤 농장');
  await expect(page.getByText('No places found')).toBeVisible();
  await captureScreen(page, 'add-place-empty');

  await stallRequests(page, /^\/geocode$/);
  await page.getByRole('searchbox').fill('이모네 감귤밭');
  await captureScreen(page, 'add-place-loading');

  await pressButton(page, 'Drop a pin');
  await pressButton(page, 'Add to plan');
  await waitForMap(page);
  await captureScreen(page, 'drop-pin-invalid');

  await page.getByRole('group', { name: 'Map for the pin' }).click();
  await captureScreen(page, 'drop-pin-set');
});
