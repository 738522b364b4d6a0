import { useState } from 'react';

import { getDayItems, isUsingDays, listDays, type Day } from '@/features/itinerary/days';
import type { Plan } from '@/shared/api/types';

export type DayFilter = Day | 'all';

/** Returns the filters that `plan` offers, in the order of their chips. A simple list has none. */
export function listDayFilters(plan: Plan): DayFilter[] {
  if (!isUsingDays(plan)) return [];
  const hasUnscheduledItems = getDayItems(plan, null).length > 0;
  return ['all', ...listDays(plan), ...(hasUnscheduledItems ? [null] : [])];
}

/** Returns the `day` route parameter that stands for `filter`. */
export function toDayParam(filter: DayFilter): number | undefined {
  return typeof filter === 'number' ? filter : undefined;
}

/** Holds the chosen filter. It reads as "all" while `plan` does not offer it. */
export function useDayFilter(
  plan: Plan,
  initialFilter: DayFilter = 'all',
): [DayFilter, (filter: DayFilter) => void] {
  const [filter, setFilter] = useState(initialFilter);
  return [listDayFilters(plan).includes(filter) ? filter : 'all', setFilter];
}
