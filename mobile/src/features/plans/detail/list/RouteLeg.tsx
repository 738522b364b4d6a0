import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatDistance } from '@/features/itinerary/formatDistance';
import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';

/** The distance between two consecutive rows of a day. */
export function RouteLeg({ distanceKm }: { distanceKm: number }): ReactNode {
  const distance = formatDistance(distanceKm);
  return (
    <View
      accessible
      role="img"
      aria-label={`${distance} in a straight line to the next place`}
      className="flex-row items-center py-[3px]"
    >
      <View className="w-[47px] items-center opacity-50">
        <Icon name="ellipsis-vertical" size={13} color="subtle-foreground" />
      </View>
      <Text variant="timestamp">{distance}</Text>
    </View>
  );
}
