import type { Plan } from '@/shared/api/types';
import { createNewItem, jun, places, videos } from '@test/fixtures';
import { seedPlan } from '@test/seed';

import type { PlanWrite } from '../writes';
import { applyPlanWrite } from './applyPlanWrite';

const {
  dongmunMarket: market,
  hamdeokBeach: beach,
  seongsanPeak: peak,
  teaMuseum: museum,
} = places;
const planId = 'plan';

function createPlan(): Plan {
  return seedPlan({
    dayCount: 3,
    items: [market, { place: beach, day: 1, note: 'Low tide' }, { place: peak, day: 3 }],
  });
}

function applyWrite(write: PlanWrite, plan = createPlan()): Plan {
  return applyPlanWrite(plan, { write, createdAt: '2027-01-01T00:00:00Z' }, jun)!;
}

function getOrder({ items }: Plan) {
  return items.map(({ order, placeId }) => [order, placeId]);
}

it('appends an item with its author and source', () => {
  const items = [createNewItem(museum, videos.jejuEastCoast, 964)];
  expect(applyWrite({ type: 'addItems', planId, items }).items[3]).toMatchObject({
    placeId: museum.id,
    order: 4,
    addedBy: jun.id,
    sourceStartSec: 964,
  });
});

it('leaves an item as it is when its place is added again', () => {
  const plan = createPlan();
  expect(applyWrite({ type: 'addItems', planId, items: [createNewItem(beach)] }, plan)).toEqual(
    plan,
  );
});

it('changes only the given fields of an item', () => {
  const plan = applyWrite({
    type: 'updateItem',
    planId,
    placeId: beach.id,
    changes: { visited: true },
  });
  expect(plan.items[1]).toMatchObject({ visited: true, day: 1, note: 'Low tide' });
});

it('renumbers the items after a removal', () => {
  const plan = applyWrite({ type: 'removeItem', planId, placeId: market.id });
  expect(getOrder(plan)).toEqual([
    [1, beach.id],
    [2, peak.id],
  ]);
});

it('ignores unknown ids in a stale reorder, and keeps unlisted items at the end', () => {
  const plan = applyWrite({ type: 'reorderItems', planId, placeIds: [peak.id, museum.id] });
  expect(getOrder(plan)).toEqual([
    [1, peak.id],
    [2, market.id],
    [3, beach.id],
  ]);
});

it('moves the items of a day assignment to the end, in its sequence', () => {
  const items = [
    { placeId: beach.id, day: 2 },
    { placeId: market.id, day: 2 },
  ];
  expect(getOrder(applyWrite({ type: 'assignDays', planId, items }))).toEqual([
    [1, peak.id],
    [2, beach.id],
    [3, market.id],
  ]);
});

it('unschedules the items after the end of a shortened trip', () => {
  const changes = { startDate: '2027-03-13', endDate: '2027-03-14' };
  expect(applyWrite({ type: 'updatePlan', planId, changes }).items.map(({ day }) => day)).toEqual([
    null,
    1,
    null,
  ]);
});

it('keeps the day count when the dates are cleared', () => {
  const plan = seedPlan({ startDate: '2027-04-09', endDate: '2027-04-12' });
  const changes = { startDate: null, endDate: null };
  expect(applyWrite({ type: 'updatePlan', planId, changes }, plan)).toMatchObject({
    ...changes,
    dayCount: 4,
  });
});

it.each<PlanWrite>([
  {
    type: 'createPlan',
    planId,
    title: 'Busan',
    startDate: null,
    endDate: null,
    inviteCode: 'ABCDEFGHJK',
  },
  { type: 'updatePlan', planId, changes: { dayCount: 1 } },
  { type: 'addItems', planId, items: [createNewItem(museum, videos.jejuEastCoast, 964)] },
  { type: 'updateItem', planId, placeId: beach.id, changes: { day: null } },
  { type: 'assignDays', planId, items: [{ placeId: market.id, day: 4 }], dayCount: 4 },
  { type: 'removeItem', planId, placeId: beach.id },
  { type: 'reorderItems', planId, placeIds: [peak.id, market.id] },
])('$type is idempotent', (write) => {
  const plan = applyWrite(write);
  expect(applyWrite(write, plan)).toEqual(plan);
});
