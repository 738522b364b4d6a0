import { createEmail, requestCode, signIn, submitSignIn } from './support/accounts';
import { waitForSignInCode } from './support/mailbox';
import { openTab, pressButton } from './support/navigation';
import { expect, test } from './support/test';

test('a new user sets a name, reaches Home and has no plans', async ({ page }) => {
  await page.goto('/');
  await submitSignIn(page, createEmail());
  await page.getByRole('textbox', { name: 'Display name' }).fill('Mina');
  await pressButton(page, 'Continue');

  await expect(page.getByRole('heading', { name: 'Where to, Mina?' })).toBeVisible();
  await openTab(page, 'Plans');
  await expect(page.getByText('No plans yet')).toBeVisible();
});

test('a new code signs in after five wrong ones', async ({ page }) => {
  const email = createEmail();
  const codeField = page.getByRole('textbox', { name: 'Sign-in code' });
  await page.goto('/');
  const code = await requestCode(page, email);
  for (let attempt = 0; attempt < 5; attempt += 1) {
    await codeField.fill(code === '000000' ? '111111' : '000000');
    await expect(codeField).toBeEmpty();
  }

  await pressButton(page, 'Request a new code');
  await codeField.fill(await waitForSignInCode(email));

  await expect(page.getByRole('textbox', { name: 'Display name' })).toBeVisible();
});

test('the session survives a restart', async ({ page, account }) => {
  await signIn(page, account);

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Where to, Mina?' })).toBeVisible();
});

test('a 401 returns to Sign-in', async ({ page, account }) => {
  await signIn(page, account);

  await account.api.DELETE('/me');
  await page.reload();

  await expect(page.getByRole('button', { name: 'Email me a code' })).toBeVisible();
});
