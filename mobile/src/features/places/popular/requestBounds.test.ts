import fc from 'fast-check';

import { containsPoint, createBounds, getBoundsCorners } from '@/shared/geo/viewport';

import { getRequestBounds } from './requestBounds';

const createDegreesArbitrary = (min: number, max: number) =>
  fc.integer({ min: min * 1024, max: max * 1024 }).map((value) => value / 1024);

it('covers the viewport anywhere on the globe', () => {
  const center = fc.record({
    lat: createDegreesArbitrary(-85, 85),
    lng: createDegreesArbitrary(-180, 180),
  });
  const span = fc.record({
    lat: createDegreesArbitrary(0, 170),
    lng: createDegreesArbitrary(0, 400),
  });

  fc.assert(
    fc.property(center, span, (...area) => {
      const viewport = createBounds(...area);
      const bounds = getRequestBounds(viewport);

      expect(getBoundsCorners(viewport).every((corner) => containsPoint(bounds, corner))).toBe(
        true,
      );
    }),
  );
});
