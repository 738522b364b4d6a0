import { captureScreen } from '../support/capture';
import { API_URL } from '../support/environment';
import { fetchItems, seedPlan } from '../support/seed';
import { test } from '../support/test';

test('invite page', async ({ page, account }) => {
  const { inviteCode } = await seedPlan(account, {
    title: '부산 골목 맛집과 카페 투어, 친구들과 3박 4일',
    startDate: '2027-04-09',
    endDate: '2027-04-12',
    items: await fetchItems(account, 'Busan', 11),
  });

  await page.goto(`${API_URL}/join/${inviteCode}`);
  await captureScreen(page, 'invite-page');

  await page.goto(`${API_URL}/join/EXPIRED`);
  await captureScreen(page, 'invite-page-expired');
});
