import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getErrorMessage } from '@/shared/api/errorMessages';

import { Button } from './Button';
import { FieldError } from './FieldError';

/** The end of a paged list: a button for the next page, with that page's progress or failure. */
export function NextPageFooter({ query }: { query: UseInfiniteQueryResult }): ReactNode {
  if (!query.hasNextPage) return null;
  return (
    <View className="gap-2 py-3">
      {query.isFetchNextPageError && <FieldError message={getErrorMessage(query.error)} />}
      <Button
        label={query.isFetchNextPageError ? 'Retry' : 'Show more'}
        variant="secondary"
        isLoading={query.isFetchingNextPage}
        onPress={query.fetchNextPage}
      />
    </View>
  );
}
