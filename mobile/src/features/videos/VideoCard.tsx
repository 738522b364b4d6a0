import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { BookmarkButton } from '@/features/bookmarks/BookmarkButton';
import type { Video } from '@/shared/api/types';
import { tripLengthLabels } from '@/shared/format/labels';
import { formatCount, joinDetails } from '@/shared/format/text';
import { Badge } from '@/shared/ui/Badge';
import { Picture } from '@/shared/ui/Picture';
import { Text } from '@/shared/ui/Text';

/** `large` fills its parent; `compact` is for a `CardRow`. */
export const cardWidthClasses = { large: 'w-full', compact: 'w-[250px]' };

export type VideoCardSize = keyof typeof cardWidthClasses;

interface VideoCardProps {
  video: Video;
  size: VideoCardSize;
}

export function VideoCard({ video, size }: VideoCardProps): ReactNode {
  const navigation = useNavigation();
  const isLarge = size === 'large';
  const placeCount = formatCount(video.placeCount, 'place');
  const details = joinDetails(
    video.creatorName,
    isLarge && video.regionName,
    tripLengthLabels[video.tripLength],
  );
  return (
    <View className={cardWidthClasses[size]}>
      <Pressable
        role="button"
        aria-label={`${video.title}, ${details}, ${placeCount}`}
        onPress={() => navigation.navigate('Video', { videoId: video.id })}
        className="active:opacity-80"
      >
        <Picture
          source={video.thumbnailUrl}
          placeholderIcon="film-outline"
          className="aspect-video justify-end rounded-card p-3"
        >
          <Badge icon="location" label={placeCount} />
        </Picture>
        <Text variant="cardTitle" numberOfLines={2} className="mt-2">
          {video.title}
        </Text>
        <Text variant="secondary" numberOfLines={1}>
          {details}
        </Text>
      </Pressable>
      {isLarge && (
        <View className="absolute right-2 top-2">
          <BookmarkButton video={video} variant="floating" />
        </View>
      )}
    </View>
  );
}
