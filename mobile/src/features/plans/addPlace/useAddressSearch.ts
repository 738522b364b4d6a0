import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { getData } from '@/shared/api/client';
import type { GeocodeResponse } from '@/shared/api/types';
import { useApi } from '@/shared/api/useApi';
import type { LatLng } from '@/shared/geo/coordinates';
import { useDebouncedValue } from '@/shared/ui/useDebouncedValue';

import { createRateLimiter } from './rateLimiter';

const DEBOUNCE_MS = 600;
const MIN_REQUEST_INTERVAL_MS = 1000;

type AddressSearch =
  | { status: 'idle' | 'loading' }
  | { status: 'failed'; error: Error; refetch: () => void }
  | ({ status: 'loaded' } & GeocodeResponse);

/** Searches for `text` as it is typed, and prefers results near `origin`. */
export function useAddressSearch(text: string, origin: LatLng | undefined): AddressSearch {
  const api = useApi();
  const [waitForRateLimit] = useState(() => createRateLimiter(MIN_REQUEST_INTERVAL_MS));
  const term = text.trim();
  const query = { q: useDebouncedValue(term, DEBOUNCE_MS), lat: origin?.lat, lng: origin?.lng };

  const { data, error, refetch } = useQuery({
    queryKey: ['geocode', query],
    queryFn: async ({ signal }) => {
      await waitForRateLimit(signal);
      return getData(api.GET('/geocode', { params: { query }, signal }));
    },
    enabled: query.q !== '',
  });

  if (term === '') return { status: 'idle' };
  if (term !== query.q) return { status: 'loading' };
  if (data) return { status: 'loaded', ...data };
  return error ? { status: 'failed', error, refetch } : { status: 'loading' };
}
