import { startDataLayer } from '@test/dataLayer';
import { network } from '@test/environment';
import { seedPlan } from '@test/seed';

import { MAX_PROBE_DELAY_MS } from './connectionMonitor';

const ONE_MINUTE_MS = 60_000;

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }));

it('downloads the plans soon after a long outage ends', async () => {
  const plan = seedPlan();
  const endFault = network.failRequests('GET');
  const { engine } = await startDataLayer();
  await jest.advanceTimersByTimeAsync(10 * ONE_MINUTE_MS);

  endFault();
  await jest.advanceTimersByTimeAsync(MAX_PROBE_DELAY_MS);

  expect(engine.views.getPlans()).toEqual([plan]);
});

it('backs off when one route fails while the others answer', async () => {
  network.failRequests('GET /plans');
  await startDataLayer();

  await jest.advanceTimersByTimeAsync(ONE_MINUTE_MS);

  expect(network.getRequests('GET /plans').length).toBeLessThan(12);
});
