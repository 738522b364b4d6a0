import { replaceEqualDeep, type QueryClient } from '@tanstack/react-query';

import { getData, type ApiClient } from '@/shared/api/client';
import { fetchAllPages } from '@/shared/api/paging';
import type { Bookmark } from '@/shared/api/types';

import { isSameTarget, type BookmarkTarget } from '../writes';
import type { CacheQuery } from './refreshQuery';

const QUERY_KEY = ['bookmarks'];

/** The server's copy of the user's bookmarks, newest first, without pending writes. */
export class BookmarkCache {
  private readonly api: ApiClient;
  private readonly queryClient: QueryClient;

  readonly listQuery: CacheQuery<Bookmark[]> = {
    queryKey: QUERY_KEY,
    queryFn: () => this.fetchBookmarks(),
  };

  constructor(api: ApiClient, queryClient: QueryClient) {
    this.api = api;
    this.queryClient = queryClient;
    // The default structural sharing matches by index, so an insertion would copy every bookmark
    // and storage would write them all again.
    queryClient.setQueryDefaults(QUERY_KEY, { gcTime: Infinity, structuralSharing: false });
  }

  getBookmarks(): Bookmark[] | undefined {
    return this.queryClient.getQueryData(QUERY_KEY);
  }

  restoreBookmarks(bookmarks: Bookmark[] | undefined): void {
    this.queryClient.setQueryData(QUERY_KEY, bookmarks, { updatedAt: 0 });
  }

  /** Replaces the bookmark of `target`. A `bookmark` of `null` removes it. */
  storeBookmark(target: BookmarkTarget, bookmark: Bookmark | null): void {
    const others = (this.getBookmarks() ?? []).filter((other) => !isSameTarget(other, target));
    // One bookmark says nothing about the age of the rest of the list.
    const updatedAt = this.queryClient.getQueryState(QUERY_KEY)?.dataUpdatedAt ?? 0;
    this.queryClient.setQueryData(QUERY_KEY, bookmark ? [bookmark, ...others] : others, {
      updatedAt,
    });
  }

  private async fetchBookmarks(): Promise<Bookmark[]> {
    const cached = this.getBookmarks();
    const fetched = await fetchAllPages((cursor) =>
      getData(this.api.GET('/bookmarks', { params: { query: { cursor } } })),
    );
    // Bookmarks have no revision, so a list that overlapped a write may or may not include it.
    if (this.getBookmarks() !== cached) return this.fetchBookmarks();

    const cachedById = new Map(cached?.map((bookmark) => [bookmark.id, bookmark]));
    return fetched.map((bookmark) => replaceEqualDeep(cachedById.get(bookmark.id), bookmark));
  }
}
