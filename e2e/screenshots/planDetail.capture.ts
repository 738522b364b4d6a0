import { createAccount, getBody, signIn, type Account } from '../support/accounts';
import { captureScreen } from '../support/capture';
import { waitForMap } from '../support/map';
import { openPlan, pressButton } from '../support/navigation';
import { stallRequests, stubResponse } from '../support/network';
import { assignDays, fetchPlan, getRows, selectDayChip } from '../support/planDetail';
import { fetchItems, fetchVideos, seedPlan } from '../support/seed';
import { expect, test } from '../support/test';

async function dropKoreanPins({ api }: Account, count: number) {
  const items = [];
  for (let index = 0; index < count; index++) {
    const body = {
      name: `제주 애월 한담해안산책로 바다가 보이는 흑돼지 고기국수 ${index + 1}호점`,
      lat: 33.3 + Math.random() * 0.17,
      lng: 126.3 + Math.random() * 0.5,
    };
    items.push({ placeId: (await getBody(api.POST('/places', { body }))).id });
  }
  return items;
}

/** Four friends add one place from each Jeju video, and the first three days get theirs. */
async function seedSharedTrip(owner: Account) {
  const members = await Promise.all(['Jun', 'Sora', 'Hana'].map(createAccount));
  const dates = { startDate: '2027-04-09', endDate: '2027-04-12' };
  const plan = await seedPlan(owner, { title: 'Jeju with the crew', ...dates, members });
  const moments = (await fetchVideos(owner, 'Jeju')).map(({ id, places }) => ({
    id,
    ...places[3]!,
  }));
  moments.sort((left, right) => right.place.lng - left.place.lng);
  for (const [index, { id, place, startSec }] of moments.entries()) {
    const { api } = [owner, ...members][index % 4]!;
    const body = { items: [{ placeId: place.id, sourceVideoId: id, sourceStartSec: startSec }] };
    await getBody(api.POST('/plans/{id}/items/batch', { params: { path: { id: plan.id } }, body }));
  }
  return assignDays(owner, await fetchPlan(owner, plan), [1, 1, 1, 2, 2, 2, 3]);
}

test('plan with days, and its sheets', async ({ page, account }) => {
  const plan = await seedSharedTrip(account);
  await signIn(page, account);

  await openPlan(page, plan.title);
  await waitForMap(page);
  await captureScreen(page, 'plan-all-days');
  await selectDayChip(page, 'Day 4');
  await captureScreen(page, 'plan-empty-day');
  await selectDayChip(page, 'Day 1');
  await captureScreen(page, 'plan-day');
  await pressButton(page, 'Full-screen map');
  await captureScreen(page, 'plan-map');
  await pressButton(page, 'Back');
  await pressButton(page, 'Plan options');
  await captureScreen(page, 'plan-options');
  await pressButton(page, 'Close');

  await getRows(page).nth(1).click();
  await captureScreen(page, 'plan-item');
  await pressButton(page, /^Choose a day/);
  await captureScreen(page, 'plan-item-day');
  await page.getByRole('radio', { name: /^Day 1/ }).click();
  await pressButton(page, 'Add a note');
  await page.getByRole('textbox', { name: 'Note' }).click();
  await page
    .getByRole('textbox', { name: 'Note' })
    .fill('Low tide is at 2 pm. Jun brings the mat.');
  await captureScreen(page, 'plan-item-note');

  await page.context().setOffline(true);
  await pressButton(page, 'Save note');
  await expect(page.getByRole('textbox', { name: 'Note' })).toBeHidden();
  await pressButton(page, 'Close');
  await page
    .getByRole('checkbox', { name: /^Visited ./ })
    .first()
    .click();
  await captureScreen(page, 'plan-offline');
});

test('empty, simple and closed plans', async ({ page, account }) => {
  const owner = await createAccount('Jun');
  const items = await fetchItems(account, 'Busan', 4);
  const plan = await seedPlan(owner, { title: 'Busan weekend', items, members: [account] });
  await seedPlan(account, { title: 'Café wish list' });
  await signIn(page, account);

  await openPlan(page, 'Café wish list');
  await waitForMap(page);
  await captureScreen(page, 'plan-empty');
  await pressButton(page, 'Back');
  await openPlan(page, plan.title);
  await captureScreen(page, 'plan-simple');
  await owner.api.DELETE('/plans/{id}', { params: { path: { id: plan.id } } });
  await expect(page.getByText('This plan was deleted')).toBeVisible();
  await captureScreen(page, 'plan-deleted');
});

test('plan that is not on the phone yet', async ({ page, account }) => {
  const { inviteCode } = await seedPlan(account, { title: 'Busan weekend' });
  await stallRequests(page, /^\/plans/);
  await signIn(page, account);

  await page.goto(`/join/${inviteCode}`);
  await expect(page.getByRole('progressbar', { name: 'Loading plan', exact: true })).toBeVisible();
  await captureScreen(page, 'plan-loading');
  await stubResponse(page, /^\/plans/, { status: 500, json: { code: 'unavailable', detail: '' } });
  await page.goto(`/join/${inviteCode}`);
  await expect(page.getByText('Couldn’t load this plan')).toBeVisible();
  await captureScreen(page, 'plan-error');
});

test('plan at every limit', async ({ page, account }) => {
  test.slow();
  const names = Array.from({ length: 19 }, (_, index) => `여행친구 ${index + 1}`);
  const members = await Promise.all(names.map(createAccount));
  const plan = await seedPlan(account, {
    title: '스무 명이 함께 떠나는 제주도 구석구석 맛집과 카페와 오름 완전정복 여행',
    members,
  });
  const params = { path: { id: plan.id } };
  for (const member of [...members, account]) {
    const body = { items: await dropKoreanPins(member, 10) };
    await getBody(member.api.POST('/plans/{id}/items/batch', { params, body }));
  }
  await signIn(page, account);

  await openPlan(page, plan.title);
  await waitForMap(page);
  await captureScreen(page, 'plan-limits');
  await getRows(page).first().click();
  await captureScreen(page, 'plan-limits-item');
  await pressButton(page, 'Close');
  await pressButton(page, 'Split into days');
  await captureScreen(page, 'plan-limits-split');
  await pressButton(page, 'Use these days');
  await pressButton(page, 'Plan options');
  await pressButton(page, 'Day guide');
  await captureScreen(page, 'plan-limits-guide');
  await pressButton(page, 'Show to driver');
  await captureScreen(page, 'plan-limits-driver');
});
