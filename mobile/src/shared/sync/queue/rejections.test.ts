import { MAX_OWNED_PLANS, MAX_PLAN_ITEMS } from '@/shared/api/limits';
import { startDataLayer } from '@test/dataLayer';
import { server } from '@test/environment';
import { createNewItem, jun, mina, places, videos } from '@test/fixtures';
import { seedPlaces, seedPlan } from '@test/seed';

import type { Write } from '../writes';

const beach = places.hamdeokBeach;
const items = [createNewItem(beach)];

/** Sends `writes` after `changeServer` has made the cache stale, and returns the rejections. */
async function sendWrites(writes: Write[], changeServer = () => {}) {
  const { engine, store } = await startDataLayer();
  changeServer();
  for (const write of writes) engine.enqueueWrite(write);
  await engine.queue.flushWrites();
  return store.getState().rejections;
}

it('rejects the edits of a place together with its add', async () => {
  const { id: planId } = seedPlan({ title: 'Jeju', items: seedPlaces(MAX_PLAN_ITEMS) });

  const rejections = await sendWrites([
    { type: 'addItems', planId, items },
    { type: 'updateItem', planId, placeId: beach.id, changes: { note: 'Bring towels' } },
  ]);

  expect(rejections).toMatchObject([
    {
      reason: 'This plan is full.',
      descriptions: [
        'Add Hamdeok Beach to “Jeju”',
        'Note “Bring towels” on Hamdeok Beach in “Jeju”',
      ],
    },
  ]);
});

it('keeps the edits of a place that a later write adds successfully', async () => {
  const { id: planId } = seedPlan({
    items: [places.olleMarket, ...seedPlaces(MAX_PLAN_ITEMS - 1)],
  });

  await sendWrites([
    { type: 'addItems', planId, items },
    { type: 'removeItem', planId, placeId: places.olleMarket.id },
    { type: 'addItems', planId, items },
    { type: 'updateItem', planId, placeId: beach.id, changes: { visited: true } },
  ]);

  expect(server.plans.getPlan(mina, planId).items.at(-1)).toMatchObject({
    placeId: beach.id,
    visited: true,
  });
});

it('rejects the writes of a plan together with its creation', async () => {
  Array.from({ length: MAX_OWNED_PLANS }, () => seedPlan());
  const planId = crypto.randomUUID();

  const rejections = await sendWrites([
    {
      type: 'createPlan',
      planId,
      title: 'Busan',
      startDate: null,
      endDate: null,
      inviteCode: 'ABCDEFGHJK',
    },
    { type: 'addItems', planId, items },
  ]);

  expect(rejections).toMatchObject([
    { descriptions: ['Create “Busan”', 'Add Hamdeok Beach to “Busan”'] },
  ]);
});

it('reports an edit of a place that a friend has removed', async () => {
  const { id: planId } = seedPlan({ members: [jun], items: [beach] });

  const rejections = await sendWrites(
    [{ type: 'updateItem', planId, placeId: beach.id, changes: { visited: true } }],
    () => server.plans.applyWrite(jun, { type: 'removeItem', planId, placeId: beach.id }),
  );

  expect(rejections).toMatchObject([{ reason: 'That place is no longer in the plan.' }]);
});

it('sends the writes behind a rename that a former owner may not make', async () => {
  const { id: planId } = seedPlan({ members: [jun] });

  await sendWrites(
    [
      { type: 'updatePlan', planId, changes: { title: 'Renamed' } },
      { type: 'addItems', planId, items },
    ],
    () => server.plans.transferOwnership(mina, planId, jun.id),
  );

  expect(server.plans.getPlan(mina, planId).items).toMatchObject([{ placeId: beach.id }]);
});

it('reports a bookmark of a deleted video', async () => {
  const video = videos.busanOnFoot;
  server.catalog.videos = [];

  const rejections = await sendWrites([
    { type: 'addBookmark', targetType: 'video', targetId: video.id, video, article: null },
  ]);

  expect(rejections).toMatchObject([{ descriptions: [`Bookmark “${video.title}”`] }]);
});
