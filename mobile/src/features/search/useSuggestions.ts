import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { getData } from '@/shared/api/client';
import type { Suggestions } from '@/shared/api/types';
import { useApi } from '@/shared/api/useApi';

/** Returns the suggestions for `text`, or null if there are none. */
export function useSuggestions(text: string): Suggestions | null {
  const api = useApi();
  const { data } = useQuery({
    queryKey: ['suggestions', text],
    queryFn: ({ signal }) =>
      getData(api.GET('/suggestions', { params: { query: { q: text } }, signal })),
    enabled: text !== '',
    placeholderData: keepPreviousData,
  });
  if (text === '' || !data) return null;
  return data.regions.length + data.places.length + data.creators.length > 0 ? data : null;
}
