import type { Bounds, LatLng } from './coordinates';
import { createBounds, getBoundsCenter, getLongitudeSpan } from './viewport';

/** A north-up view of the Web Mercator projection. */
export interface Camera {
  center: LatLng;
  /** Screen points per degree of longitude. */
  scale: number;
}

export interface Size {
  width: number;
  height: number;
}

const MAX_MERCATOR_LATITUDE = 85;
/** Keeps the largest pin inside the view. */
const FIT_PADDING = 36;
/** About 5 metres per point, so that a single place appears with its surroundings. */
const MAX_FIT_SCALE = 20_000;

/** Returns the distance of `lat` from the equator on the map, in degrees of longitude. */
export function projectLatitude(lat: number): number {
  const clampedLat = Math.max(-MAX_MERCATOR_LATITUDE, Math.min(lat, MAX_MERCATOR_LATITUDE));
  return (Math.asinh(Math.tan((clampedLat * Math.PI) / 180)) * 180) / Math.PI;
}

export function unprojectLatitude(projectedLat: number): number {
  return (Math.atan(Math.sinh((projectedLat * Math.PI) / 180)) * 180) / Math.PI;
}

function getPaddedLength(length: number): number {
  return Math.max(length - 2 * FIT_PADDING, length / 2, 1);
}

/** Returns the closest camera that shows all of `bounds` in a view of `size`. */
export function fitCamera(bounds: Bounds, size: Size): Camera {
  const bottom = projectLatitude(bounds[1]);
  const top = projectLatitude(bounds[3]);
  return {
    center: { lat: unprojectLatitude((bottom + top) / 2), lng: getBoundsCenter(bounds).lng },
    scale: Math.min(
      getPaddedLength(size.width) / getLongitudeSpan(bounds),
      getPaddedLength(size.height) / (top - bottom),
      MAX_FIT_SCALE,
    ),
  };
}

export function getVisibleBounds({ center, scale }: Camera, size: Size): Bounds {
  const halfHeight = size.height / scale / 2;
  const south = unprojectLatitude(projectLatitude(center.lat) - halfHeight);
  const north = unprojectLatitude(projectLatitude(center.lat) + halfHeight);
  return createBounds(
    { lat: (south + north) / 2, lng: center.lng },
    { lat: north - south, lng: size.width / scale },
  );
}
