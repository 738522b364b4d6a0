import { replaceEqualDeep } from '@tanstack/react-query';

import type { Plan } from '@/shared/api/types';

/**
 * Returns `next` with the objects of `previous` wherever they are equal, so that memoised rows
 * skip rendering. Items are matched by place, because a removal shifts their indices.
 */
export function reusePlanParts(previous: Plan | undefined, next: Plan): Plan {
  if (!previous) return next;
  const sharedPlan = replaceEqualDeep(previous, next);
  if (sharedPlan.items === previous.items) return sharedPlan;

  const previousItems = new Map(previous.items.map((item) => [item.placeId, item]));
  const items = next.items.map((item) => replaceEqualDeep(previousItems.get(item.placeId), item));
  return { ...sharedPlan, items };
}
