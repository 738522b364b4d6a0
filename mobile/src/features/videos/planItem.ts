import type { NewPlanItem, PlaceAppearance, PlaceSummary } from '@/shared/api/types';

/** Copies only the fields that a plan shows, because the write queue stores the item. */
export function createPlanItem(
  { id, name, localName, category, lat, lng, address }: PlaceSummary,
  appearance?: PlaceAppearance,
): NewPlanItem {
  const place = { id, name, localName, category, lat, lng, address };
  if (!appearance) return { place, sourceVideoId: null, sourceStartSec: null };

  const { video, startSec } = appearance;
  return {
    place,
    sourceVideoId: video.id,
    sourceStartSec: startSec,
    sourceVideo: { id: video.id, title: video.title, thumbnailUrl: video.thumbnailUrl },
  };
}
