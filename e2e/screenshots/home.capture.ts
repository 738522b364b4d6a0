import { signIn, submitSignIn } from '../support/accounts';
import { captureScreen } from '../support/capture';
import { failRequests, stallRequests, stubResponse } from '../support/network';
import { expect, test } from '../support/test';

const FEED_PATHS = /^\/(regions|articles|videos)$/;

test('home', async ({ page, account }) => {
  await signIn(page, account);
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await captureScreen(page, 'home');

  await page.getByRole('heading', { name: 'Magazine' }).evaluate((node) => node.scrollIntoView());
  await captureScreen(page, 'home-scrolled');
});

test('home while loading', async ({ page, account }) => {
  await stallRequests(page, FEED_PATHS);
  await signIn(page, account);
  await captureScreen(page, 'home-loading');
});

test('home with an empty catalog', async ({ page, account }) => {
  await stubResponse(page, FEED_PATHS, { json: { next: null, results: [] } });
  await signIn(page, account);
  await captureScreen(page, 'home-empty');
});

test('home after a failure', async ({ page, account }) => {
  await failRequests(page, FEED_PATHS);
  await signIn(page, account);
  await captureScreen(page, 'home-error');
});

test('recovery from a render error', async ({ page, account }) => {
  await stubResponse(page, /^\/regions$/, { json: { next: null, results: [null] } });
  await page.goto('/');
  await submitSignIn(page, account.email);
  await expect(page.getByRole('button', { name: 'Reload' })).toBeVisible();
  await captureScreen(page, 'recovery');
});
