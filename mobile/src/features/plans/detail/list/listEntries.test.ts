import { seedPlaces, seedPlan } from '@test/seed';

import { getDropTarget, listEntries } from './listEntries';

// List indices: 0 Day 1, 1–2 its items, 3 Day 2, 4 Day 3, 5 its item, 6 Unscheduled, 7 its item.
const itemDays = [1, 1, 3, null];

it.each([
  { name: 'down within its day', from: 1, to: 2, expected: { day: 1, index: 1 } },
  { name: 'up within its day', from: 2, to: 1, expected: { day: 1, index: 0 } },
  { name: 'above the first header', from: 5, to: 0, expected: { day: 1, index: 0 } },
  { name: 'down into an empty day', from: 1, to: 3, expected: { day: 2, index: 0 } },
  { name: 'up to the end of an earlier day', from: 5, to: 3, expected: { day: 1, index: 2 } },
  { name: 'to the end of the list', from: 1, to: 7, expected: { day: null, index: 1 } },
])('finds the target of an item dragged $name', ({ from, to, expected }) => {
  const items = seedPlaces(4).map((place, index) => ({ place, day: itemDays[index] }));
  const entries = listEntries(seedPlan({ dayCount: 3, items }), 'all');

  expect(getDropTarget(entries, from, to)).toEqual(expected);
});
