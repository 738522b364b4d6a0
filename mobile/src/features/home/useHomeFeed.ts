import { useArticles } from '@/features/magazine/queries';
import { usePopularRegions } from '@/features/regions/queries';
import { useVideos } from '@/features/videos/queries';
import type { Article, Region, Video } from '@/shared/api/types';

const MAX_ARTICLES = 6;
const MAX_VIDEOS = 6;

export interface FeedSection<Item> {
  /** Undefined until the first response. */
  items: Item[] | undefined;
  isLoading: boolean;
}

interface HomeFeed {
  regions: FeedSection<Region>;
  articles: FeedSection<Article>;
  videos: FeedSection<Video>;
  /** The error of a section that has nothing to show. */
  error: Error | undefined;
  isEmpty: boolean;
  refetch: () => Promise<unknown>;
}

export function useHomeFeed(): HomeFeed {
  const regions = usePopularRegions();
  const articles = useArticles();
  const videos = useVideos();
  const queries = [regions, articles, videos];
  return {
    regions: { items: regions.data, isLoading: regions.isPending },
    articles: { items: articles.data?.slice(0, MAX_ARTICLES), isLoading: articles.isPending },
    videos: { items: videos.data?.slice(0, MAX_VIDEOS), isLoading: videos.isPending },
    error: queries.find((query) => query.isLoadingError)?.error,
    isEmpty: queries.every((query) => query.data?.length === 0),
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
