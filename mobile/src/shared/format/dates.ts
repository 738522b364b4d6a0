import {
  differenceInCalendarDays,
  format,
  isSameMonth,
  isSameYear,
  isThisYear,
  parseISO,
} from 'date-fns';

/** A calendar date as `YYYY-MM-DD`. date-fns' `parseISO` reads it as local midnight. */
export type DateString = string;

export interface DateRange {
  startDate: DateString | null;
  endDate: DateString | null;
}

/** Returns the inclusive number of days between the dates, or `null` unless both are set. */
export function countDatedDays({ startDate, endDate }: DateRange): number | null {
  if (!startDate || !endDate) return null;
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate)) + 1;
}

/** Uses the local date components, because `toISOString` shifts the day outside UTC. */
export function toDateString(date: Date): DateString {
  return format(date, 'yyyy-MM-dd');
}

/** Returns "Apr 9" for a date or an ISO timestamp, with the year unless it is the current one. */
export function formatDate(isoDate: string): string {
  const date = parseISO(isoDate);
  return format(date, isThisYear(date) ? 'MMM d' : 'MMM d, yyyy');
}

/** Returns "Apr 9 – 12", "Apr 29 – May 2", "From Apr 9", "Until Apr 12" or "No dates". */
export function formatDateRange(startDate: DateString | null, endDate: DateString | null): string {
  if (!startDate) return endDate ? `Until ${formatDate(endDate)}` : 'No dates';
  if (!endDate) return `From ${formatDate(startDate)}`;
  if (startDate === endDate) return formatDate(startDate);

  const [start, end] = [parseISO(startDate), parseISO(endDate)];
  if (!isSameYear(start, end)) return `${formatDate(startDate)} – ${formatDate(endDate)}`;
  const range = `${format(start, 'MMM d')} – ${format(end, isSameMonth(start, end) ? 'd' : 'MMM d')}`;
  return isThisYear(end) ? range : `${range}, ${end.getFullYear()}`;
}
