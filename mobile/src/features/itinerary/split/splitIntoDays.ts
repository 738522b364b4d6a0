import type { Plan, PlanItem } from '@/shared/api/types';
import { getDistanceKm } from '@/shared/geo/distance';

import { optimizeRoute } from '../optimizeRoute';
import { groupPoints } from './groupPoints';

export interface ProposedDay {
  day: number;
  /** The items that the day already has. They keep their order and come first. */
  scheduledItems: PlanItem[];
  /** The unscheduled items proposed for the day, in visiting order. */
  addedItems: PlanItem[];
}

export function canSplitIntoDays({ items }: Plan): boolean {
  return items.length > 1 && items.some((item) => item.day === null);
}

/** Returns `items` in a short visiting order for a traveller who comes from `origin`. */
function orderItemsFrom(origin: PlanItem, items: PlanItem[]): PlanItem[] {
  const indices = optimizeRoute([origin, ...items].map((item) => item.place));
  return indices.slice(1).map((index) => items[index - 1]!);
}

/** Removes the group with the item closest to `origin` from `groups`, and returns it. */
function takeNearestGroup(groups: PlanItem[][], origin: PlanItem): PlanItem[] {
  const distances = groups.map((group) =>
    Math.min(...group.map((item) => getDistanceKm(origin.place, item.place))),
  );
  return groups.splice(distances.indexOf(Math.min(...distances)), 1).flat();
}

/**
 * Proposes a day from 1 to `dayCount` for each unscheduled item, so that the days are equally full
 * and each covers a small area. An empty day continues near the end of the day before it.
 */
export function splitIntoDays(items: PlanItem[], dayCount: number): ProposedDay[] {
  const [firstItem] = items;
  if (!firstItem) return [];

  const groups = groupPoints(
    items.map((item) => item.place),
    items.map((item) => (item.day === null ? null : item.day - 1)),
    dayCount,
  );
  const days = Array.from({ length: dayCount }, (_, group) => ({
    day: group + 1,
    scheduledItems: items.filter((item) => item.day === group + 1),
    addedItems: items.filter((item, index) => item.day === null && groups[index] === group),
  }));
  const interchangeableGroups = days
    .filter(({ scheduledItems }) => scheduledItems.length === 0)
    .map(({ addedItems }) => addedItems);

  let origin = firstItem;
  return days.map(({ day, scheduledItems, addedItems }) => {
    origin = scheduledItems.at(-1) ?? origin;
    const group =
      scheduledItems.length > 0 ? addedItems : takeNearestGroup(interchangeableGroups, origin);
    const orderedItems = orderItemsFrom(origin, group);
    origin = orderedItems.at(-1) ?? origin;
    return { day, scheduledItems, addedItems: orderedItems };
  });
}
