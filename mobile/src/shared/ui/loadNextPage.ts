import type { UseInfiniteQueryResult } from '@tanstack/react-query';

/** For a list's `onEndReached`. After a failure it waits for the Retry of `NextPageFooter`. */
export function loadNextPage(query: UseInfiniteQueryResult): void {
  if (query.hasNextPage && !query.isFetching && !query.isError) void query.fetchNextPage();
}
