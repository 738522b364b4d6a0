import { signIn } from './support/accounts';
import { dragBookmark, seedBookmarks } from './support/bookmarks';
import { openTab, pressButton, pressCard } from './support/navigation';
import { JEJU_VIDEO_TITLE } from './support/seed';
import { expect, test } from './support/test';

test('a video bookmarked on its card opens from Bookmarks', async ({ page, account }) => {
  await signIn(page, account);
  await openTab(page, 'Search');
  await pressButton(page, `Bookmark: ${JEJU_VIDEO_TITLE}`);
  await openTab(page, 'Bookmarks');
  await pressCard(page, JEJU_VIDEO_TITLE);

  await expect(page.getByRole('heading', { name: JEJU_VIDEO_TITLE })).toBeVisible();
});

test.describe('after a swipe on the only bookmark', () => {
  test.beforeEach(async ({ page, account }) => {
    await seedBookmarks(account, 'video', 1);
    await signIn(page, account);
    await openTab(page, 'Bookmarks');
    await dragBookmark(page, JEJU_VIDEO_TITLE, 220);
    await page.mouse.up();
    await expect(page.getByRole('heading', { name: 'No bookmarks yet' })).toBeVisible();
  });

  test('the server deletes it', async ({ account }) => {
    const fetchBookmarks = async () => (await account.api.GET('/bookmarks')).data?.results;

    await expect.poll(fetchBookmarks, { timeout: 20_000 }).toEqual([]);
  });

  test('Undo restores it', async ({ page }) => {
    await pressButton(page, 'Undo');

    await expect(page.getByRole('button', { name: `${JEJU_VIDEO_TITLE}, Video` })).toBeInViewport({
      ratio: 1,
    });
  });
});
