import { getDistanceKm } from './distance';

it.each([
  ['identical points', { lat: 33.5, lng: 126.5 }, { lat: 33.5, lng: 126.5 }, 0],
  ['Seoul and Busan', { lat: 37.5665, lng: 126.978 }, { lat: 35.1796, lng: 129.0756 }, 325],
  ['points across the date line', { lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 }, 111],
  ['antipodes', { lat: 12, lng: 30 }, { lat: -12, lng: -150 }, 20015],
])('measures the distance between %s', (_name, from, to, expectedKm) => {
  expect(getDistanceKm(from, to)).toBeCloseTo(expectedKm, 0);
});
