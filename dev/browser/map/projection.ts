import { projectLatitude, unprojectLatitude, type Camera } from '@/shared/geo/camera';
import { wrapLongitude, type LatLng } from '@/shared/geo/coordinates';
import { geoMercator, type GeoProjection } from 'd3-geo';

/** A position or displacement in screen points, with `y` increasing downward. */
export interface Offset {
  x: number;
  y: number;
}

const MIN_SCALE = 1.2;
const MAX_SCALE = 200_000;

/** Returns the displacement of `point` from the camera's centre. */
export function getOffset({ center, scale }: Camera, point: LatLng): Offset {
  return {
    x: wrapLongitude(point.lng - center.lng) * scale,
    y: (projectLatitude(center.lat) - projectLatitude(point.lat)) * scale,
  };
}

/** The inverse of `getOffset`. */
export function getPoint({ center, scale }: Camera, { x, y }: Offset): LatLng {
  return {
    lat: unprojectLatitude(projectLatitude(center.lat) - y / scale),
    lng: wrapLongitude(center.lng + x / scale),
  };
}

/** Moves the map's content by `offset`. */
export function panCamera(camera: Camera, { x, y }: Offset): Camera {
  return { ...camera, center: getPoint(camera, { x: -x, y: -y }) };
}

/** Scales the map by `factor`, keeping the point at `anchor` in position. */
export function zoomCamera(camera: Camera, factor: number, anchor: Offset): Camera {
  const scale = Math.max(MIN_SCALE, Math.min(camera.scale * factor, MAX_SCALE));
  return panCamera({ center: getPoint(camera, anchor), scale }, anchor);
}

/** Returns the d3 equivalent of `getOffset`. */
export function createProjection({ center, scale }: Camera): GeoProjection {
  return geoMercator()
    .rotate([-center.lng, 0])
    .center([0, center.lat])
    .scale((scale * 180) / Math.PI)
    .translate([0, 0]);
}
