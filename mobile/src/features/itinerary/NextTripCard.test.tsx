import { screen } from '@testing-library/react-native';

import { installFakeTimers, pressButton } from '@test/actions';
import { places } from '@test/fixtures';
import { renderApp } from '@test/renderApp';
import { seedPlan } from '@test/seed';

async function openHomeOnAprilDay(dayOfMonth: number) {
  installFakeTimers(new Date(2027, 3, dayOfMonth, 23, 30));
  seedPlan({
    title: 'Jeju with the crew',
    startDate: '2027-04-09',
    endDate: '2027-04-10',
    items: [
      { place: places.dongmunMarket, day: 1 },
      { place: places.olleMarket, day: 2 },
    ],
  });
  seedPlan({ title: 'Café wish list' });
  await renderApp();
}

it('counts down to an upcoming trip', async () => {
  await openHomeOnAprilDay(4);

  expect(await screen.findByText('In 5 days')).toBeOnTheScreen();
});

it('opens the plan', async () => {
  await openHomeOnAprilDay(4);

  await pressButton(/^Next trip/);

  expect(screen.getByRole('heading', { name: 'Jeju with the crew' })).toBeOnTheScreen();
});

it('names today’s next place during the trip', async () => {
  await openHomeOnAprilDay(10);

  expect(await screen.findByText('Next: Olle Market')).toBeOnTheScreen();
});

it('opens today’s day guide during the trip', async () => {
  await openHomeOnAprilDay(10);

  await pressButton('Open day guide');

  expect(screen.getByText('Day guide · Day 2 of 2')).toBeOnTheScreen();
});

it('shows neither a past trip nor an undated plan', async () => {
  await openHomeOnAprilDay(11);

  expect(screen.queryByText(/Jeju with the crew|Café wish list/)).toBeNull();
});
