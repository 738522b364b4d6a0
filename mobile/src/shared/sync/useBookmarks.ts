import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { shallowEqual, useSelector } from 'react-redux';

import type { Bookmark } from '@/shared/api/types';

import { createCachedResult, type CachedResult } from './cachedResult';
import { applyBookmarkWrites } from './queue/applyBookmarkWrites';
import type { SyncState } from './store';
import { useSyncEngine } from './useSyncEngine';
import { isPlanWrite, type QueuedWrite } from './writes';

function selectBookmarkWrites(state: SyncState): QueuedWrite[] {
  return state.writes.filter(({ write }) => !isPlanWrite(write));
}

/** Returns every bookmark, newest first, with pending writes applied. */
export function useBookmarks(): CachedResult<Bookmark[]> {
  const engine = useSyncEngine();
  const query = useQuery({ ...engine.bookmarks.listQuery, enabled: useIsFocused() });
  // `useQuery` notifies later than the store does, which would hide a just-acknowledged bookmark.
  const cached = useSyncExternalStore(engine.subscribe, () => engine.bookmarks.getBookmarks());
  const writes = useSelector(selectBookmarkWrites, shallowEqual);
  const bookmarks = applyBookmarkWrites(cached ?? [], writes);
  return createCachedResult(cached || bookmarks.length > 0 ? bookmarks : undefined, query);
}
