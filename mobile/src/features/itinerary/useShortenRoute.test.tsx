import { screen } from '@testing-library/react-native';

import { pressButton } from '@test/actions';
import { places } from '@test/fixtures';
import { getSavedNames, openSeededPlan } from '@test/planDetail';

const { dongmunMarket, hamdeokBeach, seongsanPeak, teaMuseum, bijarimForest, olleMarket } = places;

async function shortenFirstDay(firstDay = [dongmunMarket, seongsanPeak, hamdeokBeach]) {
  const plan = await openSeededPlan({
    dayCount: 2,
    items: [
      ...firstDay.map((place) => ({ place, day: 1 })),
      ...[teaMuseum, bijarimForest, olleMarket].map((place) => ({ place, day: 2 })),
    ],
  });
  await pressButton('Shorten route of day 1');
  return plan;
}

it('reorders the day after its first place', async () => {
  const plan = await shortenFirstDay();

  expect(getSavedNames(plan, 1)).toEqual([
    'Dongmun Market',
    'Hamdeok Beach',
    'Seongsan Ilchulbong',
  ]);
});

it('leaves the other days as they are', async () => {
  const plan = await shortenFirstDay();

  expect(getSavedNames(plan, 2)).toEqual(['Osulloc Tea Museum', 'Bijarim Forest', 'Olle Market']);
});

it('shows the distance saved', async () => {
  await shortenFirstDay();

  expect(await screen.findByText('Day 1 is now 25.3 km shorter')).toBeOnTheScreen();
});

it('restores the order on Undo', async () => {
  const plan = await shortenFirstDay();

  await pressButton('Undo');

  expect(getSavedNames(plan, 1)).toEqual([
    'Dongmun Market',
    'Seongsan Ilchulbong',
    'Hamdeok Beach',
  ]);
});

it('says when it finds no shorter route', async () => {
  await shortenFirstDay([dongmunMarket, hamdeokBeach, seongsanPeak]);

  expect(await screen.findByText('No shorter route found for day 1')).toBeOnTheScreen();
});
