import type { Page } from '@playwright/test';

import type { BookmarkTargetType } from '@/shared/api/types';

import { getBody, type Account } from './accounts';

/** Bookmarks the `count` most popular videos, or the `count` newest magazine items. */
export async function seedBookmarks(
  { api }: Account,
  targetType: BookmarkTargetType,
  count: number,
): Promise<void> {
  const { results } = await getBody(api.GET(`/${targetType}s`));
  for (const { id: targetId } of results.slice(0, count)) {
    const params = { path: { targetType, targetId } };
    await getBody(api.PUT('/bookmarks/{targetType}/{targetId}', { params }));
  }
}

/** Drags the row of `title` to the left by `distance` pixels, and keeps the pointer down. */
export async function dragBookmark(page: Page, title: string, distance: number): Promise<void> {
  const box = await page.getByRole('button', { name: new RegExp(`^${title}`) }).boundingBox();
  if (!box) throw new Error(`No bookmark row with title="${title}" is visible.`);
  const startX = box.x + box.width - 5;
  const y = box.y + box.height / 2;
  await page.mouse.move(startX, y);
  await page.mouse.down();
  await page.mouse.move(startX - distance, y, { steps: 12 });
}
