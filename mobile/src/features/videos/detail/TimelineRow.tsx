import { memo, type ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { AddToPlanButton } from '@/features/plans/addToPlan/AddToPlanButton';
import type { PlaceSummary } from '@/shared/api/types';
import { categoryLabels } from '@/shared/format/labels';
import { formatTimestamp } from '@/shared/format/text';
import { CategoryIcon, CategoryNumber } from '@/shared/ui/CategoryIcon';
import { IconButton } from '@/shared/ui/IconButton';
import { Text } from '@/shared/ui/Text';

import type { TimelineEntry } from './timeline';

/** Below this width, divided by the font scale, the timestamp moves under the number. */
const MIN_INLINE_TIMESTAMP_WIDTH = 350;
const TIMESTAMP_CHARACTER_WIDTH = 7.25;

interface TimelineRowProps {
  entry: TimelineEntry;
  /** The length of the timeline's longest timestamp, which aligns the rows. */
  timestampLength: number;
  isActive: boolean;
  /** The entry is active and the player shows it. */
  isOnScreen: boolean;
  isPlanned: boolean;
  onSeek: (entry: TimelineEntry) => void;
  onOpenInMaps: (place: PlaceSummary) => void;
  onAddToPlan: (entry: TimelineEntry) => void;
}

export const TimelineRow = memo(function TimelineRow({
  entry,
  timestampLength,
  isActive,
  isOnScreen,
  isPlanned,
  onSeek,
  onOpenInMaps,
  onAddToPlan,
}: TimelineRowProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const { place, note } = entry;
  const timestamp = formatTimestamp(entry.startSec);
  const category = categoryLabels[place.category];
  const isStacked = width / fontScale < MIN_INLINE_TIMESTAMP_WIDTH;

  return (
    <View className={`rounded-row pl-2.5 pr-2 ${isActive ? 'bg-brand-subtle' : 'bg-background'}`}>
      <View className="flex-row items-center">
        <Pressable
          role="button"
          aria-label={`${place.name}, ${category}, at ${timestamp}${isOnScreen ? ', on screen' : ''}`}
          onPress={() => onSeek(entry)}
          className="min-h-[62px] flex-1 flex-row items-center gap-2.5 py-2 active:opacity-60"
        >
          <View
            className={
              isStacked ? 'flex-col-reverse items-center gap-0.5' : 'flex-row items-center gap-2'
            }
          >
            <Text
              variant="timestamp"
              color={isActive ? 'brand' : 'subtle-foreground'}
              style={{
                minWidth: timestampLength * TIMESTAMP_CHARACTER_WIDTH * Math.min(fontScale, 2),
                textAlign: isStacked ? 'center' : 'left',
              }}
            >
              {timestamp}
            </Text>
            <CategoryNumber category={place.category} number={entry.pinNumber} />
          </View>
          <View className="flex-1">
            <Text variant="rowTitle" numberOfLines={2}>
              {place.name}
            </Text>
            <View className="flex-row items-center gap-1.5">
              <CategoryIcon category={place.category} />
              <Text variant="secondary" numberOfLines={1} className="flex-1">
                {category}
                {(isOnScreen || place.localName !== '') && ' · '}
                {isOnScreen ? (
                  <Text variant="secondary" color="brand">
                    On screen
                  </Text>
                ) : (
                  place.localName
                )}
              </Text>
            </View>
          </View>
        </Pressable>
        <IconButton
          icon="navigate-outline"
          iconSize={19}
          label={`Open in maps: ${place.name}`}
          onPress={() => onOpenInMaps(place)}
        />
        <AddToPlanButton
          placeName={place.name}
          isPlanned={isPlanned}
          onPress={() => onAddToPlan(entry)}
        />
      </View>
      {isActive && note !== '' && (
        <Text variant="secondary" numberOfLines={3} className="-mt-1 pb-2.5">
          {note}
        </Text>
      )}
    </View>
  );
});
