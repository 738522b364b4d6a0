import { createEmail, requestCode, submitSignIn } from '../support/accounts';
import { captureScreen } from '../support/capture';
import { pressButton } from '../support/navigation';
import { stallRequests, stubResponse } from '../support/network';
import { expect, test } from '../support/test';

test.beforeEach(({ page }) => page.goto('/'));

test('sign-in', async ({ page }) => {
  const emailField = page.getByRole('textbox', { name: 'Email address' });
  await expect(emailField).toBeVisible();
  await captureScreen(page, 'sign-in');

  await emailField.fill('mina@');
  await pressButton(page, 'Email me a code');
  await captureScreen(page, 'sign-in-invalid');

  await stallRequests(page, /request-code/);
  await emailField.fill('mina@example.com');
  await pressButton(page, 'Email me a code');
  await captureScreen(page, 'sign-in-submitting');
});

test('code entry', async ({ page }) => {
  const codeField = page.getByRole('textbox', { name: 'Sign-in code' });
  await requestCode(page, createEmail());
  await codeField.fill('482');
  await captureScreen(page, 'code');

  for (const code of ['incorrect', 'locked']) {
    await stubResponse(page, /verify/, { status: 400, json: { code: `code_${code}`, detail: '' } });
    await codeField.fill('482913');
    await captureScreen(page, `code-${code}`);
  }
});

test('profile setup', async ({ page }) => {
  await submitSignIn(page, createEmail());
  await expect(page.getByRole('textbox', { name: 'Display name' })).toBeVisible();
  await captureScreen(page, 'profile-setup');

  await pressButton(page, 'Continue');
  await captureScreen(page, 'profile-setup-invalid');
});
