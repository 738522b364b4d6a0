import type { Plan } from '@/shared/api/types';
import { scenes } from '@/shared/theme/scenes';

/** An image URL or a bundled asset. */
export type PlanCover = string | number;

type CoverFields = Pick<Plan, 'id' | 'videos'>;

const illustrations = Object.values(scenes);

/** Returns the plan's video thumbnails, then every illustration, from an offset that its id fixes. */
function listCandidates({ id, videos }: CoverFields): PlanCover[] {
  const offset = parseInt(id.slice(-4), 16) % illustrations.length;
  return [
    ...videos.map((video) => video.thumbnailUrl),
    ...illustrations.slice(offset),
    ...illustrations.slice(0, offset),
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
