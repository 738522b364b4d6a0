import { MAX_NOTE_LENGTH, MAX_OWNED_PLANS, MAX_PLAN_ITEMS } from '@/shared/api/limits';
import { startDataLayer } from '@test/dataLayer';
import { device, network, server } from '@test/environment';
import { createNewItem, places, videos } from '@test/fixtures';
import { seedPlaces, seedPlan } from '@test/seed';

import { createMemoryStorage } from '../../../../../dev/fakes/memoryStorage';

const ANDROID_MAX_ROW_BYTES = 2_000_000;
const ANDROID_DEFAULT_TOTAL_BYTES = 6_000_000;

/** Stores 50 plans of 200 items, with ids as long as the real server's, and returns the row sizes. */
async function measureFullAccount(note: string): Promise<number[]> {
  const plan = seedPlan({ items: seedPlaces(MAX_PLAN_ITEMS) });
  const { sourceVideo } = createNewItem(places.hamdeokBeach, videos.jejuEastCoast);
  const source = { sourceVideoId: crypto.randomUUID(), sourceStartSec: 1195 };
  server.database.plans = Array.from({ length: MAX_OWNED_PLANS }, () => ({
    ...plan,
    id: crypto.randomUUID(),
    items: plan.items.map((item) => ({ ...item, ...source, addedBy: crypto.randomUUID(), note })),
    videos: Array.from({ length: 40 }, () => ({ ...sourceVideo!, id: crypto.randomUUID() })),
  }));

  const rows = new Map<string, string>();
  const { engine } = await startDataLayer(createMemoryStorage(rows));
  await engine.persistState();
  expect(rows.size).toBeGreaterThan(MAX_OWNED_PLANS);
  return [...rows].map(([key, text]) => Buffer.byteLength(key + text));
}

describe('50 plans of 200 items', () => {
  it('fit within Android’s default total size', async () => {
    const rowSizes = await measureFullAccount('아침 일찍 가야 줄이 짧아요');
    expect(rowSizes.reduce((total, size) => total + size)).toBeLessThan(
      ANDROID_DEFAULT_TOTAL_BYTES,
    );
  });

  it('fit within Android’s row size with the longest notes', async () => {
    const rowSizes = await measureFullAccount('섬'.repeat(MAX_NOTE_LENGTH));
    expect(Math.max(...rowSizes)).toBeLessThan(ANDROID_MAX_ROW_BYTES);
  });
});

it('writes only the rows that an edit changes', async () => {
  seedPlan();
  const { id: planId } = seedPlan();
  const storage = createMemoryStorage();
  const { engine } = await startDataLayer(storage);
  await engine.persistState();
  const multiSet = jest.spyOn(storage, 'multiSet');

  const writeId = engine.enqueueWrite({ type: 'updatePlan', planId, changes: { dayCount: 2 } });
  await engine.queue.flushWrites();

  const writtenKeys = multiSet.mock.calls.flatMap(([entries]) => entries.map(([key]) => key));
  expect(writtenKeys).toEqual([expect.stringContaining(writeId), expect.stringContaining(planId)]);
});

it('keeps an acknowledged write until its plan is stored', async () => {
  const { id: planId } = seedPlan();
  const storage = createMemoryStorage();
  const { engine, stop } = await startDataLayer(storage);
  engine.enqueueWrite({ type: 'updatePlan', planId, changes: { title: 'Renamed' } });
  await engine.persistState();
  jest.spyOn(storage, 'multiSet').mockRejectedValue(new Error('The disk is full.'));
  await engine.queue.flushWrites();
  stop();

  network.isConnected = false;
  const restarted = await startDataLayer(storage);

  expect(restarted.engine.views.getPlans()).toMatchObject([{ title: 'Renamed' }]);
});

it('does not resend a rejected write whose row was not deleted in time', async () => {
  const { id: planId } = seedPlan();
  const rows = new Map<string, string>();
  const { engine, stop } = await startDataLayer({
    ...createMemoryStorage(rows),
    multiRemove: async () => {},
  });
  engine.enqueueWrite({
    type: 'updateItem',
    planId,
    placeId: 'removed',
    changes: { visited: true },
  });
  await engine.queue.flushWrites();
  stop();

  await startDataLayer(createMemoryStorage(rows));

  expect(network.getRequests('PATCH')).toHaveLength(1);
});

describe('a corrupt row', () => {
  async function restartWithCorruptPlan() {
    const corruptPlan = seedPlan({ title: 'Corrupt' });
    seedPlan({ title: 'Intact' });
    const rows = new Map<string, string>();
    const { engine, stop } = await startDataLayer(createMemoryStorage(rows));
    await engine.persistState();
    stop();
    for (const [key, text] of rows)
      if (key.endsWith(corruptPlan.id)) rows.set(key, text.slice(0, -9));
    network.isConnected = false;
    return startDataLayer(createMemoryStorage(rows));
  }

  it('leaves the other rows readable', async () => {
    const { engine } = await restartWithCorruptPlan();
    expect(engine.views.getPlans()).toMatchObject([{ title: 'Intact' }]);
  });

  it('is reported without its content', async () => {
    await restartWithCorruptPlan();
    expect(device.crashReports).toEqual([new Error('Skipped an unreadable row of kind=plan.')]);
  });
});
