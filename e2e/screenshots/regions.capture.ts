import { getBody, signIn } from '../support/accounts';
import { captureScreen } from '../support/capture';
import { pressButton, pressCard } from '../support/navigation';
import { failRequests, stallRequests, stubResponse } from '../support/network';
import { test } from '../support/test';

const BRIEFING_PATH = /^\/regions\/./;

test('region briefing', async ({ page, account }) => {
  await signIn(page, account);
  await pressCard(page, 'Busan, ');
  await page.getByRole('heading', { name: 'Attractions' }).waitFor();
  await captureScreen(page, 'briefing');

  await page.getByRole('button', { name: /^Gwangalli Beach/ }).scrollIntoViewIfNeeded();
  await page.mouse.wheel(0, 300);
  await captureScreen(page, 'briefing-scrolled');

  await pressButton(page, 'Back');
  await stallRequests(page, BRIEFING_PATH);
  await pressCard(page, 'Jeju, ');
  await captureScreen(page, 'briefing-loading');

  await pressButton(page, 'Back');
  await failRequests(page, /^\/(?!media)/);
  await pressCard(page, 'Seoul, ');
  await captureScreen(page, 'briefing-error');

  await pressButton(page, 'Back');
  await pressCard(page, 'Busan, ');
  await captureScreen(page, 'briefing-offline');
});

test('region briefing with sparse content', async ({ page, account }) => {
  const { results } = await getBody(account.api.GET('/regions'));
  const params = { path: { id: results[0]!.id } };
  const briefing = await getBody(account.api.GET('/regions/{id}', { params }));
  await signIn(page, account);

  await stubResponse(page, BRIEFING_PATH, {
    json: { ...briefing, videoCount: 0, placeCount: 0, videos: [], attractions: [] },
  });
  await pressCard(page, 'Jeju, ');
  await captureScreen(page, 'briefing-empty');

  await pressButton(page, 'Back');
  const title =
    '제주도 2박 3일 뚜벅이 여행 🍊 현지인이 추천하는 동쪽 맛집과 오션뷰 카페, 숙소까지 총정리';
  const name = '서귀포 바다가 보이는 할머니의 오래된 해물 뚝배기와 갈치조림 본점';
  await stubResponse(page, BRIEFING_PATH, {
    json: {
      ...briefing,
      name: '제주특별자치도 서귀포시',
      coverUrl: null,
      videos: briefing.videos.map((video) => ({ ...video, title, thumbnailUrl: '' })),
      attractions: briefing.attractions.map((row) => ({ ...row, place: { ...row.place, name } })),
    },
  });
  await pressCard(page, 'Busan, ');
  await captureScreen(page, 'briefing-korean-without-images');
});
