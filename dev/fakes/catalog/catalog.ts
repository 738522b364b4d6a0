import type { Article, Place, Region, VideoDetail } from '@/shared/api/types';

import { articles } from './articles';
import { places, spotScores } from './places';
import { regions } from './regions';
import { videos } from './videos';

/** Each list is in the order in which the API returns it. */
export interface Catalog {
  regions: Region[];
  places: Place[];
  videos: VideoDetail[];
  articles: Article[];
  spotScores: Record<string, number>;
}

/** Returns a deep copy, which a test may change. */
export function createCatalog(): Catalog {
  return structuredClone({
    regions: Object.values(regions),
    places: Object.values(places),
    videos: Object.values(videos),
    articles: Object.values(articles),
    spotScores,
  });
}
