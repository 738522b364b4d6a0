import type { Member, Plan } from '@/shared/api/types';

import { applyPlanWrite } from '../queue/applyPlanWrite';
import type { SyncStore } from '../store';
import { getPlanWrites, type PlanWrite } from '../writes';
import type { PlanCache } from './planCache';
import { reusePlanParts } from './reusePlanParts';

interface PlanView {
  /** The cached plan with its pending writes applied. */
  plan: Plan | undefined;
  /** The places that a pending write adds or edits. */
  pendingPlaceIds: ReadonlySet<string>;
}

function getEditedPlaceIds(write: PlanWrite): string[] {
  if (write.type === 'addItems') return write.items.map(({ place }) => place.id);
  if (write.type === 'assignDays') return write.items.map(({ placeId }) => placeId);
  return write.type === 'updateItem' ? [write.placeId] : [];
}

function hasSameElements(first: unknown[], second: unknown[]): boolean {
  return first.length === second.length && first.every((value, index) => value === second[index]);
}

/** What screens show of the plans. A result keeps its identity until its inputs change. */
export class PlanViews {
  private readonly plans: PlanCache;
  private readonly store: SyncStore;
  private readonly getAuthor: () => Member;
  private readonly memosByPlanId = new Map<string, { inputs: unknown[]; view: PlanView }>();
  private sortedPlans: Plan[] = [];

  constructor(plans: PlanCache, store: SyncStore, getAuthor: () => Member) {
    this.plans = plans;
    this.store = store;
    this.getAuthor = getAuthor;
  }

  getView(planId: string): PlanView {
    const cachedPlan = this.plans.getPlan(planId);
    const writes = getPlanWrites(this.store.getState().writes, planId);
    const author = this.getAuthor();
    const inputs = [cachedPlan, author, ...writes];
    const memo = this.memosByPlanId.get(planId);
    if (memo && hasSameElements(memo.inputs, inputs)) return memo.view;

    const plan = writes.reduce(
      (result, queued) => applyPlanWrite(result, queued, author),
      cachedPlan,
    );
    const view = {
      plan: plan && reusePlanParts(memo?.view.plan, plan),
      pendingPlaceIds: new Set(writes.flatMap(({ write }) => getEditedPlaceIds(write))),
    };
    this.memosByPlanId.set(planId, { inputs, view });
    return view;
  }

  /** Returns every plan, newest first. */
  getPlans(): Plan[] {
    const planIds = new Set(this.plans.getPlans().map(({ id }) => id));
    for (const { write } of this.store.getState().writes) {
      if (write.type === 'createPlan') planIds.add(write.planId);
    }
    const plans = [...planIds]
      .flatMap((planId) => this.getView(planId).plan ?? [])
      .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
    if (!hasSameElements(this.sortedPlans, plans)) this.sortedPlans = plans;
    return this.sortedPlans;
  }
}
