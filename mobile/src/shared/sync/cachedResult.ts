import type { UseQueryResult } from '@tanstack/react-query';

/** A read that falls back to the phone's copy. With neither `data` nor `error`, it is loading. */
export interface CachedResult<Data> {
  data: Data | undefined;
  /** Set only when there is no `data` to show instead. */
  error: Error | null;
  /** Never rejects. */
  refetch: () => Promise<unknown>;
}

export function createCachedResult<Data>(
  data: Data | undefined,
  query: Pick<UseQueryResult, 'error' | 'refetch'>,
): CachedResult<Data> {
  return { data, error: data === undefined ? query.error : null, refetch: query.refetch };
}
