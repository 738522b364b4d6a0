import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { hasErrorCode } from '@/shared/api/apiError';
import { getErrorMessage } from '@/shared/api/errorMessages';
import { EmptyState } from '@/shared/ui/EmptyState';
import { ErrorState } from '@/shared/ui/ErrorState';

interface ArticleErrorProps {
  error: Error;
  onRetry: () => void;
}

/** What both readers show when the request for their article fails. */
export function ArticleError({ error, onRetry }: ArticleErrorProps): ReactNode {
  const navigation = useNavigation();
  return (
    <ScrollView contentContainerClassName="grow">
      {hasErrorCode(error, 'not_found') ? (
        <EmptyState
          title="Story unavailable"
          message="The editors have taken this story down."
          sceneNames={['palaceAutumn', 'teaTerraces', 'bridgeDusk']}
          action={{ label: 'Go back', onPress: () => navigation.goBack() }}
        />
      ) : (
        <ErrorState
          title="Couldn’t load this story"
          message={getErrorMessage(error)}
          onRetry={onRetry}
        />
      )}
    </ScrollView>
  );
}
