import { usePopularRegions } from '@/features/regions/queries';
import type { LatLng } from '@/shared/geo/coordinates';
import { getBoundsCorners, getSurroundingCorners } from '@/shared/geo/viewport';

import { useUserLocation } from '../useUserLocation';

interface SpotAreas {
  /** `bbox` if there is one, else the user's surroundings, else the most popular region. */
  initialCorners: LatLng[];
  /** Where to send a user whose viewport has no spots. */
  topRegion: { name: string; corners: LatLng[] } | undefined;
}

export function useSpotAreas(bbox: number[] | undefined): SpotAreas {
  const { userLocation } = useUserLocation();
  const region = usePopularRegions().data?.[0];
  const topRegion = region && { name: region.name, corners: getBoundsCorners(region.bbox) };

  if (bbox) return { initialCorners: getBoundsCorners(bbox), topRegion };
  if (userLocation) return { initialCorners: getSurroundingCorners(userLocation), topRegion };
  return { initialCorners: topRegion?.corners ?? [], topRegion };
}
