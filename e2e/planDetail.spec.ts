import type { Page } from '@playwright/test';

import { signIn, type Account } from './support/accounts';
import { openPlan, pressButton } from './support/navigation';
import { assignDays, fetchDayNames, getRowNames, getRows } from './support/planDetail';
import { fetchItems, seedPlan } from './support/seed';
import { expect, test } from './support/test';

const title = 'Jeju with the crew';

test.use({ viewport: { width: 390, height: 1200 } });

async function openThreePlaces(page: Page, account: Account, days?: number[]) {
  const plan = await seedPlan(account, { title, items: await fetchItems(account, 'Jeju', 3) });
  if (days) await assignDays(account, plan, days);
  await signIn(page, account);
  await openPlan(page, title);
  await expect(getRows(page)).toHaveCount(3);
  return { plan, names: plan.items.map((item) => item.place.name) };
}

async function dragRow(page: Page, fromIndex: number, toIndex: number) {
  const handles = page.getByTestId('drag-handle');
  await handles.nth(fromIndex).hover();
  const { x, y, width, height } = (await handles.nth(toIndex).boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 40 });
  await page.mouse.up();
}

test('dragging a row by its handle reorders the plan', async ({ page, account }) => {
  const { plan, names } = await openThreePlaces(page, account);
  const expectedNames = [names[1], names[2], names[0]];

  await dragRow(page, 0, 2);

  await expect.poll(() => getRowNames(page)).toEqual(expectedNames);
  await expect.poll(() => fetchDayNames(account, plan, null)).toEqual(expectedNames);
});

test('dragging a row past a day’s header moves it to that day', async ({ page, account }) => {
  const { plan, names } = await openThreePlaces(page, account, [1, 1, 2]);

  await dragRow(page, 0, 2);

  await expect.poll(() => fetchDayNames(account, plan, 2)).toEqual([names[2], names[0]]);
});

test('Undo brings a removed place back', async ({ page, account }) => {
  const { names } = await openThreePlaces(page, account);
  await getRows(page).first().click();
  await pressButton(page, 'Remove from plan');
  await expect(getRows(page)).toHaveCount(2);

  await pressButton(page, 'Undo');

  await expect.poll(() => getRowNames(page)).toEqual(names);
});

test('a row’s thumbnail plays the video from the moment of its place', async ({
  page,
  account,
}) => {
  await openThreePlaces(page, account);

  await pressButton(page, /^Watch .* from 3:15$/);

  await expect(page.getByRole('timer', { name: 'Playback position' })).toHaveText(/^3:[12]\d/);
});
