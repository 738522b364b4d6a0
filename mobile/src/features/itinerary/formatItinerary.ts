import { getWebMapUrl } from '@/features/places/mapLinks';
import type { Plan, PlanItem } from '@/shared/api/types';
import { formatDateRange } from '@/shared/format/dates';
import { joinDetails } from '@/shared/format/text';

import { formatDayDate, formatDayName, getDayItems, isUsingDays, listDays, type Day } from './days';
import { formatRouteLength } from './formatDistance';

function formatItem({ place, note }: PlanItem, index: number): string {
  const name = place.localName ? `${place.name} (${place.localName})` : place.name;
  const lines = [`${index + 1}. ${name}`, ...note.split('\n'), getWebMapUrl(place)];
  return lines.filter(Boolean).join('\n   ');
}

function formatDay(plan: Plan, day: Day): string {
  const items = getDayItems(plan, day);
  const itemText = items.map(formatItem).join('\n');
  if (items.length === 0 || !isUsingDays(plan)) return itemText;
  const heading = joinDetails(
    formatDayName(day),
    formatDayDate(plan, day),
    day !== null && formatRouteLength(items),
  );
  return `${heading}\n${itemText}`;
}

/** Returns `plan` as plain text for a chat message: its places by day, with notes and map links. */
export function formatItinerary(plan: Plan): string {
  const { title, startDate, endDate } = plan;
  const heading = joinDetails(title, (startDate ?? endDate) && formatDateRange(startDate, endDate));
  const days = [...listDays(plan), null].map((day) => formatDay(plan, day));
  return [heading, ...days].filter(Boolean).join('\n\n');
}
