import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useOpenArticle } from '@/features/magazine/useOpenArticle';
import type { Bookmark, BookmarkTargetType } from '@/shared/api/types';
import type { CachedResult } from '@/shared/sync/cachedResult';
import { useBookmarks } from '@/shared/sync/useBookmarks';
import { useWriteQueue } from '@/shared/sync/useWriteQueue';

interface BookmarkList extends CachedResult<Bookmark[]> {
  /** The number of bookmarks before `targetType` filters `data`. */
  totalCount: number;
  targetType: BookmarkTargetType | null;
  setTargetType: (targetType: BookmarkTargetType | null) => void;
  openBookmark: (bookmark: Bookmark) => void;
  removeBookmark: (bookmark: Bookmark) => void;
}

export function useBookmarkList(): BookmarkList {
  const navigation = useNavigation();
  const openArticle = useOpenArticle();
  const { enqueueWithUndo } = useWriteQueue();
  const { data, error, refetch } = useBookmarks();
  const [selectedType, setSelectedType] = useState<BookmarkTargetType | null>(null);

  // An empty list hides its filter chips, so a kept filter would hide the next bookmark.
  if (selectedType && data?.length === 0) setSelectedType(null);

  function openBookmark({ article, targetId }: Bookmark): void {
    if (article) openArticle(article);
    else navigation.navigate('Video', { videoId: targetId });
  }

  function removeBookmark({ targetType, targetId }: Bookmark): void {
    enqueueWithUndo({ type: 'removeBookmark', targetType, targetId }, 'Bookmark removed');
  }

  return {
    data: selectedType ? data?.filter(({ targetType }) => targetType === selectedType) : data,
    error,
    refetch,
    totalCount: data?.length ?? 0,
    targetType: selectedType,
    setTargetType: setSelectedType,
    openBookmark,
    removeBookmark,
  };
}
