import { formatCount, formatTimestamp, joinDetails } from './text';

it.each([
  [0, '0 places'],
  [1, '1 place'],
  [1200, '1,200 places'],
])('formats a count of %d as "%s"', (count, expected) => {
  expect(formatCount(count, 'place')).toBe(expected);
});

it.each([
  [0, '0:00'],
  [195.8, '3:15'],
  [3795, '1:03:15'],
])('formats %d seconds as "%s"', (seconds, expected) => {
  expect(formatTimestamp(seconds)).toBe(expected);
});

it('omits empty details', () => {
  expect(joinDetails('Jeju', '', null, 'Food')).toBe('Jeju · Food');
});
