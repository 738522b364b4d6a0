import fc from 'fast-check';

import type { LatLng } from '@/shared/geo/coordinates';

import { optimizeRoute } from './optimizeRoute';
import { getRouteLengthKm } from './routing/distances';

const anyPoint = fc.record({
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lng: fc.double({ min: -180, max: 180, noNaN: true }),
});
// A coarse grid, so that ties and identical points are frequent.
const jejuPoint = fc.record({
  lat: fc.nat(8).map((row) => 33.2 + row * 0.04),
  lng: fc.nat(16).map((column) => 126.2 + column * 0.05),
});
const anyRoute = fc.oneof(
  fc.array(anyPoint, { maxLength: 20, size: 'max' }),
  fc.array(jejuPoint, { maxLength: 20, size: 'max' }),
);

function createEquatorPoints(longitudes: number[]) {
  return longitudes.map((lng) => ({ lat: 0, lng }));
}

function getOptimizedLengthKm(points: LatLng[]) {
  return getRouteLengthKm(optimizeRoute(points).map((index) => points[index]!));
}

function findShortestLengthKm(route: LatLng[], remaining: LatLng[]): number {
  if (remaining.length === 0) return getRouteLengthKm(route);
  return Math.min(
    ...remaining.map((point, index) =>
      findShortestLengthKm([...route, point], remaining.toSpliced(index, 1)),
    ),
  );
}

it.each([
  { name: 'no points', longitudes: [], expected: [] },
  { name: 'one point', longitudes: [5], expected: [0] },
  { name: 'two points', longitudes: [5, 1], expected: [0, 1] },
  { name: 'shuffled points on a line', longitudes: [0, 3, 1, 4, 2], expected: [0, 2, 4, 1, 3] },
  { name: 'a first point in the middle', longitudes: [1, 5, 0, 3], expected: [0, 2, 3, 1] },
  { name: 'identical points', longitudes: [2, 2, 2, 2], expected: [0, 1, 2, 3] },
  {
    name: 'points across the date line',
    longitudes: [178, -178, 179, -179],
    expected: [0, 2, 3, 1],
  },
])('orders $name', ({ longitudes, expected }) => {
  expect(optimizeRoute(createEquatorPoints(longitudes))).toEqual(expected);
});

it('returns every index once', () => {
  fc.assert(
    fc.property(anyRoute, (points) => {
      expect(optimizeRoute(points).sort((left, right) => left - right)).toEqual([...points.keys()]);
    }),
  );
});

it('keeps the first point first', () => {
  fc.assert(
    fc.property(jejuPoint, anyRoute, (first, others) => {
      expect(optimizeRoute([first, ...others])[0]).toBe(0);
    }),
  );
});

it('never lengthens a route', () => {
  fc.assert(
    fc.property(anyRoute, (points) => {
      expect(getOptimizedLengthKm(points)).toBeLessThanOrEqual(getRouteLengthKm(points));
    }),
  );
});

it('returns the same order for the same points', () => {
  fc.assert(
    fc.property(anyRoute, (points) => {
      expect(optimizeRoute(points)).toEqual(optimizeRoute(points));
    }),
  );
});

it('leaves its argument unchanged', () => {
  const points = createEquatorPoints([0, 3, 1, 2]);

  optimizeRoute(points);

  expect(points).toEqual(createEquatorPoints([0, 3, 1, 2]));
});

it('finds the shortest route through seven points', () => {
  const sevenPoints = fc.array(jejuPoint, { minLength: 7, maxLength: 7 });

  for (const points of fc.sample(sevenPoints, { seed: 7, numRuns: 25 })) {
    const expectedLengthKm = findShortestLengthKm(points.slice(0, 1), points.slice(1));
    expect(getOptimizedLengthKm(points)).toBeCloseTo(expectedLengthKm, 4);
  }
});

it('comes within 2% of the shortest route through a shuffled grid of 200 points', () => {
  const points = Array.from({ length: 200 }, (_, index) => {
    const cell = (index * 73) % 200;
    return { lat: Math.floor(cell / 20) / 100, lng: (cell % 20) / 100 };
  });
  const shortestLengthKm = 199 * getRouteLengthKm(createEquatorPoints([0, 0.01]));

  expect(getOptimizedLengthKm(points) / shortestLengthKm).toBeLessThan(1.02);
});
