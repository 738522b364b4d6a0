import { noop, type QueryClient, type QueryKey } from '@tanstack/react-query';

export interface CacheQuery<Data> {
  queryKey: QueryKey;
  queryFn: () => Promise<Data>;
}

/**
 * Fetches `query` with a request that starts after this call, since one in flight may predate the
 * change that the caller expects. Callers that wait for the same request share the next one.
 */
export async function refreshQuery<Data>(
  queryClient: QueryClient,
  query: CacheQuery<Data>,
): Promise<Data> {
  const options = { ...query, staleTime: 0 };
  const isFetching = queryClient.getQueryState(query.queryKey)?.fetchStatus === 'fetching';
  if (isFetching) await queryClient.query(options).catch(noop);
  return queryClient.query(options);
}
