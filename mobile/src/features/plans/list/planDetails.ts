import type { Plan } from '@/shared/api/types';
import { formatDateRange } from '@/shared/format/dates';
import { formatCount, joinDetails } from '@/shared/format/text';

/** Returns "Apr 9 – 12 · 11 places". */
export function formatPlanDetails({ startDate, endDate, items }: Plan): string {
  return joinDetails(formatDateRange(startDate, endDate), formatCount(items.length, 'place'));
}
