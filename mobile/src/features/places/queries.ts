import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getData } from '@/shared/api/client';
import type { Page } from '@/shared/api/paging';
import type { Category, PlaceDetail, PopularSpot } from '@/shared/api/types';
import { useApi } from '@/shared/api/useApi';
import type { Bounds } from '@/shared/geo/coordinates';

export function usePlaceDetail(placeId: string): UseQueryResult<PlaceDetail> {
  const api = useApi();
  return useQuery({
    queryKey: ['places', 'detail', placeId],
    queryFn: ({ signal }) =>
      getData(api.GET('/places/{id}', { params: { path: { id: placeId } }, signal })),
  });
}

/** Returns the first page, which holds the highest scores in `bounds`. Zooming in reveals the rest. */
export function usePopularSpots(
  bounds: Bounds | null,
  category: Category | undefined,
): UseQueryResult<Page<PopularSpot>> {
  const api = useApi();
  const query = { bbox: bounds?.join(','), category };
  return useQuery({
    queryKey: ['places', 'popular', query],
    queryFn: ({ signal }) => getData(api.GET('/popular-spots', { params: { query }, signal })),
    enabled: bounds !== null,
    // The pins stay on the map while the next area loads.
    placeholderData: keepPreviousData,
  });
}
