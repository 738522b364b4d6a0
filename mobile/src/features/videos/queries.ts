import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { getData } from '@/shared/api/client';
import { cursorPaging, flattenPages } from '@/shared/api/paging';
import type { Mood, TripLength, Video } from '@/shared/api/types';
import { useApi } from '@/shared/api/useApi';

export interface VideoFilters {
  region?: string;
  length?: TripLength;
  moods?: Mood[];
  creator?: string;
  providerVideoId?: string;
}

/** Returns the videos that match `filters`, most popular first. */
export function useVideos(filters: VideoFilters = {}): UseInfiniteQueryResult<Video[]> {
  const api = useApi();
  const query = { ...filters, moods: filters.moods?.join(',') || undefined };
  return useInfiniteQuery({
    queryKey: ['videos', 'list', query],
    queryFn: ({ pageParam: cursor, signal }) =>
      getData(api.GET('/videos', { params: { query: { ...query, cursor } }, signal })),
    ...cursorPaging,
    select: flattenPages,
  });
}
