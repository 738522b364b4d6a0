import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import * as Haptics from 'expo-haptics';

import { createPlanItem } from '@/features/videos/planItem';
import { ApiError } from '@/shared/api/apiError';
import { getData } from '@/shared/api/client';
import type { GeocodeResult, Place, Plan } from '@/shared/api/types';
import { useApi } from '@/shared/api/useApi';
import type { LatLng } from '@/shared/geo/coordinates';
import { useWriteQueue } from '@/shared/sync/useWriteQueue';
import { showToast } from '@/shared/ui/toast';

import { prepareAddition } from '../addToPlan/additions';

type PlaceInput = GeocodeResult | (LatLng & { name: string });

/** Adds a search result or a pin to `plan`, on `day` if given, after creating its place if it has none. */
export function useAddPlace(
  plan: Plan,
  day: number | undefined,
): UseMutationResult<void, Error, PlaceInput> {
  const api = useApi();
  const { enqueue } = useWriteQueue();

  async function resolvePlace(input: PlaceInput): Promise<Place> {
    if (!('token' in input)) return getData(api.POST('/places', { body: input }));
    return (
      input.place ?? getData(api.POST('/places', { body: { token: input.token ?? undefined } }))
    );
  }

  async function addPlace(input: PlaceInput): Promise<void> {
    const place = await resolvePlace(input);
    const items = [createPlanItem(place)];
    const { errorCode } = prepareAddition(plan, items);
    if (errorCode) throw new ApiError(errorCode);

    enqueue({ type: 'addItems', planId: plan.id, items });
    if (day) enqueue({ type: 'updateItem', planId: plan.id, placeId: place.id, changes: { day } });
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    showToast(`Added ${place.name}`, { tone: 'success' });
  }

  return useMutation({ mutationFn: addPlace });
}
