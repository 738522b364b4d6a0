import { API_URL } from './support/environment';
import { seedPlan } from './support/seed';
import { expect, test } from './support/test';

test('the invite page copies its code', async ({ page, context, account }) => {
  const { inviteCode } = await seedPlan(account, { title: 'Jeju with the crew' });
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto(`${API_URL}/join/${inviteCode}`);

  await page.getByRole('button', { name: 'Copy code' }).click();

  await expect(page.getByRole('button', { name: 'Copied' })).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(inviteCode);
});

test('the invite page selects its code in a browser without a clipboard', async ({
  page,
  account,
}) => {
  const { inviteCode } = await seedPlan(account, { title: 'Jeju with the crew' });
  await page.addInitScript(() => Reflect.deleteProperty(Navigator.prototype, 'clipboard'));
  await page.goto(`${API_URL}/join/${inviteCode}`);

  await page.getByRole('button', { name: 'Copy code' }).click();

  expect(await page.evaluate(() => String(getSelection()))).toBe(inviteCode);
});
