import { signIn } from './support/accounts';
import { openPlan, pressButton, pressCard } from './support/navigation';
import { BUSAN_VIDEO_TITLE, seedPlan } from './support/seed';
import { expect, test } from './support/test';

test('an attraction goes from the briefing into a plan', async ({ page, account }) => {
  await seedPlan(account, { title: 'Harbour weekend' });
  await signIn(page, account);
  await pressCard(page, 'Busan, ');
  await pressButton(page, 'Add to plan: Jagalchi Market');
  await page.getByRole('checkbox', { name: /^Harbour weekend/ }).click();
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');
  await openPlan(page, 'Harbour weekend');

  await expect(page.getByText('Jagalchi Market')).toBeVisible();
});

test('an attraction leads to a video in which it appears', async ({ page, account }) => {
  await signIn(page, account);
  await pressCard(page, 'Busan, ');
  await pressCard(page, 'Gamcheon Culture Village');
  await page.getByRole('dialog').getByRole('button', { name: BUSAN_VIDEO_TITLE }).click();

  await expect(page.getByRole('heading', { name: BUSAN_VIDEO_TITLE })).toBeVisible();
});
