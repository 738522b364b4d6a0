import { useQuery } from '@tanstack/react-query';

import { getData } from '@/shared/api/client';
import type { VideoDetail } from '@/shared/api/types';
import { useApi } from '@/shared/api/useApi';

import { createCachedResult, type CachedResult } from './cachedResult';
import { useBookmarks } from './useBookmarks';

/** Returns the video with its timeline. A bookmarked video is available at once, also offline. */
export function useVideoDetail(videoId: string): CachedResult<VideoDetail> {
  const api = useApi();
  const query = useQuery({
    queryKey: ['videos', 'detail', videoId],
    queryFn: () => getData(api.GET('/videos/{id}', { params: { path: { id: videoId } } })),
  });
  // A bookmark made on a video card has no timeline until the server has answered.
  const bookmark = useBookmarks().data?.find(
    ({ video }) => video?.id === videoId && video.places.length > 0,
  );
  return createCachedResult(query.data ?? bookmark?.video ?? undefined, query);
}
