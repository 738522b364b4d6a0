import { createAccount, getBody, signIn } from './support/accounts';
import { pressButton, pressCard } from './support/navigation';
import { confirmSheet } from './support/plans';
import { seedPlan } from './support/seed';
import { expect, test } from './support/test';

test('an edited name survives a restart', async ({ page, account }) => {
  await signIn(page, account);
  await pressButton(page, 'Profile');
  await pressCard(page, 'Edit name');
  await page.getByRole('textbox', { name: 'Display name' }).fill('김민아');
  await pressButton(page, 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.reload();
  await pressButton(page, 'Profile');

  await expect(page.getByText('김민아', { exact: true })).toBeVisible();
});

test('a sign-out survives a restart', async ({ page, account }) => {
  await signIn(page, account);
  await pressButton(page, 'Profile');
  await pressButton(page, 'Sign out');
  await confirmSheet(page, 'Sign out');
  await expect(page.getByRole('textbox', { name: 'Email address' })).toBeVisible();

  await page.reload();

  await expect(page.getByRole('textbox', { name: 'Email address' })).toBeVisible();
});

test('deleting the account deletes the shared plans that it lists', async ({ page, account }) => {
  const jun = await createAccount('Jun');
  await seedPlan(account, { title: 'Jeju with the crew', members: [jun] });
  await signIn(page, account);
  await pressButton(page, 'Profile');
  await pressButton(page, 'Delete account');
  await expect(page.getByRole('dialog')).toContainText('Jeju with the crew');

  await confirmSheet(page, 'Delete account');

  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  expect((await getBody(jun.api.GET('/plans'))).results).toEqual([]);
});
