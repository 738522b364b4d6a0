import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getData } from '@/shared/api/client';
import type { Region, RegionBriefing } from '@/shared/api/types';
import { useApi } from '@/shared/api/useApi';

/** Returns the first page of regions, most popular first. */
export function usePopularRegions(): UseQueryResult<Region[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['regions', 'popular'],
    queryFn: async ({ signal }) => (await getData(api.GET('/regions', { signal }))).results,
  });
}

export function useRegionBriefing(regionId: string): UseQueryResult<RegionBriefing> {
  const api = useApi();
  return useQuery({
    queryKey: ['regions', 'briefing', regionId],
    queryFn: ({ signal }) =>
      getData(api.GET('/regions/{id}', { params: { path: { id: regionId } }, signal })),
  });
}
