import type { Member, NewPlanItem, Plan, PlanItem } from '@/shared/api/types';
import { countDatedDays } from '@/shared/format/dates';

import {
  UNSYNCED_REVISION,
  type DayAssignment,
  type PlanChanges,
  type PlanWrite,
  type QueuedWrite,
} from '../writes';

function updatePlan(plan: Plan, changes: PlanChanges): Plan {
  const { title = plan.title, startDate = plan.startDate, endDate = plan.endDate } = changes;
  const dayCount = countDatedDays({ startDate, endDate }) ?? changes.dayCount ?? plan.dayCount;
  const items = plan.items.map((item) =>
    item.day !== null && item.day > dayCount ? { ...item, day: null } : item,
  );
  return { ...plan, title, startDate, endDate, dayCount, items };
}

function createPlan(
  write: Extract<PlanWrite, { type: 'createPlan' }>,
  owner: Member,
  createdAt: string,
): Plan {
  const emptyPlan: Plan = {
    id: write.planId,
    title: write.title,
    startDate: null,
    endDate: null,
    dayCount: 0,
    ownerId: owner.id,
    memberIds: [owner.id],
    members: [{ id: owner.id, displayName: owner.displayName }],
    inviteCode: write.inviteCode,
    inviteActive: true,
    revision: UNSYNCED_REVISION,
    createdAt,
    updatedAt: createdAt,
    items: [],
    videos: [],
  };
  return updatePlan(emptyPlan, write);
}

function addItems(plan: Plan, newItems: NewPlanItem[], addedBy: string): Plan {
  const items = [...plan.items];
  const videos = [...plan.videos];
  for (const { sourceVideo, ...newItem } of newItems) {
    const placeId = newItem.place.id;
    if (items.some((item) => item.placeId === placeId)) continue;
    const order = (items.at(-1)?.order ?? 0) + 1;
    items.push({ ...newItem, placeId, addedBy, order, day: null, note: '', visited: false });
    if (sourceVideo && !videos.some(({ id }) => id === sourceVideo.id)) videos.push(sourceVideo);
  }
  return { ...plan, items, videos };
}

function removeItem(plan: Plan, placeId: string): Plan {
  const items = renumberItems(plan.items.filter((item) => item.placeId !== placeId));
  const videos = plan.videos.filter(({ id }) => items.some((item) => item.sourceVideoId === id));
  return { ...plan, items, videos };
}

/** Returns the items that `placeIds` lists, in its order, and the others in theirs. */
function partitionItems(plan: Plan, placeIds: string[]): Record<'listed' | 'unlisted', PlanItem[]> {
  const itemsByPlaceId = new Map(plan.items.map((item) => [item.placeId, item]));
  const listedIds = new Set(placeIds);
  return {
    listed: [...listedIds].flatMap((placeId) => itemsByPlaceId.get(placeId) ?? []),
    unlisted: plan.items.filter((item) => !listedIds.has(item.placeId)),
  };
}

function renumberItems(items: PlanItem[]): PlanItem[] {
  return items.map((item, index) => ({ ...item, order: index + 1 }));
}

function assignDays(plan: Plan, assignments: DayAssignment[]): Plan {
  const daysByPlaceId = new Map(assignments.map(({ placeId, day }) => [placeId, day]));
  const { listed, unlisted } = partitionItems(plan, [...daysByPlaceId.keys()]);
  const assigned = listed.map((item) => ({
    ...item,
    day: daysByPlaceId.get(item.placeId) ?? null,
  }));
  return { ...plan, items: renumberItems([...unlisted, ...assigned]) };
}

/**
 * Returns `plan` as the server will have it after the write of `author`. It is idempotent, because
 * after a lost reply the cached plan can already include a write that is still queued.
 */
export function applyPlanWrite(
  plan: Plan | undefined,
  { write, createdAt }: Pick<QueuedWrite<PlanWrite>, 'write' | 'createdAt'>,
  author: Member,
): Plan | undefined {
  if (write.type === 'createPlan') return plan ?? createPlan(write, author, createdAt);
  if (!plan) return undefined;

  switch (write.type) {
    case 'updatePlan':
      return updatePlan(plan, write.changes);
    case 'addItems':
      return addItems(plan, write.items, author.id);
    case 'updateItem': {
      const items = plan.items.map((item) =>
        item.placeId === write.placeId ? { ...item, ...write.changes } : item,
      );
      return { ...plan, items };
    }
    case 'assignDays':
      return assignDays(updatePlan(plan, { dayCount: write.dayCount }), write.items);
    case 'removeItem':
      return removeItem(plan, write.placeId);
    case 'reorderItems': {
      const { listed, unlisted } = partitionItems(plan, write.placeIds);
      return { ...plan, items: renumberItems([...listed, ...unlisted]) };
    }
  }
}
