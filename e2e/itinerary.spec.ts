import { createAccount, signIn } from './support/accounts';
import { openPlan, pressButton } from './support/navigation';
import { assignDays, fetchDayNames, getRowNames, selectDayChip } from './support/planDetail';
import { fetchItems, seedPlan } from './support/seed';
import { expect, test } from './support/test';

const title = 'Jeju with the crew';

test('25 places become three days that a friend sees, and day 1 is ticked off offline', async ({
  page,
  account,
  openDevice,
}) => {
  test.slow();
  const friend = await createAccount('Jun');
  const items = await fetchItems(account, 'Jeju', 25);
  const dates = { startDate: '2031-04-11', endDate: '2031-04-13' };
  const plan = await seedPlan(account, { title, ...dates, items, members: [friend] });
  const friendPage = await openDevice(friend);
  await openPlan(friendPage, title);
  await signIn(page, account);
  await openPlan(page, title);
  const fetchDays = () => Promise.all([1, 2, 3].map((day) => fetchDayNames(account, plan, day)));

  await test.step('split into balanced days', async () => {
    await pressButton(page, 'Split into days');
    await pressButton(page, 'Use these days');
    await expect
      .poll(async () => (await fetchDays()).map((names) => names.length).sort())
      .toEqual([8, 8, 9]);
  });
  const days = await fetchDays();
  const [firstDayNames = []] = days;

  await test.step('each day is already in its shortest order', async () => {
    for (const day of [3, 2, 1]) {
      await selectDayChip(page, `Day ${day}`);
      await pressButton(page, `Shorten route of day ${day}`);
      await expect(page.getByText(`No shorter route found for day ${day}`)).toBeVisible();
    }
  });

  await test.step('the friend sees the same days', async () => {
    for (const day of [3, 2, 1]) {
      await selectDayChip(friendPage, `Day ${day}`);
      await expect.poll(() => getRowNames(friendPage)).toEqual(days[day - 1]);
    }
  });

  await test.step('tick off day 1 offline', async () => {
    await page.context().setOffline(true);
    await pressButton(page, 'Plan options');
    await pressButton(page, 'Day guide');
    for (const name of firstDayNames) await pressButton(page, `Mark ${name} as visited`);
    await expect(page.getByText('All visited')).toBeVisible();
    await expect(page.getByRole('status')).toContainText(`${firstDayNames.length} changes waiting`);
  });

  await test.step('the ticks reach the friend after reconnecting', async () => {
    const tickedRows = friendPage.getByRole('checkbox', { checked: true });
    await expect(tickedRows).toHaveCount(0);
    await page.context().setOffline(false);
    await expect(tickedRows).toHaveCount(firstDayNames.length);
  });
});

test('Shorten route reorders a day, and Undo restores it', async ({ page, account }) => {
  const plan = await seedPlan(account, { title, items: await fetchItems(account, 'Jeju', 12) });
  await assignDays(
    account,
    plan,
    plan.items.map(() => 1),
  );
  const originalNames = plan.items.map((item) => item.place.name);
  await signIn(page, account);
  await openPlan(page, title);

  await pressButton(page, 'Shorten route of day 1');
  await expect(page.getByText(/^Day 1 is now [\d.]+ km shorter$/)).toBeVisible();
  await expect.poll(() => fetchDayNames(account, plan, 1)).not.toEqual(originalNames);
  await pressButton(page, 'Undo');

  await expect.poll(() => fetchDayNames(account, plan, 1)).toEqual(originalNames);
});
