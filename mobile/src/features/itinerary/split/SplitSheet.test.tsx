import { screen } from '@testing-library/react-native';

import { goOffline, pressButton, pressControl } from '@test/actions';
import { network } from '@test/environment';
import { jun, mina, places } from '@test/fixtures';
import {
  applyRemoteWrite,
  getRowNames,
  getSavedNames,
  getSavedPlan,
  openSeededPlan,
} from '@test/planDetail';

const dates = { startDate: '2027-04-09', endDate: '2027-04-10' };
const items = [
  places.dongmunMarket,
  places.haeundaeBeach,
  places.hamdeokBeach,
  places.jagalchiMarket,
];

async function openPreview(seed: Parameters<typeof openSeededPlan>[0]) {
  const plan = await openSeededPlan({ items, ...seed });
  await pressButton('Split into days');
  return plan;
}

it('previews the places of each day', async () => {
  await openPreview(dates);

  expect(screen.getByText('Dongmun Market, Hamdeok Beach')).toBeOnTheScreen();
  expect(screen.getByText('Jagalchi Market, Haeundae Beach')).toBeOnTheScreen();
});

it('changes nothing when the preview is closed', async () => {
  const plan = await openPreview(dates);

  await pressButton('Close');

  expect(getSavedPlan(plan)).toEqual(plan);
});

it('saves the previewed days in one write', async () => {
  const plan = await openPreview(dates);

  await pressButton('Use these days');

  expect(network.getRequests(/^(?!GET)/)).toEqual([`PATCH /plans/${plan.id}/items/batch`]);
  expect(getSavedNames(plan, 2)).toEqual(['Jagalchi Market', 'Haeundae Beach']);
});

it('works offline', async () => {
  await openPreview(dates);
  await goOffline();

  await pressButton('Use these days');
  await pressControl('radio', /^Day 2/);

  expect(getRowNames()).toEqual(['Jagalchi Market', 'Haeundae Beach']);
});

it('takes a day count for a plan without dates', async () => {
  const plan = await openPreview({});

  await pressButton('More days');
  await pressButton('Use these days');

  expect(getSavedPlan(plan).dayCount).toBe(2);
});

it('keeps every day that already has a place', async () => {
  await openPreview({ dayCount: 2, items: [...items, { place: places.olleMarket, day: 2 }] });

  expect(screen.getByRole('button', { name: 'Fewer days' })).toBeDisabled();
});

it('follows dates that the owner shortens during the preview', async () => {
  const plan = await openSeededPlan({
    owner: jun,
    members: [mina],
    startDate: '2027-04-09',
    endDate: '2027-04-10',
    items: [places.hamdeokBeach, places.olleMarket],
  });
  await pressButton('Split into days');
  const changes = { endDate: '2027-04-09' };
  await applyRemoteWrite(jun, { type: 'updatePlan', planId: plan.id, changes });

  await pressButton('Use these days');

  expect(getSavedNames(plan, 1)).toHaveLength(2);
});
