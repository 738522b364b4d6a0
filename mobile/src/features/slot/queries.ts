import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';

import { getData } from '@/shared/api/client';
import { cursorPaging, flattenPages } from '@/shared/api/paging';
import type { SlotResult } from '@/shared/api/types';
import { useApi } from '@/shared/api/useApi';

const QUERY_KEY = ['slotResults'];

/** Returns the user's past results, newest first. */
export function useSlotResults(): UseInfiniteQueryResult<SlotResult[]> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: QUERY_KEY,
    queryFn: ({ pageParam: cursor, signal }) =>
      getData(api.GET('/slot-results', { params: { query: { cursor } }, signal })),
    ...cursorPaging,
    select: flattenPages,
  });
}

export function useCreateSlotResult(): UseMutationResult<SlotResult, Error, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => getData(api.POST('/slot-results')),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: QUERY_KEY }),
  });
}
