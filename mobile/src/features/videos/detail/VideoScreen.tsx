import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { BookmarkButton } from '@/features/bookmarks/BookmarkButton';
import type { RootScreenProps } from '@/navigation/routes';
import { hasErrorCode } from '@/shared/api/apiError';
import { getErrorMessage } from '@/shared/api/errorMessages';
import { useVideoDetail } from '@/shared/sync/useVideoDetail';
import { EmptyState } from '@/shared/ui/EmptyState';
import { ErrorState } from '@/shared/ui/ErrorState';
import { Screen } from '@/shared/ui/Screen';
import { TopBar } from '@/shared/ui/TopBar';

import { VideoContent } from './VideoContent';
import { VideoSkeleton } from './VideoSkeleton';

export function VideoScreen({ navigation, route }: RootScreenProps<'Video'>): ReactNode {
  const { videoId, startSec } = route.params;
  const { data: video, error, refetch } = useVideoDetail(videoId);

  function renderContent(): ReactNode {
    if (video)
      return <VideoContent key={`${videoId}:${startSec}`} video={video} startSec={startSec} />;
    if (!error) return <VideoSkeleton />;
    return (
      <ScrollView contentContainerClassName="grow">
        {hasErrorCode(error, 'not_found') ? (
          <EmptyState
            title="Video unavailable"
            message="This video is no longer on SeenThere. Places you saved from it stay in your plans."
            action={{ label: 'Go back', onPress: () => navigation.goBack() }}
          />
        ) : (
          <ErrorState
            title="Couldn’t load this video"
            message={getErrorMessage(error)}
            onRetry={refetch}
          />
        )}
      </ScrollView>
    );
  }

  return (
    <Screen>
      <TopBar>{video && <BookmarkButton video={video} />}</TopBar>
      {renderContent()}
    </Screen>
  );
}
