import type { Page } from '@playwright/test';

import { createAccount, signIn } from '../support/accounts';
import { captureScreen } from '../support/capture';
import { openPlan, openTab, pressButton } from '../support/navigation';
import { failRequests, stallRequests, stubResponse } from '../support/network';
import { createFriends, LONG_KOREAN_TITLE } from '../support/plans';
import { fetchItems, seedPlan } from '../support/seed';
import { expect, test } from '../support/test';

const title = 'Jeju with the crew';

async function submitCode(page: Page, code: string): Promise<void> {
  await pressButton(page, 'Join with a code');
  await page.getByRole('textbox', { name: 'Code or link' }).fill(code);
  await pressButton(page, 'Continue');
}

test('Join plan', async ({ page, account }) => {
  const year = new Date().getFullYear();
  const { inviteCode } = await seedPlan(account, {
    title,
    startDate: `${year}-04-09`,
    endDate: `${year}-04-12`,
    items: await fetchItems(account, 'Jeju', 11),
    members: await createFriends(3),
  });
  await signIn(page, await createAccount('Dara'));
  await openTab(page, 'Plans');
  await submitCode(page, 'hello');
  await captureScreen(page, 'join-code-invalid');

  await pressButton(page, 'Close');
  await submitCode(page, 'ABCD234XYZ');
  await expect(page.getByText('Invite expired')).toBeVisible();
  await captureScreen(page, 'join-expired');

  await pressButton(page, 'See your plans');
  await submitCode(page, inviteCode);
  await expect(page.getByText('Mina invited you to')).toBeVisible();
  await captureScreen(page, 'join-invitation');

  await pressButton(page, 'Cancel');
  await stubResponse(page, /^\/invites/, { status: 429, json: { code: 'throttled' } });
  await submitCode(page, inviteCode);
  await expect(page.getByText('Couldn’t open this invite')).toBeVisible();
  await captureScreen(page, 'join-error');

  await stallRequests(page, /^\/invites/);
  await pressButton(page, 'Retry');
  await captureScreen(page, 'join-loading');
});

test('a plan with 20 members', async ({ page, account, openDevice }) => {
  const { inviteCode } = await seedPlan(account, {
    title: LONG_KOREAN_TITLE,
    members: await createFriends(19),
  });
  await signIn(page, account);
  await openTab(page, 'Plans');
  await expect(page.getByText('1 plan', { exact: true })).toBeVisible();
  await captureScreen(page, 'plans-long-title');

  await openPlan(page, LONG_KOREAN_TITLE);
  await pressButton(page, '20 members');
  await captureScreen(page, 'members-full');

  const friendPage = await openDevice(await createAccount('Dara'));
  await openTab(friendPage, 'Plans');
  await submitCode(friendPage, inviteCode);
  await expect(friendPage.getByText('This plan is full.')).toBeVisible();
  await captureScreen(friendPage, 'join-full');
});

test('Members', async ({ page, account }) => {
  const items = await fetchItems(account, 'Jeju', 6);
  await seedPlan(account, { title, items, members: await createFriends(3) });
  await signIn(page, account);
  await openPlan(page, title);
  await pressButton(page, '4 members');
  await captureScreen(page, 'members-owner');

  await pressButton(page, 'Reset invite link');
  await captureScreen(page, 'members-reset');

  await pressButton(page, 'Cancel');
  await pressButton(page, 'Manage Jun');
  await captureScreen(page, 'members-manage');

  await pressButton(page, 'Remove from plan');
  await captureScreen(page, 'members-remove');

  await pressButton(page, 'Cancel');
  await pressButton(page, 'Manage Jun');
  await pressButton(page, 'Make owner');
  await captureScreen(page, 'members-transfer');

  await pressButton(page, 'Transfer ownership');
  await expect(page.getByRole('button', { name: 'Leave plan' })).toBeVisible();
  await captureScreen(page, 'members-member');

  await failRequests(page, /\/members\//);
  await pressButton(page, 'Leave plan');
  await captureScreen(page, 'members-leave');

  await pressButton(page, 'Leave');
  await captureScreen(page, 'members-leave-error');
});
