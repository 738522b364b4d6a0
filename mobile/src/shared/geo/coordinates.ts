export interface LatLng {
  lat: number;
  lng: number;
}

/** In degrees. `west` is greater than `east` when the area crosses the date line. */
export type Bounds = [west: number, south: number, east: number, north: number];
