import { REQUEST_TIMEOUT_MS } from '@/shared/api/sendRequest';
import type { Plan } from '@/shared/api/types';
import { startDataLayer } from '@test/dataLayer';
import { network, server } from '@test/environment';
import { createNewItem, mina, places } from '@test/fixtures';
import { seedPlan } from '@test/seed';

import type { Write } from '../writes';
import { getBackoffMs, MAX_BACKOFF_MS } from './backoff';

const HOLD_MS = 5000;

function createRename({ id: planId }: Plan, title = 'Renamed'): Write {
  return { type: 'updatePlan', planId, changes: { title } };
}

function getServerTitle({ id }: Plan): string {
  return server.plans.getPlan(mina, id).title;
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }));

describe('a failed write', () => {
  it.each([408, 429, 500, 503])('is retried after status %i', async (status) => {
    const plan = seedPlan();
    const { engine } = await startDataLayer();
    const endFault = network.failRequests('PATCH', 'unavailable', { status });
    engine.enqueueWrite(createRename(plan));
    await engine.queue.flushWrites();

    endFault();
    await jest.advanceTimersByTimeAsync(1000);

    expect(getServerTitle(plan)).toBe('Renamed');
  });

  it('is retried after a timeout', async () => {
    const plan = seedPlan();
    const { engine } = await startDataLayer();
    const endFault = network.interceptRequests('PATCH', () => new Promise(() => {}));
    engine.enqueueWrite(createRename(plan));
    await jest.advanceTimersByTimeAsync(0);

    endFault();
    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS + 1000);

    expect(getServerTitle(plan)).toBe('Renamed');
  });

  it('is retried at growing intervals', async () => {
    const plan = seedPlan();
    const { engine } = await startDataLayer();
    network.failRequests('PATCH', 'unavailable');
    engine.enqueueWrite(createRename(plan));

    await jest.advanceTimersByTimeAsync(15_200);

    // The first four delays add up to between 7.5 and 15 seconds, and five to at least 15.5.
    expect(network.getRequests('PATCH')).toHaveLength(5);
  });

  it('never waits longer than the maximum backoff', () => {
    expect(getBackoffMs(2000)).toBeLessThanOrEqual(MAX_BACKOFF_MS);
  });

  it('waits for the server’s Retry-After', async () => {
    const plan = seedPlan();
    const { engine } = await startDataLayer();
    network.failRequests('PATCH', 'throttled', { headers: { 'Retry-After': '60' } });
    engine.enqueueWrite(createRename(plan));

    await jest.advanceTimersByTimeAsync(61_000);

    expect(network.getRequests('PATCH')).toHaveLength(2);
  });

  it('blocks the later writes of its plan', async () => {
    const plan = seedPlan();
    const { engine } = await startDataLayer();
    network.failRequests('PATCH', 'unavailable');

    engine.enqueueWrite(createRename(plan));
    engine.enqueueWrite({
      type: 'addItems',
      planId: plan.id,
      items: [createNewItem(places.olleMarket)],
    });
    await jest.advanceTimersByTimeAsync(MAX_BACKOFF_MS);

    expect(network.getRequests('POST')).toEqual([]);
  });

  it('does not block the writes of another plan', async () => {
    const [failingPlan, otherPlan] = [seedPlan(), seedPlan()];
    const { engine } = await startDataLayer();
    network.failRequests(`PATCH /plans/${failingPlan.id}`, 'unavailable');

    engine.enqueueWrite(createRename(failingPlan));
    engine.enqueueWrite(createRename(otherPlan));
    await engine.queue.flushWrites();

    expect(getServerTitle(otherPlan)).toBe('Renamed');
  });
});

describe('a held write', () => {
  it('is never sent if it is cancelled', async () => {
    const plan = seedPlan();
    const { engine } = await startDataLayer();
    const writeId = engine.enqueueWrite(createRename(plan), HOLD_MS);
    await jest.advanceTimersByTimeAsync(HOLD_MS - 1);

    engine.queue.cancelHeldWrite(writeId);
    await jest.advanceTimersByTimeAsync(HOLD_MS);

    expect(network.getRequests('PATCH')).toEqual([]);
  });

  it('cannot be cancelled once it is in flight', async () => {
    const plan = seedPlan();
    const { engine } = await startDataLayer();
    network.stallReplies('PATCH');
    const writeId = engine.enqueueWrite(createRename(plan), HOLD_MS);
    await jest.advanceTimersByTimeAsync(HOLD_MS);

    expect(engine.queue.cancelHeldWrite(writeId)).toBe(false);
  });

  it('keeps its position before a later write', async () => {
    const plan = seedPlan();
    const { engine } = await startDataLayer();

    engine.enqueueWrite(createRename(plan, 'First'), HOLD_MS);
    engine.enqueueWrite(createRename(plan, 'Second'));
    await jest.advanceTimersByTimeAsync(HOLD_MS);

    expect(getServerTitle(plan)).toBe('Second');
  });
});
