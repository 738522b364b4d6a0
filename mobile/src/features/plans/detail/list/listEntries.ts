import { getDayItems, isUsingDays, type Day } from '@/features/itinerary/days';
import type { Plan, PlanItem } from '@/shared/api/types';
import { getDistanceKm } from '@/shared/geo/distance';

import { listDayFilters, type DayFilter } from '../dayFilter';
import type { ItemPosition } from '../item/useItemActions';

interface HeaderEntry {
  kind: 'header';
  key: string;
  day: Day;
}

interface ItemEntry {
  kind: 'item';
  key: string;
  item: PlanItem;
  /** The item's position in its day, from 1. */
  number: number;
  /** The straight-line distance to the day's next place. Unscheduled items form no route. */
  nextDistanceKm: number | null;
}

/** Headers and items share one flat list, so that an item can be dragged from one day to another. */
export type ListEntry = HeaderEntry | ItemEntry;

function listDayEntries(plan: Plan, day: Day): ListEntry[] {
  const itemEntries = getDayItems(plan, day).map((item, index, items): ItemEntry => {
    const nextItem = items[index + 1];
    const nextDistanceKm =
      day !== null && nextItem ? getDistanceKm(item.place, nextItem.place) : null;
    return { kind: 'item', key: item.placeId, item, number: index + 1, nextDistanceKm };
  });
  return [{ kind: 'header', key: `day-${day}`, day }, ...itemEntries];
}

export function listEntries(plan: Plan, filter: DayFilter): ListEntry[] {
  if (plan.items.length === 0) return [];
  if (!isUsingDays(plan)) return listDayEntries(plan, null);
  const days = filter === 'all' ? listDayFilters(plan).filter((day) => day !== 'all') : [filter];
  return days.flatMap((day) => listDayEntries(plan, day));
}

/** Returns the day, and the index in that day, of an item that is dragged between list indices. */
export function getDropTarget(entries: ListEntry[], from: number, to: number): ItemPosition {
  // An item dropped above the first header lands just below it.
  const entriesAbove = entries.filter((_, index) => index !== from).slice(0, Math.max(to, 1));
  const header = entriesAbove.findLast((entry) => entry.kind === 'header')!;
  return { day: header.day, index: entriesAbove.length - 1 - entriesAbove.indexOf(header) };
}
