import { formatDateRange, toDateString } from './dates';

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 2, 28) }));
afterEach(() => jest.useRealTimers());

it.each([
  [null, null, 'No dates'],
  ['2027-04-09', null, 'From Apr 9'],
  [null, '2027-04-12', 'Until Apr 12'],
  ['2027-04-09', '2027-04-09', 'Apr 9'],
  ['2027-04-09', '2027-04-12', 'Apr 9 – 12'],
  ['2027-04-29', '2027-05-02', 'Apr 29 – May 2'],
  ['2028-04-09', '2028-04-12', 'Apr 9 – 12, 2028'],
  ['2027-12-30', '2028-01-02', 'Dec 30 – Jan 2, 2028'],
])('formats the range %s to %s as "%s"', (startDate, endDate, expected) => {
  expect(formatDateRange(startDate, endDate)).toBe(expected);
});

it.each([0, 23])('keeps the local date at hour %d', (hour) => {
  expect(toDateString(new Date(2027, 2, 5, hour, 30))).toBe('2027-03-05');
});
