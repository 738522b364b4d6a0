import { openPlan } from '@test/actions';
import { device } from '@test/environment';
import { places } from '@test/fixtures';
import { openSeededPlan, pressPlanOption } from '@test/planDetail';
import { renderApp } from '@test/renderApp';
import { seedPlan } from '@test/seed';

const seed = { dayCount: 1, items: [{ place: places.hamdeokBeach, day: 1 }] };
const expectedText = expect.stringContaining('Day 1\n1. Hamdeok Beach');

it('opens the share sheet with the itinerary', async () => {
  await openSeededPlan(seed);

  await pressPlanOption('Share as text');

  expect(device.sharedMessages).toEqual([expectedText]);
});

it('copies the itinerary if the share sheet fails', async () => {
  const plan = seedPlan(seed);
  await renderApp({
    services: { shareText: () => Promise.reject(new Error('No activity found')) },
  });
  await openPlan(plan);

  await pressPlanOption('Share as text');

  expect(device.copiedTexts).toEqual([expectedText]);
});
