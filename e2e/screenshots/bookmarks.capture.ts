import { getBody, signIn } from '../support/accounts';
import { dragBookmark, seedBookmarks } from '../support/bookmarks';
import { captureScreen } from '../support/capture';
import { openTab, pressButton } from '../support/navigation';
import { stallRequests, stubResponse } from '../support/network';
import { test } from '../support/test';

const LIST_PATH = /^\/bookmarks$/;

test('bookmarks', async ({ page, account }) => {
  await seedBookmarks(account, 'video', 4);
  await seedBookmarks(account, 'article', 2);
  await signIn(page, account);
  await openTab(page, 'Bookmarks');
  await captureScreen(page, 'bookmarks');

  await dragBookmark(page, 'What to eat after dark', 160);
  await captureScreen(page, 'bookmarks-swipe');

  await page.context().setOffline(true);
  await page.mouse.up();
  await page.getByRole('button', { name: 'Undo' }).waitFor();
  await captureScreen(page, 'bookmarks-undo-offline');
});

test('bookmarks states', async ({ page, account }) => {
  async function reloadBookmarks() {
    await page.reload();
    await openTab(page, 'Bookmarks');
  }

  await stubResponse(page, LIST_PATH, { status: 500, json: { code: 'unavailable' } });
  await signIn(page, account);
  await openTab(page, 'Bookmarks');
  await captureScreen(page, 'bookmarks-error');

  await stallRequests(page, LIST_PATH);
  await pressButton(page, 'Retry');
  await captureScreen(page, 'bookmarks-loading');

  await page.unrouteAll();
  await reloadBookmarks();
  await captureScreen(page, 'bookmarks-empty');

  await seedBookmarks(account, 'video', 3);
  const { results } = await getBody(account.api.GET('/bookmarks'));
  const title =
    '부산 2박 3일 여행 브이로그 🌊 광안리 오션뷰 숙소부터 현지인 맛집, 전포 카페거리까지';
  const koreanResults = results.map((row) => ({ ...row, video: { ...row.video, title } }));
  await stubResponse(page, LIST_PATH, { json: { next: null, results: koreanResults } });
  await reloadBookmarks();
  await captureScreen(page, 'bookmarks-korean');
});
