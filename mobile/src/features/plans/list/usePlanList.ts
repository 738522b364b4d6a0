import type { CachedResult } from '@/shared/sync/cachedResult';
import { usePlans } from '@/shared/sync/usePlans';

import { assignCovers, type CoveredPlan } from './planCover';
import { sortPlans } from './planSchedule';

/** Returns the user's plans with the order and the covers that every list of them shares. */
export function usePlanList(): CachedResult<CoveredPlan[]> {
  const { data: plans, ...result } = usePlans();
  return { ...result, data: plans && assignCovers(sortPlans(plans)) };
}
