import type { LatLng as Coordinate, Region } from 'react-native-maps';

import type { Bounds, LatLng } from '@/shared/geo/coordinates';
import { createBounds, getBoundsCenter, getLongitudeSpan } from '@/shared/geo/viewport';

export function toCoordinate({ lat, lng }: LatLng): Coordinate {
  return { latitude: lat, longitude: lng };
}

export function toLatLng({ latitude, longitude }: Coordinate): LatLng {
  return { lat: latitude, lng: longitude };
}

export function toMapRegion(bounds: Bounds): Region {
  const [, south, , north] = bounds;
  return {
    ...toCoordinate(getBoundsCenter(bounds)),
    latitudeDelta: north - south,
    longitudeDelta: getLongitudeSpan(bounds),
  };
}

export function toBounds(region: Region): Bounds {
  return createBounds(toLatLng(region), { lat: region.latitudeDelta, lng: region.longitudeDelta });
}
