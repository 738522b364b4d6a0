import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import type { Video } from '@/shared/api/types';
import { useVideoDetail } from '@/shared/sync/useVideoDetail';
import { EmptyState } from '@/shared/ui/EmptyState';
import { ErrorState } from '@/shared/ui/ErrorState';
import { useBottomPadding } from '@/shared/ui/useBottomPadding';

import { VideoHeading } from './VideoHeading';

export function EmptyTimeline({ video }: { video: Video }): ReactNode {
  const navigation = useNavigation();
  const { refetch } = useVideoDetail(video.id);
  const paddingBottom = useBottomPadding();
  // A video that was bookmarked offline from a list is stored without its places.
  const isTimelineMissing = video.placeCount > 0;
  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1, paddingBottom }}>
      <VideoHeading video={video} />
      {isTimelineMissing ? (
        <ErrorState
          title="Places not downloaded yet"
          message="They appear as soon as you’re connected."
          onRetry={() => void refetch()}
        />
      ) : (
        <EmptyState
          title="No places yet"
          message="Our editors are still mapping this video."
          action={{
            label: `Explore ${video.regionName}`,
            onPress: () => navigation.navigate('RegionBriefing', { regionId: video.regionId }),
          }}
        />
      )}
    </ScrollView>
  );
}
