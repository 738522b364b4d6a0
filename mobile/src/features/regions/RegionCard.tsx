import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Pressable, useWindowDimensions } from 'react-native';

import type { Region } from '@/shared/api/types';
import { formatCount } from '@/shared/format/text';
import { Picture } from '@/shared/ui/Picture';
import { Skeleton } from '@/shared/ui/Skeleton';
import { Text } from '@/shared/ui/Text';

const CARD_WIDTH = 136;
const CARD_HEIGHT = 172;
const MAX_SCALE = 1.5;

/** The card grows with the system's text size, so that a one-word name stays on one line. */
function useCardSize(): { width: number; height: number } {
  const scale = Math.min(useWindowDimensions().fontScale, MAX_SCALE);
  return { width: CARD_WIDTH * scale, height: CARD_HEIGHT * scale };
}

export function RegionCard({ region }: { region: Region }): ReactNode {
  const navigation = useNavigation();
  const size = useCardSize();
  const videoCount = formatCount(region.videoCount, 'video');

  return (
    <Pressable
      role="button"
      aria-label={`${region.name}, ${videoCount}`}
      onPress={() => navigation.navigate('RegionBriefing', { regionId: region.id })}
      className="active:opacity-80"
    >
      <Picture
        source={region.coverUrl}
        overlay="scrim"
        placeholderIcon="map-outline"
        className="justify-end rounded-card p-3"
        style={size}
      >
        <Text variant="title" color="white" numberOfLines={2}>
          {region.name}
        </Text>
        <Text variant="secondary" color="white">
          {videoCount}
        </Text>
      </Picture>
    </Pressable>
  );
}

export function RegionCardSkeleton(): ReactNode {
  return <Skeleton className="rounded-card" style={useCardSize()} />;
}
