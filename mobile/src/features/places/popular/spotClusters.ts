import Supercluster from 'supercluster';

import type { PopularSpot } from '@/shared/api/types';
import type { Bounds } from '@/shared/geo/coordinates';
import { getLongitudeSpan } from '@/shared/geo/viewport';

/** The least distance between two pins, in screen points. */
const CLUSTER_RADIUS = 36;
/** Below the scale of a map fitted to one point, so that zooming to a cluster always splits it. */
const MAX_CLUSTER_SCALE = 12_000;
const SCALE_STEPS_PER_ZOOM_LEVEL = 4;
const WORLD_BOUNDS: Bounds = [-180, -90, 180, 90];

export interface SpotCluster {
  /** The spot whose pin is drawn. */
  spot: PopularSpot;
  /** The spots that its pin would overlap. */
  nearbySpots: PopularSpot[];
}

/** Returns the screen points per degree of longitude, in steps, so that a pan keeps the clusters. */
export function getClusterScale(viewport: Bounds, width: number): number {
  const zoom = Math.log2(width / getLongitudeSpan(viewport));
  return 2 ** (Math.floor(zoom * SCALE_STEPS_PER_ZOOM_LEVEL) / SCALE_STEPS_PER_ZOOM_LEVEL);
}

/** Groups the spots that would overlap at `scale`. The earliest in `spots` represents each group. */
export function clusterSpots(spots: PopularSpot[], scale: number): SpotCluster[] {
  if (scale > MAX_CLUSTER_SCALE) return spots.map((spot) => ({ spot, nearbySpots: [] }));

  // One zoom level, whose only tile is as wide as the world at `scale`.
  const options = { minZoom: 0, maxZoom: 0, extent: 360 * scale, radius: CLUSTER_RADIUS };
  const tree = new Supercluster<{ index: number }, object>(options).load(
    spots.map(({ place }, index) => ({
      type: 'Feature',
      properties: { index },
      geometry: { type: 'Point', coordinates: [place.lng, place.lat] },
    })),
  );

  return tree.getClusters(WORLD_BOUNDS, 0).flatMap(({ properties }) => {
    const indexes =
      'index' in properties
        ? [properties.index]
        : tree.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties.index);
    const [spot, ...nearbySpots] = spots.filter((_, index) => indexes.includes(index));
    return spot ? { spot, nearbySpots } : [];
  });
}
