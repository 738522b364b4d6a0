import type { NewPlanItem, PlaceSummary, PlanVideo } from '@/shared/api/types';

/** Keeps only the fields of `place` and `video` that a plan holds. */
export function createNewItem(
  place: PlaceSummary,
  video?: PlanVideo,
  startSec?: number | null,
): NewPlanItem {
  const { id, name, localName, category, lat, lng, address } = place;
  return {
    place: { id, name, localName, category, lat, lng, address },
    sourceVideoId: video?.id ?? null,
    sourceStartSec: video ? (startSec ?? null) : null,
    sourceVideo: video && { id: video.id, title: video.title, thumbnailUrl: video.thumbnailUrl },
  };
}
