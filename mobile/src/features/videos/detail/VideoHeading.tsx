import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Video } from '@/shared/api/types';
import { moodLabels, tripLengthLabels } from '@/shared/format/labels';
import { formatCount, joinDetails } from '@/shared/format/text';
import { Text } from '@/shared/ui/Text';

export function VideoHeading({ video }: { video: Video }): ReactNode {
  const [firstMood] = video.moods;
  return (
    <View className="px-gutter pt-2">
      <Text variant="overline" numberOfLines={1}>
        {joinDetails(
          video.regionName,
          tripLengthLabels[video.tripLength],
          firstMood && moodLabels[firstMood],
        )}
      </Text>
      <Text role="heading" variant="title" numberOfLines={2}>
        {video.title}
      </Text>
      <Text variant="secondary" numberOfLines={2}>
        {joinDetails(video.creatorName, formatCount(video.placeCount, 'place'))}
      </Text>
    </View>
  );
}
