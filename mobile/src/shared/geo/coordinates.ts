export interface LatLng {
  lat: number;
  lng: number;
}

/** In degrees. `west` is greater than `east` when the area crosses the date line. */
export type Bounds = [west: number, south: number, east: number, north: number];

/** Returns the degrees from `fromLng` eastward to `toLng`, in the range [0, 360). */
export function getEastwardOffset(fromLng: number, toLng: number): number {
  return (((toLng - fromLng) % 360) + 360) % 360;
}

/** Returns the equivalent of `lng` in the range [-180, 180). */
export function wrapLongitude(lng: number): number {
  return getEastwardOffset(-180, lng) - 180;
}
