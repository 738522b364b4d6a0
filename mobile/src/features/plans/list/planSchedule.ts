import { differenceInCalendarDays, parseISO } from 'date-fns';

import type { Plan } from '@/shared/api/types';
import { countDatedDays, toDateString, type DateRange } from '@/shared/format/dates';
import { formatCount } from '@/shared/format/text';

const statusOrder = ['ongoing', 'upcoming', 'undated', 'past'] as const;

type ScheduleStatus = (typeof statusOrder)[number];

/** Returns 1 on `startDate`, 2 on the day after, and 0 on the day before. */
export function getCurrentDay(startDate: string): number {
  return differenceInCalendarDays(new Date(), parseISO(startDate)) + 1;
}

export function getScheduleStatus({ startDate, endDate, dayCount }: Plan): ScheduleStatus {
  if (!startDate) return endDate && endDate < toDateString(new Date()) ? 'past' : 'undated';
  const currentDay = getCurrentDay(startDate);
  if (currentDay < 1) return 'upcoming';
  return currentDay <= Math.max(dayCount, 1) ? 'ongoing' : 'past';
}

/** Returns "In 12 days", "Tomorrow", "Today" or "Day 2 of 4", or `null` for an undated or past trip. */
export function formatCountdown(plan: Plan): string | null {
  if (!plan.startDate || getScheduleStatus(plan) === 'past') return null;
  const currentDay = getCurrentDay(plan.startDate);
  if (currentDay < 0) return `In ${formatCount(1 - currentDay, 'day')}`;
  if (currentDay === 0) return 'Tomorrow';
  return plan.dayCount > 1 ? `Day ${currentDay} of ${plan.dayCount}` : 'Today';
}

/** Returns "Day trip" or "3 nights", or `null` unless `dates` is a valid range. */
export function formatTripLength(dates: DateRange): string | null {
  const dayCount = countDatedDays(dates);
  if (dayCount === null || dayCount < 1) return null;
  return dayCount === 1 ? 'Day trip' : formatCount(dayCount - 1, 'night');
}

function comparePlans(first: Plan, second: Plan): number {
  const status = getScheduleStatus(first);
  const dateOrder = (first.startDate ?? '').localeCompare(second.startDate ?? '');
  return (
    statusOrder.indexOf(status) - statusOrder.indexOf(getScheduleStatus(second)) ||
    (status === 'past' ? -dateOrder : dateOrder) ||
    Date.parse(second.createdAt) - Date.parse(first.createdAt)
  );
}

/** Sorts by `statusOrder`, then by the distance of the dates from today, then newest first. */
export function sortPlans(plans: Plan[]): Plan[] {
  return [...plans].sort(comparePlans);
}
