import * as Haptics from 'expo-haptics';
import type { ReactNode } from 'react';

import type { Article, Video, VideoDetail } from '@/shared/api/types';
import { useBookmarks } from '@/shared/sync/useBookmarks';
import { useWriteQueue } from '@/shared/sync/useWriteQueue';
import { isSameTarget, type BookmarkTarget } from '@/shared/sync/writes';
import { IconButton, type IconButtonVariant } from '@/shared/ui/IconButton';

type BookmarkButtonProps = { variant?: IconButtonVariant } & (
  { video: Video | VideoDetail; article?: undefined } | { article: Article; video?: undefined }
);

export function BookmarkButton({ video, article, variant }: BookmarkButtonProps): ReactNode {
  const { data: bookmarks = [] } = useBookmarks();
  const { enqueue } = useWriteQueue();
  const { id, title } = video ?? article;
  const target: BookmarkTarget = { targetType: video ? 'video' : 'article', targetId: id };
  const isBookmarked = bookmarks.some((bookmark) => isSameTarget(bookmark, target));

  function toggleBookmark(): void {
    void Haptics.selectionAsync();
    if (isBookmarked) {
      enqueue({ type: 'removeBookmark', ...target });
      return;
    }
    enqueue({
      type: 'addBookmark',
      ...target,
      // A video from a list has no timeline. The server's response to this write brings it.
      video: video ? { places: [], ...video } : null,
      article: article ?? null,
    });
  }

  return (
    <IconButton
      icon={isBookmarked ? 'bookmark' : 'bookmark-outline'}
      label={isBookmarked ? `Remove bookmark: ${title}` : `Bookmark: ${title}`}
      color={isBookmarked ? 'brand' : 'foreground'}
      iconSize={variant === 'floating' ? 19 : 22}
      variant={variant}
      onPress={toggleBookmark}
    />
  );
}
