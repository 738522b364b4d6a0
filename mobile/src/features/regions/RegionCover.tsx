import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { RegionBriefing } from '@/shared/api/types';
import { formatCount, joinDetails } from '@/shared/format/text';
import { applyOpacity, fixedColors } from '@/shared/theme/tokens';
import { Picture } from '@/shared/ui/Picture';
import { PictureCaption } from '@/shared/ui/PictureCaption';
import { Text } from '@/shared/ui/Text';

const MAX_HERO_NAME_LENGTH = 9;

interface RegionCoverProps {
  briefing: RegionBriefing;
  height: number;
}

export function RegionCover({ briefing, height }: RegionCoverProps): ReactNode {
  const { name, coverUrl, videoCount, placeCount } = briefing;
  return (
    <Picture
      source={coverUrl}
      placeholderIcon="map-outline"
      className="pt-28"
      style={{ minHeight: height }}
    >
      {/* Keeps the light status bar legible over a pale sky. */}
      <LinearGradient
        colors={[applyOpacity(fixedColors.scrim, 0.3), applyOpacity(fixedColors.scrim, 0)]}
        locations={[0, 0.3]}
        style={StyleSheet.absoluteFill}
      />
      <PictureCaption className="px-gutter pb-4">
        <Text variant="overline" color="white">
          Region briefing
        </Text>
        <Text
          role="heading"
          variant={name.length <= MAX_HERO_NAME_LENGTH ? 'hero' : 'display'}
          color="white"
          numberOfLines={2}
        >
          {name}
        </Text>
        <Text color="white">
          {joinDetails(formatCount(videoCount, 'video'), formatCount(placeCount, 'place'))}
        </Text>
      </PictureCaption>
    </Picture>
  );
}
