import { getBody, signIn } from '../support/accounts';
import { captureScreen } from '../support/capture';
import { pressButton, pressCard } from '../support/navigation';
import { failRequests, stallRequests, stubResponse } from '../support/network';
import { test } from '../support/test';

const SLOT_PATH = /^\/slot-results$/;

test('slot', async ({ page, account }) => {
  await signIn(page, account);
  await pressCard(page, 'Spin for a trip');
  await captureScreen(page, 'slot');

  await pressButton(page, 'Past tickets');
  await page.getByText('No tickets yet').waitFor();
  await captureScreen(page, 'slot-history-empty');

  await getBody(account.api.POST('/slot-results'));
  const result = await getBody(account.api.POST('/slot-results'));
  await pressButton(page, 'Spin now');
  await page.getByText('Your ticket to').waitFor();
  await captureScreen(page, 'slot-ticket');

  await pressButton(page, 'Past tickets');
  await captureScreen(page, 'slot-history');

  await pressButton(page, 'Close');
  const title =
    '강릉 1박 2일 뚜벅이 여행 🌊 바다 보고 커피 마시고 중앙시장 먹방까지 완벽한 코스 총정리';
  const region = { ...result.region, name: '강원특별자치도 강릉' };
  await stubResponse(page, SLOT_PATH, {
    json: { ...result, region, video: { ...result.video, title } },
  });
  await pressButton(page, 'Spin again');
  await page.getByText(title).waitFor();
  await captureScreen(page, 'slot-ticket-korean');

  await stallRequests(page, SLOT_PATH);
  await pressButton(page, 'Spin again');
  await captureScreen(page, 'slot-spinning');

  await pressButton(page, 'Back');
  await pressCard(page, 'Spin for a trip');
  await failRequests(page, SLOT_PATH);
  await pressButton(page, 'Spin');
  await captureScreen(page, 'slot-error');

  await stubResponse(page, SLOT_PATH, { status: 422, json: { code: 'empty_catalog' } });
  await pressButton(page, 'Retry');
  await captureScreen(page, 'slot-empty');
});
