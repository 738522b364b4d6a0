import { getCurrentDay, getScheduleStatus } from '@/features/plans/list/planSchedule';
import type { Plan } from '@/shared/api/types';

import { getDayItems, isUsingDays, listDays, type Day } from '../days';

/**
 * Returns the day that the guide opens on: today during the trip, and otherwise the first day with
 * a place left to visit. A simple list is guided whole, as its unscheduled items.
 */
export function getDefaultDay(plan: Plan): Day {
  if (!isUsingDays(plan)) return null;
  if (plan.startDate && getScheduleStatus(plan) === 'ongoing') return getCurrentDay(plan.startDate);
  const firstUnfinishedDay = listDays(plan).find((day) =>
    getDayItems(plan, day).some((item) => !item.visited),
  );
  return firstUnfinishedDay ?? 1;
}
