import type { MapPin } from '@/platform/map/types';
import { categoryIcons, categoryLabels } from '@/shared/format/labels';
import { categoryColors } from '@/shared/theme/tokens';

import type { SpotCluster } from './spotClusters';

const MIN_PIN_SIZE = 24;
const MAX_PIN_SIZE = 44;

export function createSpotPin({ spot: { place, score }, nearbySpots }: SpotCluster): MapPin {
  const label = `${place.name}, ${categoryLabels[place.category]}`;
  const nearbyCount = nearbySpots.length;
  return {
    id: place.id,
    lat: place.lat,
    lng: place.lng,
    label: nearbyCount > 0 ? `${label}, and ${nearbyCount} nearby` : label,
    badge: nearbyCount > 0 ? `+${nearbyCount}` : undefined,
    color: categoryColors[place.category],
    icon: categoryIcons[place.category],
    // Cubed, because most spots score in the upper half of the range.
    size: Math.round(MIN_PIN_SIZE + (MAX_PIN_SIZE - MIN_PIN_SIZE) * (score / 100) ** 3),
  };
}
