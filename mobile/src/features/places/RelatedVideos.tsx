import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { PlaceAppearance } from '@/shared/api/types';
import { formatCount, formatTimestamp } from '@/shared/format/text';
import { Picture } from '@/shared/ui/Picture';
import { Text } from '@/shared/ui/Text';
import { TextButton } from '@/shared/ui/TextButton';

export const THUMBNAIL_CLASS = 'h-16 w-[104px] rounded-thumbnail';

function RelatedVideoRow({ video, startSec }: PlaceAppearance): ReactNode {
  const navigation = useNavigation();
  const action = `Watch from ${formatTimestamp(startSec)}`;
  return (
    <Pressable
      role="button"
      aria-label={`${video.title}, ${action}`}
      onPress={() => navigation.navigate('Video', { videoId: video.id, startSec })}
      className="flex-row items-center gap-3 active:opacity-70"
    >
      <Picture
        source={video.thumbnailUrl}
        placeholderIcon="film-outline"
        className={THUMBNAIL_CLASS}
      />
      <View className="flex-1">
        <Text variant="rowTitle" numberOfLines={2}>
          {video.title}
        </Text>
        <Text variant="secondary" numberOfLines={1}>
          <Text variant="secondary" color="brand">
            {action}
          </Text>
          {` · ${video.creatorName}`}
        </Text>
      </View>
    </Pressable>
  );
}

interface RelatedVideosProps {
  appearances: PlaceAppearance[];
  /** A control that shares the last row with the expand button. */
  action?: ReactNode;
}

/** The videos in which a place appears. All but the first are collapsed at first. */
export function RelatedVideos({ appearances, action }: RelatedVideosProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleAppearances = isExpanded ? appearances : appearances.slice(0, 1);
  const hiddenCount = appearances.length - visibleAppearances.length;

  return (
    <View className="gap-2.5">
      {appearances.length === 0 && <Text variant="secondary">Not in any video yet.</Text>}
      {visibleAppearances.map((appearance) => (
        <RelatedVideoRow key={`${appearance.video.id}:${appearance.startSec}`} {...appearance} />
      ))}
      <View className="-mb-2 -mt-2.5 min-h-2 flex-row flex-wrap justify-between gap-x-3">
        {hiddenCount > 0 && (
          <TextButton
            icon="chevron-down"
            label={formatCount(hiddenCount, 'more video')}
            onPress={() => setIsExpanded(true)}
          />
        )}
        {action}
      </View>
    </View>
  );
}
