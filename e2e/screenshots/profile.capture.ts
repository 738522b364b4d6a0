import { signIn } from '../support/accounts';
import { captureScreen } from '../support/capture';
import { openTab, openVideo, pressButton, pressCard } from '../support/navigation';
import { addToPlan, createFriends, LONG_KOREAN_TITLE } from '../support/plans';
import { JEJU_VIDEO_TITLE, seedPlan } from '../support/seed';
import { expect, test } from '../support/test';

test('Profile', async ({ page, account, context }) => {
  const members = await createFriends(3);
  await seedPlan(account, { title: LONG_KOREAN_TITLE, members });
  await seedPlan(account, { title: 'Busan weekend', members: members.slice(0, 1) });
  await signIn(page, account);
  await pressButton(page, 'Profile');
  await captureScreen(page, 'profile-content');

  await pressCard(page, 'Edit name');
  await captureScreen(page, 'profile-name');

  await pressButton(page, 'Close');
  await pressCard(page, 'Preferred maps app');
  await captureScreen(page, 'profile-maps-app');

  await pressButton(page, 'Close');
  await pressButton(page, 'Delete account');
  await captureScreen(page, 'profile-delete');

  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');
  await openVideo(page, 'Jeju', JEJU_VIDEO_TITLE);
  await context.setOffline(true);
  await addToPlan(page, 'Hamdeok Beach', 'Busan weekend');
  await pressButton(page, 'Back');
  await openTab(page, 'Home');
  await pressButton(page, 'Profile');
  await pressButton(page, 'Sign out');
  await expect(page.getByText('Added to Busan weekend')).toBeHidden();
  await captureScreen(page, 'profile-sign-out-unsent');
});
