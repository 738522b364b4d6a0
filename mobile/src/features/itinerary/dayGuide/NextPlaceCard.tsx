import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { useOpenInMaps } from '@/features/places/useOpenInMaps';
import { useWatchMoment } from '@/features/plans/detail/item/useWatchMoment';
import type { PlanItem } from '@/shared/api/types';
import { categoryIcons } from '@/shared/format/labels';
import { formatTimestamp, joinDetails } from '@/shared/format/text';
import { Badge } from '@/shared/ui/Badge';
import { Button } from '@/shared/ui/Button';
import { Icon } from '@/shared/ui/Icon';
import { Picture } from '@/shared/ui/Picture';
import { Text } from '@/shared/ui/Text';

import { formatDistance } from '../formatDistance';

const PICTURE_TO_WINDOW_RATIO = 0.23;
const PLACEHOLDER_HEIGHT = 72;

interface NextPlaceCardProps {
  item: PlanItem;
  thumbnailUrl: string | undefined;
  /** The straight-line distance from the place before `item`; 0 for the day's first place. */
  distanceKm: number;
  onToggleVisited: (item: PlanItem) => void;
}

export function NextPlaceCard({
  item,
  thumbnailUrl,
  distanceKm,
  onToggleVisited,
}: NextPlaceCardProps): ReactNode {
  const { place } = item;
  const navigation = useNavigation();
  const watchMoment = useWatchMoment();
  const { openInMaps, mapsSheet } = useOpenInMaps();
  const pictureHeight = useWindowDimensions().height * PICTURE_TO_WINDOW_RATIO;
  const watchLabel = `Watch from ${formatTimestamp(item.sourceStartSec ?? 0)}`;
  return (
    <View className="overflow-hidden rounded-card border border-outline bg-card">
      <Picture
        source={thumbnailUrl}
        placeholderIcon={categoryIcons[place.category]}
        style={{ height: thumbnailUrl ? pictureHeight : PLACEHOLDER_HEIGHT }}
      >
        {item.sourceVideoId !== null && (
          <Pressable
            role="button"
            aria-label={watchLabel}
            onPress={() => watchMoment(item)}
            className="self-end p-3 active:opacity-70"
          >
            <Badge icon="play" label={watchLabel} />
          </Pressable>
        )}
      </Picture>
      <View className="p-4">
        <Text variant="overline">
          {joinDetails('Next place', distanceKm > 0 && `${formatDistance(distanceKm)} away`)}
        </Text>
        <Text role="heading" variant="title" numberOfLines={2} className="mt-0.5">
          {place.name}
        </Text>
        <Pressable
          role="button"
          aria-label="Show to driver"
          onPress={() => navigation.navigate('DriverCard', { place })}
          className="-mt-1.5 min-h-11 flex-row items-center gap-1 py-2.5 active:opacity-60"
        >
          <Text variant="secondary" className="shrink">
            {joinDetails(place.localName, 'Show to driver')}
          </Text>
          <Icon name="chevron-forward" size={13} color="subtle-foreground" />
        </Pressable>
        {item.note !== '' && (
          <View className="mb-3 rounded-thumbnail bg-subtle px-3 py-2">
            <Text>{item.note}</Text>
          </View>
        )}
        <View className="flex-row flex-wrap gap-2.5">
          <Button
            label="Directions"
            icon="navigate"
            onPress={() => openInMaps(place)}
            className="grow"
          />
          <Button
            label="Visited"
            aria-label={`Mark ${place.name} as visited`}
            icon="checkmark"
            variant="secondary"
            onPress={() => onToggleVisited(item)}
            className="grow"
          />
        </View>
      </View>
      {mapsSheet}
    </View>
  );
}
