import { getEastwardOffset, wrapLongitude, type Bounds, type LatLng } from './coordinates';

/** Returns the narrowest bounds around `points`, which may cross the date line, or `null` for none. */
export function getBounds(points: readonly LatLng[]): Bounds | null {
  const latitudes = points.map((point) => point.lat);
  const longitudes = points.map((point) => point.lng).sort((a, b) => a - b);
  let west = longitudes[0];
  let east = longitudes.at(-1);
  if (west === undefined || east === undefined) return null;

  // The bounds leave out the widest gap between adjacent longitudes.
  let widestGap = 360 - (east - west);
  let previousLng = west;
  for (const lng of longitudes) {
    if (lng - previousLng > widestGap) {
      widestGap = lng - previousLng;
      west = lng;
      east = previousLng;
    }
    previousLng = lng;
  }
  return [west, Math.min(...latitudes), east, Math.max(...latitudes)];
}

export function getLongitudeSpan([west, , east]: Bounds): number {
  return west <= east ? east - west : east - west + 360;
}

export function getBoundsCenter(bounds: Bounds): LatLng {
  const [west, south, , north] = bounds;
  return { lat: (south + north) / 2, lng: wrapLongitude(west + getLongitudeSpan(bounds) / 2) };
}

/** Returns the south-west and north-east corners. It also accepts the API's `bbox` array. */
export function getBoundsCorners(bounds: readonly number[]): LatLng[] {
  const [west, south, east, north] = bounds as Bounds;
  return [
    { lat: south, lng: west },
    { lat: north, lng: east },
  ];
}

/** Returns the bounds that extend half of `span` on each side of `center`, limited to the globe. */
export function createBounds(center: LatLng, span: LatLng): Bounds {
  const south = Math.max(center.lat - span.lat / 2, -90);
  const north = Math.min(center.lat + span.lat / 2, 90);
  if (span.lng >= 360) return [-180, south, 180, north];
  const west = wrapLongitude(center.lng - span.lng / 2);
  return [west, south, wrapLongitude(west + span.lng), north];
}

export function containsPoint(bounds: Bounds, { lat, lng }: LatLng): boolean {
  const [west, south, , north] = bounds;
  const isInLongitude = getEastwardOffset(west, lng) <= getLongitudeSpan(bounds);
  return isInLongitude && lat >= south && lat <= north;
}

/** Returns the corners of an area about 15 km across, centred on `point`. */
export function getSurroundingCorners(point: LatLng): LatLng[] {
  return getBoundsCorners(createBounds(point, { lat: 0.14, lng: 0.14 }));
}
