import type { Bookmark } from '@/shared/api/types';

import { isPlanWrite, isSameTarget, type QueuedWrite } from '../writes';

function applyWrite(bookmarks: Bookmark[], { id, createdAt, write }: QueuedWrite): Bookmark[] {
  if (isPlanWrite(write)) return bookmarks;
  if (write.type === 'removeBookmark') {
    return bookmarks.filter((bookmark) => !isSameTarget(bookmark, write));
  }
  if (bookmarks.some((bookmark) => isSameTarget(bookmark, write))) return bookmarks;
  const { targetType, targetId, video, article } = write;
  return [{ id, createdAt, targetType, targetId, video, article }, ...bookmarks];
}

/** Returns `bookmarks`, newest first, as the server will have them after `writes`. Idempotent. */
export function applyBookmarkWrites(bookmarks: Bookmark[], writes: QueuedWrite[]): Bookmark[] {
  return writes.reduce(applyWrite, bookmarks);
}
