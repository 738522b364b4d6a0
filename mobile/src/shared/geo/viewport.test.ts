import { containsPoint, createBounds, getBounds, getBoundsCenter } from './viewport';

describe('getBounds', () => {
  it('returns null for no points', () => {
    expect(getBounds([])).toBeNull();
  });

  it('returns an empty area for identical points', () => {
    const point = { lat: 33, lng: 126 };
    expect(getBounds([point, point])).toEqual([126, 33, 126, 33]);
  });

  it('encloses every point', () => {
    const points = [
      { lat: 35, lng: 129 },
      { lat: 33, lng: 126 },
      { lat: 37, lng: 127 },
    ];
    expect(getBounds(points)).toEqual([126, 33, 129, 37]);
  });

  it('crosses the date line when that is narrower', () => {
    const points = [
      { lat: -18, lng: 178 },
      { lat: -14, lng: -172 },
      { lat: -21, lng: -175 },
    ];
    expect(getBounds(points)).toEqual([178, -21, -172, -14]);
  });
});

describe('createBounds', () => {
  it('wraps an edge that passes the date line', () => {
    expect(createBounds({ lat: 0, lng: 179 }, { lat: 2, lng: 4 })).toEqual([177, -1, -179, 1]);
  });

  it('limits an oversized span to the globe', () => {
    expect(createBounds({ lat: 0, lng: 20 }, { lat: 200, lng: 400 })).toEqual([-180, -90, 180, 90]);
  });
});

it('finds the centre of bounds that cross the date line', () => {
  expect(getBoundsCenter([178, -20, -172, -10])).toEqual({ lat: -15, lng: -177 });
});

it.each([
  [179, true],
  [-175, true],
  [0, false],
])('tests longitude %d against bounds that cross the date line', (lng, expected) => {
  expect(containsPoint([178, -20, -172, -10], { lat: -15, lng })).toBe(expected);
});
