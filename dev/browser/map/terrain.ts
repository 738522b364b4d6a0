import type { MultiLineString } from 'geojson';

/** Approximate hills of the demo regions, so that an inland view is not blank. */
export const hills = [
  { name: 'Hallasan', lat: 33.37, lng: 126.54, radiusKm: 19 },
  { name: 'Bukhansan', lat: 37.655, lng: 126.985, radiusKm: 6 },
  { name: 'Bugaksan', lat: 37.594, lng: 126.974, radiusKm: 1.6 },
  { name: 'Namsan, Seoul', lat: 37.551, lng: 126.99, radiusKm: 1.2 },
  { name: 'Gwanaksan', lat: 37.445, lng: 126.964, radiusKm: 4 },
  { name: 'Geumjeongsan', lat: 35.265, lng: 129.052, radiusKm: 4.5 },
  { name: 'Hwangnyeongsan', lat: 35.158, lng: 129.085, radiusKm: 2 },
  { name: 'Jangsan', lat: 35.196, lng: 129.148, radiusKm: 2.8 },
  { name: 'Gudeoksan', lat: 35.123, lng: 128.998, radiusKm: 2.2 },
  { name: 'Namsan, Gyeongju', lat: 35.789, lng: 129.224, radiusKm: 2.8 },
  { name: 'Tohamsan', lat: 35.801, lng: 129.345, radiusKm: 4 },
  { name: 'Seoraksan', lat: 38.13, lng: 128.44, radiusKm: 10 },
  { name: 'Odaesan', lat: 37.78, lng: 128.6, radiusKm: 13 },
  { name: 'Girinbong', lat: 35.814, lng: 127.173, radiusKm: 0.9 },
  { name: 'Wansan', lat: 35.805, lng: 127.142, radiusKm: 0.5 },
  { name: 'Moaksan', lat: 35.729, lng: 127.085, radiusKm: 5 },
  { name: 'Gubongsan', lat: 34.737, lng: 127.709, radiusKm: 1.1 },
  { name: 'Jirisan', lat: 35.32, lng: 127.66, radiusKm: 22 },
];

/** The approximate course of the Han River through Seoul. */
export const rivers: MultiLineString = {
  type: 'MultiLineString',
  coordinates: [
    [
      [126.66, 37.78],
      [126.68, 37.68],
      [126.8, 37.6],
      [126.88, 37.555],
      [126.93, 37.535],
      [126.96, 37.515],
      [126.99, 37.512],
      [127.02, 37.535],
      [127.04, 37.537],
      [127.08, 37.522],
      [127.105, 37.535],
      [127.125, 37.567],
      [127.17, 37.582],
      [127.28, 37.52],
    ],
  ],
};
