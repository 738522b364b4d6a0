import type { Plan, PlanItem } from '@/shared/api/types';
import { countDatedDays } from '@/shared/format/dates';
import type { PlanChanges } from '@/shared/sync/writes';

import type { PlanValues } from './planSchema';

/** Returns only the edited fields, so that a save keeps concurrent changes to the others. */
export function getPlanChanges(initial: PlanValues, values: PlanValues): PlanChanges {
  const { title, startDate, endDate, dayCount } = values;
  // The dates are sent as a pair, because they were validated as one.
  const hasNewDates = startDate !== initial.startDate || endDate !== initial.endDate;
  const hasNewDayCount = dayCount !== initial.dayCount && countDatedDays(values) === null;
  return {
    ...(title !== initial.title && { title }),
    ...(hasNewDates && { startDate, endDate }),
    ...(hasNewDayCount && { dayCount }),
  };
}

/** Returns the items of `plan` whose day is past the end of the trip after `changes`. */
export function findUnscheduledItems(plan: Plan, changes: PlanChanges): PlanItem[] {
  const changedPlan = { ...plan, ...changes };
  const dayCount = countDatedDays(changedPlan) ?? changedPlan.dayCount;
  return plan.items.filter((item) => item.day !== null && item.day > dayCount);
}
