import { screen } from '@testing-library/react-native';

import { fillField, goOffline, installFakeTimers, openTab, pressButton } from '@test/actions';
import { network } from '@test/environment';
import { jun, places } from '@test/fixtures';
import { renderApp } from '@test/renderApp';
import { seedPlan } from '@test/seed';

async function openPlans() {
  await renderApp();
  await openTab('Plans');
}

it('shows a plan’s title, dates, place count and members', async () => {
  installFakeTimers(new Date(2027, 2, 28));
  seedPlan({
    startDate: '2027-04-09',
    endDate: '2027-04-12',
    members: [jun],
    items: [places.hamdeokBeach],
  });
  await openPlans();

  const name = 'Jeju with the crew, Apr 9 – 12 · 1 place, 2 members';
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

it('counts down to the next trip', async () => {
  installFakeTimers(new Date(2027, 2, 28));
  seedPlan({ startDate: '2027-04-09' });
  seedPlan({ title: 'Someday' });
  await openPlans();

  expect(screen.getByText('In 12 days')).toBeOnTheScreen();
});

it('shows the empty state to a user without plans', async () => {
  await openPlans();

  expect(screen.getByRole('heading', { name: 'No plans yet' })).toBeOnTheScreen();
});

it('shows a skeleton, and not the empty state, before the response', async () => {
  network.stallRequests('GET /plans');
  await openPlans();

  expect(screen.getByRole('progressbar', { name: 'Loading plans' })).toBeOnTheScreen();
  expect(screen.queryByText('No plans yet')).not.toBeOnTheScreen();
});

it('lists the plans on Retry after a failure', async () => {
  const plan = seedPlan();
  const endFailure = network.failRequests('GET /plans', 'unavailable', { status: 500 });
  await openPlans();
  endFailure();
  await pressButton('Retry');

  expect(screen.getByText(plan.title)).toBeOnTheScreen();
});

it('marks a plan that is waiting to sync', async () => {
  await openPlans();
  await goOffline();
  await pressButton('Create');
  await fillField('Title', 'Busan weekend');
  await pressButton('Create plan');
  await pressButton('Back');

  expect(
    screen.getByRole('button', { name: /^Busan weekend.*waiting to sync$/ }),
  ).toBeOnTheScreen();
});

it('keeps the plans while offline', async () => {
  const plan = seedPlan();
  await openPlans();
  await goOffline();

  expect(screen.getByText(plan.title)).toBeOnTheScreen();
});
