import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { PlanItem } from '@/shared/api/types';
import { formatCount, joinDetails } from '@/shared/format/text';
import { scenes } from '@/shared/theme/scenes';
import { Button } from '@/shared/ui/Button';
import { Picture } from '@/shared/ui/Picture';
import { Text } from '@/shared/ui/Text';

import { formatRouteLength } from '../formatDistance';

interface AllVisitedCardProps {
  items: PlanItem[];
  /** The next day that has places, if any. */
  nextDay: number | undefined;
  onSelectDay: (day: number) => void;
}

export function AllVisitedCard({ items, nextDay, onSelectDay }: AllVisitedCardProps): ReactNode {
  return (
    <View className="overflow-hidden rounded-card border border-outline bg-card">
      <Picture source={scenes.tombsMoonlight} className="aspect-[2]" />
      <View className="gap-0.5 p-4">
        <Text variant="overline" color="positive">
          All visited
        </Text>
        <Text role="heading" variant="title">
          Seen there, been there.
        </Text>
        <Text variant="secondary">
          {joinDetails(formatCount(items.length, 'place'), formatRouteLength(items))}
        </Text>
        {nextDay !== undefined && (
          <Button
            label={`Go to day ${nextDay}`}
            trailingIcon="arrow-forward"
            onPress={() => onSelectDay(nextDay)}
            className="mt-3"
          />
        )}
      </View>
    </View>
  );
}
