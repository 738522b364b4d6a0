import { memo, type ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { VisitedToggle } from '@/features/itinerary/VisitedToggle';
import type { PlaceSummary, PlanItem } from '@/shared/api/types';
import { CategoryNumber } from '@/shared/ui/CategoryIcon';
import { IconButton } from '@/shared/ui/IconButton';
import { PendingMark } from '@/shared/ui/PendingMark';
import { Text } from '@/shared/ui/Text';

import { DragHandle } from './DragHandle';
import { MomentButton } from './MomentButton';
import { RouteLeg } from './RouteLeg';

/** Below this width, at the user's text size, the name needs the thumbnail's room. */
const MIN_WIDTH_FOR_THUMBNAIL = 350;

const moveActions = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

interface ItemRowProps {
  item: PlanItem;
  number: number;
  adderName: string;
  thumbnailUrl: string | undefined;
  nextDistanceKm: number | null;
  isPending: boolean;
  onOpen: (placeId: string) => void;
  onOpenInMaps: (place: PlaceSummary) => void;
  onToggleVisited: (item: PlanItem) => void;
  onDragStart: (placeId: string) => void;
  onMove: (item: PlanItem, offset: 1 | -1) => void;
}

export const ItemRow = memo(function ItemRow({
  item,
  number,
  adderName,
  thumbnailUrl,
  nextDistanceKm,
  isPending,
  onOpen,
  onOpenInMaps,
  onToggleVisited,
  onDragStart,
  onMove,
}: ItemRowProps): ReactNode {
  const { place } = item;
  const { width, fontScale } = useWindowDimensions();
  const hasRoomForThumbnail = width / fontScale >= MIN_WIDTH_FOR_THUMBNAIL;
  const labelParts = [
    place.name,
    `added by ${adderName}`,
    item.visited && 'visited',
    isPending && 'waiting to sync',
  ];
  return (
    <View className="px-gutter">
      <View className="rounded-row border border-outline bg-card">
        <View className="flex-row items-center pl-0.5">
          <VisitedToggle item={item} onToggle={onToggleVisited}>
            <CategoryNumber category={place.category} number={number} />
          </VisitedToggle>
          <Pressable
            role="button"
            aria-label={labelParts.filter(Boolean).join(', ')}
            accessibilityActions={moveActions}
            onAccessibilityAction={({ nativeEvent }) =>
              onMove(item, nativeEvent.actionName === 'moveUp' ? -1 : 1)
            }
            onPress={() => onOpen(item.placeId)}
            className="min-h-[62px] flex-1 justify-center py-2 active:opacity-60"
          >
            <Text
              variant="rowTitle"
              color={item.visited ? 'subtle-foreground' : 'foreground'}
              numberOfLines={2}
            >
              {place.name}
            </Text>
            {place.localName !== '' && (
              <Text variant="secondary" numberOfLines={1}>
                {place.localName}
              </Text>
            )}
            <View className="flex-row items-center gap-1.5">
              <Text
                variant="secondary"
                numberOfLines={1}
                className="shrink"
              >{`Added by ${adderName}`}</Text>
              {isPending && <PendingMark />}
            </View>
          </Pressable>
          <IconButton
            icon="navigate-outline"
            iconSize={19}
            label={`Open in maps: ${place.name}`}
            onPress={() => onOpenInMaps(place)}
          />
          {thumbnailUrl !== undefined && hasRoomForThumbnail && (
            <MomentButton item={item} thumbnailUrl={thumbnailUrl} />
          )}
          <DragHandle onDragStart={() => onDragStart(item.placeId)} />
        </View>
        {item.note !== '' && (
          <View className="mx-2 mb-2 rounded-[10px] bg-subtle px-3 py-1.5">
            <Text variant="secondary" color="foreground" numberOfLines={3}>
              {item.note}
            </Text>
          </View>
        )}
      </View>
      {nextDistanceKm === null ? (
        <View className="h-2" />
      ) : (
        <RouteLeg distanceKm={nextDistanceKm} />
      )}
    </View>
  );
});
