import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { useVideos } from '@/features/videos/queries';
import type { YouTubeLink } from '@/features/videos/youTubeLink';
import { getErrorMessage } from '@/shared/api/errorMessages';
import { EmptyState } from '@/shared/ui/EmptyState';
import { ErrorState } from '@/shared/ui/ErrorState';

import { ResultsSkeleton } from './ResultsSkeleton';

interface LinkLookupProps {
  link: YouTubeLink;
  /** Must unmount the lookup. */
  onFinish: () => void;
}

/** Opens the video of a pasted link, or says that the catalog lacks it. */
export function LinkLookup({ link, onFinish }: LinkLookupProps): ReactNode {
  const { providerVideoId, startSec } = link;
  const navigation = useNavigation();
  const { data: videos, error, isPending, refetch } = useVideos({ providerVideoId });
  const videoId = videos?.[0]?.id;

  useEffect(() => {
    if (!videoId) return;
    onFinish();
    navigation.navigate('Video', { videoId, startSec });
  }, [navigation, onFinish, startSec, videoId]);

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="pt-2">
      {isPending && <ResultsSkeleton />}
      {error && !videos && (
        <ErrorState
          title="Couldn’t check this link"
          message={getErrorMessage(error)}
          onRetry={refetch}
        />
      )}
      {videos?.length === 0 && (
        <EmptyState
          title="Not on SeenThere yet"
          message="We haven’t mapped this video’s places. Search its region to find other videos."
          sceneNames={['hanokBlossom', 'seasideCafe', 'nightMarket']}
          action={{ label: 'Browse videos', onPress: onFinish }}
        />
      )}
    </ScrollView>
  );
}
