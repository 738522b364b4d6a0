import type { Bounds } from '@/shared/geo/coordinates';
import { createBounds, getBoundsCenter, getLongitudeSpan } from '@/shared/geo/viewport';

const MIN_STEP_DEGREES = 1 / 256;

/** Widens `viewport` to a grid, so that a small pan repeats the same request and hits the cache. */
export function getRequestBounds(viewport: Bounds): Bounds {
  const [, south, , north] = viewport;
  const longitudeSpan = getLongitudeSpan(viewport);
  const step = Math.max(2 ** Math.floor(Math.log2(longitudeSpan / 2)), MIN_STEP_DEGREES);
  const center = getBoundsCenter(viewport);

  const snapCenter = (degrees: number): number => Math.round(degrees / step) * step;
  // The extra step covers the half step by which the centre can move in either direction.
  const snapSpan = (degrees: number): number => (Math.ceil(degrees / step) + 1) * step;
  return createBounds(
    { lat: snapCenter(center.lat), lng: snapCenter(center.lng) },
    { lat: snapSpan(north - south), lng: snapSpan(longitudeSpan) },
  );
}
