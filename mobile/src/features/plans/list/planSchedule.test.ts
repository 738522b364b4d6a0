import { seedPlan } from '@test/seed';

import { formatCountdown, formatTripLength, sortPlans } from './planSchedule';

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 3, 10, 23, 30) }));
afterEach(() => jest.useRealTimers());

it.each([
  ['2027-04-22', '2027-04-25', 'In 12 days'],
  ['2027-04-11', null, 'Tomorrow'],
  ['2027-04-10', '2027-04-10', 'Today'],
  ['2027-04-09', '2027-04-12', 'Day 2 of 4'],
  ['2027-04-07', '2027-04-09', null],
  [null, null, null],
])('formats the countdown of %s to %s as %p', (startDate, endDate, expected) => {
  expect(formatCountdown(seedPlan({ startDate, endDate }))).toBe(expected);
});

it.each([
  ['2027-04-09', '2027-04-09', 'Day trip'],
  ['2027-04-09', '2027-04-12', '3 nights'],
  ['2027-04-09', '2027-04-08', null],
  ['2027-04-09', null, null],
])('formats the length of %s to %s as %p', (startDate, endDate, expected) => {
  expect(formatTripLength({ startDate, endDate })).toBe(expected);
});

it('sorts ongoing, upcoming, undated and past trips in that order, nearest first', () => {
  const expected = [
    seedPlan({ startDate: '2027-04-09', endDate: '2027-04-12' }),
    seedPlan({ startDate: '2027-05-01' }),
    seedPlan({ startDate: '2027-08-01' }),
    seedPlan(),
    seedPlan({ startDate: '2027-03-01' }),
    seedPlan({ startDate: '2026-03-01' }),
  ];

  expect(sortPlans([...expected].reverse())).toEqual(expected);
});
