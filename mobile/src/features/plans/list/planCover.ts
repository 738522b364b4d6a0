import type { Plan } from '@/shared/api/types';

import { defaultCovers } from './defaultCovers';

/** An image URL or a bundled asset. */
export type PlanCover = string | number;

type CoverFields = Pick<Plan, 'id' | 'videos'>;

/** Returns the last 16 bits of the random UUID `planId`, to vary the look between plans. */
export function hashPlanId(planId: string): number {
  return parseInt(planId.slice(-4), 16);
}

/** Returns the plan's video thumbnails, then the default covers from an offset that its id fixes. */
function listCandidates({ id, videos }: CoverFields): PlanCover[] {
  const offset = hashPlanId(id) % defaultCovers.length;
  return [
    ...videos.map((video) => video.thumbnailUrl),
    ...defaultCovers.slice(offset),
    ...defaultCovers.slice(0, offset),
  ];
}

export function getPlanCover(plan: CoverFields): PlanCover | undefined {
  return listCandidates(plan)[0];
}

export interface CoveredPlan {
  plan: Plan;
  /** `undefined` if earlier plans in the list have taken every candidate. */
  cover: PlanCover | undefined;
}

/** Pairs each of `plans` with a cover that no other one has. */
export function assignCovers(plans: Plan[]): CoveredPlan[] {
  const usedCovers = new Set<PlanCover | undefined>();
  return plans.map((plan) => {
    const cover = listCandidates(plan).find((candidate) => !usedCovers.has(candidate));
    usedCovers.add(cover);
    return { plan, cover };
  });
}
