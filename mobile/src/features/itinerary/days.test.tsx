import { screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '@test/actions';
import { mina, places } from '@test/fixtures';
import { applyRemoteWrite, getRowNames, openSeededPlan } from '@test/planDetail';
import { getMap } from '@test/standIns';

const dates = { startDate: '2027-04-09', endDate: '2027-04-10' };
const items = [
  { place: places.olleMarket, day: 2 },
  { place: places.dongmunMarket, day: 1 },
  { place: places.hamdeokBeach, day: 1 },
  { place: places.woljeongCafes, day: 1 },
  places.bijarimForest,
];

it('stays a simple list while a dated plan has no scheduled place', async () => {
  await openSeededPlan({ ...dates, items: [places.olleMarket, places.hamdeokBeach] });

  expect(screen.getByRole('heading', { name: 'Places' })).toBeOnTheScreen();
  expect(screen.queryAllByRole('radio')).toHaveLength(0);
});

it('groups the places by day, with the unscheduled ones last', async () => {
  await openSeededPlan({ ...dates, items });

  expect(getRowNames()).toEqual([
    'Dongmun Market',
    'Hamdeok Beach',
    'Woljeong-ri café street',
    'Olle Market',
    'Bijarim Forest',
  ]);
});

it.each([
  ['Day 2, Sat 10', ['Olle Market']],
  ['Unscheduled', ['Bijarim Forest']],
])('lists only the places under the chip %p', async (chipName, expectedNames) => {
  await openSeededPlan({ ...dates, items });

  await pressControl('radio', chipName);

  expect(getRowNames()).toEqual(expectedNames);
});

it('draws the chosen day as a numbered route', async () => {
  await openSeededPlan({ dayCount: 2, items });

  await pressControl('radio', 'Day 1');

  expect(getMap()).toMatchObject({
    pins: [
      { text: '1', label: 'Dongmun Market' },
      { text: '2', label: 'Hamdeok Beach' },
      { text: '3', label: 'Woljeong-ri café street' },
    ],
    route: [{ lng: 126.5283 }, { lng: 126.6697 }, { lng: 126.796 }],
  });
});

it('keeps the chosen day on the full-screen map', async () => {
  await openSeededPlan({ dayCount: 2, items });
  await pressControl('radio', 'Day 2');

  await pressButton('Full-screen map');

  expect(screen.getByText('Day 2 · 1 place')).toBeOnTheScreen();
});

it('shows the distance between consecutive places of a day', async () => {
  await openSeededPlan({ ...dates, items });

  const legs = screen.getAllByLabelText(/in a straight line to the next place$/);

  expect(legs).toHaveLength(2);
  expect(legs[0]).toHaveAccessibleName(/^13\.6 km/);
});

it('labels the length of a day as a straight line', async () => {
  await openSeededPlan({ ...dates, items });

  expect(screen.getByText('25.3 km straight line')).toBeOnTheScreen();
});

it('keeps each place on its day when the dates move', async () => {
  const { id: planId } = await openSeededPlan({ ...dates, items });
  const changes = { startDate: '2027-05-03', endDate: '2027-05-04' };
  await applyRemoteWrite(mina, { type: 'updatePlan', planId, changes });

  await pressControl('radio', 'Day 2, Tue 4');

  expect(getRowNames()).toEqual(['Olle Market']);
});

it('returns to All when the chosen day is removed', async () => {
  const { id: planId } = await openSeededPlan({ dayCount: 2, items });
  await pressControl('radio', 'Day 2');

  await applyRemoteWrite(mina, { type: 'updatePlan', planId, changes: { dayCount: 1 } });

  expect(screen.getByRole('radio', { name: 'All' })).toBeChecked();
});
