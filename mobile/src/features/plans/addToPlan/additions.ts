import { MAX_PLAN_ITEMS } from '@/shared/api/limits';
import type { NewPlanItem, Plan } from '@/shared/api/types';
import { formatCount } from '@/shared/format/text';

/** The result of adding some places to one plan. */
export interface Addition {
  plan: Plan;
  /** The first item of each place that `plan` lacks. */
  newItems: NewPlanItem[];
  /** The number of distinct places that `plan` already has. */
  duplicateCount: number;
  /** The error that the server would answer with. */
  errorCode: 'duplicate_item' | 'item_limit' | null;
}

/** Keeps the first item of each place, since a video can show a place more than once. */
export function removeRepeatedPlaces(items: NewPlanItem[]): NewPlanItem[] {
  const placeIds = items.map((item) => item.place.id);
  return items.filter((item, index) => placeIds.indexOf(item.place.id) === index);
}

function getErrorCode(plan: Plan, newItemCount: number): Addition['errorCode'] {
  if (newItemCount === 0) return 'duplicate_item';
  return plan.items.length + newItemCount > MAX_PLAN_ITEMS ? 'item_limit' : null;
}

export function prepareAddition(plan: Plan, items: NewPlanItem[]): Addition {
  const plannedIds = new Set(plan.items.map((item) => item.placeId));
  const distinctItems = removeRepeatedPlaces(items);
  const newItems = distinctItems.filter((item) => !plannedIds.has(item.place.id));
  return {
    plan,
    newItems,
    duplicateCount: distinctItems.length - newItems.length,
    errorCode: getErrorCode(plan, newItems.length),
  };
}

/** Returns "1 new place" or "4 new places, 2 already there". */
export function formatAddition({ newItems, duplicateCount }: Addition): string {
  const newPlaces = formatCount(newItems.length, 'new place');
  return duplicateCount > 0 ? `${newPlaces}, ${duplicateCount} already there` : newPlaces;
}
