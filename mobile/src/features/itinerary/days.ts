import { addDays, format, parseISO } from 'date-fns';

import type { Plan, PlanItem } from '@/shared/api/types';

/** A day number from 1, or `null` for the unscheduled items. */
export type Day = PlanItem['day'];

/** With both dates, the dates fix `dayCount`. */
export function hasDateRange(plan: Plan): boolean {
  return plan.startDate !== null && plan.endDate !== null;
}

/** Dates alone leave a plan a simple list; a scheduled item or a chosen day count does not. */
export function isUsingDays(plan: Plan): boolean {
  return hasDateRange(plan) ? plan.items.some((item) => item.day !== null) : plan.dayCount > 0;
}

export function listDays(plan: Plan): number[] {
  return Array.from({ length: plan.dayCount }, (_, index) => index + 1);
}

export function getDayItems(plan: Plan, day: Day): PlanItem[] {
  return plan.items.filter((item) => item.day === day);
}

export function formatDayName(day: Day): string {
  return day === null ? 'Unscheduled' : `Day ${day}`;
}

/** Returns the date of `day` in a date-fns `pattern`, or `null` if it has none. */
export function formatDayDate(
  { startDate }: Plan,
  day: Day,
  pattern = 'EEE, MMM d',
): string | null {
  if (startDate === null || day === null) return null;
  return format(addDays(parseISO(startDate), day - 1), pattern);
}
