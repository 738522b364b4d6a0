import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getErrorMessage } from '@/shared/api/errorMessages';
import { Skeleton, SkeletonGroup } from '@/shared/ui/Skeleton';
import { Text } from '@/shared/ui/Text';
import { TextButton } from '@/shared/ui/TextButton';

import { usePlaceDetail } from './queries';
import { RelatedVideos, THUMBNAIL_CLASS } from './RelatedVideos';

interface SpotVideosProps {
  placeId: string;
  /** A control that follows the loaded videos. */
  action?: ReactNode;
}

/** The related videos of a spot card, with their loading and error states. */
export function SpotVideos({ placeId, action }: SpotVideosProps): ReactNode {
  const { data: place, error, refetch } = usePlaceDetail(placeId);
  if (place) return <RelatedVideos appearances={place.videos} action={action} />;
  if (error) {
    return (
      <View className="min-h-16 flex-row items-center gap-3 rounded-thumbnail bg-subtle px-3.5 py-2">
        <Text role="alert" variant="secondary" className="flex-1">
          {getErrorMessage(error)}
        </Text>
        <TextButton label="Retry" onPress={() => void refetch()} />
      </View>
    );
  }
  return (
    <SkeletonGroup label="Loading related videos">
      <View className="flex-row items-center gap-3">
        <Skeleton className={THUMBNAIL_CLASS} />
        <View className="flex-1 gap-2">
          <Skeleton className="h-4 rounded-full" />
          <Skeleton className="h-3 w-1/2 rounded-full" />
        </View>
      </View>
      <Skeleton className="mb-2 mt-4 h-3 w-28 rounded-full" />
    </SkeletonGroup>
  );
}
