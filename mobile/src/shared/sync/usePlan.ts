import { useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import type { Plan } from '@/shared/api/types';

import type { ClosedReason } from './cache/planCache';
import { createCachedResult, type CachedResult } from './cachedResult';
import { useSyncEngine } from './useSyncEngine';
import { usePlanSyncStatus } from './useSyncStatus';

export interface PlanResult extends CachedResult<Plan> {
  /** The places that a pending write adds or edits. */
  pendingPlaceIds: ReadonlySet<string>;
  /** Why the user can no longer open the plan. `data` and `error` are then empty. */
  closedReason: ClosedReason | null;
}

/** Returns the plan with pending writes applied. An unchanged item keeps its identity. */
export function usePlan(planId: string): PlanResult {
  const { plans, views, subscribe } = useSyncEngine();
  const { isCreationPending } = usePlanSyncStatus(planId);
  const query = useQuery({ ...plans.getEntryQuery(planId), enabled: !isCreationPending });
  const { plan, pendingPlaceIds } = useSyncExternalStore(subscribe, () => views.getView(planId));
  const closedReason = plan ? null : (query.data?.closedReason ?? null);
  const result = createCachedResult(plan, query);
  return { ...result, error: closedReason ? null : result.error, pendingPlaceIds, closedReason };
}
