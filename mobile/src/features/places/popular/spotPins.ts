import Supercluster from 'supercluster';

import type { MapPin } from '@/platform/map/types';
import type { PlaceSummary, PopularSpot } from '@/shared/api/types';
import { categoryIcons, categoryLabels } from '@/shared/format/labels';
import type { Bounds } from '@/shared/geo/coordinates';
import { getLongitudeSpan } from '@/shared/geo/viewport';
import { categoryColors, fixedColors } from '@/shared/theme/tokens';

const TILE_SIZE = 256;
const CLUSTER_RADIUS = 38;
/** Below the zoom of a map fitted to one point, so that pressing a cluster always splits it. */
const MAX_CLUSTER_ZOOM = 13;
const WORLD_BOUNDS: Bounds = [-180, -90, 180, 90];
const MIN_PIN_SIZE = 26;
const MAX_PIN_SIZE = 44;
const CLUSTER_PIN_SIZE = 36;

export interface SpotPin extends MapPin {
  /** One place, or all those of a cluster. */
  places: PlaceSummary[];
}

/** Returns the Web Mercator zoom level at which `viewport` is `width` points wide. */
export function getZoom(viewport: Bounds, width: number): number {
  return Math.floor(Math.log2((360 / getLongitudeSpan(viewport)) * (width / TILE_SIZE)));
}

export function createSpotPin({ place, score }: PopularSpot): SpotPin {
  return {
    id: place.id,
    lat: place.lat,
    lng: place.lng,
    label: `${place.name}, ${categoryLabels[place.category]}`,
    color: categoryColors[place.category],
    icon: categoryIcons[place.category],
    // Cubed, because most spots score in the upper half of the range.
    size: Math.round(MIN_PIN_SIZE + (MAX_PIN_SIZE - MIN_PIN_SIZE) * (score / 100) ** 3),
    places: [place],
  };
}

/** Returns a pin for each spot, merging those that would overlap at `zoom`. */
export function clusterSpots(spots: PopularSpot[], zoom: number): SpotPin[] {
  const index = new Supercluster<{ spot: PopularSpot }, object>({
    extent: TILE_SIZE,
    radius: CLUSTER_RADIUS,
    maxZoom: MAX_CLUSTER_ZOOM,
  }).load(
    spots.map((spot) => ({
      type: 'Feature',
      properties: { spot },
      geometry: { type: 'Point', coordinates: [spot.place.lng, spot.place.lat] },
    })),
  );

  return index.getClusters(WORLD_BOUNDS, zoom).map(({ properties, geometry }) => {
    if ('spot' in properties) return createSpotPin(properties.spot);

    const [lng, lat] = geometry.coordinates as [number, number];
    const places = index
      .getLeaves(properties.cluster_id, Infinity)
      .map((leaf) => leaf.properties.spot.place);
    return {
      // The library's cluster ids change with every load, which would remount the marker.
      id: `cluster:${lat},${lng}`,
      lat,
      lng,
      label: `${places.length} spots, zoom in`,
      color: fixedColors.scrim,
      text: String(places.length),
      size: CLUSTER_PIN_SIZE,
      places,
    };
  });
}
