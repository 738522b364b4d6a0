import { memo, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { PlanItem } from '@/shared/api/types';
import { Icon } from '@/shared/ui/Icon';
import { PendingMark } from '@/shared/ui/PendingMark';
import { Text } from '@/shared/ui/Text';

import { formatDistance } from '../formatDistance';
import { VisitedToggle } from '../VisitedToggle';

interface GuideRowProps {
  item: PlanItem;
  number: number;
  /** The straight-line distance from the place before `item`. */
  distanceKm: number;
  isPending: boolean;
  onToggleVisited: (item: PlanItem) => void;
  onOpen: (placeId: string) => void;
}

export const GuideRow = memo(function GuideRow({
  item,
  number,
  distanceKm,
  isPending,
  onToggleVisited,
  onOpen,
}: GuideRowProps): ReactNode {
  const status = item.visited ? 'Visited' : `${formatDistance(distanceKm)} further`;
  return (
    <View className="mx-gutter border-b border-outline">
      <View className="-ml-2 flex-row items-center gap-1">
        <VisitedToggle item={item} onToggle={onToggleVisited}>
          <View
            aria-hidden
            className="h-[26px] min-w-[26px] items-center justify-center rounded-full border border-subtle-foreground px-1"
          >
            <Text variant="caption" color="subtle-foreground" allowFontScaling={false}>
              {number}
            </Text>
          </View>
        </VisitedToggle>
        <Pressable
          role="button"
          aria-label={`${item.place.name}, ${status}${isPending ? ', waiting to sync' : ''}`}
          onPress={() => onOpen(item.placeId)}
          className="min-h-16 flex-1 flex-row items-center gap-2 py-2.5 active:opacity-60"
        >
          <View className="flex-1">
            <Text
              variant="rowTitle"
              color={item.visited ? 'subtle-foreground' : 'foreground'}
              numberOfLines={2}
            >
              {item.place.name}
            </Text>
            <Text variant="secondary">{status}</Text>
          </View>
          {isPending && <PendingMark />}
          <Icon name="chevron-forward" size={18} color="subtle-foreground" />
        </Pressable>
      </View>
    </View>
  );
});
