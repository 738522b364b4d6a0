import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';

import { createAccount, signIn, type Account } from './accounts';

interface Fixtures {
  /** A new account named Mina, with no plans and no bookmarks. */
  account: Account;
  /** Opens the app with separate storage, as on another phone, and signs in to `account` if given. */
  openDevice: (account?: Account) => Promise<Page>;
}

const NOTCHED_PHONE_MIN_HEIGHT = 800;

async function emulatePhone(page: Page): Promise<void> {
  const hasNotch = (page.viewportSize()?.height ?? 0) >= NOTCHED_PHONE_MIN_HEIGHT;
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', {
    insets: hasNotch ? { top: 47, bottom: 34 } : { top: 20 },
  });
  // Against a Metro server, an edit would otherwise reload the page in the middle of a test.
  await page.routeWebSocket(/\/(hot|message)$/, () => {});
}

export const test = base.extend<Fixtures>({
  page: async ({ page }, provide) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await emulatePhone(page);
    await provide(page);
    expect(uncaughtErrors).toEqual([]);
  },

  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  account: async ({}, provide) => {
    await provide(await createAccount('Mina'));
  },

  openDevice: async ({ browser }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (account) => {
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      await emulatePhone(page);
      if (account) await signIn(page, account);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
