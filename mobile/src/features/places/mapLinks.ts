import { Platform } from 'react-native';

import { APP_ID } from '@/platform/appId';
import type { PlaceSummary } from '@/shared/api/types';
import type { Bounds, LatLng } from '@/shared/geo/coordinates';
import { containsPoint } from '@/shared/geo/viewport';

export const mapsAppNames = {
  apple: 'Apple Maps',
  google: 'Google Maps',
  naver: 'Naver Map',
  kakao: 'KakaoMap',
};

export type MapsApp = keyof typeof mapsAppNames;

export const globalMapsApps: MapsApp[] = Platform.OS === 'ios' ? ['apple', 'google'] : ['google'];
export const koreanMapsApps: MapsApp[] = ['naver', 'kakao'];

/** Three boxes, because a single one would include Tsushima and northern Kyushu. */
const SOUTH_KOREA_AREAS: Bounds[] = [
  [124.5, 33, 128.9, 38.7],
  [128.9, 34.9, 129.7, 38],
  [130.7, 37.1, 132, 37.6],
];

export function isInKorea(point: LatLng): boolean {
  return SOUTH_KOREA_AREAS.some((area) => containsPoint(area, point));
}

/** Returns the apps that have a map of `point`. */
export function getMapsApps(point: LatLng): MapsApp[] {
  return isInKorea(point) ? [...globalMapsApps, ...koreanMapsApps] : globalMapsApps;
}

/** Returns a link that opens on any device, for sharing. */
export function getWebMapUrl({ lat, lng }: LatLng): string {
  return `https://www.google.com/maps/search/?api=1&query=${lat.toFixed(6)},${lng.toFixed(6)}`;
}

export function getMapsUrl(app: MapsApp, place: PlaceSummary): string {
  // Without `toFixed`, a value near zero would be written with an exponent.
  const lat = place.lat.toFixed(6);
  const lng = place.lng.toFixed(6);
  const localName = place.localName || place.name;
  switch (app) {
    case 'apple':
      return `https://maps.apple.com/?ll=${lat},${lng}&q=${encodeURIComponent(place.name)}`;
    case 'google':
      // Google's web URL takes coordinates or a name. Android's takes both, the name in parentheses.
      return Platform.OS === 'android'
        ? `geo:0,0?q=${lat},${lng}(${encodeURIComponent(place.name.replace(/[()]/g, ''))})`
        : getWebMapUrl(place);
    case 'naver':
      return `nmap://place?lat=${lat}&lng=${lng}&name=${encodeURIComponent(localName)}&appname=${APP_ID}`;
    case 'kakao':
      // Commas separate the fields of this path.
      return `https://map.kakao.com/link/map/${encodeURIComponent(localName.replaceAll(',', ''))},${lat},${lng}`;
  }
}
