import { formatKindAndRegion } from '@/features/magazine/articleLabels';
import type { Bookmark } from '@/shared/api/types';
import { formatCount, joinDetails } from '@/shared/format/text';

interface BookmarkSummary {
  overline: string;
  title: string;
  details: string;
  imageUrl: string;
}

export function summarizeBookmark({ id, video, article }: Bookmark): BookmarkSummary {
  if (video) {
    return {
      overline: joinDetails('Video', video.regionName),
      title: video.title,
      details: joinDetails(
        video.isAvailable ? video.creatorName : 'Video unavailable',
        formatCount(video.placeCount, 'place'),
      ),
      imageUrl: video.thumbnailUrl,
    };
  }
  if (!article) throw new Error(`The bookmark with id=${id} has neither a video nor an article.`);
  return {
    overline: formatKindAndRegion(article),
    title: article.title,
    details: article.summary,
    imageUrl: article.coverUrl,
  };
}
