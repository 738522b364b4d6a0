import type { Plan } from '@/shared/api/types';

import { useSyncEngine } from './useSyncEngine';

interface PlanCacheActions {
  /** Stores the plan that a join, an invite reset or a member change returned. */
  storePlan: (plan: Plan) => void;
  /** Discards a plan that the user has deleted or left, with its pending writes. */
  forgetPlan: (planId: string) => void;
}

/** Records the results of the plan requests that need a connection and so bypass the queue. */
export function usePlanCache(): PlanCacheActions {
  const engine = useSyncEngine();
  return {
    storePlan: (plan) => engine.plans.storePlan(plan),
    forgetPlan: (planId) => engine.forgetPlan(planId),
  };
}
