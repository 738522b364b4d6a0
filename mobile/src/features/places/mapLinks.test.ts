import { Platform } from 'react-native';

import type { PlaceSummary } from '@/shared/api/types';

import { getMapsApps, getMapsUrl, isInKorea } from './mapLinks';

const place: PlaceSummary = {
  id: 'place-1',
  name: 'Salt & Pepper (Jeju)',
  localName: '소금, 후추',
  category: 'food',
  lat: 33.5432,
  lng: 126.6697,
  address: '',
};

it.each([
  ['apple', 'https://maps.apple.com/?ll=33.543200,126.669700&q=Salt%20%26%20Pepper%20(Jeju)'],
  [
    'google',
    Platform.select({
      ios: 'https://www.google.com/maps/search/?api=1&query=33.543200,126.669700',
      android: 'geo:0,0?q=33.543200,126.669700(Salt%20%26%20Pepper%20Jeju)',
    }),
  ],
  [
    'naver',
    `nmap://place?lat=33.543200&lng=126.669700&name=${encodeURIComponent('소금, 후추')}&appname=app.seenthere.mobile`,
  ],
  [
    'kakao',
    `https://map.kakao.com/link/map/${encodeURIComponent('소금 후추')},33.543200,126.669700`,
  ],
] as const)('builds the %s link', (app, expected) => {
  expect(getMapsUrl(app, place)).toBe(expected);
});

it('sends the name to a Korean app when there is no local name', () => {
  expect(getMapsUrl('kakao', { ...place, name: 'Udo', localName: '' })).toContain('/map/Udo,');
});

it.each([
  ['Seoul', 37.57, 126.98, true],
  ['Marado', 33.12, 126.27, true],
  ['Busan', 35.05, 129.09, true],
  ['Ulleungdo', 37.5, 130.87, true],
  ['Tsushima', 34.65, 129.47, false],
  ['Fukuoka', 33.59, 130.4, false],
])('tells whether %s is in Korea', (_name, lat, lng, expected) => {
  expect(isInKorea({ lat, lng })).toBe(expected);
});

it('offers only the platform’s global apps outside Korea', () => {
  expect(getMapsApps({ lat: 35.68, lng: 139.76 })).toEqual(
    Platform.select({ ios: ['apple', 'google'], android: ['google'] }),
  );
});
