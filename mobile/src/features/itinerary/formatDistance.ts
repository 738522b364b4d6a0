import type { Plan, PlanItem } from '@/shared/api/types';
import { formatCount } from '@/shared/format/text';

import { getDayItems, type Day } from './days';
import { getRouteLengthKm } from './routing/distances';

/** Returns "850 m", "13.7 km" or "1,204 km". */
export function formatDistance(distanceKm: number): string {
  const meters = Math.round(distanceKm * 100) * 10;
  if (meters < 1000) return `${meters} m`;
  const maximumFractionDigits = distanceKm < 100 ? 1 : 0;
  return `${distanceKm.toLocaleString('en-US', { maximumFractionDigits })} km`;
}

/** Returns "26 km straight line", or `null` for fewer than two `items`. */
export function formatRouteLength(items: PlanItem[]): string | null {
  if (items.length < 2) return null;
  return `${formatDistance(getRouteLengthKm(items.map((item) => item.place)))} straight line`;
}

/** Returns the route length of `day`, or its number of places if they form no route. */
export function formatDaySummary(plan: Plan, day: Day): string {
  const items = getDayItems(plan, day);
  const routeLength = day === null ? null : formatRouteLength(items);
  return routeLength ?? formatCount(items.length, 'place');
}
