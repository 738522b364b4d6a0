import type { Plan, PlanItem } from '@/shared/api/types';

export function getAdderName(plan: Plan, item: PlanItem): string {
  return plan.members.find((member) => member.id === item.addedBy)?.displayName ?? 'Former member';
}

export function getThumbnailUrl(plan: Plan, item: PlanItem): string | undefined {
  return plan.videos.find((video) => video.id === item.sourceVideoId)?.thumbnailUrl;
}
