import { usePlans } from '@/shared/sync/usePlans';

/** Returns the ids of the places that are in at least one of the user's plans. */
export function usePlannedPlaceIds(): Set<string> {
  const { data: plans } = usePlans();
  return new Set(plans?.flatMap((plan) => plan.items.map((item) => item.placeId)));
}
