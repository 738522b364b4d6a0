import { installFakeTimers } from '@test/actions';
import { geocoderPlaces, places } from '@test/fixtures';
import { seedPlan } from '@test/seed';

import { formatItinerary } from './formatItinerary';

const MAP_URL = 'https://www.google.com/maps/search/?api=1&query=';

it('lists the days that have places, then the unscheduled places', () => {
  installFakeTimers(new Date(2027, 2, 1));
  const plan = seedPlan({
    startDate: '2027-04-09',
    endDate: '2027-04-11',
    items: [
      geocoderPlaces.jejuAirport,
      { place: places.dongmunMarket, day: 2, note: 'Gate 8\nCash only' },
      { place: places.hamdeokBeach, day: 2 },
    ],
  });

  expect(formatItinerary(plan).split('\n')).toEqual([
    'Jeju with the crew · Apr 9 – 11',
    '',
    'Day 2 · Sat, Apr 10 · 13.6 km straight line',
    '1. Dongmun Market (동문재래시장)',
    '   Gate 8',
    '   Cash only',
    `   ${MAP_URL}33.512000,126.528300`,
    '2. Hamdeok Beach (함덕해수욕장)',
    `   ${MAP_URL}33.543200,126.669700`,
    '',
    'Unscheduled',
    '1. Jeju International Airport',
    `   ${MAP_URL}33.507100,126.493100`,
  ]);
});

it('writes a plan without days as one list', () => {
  const plan = seedPlan({ items: [geocoderPlaces.jejuAirport] });

  expect(formatItinerary(plan).split('\n')).toEqual([
    'Jeju with the crew',
    '',
    '1. Jeju International Airport',
    `   ${MAP_URL}33.507100,126.493100`,
  ]);
});
