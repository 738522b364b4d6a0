import { createAccount, createEmail, signIn, submitSignIn } from './support/accounts';
import { openPlan, openTab, openVideo, pressButton } from './support/navigation';
import { addToPlan } from './support/plans';
import { JEJU_VIDEO_TITLE, seedPlan } from './support/seed';
import { expect, test } from './support/test';

const title = 'Jeju with the crew';
const LIVE_UPDATE_TIMEOUT_MS = 3000;

test('the owner sees the place of a friend who joined by link', async ({
  page,
  account,
  openDevice,
}) => {
  const { inviteCode } = await seedPlan(account, { title });
  const friendPage = await openDevice(await createAccount('Jun'));
  await signIn(page, account);
  await openPlan(page, title);

  await friendPage.goto(`/join/${inviteCode}`);
  await pressButton(friendPage, 'Join');
  await pressButton(friendPage, 'Back');
  await openVideo(friendPage, 'Jeju', JEJU_VIDEO_TITLE);
  await addToPlan(friendPage, 'Hamdeok Beach', title);

  await expect(page.getByRole('button', { name: 'Hamdeok Beach, added by Jun' })).toBeVisible({
    timeout: LIVE_UPDATE_TIMEOUT_MS,
  });
});

test('a reset expires the old link for a third user', async ({ page, account, openDevice }) => {
  const { inviteCode } = await seedPlan(account, { title, members: [await createAccount('Jun')] });
  await signIn(page, account);
  await openPlan(page, title);
  await pressButton(page, '2 members');
  await pressButton(page, 'Reset invite link');
  await pressButton(page, 'Reset link');
  await expect(page.getByText('Invite link reset')).toBeVisible();

  const thirdPage = await openDevice(await createAccount('Sora'));
  await thirdPage.goto(`/join/${inviteCode}`);

  await expect(thirdPage.getByRole('heading', { name: 'Invite expired' })).toBeVisible();
});

test('an invite survives a restart, sign-in and profile setup', async ({ page, account }) => {
  const { inviteCode } = await seedPlan(account, { title });
  await page.goto(`/join/${inviteCode}`);
  await expect(page.getByRole('textbox', { name: 'Email address' })).toBeVisible();

  await page.goto('/');
  await submitSignIn(page, createEmail());
  await page.getByRole('textbox', { name: 'Display name' }).fill('Hana');
  await pressButton(page, 'Continue');

  await expect(page.getByText('Mina invited you to')).toBeVisible();
});

test('a typed code joins the plan', async ({ page, account }) => {
  const { inviteCode } = await seedPlan(await createAccount('Jun'), { title });
  await signIn(page, account);
  await openTab(page, 'Plans');
  await pressButton(page, 'Join with a code');
  await page.getByRole('textbox', { name: 'Code or link' }).fill(inviteCode.toLowerCase());
  await pressButton(page, 'Continue');
  await pressButton(page, 'Join');

  await expect(page.getByRole('button', { name: '2 members', exact: true })).toBeVisible();
});

test('a removed member is told why the plan closed', async ({ page, account, openDevice }) => {
  const jun = await createAccount('Jun');
  await seedPlan(account, { title, members: [jun] });
  const friendPage = await openDevice(jun);
  await openPlan(friendPage, title);

  await signIn(page, account);
  await openPlan(page, title);
  await pressButton(page, '2 members');
  await pressButton(page, 'Manage Jun');
  await pressButton(page, 'Remove from plan');
  await pressButton(page, 'Remove');

  await expect(friendPage.getByText('You’re no longer in this plan')).toBeVisible();
});

test('the owner leaves after transferring ownership', async ({ page, account }) => {
  await seedPlan(account, { title, members: [await createAccount('Jun')] });
  await signIn(page, account);
  await openPlan(page, title);
  await pressButton(page, '2 members');
  await pressButton(page, 'Manage Jun');
  await pressButton(page, 'Make owner');
  await pressButton(page, 'Transfer ownership');
  await pressButton(page, 'Leave plan');
  await pressButton(page, 'Leave');

  await expect(page.getByRole('heading', { name: 'No plans yet' })).toBeVisible();
});
