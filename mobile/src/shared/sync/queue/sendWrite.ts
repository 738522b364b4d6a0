import { getData, type ApiClient } from '@/shared/api/client';
import type { Bookmark, Plan } from '@/shared/api/types';

import type { BookmarkWrite, PlanWrite } from '../writes';

/** Returns the plan as it is after `write`. */
export function sendPlanWrite(api: ApiClient, write: PlanWrite, writeId: string): Promise<Plan> {
  const id = write.planId;
  const headers = { 'Idempotency-Key': writeId };
  const options = { headers, params: { path: { id } } };

  switch (write.type) {
    case 'createPlan': {
      const { title, startDate, endDate, inviteCode } = write;
      const body = { id, title, startDate, endDate, inviteCode };
      return getData(api.POST('/plans', { headers, body }));
    }
    case 'updatePlan':
      return getData(api.PATCH('/plans/{id}', { ...options, body: write.changes }));
    case 'addItems': {
      // The batch route accepts a duplicate and records its key. The single route's 409 records
      // none, so a retry could add the place again after a friend had removed it.
      const items = write.items.map(({ place, sourceVideoId, sourceStartSec }) => ({
        placeId: place.id,
        sourceVideoId,
        sourceStartSec,
      }));
      return getData(api.POST('/plans/{id}/items/batch', { ...options, body: { items } }));
    }
    case 'updateItem': {
      const params = { path: { id, placeId: write.placeId } };
      const body = write.changes;
      return getData(api.PATCH('/plans/{id}/items/{placeId}', { headers, params, body }));
    }
    case 'assignDays': {
      const body = { items: write.items, dayCount: write.dayCount };
      return getData(api.PATCH('/plans/{id}/items/batch', { ...options, body }));
    }
    case 'removeItem': {
      const params = { path: { id, placeId: write.placeId } };
      return getData(api.DELETE('/plans/{id}/items/{placeId}', { headers, params }));
    }
    case 'reorderItems': {
      const body = { placeIds: write.placeIds };
      return getData(api.PUT('/plans/{id}/items/order', { ...options, body }));
    }
  }
}

/** Returns the added bookmark, or `null` for a removal. */
export async function sendBookmarkWrite(
  api: ApiClient,
  { type, targetType, targetId }: BookmarkWrite,
  writeId: string,
): Promise<Bookmark | null> {
  const options = {
    headers: { 'Idempotency-Key': writeId },
    params: { path: { targetType, targetId } },
  };
  if (type === 'addBookmark')
    return getData(api.PUT('/bookmarks/{targetType}/{targetId}', options));
  await api.DELETE('/bookmarks/{targetType}/{targetId}', options);
  return null;
}
