import { isRejection, type ErrorCode } from '@/shared/api/apiError';
import type { ApiClient } from '@/shared/api/client';
import type { Plan } from '@/shared/api/types';

import type { BookmarkCache } from '../cache/bookmarkCache';
import type { PlanCache } from '../cache/planCache';
import { syncActions, type SyncStore } from '../store';
import { isPlanWrite, type PlanWrite, type QueuedWrite } from '../writes';
import { findDependentWrites, getRejectionReason } from './rejections';
import { sendBookmarkWrite, sendPlanWrite } from './sendWrite';

interface DeliveryContext {
  api: ApiClient;
  store: SyncStore;
  plans: PlanCache;
  bookmarks: BookmarkCache;
  onPlanWriteAccepted: (write: PlanWrite, plan: Plan) => void;
}

async function sendWrite({ id, write }: QueuedWrite, context: DeliveryContext): Promise<void> {
  const { api, store, plans, bookmarks, onPlanWriteAccepted } = context;
  if (isPlanWrite(write)) {
    const plan = await sendPlanWrite(api, write, id);
    // Deleting or leaving a plan discards its writes, and a late reply must not restore it.
    if (!store.getState().writes.some((queued) => queued.id === id)) return;
    plans.storePlan(plan);
    onPlanWriteAccepted(write, plan);
  } else {
    bookmarks.storeBookmark(write, await sendBookmarkWrite(api, write, id));
  }
  store.dispatch(syncActions.removeWrite(id));
}

/** A rejection shows that the cached plan is out of date. Returns the plan after updating it. */
async function refreshRejectedPlan(
  { planId }: PlanWrite,
  code: ErrorCode,
  plans: PlanCache,
): Promise<Plan | undefined> {
  if (code === 'not_found') plans.closePlan(planId, 'unavailable');
  else await plans.refreshPlan(planId);
  return plans.getPlan(planId);
}

/** Sends `queued` and removes it from the store once it is accepted or rejected. Else throws. */
export async function deliverWrite(queued: QueuedWrite, context: DeliveryContext): Promise<void> {
  try {
    await sendWrite(queued, context);
  } catch (error) {
    if (!isRejection(error)) throw error;
    const { store, plans } = context;
    const { id, write } = queued;
    const plan = isPlanWrite(write)
      ? await refreshRejectedPlan(write, error.code, plans)
      : undefined;
    const dependentWrites = findDependentWrites(queued, store.getState().writes, plan);
    const writeIds = [id, ...dependentWrites.map((dependent) => dependent.id)];
    const reason = getRejectionReason(write, error.code);
    store.dispatch(syncActions.rejectWrites({ id, reason, writeIds }));
  }
}
