import type { PlaceDetail } from '@/shared/api/types';
import { categoryLabels } from '@/shared/format/labels';
import { joinDetails } from '@/shared/format/text';

/** Returns "No. 1 in Jeju · Sight", or "Jeju · Sight" for a place without a rank. */
export function formatSpotOverline({ regionName, regionRank, category }: PlaceDetail): string {
  const regionText = regionName && regionRank ? `No. ${regionRank} in ${regionName}` : regionName;
  return joinDetails(regionText, categoryLabels[category]);
}
