import type { Plan, PlaceSummary } from '@/shared/api/types';
import { useWriteQueue } from '@/shared/sync/useWriteQueue';
import { showToast } from '@/shared/ui/toast';

import { getDayItems } from './days';
import { formatDistance } from './formatDistance';
import { optimizeRoute } from './optimizeRoute';
import { getRouteLengthKm } from './routing/distances';

/** A smaller saving does not justify changing an order that the members chose. */
const MIN_SAVING_KM = 0.05;
/** Long enough to look at the new route on the map before deciding. */
const UNDO_DURATION_MS = 8000;

/** Returns a function that reorders a day into a shorter route, and offers Undo. */
export function useShortenRoute(plan: Plan): (day: number) => void {
  const { enqueue } = useWriteQueue();

  function saveOrder(places: PlaceSummary[]): void {
    enqueue({ type: 'reorderItems', planId: plan.id, placeIds: places.map(({ id }) => id) });
  }

  return (day) => {
    const places = getDayItems(plan, day).map((item) => item.place);
    const optimizedPlaces = optimizeRoute(places).map((index) => places[index]!);
    const savingKm = getRouteLengthKm(places) - getRouteLengthKm(optimizedPlaces);
    if (savingKm < MIN_SAVING_KM) return showToast(`No shorter route found for day ${day}`);

    saveOrder(optimizedPlaces);
    showToast(`Day ${day} is now ${formatDistance(savingKm)} shorter`, {
      tone: 'success',
      durationMs: UNDO_DURATION_MS,
      action: { label: 'Undo', onPress: () => saveOrder(places) },
    });
  };
}
