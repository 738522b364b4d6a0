import { getBody, signIn } from './support/accounts';
import { openPlan, openTab, openVideo, pressButton, pressCard } from './support/navigation';
import { addToPlan, selectDate, selectPlanOption } from './support/plans';
import { BUSAN_VIDEO_TITLE, JEJU_VIDEO_TITLE, seedPlan } from './support/seed';
import { expect, test } from './support/test';

const title = 'Spring trip';
const aprilDates = { startDate: '2040-04-09', endDate: '2040-04-12' };

test('creating a plan shares its link and lists it', async ({ page, account }) => {
  await signIn(page, account);
  await openTab(page, 'Plans');
  await pressButton(page, 'Create');
  await page.getByRole('textbox', { name: 'Title' }).fill('Busan weekend');
  await pressButton(page, 'Create plan');

  await expect(page.getByRole('dialog', { name: 'Share' })).toContainText(/\/join\/[A-Z2-9]{10}/);
  await pressButton(page, 'Done');
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: /^Busan weekend/ })).toBeVisible();
});

test('places from two videos appear in the plan and on its map', async ({ page, account }) => {
  await seedPlan(account, { title });
  await signIn(page, account);
  await openVideo(page, 'Jeju', JEJU_VIDEO_TITLE);
  await addToPlan(page, 'Hamdeok Beach', title);
  await pressButton(page, 'Back');
  await openVideo(page, 'Busan', BUSAN_VIDEO_TITLE);
  await addToPlan(page, 'Gamcheon', title);
  await pressButton(page, 'Back');
  await openPlan(page, title);

  await expect(page.getByRole('button', { name: /added by Mina/ })).toHaveCount(2);
  const map = page.getByRole('group', { name: 'Plan map' });
  await expect(map.getByRole('button', { name: 'Hamdeok Beach' })).toBeInViewport({ ratio: 0.99 });
  await expect(map.getByRole('button', { name: 'Gamcheon' })).toBeInViewport({ ratio: 0.99 });
});

test('a duplicate add is reported and changes nothing', async ({ page, account }) => {
  await seedPlan(account, { title });
  await signIn(page, account);
  await openVideo(page, 'Jeju', JEJU_VIDEO_TITLE);
  await addToPlan(page, 'Hamdeok Beach', title);
  await pressCard(page, 'Add to plan: Hamdeok Beach');
  await page.getByRole('checkbox', { name: title, checked: true }).click();

  await expect(page.getByText('Already in this plan.')).toBeVisible();
  expect((await getBody(account.api.GET('/plans'))).results).toMatchObject([{ itemCount: 1 }]);
});

test('an end date before the start date blocks the save', async ({ page, account }) => {
  await seedPlan(account, { title, ...aprilDates });
  await signIn(page, account);
  await openPlan(page, title);
  await selectPlanOption(page, 'Rename');
  await selectDate(page, 'End date', 'April 8, 2040');
  await pressButton(page, 'Save');

  await expect(page.getByRole('alert')).toHaveText(
    'The end date must be on or after the start date.',
  );
  expect((await getBody(account.api.GET('/plans'))).results).toMatchObject([aprilDates]);
});

test('a deleted plan leaves the list', async ({ page, account }) => {
  await seedPlan(account, { title });
  await signIn(page, account);
  await openPlan(page, title);
  await selectPlanOption(page, 'Delete');
  await pressButton(page, 'Delete plan');

  await expect(page.getByRole('heading', { name: 'No plans yet' })).toBeVisible();
});

test.describe('a place outside the catalog', () => {
  test.beforeEach(async ({ page, account }) => {
    await seedPlan(account, { title });
    await signIn(page, account);
    await openPlan(page, title);
    await pressButton(page, 'Add a place by address');
  });

  test('is added by address search', async ({ page }) => {
    await page.getByRole('searchbox').fill('Jeju airport');
    await pressCard(page, 'Jeju International Airport');

    const name = 'Jeju International Airport, added by Mina';
    await expect(page.getByRole('button', { name, exact: true })).toBeVisible();
  });

  test('is added by dropping a pin', async ({ page }) => {
    await pressButton(page, 'Drop a pin');
    await page.getByRole('group', { name: 'Map for the pin' }).click();
    await page.getByRole('textbox', { name: 'Place name' }).fill('Aunt’s farm');
    await pressButton(page, 'Add to plan');

    const name = 'Aunt’s farm, added by Mina';
    await expect(page.getByRole('button', { name, exact: true })).toBeVisible();
  });
});

for (const timezoneId of ['Asia/Seoul', 'America/Los_Angeles', 'Pacific/Kiritimati']) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('a stored date and a picked date keep their day', async ({ page, account }) => {
      await seedPlan(account, { title, ...aprilDates });
      await signIn(page, account);
      await openTab(page, 'Plans');
      await pressCard(page, `${title}, Apr 9 – 12, 2040`);
      await selectPlanOption(page, 'Rename');
      await selectDate(page, 'End date', 'April 15, 2040');
      await pressButton(page, 'Save');

      const dates = page.getByText('Apr 9 – 15, 2040 · 0 places');
      await expect(dates.filter({ visible: true })).toHaveCount(1);
      await expect
        .poll(async () => (await getBody(account.api.GET('/plans'))).results)
        .toMatchObject([{ startDate: '2040-04-09', endDate: '2040-04-15' }]);
    });
  });
}
