import fc from 'fast-check';

import type { PlanItem } from '@/shared/api/types';
import { places } from '@test/fixtures';

import { splitIntoDays, type ProposedDay } from './splitIntoDays';

function createItems(seeds: { lat?: number; lng: number; day?: number | null }[]): PlanItem[] {
  return seeds.map(({ lat = 0, lng, day = null }, index) => ({
    placeId: `place-${index}`,
    place: { ...places.hamdeokBeach, id: `place-${index}`, lat, lng },
    sourceVideoId: null,
    sourceStartSec: null,
    addedBy: null,
    order: index + 1,
    day,
    note: '',
    visited: false,
  }));
}

function createEquatorItems(longitudes: number[]) {
  return createItems(longitudes.map((lng) => ({ lng })));
}

function getAddedLongitudes(days: ProposedDay[]) {
  return days.map(({ addedItems }) => addedItems.map((item) => item.place.lng));
}

function generateItems(day: fc.Arbitrary<number | null>) {
  const seed = fc.record({
    lat: fc.integer({ min: -5, max: 5 }),
    lng: fc.integer({ min: -180, max: 180 }),
    day,
  });
  return fc.array(seed, { minLength: 1, maxLength: 24, size: 'max' }).map(createItems);
}

it('gives each cluster a day, and continues near the end of the day before', () => {
  const items = createEquatorItems([0, 41, 20, 1, 40, 21]);

  expect(getAddedLongitudes(splitIntoDays(items, 3))).toEqual([
    [0, 1],
    [20, 21],
    [40, 41],
  ]);
});

it('keeps a cluster together across the date line', () => {
  const items = createEquatorItems([179, 160, -179, 161]);

  expect(getAddedLongitudes(splitIntoDays(items, 2))).toEqual([
    [179, -179],
    [161, 160],
  ]);
});

it('adds a place to the day that already goes near it', () => {
  const items = createItems([{ lng: 40, day: 1 }, { lng: 0, day: 2 }, { lng: 1 }, { lng: 41 }]);

  expect(getAddedLongitudes(splitIntoDays(items, 2))).toEqual([[41], [1]]);
});

it('fills an empty day before a full one', () => {
  const items = createItems([{ lng: 0, day: 1 }, { lng: 1, day: 1 }, { lng: 2 }, { lng: 3 }]);

  expect(getAddedLongitudes(splitIntoDays(items, 2))).toEqual([[], [2, 3]]);
});

it('leaves the last days empty when there are fewer places than days', () => {
  const items = createEquatorItems([0, 1]);

  expect(getAddedLongitudes(splitIntoDays(items, 4))).toEqual([[0], [1], [], []]);
});

it('proposes each unscheduled item once, and no other', () => {
  const anyItems = generateItems(fc.constantFrom(null, null, 1, 3));

  fc.assert(
    fc.property(anyItems, (items) => {
      const proposedItems = splitIntoDays(items, 4).flatMap((day) => day.addedItems);
      proposedItems.sort((left, right) => left.order - right.order);
      expect(proposedItems).toEqual(items.filter((item) => item.day === null));
    }),
  );
});

it('makes the sizes of the days differ by at most one', () => {
  fc.assert(
    fc.property(
      generateItems(fc.constant(null)),
      fc.integer({ min: 1, max: 6 }),
      (items, dayCount) => {
        const sizes = splitIntoDays(items, dayCount).map((day) => day.addedItems.length);
        expect(Math.max(...sizes) - Math.min(...sizes)).toBeLessThanOrEqual(1);
      },
    ),
  );
});
