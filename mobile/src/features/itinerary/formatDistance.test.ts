import { formatDistance } from './formatDistance';

it.each([
  [0, '0 m'],
  [0.847, '850 m'],
  [0.996, '1 km'],
  [13.74, '13.7 km'],
  [26.02, '26 km'],
  [1204.4, '1,204 km'],
])('formats %p km as %p', (distanceKm, expected) => {
  expect(formatDistance(distanceKm)).toBe(expected);
});
