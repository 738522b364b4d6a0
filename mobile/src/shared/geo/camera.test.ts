import fc from 'fast-check';

import { fitCamera, getVisibleBounds } from './camera';
import { containsPoint, getBounds, getLongitudeSpan } from './viewport';

const size = { width: 390, height: 320 };

const pointArbitrary = fc.record({
  lat: fc.double({ min: -80, max: 80, noNaN: true }),
  lng: fc.double({ min: -180, max: 180, noNaN: true }),
});

it('shows every fitted point', () => {
  fc.assert(
    fc.property(fc.array(pointArbitrary, { minLength: 1 }), (points) => {
      const visibleBounds = getVisibleBounds(fitCamera(getBounds(points)!, size), size);

      expect(points.filter((point) => !containsPoint(visibleBounds, point))).toEqual([]);
    }),
  );
});

it('shows about two kilometres around a single point', () => {
  const camera = fitCamera([126.5, 33.5, 126.5, 33.5], size);

  expect(getLongitudeSpan(getVisibleBounds(camera, size))).toBeCloseTo(0.0195, 4);
});

it('stays close to points on both sides of the date line', () => {
  const camera = fitCamera([179, -17, -179, -16], size);

  expect(getLongitudeSpan(getVisibleBounds(camera, size))).toBeLessThan(3);
});

it('keeps a finite scale at the poles', () => {
  expect(fitCamera([0, -90, 0, 90], size).scale).toBeCloseTo(0.69);
});
