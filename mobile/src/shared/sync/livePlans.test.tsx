import { screen } from '@testing-library/react-native';

import type { Plan } from '@/shared/api/types';
import {
  advanceTime,
  installFakeTimers,
  openPlan,
  pressButton,
  runOutsideApp,
  setAppState,
} from '@test/actions';
import { network, server } from '@test/environment';
import { createNewItem, jun, places, sora } from '@test/fixtures';
import { renderApp } from '@test/renderApp';
import { seedPlan } from '@test/seed';

import { POLL_INTERVAL_MS } from './livePlans';

let plan: Plan;

function addPlaceAsJun(place = places.olleMarket): Promise<void> {
  const items = [createNewItem(place)];
  return runOutsideApp(() =>
    server.plans.applyWrite(jun, { type: 'addItems', planId: plan.id, items }),
  );
}

beforeEach(async () => {
  installFakeTimers();
  plan = seedPlan({ members: [jun] });
  await renderApp();
  await openPlan(plan);
});

it.each([
  ['the socket reconnects', () => runOutsideApp(() => server.realtime.setIsReachable(true))],
  ['the app returns to the foreground', () => setAppState('active')],
  ['the poll interval passes', () => advanceTime(POLL_INTERVAL_MS)],
])('catches up on a missed event when %s', async (_, triggerRefetch) => {
  server.realtime.setIsReachable(false);
  await addPlaceAsJun();
  expect(screen.queryByText('Olle Market')).not.toBeOnTheScreen();

  await triggerRefetch();

  expect(screen.getByText('Olle Market')).toBeOnTheScreen();
});

it('rejoins the room that a member change has closed', async () => {
  await runOutsideApp(() => server.plans.joinPlan(sora, plan.inviteCode));

  await addPlaceAsJun();

  expect(screen.getByText('Olle Market')).toBeOnTheScreen();
});

it('refetches again for an event that arrives during a refetch', async () => {
  const endStall = network.stallReplies('GET /plans/');
  await addPlaceAsJun(places.hamdeokBeach);
  await addPlaceAsJun(places.olleMarket);

  await runOutsideApp(endStall);

  expect(screen.getByText('Olle Market')).toBeOnTheScreen();
});

it('does not refetch for the revision that it already has', async () => {
  network.requests.length = 0;

  await runOutsideApp(() =>
    server.realtime.emitEvent('item:added', { planId: plan.id, revision: plan.revision }),
  );

  expect(network.requests).toEqual([]);
});

it('stops polling once the plan is off screen', async () => {
  await pressButton('Back');
  network.requests.length = 0;

  await advanceTime(POLL_INTERVAL_MS);

  expect(network.requests).toEqual([]);
});
