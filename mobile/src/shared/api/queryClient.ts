import { QueryClient } from '@tanstack/react-query';

const STALE_TIME_MS = 60_000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The default network mode pauses while offline, which would show a skeleton indefinitely.
      // A request fails at once instead, and its screen offers Retry.
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnReconnect: true,
        staleTime: STALE_TIME_MS,
      },
      mutations: { networkMode: 'always' },
    },
  });
}
